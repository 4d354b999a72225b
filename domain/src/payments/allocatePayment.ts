import {getMinimum, isPositive, subtractAmounts, sumAmounts} from '../decimal.ts';
import type {DocumentState, SalesDocument} from '../schemas/document.ts';
import type {Allocation} from '../schemas/payment.ts';

export type OpenInvoice = Pick<SalesDocument, 'id' | 'number' | 'date' | 'confirmedAt' | 'dueDate' | 'grossTotal'> &
  Pick<DocumentState, 'openTotal'>;

interface AllocationResult {
  allocations: Allocation[];
  /** What is left after every invoice is paid. */
  creditAmount: string;
}

export function sortOldestFirst(invoices: readonly OpenInvoice[]): OpenInvoice[] {
  const getSortKey = (invoice: OpenInvoice): string => invoice.date + invoice.confirmedAt + invoice.number;
  return [...invoices].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

type AllocatedAmounts = readonly Pick<Allocation, 'amount'>[];

export function sumAllocations(allocations: AllocatedAmounts): string {
  return sumAmounts(allocations.map(allocation => allocation.amount));
}

export function getUnallocatedAmount(payment: {amount: string; allocations: AllocatedAmounts}): string {
  return subtractAmounts(payment.amount, sumAllocations(payment.allocations));
}

export function createAllocation(invoice: Pick<OpenInvoice, 'id' | 'number'>, amount: string): Allocation {
  return {invoiceId: invoice.id, invoiceNumber: invoice.number, amount};
}

/** Spreads `amount` over `invoices`, oldest first, each up to its `openTotal`. */
export function allocatePayment(amount: string, invoices: readonly OpenInvoice[]): AllocationResult {
  const allocations: Allocation[] = [];
  let remainingAmount = amount;
  for (const invoice of sortOldestFirst(invoices)) {
    const allocatedAmount = getMinimum(remainingAmount, invoice.openTotal);
    if (isPositive(allocatedAmount)) {
      allocations.push(createAllocation(invoice, allocatedAmount));
      remainingAmount = subtractAmounts(remainingAmount, allocatedAmount);
    }
  }
  return {allocations, creditAmount: remainingAmount};
}

export function isOverdue({dueDate}: Pick<OpenInvoice, 'dueDate'>, today: string): boolean {
  return dueDate !== null && dueDate < today;
}
