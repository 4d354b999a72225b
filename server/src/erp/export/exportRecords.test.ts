import {startFakeRestErp} from '../../../../dev/erp/fakeRestErp.ts';
import {createLinkedCompany} from '../../../../dev/erp/linkedCompany.ts';
import {buildContent, buildLine} from '../../../../dev/testing/builders.ts';
import {addCustomer, confirmSale, payInvoice, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {confirmDocument} from '../../../../mobile/src/services/documents/confirmDocument.ts';

const MINUTE_MS = 60_000;

let server, erp, company, device, customer, product;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  erp = await startFakeRestErp();
  company = await createLinkedCompany(server, erp);
  await company.runSync();
  device = await company.openDevice();
  [customer] = await company.findRows('customers', {code: 'C001'});
  [product] = await company.findRows('products', {sku: 'P1'});
});
afterEach(() => erp.server.close());
afterAll(() => server.stop());

async function pushAndRun() {
  await device.syncNow();
  return company.runSync();
}

function interceptPosts(path, getResponse) {
  erp.server.interceptRequest = (request, processRequest) =>
    request.method === 'POST' && request.path === path ? getResponse(processRequest) : processRequest();
}

test("exports an order with the ERP's IDs", async () => {
  const order = await confirmSale(device, {type: 'order', customer, product, qty: '3'});

  await pushAndRun();

  expect(erp.tables.orders).toMatchObject([
    {number: order.number, customerId: '1', lines: [{productId: '1', qty: '3'}]},
  ]);
});

test('exports an order once when two runs start together', async () => {
  await confirmSale(device, {type: 'order', customer, product});
  await device.syncNow();

  await Promise.all([company.runSync(), company.runSync()]);

  expect(erp.tables.orders).toHaveLength(1);
});

test('exports an order once when the response to it is lost', async () => {
  await confirmSale(device, {type: 'order', customer, product});
  interceptPosts('/orders', processRequest => processRequest() && 'disconnect');
  await pushAndRun();
  server.clock.advanceTime(5 * MINUTE_MS);

  const {exportedCount} = await company.runSync();

  expect([exportedCount, erp.tables.orders.length]).toEqual([1, 1]);
});

test('Run now does not repeat a request that timed out while the ERP may still be processing it', async () => {
  await confirmSale(device, {type: 'order', customer, product});
  let finishFirstRequest;
  interceptPosts('/orders', processRequest => {
    finishFirstRequest = processRequest;
    return {status: 504};
  });
  await pushAndRun();
  erp.server.interceptRequest = null;

  await company.runFullSync();
  finishFirstRequest();

  expect(erp.tables.orders).toHaveLength(1);
});

test('stores the retry delay before it sends, so that a crash keeps it', async () => {
  const order = await confirmSale(device, {type: 'order', customer, product});
  let exportRow;
  interceptPosts('/orders', async processRequest => {
    exportRow = await server.context.database.erpExports.findOne({where: {recordId: order.id}, raw: true});
    return processRequest();
  });

  await pushAndRun();

  expect(exportRow.retryAt.getTime()).toBeGreaterThan(server.clock.getCurrentTime().getTime());
});

test('exports at once when an unavailable ERP is back', async () => {
  await confirmSale(device, {type: 'order', customer, product});
  interceptPosts('/orders', () => ({status: 503}));
  await pushAndRun();
  erp.server.interceptRequest = null;

  expect(await company.runFullSync()).toMatchObject({exportedCount: 1});
});

test('keeps records pending, without errors, while the ERP is down', async () => {
  await confirmSale(device, {customer, product});
  erp.server.interceptRequest = () => ({status: 503});

  await pushAndRun();

  expect(await company.getStatus()).toMatchObject({
    pendingExportCount: 1,
    errorCount: 0,
    isRunning: false,
    lastRun: {failure: {code: 'erpUnreachable'}},
  });
});

test('exports a new customer before its order', async () => {
  await confirmSale(device, {type: 'order', customer: await addCustomer(device, {name: 'Bodega Nueva'}), product});

  await pushAndRun();

  expect([erp.tables.customers[2].name, erp.tables.orders[0].customerId]).toEqual(['Bodega Nueva', '3']);
});

test('does not import an exported customer as a second one', async () => {
  const {id} = await addCustomer(device, {name: 'Bodega Nueva'});

  await pushAndRun();

  expect(await company.findRows('customers', {name: 'Bodega Nueva'})).toMatchObject([{id, externalId: '3'}]);
});

