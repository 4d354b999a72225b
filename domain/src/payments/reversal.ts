import * as v from 'valibot';
import {isNegative, sumAmounts} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import {postTransaction} from '../ledger/postTransaction.ts';
import {isAuthorOrAdmin} from '../permissions/transactions.ts';
import type {User} from '../schemas/company.ts';
import type {DocumentWithState} from '../schemas/document.ts';
import {noteSchema} from '../schemas/fields.ts';
import type {Payment} from '../schemas/payment.ts';

export const reversalInputSchema = v.object({note: noteSchema});

/** A payment imported from the ERP is corrected there. */
export function canReversePayment(user: User, payment: Payment): boolean {
  return payment.kind !== 'reversal' && payment.userId !== null && isAuthorOrAdmin(user, payment);
}

/** Throws DomainError `creditAlreadyUsed` if `reversal` takes back more credit than the customer's `creditAmount`. */
export function assertCreditCoversReversal(
  reversal: Payment,
  invoices: readonly DocumentWithState[],
  creditAmount: string,
): void {
  const {creditEffects} = postTransaction({payment: reversal}, invoices);
  const creditDelta = sumAmounts(creditEffects.map(effect => effect.amount));
  if (isNegative(creditDelta) && isNegative(sumAmounts([creditAmount, creditDelta]))) {
    throw new DomainError(
      'creditAlreadyUsed',
      `reversing payment ${reversal.reversedPaymentId} changes the credit by ${creditDelta}, but creditAmount is ${creditAmount}`,
    );
  }
}
