import {addCustomer, addProduct, addVanStock, confirmSale, payInvoice} from '../dev/testing/deviceActions.ts';
import {expect, test} from './support/fixtures.ts';

async function openDocumentOffline(app, device, {id}) {
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();
  await app.openScreen('DocumentDetail', {documentId: id});
}

test('R8: goods taken back offline are not invoiced and return to the van', async ({
  app,
  device,
  company,
  queryDatabase,
}) => {
  const product = await addProduct(device);
  await addVanStock(device, product, '20');
  const deliveryNote = await confirmSale(device, {
    type: 'deliveryNote',
    customer: await addCustomer(device),
    product,
    qty: '10',
  });
  await openDocumentOffline(app, device, deliveryNote);

  await app.getButton('Return goods').click();
  await app.getField('Café molido').fill('4');
  await app.getButton('Confirm return').click();
  await app.getButton(new RegExp(`^${deliveryNote.number}`)).click();
  await app.getButton('Convert to invoice').click();
  await app.getButton('Confirm').click();
  await app.getButton('Collect').waitFor();
  await app.goOnline();

  await expect(app.getByLabel('Total: €72.60')).toBeVisible();
  expect(
    await queryDatabase("SELECT gross_total FROM documents WHERE company_id = $1 AND type = 'invoice'", [company.id]),
  ).toEqual([{gross_total: '72.60'}]);
  expect(await queryDatabase('SELECT qty FROM stock_levels WHERE company_id = $1', [company.id])).toEqual([
    {qty: '14'},
  ]);
});

test('a partial rectification made offline leaves the same debt on the device and the server', async ({
  app,
  device,
  queryDatabase,
}) => {
  const invoice = await confirmSale(device, {
    customer: await addCustomer(device),
    product: await addProduct(device),
    qty: '3',
  });
  await openDocumentOffline(app, device, invoice);

  await app.getButton('Rectify').click();
  await app.page.getByRole('radio', {name: 'Some of it'}).click();
  await app.getButton('Increase Café molido').click();
  await app.getButton('Issue rectifying invoice').click();
  await app.getButton(new RegExp(`^${invoice.number}`)).click();
  await app.goOnline();

  await expect(app.getByLabel('Outstanding: €24.20')).toBeVisible();
  expect(await queryDatabase('SELECT open_total FROM document_states WHERE id = $1', [invoice.id])).toEqual([
    {open_total: '24.20'},
  ]);
});

test('a paid walk-in sale that is rectified offline is refunded in cash', async ({
  app,
  device,
  company,
  queryDatabase,
}) => {
  const sale = await confirmSale(device, {customer: null, product: await addProduct(device)});
  await payInvoice(device, sale);
  await openDocumentOffline(app, device, sale);

  await app.getButton('Rectify').click();
  await app.getButton('Issue rectifying invoice').click();
  await app.getButton(new RegExp(`^${sale.number}`)).click();
  await app.goOnline();

  await expect(app.getButton(/Refund/)).toContainText('-€12.10');
  expect(
    await queryDatabase("SELECT amount, method FROM payments WHERE company_id = $1 AND kind = 'refund'", [company.id]),
  ).toEqual([{amount: '-12.10', method: 'cash'}]);
});

test('an order that is cancelled offline closes on the server', async ({app, device, queryDatabase}) => {
  const order = await confirmSale(device, {
    type: 'order',
    customer: await addCustomer(device),
    product: await addProduct(device),
  });
  await openDocumentOffline(app, device, order);

  await app.getButton('Cancel order').click();
  await app.getButton('Yes, cancel it').click();
  await app.getText('Order cancelled.').waitFor();
  await app.goOnline();

  expect(await queryDatabase('SELECT status, open_total FROM document_states WHERE id = $1', [order.id])).toEqual([
    {status: 'cancelled', open_total: '0.00'},
  ]);
});

test('an admin groups the deliveries that a seller made offline into one invoice', async ({
  app,
  company,
  openDevice,
  device,
  queryDatabase,
}) => {
  const customer = await addCustomer(device, {invoicingMode: 'monthly'});
  const product = await addProduct(device);
  await device.syncNow();
  const sellerDevice = await openDevice(await company.addMember());
  sellerDevice.setConnected(false);
  await confirmSale(sellerDevice, {type: 'deliveryNote', customer, product, qty: '1'});
  await confirmSale(sellerDevice, {type: 'deliveryNote', customer, product, qty: '2'});
  sellerDevice.setConnected(true);
  await sellerDevice.syncNow();
  await app.syncNow();

  await app.openMenuSection('Monthly invoicing');
  await app.getButton('Invoice all').click();
  await app.getButton('Issue invoices').click();
  await app.getButton('View').click();
  await app.page
    .getByRole('dialog')
    .getByRole('button', {name: /^Bar Ejemplo/})
    .click();
  await app.syncNow();

  await expect(app.getByLabel('Total: €36.30')).toBeVisible();
  await expect(app.getButton(/Delivery note$/)).toHaveCount(2);
  expect(
    await queryDatabase('SELECT type, open_total FROM document_states WHERE company_id = $1 AND is_open', [company.id]),
  ).toEqual([{type: 'invoice', open_total: '36.30'}]);
});

test('a new device finds and opens an old invoice from the server', async ({device, company, openApp}) => {
  device.currentTime = new Date('2026-03-02T10:00:00Z');
  const invoice = await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});
  await payInvoice(device, invoice);
  await device.syncNow();
  const app = await openApp(company.admin);

  await app.getTab('Documents').click();
  await app.page.getByRole('searchbox').fill('ejemplo');
  await app.getText('No results').waitFor();
  await app.getButton('Search older documents').click();
  await app.getButton(/A1-2026-000001/).click();

  await expect(app.getByLabel('Total: €12.10')).toBeVisible();
});
