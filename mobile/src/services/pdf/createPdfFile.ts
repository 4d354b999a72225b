import type {FileContent} from '../../platform/types.ts';
import type {Printout} from '../printouts/printout.ts';
import {buildPdfDefinition} from './pdfDefinition.ts';

export async function createPdfFile(printout: Printout): Promise<FileContent> {
  const baseName = `${printout.title} ${printout.reference}`
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/\W+/g, '-');
  return {fileName: `${baseName}.pdf`, mimeType: 'application/pdf', base64: await renderPrintout(printout)};
}

async function renderPrintout(printout: Printout): Promise<string> {
  const {renderPdf} = await import('./renderPdf.ts');
  try {
    return await renderPdf(buildPdfDefinition(printout));
  } catch (error) {
    // A logo that cannot be decoded must not keep a seller from handing over an invoice.
    if (printout.logo !== null && String(error).includes('Invalid image')) {
      return renderPdf(buildPdfDefinition({...printout, logo: null}));
    }
    throw error;
  }
}
