import type {DocumentType} from '@trajin/domain';
import {addVanStock, setConfig} from '../../../dev/testing/deviceActions.ts';
import {addSalesCatalog, confirmProducts, type SalesCatalog} from '../../../dev/testing/salesCatalog.ts';
import type {TestDevice} from '../../../dev/testing/testDevice.ts';
import {drawSignature} from '../../support/drawSignature.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

let arrangedCatalog: SalesCatalog | undefined;

async function arrangeCatalog(device: TestDevice): Promise<SalesCatalog> {
  const catalog = await addSalesCatalog(device, {
    name: 'Hostelería Muñoz SL',
    tradeName: 'Cafetería Muñoz',
    creditLimit: '300.00',
  });
  const {customer, coffee, beer, water} = catalog;
  await addVanStock(device, beer, '240');
  await addVanStock(device, water, '30');
  await addVanStock(device, coffee, '5');
  await confirmProducts(device, 'invoice', customer, [
    [beer, '54'],
    [water, '20'],
    [coffee, '3'],
  ]);
  await device.syncNow();
  return catalog;
}

async function openEditor({app, device}: SceneContext, type: DocumentType): Promise<void> {
  arrangedCatalog ??= await arrangeCatalog(device);
  await app.syncNow();
  await app.openScreen('DocumentEditor', {type, customerId: arrangedCatalog.customer.id});
  await app.getButton('Repeat last order').waitFor();
}

async function repeatLastOrder(context: SceneContext, type: DocumentType): Promise<void> {
  await openEditor(context, type);
  await context.app.getButton('Repeat last order').click();
}

export const scenes: SceneTable = {
  'editor-usual-products': context => openEditor(context, 'invoice'),
  'editor-lines': context => repeatLastOrder(context, 'invoice'),
  'editor-over-credit-limit': async context => {
    await repeatLastOrder(context, 'order');
    await context.app.getField('quantity of Cerveza rubia').fill('240');
  },
  'editor-line': async context => {
    await openEditor(context, 'invoice');
    await context.app
      .getButton(/^Cerveza rubia/)
      .first()
      .click();
  },
  'editor-customer': async ({app}) => {
    await app.openScreen('DocumentEditor', {type: 'invoice'});
    await app.page.getByRole('dialog').getByText('Walk-in customer').waitFor();
  },
  'editor-signature': async context => {
    await repeatLastOrder(context, 'deliveryNote');
    await context.app.getButton(/^Customer’s signature/).click();
    await drawSignature(context.app);
  },
  'editor-short-stock': async context => {
    const {app, device} = context;
    await repeatLastOrder(context, 'invoice');
    await setConfig(device, {allowNegativeStock: false});
    await device.syncNow();
    await app.syncNow();
    await app.getButton('Confirm').click();
    await app.getButton('Keep editing').waitFor();
    await setConfig(device, {allowNegativeStock: true});
    await device.syncNow();
  },
};
