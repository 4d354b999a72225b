import {calculateReplacementOffset, createAllocation, deriveId, getReversalFields, isPositive} from '@trajin/domain';
import {recordTransaction} from '../recordTransaction.ts';
import type {WriteContext} from '../runWrite.ts';
import {createPayment} from './createPayment.ts';

/**
 * Rectifying a replacement (F3) credits its customer, while the debt is on the simplified invoice `invoiceId`.
 * This applies that credit to the debt. It does nothing unless the invoice is open and replaced.
 * `causeId` is the rectification, reversal or cancellation that makes the credit due.
 */
export async function settleReplacedInvoice(write: WriteContext, invoiceId: string, causeId: string): Promise<void> {
  const {balances, documentLists, documents, payments} = write.repositories;
  const [invoice] = await documents.findByIds([invoiceId]);
  if (!invoice?.state.isOpen) {
    return;
  }
  const replacement = (await documentLists.listDerivedDocuments(invoiceId)).find(
    ({invoiceType, status}) => invoiceType === 'F3' && status !== 'cancelled',
  );
  if (!replacement) {
    return;
  }

  const {state: replacementState} = await documents.getById(replacement.id);
  const customerId = replacementState.customerId!;
  const amount = calculateReplacementOffset({
    invoiceState: invoice.state,
    invoicePayments: await payments.listByInvoice(invoice.document),
    replacementState,
    creditAmount: (await balances.getBalance(customerId)).creditAmount,
  });
  if (isPositive(amount)) {
    const payment = createPayment(write, {
      // Two devices that record the same reversal or cancellation produce one credit application.
      id: deriveId('replacementOffset', causeId, replacement.id, amount),
      kind: 'creditApplication',
      customerId,
      amount: '0.00',
      method: null,
      allocations: [createAllocation(invoice.document, amount)],
    });
    await recordTransaction(write, 'payments', {payment});
  }
}

/** Reverses the credit that settleReplacedInvoice has applied to the simplified invoice `invoiceId`. */
export async function reopenReplacedInvoice(write: WriteContext, invoiceId: string): Promise<void> {
  const payments = await write.repositories.payments.listByInvoice({id: invoiceId, customerId: null});
  for (const payment of payments.filter(({kind, reversalId}) => kind === 'creditApplication' && reversalId === null)) {
    await recordTransaction(write, 'payments', {payment: createPayment(write, getReversalFields(payment))});
  }
}
