import {convertDocuments, createRectification} from '@trajin/domain';
import {ConnectorDriver, createTestConnector} from '../../../../../dev/erp/connectorDriver.ts';
import {startFakeDolibarr} from '../../../../../dev/erp/dolibarr/fakeDolibarr.ts';
import {buildContent, buildPayment, TEST_IDS} from '../../../../../dev/testing/builders.ts';
import {FULL_READ} from '../connector.ts';

let erp, driver;

beforeEach(async () => {
  erp = await startFakeDolibarr();
  driver = new ConnectorDriver(erp);
  driver.externalIds.set(TEST_IDS.customer, '1').set(TEST_IDS.product, '1');
});
afterEach(() => erp.server.close());

test('reads the 404 of an empty list as no rows', async () => {
  erp.database.tables.thirdparties.length = 0;

  expect((await driver.connector.readCustomers(FULL_READ)).rows).toEqual([]);
});

test('does not read the 404 of a wrong URL as no rows', async () => {
  const connector = createTestConnector({...erp, settings: {...erp.settings, url: `${erp.settings.url}/wrong`}});

  await expect(connector.findInvoices(['1'])).rejects.toMatchObject({code: 'erpRefused'});
});

test('does not read a wrong warehouse as no stock', async () => {
  const connector = createTestConnector({...erp, settings: {...erp.settings, warehouseId: 9}});

  await expect(connector.readStock(FULL_READ)).rejects.toMatchObject({code: 'erpRefused'});
});

test('reads more than one page', async () => {
  Array.from({length: 500}, () => erp.database.insertRow('products', erp.database.getRow('products', 1)));

  expect((await driver.connector.readProducts(FULL_READ)).rows).toHaveLength(502);
});

test("reports a customer's general discount", async () => {
  erp.database.getRow('thirdparties', 1).remise_percent = 5;

  expect((await driver.connector.readCustomers(FULL_READ)).problems).toMatchObject([
    {code: 'erpCustomerDiscountUnsupported', details: {discountPct: '5'}},
  ]);
});

test('reports that prices per customer are turned on', async () => {
  erp.server.interceptRequest = ({path}, processRequest) =>
    path.endsWith('per_customer') ? {status: 200, body: []} : processRequest();

  expect((await driver.connector.readPrices(FULL_READ)).problems).toMatchObject([
    {code: 'erpCustomerPricesUnsupported'},
  ]);
});

test('reads a partly paid invoice that was abandoned as written off', async () => {
  erp.database.getRow('invoices', 1).statut = 3;

  expect(await driver.connector.findInvoices(['1'])).toMatchObject([{status: 'confirmed', openTotal: '0.00'}]);
});

test('quotes the reasons that come with a 500', async () => {
  driver.externalIds.set(TEST_IDS.customer, '99');

  await expect(driver.exportDocument(buildContent('order'))).rejects.toMatchObject({
    code: 'erpRefused',
    details: {reason: 'Internal Server Error: Error creating document. Failed to fetch company'},
  });
});

test('closes an order as billed once it is invoiced', async () => {
  const order = await driver.exportDocument(buildContent('order'));

  await driver.exportDocument(convertDocuments([driver.getSource(order)], 'invoice'));

  expect(erp.database.getRow('orders', 1)).toMatchObject({statut: 3, billed: 1});
});

test('reports a payment on account', async () => {
  await expect(driver.exportPayment(buildPayment())).rejects.toMatchObject({code: 'erpPaymentNeedsInvoice'});
});

test('reports a refund of credit that Dolibarr does not hold', async () => {
  await expect(driver.exportPayment(buildPayment({kind: 'refund', amount: '-5.00'}))).rejects.toMatchObject({
    code: 'erpCreditMissing',
    details: {amount: '5.00'},
  });
});

test('reports the cancellation of a rectifying invoice', async () => {
  const invoice = await driver.exportDocument(buildContent('invoice'));
  const rectification = await driver.exportDocument(
    createRectification(driver.getSource(invoice), {reason: 'priceChange', returnCondition: null}),
  );

  await expect(driver.exportCancellation(rectification)).rejects.toMatchObject({code: 'erpCreditNoteApplied'});
});
