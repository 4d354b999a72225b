import {createEmptyContent, type DocumentType} from '@trajin/domain';
import {buildLine} from '../../../dev/testing/builders.ts';
import {payInvoice} from '../../../dev/testing/deviceActions.ts';
import {confirmDocument} from '../../../mobile/src/services/documents/confirmDocument.ts';
import {createServerCompany, openNodeDevice} from '../../support/company.ts';
import {getOpenDocumentId} from '../demoData.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

async function openDocument(
  {app, device}: SceneContext,
  screen: 'DocumentDetail' | 'ReturnEntry',
  type: DocumentType,
): Promise<void> {
  await app.openScreen(screen, {documentId: await getOpenDocumentId(device, type)});
}

export const scenes: SceneTable = {
  'document-list': async ({app}) => {
    await app.getTab('Documents').click();
    await app.getButton(/€/).first().click();
  },
  'invoice-preview': context => openDocument(context, 'DocumentDetail', 'invoice'),
  'order-detail': context => openDocument(context, 'DocumentDetail', 'order'),
  'return-entry': async context => {
    await openDocument(context, 'ReturnEntry', 'deliveryNote');
    await context.app
      .getButton(/^Increase /)
      .first()
      .click();
  },
  'walk-in-rectification': async ({server, openApp}) => {
    const {admin} = await createServerCompany(server, {});
    const device = await openNodeDevice(server, admin);
    const lines = [buildLine({productId: null, description: 'Café molido natural 1 kg', qty: '3', unitPrice: '12.4'})];
    const sale = await confirmDocument(device.context, {...createEmptyContent('invoice', null), lines});
    await payInvoice(device, sale);
    await device.syncNow();
    const app = await openApp(admin);
    await app.syncNow();
    await app.openScreen('ReturnEntry', {documentId: sale.id});
    return app;
  },
  'monthly-invoicing': ({app}) => app.openScreen('GroupedInvoicing'),
  'print-view': async ({app, device}) =>
    app.openScreen('PdfPreview', {kind: 'document', id: await getOpenDocumentId(device, 'invoice')}),
  'printer-settings': async ({app}) => {
    await app.openScreen('PrinterSettings');
    await app.getButton('Search for printers').click();
  },
};
