import {isOrdinaryInvoice} from '../documents/kinds.ts';
import type {DocumentContent, DraftLine} from '../schemas/document.ts';

/** An ordinary invoice is simplified exactly while it has no customer. A signature belongs to the previous customer. */
export function replaceCustomer(content: DocumentContent, customerId: string | null): DocumentContent {
  if (customerId === content.customerId) {
    return content;
  }
  const ordinaryType = customerId === null ? 'F2' : 'F1';
  return {
    ...content,
    customerId,
    invoiceType: isOrdinaryInvoice(content) ? ordinaryType : content.invoiceType,
    signature: null,
  };
}

/** The customer signed for the previous lines, so any change removes the signature. */
export function replaceLines(content: DocumentContent, lines: DraftLine[]): DocumentContent {
  const isStillSigned = content.signature !== null && JSON.stringify(lines) === JSON.stringify(content.lines);
  return {...content, lines, signature: isStillSigned ? content.signature : null};
}
