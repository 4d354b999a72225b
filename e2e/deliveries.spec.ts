import {addCustomer, addVanStock, confirmSale} from '../dev/testing/deviceActions.ts';
import {expect, test} from './support/editorFixtures.ts';
import {confirmEditor, openTab} from './support/screenSteps.ts';

const FREE_GOODS_WARNING = /^These were free with a larger purchase/;

test('a delivery is found offline by its lot number', async ({
  app,
  device,
  catalog,
  openEditorOffline,
  queryDatabase,
}) => {
  const {customer, coffee} = catalog;
  const otherDelivery = await confirmSale(device, {type: 'deliveryNote', customer, product: coffee});
  await openEditorOffline({type: 'deliveryNote', customerId: customer.id});
  await app.getButton(/^Queso curado/).click();
  await app.getField('Lot number').fill('L27/01-B');
  await app.getButton('Add').click();
  await confirmEditor(app);

  await openTab(app, 'Documents');
  await app.page.getByRole('searchbox').fill('l27/01-b');

  await expect(app.getButton(/^Bar Ejemplo/)).toHaveText([/€19\.24/]);
  await app.goOnline();
  const sql = 'SELECT gross_total, lines FROM documents WHERE customer_id = $1 AND id != $2';
  expect(await queryDatabase(sql, [customer.id, otherDelivery.id])).toMatchObject([
    {gross_total: '19.24', lines: [{lotNumber: 'L27/01-B'}]},
  ]);
});

test('damaged goods taken back offline are not invoiced and stay out of stock', async ({
  app,
  device,
  catalog: {customer, coffee},
  confirmAndSync,
  queryDatabase,
}) => {
  await addVanStock(device, coffee, '20');
  const deliveryNote = await confirmSale(device, {type: 'deliveryNote', customer, product: coffee, qty: '10'});
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();
  await app.openScreen('DocumentDetail', {documentId: deliveryNote.id});

  await app.getButton('Return goods').click();
  await app.page.getByRole('radio', {name: 'Damaged'}).click();
  await app.getField('Café molido').fill('4');
  await app.getButton('Confirm return').click();
  await app.getButton(new RegExp(`^${deliveryNote.number}`)).click();
  await app.getButton('Convert to invoice').click();

  await confirmAndSync('72.60');
  expect(await queryDatabase('SELECT qty FROM stock_levels WHERE product_id = $1', [coffee.id])).toEqual([{qty: '10'}]);
});

test('a monthly customer’s uninvoiced deliveries count against the credit limit', async ({
  app,
  device,
  catalog,
  openEditorOffline,
  confirmAndSync,
  queryDatabase,
}) => {
  const customer = await addCustomer(device, {invoicingMode: 'monthly', creditLimit: '100.00'});
  await confirmSale(device, {type: 'deliveryNote', customer, product: catalog.coffee, qty: '8'});
  await openEditorOffline({type: 'deliveryNote', customerId: customer.id});

  await app.getButton('Increase Café molido').click();

  await expect(app.getText('€8.90 over the credit limit')).toBeVisible();
  await confirmAndSync('12.10');
  expect(
    await queryDatabase('SELECT sum(open_total) FROM document_states WHERE customer_id = $1', [customer.id]),
  ).toEqual([{sum: '108.90'}]);
});

test('a partial delivery warns until its free goods are reduced', async ({
  app,
  catalog,
  openEditorOffline,
  confirmAndSync,
}) => {
  await openEditorOffline({type: 'order', customerId: catalog.customer.id});
  await app.getField('Agua mineral').fill('20');
  await confirmEditor(app);
  await app.getButton('Convert to delivery note').click();

  await app.getField('quantity of Agua mineral').first().fill('10');
  await expect(app.getText(FREE_GOODS_WARNING)).toBeVisible();
  await app.getButton('Decrease quantity of Agua mineral').last().click();
  await expect(app.getText(FREE_GOODS_WARNING)).toBeHidden();

  expect((await confirmAndSync('5.50')).lines).toMatchObject([{qty: '10'}, {qty: '1', priceSource: 'freeGoods'}]);
});

test('a return warns until its free goods come back too', async ({app, catalog, openEditorOffline, queryDatabase}) => {
  await openEditorOffline({type: 'deliveryNote', customerId: catalog.customer.id});
  await app.getField('Agua mineral').fill('20');
  await confirmEditor(app);
  await app.getButton('Return goods').click();

  await app.getField('Agua mineral').first().fill('10');
  await expect(app.getText(FREE_GOODS_WARNING)).toBeVisible();
  await app.getButton('Increase Agua mineral').last().click();
  await expect(app.getText(FREE_GOODS_WARNING)).toBeHidden();
  await app.getButton('Confirm return').click();
  await app.getButton('Print').waitFor();
  await app.goOnline();

  await expect(app.getByLabel('Total: -€5.50')).toBeVisible();
  const sql = "SELECT gross_total FROM documents WHERE customer_id = $1 AND type = 'returnNote'";
  expect(await queryDatabase(sql, [catalog.customer.id])).toEqual([{gross_total: '-5.50'}]);
});
