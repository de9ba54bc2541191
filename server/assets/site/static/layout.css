/* The custom properties that depend on the accent colour come from publicSite/palette.ts. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin-ext.woff2') format('woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --text: #111827;
  --secondaryText: #4b5565;
  --border: #e2e6ec;
  --inputBorder: #7c8596;
  --danger: #b91f2c;
  --bandPadding: clamp(2.75rem, 7vw, 5.5rem);
}

@media (prefers-color-scheme: dark) {
  :root {
    --text: #f2f4f8;
    --secondaryText: #b3bac7;
    --border: #30333f;
    --danger: #ff8a93;
  }
}

@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.65 Inter,
    system-ui,
    'PingFang SC',
    'Microsoft YaHei',
    sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}

a {
  color: var(--link);
  text-underline-offset: 0.2em;
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.container {
  max-width: 72rem;
  margin-inline: auto;
  padding-inline: 1.5rem;
}

.panel {
  margin: 0 0.5rem 0.5rem;
  border-radius: clamp(1.5rem, 3vw, 2.25rem);
}

.panel > .container {
  max-width: 71rem;
  padding-block: var(--bandPadding);
  padding-inline: 1rem;
}

.heading {
  font-size: clamp(1.75rem, 3.4vw, 2.5rem);
  font-weight: 700;
  letter-spacing: -0.025em;
  line-height: 1.15;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
}

.button {
  display: inline-block;
  padding: 0.65rem 1.4rem;
  border: 1.5px solid var(--link);
  border-radius: 999px;
  background: var(--link);
  color: var(--background);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.outlined {
  background: none;
  color: var(--link);
}

.button:hover {
  box-shadow: 0 0 0 1.5px var(--link);
}

.skip-link {
  position: absolute;
  top: 0.75rem;
  left: 0.75rem;
}

.skip-link:not(:focus) {
  transform: translateY(-10rem);
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem 2.5rem;
  padding-block: 1rem 0.5rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  color: inherit;
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: -0.015em;
  text-decoration: none;
}

.brand-name,
nav a {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.logo,
.monogram {
  flex: none;
  min-width: 2.75rem;
  max-width: 9rem;
  height: 2.75rem;
  border-radius: 0.75rem;
}

.logo {
  background: #fff;
  object-fit: contain;
}

.monogram {
  display: grid;
  place-items: center;
  background: var(--accent);
  color: var(--onAccent);
}

nav {
  display: flex;
  margin-inline: -1.5rem;
  padding-inline: 0.9rem;
  overflow-x: auto;
  scrollbar-width: none;
}

nav a {
  flex: none;
  max-width: 14rem;
  padding: 0.625rem 0.6rem;
  border-radius: 0.75rem;
  color: var(--secondaryText);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}

nav a:hover {
  background: var(--tint);
  color: var(--link);
}

nav a:focus-visible {
  outline-offset: -3px;
}

.hero {
  --link: var(--onAccent);
  --background: var(--accent);
  position: relative;
  isolation: isolate;
  overflow: hidden;
  padding-block: clamp(1rem, 4vw, 3rem);
  background: var(--accent);
  color: var(--onAccent);
}

.hero::before,
.hero::after {
  content: '';
  position: absolute;
  z-index: -1;
  width: var(--diameter);
  height: var(--diameter);
  border-radius: 50%;
  background: var(--accentShade);
  opacity: 0.55;
}

.hero::before {
  --diameter: clamp(18rem, 48vw, 46rem);
  top: calc(var(--diameter) * -0.38);
  right: calc(var(--diameter) * -0.25);
}

.hero::after {
  --diameter: clamp(12rem, 34vw, 32rem);
  right: 12%;
  bottom: calc(var(--diameter) * -0.42);
}

.hero h1 {
  max-width: 52rem;
  font-size: clamp(2.5rem, 7vw, 4.75rem);
  font-weight: 750;
  letter-spacing: -0.035em;
  line-height: 1.08;
  text-wrap: balance;
}

.intro {
  max-width: 38rem;
  margin-top: 1.25rem;
  font-size: clamp(1.125rem, 2vw, 1.375rem);
  line-height: 1.5;
  white-space: pre-line;
}

.hero .actions {
  margin-top: 2rem;
}

.site-footer {
  padding-block: 1.75rem 2.5rem;
  color: var(--secondaryText);
  font-size: 0.875rem;
}

.unavailable {
  display: grid;
  max-width: 36rem;
  min-height: 90vh;
  place-content: center;
  justify-items: center;
  gap: 1rem;
  text-align: center;
}

.unavailable svg {
  width: 7rem;
  height: 7rem;
  padding: 1.9rem;
  border-radius: 50%;
  background: var(--tint);
  color: var(--link);
}

.unavailable p {
  color: var(--secondaryText);
}

@media (min-width: 52rem) {
  .site-header {
    padding-block: 1.25rem;
  }

  nav {
    flex-wrap: wrap;
    column-gap: 0.75rem;
  }

  .panel {
    margin-inline: 1rem;
  }

  .panel > .container {
    max-width: 72rem;
    padding-inline: 1.5rem;
  }
}
