import {VIEWPORTS} from '../../../dev/testing/viewports.ts';
import type {ScreenName} from '../../../mobile/src/navigation/types.ts';
import {DEMO_CUSTOMERS, getCustomerId} from '../demoData.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

async function openForCustomer({app, device}: SceneContext, screen: ScreenName): Promise<void> {
  await app.openScreen(screen, {customerId: await getCustomerId(device, DEMO_CUSTOMERS.latePayer)});
}

async function openFirstRow({app}: SceneContext, sectionLabel: string): Promise<void> {
  await app.openMenuSection(sectionLabel);
  await app.getButton(/€/).first().click();
}

export const scenes: SceneTable = {
  'customer-list': async ({app}) => {
    await app.getTab('Customers').click();
    await app.getButton(/^Bar La Chopera/).click();
  },
  'customer-detail': context => openForCustomer(context, 'CustomerDetail'),
  'customer-form': ({app}) => app.openScreen('CustomerForm'),
  'customer-location': async ({app}) => {
    await app.openScreen('CustomerForm');
    await app.getButton(/^Location:/).click();
    await app.getButton('I am here').click();
  },
  'customer-ledger': async context => {
    await openForCustomer(context, 'CustomerLedger');
    await context.app
      .getButton(/^Invoice /)
      .first()
      .click();
  },
  'payment-entry': async context => {
    await openForCustomer(context, 'PaymentEntry');
    await context.app.getField('Amount').fill('210');
  },
  'payment-list': context => openFirstRow(context, 'Payments'),
  'payment-detail': async ({app, device}) => {
    const [payment] = await device.repositories.payments.listByCustomer(
      await getCustomerId(device, DEMO_CUSTOMERS.cash),
    );
    await app.openScreen('PaymentDetail', {paymentId: payment.id});
  },
  'day-closing': async ({app}) => {
    await app.openScreen('DayClosing');
    await app.getField('Counted cash').fill('120');
  },
  'van-count': async ({app}) => {
    await app.openScreen('DayClosing');
    await app.page.getByRole('switch', {name: 'Count the van'}).click();
    await app
      .getButton(/^Decrease /)
      .first()
      .click();
  },
  'settlement-list': context => openFirstRow(context, 'Settlements'),
  'settlement-detail': async context => {
    await context.app.page.setViewportSize(VIEWPORTS.phone);
    await openFirstRow(context, 'Settlements');
  },
};
