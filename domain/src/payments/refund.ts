import * as v from 'valibot';
import {compareDecimals, negateAmount} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import {LIMITS} from '../limits.ts';
import {noteSchema, positiveAmountSchema} from '../schemas/fields.ts';
import {PAYMENT_METHODS, type Payment} from '../schemas/payment.ts';
import {createAllocation, type OpenInvoice} from './allocatePayment.ts';
import {isCashAllowed} from './cashLimit.ts';

export const refundInputSchema = v.object({
  amount: positiveAmountSchema,
  method: v.picklist(PAYMENT_METHODS),
  note: v.nullable(noteSchema),
});
export type RefundInput = v.InferOutput<typeof refundInputSchema>;

export interface RefundSource {
  refundableAmount: string;
  /** The overpaid invoice of a walk-in sale; null for a customer's credit. */
  walkInInvoice: Pick<OpenInvoice, 'id' | 'number'> | null;
}

/** Throws DomainError `refundExceedsCredit` or `cashRefundLimitExceeded`. */
export function getRefundFields(
  {amount, method, note}: RefundInput,
  {refundableAmount, walkInInvoice}: RefundSource,
): Pick<Payment, 'kind' | 'amount' | 'method' | 'allocations' | 'note'> {
  if (compareDecimals(amount, refundableAmount) > 0) {
    const message = `amount must be at most ${refundableAmount}, got ${amount}`;
    throw new DomainError('refundExceedsCredit', message, {field: 'amount', refundableAmount});
  }
  if (method === 'cash' && !isCashAllowed(amount)) {
    const limit = LIMITS.cashOperationThreshold;
    const message = `amount must be below ${limit} for method cash, got ${amount}`;
    throw new DomainError('cashRefundLimitExceeded', message, {field: 'method', limit});
  }
  const signedAmount = negateAmount(amount);
  const allocations = walkInInvoice ? [createAllocation(walkInInvoice, signedAmount)] : [];
  return {kind: 'refund', amount: signedAmount, method, allocations, note};
}
