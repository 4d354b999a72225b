import {jest} from '@jest/globals';
import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {issueGroupedInvoices} from './issueGroupedInvoices.ts';

let company, device, customer, product;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  customer = await addCustomer(device, {name: 'Hotel Sol', invoicingMode: 'monthly'});
  product = await addProduct(device);
});

function deliverOn(date, recipient = customer, deliveringDevice = device) {
  deliveringDevice.currentTime = new Date(`${date}T10:00:00Z`);
  return confirmSale(deliveringDevice, {type: 'deliveryNote', customer: recipient, product});
}

function invoiceDecember(customers = [customer], invoicingDevice = device) {
  invoicingDevice.currentTime = new Date('2027-01-05T10:00:00Z');
  return issueGroupedInvoices(invoicingDevice.context, {month: '2026-12', customerIds: customers.map(({id}) => id)});
}

test('issues one invoice for the deliveries of the month and of no other', async () => {
  for (const date of ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']) {
    await deliverOn(date);
  }

  expect((await invoiceDecember()).invoices).toMatchObject([{number: 'A1-2027-000001', grossTotal: '24.20'}]);
});

test('links a later delivery note to the invoice', async () => {
  await deliverOn('2026-12-01');
  const secondNote = await deliverOn('2026-12-02');

  await invoiceDecember();

  expect(await device.repositories.documentLists.listDerivedDocuments(secondNote.id)).toMatchObject([
    {number: 'A1-2027-000001'},
  ]);
});

test('invoices only the chosen customers', async () => {
  await deliverOn('2026-12-01');
  await deliverOn('2026-12-01', await addCustomer(device, {invoicingMode: 'monthly'}));

  expect((await invoiceDecember()).invoices).toMatchObject([{customerName: 'Hotel Sol'}]);
});

test('skips a customer who is invoiced per delivery', async () => {
  const otherCustomer = await addCustomer(device);
  await deliverOn('2026-12-01', otherCustomer);

  expect((await invoiceDecember([otherCustomer])).invoices).toEqual([]);
});

test('continues, with no gap in the numbers, after a customer who cannot be invoiced', async () => {
  const invalidCustomer = await addCustomer(device, {name: 'Bar Sin NIF', taxId: null, invoicingMode: 'monthly'});
  await deliverOn('2026-12-01', invalidCustomer);
  await deliverOn('2026-12-01');

  const {invoices, errorsByCustomerId} = await invoiceDecember([invalidCustomer, customer]);

  expect(errorsByCustomerId.get(invalidCustomer.id)).toMatchObject({code: 'recipientTaxIdMissing'});
  expect(invoices).toMatchObject([{customerName: 'Hotel Sol', number: 'A1-2027-000001'}]);
});

test('includes a delivery that a seller has synced meanwhile', async () => {
  await deliverOn('2026-12-01');
  await device.syncNow();
  const sellerDevice = await company.addMember('seller');
  await deliverOn('2026-12-02', customer, sellerDevice);
  await sellerDevice.syncNow();

  expect((await invoiceDecember()).invoices).toMatchObject([{grossTotal: '24.20'}]);
});

test('finds nothing to invoice after another admin has invoiced the month', async () => {
  await deliverOn('2026-12-01');
  await device.syncNow();
  const otherDevice = await company.addMember('admin');

  await invoiceDecember();
  device.setConnected(false);

  expect((await invoiceDecember([customer], otherDevice)).invoices).toEqual([]);
});

test('issues one invoice when two admins start a run at once', async () => {
  await deliverOn('2026-12-01');
  await device.syncNow();
  const otherDevice = await company.addMember('admin');

  await Promise.allSettled([invoiceDecember(), invoiceDecember([customer], otherDevice)]);

  expect(company.store.listRows('documents').filter(({type}) => type === 'invoice')).toHaveLength(1);
});

test('refuses another admin while the invoices of a run have not reached the server', async () => {
  await deliverOn('2026-12-01');
  await device.syncNow();
  const otherDevice = await company.addMember('admin');
  const context = {...device.context, notifyLocalWrite: async () => device.setConnected(false)};

  await issueGroupedInvoices(context, {month: '2026-12', customerIds: [customer.id]});

  await expect(invoiceDecember([customer], otherDevice)).rejects.toMatchObject({code: 'invoicingLocked'});
});

test('stops a run that cannot renew its lock', async () => {
  await deliverOn('2026-12-01');
  async function syncAndSuspend() {
    await device.syncNow();
    if (device.context.api.request.mock.calls.some(([, {method}]) => method === 'PUT')) {
      device.currentTime = new Date('2026-12-01T10:01:00Z');
      device.setConnected(false);
    }
  }
  jest.spyOn(device.context.api, 'request');

  const {invoices, errorsByCustomerId} = await issueGroupedInvoices(
    {...device.context, syncNow: syncAndSuspend},
    {month: '2026-12', customerIds: [customer.id]},
  );

  expect([invoices, errorsByCustomerId.get(customer.id).code]).toEqual([[], 'offline']);
});

test('reports a run as not synced if the connection drops during it', async () => {
  await deliverOn('2026-12-01');
  const context = {...device.context, notifyLocalWrite: async () => device.setConnected(false)};

  const result = await issueGroupedInvoices(context, {month: '2026-12', customerIds: [customer.id]});

  expect(result).toMatchObject({invoices: [{grossTotal: '12.10'}], isSynced: false});
});

test('needs a connection', async () => {
  device.setConnected(false);

  await expect(invoiceDecember()).rejects.toMatchObject({code: 'offline'});
});

test('refuses a seller', async () => {
  await expect(invoiceDecember([customer], await company.addMember('seller'))).rejects.toMatchObject({
    code: 'forbidden',
  });
});
