import {
  calculateRectificationExcess,
  createRectification,
  createReturnNote,
  getRefundFields,
  isPositive,
  type PaymentMethod,
  type RectificationInput,
  type SalesDocument,
} from '@trajin/domain';
import {createPayment} from '../payments/createPayment.ts';
import {settleReplacedInvoice} from '../payments/settleReplacedInvoice.ts';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite} from '../runWrite.ts';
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
      const refund = getRefundFields(
        {amount: excessAmount, method: request.refundMethod, note: null},
        {refundableAmount: excessAmount, walkInInvoice: source.document},
      );
      await recordTransaction(write, 'payments', {payment: createPayment(write, {customerId: null, ...refund})});
    }
    if (source.document.invoiceType === 'F3') {
      await settleReplacedInvoice(write, source.document.sourceDocId!, document.id);
    }
    return document;
  });
}
