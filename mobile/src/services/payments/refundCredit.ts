import {
  getExcessAllocation,
  getRefundFields,
  parseInput,
  refundInputSchema,
  type Payment,
  type RefundInput,
  type RefundSource,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {createPayment} from './createPayment.ts';

/** A customer, or the buyer of a walk-in invoice that was paid and then rectified or cancelled. */
export type RefundRecipient = {customerId: string} | {customerId: null; invoiceId: string};

export async function getRefundSource(
  {balances, documents}: Repositories,
  recipient: RefundRecipient,
): Promise<RefundSource> {
  if (recipient.customerId === null) {
    const {document, state} = await documents.getById(recipient.invoiceId);
    return {refundableAmount: getExcessAllocation(state), walkInInvoice: document};
  }
  const {creditAmount} = await balances.getBalance(recipient.customerId);
  return {refundableAmount: creditAmount, walkInInvoice: null};
}

export function refundCredit(context: ServiceContext, request: RefundRecipient & RefundInput): Promise<Payment> {
  return runWrite(context, async write => {
    const fields = getRefundFields(
      parseInput(refundInputSchema, request),
      await getRefundSource(write.repositories, request),
    );
    const payment = createPayment(write, {...fields, customerId: request.customerId});
    await recordTransaction(write, 'payments', {payment});
    return payment;
  });
}
