import {
  assertCreditCoversReversal,
  canReversePayment,
  DomainError,
  getReversalFields,
  type Payment,
} from '@trajin/domain';
import {downloadMissingDocument} from '../documents/downloadDocument.ts';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {createPayment} from './createPayment.ts';
import {settleReplacedInvoice} from './settleReplacedInvoice.ts';

export interface ReversalRequest {
  paymentId: string;
  note: string;
}

/** Throws DomainError `forbidden`, `paymentAlreadyReversed` or `creditAlreadyUsed`. */
export async function reversePayment(context: ServiceContext, {paymentId, note}: ReversalRequest): Promise<Payment> {
  const original = await context.database.repositories.rows.getById('payments', paymentId);
  // A recent payment can have settled an invoice that is older than the device's history.
  for (const {invoiceId} of original.allocations) {
    await downloadMissingDocument(context, invoiceId);
  }
  return runWrite(context, async write => {
    const {rows, documents, balances} = write.repositories;
    if (!canReversePayment(write.user, original)) {
      throw new DomainError('forbidden', `user ${write.user.id} cannot reverse ${original.kind} ${paymentId}`);
    }
    const reversal = createPayment(write, {...getReversalFields(original), note});
    if (await rows.findById('payments', reversal.id)) {
      throw new DomainError('paymentAlreadyReversed', `payment ${paymentId} already has reversal ${reversal.id}`);
    }
    if (original.customerId !== null) {
      const invoices = await documents.getByIds(original.allocations.map(allocation => allocation.invoiceId));
      const {creditAmount} = await balances.getBalance(original.customerId);
      assertCreditCoversReversal(reversal, invoices, creditAmount);
    }
    await recordTransaction(write, 'payments', {payment: reversal});
    if (original.customerId === null) {
      for (const {invoiceId} of original.allocations) {
        await settleReplacedInvoice(write, invoiceId, reversal.id);
      }
    }
    return reversal;
  });
}
