import {getMaximum, getMinimum, isPositive, subtractAmounts, sumAmounts, sumQuantities} from '../decimal.ts';
import {listRemainingLines} from '../documents/remainingLines.ts';
import {calculateDocumentTotals} from '../documents/totals.ts';
import type {DocumentState, DocumentWithState, SalesDocument} from '../schemas/document.ts';

/** What one transaction does to one document. Amounts and quantities add up, so their order does not matter. */
export interface DocumentEffect {
  documentId: string;
  allocatedAmount?: string;
  consumedQuantities?: Record<string, string>;
  status?: DocumentState['status'];
}

type Accumulators = Pick<DocumentState, 'status' | 'allocatedTotal' | 'consumedQuantities'>;
type DerivedFields = Pick<DocumentState, 'status' | 'isOpen' | 'openTotal' | 'paidTotal' | 'salesTotal'>;

export function createInitialState(document: SalesDocument): DocumentState {
  return buildState(document, {status: 'confirmed', allocatedTotal: '0.00', consumedQuantities: {}});
}

export function applyDocumentEffect({document, state}: DocumentWithState, effect: DocumentEffect): DocumentState {
  const consumedQuantities = {...state.consumedQuantities};
  for (const [lineId, qty] of Object.entries(effect.consumedQuantities ?? {})) {
    consumedQuantities[lineId] = sumQuantities([consumedQuantities[lineId] ?? '0', qty]);
  }
  return buildState(document, {
    status: state.status === 'cancelled' ? 'cancelled' : (effect.status ?? state.status),
    allocatedTotal: sumAmounts([state.allocatedTotal, effect.allocatedAmount ?? '0']),
    consumedQuantities,
  });
}

/** Returns the part of the allocations that the invoice does not absorb, which is customer credit. */
export function getExcessAllocation(state: DocumentState): string {
  return subtractAmounts(state.allocatedTotal, state.paidTotal);
}

function buildState(document: SalesDocument, accumulators: Accumulators): DocumentState {
  const {id, type, customerId, userId, date, confirmedAt} = document;
  const deriveFields = type === 'invoice' ? derivePaymentFields : deriveFulfilmentFields;
  return {id, type, customerId, userId, date, confirmedAt, ...accumulators, ...deriveFields(document, accumulators)};
}

function derivePaymentFields(invoice: SalesDocument, {status, allocatedTotal}: Accumulators): DerivedFields {
  // The debt of a replacement (F3) stays on the simplified invoice that it replaces.
  const isPayable = status !== 'cancelled' && invoice.invoiceType !== 'F3' && isPositive(invoice.grossTotal);
  const payableTotal = isPayable ? invoice.grossTotal : '0.00';
  const paidTotal = getMinimum(getMaximum(allocatedTotal, '0.00'), payableTotal);
  const openTotal = subtractAmounts(payableTotal, paidTotal);
  const salesTotal = status === 'cancelled' ? '0.00' : invoice.addedSalesTotal;
  return {status, isOpen: isPositive(openTotal), openTotal, paidTotal, salesTotal};
}

function deriveFulfilmentFields(document: SalesDocument, accumulators: Accumulators): DerivedFields {
  const remainingLines = listRemainingLines(document, accumulators);
  const remainingTotal = calculateDocumentTotals(remainingLines).grossTotal;
  const closedFields = {isOpen: false, openTotal: '0.00', paidTotal: '0.00', salesTotal: document.addedSalesTotal};
  if (accumulators.status === 'cancelled') {
    return {
      ...closedFields,
      status: 'cancelled',
      salesTotal: subtractAmounts(document.addedSalesTotal, remainingTotal),
    };
  }
  if (remainingLines.length > 0) {
    return {...closedFields, status: 'confirmed', isOpen: true, openTotal: remainingTotal};
  }
  return {...closedFields, status: document.type === 'returnNote' ? 'confirmed' : 'converted'};
}
