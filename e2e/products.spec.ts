import {expect, test} from './support/fixtures.ts';
import {enterProduct} from './support/screenSteps.ts';

const PRODUCTS_QUERY = 'SELECT to_jsonb(products) AS product FROM products WHERE company_id = $1';

test('a product entered offline reaches the server with its family, pack size and scanned barcode', async ({
  app,
  company,
  queryDatabase,
}) => {
  await app.goOffline();
  await app.getTab('Products').click();
  await app.getButton('Add').click();
  await app.getButton('More options').click();
  const textsByLabel = {
    Name: 'Cerveza rubia',
    SKU: 'CER1',
    'Base price': '0,4125',
    Family: 'Bebidas',
    'Units per box': '24',
  };
  for (const [label, text] of Object.entries(textsByLabel)) {
    await app.getField(label).fill(text);
  }
  await app.getButton('Scan barcode').click();
  await app.getField('Simulated barcode').fill('8410000000016');
  await app.getButton('Simulate scan').click();
  await app.getButton('Save').click();
  await app.getButton(/^Cerveza rubia €0\.4125/).waitFor();

  await app.goOnline();

  expect(await queryDatabase(PRODUCTS_QUERY, [company.id])).toMatchObject([
    {product: {sku: 'CER1', base_price: 0.4125, family: 'Bebidas', pack_size: 24, barcode: '8410000000016'}},
  ]);
});

test('a product becomes an inactive service', async ({app, page, company, queryDatabase}) => {
  await app.goOffline();
  await enterProduct(app, 'Portes', '5', '21%');
  await app.getButton('Edit product').click();
  await app.getButton('More options').click();
  await page.getByRole('switch', {name: 'Service, with no stock'}).click();
  await page.getByRole('switch', {name: 'Active'}).click();
  await app.getButton('Save').click();
  await app.getButton(/^Portes.*Service.*Inactive/).waitFor();

  await app.goOnline();

  expect(await queryDatabase(PRODUCTS_QUERY, [company.id])).toMatchObject([
    {product: {tracks_stock: false, active: false}},
  ]);
});

test('a product deleted offline stays on the server as deleted', async ({app, company, queryDatabase}) => {
  await enterProduct(app, 'P1', '10', '21%');
  await app.syncNow();
  await app.goOffline();
  await app.getButton('Edit product').click();
  await app.getButton('Delete product').click();
  await app.getButton('Delete').click();
  await app.getText('No products yet').waitFor();

  await app.goOnline();

  expect(await queryDatabase(PRODUCTS_QUERY, [company.id])).toMatchObject([{product: {deleted: true}}]);
});
