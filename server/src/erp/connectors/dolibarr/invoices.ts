import {isPositive, isZero} from '@trajin/domain';
import type {ErpInvoice, ErpRead, ReadQuery} from '../connector.ts';
import {isReference} from '../reference.ts';
import {readAmount, readText} from '../values.ts';
import {convertToDate, type DolibarrClient, type DolibarrRow} from './dolibarrClient.ts';

export const INVOICE_STATUS = {draft: 0, unpaid: 1, paid: 2, abandoned: 3};
export const INVOICE_TYPE = {standard: 0, creditNote: 2};

const PROPERTIES = [
  'ref',
  'socid',
  'statut',
  'date',
  'date_lim_reglement',
  'total_ht',
  'total_ttc',
  'remaintopay',
  'close_note',
];

export async function readOpenInvoices(client: DolibarrClient, {isPreview}: ReadQuery): Promise<ErpRead<ErpInvoice>> {
  const rows = await client.listRows(
    '/invoices',
    {properties: PROPERTIES, parameters: {status: 'unpaid'}},
    {changedSince: null, isPreview},
  );
  return {rows: rows.filter(row => Number(row.remaintopay) > 0).map(convertInvoice), problems: [], isComplete: true};
}

export async function findInvoices(client: DolibarrClient, externalIds: string[]): Promise<ErpInvoice[]> {
  return (await client.findRows('/invoices', externalIds, PROPERTIES)).map(convertInvoice);
}

function convertInvoice(row: DolibarrRow): ErpInvoice {
  return {
    externalId: String(row.id),
    number: readText(row.ref) ?? '',
    customerExternalId: readText(row.socid),
    date: convertToDate(row.date) ?? '',
    dueDate: convertToDate(row.date_lim_reglement),
    netTotal: readAmount(row.total_ht),
    grossTotal: readAmount(row.total_ttc),
    // A closed invoice keeps the written-off part in `remaintopay`.
    openTotal: Number(row.statut) >= INVOICE_STATUS.paid ? '0.00' : readAmount(row.remaintopay),
    status: getInvoiceStatus(row),
  };
}

export function isCancelledByTrajin(row: DolibarrRow): boolean {
  return Number(row.statut) === INVOICE_STATUS.abandoned && isReference(row.close_note);
}

/** An invoice that the office abandoned after a part payment is a bad debt: the payment stands. */
function getInvoiceStatus(row: DolibarrRow): ErpInvoice['status'] {
  if (Number(row.statut) === INVOICE_STATUS.draft) {
    return 'draft';
  }
  const isAbandonedUnpaid =
    Number(row.statut) === INVOICE_STATUS.abandoned && readAmount(row.remaintopay) === readAmount(row.total_ttc);
  return isAbandonedUnpaid || isCancelledByTrajin(row) ? 'cancelled' : 'confirmed';
}

/** Dolibarr neither closes an invoice that a credit note settles nor reopens one after a negative payment. */
export async function updatePaidStatus(client: DolibarrClient, invoiceId: string): Promise<void> {
  const invoice = await client.sendGet(`/invoices/${invoiceId}`);
  const openTotal = readAmount(invoice.remaintopay);
  const isWrittenOff = Boolean(invoice.close_code);
  if (Number(invoice.statut) === INVOICE_STATUS.unpaid && isZero(openTotal)) {
    await client.sendPost(`/invoices/${invoiceId}/settopaid`);
  } else if (Number(invoice.statut) === INVOICE_STATUS.paid && isPositive(openTotal) && !isWrittenOff) {
    await client.sendPost(`/invoices/${invoiceId}/settounpaid`);
  }
}

/** Dolibarr turns a credit note into one discount per VAT rate. What exceeds the invoice stays on it as credit. */
export async function applyCreditNote(
  client: DolibarrClient,
  creditNote: DolibarrRow,
  invoiceId: string,
): Promise<void> {
  if (Number(creditNote.statut) === INVOICE_STATUS.unpaid) {
    await client.sendPost(`/invoices/${creditNote.id}/markAsCreditAvailable`);
  }
  const discounts = await client.sendGet<DolibarrRow[]>(`/thirdparties/${creditNote.socid}/fixedamountdiscounts`, {
    filter: 'available',
  });
  for (const discount of discounts.filter(row => String(row.fk_facture_source) === String(creditNote.id))) {
    await client.sendPost(`/invoices/${invoiceId}/usecreditnote/${discount.rowid}`);
  }
  await updatePaidStatus(client, invoiceId);
}
