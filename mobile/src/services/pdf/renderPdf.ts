// Import this module dynamically: evaluating pdfmake and its fonts would delay the start of the app.
import pdfMake from 'pdfmake/build/pdfmake.js';
import type {TDocumentDefinitions} from 'pdfmake/interfaces';
import {PDF_FONT_FILES} from '../../../assets/fonts/pdfFonts.ts';

pdfMake.addVirtualFileSystem(PDF_FONT_FILES);

/** Returns the PDF as base64. */
export function renderPdf(definition: TDocumentDefinitions): Promise<string> {
  return pdfMake.createPdf(definition).getBase64();
}
