import {createEmptyContent, type Customer, type DocumentType, type SalesDocument} from '@trajin/domain';
import {buildLine} from '../../../dev/testing/builders.ts';
import {addCustomer, payInvoice} from '../../../dev/testing/deviceActions.ts';
import {confirmDocument} from '../../../mobile/src/services/documents/confirmDocument.ts';
import type {ScreenName} from '../../../mobile/src/navigation/types.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

const LINES = [
  {
    description: 'Café molido natural 1 kg',
    sku: 'CAF-01',
    qty: '3',
    unitPrice: '12.4',
    vatRate: '10',
    lotNumber: 'L2701',
  },
  {description: 'Leche entera 1 l', sku: 'LEC-01', qty: '15', unitPrice: '0.98', vatRate: '4', packSize: '6'},
  {
    description: 'Cerveza especial tercio retornable',
    sku: 'CER-33',
    qty: '48',
    unitPrice: '0.82',
    discountPct: '10',
    packSize: '24',
  },
];

async function addDocument(
  {device}: SceneContext,
  type: DocumentType,
  fields: Partial<Customer> | null,
): Promise<SalesDocument> {
  const customer = fields && (await addCustomer(device, {paymentDays: 30, ...fields}));
  const lines = LINES.map(line => buildLine({...line, productId: null}));
  return confirmDocument(device.context, {...createEmptyContent(type, customer?.id ?? null), lines});
}

async function openSynced({app, device}: SceneContext, name: ScreenName, params?: object): Promise<void> {
  await device.syncNow();
  await app.syncNow();
  await app.openScreen(name, params);
}

export const scenes: SceneTable = {
  'invoice-preview': async context => {
    const {id} = await addDocument(context, 'invoice', {name: 'Cafetería Muñoz'});
    await openSynced(context, 'DocumentDetail', {documentId: id});
  },
  'order-detail': async context => {
    const {id} = await addDocument(context, 'order', {name: 'Restaurante El Fogón de la Abuela'});
    await openSynced(context, 'DocumentDetail', {documentId: id});
  },
  'walk-in-rectification': async context => {
    const sale = await addDocument(context, 'invoice', null);
    await payInvoice(context.device, sale);
    await openSynced(context, 'ReturnEntry', {documentId: sale.id});
  },
  'return-entry': async context => {
    const {id} = await addDocument(context, 'deliveryNote', {name: 'Bar La Esquina'});
    await openSynced(context, 'ReturnEntry', {documentId: id});
    await context.app.getField('Leche entera 1 l').fill('6');
  },
  'monthly-invoicing': async context => {
    await addDocument(context, 'deliveryNote', {name: 'Hotel Puerta del Sol', invoicingMode: 'monthly'});
    await addDocument(context, 'deliveryNote', {name: 'Residencia Los Olivos', invoicingMode: 'monthly'});
    await openSynced(context, 'GroupedInvoicing');
  },
  'document-list': async context => {
    await addDocument(context, 'invoice', {name: 'Taberna San Isidro'});
    await openSynced(context, 'DocumentList');
    await context.app
      .getButton(/^Taberna San Isidro/)
      .first()
      .click();
  },
  'print-view': async context => {
    const {id} = await addDocument(context, 'invoice', {name: 'Churrería Goya'});
    await openSynced(context, 'PdfPreview', {kind: 'document', id});
  },
  'printer-settings': async ({app}) => {
    await app.openScreen('PrinterSettings');
    await app.getButton('Search for printers').click();
  },
};
