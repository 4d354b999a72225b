import {getLocalDate} from '@trajin/domain';
import {read, utils} from 'xlsx';
import {decodeReceipt} from '../dev/testing/decodeReceipt.ts';
import {addCustomer, addProduct, payInvoice} from '../dev/testing/deviceActions.ts';
import {addRoute, confirmOrder} from '../dev/testing/routeActions.ts';
import {addSalesCatalog, confirmProducts} from '../dev/testing/salesCatalog.ts';
import {VIEWPORTS} from '../dev/testing/viewports.ts';
import type {BrowserApp} from './support/browserApp.ts';
import {expect, test} from './support/fixtures.ts';
import {confirmEditor, openTab, pairPrinter} from './support/screenSteps.ts';

const WEEK_MS = 7 * 86_400_000;

/** Counts the taps that the page receives from now on. Returns the function that reads the count. */
async function startTapCounter({page}: BrowserApp) {
  const counter = await page.evaluateHandle(() => {
    const state = {tapCount: 0};
    window.addEventListener('pointerdown', () => state.tapCount++, {capture: true});
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

async function tapWithoutScrolling(app: BrowserApp, buttonName: string) {
  await expect(app.getButton(buttonName)).toBeInViewport({ratio: 1});
  await app.getButton(buttonName).click();
}

for (const viewport of ['phone', 'tablet']) {
  test(`repeat sale: from Today to invoiced, paid in cash and printed in at most 7 taps on a ${viewport}`, async ({
    app,
    device,
    queryDatabase,
  }) => {
    const {customer, coffee, beer, cheese} = await addSalesCatalog(device);
    await addRoute(device, [customer]);
    device.currentTime = new Date(Date.now() - WEEK_MS);
    const lastInvoice = await confirmProducts(device, 'invoice', customer, [
      [coffee, '3'],
      [beer, '24'],
      [cheese, '1.235'],
    ]);
    const lastPayment = await payInvoice(device, lastInvoice);
    await device.syncNow();
    await app.syncNow();
    await app.page.setViewportSize(VIEWPORTS[viewport]);
    await pairPrinter(app);
    await app.getButton('Back').click();
    await app.goOffline();
    const getTapCount = await startTapCounter(app);

    for (const buttonName of [
      'Open customer',
      'New invoice',
      'Repeat last order',
      'Confirm',
      'Collect',
      'Record payment',
      'Print',
    ]) {
      await tapWithoutScrolling(app, buttonName);
    }

    await expect.poll(async () => (await app.getDeviceState()).printJobs).toHaveLength(1);
    expect(await getTapCount()).toBe(7);
    expect(decodeReceipt((await app.getDeviceState()).printJobs[0].bytes).text).toContain('Total €86.20');
    await openTab(app, 'Today');
    await app.goOnline();
    await expect(app.getByLabel('Sales today: €86.20')).toBeVisible();
    await expect(app.getByLabel('Collected: €86.20')).toBeVisible();
    await expect(app.getByLabel('Pending sync: 0')).toBeVisible();
    const newRowCondition = 'customer_id = $1 AND id != $2';
    expect(
      await queryDatabase(`SELECT * FROM document_states WHERE ${newRowCondition}`, [customer.id, lastInvoice.id]),
    ).toMatchObject([{type: 'invoice', sales_total: '86.20', paid_total: '86.20', open_total: '0.00'}]);
    expect(
      await queryDatabase(`SELECT * FROM payments WHERE ${newRowCondition}`, [customer.id, lastPayment.id]),
    ).toMatchObject([{method: 'cash', amount: '86.20'}]);
  });
}

test('a due order that is delivered in part offline stays due for the amount that the server holds', async ({
  app,
  device,
  queryDatabase,
}) => {
  const product = await addProduct(device, {unit: 'kg'});
  const order = await confirmOrder(
    device,
    await addCustomer(device),
    product,
    getLocalDate(new Date(), 'Europe/Madrid'),
  );
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();

  await app.getButton(/^Bar Ejemplo €12\.10/).click();
  await app.getButton('Convert to delivery note').click();
  await app.getField('quantity of Café molido').fill('0.6');
  await confirmEditor(app);
  await openTab(app, 'Today');
  await expect(app.getButton(/^Bar Ejemplo €4\.84/)).toBeVisible();
  await app.goOnline();

  expect(await queryDatabase('SELECT open_total FROM document_states WHERE id = $1', [order.id])).toEqual([
    {open_total: '4.84'},
  ]);
});

test('an offline sale without a route has the same total on Activity, in its export and on the server', async ({
  app,
  device,
  company,
  queryDatabase,
}) => {
  await addProduct(device);
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();
  await openTab(app, 'Activity');
  await app.getText('No sales in this period').waitFor();

  await openTab(app, 'Today');
  await app.getButton('New sale').click();
  await app.getButton(/^Walk-in sale/).click();
  await app.getButton('Increase Café molido').click();
  await confirmEditor(app);
  await openTab(app, 'Activity');
  await app.getButton('Export to Excel').click();

  await expect(app.getByLabel('Sales: €12.10, Tax included')).toBeVisible();
  await expect.poll(async () => (await app.getDeviceState()).sharedFiles).toHaveLength(1);
  const workbook = read((await app.getDeviceState()).sharedFiles[0].base64, {type: 'base64'});
  expect(utils.sheet_to_json(workbook.Sheets.Documents)).toMatchObject([{Sales: 12.1}]);
  await app.goOnline();
  expect(await queryDatabase('SELECT sales_total FROM document_states WHERE company_id = $1', [company.id])).toEqual([
    {sales_total: '12.10'},
  ]);
});
