.section {
  display: grid;
  gap: 1.25rem 4rem;
  padding-block: var(--bandPadding);
}

.section + .section {
  border-top: 1px solid var(--border);
}

.section > .heading::before {
  content: '';
  display: block;
  width: 2.5rem;
  height: 0.3rem;
  margin-bottom: 1rem;
  border-radius: 999px;
  background: var(--link);
}

/* Every block takes a line, except that consecutive images share one. */
.prose {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  gap: 1rem;
  color: var(--secondaryText);
}

.prose > * {
  flex: 0 0 100%;
}

.prose > .figure {
  flex: 1 1 12rem;
}

.prose img {
  display: block;
  max-width: 100%;
  height: auto;
  border-radius: 1rem;
}

.prose :is(h3, h4, h5, h6, strong, th) {
  color: var(--text);
  font-weight: 650;
}

.prose :is(h3, h4, h5, h6) {
  margin-bottom: -0.5rem;
  font-size: 1.0625rem;
  line-height: 1.35;
}

.prose :is(h3, h4, h5, h6):not(:first-child) {
  margin-top: 0.75rem;
}

.prose h3 {
  font-size: 1.3rem;
  letter-spacing: -0.015em;
}

.prose :is(ul, ol) {
  padding-inline-start: 1.4rem;
}

.prose li + li,
.prose blockquote > * + * {
  margin-top: 0.4rem;
}

.prose ::marker {
  color: var(--link);
  font-weight: 600;
}

.prose a {
  font-weight: 500;
}

.prose blockquote {
  padding: 1.25rem 1.5rem;
  border-radius: 1rem;
  background: var(--tint);
  color: var(--text);
  font-size: 1.125rem;
}

.prose code {
  padding: 0.1em 0.35em;
  border-radius: 0.35rem;
  background: var(--tint);
  font-size: 0.9em;
}

.prose pre {
  padding: 1rem;
  border-radius: 1rem;
  background: var(--tint);
  white-space: pre-wrap;
}

.prose pre code {
  padding: 0;
}

.prose hr {
  border: 0;
  border-top: 1px solid var(--border);
}

.table {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 1rem;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 0.75rem 1rem;
  text-align: start;
}

th {
  background: var(--tint);
}

td {
  border-top: 1px solid var(--border);
}

.align-center {
  text-align: center;
}

.align-right {
  text-align: right;
}

@media (min-width: 52rem) {
  .section {
    grid-template-columns: 2fr 3fr;
  }

  .section > .heading {
    position: sticky;
    top: 2rem;
    align-self: start;
  }
}
