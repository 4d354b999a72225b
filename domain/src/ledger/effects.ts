import {isNegative, negateAmount, negateQuantity} from '../decimal.ts';
import {getConsumedQuantities} from '../documents/contentRules.ts';
import {isRectifyingInvoice} from '../documents/kinds.ts';
import {getUnallocatedAmount} from '../payments/allocatePayment.ts';
import type {Cancellation} from '../schemas/cancellation.ts';
import type {SalesDocument} from '../schemas/document.ts';
import type {Payment} from '../schemas/payment.ts';
import type {StockMove} from '../schemas/stock.ts';
import type {DocumentEffect} from './documentState.ts';
import {listDocumentMoves} from './stockMoves.ts';

export interface CreditEffect {
  customerId: string;
  amount: string;
}

export interface Effects {
  stockMoves: StockMove[];
  documentEffects: DocumentEffect[];
  creditEffects: CreditEffect[];
}

/** A walk-in sale has no customer to hold credit. */
export function createCreditEffects(customerId: string | null, amount: string): CreditEffect[] {
  return customerId === null || amount === '0.00' ? [] : [{customerId, amount}];
}

export function getDocumentEffects(document: SalesDocument): Effects {
  // Only the ERP issues a negative invoice without a source.
  const isUnlinkedCreditNote = document.sourceDocId === null && isNegative(document.grossTotal);
  return {
    stockMoves: listDocumentMoves(document),
    documentEffects: document.sources.map(source => getSourceEffect(document, source.id)),
    creditEffects: isUnlinkedCreditNote
      ? createCreditEffects(document.customerId, negateAmount(document.grossTotal))
      : [],
  };
}

function getSourceEffect(document: SalesDocument, documentId: string): DocumentEffect {
  const effect = {documentId, consumedQuantities: getConsumedQuantities(document, documentId)};
  if (isRectifyingInvoice(document) && documentId === document.sourceDocId) {
    return {...effect, allocatedAmount: negateAmount(document.grossTotal)};
  }
  return document.invoiceType === 'F3' ? {...effect, status: 'converted'} : effect;
}

export function getPaymentEffects(payment: Payment): Effects {
  return {
    stockMoves: [],
    documentEffects: payment.allocations.map(allocation => ({
      documentId: allocation.invoiceId,
      allocatedAmount: allocation.amount,
    })),
    creditEffects: createCreditEffects(payment.customerId, getUnallocatedAmount(payment)),
  };
}

/** Cancelling undoes the effects of `document`: its goods return to stock and its sources open again. */
export function getCancellationEffects({at}: Cancellation, document: SalesDocument): Effects {
  const {stockMoves, documentEffects, creditEffects} = getDocumentEffects(document);
  return {
    stockMoves: stockMoves.map(move => ({...move, qty: negateQuantity(move.qty), reason: 'cancellation', at})),
    documentEffects: [{documentId: document.id, status: 'cancelled'}, ...documentEffects.map(invertDocumentEffect)],
    creditEffects: creditEffects.map(effect => ({...effect, amount: negateAmount(effect.amount)})),
  };
}

function invertDocumentEffect({
  documentId,
  allocatedAmount = '0',
  consumedQuantities = {},
  status,
}: DocumentEffect): DocumentEffect {
  return {
    documentId,
    allocatedAmount: negateAmount(allocatedAmount),
    consumedQuantities: Object.fromEntries(
      Object.entries(consumedQuantities).map(([lineId, qty]) => [lineId, negateQuantity(qty)]),
    ),
    status: status === 'converted' ? 'confirmed' : undefined,
  };
}
