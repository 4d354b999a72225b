import type {DocumentType} from '@trajin/domain';
import {setConfig} from '../../../dev/testing/deviceActions.ts';
import {drawSignature} from '../../support/drawSignature.ts';
import {DEMO_CUSTOMERS, getCustomerId} from '../demoData.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

/** More than the van holds, and worth more than the credit limit, whichever the product. */
const EXCESSIVE_QUANTITY = '9600';

async function openEditor({app, device}: SceneContext, type: DocumentType): Promise<void> {
  await app.openScreen('DocumentEditor', {type, customerId: await getCustomerId(device, DEMO_CUSTOMERS.latePayer)});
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
    await context.app
      .getField(/^quantity of /)
      .first()
      .fill(EXCESSIVE_QUANTITY);
  },
  'editor-line': async context => {
    await openEditor(context, 'invoice');
    await context.app
      .getButton(/Last: /)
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
    await app
      .getField(/^quantity of /)
      .first()
      .fill(EXCESSIVE_QUANTITY);
    await setConfig(device, {allowNegativeStock: false});
    await device.syncNow();
    await app.syncNow();
    await app.getButton('Confirm').click();
    await app.page.getByRole('dialog').waitFor();
    await setConfig(device, {allowNegativeStock: true});
    await device.syncNow();
  },
};
