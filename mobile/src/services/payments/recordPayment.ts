import {
  isPositive,
  listPaymentProblems,
  parseInput,
  paymentInputSchema,
  planPayment,
  type Payment,
  type PaymentInput,
} from '@trajin/domain';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {createPayment} from './createPayment.ts';
import {getPayerAccount} from './getPayerAccount.ts';

/**
 * Records the credit that `input` applies and the money that it collects, and returns the last of those payments.
 * Throws the first error of listPaymentProblems.
 */
export function recordPayment(context: ServiceContext, input: PaymentInput): Promise<Payment> {
  return runWrite(context, async write => {
    const {customerId, invoiceIds, method, note} = parseInput(paymentInputSchema, input);
    const plan = planPayment(input, await getPayerAccount(write.repositories, customerId, invoiceIds));
    const [problem] = listPaymentProblems(input, plan);
    if (problem) {
      throw problem;
    }

    const {creditAllocations, allocations, collectedAmount, changeAmount} = plan;
    const payments: Payment[] = [];
    if (creditAllocations.length > 0) {
      payments.push(
        createPayment(write, {
          kind: 'creditApplication',
          customerId,
          amount: '0.00',
          method: null,
          allocations: creditAllocations,
          note,
        }),
      );
    }
    if (isPositive(collectedAmount)) {
      payments.push(
        createPayment(write, {
          kind: 'collection',
          customerId,
          amount: collectedAmount,
          changeAmount,
          method,
          allocations,
          note,
        }),
      );
    }
    for (const payment of payments) {
      await recordTransaction(write, 'payments', {payment});
    }
    return payments[payments.length - 1];
  });
}
