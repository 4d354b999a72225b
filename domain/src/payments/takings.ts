import {subtractAmounts, sumAmounts} from '../decimal.ts';
import {assertFieldsMatch} from '../documents/verifyDocument.ts';
import {PAYMENT_METHODS, type Payment} from '../schemas/payment.ts';
import type {Settlement} from '../schemas/settlement.ts';

/** Returns the net amount received by each payment method. */
export function calculateTakings(payments: readonly Payment[]): Settlement['takings'] {
  const entries = PAYMENT_METHODS.map(method => [
    method,
    sumAmounts(payments.filter(payment => payment.method === method).map(payment => payment.amount)),
  ]);
  return Object.fromEntries(entries);
}

/** Checks `settlement` against the `payments` that it names. */
export function verifySettlement(settlement: Settlement, payments: readonly Payment[]): void {
  // Two users can record one reversal or credit application at the same time, and the stored row names only the first.
  payments
    .filter(payment => payment.kind !== 'reversal' && payment.kind !== 'creditApplication')
    .forEach(payment => assertFieldsMatch('ownershipMismatch', payment, {userId: settlement.userId}));
  const takings = calculateTakings(payments);
  assertFieldsMatch('arithmeticMismatch', settlement, {
    takings,
    cashDifference: subtractAmounts(settlement.countedCash, takings.cash),
  });
}
