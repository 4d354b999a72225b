import {
  convertDocuments,
  createEmptyContent,
  createProductLine,
  getLocalDate,
  listConversionTargets,
  replaceSimplifiedInvoice,
  type DocumentContent,
} from '@trajin/domain';
import {cancelOrder} from '../../../mobile/src/services/documents/cancelOrder.ts';
import {confirmDocument} from '../../../mobile/src/services/documents/confirmDocument.ts';
import {confirmReturn} from '../../../mobile/src/services/documents/confirmReturn.ts';
import {saveDraft} from '../../../mobile/src/services/editor/drafts.ts';
import {cancelInvoice} from '../../../mobile/src/services/verifactu/cancelInvoice.ts';
import {correctRecord} from '../../../mobile/src/services/verifactu/correctRecord.ts';
import type {Random} from '../random.ts';
import type {SimulatedDevice} from '../simulatedDevice.ts';
import {getAuthorCondition, pickDocumentId, pickQuantity, pickRow, type Action} from './action.ts';

async function createContent(device: SimulatedDevice, random: Random): Promise<DocumentContent> {
  const type = random.pickItem(['order', 'deliveryNote', 'invoice', 'invoice'] as const);
  const customer = type === 'invoice' && random.pickBoolean(0.25) ? null : await pickRow(device, random, 'customers');
  const {territory, timeZone} = (await device.getWorkspace()).company;
  const date = getLocalDate(device.context.clock.getCurrentTime(), timeZone);
  const content = createEmptyContent(type, customer?.id ?? null);
  for (let lineCount = random.pickInteger(1, 3); lineCount > 0; lineCount--) {
    const product = await pickRow(device, random, 'products');
    const priceListItems = customer?.priceListId
      ? await device.repositories.products.listPriceListItems(customer.priceListId, [product.id])
      : [];
    const line = createProductLine(product, pickQuantity(random), {customer, priceListItems, territory, date});
    content.lines.push({...line, discountPct: random.pickItem(['0', '0', '7.5', '33.33'])});
  }
  return content;
}

const sell: Action = async (device, random) => confirmDocument(device.context, await createContent(device, random));

const writeDraft: Action = async (device, random) => saveDraft(device.context, await createContent(device, random));

const confirmDraft: Action = async (device, random) =>
  confirmDocument(device.context, (await pickRow(device, random, 'drafts')).content);

const convertDocument: Action = async (device, random) => {
  const condition = `isOpen AND (type = 'order' OR type = 'deliveryNote' AND ${getAuthorCondition(device)})`;
  const source = await device.repositories.documents.getById(await pickDocumentId(device, random, condition));
  const content = convertDocuments([source], random.pickItem(listConversionTargets(source)));
  const lines = content.lines.slice(0, random.pickInteger(1, content.lines.length));
  return confirmDocument(device.context, {...content, lines});
};

const returnGoods: Action = async (device, random) => {
  const condition = `type IN ('invoice', 'deliveryNote') AND status = 'confirmed' AND ${getAuthorCondition(device)}`;
  const {document} = await device.repositories.documents.getById(await pickDocumentId(device, random, condition));
  return confirmReturn(device.context, {
    documentId: document.id,
    reason: 'returnedGoods',
    returnCondition: random.pickItem(['saleable', 'damaged'] as const),
    quantities: random.pickBoolean() ? {[document.lines[0].id]: '0.5'} : undefined,
    notes: null,
    refundMethod: 'cash',
  });
};

const replaceInvoice: Action = async (device, random) => {
  const condition = `customerId IS NULL AND ${getAuthorCondition(device)}`;
  const source = await device.repositories.documents.getById(await pickDocumentId(device, random, condition));
  const customer = await pickRow(device, random, 'customers');
  return confirmDocument(device.context, replaceSimplifiedInvoice(source, customer.id));
};

const cancelOpenOrder: Action = async (device, random) => {
  const orderId = await pickDocumentId(device, random, `type = 'order' AND isOpen AND ${getAuthorCondition(device)}`);
  return cancelOrder(device.context, {orderId, note: null});
};

const amendRecord: Action = async (device, random) => {
  const hasProblem = "id IN (SELECT invoiceId FROM invoiceRecords WHERE submitStatus = 'rejected')";
  const invoiceId = await pickDocumentId(device, random, `${hasProblem} AND ${getAuthorCondition(device)}`);
  return correctRecord(device.context, {invoiceId, remedy: 'amend'});
};

const cancelIssuedInvoice: Action = async (device, random) =>
  cancelInvoice(device.context, {invoiceId: await pickDocumentId(device, random, "type = 'invoice'"), note: null});

export const DOCUMENT_ACTIONS: [Action, number][] = [
  [sell, 14],
  [writeDraft, 2],
  [confirmDraft, 2],
  [convertDocument, 6],
  [returnGoods, 4],
  [replaceInvoice, 1],
  [cancelOpenOrder, 1],
  [amendRecord, 3],
];

export const ADMIN_DOCUMENT_ACTIONS: [Action, number][] = [[cancelIssuedInvoice, 3]];
