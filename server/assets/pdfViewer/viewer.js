/* global window, document, AbortController */

// Receives `{ url, headers }` as its first message, and shows that PDF. It answers with
// `{ status: 'ready', pageNumber, pageCount }` on every page change, or with a failure `status`.
// pdf_viewer.mjs requires that pdf.min.mjs has been evaluated first.
import {
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  TouchManager,
} from '../build/pdf.min.mjs';
import { EventBus, PDFLinkService, PDFViewer } from '../web/pdf_viewer.mjs';

const MAX_ZOOM_FACTOR = 6;
const REDRAW_DELAY_MS = 300;
const STATUSES_BY_ERROR_NAME = { PasswordException: 'encrypted', InvalidPDFException: 'damaged' };

GlobalWorkerOptions.workerSrc = '/pdf-viewer/build/pdf.worker.min.mjs';

function enablePinchZoom(viewer) {
  const minScale = viewer.currentScale;
  // The viewer rounds its own scale, which would discard the small steps of a slow pinch.
  let scale = minScale;

  new TouchManager({
    container: viewer.container,
    signal: new AbortController().signal,
    onPinching(origin, previousDistance, distance) {
      const requestedScale = (scale * distance) / previousDistance;
      scale = Math.min(Math.max(requestedScale, minScale), minScale * MAX_ZOOM_FACTOR);
      const scaleFactor = scale / viewer.currentScale;
      viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
    },
  });
}

function loadDocument({ url, headers }) {
  const assetUrl = `${window.origin}/pdf-viewer`;
  return getDocument({
    url,
    httpHeaders: headers,
    // Requests only the byte ranges of the pages that are drawn.
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    cMapUrl: `${assetUrl}/cmaps/`,
    standardFontDataUrl: `${assetUrl}/standard_fonts/`,
    iccUrl: `${assetUrl}/iccs/`,
    wasmUrl: `${assetUrl}/wasm/`,
  }).promise;
}

/** `PDFViewer` draws only the pages near the viewport and releases the others. */
function showDocument(pdfDocument, reportState) {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  const viewer = new PDFViewer({
    container: document.getElementById('container'),
    eventBus,
    linkService,
    // Links work, and form fields are read-only.
    annotationMode: AnnotationMode.ENABLE,
    removePageBorders: true,
  });

  function reportPage() {
    const { currentPageNumber: pageNumber, pagesCount: pageCount } = viewer;
    reportState({ status: 'ready', pageNumber, pageCount });
  }

  eventBus.on('pagechanging', reportPage);
  eventBus.on('pagesinit', () => {
    viewer.currentScaleValue = 'page-width';
    enablePinchZoom(viewer);
    reportPage();
  });
  linkService.setViewer(viewer);
  linkService.setDocument(pdfDocument);
  viewer.setDocument(pdfDocument);
  return viewer.pagesPromise;
}

async function handleMessage({ data, ports }) {
  const replyPort = ports[0] ?? window.ReactNativeWebView;
  function reportState(state) {
    replyPort.postMessage(JSON.stringify(state));
  }

  try {
    await showDocument(await loadDocument(JSON.parse(data)), reportState);
  } catch (error) {
    const status = error.status === 404 ? 'missing' : STATUSES_BY_ERROR_NAME[error.name];
    reportState({ status: status ?? 'failed' });
  }
}

// Android dispatches the message on `document` and iOS on `window`. Capturing receives both.
window.addEventListener('message', handleMessage, { capture: true, once: true });
