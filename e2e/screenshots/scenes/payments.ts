import {addCustomer, addProduct, addVanStock, confirmSale} from '../../../dev/testing/deviceActions.ts';
import {collectInvoice, issueInvoice} from '../../../dev/testing/paymentActions.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

const CUSTOMER_NAME = 'La Tasca de Lucía';
const DAY_MS = 86_400_000;

/** Returns the ID of a customer with overdue invoices, credit and open documents, and creates it on first use. */
async function ensureCustomer({app, device}: SceneContext): Promise<string> {
  const [storedCustomer] = await device.repositories.customers.searchCustomers(
    {searchText: CUSTOMER_NAME},
    {offset: 0, limit: 1},
  );
  if (storedCustomer) {
    return storedCustomer.id;
  }
  const customer = await addCustomer(device, {
    code: 'C9-0001',
    name: 'Hostelería Lucía Marín SL',
    tradeName: CUSTOMER_NAME,
    taxId: 'B87654323',
    phone: '600 111 222',
    notes: 'Entregar antes de las 12, por la puerta lateral.',
    paymentDays: 15,
    creditLimit: '2500.00',
  });
  const product = await addProduct(device, {name: 'Café natural en grano 1 kg'});
  device.currentTime = new Date(Date.now() - 20 * DAY_MS);
  await collectInvoice(device, await issueInvoice(device, customer, '242.00'), {amount: '100.00', method: 'card'});
  device.currentTime = null;
  await collectInvoice(device, await issueInvoice(device, customer, '32.67'), {amount: '40.00'});
  await issueInvoice(device, customer, '1210.00');
  await issueInvoice(device, customer, '60.50');
  await addVanStock(device, product, '24');
  await confirmSale(device, {type: 'order', customer, product, qty: '6'});
  await confirmSale(device, {type: 'deliveryNote', customer, product, qty: '4'});
  await device.syncNow();
  await app.syncNow();
  return customer.id;
}

async function openVanCount(context: SceneContext): Promise<void> {
  const {app} = context;
  await ensureCustomer(context);
  await app.openScreen('DayClosing');
  await app.getField('Counted cash').fill('38');
  await app.page.getByRole('switch', {name: 'Count the van'}).click();
  await app
    .getButton(/^Decrease /)
    .first()
    .click();
}

export const scenes: SceneTable = {
  'customer-list': async context => {
    await context.app.openScreen('CustomerList', {selectedCustomerId: await ensureCustomer(context)});
  },
  'customer-detail': async context =>
    context.app.openScreen('CustomerDetail', {customerId: await ensureCustomer(context)}),
  'customer-form': ({app}) => app.openScreen('CustomerForm'),
  'customer-location': async ({app}) => {
    await app.openScreen('CustomerForm');
    await app.getButton(/^Location:/).click();
    await app.getButton('I am here').click();
  },
  'customer-ledger': async context =>
    context.app.openScreen('CustomerLedger', {customerId: await ensureCustomer(context)}),
  'payment-entry': async context => {
    await context.app.openScreen('PaymentEntry', {customerId: await ensureCustomer(context)});
    await context.app.getField('Amount').fill('210');
  },
  'payment-list': async context => {
    await ensureCustomer(context);
    await context.app.openScreen('PaymentList');
    await context.app.getButton(new RegExp(CUSTOMER_NAME)).first().click();
  },
  'payment-detail': async context => {
    const payments = await context.device.repositories.payments.listByCustomer(await ensureCustomer(context));
    await context.app.openScreen('PaymentDetail', {paymentId: payments.at(-1)!.id});
  },
  'day-closing': async context => {
    await ensureCustomer(context);
    await context.app.openScreen('DayClosing');
    await context.app.getField('Counted cash').fill('38');
  },
  'van-count': openVanCount,
  'settlement-detail': async context => {
    await openVanCount(context);
    await context.app.getButton('Done').click();
    await context.app.getButton('Close the day').click();
    await context.app.getButton('Share').waitFor();
  },
  'settlement-list': async ({app}) => {
    await app.openScreen('SettlementList');
    await app.getButton(/€/).first().click();
  },
};
