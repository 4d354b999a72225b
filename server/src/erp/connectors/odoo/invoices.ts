import type {ErpInvoice, ErpRead, ReadQuery} from '../connector.ts';
import {readAmount, readDate, readText} from '../values.ts';
import {getRelatedId, type OdooDomain, type OdooRecord} from './odooClient.ts';
import type {OdooSession} from './session.ts';

const OPEN_INVOICES: OdooDomain = [
  ['move_type', '=', 'out_invoice'],
  ['state', '=', 'posted'],
  ['payment_state', 'in', ['not_paid', 'partial']],
  ['amount_residual_signed', '>', 0],
];

// The signed amounts are in the company's currency.
const FIELDS = [
  'name',
  'commercial_partner_id',
  'state',
  'payment_state',
  'invoice_date',
  'invoice_date_due',
  'amount_untaxed_signed',
  'amount_total_signed',
  'amount_residual_signed',
];
const STATUSES: Record<string, ErpInvoice['status']> = {draft: 'draft', posted: 'confirmed', cancel: 'cancelled'};

export async function readOpenInvoices({client}: OdooSession, {isPreview}: ReadQuery): Promise<ErpRead<ErpInvoice>> {
  const moves = await client.searchRecords('account.move', OPEN_INVOICES, FIELDS, {changedSince: null, isPreview});
  return {rows: moves.map(convertInvoice), problems: [], isComplete: true};
}

export async function findInvoices({client}: OdooSession, externalIds: string[]): Promise<ErpInvoice[]> {
  const moves = await client.searchRecords('account.move', [['id', 'in', externalIds.map(Number)]], FIELDS);
  return moves.map(convertInvoice);
}

function convertInvoice(move: OdooRecord): ErpInvoice {
  return {
    externalId: String(move.id),
    number: readText(move.name) ?? '',
    customerExternalId: readText(getRelatedId(move.commercial_partner_id)),
    date: readDate(move.invoice_date) ?? '',
    dueDate: readDate(move.invoice_date_due),
    netTotal: readAmount(move.amount_untaxed_signed),
    grossTotal: readAmount(move.amount_total_signed),
    // A payment that awaits its bank statement can leave the residual unchanged.
    openTotal: move.payment_state === 'in_payment' ? '0.00' : readAmount(move.amount_residual_signed),
    status: STATUSES[String(move.state)],
  };
}
