import type {DocumentContent} from '../schemas/document.ts';

export type DocumentKind = Pick<DocumentContent, 'type' | 'invoiceType'>;

/** True for an invoice that neither replaces nor rectifies another. */
export function isOrdinaryInvoice({invoiceType}: Pick<DocumentKind, 'invoiceType'>): boolean {
  return invoiceType === 'F1' || invoiceType === 'F2';
}

export function isRectifyingInvoice({invoiceType}: Pick<DocumentKind, 'invoiceType'>): boolean {
  return invoiceType === 'R1' || invoiceType === 'R4' || invoiceType === 'R5';
}

/** True for the invoice types that identify no recipient. */
export function isSimplifiedInvoice({invoiceType}: Pick<DocumentKind, 'invoiceType'>): boolean {
  return invoiceType === 'F2' || invoiceType === 'R5';
}

export function hasNegativeLines(kind: DocumentKind): boolean {
  return kind.type === 'returnNote' || isRectifyingInvoice(kind);
}
