import type {BrowserApp} from './support/browserApp.ts';
import {expect, test} from './support/editorFixtures.ts';
import {startDocument} from './support/screenSteps.ts';

test.beforeEach(async ({app, device, catalog}) => {
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();
  await app.openScreen('PriceListDetail', {priceListId: catalog.customer.priceListId});
});

async function startCoffeePrice(app: BrowserApp, price: string) {
  await app.getButton('Add price').click();
  await app.getButton(/^Café molido/).click();
  await app.getField('Price').fill(price);
}

async function saveAndSellCoffee(app: BrowserApp, qty: string) {
  await app.getButton('Save').click();
  await startDocument(app, 'Bar Ejemplo', 'New invoice');
  await app.getField('Café molido').fill(qty);
}

test('a quantity tier with a discount prices the next sale', async ({app, confirmAndSync}) => {
  await startCoffeePrice(app, '9');
  await app.getField('Discount').fill('5');
  await app.getField('Minimum quantity').fill('10');

  await saveAndSellCoffee(app, '10');

  expect((await confirmAndSync('103.46')).lines).toMatchObject([{priceSource: 'quantityTier', lineNet: '85.50'}]);
});

test('a dated promotion with free goods prices the next sale', async ({app, page, confirmAndSync}) => {
  await startCoffeePrice(app, '8');
  await page.getByRole('switch', {name: 'Promotion'}).click();
  await app.getButton(/^Last day/).click();
  await app.getField('YYYY-MM-DD').fill('2099-12-31');
  await app.getButton('Done').click();
  await app.getField('Buy').fill('5');
  await app.getField('Get free').fill('1');

  await saveAndSellCoffee(app, '10');

  expect((await confirmAndSync('96.80')).lines).toMatchObject([
    {priceSource: 'promotion', qty: '10'},
    {priceSource: 'freeGoods', qty: '2'},
  ]);
});

test('a percentage change gives the device and the server the same prices', async ({app, company, queryDatabase}) => {
  await app.getButton('Change prices').click();
  await app.getField('Percentage').fill('5');
  await app.getButton('Apply to 3 prices').click();
  await app.getText('3 prices changed').waitFor();

  await app.goOnline();

  const sql = 'SELECT trim_scale(price) AS price FROM price_list_items WHERE company_id = $1 ORDER BY 1';
  expect(await queryDatabase(sql, [company.id])).toEqual([{price: '0.53'}, {price: '0.84'}, {price: '0.95'}]);
  await expect(app.getText(/^€/)).toHaveText(['€0.53', '€0.95', '€0.84']);
});
