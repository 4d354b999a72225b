// Every Dolibarr payment belongs to invoices, so a customer's credit is what was paid on them in excess.
import {
  DomainError,
  getMinimum,
  getUnallocatedAmount,
  isPositive,
  negateAmount,
  subtractAmounts,
  sumAllocations,
  sumAmounts,
  type PaymentMethod,
} from '@trajin/domain';
import type {ExportedPayment} from '../connector.ts';
import {readAmount} from '../values.ts';
import {convertToTimestamp, type DolibarrClient, type DolibarrRow} from './dolibarrClient.ts';
import {INVOICE_TYPE, isCancelledByTrajin, updatePaidStatus} from './invoices.ts';

const PAYMENT_TYPE_IDS: Record<PaymentMethod, number> = {transfer: 2, cash: 4, card: 6, cheque: 7};

type Allocations = ExportedPayment['allocations'];

/** One Dolibarr payment. The API finds it only through `invoiceIds`, the invoices that it can be on. */
interface Entry {
  reference: string;
  invoiceIds: string[];
  getAllocations(): Allocations;
}

export async function exportPayment(client: DolibarrClient, payment: ExportedPayment): Promise<void> {
  for (const entry of await listEntries(client, payment)) {
    let allocations = await findAllocations(client, entry);
    if (allocations.length === 0) {
      allocations = entry.getAllocations();
      await createPayment(client, payment, entry.reference, allocations);
    }
    for (const {invoiceExternalId} of allocations) {
      await updatePaidStatus(client, invoiceExternalId);
    }
  }
}

async function listEntries(client: DolibarrClient, payment: ExportedPayment): Promise<Entry[]> {
  const {kind, reference, allocations, reversedPayment} = payment;
  if (reversedPayment) {
    return listReversingEntries(client, reference, reversedPayment);
  }
  if (kind === 'creditApplication') {
    // Dolibarr refuses a payment that totals zero, so the credit moves in two payments that cancel out.
    const amount = sumAllocations(allocations);
    return [await createCreditEntry(client, payment, amount), createFixedEntry(reference, allocations)];
  }
  if (kind === 'refund' && allocations.length === 0) {
    return [await createCreditEntry(client, payment, negateAmount(payment.amount))];
  }
  const lastAllocation = allocations.at(-1);
  if (!lastAllocation) {
    throw new DomainError('erpPaymentNeedsInvoice', 'allocations must hold at least 1 invoice for Dolibarr, got 0');
  }
  const amount = sumAmounts([lastAllocation.amount, getUnallocatedAmount(payment)]);
  return [createFixedEntry(reference, allocations.with(-1, {...lastAllocation, amount}))];
}

function createFixedEntry(reference: string, allocations: Allocations): Entry {
  return {
    reference,
    invoiceIds: allocations.map(allocation => allocation.invoiceExternalId),
    getAllocations: () => allocations,
  };
}

async function listReversingEntries(
  client: DolibarrClient,
  reference: string,
  original: ExportedPayment,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const [index, entry] of (await listEntries(client, original)).entries()) {
    const allocations = await findAllocations(client, entry);
    if (allocations.length === 0) {
      throw new DomainError('erpPaymentMissing', `Dolibarr has no payment with ref_ext ${entry.reference}`);
    }
    entries.push(
      createFixedEntry(
        `${reference}-${index}`,
        allocations.map(allocation => ({...allocation, amount: negateAmount(allocation.amount)})),
      ),
    );
  }
  return entries;
}

/** Returns the negative payment that takes `amount` from the invoices that hold the customer's credit. */
async function createCreditEntry(client: DolibarrClient, payment: ExportedPayment, amount: string): Promise<Entry> {
  const invoices = await client.listRows('/invoices', {
    properties: ['statut', 'close_note', 'total_ttc', 'remaintopay'],
    filters: [`(t.fk_soc:=:${Number(payment.customerExternalId)})`, `(t.type:=:${INVOICE_TYPE.standard})`],
  });
  return {
    reference: `${payment.reference}-credit`,
    invoiceIds: invoices.map(invoice => invoice.id),
    getAllocations: () => withdrawCredit(invoices, amount),
  };
}

function withdrawCredit(invoices: DolibarrRow[], amount: string): Allocations {
  const allocations: Allocations = [];
  let missingAmount = amount;
  for (const invoice of invoices) {
    const withdrawnAmount = getMinimum(missingAmount, getCredit(invoice));
    if (isPositive(withdrawnAmount)) {
      allocations.push({invoiceExternalId: invoice.id, amount: negateAmount(withdrawnAmount)});
      missingAmount = subtractAmounts(missingAmount, withdrawnAmount);
    }
  }
  if (isPositive(missingAmount)) {
    throw new DomainError('erpCreditMissing', `The customer's credit must be ${amount}, but lacks ${missingAmount}`, {
      amount: missingAmount,
    });
  }
  return allocations;
}

function getCredit(invoice: DolibarrRow): string {
  return subtractAmounts(
    isCancelledByTrajin(invoice) ? readAmount(invoice.total_ttc) : '0',
    readAmount(invoice.remaintopay),
  );
}

async function findAllocations(client: DolibarrClient, {reference, invoiceIds}: Entry): Promise<Allocations> {
  const allocations: Allocations = [];
  for (const invoiceExternalId of invoiceIds) {
    const rows = await client.sendGet<DolibarrRow[]>(`/invoices/${invoiceExternalId}/payments`);
    allocations.push(
      ...rows
        .filter(row => row.ref_ext === reference)
        .map(row => ({invoiceExternalId, amount: readAmount(row.amount)})),
    );
  }
  return allocations;
}

async function createPayment(
  client: DolibarrClient,
  {method, date, customerName}: ExportedPayment,
  reference: string,
  allocations: Allocations,
): Promise<void> {
  await client.sendPost('/invoices/paymentsdistributed', {
    arrayofamounts: Object.fromEntries(
      allocations.map(({invoiceExternalId, amount}) => [invoiceExternalId, {amount, multicurrency_amount: ''}]),
    ),
    datepaye: convertToTimestamp(date),
    paymentid: PAYMENT_TYPE_IDS[method ?? 'cash'],
    accountid: (method ?? 'cash') === 'cash' ? client.settings.cashAccountId : client.settings.bankAccountId,
    closepaidinvoices: 'yes',
    accepthigherpayment: true,
    chqemetteur: customerName,
    ref_ext: reference,
  });
}
