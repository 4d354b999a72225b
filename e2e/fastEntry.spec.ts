import {addDays, getLocalDate} from '@trajin/domain';
import {buildPriceListItem} from '../dev/testing/builders.ts';
import {getVanStock, saveRow} from '../dev/testing/deviceActions.ts';
import {confirmProducts} from '../dev/testing/salesCatalog.ts';
import {VIEWPORTS} from '../dev/testing/viewports.ts';
import {expect, test} from './support/editorFixtures.ts';

test("repeats the last order at today's prices", async ({app, device, catalog, openEditorOffline, confirmAndSync}) => {
  await confirmProducts(device, 'invoice', catalog.customer, [[catalog.coffee, '3']]);
  await saveRow(device, 'products', {...catalog.coffee, basePrice: '11'});
  await openEditorOffline();

  await expect(app.getText('Last: 3 × €10.00')).toBeVisible();
  await app.getButton('Repeat last order').click();

  expect((await confirmAndSync('39.93')).lines).toMatchObject([{qty: '3', unitPrice: '11'}]);
});

test('finds products by unaccented words and by family', async ({app, page, openEditorOffline, confirmAndSync}) => {
  await openEditorOffline();

  await page.getByRole('searchbox').fill('molido cafe');
  await expect(app.getField('Queso curado')).toBeHidden();
  await app.getButton('Increase Café molido').click();
  await app.getButton('Clear search').click();
  await app.getButton('Family: All families').click();
  await app.getButton('Bebidas').click();
  await expect(app.getField('Queso curado')).toBeHidden();
  await app.getButton('Increase Agua mineral').click();

  expect((await confirmAndSync('12.65')).lines).toMatchObject([{sku: 'CAF1'}, {sku: 'AGU1'}]);
});

test('adds a unit for each camera scan', async ({app, openEditorOffline, confirmAndSync}) => {
  await openEditorOffline();

  await app.getButton('Scan barcode').click();
  await app.getField('Simulated barcode').fill('8410000000016');
  await app.getButton('Simulate scan').click();
  await app.getButton('Simulate scan').click();
  await expect(app.getText('Added Café molido: now 2.')).toBeVisible();
  await app.getButton('Done').click();

  expect((await confirmAndSync('24.20')).lines).toMatchObject([{qty: '2'}]);
});

test('takes consecutive codes from a keyboard-mode scanner on a phone', async ({
  app,
  page,
  openEditorOffline,
  confirmAndSync,
}) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await openEditorOffline();

  await page.getByRole('searchbox').click();
  await page.keyboard.type('8410000000016\n8410000000016\nAGU1\n');
  await expect(app.getTab('Lines (2)')).toBeVisible();

  expect((await confirmAndSync('24.75')).lines).toMatchObject([
    {sku: 'CAF1', qty: '2'},
    {sku: 'AGU1', qty: '1'},
  ]);
});

test('takes keyboard-mode scans while a typed quantity has the focus', async ({
  app,
  page,
  openEditorOffline,
  confirmAndSync,
}) => {
  // Unlike keyboard.type, a scanner does not wait for the app to handle each key.
  const scanCode = code => Promise.all([...code, 'Enter'].map(key => page.keyboard.press(key)));
  await openEditorOffline();
  await app.getField('Agua mineral').fill('8');
  await app.getField('quantity of Agua mineral').click();
  // A person takes longer than the 150 ms that separate two bursts of keys.
  await page.waitForTimeout(300);

  await scanCode('8410000000016');
  await app.getText('Added Café molido: now 1.').waitFor();
  await scanCode('8410000000016');
  await app.getText('Added Café molido: now 2.').waitFor();

  expect((await confirmAndSync('28.60')).lines).toMatchObject([
    {sku: 'AGU1', qty: '8'},
    {sku: 'CAF1', qty: '2'},
  ]);
});

test('takes a keyboard-mode scan without a tap in the sale after a scanned one', async ({
  page,
  openEditorOffline,
  confirmAndSync,
  app,
}) => {
  await openEditorOffline();
  await page.getByRole('searchbox').pressSequentially('8410000000016\n');
  await app.getByLabel('Total: €12.10').waitFor();
  await confirmAndSync('12.10');

  await openEditorOffline();
  await app.getButton('Repeat last order').waitFor();
  await page.keyboard.type('8410000000016\n8410000000016\n');
  await app.getByLabel('Total: €24.20').waitFor();

  expect((await confirmAndSync('24.20')).lines).toMatchObject([{sku: 'CAF1', qty: '2'}]);
});

test('sells 2 boxes + 6 as base units at their tier price', async ({app, openEditorOffline, confirmAndSync}) => {
  await openEditorOffline();

  await app.getButton(/^Cerveza rubia/).click();
  await app.getField('Boxes').fill('2');
  await app.getField('Loose units').fill('6');
  await app.getButton('Add').click();

  expect((await confirmAndSync('52.27')).lines).toMatchObject([
    {qty: '54', unitPrice: '0.8', priceSource: 'quantityTier'},
  ]);
});

test('sells weighed goods from two lots', async ({app, openEditorOffline, confirmAndSync}) => {
  await openEditorOffline();

  for (const [qty, lotNumber] of [
    ['1,235', 'L2701'],
    ['0.8', 'L2702'],
  ]) {
    await app
      .getButton(/^Queso curado/)
      .first()
      .click();
    await app.getField('Quantity').fill(qty);
    await app.getField('Lot number').fill(lotNumber);
    await app.getButton('Add').click();
  }

  expect((await confirmAndSync('39.16')).lines).toMatchObject([
    {qty: '1.235', lotNumber: 'L2701'},
    {qty: '0.8', lotNumber: 'L2702'},
  ]);
});

test('applies a promotion within its dates', async ({app, device, catalog, openEditorOffline, confirmAndSync}) => {
  const today = getLocalDate(new Date(), 'Europe/Madrid');
  const promotion = {
    priceListId: catalog.customer.priceListId!,
    productId: catalog.coffee.id,
    price: '8',
    validFrom: today,
    validTo: addDays(today, 7),
  };
  await saveRow(device, 'priceListItems', buildPriceListItem(promotion));
  await openEditorOffline();

  await app.getButton('Increase Café molido').click();

  expect((await confirmAndSync('9.68')).lines).toMatchObject([{priceSource: 'promotion'}]);
});

test('takes free goods from stock without charging them', async ({
  app,
  device,
  catalog,
  openEditorOffline,
  confirmAndSync,
}) => {
  await openEditorOffline();

  await app.getField('Agua mineral').fill('25');
  await expect(app.getText('Free goods')).toBeVisible();
  await confirmAndSync('13.75');

  await device.syncNow();
  expect(await getVanStock(device, catalog.water)).toBe('-27');
});

test('invoices a free-text line with notes', async ({app, openEditorOffline, confirmAndSync}) => {
  await openEditorOffline();

  await app.getButton('Free-text line').click();
  await app.getField('Description').fill('Portes & montaje');
  await app.getField('Unit price').fill('15');
  await app.getButton('Add').click();
  await app.getButton('Notes').click();
  await app.getField('Notes for the customer').fill('Por la puerta trasera');
  await app.getButton('Save').click();

  expect(await confirmAndSync('18.15')).toMatchObject({
    notes: 'Por la puerta trasera',
    lines: [{productId: null, description: 'Portes & montaje'}],
  });
});
