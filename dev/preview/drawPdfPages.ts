import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers itself as `globalThis.pdfjsWorker`, so drawing a page requests nothing.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

export async function drawPdfPages(pdfBase64: string): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument({data: atob(pdfBase64)}).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: 2});
    const canvas = Object.assign(document.createElement('canvas'), {width: viewport.width, height: viewport.height});
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
    await page.render({canvas, viewport}).promise;
    canvases.push(canvas);
  }
  return canvases;
}
