<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'" />
    <style>
      body {
        margin: 8px;
        background: #545e64;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 8px;
        background: #fff;
      }
    </style>
    <!-- pdf.js -->
    <script>
      // About 220 dpi on A4: sharp when zoomed in on a phone.
      const PAGE_WIDTH_PIXELS = 1800;

      function reportFailure(error) {
        console.error(error);
        window.ReactNativeWebView.postMessage('error');
      }

      // A page's bitmap takes 18 MB, so it exists only while the page is near the visible area.
      function createPageCanvas(page) {
        const viewport = page.getViewport({scale: PAGE_WIDTH_PIXELS / page.getViewport({scale: 1}).width});
        const canvas = document.createElement('canvas');
        canvas.style.aspectRatio = `${viewport.width} / ${viewport.height}`;

        async function updateBitmap(isVisible) {
          canvas.width = isVisible ? viewport.width : 0;
          canvas.height = isVisible ? viewport.height : 0;
          if (isVisible) {
            await page.render({canvas, viewport}).promise;
          }
          canvas.ariaBusy = String(!isVisible);
        }

        // pdf.js rejects concurrent renders on one canvas.
        let lastUpdate = Promise.resolve();
        function handleIntersection(entries) {
          lastUpdate = lastUpdate.then(() => updateBitmap(entries.at(-1).isIntersecting)).catch(reportFailure);
        }
        new IntersectionObserver(handleIntersection, {rootMargin: '50%'}).observe(canvas);
        return canvas;
      }

      // Called by AndroidPdfView. pdfjsLib is undefined in a WebView that is too old to parse pdf.js.
      async function showPdf(pdfBase64) {
        try {
          const pdf = await pdfjsLib.getDocument({data: atob(pdfBase64)}).promise;
          const pages = await Promise.all(Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)));
          document.body.replaceChildren(...pages.map(createPageCanvas));
        } catch (error) {
          reportFailure(error);
        }
      }
    </script>
  </head>
  <body></body>
</html>
