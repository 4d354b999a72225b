import {compareDecimals, isNegative, isPositive, isZero, negateAmount, sumAmounts} from '../decimal.ts';
import {assertFieldsMatch} from '../documents/verifyDocument.ts';
import {DomainError} from '../errors.ts';
import {deriveId} from '../ids.ts';
import type {SalesDocument} from '../schemas/document.ts';
import type {Payment} from '../schemas/payment.ts';

type ReversalFields = Pick<
  Payment,
  'id' | 'kind' | 'reversedPaymentId' | 'customerId' | 'amount' | 'method' | 'allocations'
>;

/** The ID is derived from the original, so two devices that reverse one payment produce one reversal. */
export function getReversalFields(original: Payment): ReversalFields {
  return {
    id: deriveId('reversal', original.id),
    kind: 'reversal',
    reversedPaymentId: original.id,
    customerId: original.customerId,
    amount: negateAmount(original.amount),
    method: original.method,
    allocations: original.allocations.map(({invoiceId, invoiceNumber, amount}) => ({
      invoiceId,
      invoiceNumber,
      amount: negateAmount(amount),
    })),
  };
}

/** Checks that `payment` is consistent with its kind, with the `invoices` it is allocated to and with what it reverses. */
export function verifyPayment(
  payment: Payment,
  invoices: readonly SalesDocument[],
  reversedPayment: Payment | null,
): void {
  const appliesCredit = (reversedPayment ?? payment).kind === 'creditApplication';
  for (const invoice of invoices) {
    // A simplified invoice has no customer, and takes credit from the customer of its replacement (F3).
    const customerId = appliesCredit && invoice.invoiceType === 'F2' ? null : payment.customerId;
    assertFieldsMatch('invalidPayment', invoice, {type: 'invoice', customerId});
  }
  if (reversedPayment) {
    assertFieldsMatch('invalidPayment', payment, getReversalFields(reversedPayment));
  } else if (!hasConsistentAmounts(payment)) {
    throw new DomainError(
      'invalidPayment',
      `amount ${payment.amount} and its allocations do not fit kind ${payment.kind}`,
    );
  }
}

function hasConsistentAmounts({kind, amount, method, allocations}: Payment): boolean {
  const allocatedAmounts = allocations.map(allocation => allocation.amount);
  switch (kind) {
    case 'collection':
      return (
        method !== null &&
        isPositive(amount) &&
        allocatedAmounts.every(isPositive) &&
        compareDecimals(sumAmounts(allocatedAmounts), amount) <= 0
      );
    case 'creditApplication':
      return isZero(amount) && allocatedAmounts.every(isPositive);
    case 'refund':
      // The refund of a walk-in sale is allocated to its invoice, because no customer holds the credit.
      return method !== null && isNegative(amount) && allocatedAmounts.every(isNegative);
    case 'reversal':
      return false;
  }
}
