import {isZero, negateQuantity} from '../decimal.ts';
import {createId, deriveId} from '../ids.ts';
import type {
  DocumentContent,
  DocumentWithState,
  DraftLine,
  InvoiceType,
  RectificationReason,
} from '../schemas/document.ts';
import {createEmptyContent} from './content.ts';
import {createUnavailableSourceError} from './conversion.ts';
import {deriveRemainingLines, listRemainingLines} from './remainingLines.ts';

export interface ReturnInput {
  /** Null when no goods came back. */
  returnCondition: DocumentContent['returnCondition'];
  /** Positive quantities by source line ID. Omit it to take everything that is left. */
  quantities?: Record<string, string>;
}

export interface RectificationInput extends ReturnInput {
  reason: RectificationReason;
}

/** An invoice imported from the ERP is rectified in the ERP. */
export function canRectifyInvoice({document, state}: DocumentWithState): boolean {
  return (
    document.type === 'invoice' &&
    document.installationId !== null &&
    state.status === 'confirmed' &&
    listRemainingLines(document, state).length > 0
  );
}

export function createRectification(original: DocumentWithState, input: RectificationInput): DocumentContent {
  if (!canRectifyInvoice(original)) {
    throw createUnavailableSourceError(original, 'a rectification');
  }
  return {
    ...createEmptyContent('invoice', original.document.customerId),
    invoiceType: selectRectifyingType(original, input.reason),
    sourceDocId: original.document.id,
    rectificationReason: input.reason,
    returnCondition: input.returnCondition,
    lines: createNegativeLines(original, input),
  };
}

/** The goods must be back in stock, or the corrected invoice would take them out a second time. */
export function canIssueCorrectedInvoice({document, state}: DocumentWithState): boolean {
  return (
    isCorrectionReason(document.rectificationReason) &&
    document.returnCondition === 'saleable' &&
    state.status === 'confirmed'
  );
}

/** True if the sale stands, so that a corrected invoice follows the rectification. */
export function isCorrectionReason(reason: RectificationReason | null): boolean {
  return reason === 'priceChange' || reason === 'wrongData';
}

/** The ID is derived, so a rectification leads to at most one corrected invoice. */
export function getCorrectedInvoiceId(rectificationId: string): string {
  return deriveId('correctedInvoice', rectificationId);
}

/** Returns a new invoice with the lines, the prices and the supply date of `rectification`, for the user to correct. */
export function createCorrectedInvoice(rectification: DocumentWithState): DocumentContent {
  if (!canIssueCorrectedInvoice(rectification)) {
    throw createUnavailableSourceError(rectification, 'a corrected invoice');
  }
  const {id, customerId, operationDate, date, lines} = rectification.document;
  return {
    ...createEmptyContent('invoice', customerId),
    id: getCorrectedInvoiceId(id),
    deliveryDate: operationDate ?? date,
    lines: lines.map(({lineNet: _lineNet, ...line}) => ({
      ...line,
      id: createId(),
      qty: negateQuantity(line.qty),
      // repriceLines keeps a manual price, and calculates free goods again.
      priceSource: line.priceSource === 'freeGoods' ? 'freeGoods' : 'manual',
      source: null,
    })),
  };
}

export function canReturnGoods({document, state}: DocumentWithState): boolean {
  return document.type === 'deliveryNote' && state.status === 'confirmed';
}

/** Returns the return note that takes goods of an uninvoiced delivery note back. */
export function createReturnNote(deliveryNote: DocumentWithState, input: ReturnInput): DocumentContent {
  if (!canReturnGoods(deliveryNote)) {
    throw createUnavailableSourceError(deliveryNote, 'returnNote');
  }
  return {
    ...createEmptyContent('returnNote', deliveryNote.document.customerId),
    sourceDocId: deliveryNote.document.id,
    returnCondition: input.returnCondition,
    lines: createNegativeLines(deliveryNote, input),
  };
}

function selectRectifyingType({document}: DocumentWithState, reason: RectificationReason): InvoiceType {
  if (document.invoiceType === 'F2') {
    return 'R5';
  }
  return reason === 'wrongData' ? 'R4' : 'R1';
}

export function createNegativeLines(source: DocumentWithState, {quantities}: ReturnInput): DraftLine[] {
  return deriveRemainingLines(source)
    .map(line => ({...line, qty: negateQuantity(quantities ? (quantities[line.source!.lineId] ?? '0') : line.qty)}))
    .filter(line => !isZero(line.qty));
}
