import {getMaximum, negateAmount, subtractAmounts} from '../decimal.ts';
import type {DocumentState} from '../schemas/document.ts';

/** Returns what a rectification of the negative `grossTotal` leaves owing to the buyer once it has settled the invoice. */
export function calculateRectificationExcess(invoiceState: DocumentState, grossTotal: string): string {
  return getMaximum(subtractAmounts(negateAmount(grossTotal), invoiceState.openTotal), '0.00');
}
