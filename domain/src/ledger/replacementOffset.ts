import {getMinimum, subtractAmounts} from '../decimal.ts';
import {sumAllocations} from '../payments/allocatePayment.ts';
import type {DocumentState} from '../schemas/document.ts';
import type {Payment} from '../schemas/payment.ts';
import {getExcessAllocation} from './documentState.ts';

/** A simplified invoice and the full invoice (F3) that replaces it. */
interface ReplacedSale {
  invoiceState: DocumentState;
  invoicePayments: readonly Payment[];
  replacementState: DocumentState;
  /** The current credit of the replacement's customer. */
  creditAmount: string;
}

/** Returns how much of the credit from the replacement's rectifications is still due to the simplified invoice. */
export function calculateReplacementOffset({
  invoiceState,
  invoicePayments,
  replacementState,
  creditAmount,
}: ReplacedSale): string {
  // The other payments of a simplified invoice have no customer.
  const earlierOffsets = invoicePayments.filter(payment => payment.customerId !== null);
  const appliedAmount = sumAllocations(earlierOffsets.flatMap(payment => payment.allocations));
  const unappliedAmount = subtractAmounts(getExcessAllocation(replacementState), appliedAmount);
  return getMinimum(getMinimum(unappliedAmount, creditAmount), invoiceState.openTotal);
}
