.community {
  background: var(--tint);
}

.community > .container {
  display: grid;
  gap: 2.5rem 4rem;
}

.community-intro {
  margin-block: 0.75rem 1.5rem;
  color: var(--secondaryText);
}

fieldset {
  display: grid;
  gap: 1rem;
  padding: 0;
  border: 0;
}

fieldset:disabled * {
  cursor: not-allowed;
}

form .button {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}

.field {
  display: grid;
  gap: 0.35rem;
}

.field label {
  font-size: 0.9375rem;
  font-weight: 600;
}

.field :is(input, textarea) {
  width: 100%;
  padding: 0.65rem 0.9rem;
  border: 1px solid var(--inputBorder);
  border-radius: 0.75rem;
  background: var(--background);
  color: inherit;
  font: inherit;
}

.field textarea {
  resize: vertical;
}

.field [aria-invalid='true'] {
  border: 2px solid var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

.field-error:empty,
.extra-field {
  display: none;
}

.form-hint {
  color: var(--secondaryText);
  font-size: 0.875rem;
}

.notice {
  margin-bottom: 1.25rem;
  padding: 0.75rem 1rem;
  border: 1px solid;
  border-radius: 0.75rem;
  background: var(--background);
  color: var(--link);
  font-size: 0.9375rem;
  font-weight: 500;
}

.refusal {
  color: var(--danger);
}

.posts {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  scroll-margin-top: 1.5rem;
}

.post {
  overflow: hidden;
  padding: 1.25rem;
  border-radius: 1.25rem;
  background: var(--background);
}

.post header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-bottom: 0.75rem;
  line-height: 1.35;
}

.post strong {
  font-size: 1rem;
  font-weight: 600;
}

.post time {
  display: block;
  color: var(--secondaryText);
  font-size: 0.8125rem;
}

.post p {
  font-size: 1rem;
  white-space: pre-line;
}

.avatar {
  display: grid;
  flex: none;
  width: 2.5rem;
  height: 2.5rem;
  place-items: center;
  border-radius: 50%;
  background: var(--tint);
  color: var(--link);
  font-weight: 700;
}

.no-posts {
  display: grid;
  flex: 1;
  place-items: center;
  padding: 3rem 1.5rem;
  border-radius: 1.25rem;
  background: var(--background);
  color: var(--secondaryText);
  text-align: center;
}

@media (min-width: 52rem) {
  .community > .container {
    grid-template-columns: 2fr 3fr;
  }

  .posts {
    scroll-margin-top: 20rem;
  }
}
