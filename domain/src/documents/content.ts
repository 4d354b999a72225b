import {createId} from '../ids.ts';
import type {DocumentContent, DocumentType} from '../schemas/document.ts';

/** An invoice without a customer starts as a simplified invoice. */
export function createEmptyContent(type: DocumentType, customerId: string | null): DocumentContent {
  const invoiceType = customerId === null ? 'F2' : 'F1';
  return {
    id: createId(),
    type,
    invoiceType: type === 'invoice' ? invoiceType : null,
    customerId,
    sourceDocId: null,
    deliveryDate: null,
    rectificationReason: null,
    returnCondition: null,
    notes: null,
    signature: null,
    lines: [],
  };
}