test('an order goes to the customer that the office entered by hand', async () => {
  const fields = {name: 'Bodega Nueva', taxId: 'B12345674'};
  await confirmSale(device, {type: 'order', customer: await addCustomer(device, fields), product});
  interceptPosts('/customers', () => ({status: 422}));
  await pushAndRun();
  erp.server.interceptRequest = null;
  erp.tables.customers.push({...erp.tables.customers[0], ...fields, id: 3, code: 'C003'});
  const [customerError] = (await company.getStatus()).errors;
  await company.admin.sendRequest('post', `/erp/errors/${customerError.id}/dismissal`);

  await company.runFullSync();

  expect(erp.tables.orders).toMatchObject([{customerId: '3'}]);
});

test('reports a new customer once new customers are turned off', async () => {
  await addCustomer(device, {name: 'Bodega Nueva'});
  await setConfig(device, {erpAllowNewCustomers: false});

  await pushAndRun();

  expect((await company.getStatus()).errors).toMatchObject([{label: 'Bodega Nueva', code: 'erpNewCustomersOff'}]);
});

test('raises an alert when the ERP calculates another total', async () => {
  const lines = [1, 2, 3].map(() => buildLine({productId: product.id, unitPrice: '0.5'}));
  const invoice = await confirmDocument(device.context, buildContent('invoice', {customerId: customer.id, lines}));

  await pushAndRun();

  expect(await company.findRows('alerts')).toMatchObject([
    {kind: 'erpTotalMismatch', subjectId: invoice.id, details: {grossTotal: '1.82', erpGrossTotal: '1.83'}},
  ]);
});

test('reports a kind of document that the mapping has no path for', async () => {
  const {mapping} = erp.settings;
  const settings = {...erp.settings, mapping: {...mapping, paths: {...mapping.paths, deliveryNotes: null}}};
  await company.admin.sendRequest('put', '/erp/connection', {settings, apiKey: null, isSameErp: false});
  const deliveryNote = await confirmSale(device, {type: 'deliveryNote', customer, product});

  await pushAndRun();

  expect((await company.getStatus()).errors).toMatchObject([{label: deliveryNote.number, code: 'erpNotMapped'}]);
});

describe('when the ERP refuses a paid invoice', () => {
  let invoiceError, paymentError;

  beforeEach(async () => {
    await payInvoice(device, await confirmSale(device, {customer, product}));
    await confirmSale(device, {type: 'order', customer, product});
    interceptPosts('/invoices', () => ({status: 422, body: {message: 'Periodo cerrado'}}));
    await pushAndRun();
    erp.server.interceptRequest = null;
    [invoiceError, paymentError] = (await company.getStatus()).errors;
  });

  test("the error quotes the ERP's reason", () => {
    expect(invoiceError).toMatchObject({
      direction: 'export',
      code: 'erpRefused',
      details: {reason: 'Periodo cerrado (HTTP 422, /invoices)'},
    });
  });

  test('its payment waits', () => {
    expect([paymentError.code, erp.tables.payments]).toEqual(['erpDependencyMissing', []]);
  });

  test('a later order is exported', () => {
    expect(erp.tables.orders).toHaveLength(1);
  });

  test('a scheduled run does not send it again', async () => {
    expect(await company.runSync()).toMatchObject({exportedCount: 0});
  });

  test('Retry exports it and then its payment', async () => {
    await company.admin.sendRequest('post', `/erp/errors/${invoiceError.id}/retry`);

    await company.runSync();

    expect([erp.tables.invoices[1].openTotal, (await company.getStatus()).errorCount]).toEqual([0, 0]);
  });

  test('Run now retries it', async () => {
    expect(await company.runFullSync()).toMatchObject({exportedCount: 2});
  });

  test('its payment goes to the invoice that the office entered by hand', async () => {
    const [{number, date}] = await company.findRows('documents', {number: invoiceError.label});
    erp.tables.invoices.push({id: 2, number, date, customerId: 1, grossTotal: 12.1, openTotal: 12.1});
    await company.admin.sendRequest('post', `/erp/errors/${invoiceError.id}/dismissal`);

    await company.runFullSync();
    await company.runSync();

    expect(erp.tables.invoices.slice(1)).toMatchObject([{id: 2, openTotal: 0}]);
  });
});
