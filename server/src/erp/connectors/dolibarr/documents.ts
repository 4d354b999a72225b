import {DomainError, isRectifyingInvoice, isZero, negateQuantity} from '@trajin/domain';
import {describeLine, listBookedLines, WALK_IN_CUSTOMER} from '../accounting.ts';
import type {DocumentReceipt, ExportedCancellation, ExportedDocument, ExportedLine} from '../connector.ts';
import {allowNotFound} from '../errors.ts';
import {readAmount} from '../values.ts';
import {exportCustomer} from './customers.ts';
import {convertToTimestamp, type DolibarrClient, type DolibarrRow} from './dolibarrClient.ts';
import {applyCreditNote, INVOICE_STATUS, INVOICE_TYPE, updatePaidStatus} from './invoices.ts';
import {closeOrder, ORDER_STATUS, reopenOrder} from './orders.ts';
import {moveStock} from './stockMovements.ts';

const LINE_TYPE = {goods: 0, service: 1};
const SURCHARGE_DESCRIPTION = 'Recargo de equivalencia';

export async function exportDocument(client: DolibarrClient, document: ExportedDocument): Promise<DocumentReceipt> {
  const row = document.type === 'invoice' ? await exportInvoice(client, document) : await exportOrder(client, document);
  for (const source of document.sources.filter(({type, isConverted}) => type === 'order' && isConverted)) {
    await closeOrder(client, await client.sendGet(`/orders/${source.externalId}`));
  }
  await moveStock(client, document.reference, document, line => negateQuantity(line.qty));
  return {externalId: String(row.id), grossTotal: document.invoiceType === 'F3' ? null : readAmount(row.total_ttc)};
}

/** A Dolibarr shipment needs an order and has no prices, so delivery and return notes become delivered orders. */
async function exportOrder(client: DolibarrClient, document: ExportedDocument): Promise<DolibarrRow> {
  const deliveryDate = document.deliveryDate && convertToTimestamp(document.deliveryDate);
  const order = await ensureValidated(client, '/orders', document, {
    ref_client: document.number,
    delivery_date: deliveryDate ?? undefined,
  });
  if (document.type !== 'order') {
    await closeOrder(client, order);
  }
  return order;
}

async function exportInvoice(client: DolibarrClient, document: ExportedDocument): Promise<DolibarrRow> {
  const isCreditNote = isRectifyingInvoice(document);
  const originalId = isCreditNote ? document.sources[0]?.externalId : undefined;
  const invoice = await ensureValidated(client, '/invoices', document, {
    type: isCreditNote ? INVOICE_TYPE.creditNote : INVOICE_TYPE.standard,
    fk_facture_source: originalId,
    date_lim_reglement: convertToTimestamp(document.dueDate ?? document.date),
  });
  if (originalId) {
    await applyCreditNote(client, invoice, originalId);
  } else if (Number(invoice.total_ttc) === 0) {
    await updatePaidStatus(client, invoice.id);
  }
  return invoice;
}

async function ensureValidated(
  client: DolibarrClient,
  path: '/orders' | '/invoices',
  document: ExportedDocument,
  header: object,
): Promise<DolibarrRow> {
  const row =
    (await allowNotFound(client.sendGet(`${path}/ref_ext/${document.reference}`))) ??
    (await createDraft(client, path, document, header));
  if (Number(row.statut) !== ORDER_STATUS.draft) {
    return row;
  }
  if (isSurchargeMissing(document, row)) {
    await client.sendPost(`${path}/${row.id}/lines`, {
      desc: SURCHARGE_DESCRIPTION,
      qty: 1,
      subprice: document.surchargeTotal,
      tva_tx: 0,
      product_type: LINE_TYPE.service,
    });
  }
  await client.sendPost(
    `${path}/${row.id}/validate`,
    path === '/invoices' ? {force_number: document.number} : {notrigger: 0},
  );
  return client.sendGet(`${path}/${row.id}`);
}

async function createDraft(
  client: DolibarrClient,
  path: string,
  document: ExportedDocument,
  header: object,
): Promise<DolibarrRow> {
  const id = await client.sendPost(path, {
    ...header,
    ref_ext: document.reference,
    socid: document.customerExternalId ?? (await exportCustomer(client, WALK_IN_CUSTOMER)),
    date: convertToTimestamp(document.date),
    note_public: document.notes ?? '',
    note_private: document.sources.map(source => source.number).join(', '),
    lines: listBookedLines(document).map(line => convertLine(line, isRectifyingInvoice(document))),
  });
  return client.sendGet(`${path}/${id}`);
}

/** A credit note has positive quantities and negative prices. */
function convertLine(line: ExportedLine, isCreditNote: boolean): object {
  return {
    fk_product: line.productExternalId ?? undefined,
    product_type: LINE_TYPE.goods,
    desc: describeLine(line),
    qty: isCreditNote ? negateQuantity(line.qty) : line.qty,
    subprice: isCreditNote ? negateQuantity(line.unitPrice) : line.unitPrice,
    remise_percent: line.discountPct,
    tva_tx: line.vatRate,
    localtax1_tx: line.surchargeRate,
  };
}

/** The API of Dolibarr 20 ignores `localtax1_tx`. The surcharge then gets its own line, so that the debt is right. */
function isSurchargeMissing(document: ExportedDocument, draft: DolibarrRow): boolean {
  const hasSurchargeLine = (draft.lines as unknown[]).length > document.lines.length;
  return (
    document.invoiceType !== 'F3' &&
    !isZero(document.surchargeTotal) &&
    Number(draft.total_localtax1) === 0 &&
    !hasSurchargeLine
  );
}

/** The API has no route that cancels, so the status is written directly. */
export async function exportCancellation(
  client: DolibarrClient,
  {reference, document, documentExternalId}: ExportedCancellation,
): Promise<void> {
  if (isRectifyingInvoice(document)) {
    throw new DomainError(
      'erpCreditNoteApplied',
      `The API cannot unlink credit note ${document.number} from its invoice`,
    );
  }
  if (document.type === 'order') {
    await client.sendPut(`/orders/${documentExternalId}`, {
      statut: ORDER_STATUS.cancelled,
      status: ORDER_STATUS.cancelled,
    });
    return;
  }
  const status = INVOICE_STATUS.abandoned;
  await client.sendPut(`/invoices/${documentExternalId}`, {
    statut: status,
    status,
    paye: 0,
    close_code: 'abandon',
    close_note: reference,
  });
  for (const source of document.sources.filter(({type, isConverted}) => type === 'order' && !isConverted)) {
    await reopenOrder(client, await client.sendGet(`/orders/${source.externalId}`));
  }
  await moveStock(client, reference, document, line => line.qty);
}
