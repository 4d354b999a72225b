import {DomainError, hasNegativeLines, isRectifyingInvoice} from '@trajin/domain';
import {listBookedLines} from '../accounting.ts';
import type {DocumentReceipt, ExportedCancellation, ExportedDocument} from '../connector.ts';
import {readAmount} from '../values.ts';
import {getPartnerId} from './customers.ts';
import {convertLines, convertToDatetime, convertToHtml, listOrderLines} from './lines.ts';
import {createLineCommand, createSetCommands} from './odooClient.ts';
import {exportPicking} from './pickings.ts';
import type {OdooSession} from './session.ts';

export function exportDocument(session: OdooSession, document: ExportedDocument): Promise<DocumentReceipt> {
  if (document.type === 'order') {
    return exportOrder(session, document);
  }
  return document.type === 'invoice' ? exportInvoice(session, document) : exportNote(session, document);
}

async function exportOrder(session: OdooSession, document: ExportedDocument): Promise<DocumentReceipt> {
  const {client} = session;
  const order = await client.ensureRecord(
    'sale.order',
    [['origin', '=', document.reference]],
    ['state', 'amount_total'],
    () => buildOrderValues(session, document),
  );
  if (order.state === 'draft') {
    await client.callMethod('sale.order', 'action_confirm', {ids: [order.id]});
  }
  return {externalId: String(order.id), grossTotal: readAmount(order.amount_total)};
}

async function buildOrderValues(session: OdooSession, document: ExportedDocument): Promise<object> {
  const {client, warehouse} = session;
  const {lines} = document;
  const taxField = (await client.getFields('sale.order.line')).tax_ids ? 'tax_ids' : 'tax_id';
  const lineValues = await convertLines(session, lines, taxField);
  return {
    origin: document.reference,
    client_order_ref: document.number,
    partner_id: await getPartnerId(session, document.customerExternalId),
    warehouse_id: warehouse.id,
    date_order: convertToDatetime(document.date),
    commitment_date: document.deliveryDate ? convertToDatetime(document.deliveryDate) : false,
    note: convertToHtml(document.notes),
    order_line: lines.map((line, index) =>
      createLineCommand({
        ...lineValues[index],
        sequence: index,
        product_uom_qty: Number(line.qty),
      }),
    ),
  };
}

/** Posting a credit note reconciles it with its `reversed_entry_id`. An invoice moves no stock, so a picking follows. */
async function exportInvoice(session: OdooSession, document: ExportedDocument): Promise<DocumentReceipt> {
  const {client} = session;
  const move = await client.ensureRecord(
    'account.move',
    [['ref', '=', document.reference]],
    ['state', 'amount_total_signed'],
    () => buildInvoiceValues(session, document),
  );
  if (move.state === 'draft') {
    await client.callMethod('account.move', 'action_post', {ids: [move.id]});
  }
  await exportPicking(session, document.reference, document, hasNegativeLines(document) ? 'return' : 'delivery');
  return {
    externalId: String(move.id),
    grossTotal: document.invoiceType === 'F3' ? null : readAmount(move.amount_total_signed),
  };
}

async function buildInvoiceValues(session: OdooSession, document: ExportedDocument): Promise<object> {
  const isCreditNote = isRectifyingInvoice(document);
  const lines = listBookedLines(document);
  const lineValues = await convertLines(session, lines, 'tax_ids');
  const orderLines = await listOrderLines(session.client, lines);
  return {
    ref: document.reference,
    name: document.number,
    move_type: isCreditNote ? 'out_refund' : 'out_invoice',
    journal_id: session.invoiceJournalId,
    partner_id: await getPartnerId(session, document.customerExternalId),
    invoice_date: document.date,
    // The partner's payment term would replace the due date.
    invoice_payment_term_id: false,
    invoice_date_due: document.dueDate ?? document.date,
    invoice_origin: document.sources.map(source => source.number).join(', '),
    reversed_entry_id: isCreditNote && document.sources.length > 0 ? Number(document.sources[0].externalId) : false,
    narration: convertToHtml(document.notes),
    invoice_line_ids: lines.map((line, index) =>
      createLineCommand({
        ...lineValues[index],
        quantity: isCreditNote ? -Number(line.qty) : Number(line.qty),
        sale_line_ids: createSetCommands(orderLines[index] ? [orderLines[index].id] : []),
      }),
    ),
  };
}

/** A delivery or return note is a picking, which has no prices. */
async function exportNote(session: OdooSession, document: ExportedDocument): Promise<DocumentReceipt> {
  const returnKind = document.returnCondition === 'saleable' ? 'return' : 'scrap';
  const pickingId = await exportPicking(
    session,
    document.reference,
    document,
    document.type === 'returnNote' ? returnKind : 'delivery',
  );
  if (pickingId === null) {
    throw new DomainError(
      'erpNoteWithoutGoods',
      `lines of ${document.number} must hold at least 1 stocked product for Odoo, got 0`,
    );
  }
  return {externalId: String(pickingId), grossTotal: null};
}

export async function exportCancellation(
  session: OdooSession,
  {reference, document, documentExternalId}: ExportedCancellation,
): Promise<void> {
  const {client} = session;
  const [model, method] =
    document.type === 'order' ? ['sale.order', 'action_cancel'] : ['account.move', 'button_cancel'];
  const {id, state} = await client.getRecord(model, [['id', '=', Number(documentExternalId)]], ['state']);
  if (state !== 'cancel') {
    // Without this context, cancelling a confirmed order only returns a dialog.
    await client.callMethod(model, method, {ids: [id], context: {disable_cancel_warning: true}});
  }
  await exportPicking(session, reference, document, hasNegativeLines(document) ? 'delivery' : 'return');
}
