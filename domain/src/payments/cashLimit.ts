import {
  compareDecimals,
  getMaximum,
  getMinimum,
  isPositive,
  negateAmount,
  subtractAmounts,
  sumAmounts,
} from '../decimal.ts';
import {LIMITS} from '../limits.ts';
import type {Allocation, Payment} from '../schemas/payment.ts';
import {createAllocation, sortOldestFirst, sumAllocations, type OpenInvoice} from './allocatePayment.ts';

export interface AvailableCredit {
  creditAmount: string;
  /** The part of `creditAmount` that was received in cash. */
  cashCreditAmount: string;
}

/** The limit applies to the whole operation, so no instalment of a larger invoice can be cash either. */
export function isCashAllowed(operationTotal: string): boolean {
  return compareDecimals(operationTotal, LIMITS.cashOperationThreshold) < 0;
}

/**
 * Returns the part of `creditAmount` that was received in cash, as far as the customer's `payments` (oldest first) show.
 * `invoices` are those that the payments are allocated to. Cash is the first credit to be spent wherever it is allowed.
 */
export function calculateCashCredit(
  creditAmount: string,
  payments: readonly Payment[],
  invoices: readonly Pick<OpenInvoice, 'id' | 'grossTotal'>[],
): string {
  const cashInvoiceIds = new Set(invoices.filter(invoice => isCashAllowed(invoice.grossTotal)).map(({id}) => id));
  const reversedIds = new Set(payments.map(payment => payment.reversedPaymentId));
  let cashCredit = '0.00';
  for (const payment of payments.filter(({id}) => !reversedIds.has(id))) {
    cashCredit = getMaximum(sumAmounts([cashCredit, getCashCreditDelta(payment, cashInvoiceIds)]), '0.00');
  }
  return getMinimum(cashCredit, getMaximum(creditAmount, '0.00'));
}

function getCashCreditDelta({kind, method, amount, allocations}: Payment, cashInvoiceIds: Set<string>): string {
  switch (kind) {
    case 'collection':
      return method === 'cash' ? subtractAmounts(amount, sumAllocations(allocations)) : '0.00';
    case 'creditApplication':
      return negateAmount(sumAllocations(allocations.filter(({invoiceId}) => cashInvoiceIds.has(invoiceId))));
    case 'refund':
      return amount;
    case 'reversal':
      return '0.00';
  }
}

/** Spreads the credit over `invoices`, oldest first. Credit received in cash skips the invoices that refuse cash. */
export function allocateCredit(credit: AvailableCredit, invoices: readonly OpenInvoice[]): Allocation[] {
  const allocations: Allocation[] = [];
  let cashCredit = credit.cashCreditAmount;
  let otherCredit = subtractAmounts(credit.creditAmount, cashCredit);
  for (const invoice of sortOldestFirst(invoices)) {
    const cashPart = isCashAllowed(invoice.grossTotal) ? getMinimum(cashCredit, invoice.openTotal) : '0.00';
    const otherPart = getMinimum(otherCredit, subtractAmounts(invoice.openTotal, cashPart));
    allocations.push(createAllocation(invoice, sumAmounts([cashPart, otherPart])));
    cashCredit = subtractAmounts(cashCredit, cashPart);
    otherCredit = subtractAmounts(otherCredit, otherPart);
  }
  return allocations.filter(allocation => isPositive(allocation.amount));
}
