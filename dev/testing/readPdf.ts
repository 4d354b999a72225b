// Reads PDFs with pdf.js, which shares no code with pdfmake.
import {createCanvas} from '@napi-rs/canvas';
import {getDocument, type PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {measureQrCode, type MeasuredQrCode} from './measureQrCode.ts';

const PIXELS_PER_MM = 6;
const POINTS_PER_MM = 72 / 25.4;

async function mapPages<Result>(base64: string, readPage: (page: PDFPageProxy) => Promise<Result>): Promise<Result[]> {
  const loadingTask = getDocument({data: new Uint8Array(Buffer.from(base64, 'base64'))});
  const pdf = await loadingTask.promise;
  const results: Result[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    results.push(await readPage(await pdf.getPage(pageNumber)));
  }
  await loadingTask.destroy();
  return results;
}

/** Returns the text inside each page, with every run of white space reduced to one space. */
export function readPageTexts(base64: string): Promise<string[]> {
  return mapPages(base64, async page => {
    const {items} = await page.getTextContent();
    return items
      .map(item => ('str' in item ? item.str : ''))
      .join(' ')
      .replace(/\s+/g, ' ');
  });
}

/** Draws each page and returns the QR code found on it. */
export function readPageQrCodes(base64: string): Promise<(MeasuredQrCode | null)[]> {
  return mapPages(base64, async page => {
    const viewport = page.getViewport({scale: PIXELS_PER_MM / POINTS_PER_MM});
    const canvas = createCanvas(Math.floor(viewport.width), Math.floor(viewport.height));
    await page.render({canvas: canvas as unknown as HTMLCanvasElement, viewport}).promise;
    const {data, width, height} = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return measureQrCode({data, width, height}, PIXELS_PER_MM);
  });
}
