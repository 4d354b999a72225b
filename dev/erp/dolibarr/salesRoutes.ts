import {roundCents, sumCents} from '../fakeErp.ts';
import type {FakeRequest, Json} from '../fakeServer.ts';
import {createApiError, type DolibarrDatabase} from './database.ts';

const CHEQUE_TYPE_ID = 7;
const CREDIT_NOTE_TYPE = 2;
const DAY_SECONDS = 86_400;
const MADRID_OFFSET_SECONDS = 3600;

/** The key is a pattern for `METHOD /path`, whose groups become `parameters`. */
export type Routes = Record<
  string,
  (database: DolibarrDatabase, request: FakeRequest, ...parameters: string[]) => unknown
>;

/** Rounds the VAT of each line, and ignores `localtax1_tx` as the API of version 20 does. */
function calculateTotals(lines: Json[]): Json {
  const nets = lines.map(line => roundCents(line.qty * line.subprice * (1 - (line.remise_percent ?? 0) / 100)));
  const taxes = lines.map((line, index) => roundCents((nets[index] * line.tva_tx) / 100));
  return {lines, total_ht: sumCents(nets), total_localtax1: 0, total_ttc: sumCents([...nets, ...taxes])};
}

function truncateToLocalMidnight(timestamp: number): number {
  return timestamp - ((timestamp + MADRID_OFFSET_SECONDS) % DAY_SECONDS);
}

export function createDocument(database: DolibarrDatabase, table: string, values: Json): Json {
  if (!database.tables.thirdparties.some(row => row.id === String(values.socid))) {
    throw createApiError(500, 'Internal Server Error: Error creating document', 'Failed to fetch company');
  }
  const dates = {
    date: truncateToLocalMidnight(values.date),
    date_lim_reglement: truncateToLocalMidnight(values.date_lim_reglement ?? values.date),
  };
  return database.insertRow(table, {
    ref: '(PROV)',
    type: 0,
    statut: 0,
    billed: 0,
    ...values,
    ...dates,
    ...calculateTotals(values.lines),
  });
}

function changeStatus(database: DolibarrDatabase, row: Json, expectedStatus: number, values: Json): Json {
  if (row.statut !== expectedStatus) {
    throw createApiError(304, 'Error nothing done');
  }
  return database.updateRow(row, values);
}

/** A payment does not update the `tms` of its invoices. */
function addPayment(database: DolibarrDatabase, {body}: FakeRequest): number {
  const parts = Object.entries<Json>(body.arrayofamounts).map(([id, {amount}]) => ({
    invoice: database.getRow('invoices', id),
    amount: Number(amount),
  }));
  if (sumCents(parts.map(part => part.amount)) === 0) {
    throw createApiError(400, 'Bad Request: Payment error');
  }
  if (body.paymentid === CHEQUE_TYPE_ID && !body.chqemetteur) {
    throw createApiError(400, 'Bad Request: Emetteur is mandatory when payment code is CHQ');
  }
  if (!body.accepthigherpayment && parts.some(({invoice, amount}) => amount > database.getRemainder(invoice))) {
    throw createApiError(400, 'Bad Request: Payment amount is higher than remain to pay');
  }
  for (const {invoice, amount} of parts) {
    database.insertRow('payments', {fk_facture: invoice.id, amount, ref_ext: body.ref_ext});
    if (body.closepaidinvoices === 'yes' && database.getRemainder(invoice) === 0) {
      invoice.statut = 2;
    }
  }
  return database.tables.payments.length;
}

function convertToDiscount(database: DolibarrDatabase, _request: FakeRequest, id: string): Json {
  const creditNote = database.getRow('invoices', id);
  if (creditNote.statut === 2 || creditNote.type !== CREDIT_NOTE_TYPE) {
    throw createApiError(500, 'Internal Server Error: Already paid');
  }
  database.insertRow('discounts', {
    socid: String(creditNote.socid),
    fk_facture_source: id,
    fk_facture: null,
    amount: -creditNote.total_ttc,
  });
  return database.updateRow(creditNote, {statut: 2});
}

export const SALES_ROUTES: Routes = {
  'POST /(orders|invoices)': (database, {body}, table) => Number(createDocument(database, table, body).id),
  'PUT /(orders|invoices)/(\\d+)': (database, {body}, table, id) =>
    database.updateRow(database.getRow(table, id), body),
  'POST /(orders|invoices)/(\\d+)/lines': (database, {body}, table, id) => {
    const row = database.getRow(table, id);
    return changeStatus(database, row, 0, calculateTotals([...row.lines, body])).lines.length;
  },
  'POST /(orders|invoices)/(\\d+)/validate': (database, {body}, table, id) =>
    changeStatus(database, database.getRow(table, id), 0, {statut: 1, ref: body.force_number ?? `CO-${id}`}),
  'POST /orders/(\\d+)/close': (database, _request, id) =>
    changeStatus(database, database.getRow('orders', id), 1, {statut: 3}),
  'POST /orders/(\\d+)/reopen': (database, _request, id) =>
    changeStatus(database, database.getRow('orders', id), 3, {statut: 1, billed: 0}),
  'POST /orders/(\\d+)/setinvoiced': (database, _request, id) =>
    database.updateRow(database.getRow('orders', id), {billed: 1}),
  'POST /invoices/(\\d+)/settopaid': (database, _request, id) =>
    changeStatus(database, database.getRow('invoices', id), 1, {statut: 2}),
  'POST /invoices/(\\d+)/settounpaid': (database, _request, id) =>
    changeStatus(database, database.getRow('invoices', id), 2, {statut: 1}),
  'POST /invoices/(\\d+)/markAsCreditAvailable': convertToDiscount,
  'POST /invoices/(\\d+)/usecreditnote/(\\d+)': (database, _request, id, discountId) =>
    Number(database.updateRow(database.getRow('discounts', discountId), {fk_facture: id}).id),
  'GET /thirdparties/(\\d+)/fixedamountdiscounts': (database, _request, id) =>
    database.tables.discounts
      .filter(row => row.socid === id && row.fk_facture === null)
      .map(row => ({...row, rowid: row.id})),
  'GET /invoices/(\\d+)/payments': (database, _request, id) =>
    database.tables.payments
      .filter(row => row.fk_facture === id)
      .map(row => ({amount: row.amount.toFixed(8), ref_ext: row.ref_ext})),
  'POST /invoices/paymentsdistributed': addPayment,
};
