import {startFakeRestErp} from '../../../../dev/erp/fakeRestErp.ts';
import {createLinkedCompany} from '../../../../dev/erp/linkedCompany.ts';
import {confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';

let server, erp, company, device, product, order;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  erp = await startFakeRestErp();
  company = await createLinkedCompany(server, erp);
  await company.runSync();
  device = await company.openDevice();
  const [customer] = await company.findRows('customers', {code: 'C001'});
  [product] = await company.findRows('products', {sku: 'P1'});
  order = await confirmSale(device, {type: 'order', customer, product});
  await device.syncNow();
  await company.runSync();
});
afterEach(() => erp.server.close());
afterAll(() => server.stop());

async function getDeviceStateAfter(erpChanges) {
  Object.assign(erp.tables.orders[0], erpChanges);
  await company.runSync();
  await device.syncNow();
  return device.repositories.rows.findById('documentStates', order.id);
}

test('an order stays open while it is open in the ERP', async () => {
  expect(await getDeviceStateAfter({})).toMatchObject({isOpen: true});
});

test('an order that the office delivered closes and remains a sale', async () => {
  expect(await getDeviceStateAfter({delivered: true})).toMatchObject({
    status: 'converted',
    isOpen: false,
    salesTotal: '12.10',
  });
});

test('an order that the office delivered reserves no stock', async () => {
  await getDeviceStateAfter({delivered: true});

  expect(await device.repositories.stock.getReservedQuantities([product.id])).toEqual(new Map());
});

test('an order that the office cancelled is no longer a sale', async () => {
  expect(await getDeviceStateAfter({cancelled: true})).toMatchObject({status: 'cancelled', salesTotal: '0.00'});
});
