/* A phone's text input has no focus ring, grows with its text, and its scrollbars take no space. */
input,
textarea {
  outline: none;
  text-overflow: ellipsis;
}

textarea {
  field-sizing: content;
}

/* Set by preview/fontScale.ts. */
[data-scaled-text] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

* {
  scrollbar-width: none;
}

div:has(+ input[role='switch']) {
  background-color: white !important;
}

body {
  background: #d8dde6;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}
