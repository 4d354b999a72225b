import * as v from 'valibot';
import {compareDecimals, isNegative, isPositive, isZero, subtractAmounts, sumAmounts} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import {LIMITS} from '../limits.ts';
import {idSchema, nonNegativeAmountSchema, noteSchema} from '../schemas/fields.ts';
import {PAYMENT_METHODS, type Allocation} from '../schemas/payment.ts';
import {allocatePayment, createAllocation, sumAllocations, type OpenInvoice} from './allocatePayment.ts';
import {allocateCredit, isCashAllowed, type AvailableCredit} from './cashLimit.ts';

export const paymentInputSchema = v.object({
  /** Null for a walk-in sale. */
  customerId: v.nullable(idSchema),
  invoiceIds: v.pipe(v.array(idSchema), v.maxLength(LIMITS.allocationsPerPayment, 'tooManyItems')),
  /** What the customer hands over, before any change. */
  amount: nonNegativeAmountSchema,
  method: v.picklist(PAYMENT_METHODS),
  /** Amounts that the seller has set, by invoice ID. The other invoices share the rest, oldest first. */
  fixedAllocations: v.record(idSchema, nonNegativeAmountSchema),
  usesCredit: v.boolean(),
  givesChange: v.boolean(),
  note: v.nullable(noteSchema),
});
export type PaymentInput = v.InferOutput<typeof paymentInputSchema>;

/** What a customer, or the buyer of one walk-in sale, owes and has in credit. */
export interface PayerAccount extends AvailableCredit {
  openInvoices: OpenInvoice[];
}

export interface PaymentPlan {
  creditAllocations: Allocation[];
  /** The selected invoices, with the `openTotal` that `creditAllocations` leave. */
  payableInvoices: OpenInvoice[];
  allocations: Allocation[];
  /** The input's `amount` minus `allocations`. Negative if the fixed allocations exceed it. */
  excessAmount: string;
  changeAmount: string;
  /** The input's `amount` minus `changeAmount`. */
  collectedAmount: string;
  resultingBalance: string;
}

/** Allocates the amount of `input`. It accepts an incomplete entry; listPaymentProblems checks the result. */
export function planPayment(input: PaymentInput, account: PayerAccount): PaymentPlan {
  const selectedIds = new Set(input.invoiceIds);
  const selectedInvoices = account.openInvoices.filter(invoice => selectedIds.has(invoice.id));
  const creditAllocations = input.usesCredit ? allocateCredit(account, selectedInvoices) : [];
  const payableInvoices = selectedInvoices.map(invoice => ({
    ...invoice,
    openTotal: subtractAmounts(invoice.openTotal, getAllocatedAmount(creditAllocations, invoice.id)),
  }));

  const fixedAllocations = payableInvoices
    .filter(invoice => invoice.id in input.fixedAllocations)
    .map(invoice => createAllocation(invoice, input.fixedAllocations[invoice.id]));
  const {allocations: automaticAllocations, creditAmount: excessAmount} = allocatePayment(
    subtractAmounts(input.amount, sumAllocations(fixedAllocations)),
    payableInvoices.filter(invoice => !(invoice.id in input.fixedAllocations)),
  );

  // A walk-in sale has no customer to hold credit.
  const givesChange = input.method === 'cash' && (input.givesChange || input.customerId === null);
  const changeAmount = givesChange && isPositive(excessAmount) ? excessAmount : '0.00';
  const collectedAmount = subtractAmounts(input.amount, changeAmount);
  const openTotal = sumAmounts(account.openInvoices.map(invoice => invoice.openTotal));
  return {
    creditAllocations,
    payableInvoices,
    allocations: [...fixedAllocations, ...automaticAllocations].filter(allocation => isPositive(allocation.amount)),
    excessAmount,
    changeAmount,
    collectedAmount,
    resultingBalance: subtractAmounts(openTotal, sumAmounts([account.creditAmount, collectedAmount])),
  };
}

/** Returns the amount that covers the fixed allocations and pays the other selected invoices in full. */
export function calculateAmountDue(input: Omit<PaymentInput, 'amount'>, account: PayerAccount): string {
  const {payableInvoices} = planPayment({...input, amount: '0.00'}, account);
  return sumAmounts(payableInvoices.map(invoice => input.fixedAllocations[invoice.id] ?? invoice.openTotal));
}

export function getAllocatedAmount(allocations: readonly Allocation[], invoiceId: string): string {
  return allocations.find(allocation => allocation.invoiceId === invoiceId)?.amount ?? '0.00';
}

/** Returns why `plan` cannot be recorded. `details.field` of each error is a path in PaymentInput. */
export function listPaymentProblems(input: PaymentInput, plan: PaymentPlan): DomainError[] {
  const amountsByInvoiceId = new Map(plan.allocations.map(({invoiceId, amount}) => [invoiceId, amount]));
  const problems = plan.payableInvoices.flatMap(invoice =>
    listAllocationProblems(invoice, amountsByInvoiceId.get(invoice.id) ?? '0.00', input.method),
  );
  if (isNegative(plan.excessAmount)) {
    const allocatedAmount = sumAllocations(plan.allocations);
    const message = `amount must be at least the allocated ${allocatedAmount}, got ${input.amount}`;
    problems.push(new DomainError('allocationsExceedAmount', message, {field: 'amount', allocatedAmount}));
  } else if (isZero(plan.collectedAmount) && plan.creditAllocations.length === 0) {
    const message = `amount must exceed the change of ${plan.changeAmount}, got ${input.amount}`;
    problems.push(new DomainError('emptyPayment', message, {field: 'amount'}));
  } else if (input.customerId === null && input.method !== 'cash' && isPositive(plan.excessAmount)) {
    const message = `a walk-in sale cannot be overpaid by ${input.method}, got an excess of ${plan.excessAmount}`;
    problems.push(new DomainError('walkInOverpayment', message, {field: 'amount'}));
  }
  return problems;
}

function listAllocationProblems(invoice: OpenInvoice, amount: string, method: PaymentInput['method']): DomainError[] {
  const {id, number, openTotal, grossTotal} = invoice;
  const problems: DomainError[] = [];
  if (compareDecimals(amount, openTotal) > 0) {
    const message = `the allocation to ${number} must be at most its openTotal ${openTotal}, got ${amount}`;
    problems.push(new DomainError('allocationExceedsOpenTotal', message, {field: `fixedAllocations.${id}`, openTotal}));
  }
  if (method === 'cash' && isPositive(amount) && !isCashAllowed(grossTotal)) {
    const limit = LIMITS.cashOperationThreshold;
    const message = `grossTotal of ${number} must be below ${limit} for method cash, got ${grossTotal}`;
    problems.push(new DomainError('cashLimitExceeded', message, {field: 'method', number, limit}));
  }
  return problems;
}
