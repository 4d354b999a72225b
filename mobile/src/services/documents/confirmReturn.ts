import {
  calculateRectificationExcess,
  createId,
  createRectification,
  createReturnNote,
  isPositive,
  negateAmount,
  type Payment,
  type PaymentMethod,
  type RectificationInput,
  type SalesDocument,
} from '@trajin/domain';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite, type WriteContext} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {storeConfirmedDocument} from './confirmDocument.ts';
import {syncBeforeUse} from './syncBeforeUse.ts';

export interface ReturnRequest extends RectificationInput {
  documentId: string;
  notes: string | null;
  /** How a walk-in buyer gets the money back. A customer gets credit instead. */
  refundMethod: PaymentMethod;
}

/** Issues the rectifying invoice of an invoice, or the return note of a delivery note. */
export async function confirmReturn(context: ServiceContext, request: ReturnRequest): Promise<SalesDocument> {
  await syncBeforeUse(context, request.documentId);
  return runWrite(context, async write => {
    const source = await write.repositories.documents.getById(request.documentId);
    const content =
      source.document.type === 'invoice' ? createRectification(source, request) : createReturnNote(source, request);
    const document = await storeConfirmedDocument(write, {...content, notes: request.notes});

    const excessAmount = calculateRectificationExcess(source.state, document.grossTotal);
    if (document.customerId === null && isPositive(excessAmount)) {
      const payment = createWalkInRefund(write, source.document, excessAmount, request.refundMethod);
      await recordTransaction(write, 'payments', {payment});
    }
    return document;
  });
}

function createWalkInRefund(
  {user, now, today}: WriteContext,
  invoice: SalesDocument,
  refundedAmount: string,
  method: PaymentMethod,
): Payment {
  const amount = negateAmount(refundedAmount);
  return {
    id: createId(),
    kind: 'refund',
    customerId: null,
    userId: user.id,
    amount,
    changeAmount: '0.00',
    method,
    at: now.toISOString(),
    date: today,
    allocations: [{invoiceId: invoice.id, invoiceNumber: invoice.number, amount}],
    reversedPaymentId: null,
    note: null,
    externalId: null,
  };
}
