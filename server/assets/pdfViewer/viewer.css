/* Keeps the page transparent, so that the app's background shows in both themes. */
:root {
  color-scheme: normal;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdfViewer .page.loadingIcon::after {
  background: none;
}
