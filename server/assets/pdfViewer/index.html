<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <!-- viewer.js handles pinching, so that pages are drawn again at the new scale. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>PDF</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../web/pdf_viewer.css" />
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <div id="container"><div class="pdfViewer"></div></div>
  </body>
</html>
