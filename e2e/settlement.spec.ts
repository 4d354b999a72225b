import {addCustomer, addProduct, addVanStock} from '../dev/testing/deviceActions.ts';
import {collectInvoice, issueInvoice} from '../dev/testing/paymentActions.ts';
import {buildDayClosingInput} from '../dev/testing/paymentBuilders.ts';
import {closeDay} from '../mobile/src/services/settlement/closeDay.ts';
import type {BrowserApp} from './support/browserApp.ts';
import {expect, test} from './support/fixtures.ts';

async function sellForCash(app: BrowserApp, customerId: string) {
  await app.openScreen('CustomerDetail', {customerId});
  await app.getButton('New invoice').click();
  await app.getButton('Increase Café molido').click();
  await app.getButton('Confirm').click();
  await app.getButton('Collect').click();
  await app.getButton('Record payment').click();
  await app.getText('Paid').waitFor();
}

test('R15: two offline cash sales of 10.00 are 20.00 in the settlement closed on reconnecting', async ({
  app,
  device,
  company,
  queryDatabase,
}) => {
  const customer = await addCustomer(device);
  await addProduct(device, {basePrice: '9.09', vatRate: '10'});
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();
  await sellForCash(app, customer.id);
  await sellForCash(app, customer.id);
  // Holds the push back, so that the day closes while the sales are still on their way.
  const dayClosed = Promise.withResolvers<void>();
  await app.page.route('**/sync/push', route => dayClosed.promise.then(() => route.continue()));

  const reconnection = app.goOnline();
  await app.openScreen('DayClosing');
  await app.getField('Counted cash').fill('20');
  await app.getButton('Close the day').click();
  await app.getByLabel('Counted cash: €20.00').waitFor();
  dayClosed.resolve();
  await reconnection;
  await app.syncNow();

  await expect(app.getByLabel('Cash: €20.00')).toBeVisible();
  expect(await queryDatabase('SELECT * FROM settlements WHERE company_id = $1', [company.id])).toMatchObject([
    {takings: {cash: '20.00'}, cash_difference: '0.00', sales_total: '20.00'},
  ]);
});

test('an offline van count and unload give the server the same stock', async ({
  app,
  device,
  company,
  queryDatabase,
}) => {
  await addVanStock(device, await addProduct(device), '10');
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();
  await app.openMenuSection('Settlements');
  await app.getButton('Close the day').click();

  await app.page.getByRole('switch', {name: 'Count the van'}).click();
  await app.getField('Café molido').fill('8');
  await app.getButton('Done').click();
  await app.page.getByRole('switch', {name: 'Unload the van'}).click();
  await app.getButton('Close the day').click();
  await app.getText('The van was unloaded.').waitFor();
  await app.goOnline();

  await expect(app.getByLabel('Café molido, Expected: 10, Counted: 8, Diff.: -2')).toBeVisible();
  const levels = await queryDatabase(
    `SELECT kind, qty FROM stock_levels JOIN warehouses ON warehouses.id = warehouse_id
     WHERE warehouses.company_id = $1 ORDER BY kind`,
    [company.id],
  );
  expect(levels).toEqual([
    {kind: 'central', qty: '8'},
    {kind: 'van', qty: '0'},
  ]);
});

test('the admin sees a seller’s settlement with its cash difference', async ({app, company, openDevice}) => {
  const sellerDevice = await openDevice(await company.addMember('seller', 'Javier Soto'));
  sellerDevice.setConnected(false);
  await collectInvoice(sellerDevice, await issueInvoice(sellerDevice, null, '32.67'));
  await closeDay(sellerDevice.context, buildDayClosingInput({countedCash: '30.00'}));
  sellerDevice.setConnected(true);
  await sellerDevice.syncNow();
  await app.syncNow();

  await app.openMenuSection('Settlements');
  await app.getButton(/Javier Soto/).click();

  await expect(app.getByLabel('Difference: €2.67 short')).toBeVisible();
});

test('a settlement is shared as a PDF offline', async ({app}) => {
  await app.goOffline();
  await app.openScreen('DayClosing');
  await app.getButton('Close the day').click();

  await app.getButton('Share').click();

  await expect
    .poll(async () => (await app.getDeviceState()).sharedFiles)
    .toMatchObject([{mimeType: 'application/pdf'}]);
});
