import {addCustomer, addProduct} from '../../../../dev/testing/deviceActions.ts';
import {addCashCredit} from '../../../../dev/testing/paymentActions.ts';
import {buildDayClosingInput} from '../../../../dev/testing/paymentBuilders.ts';
import {signInDevice} from '../../../../dev/testing/signInDevice.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {closeDay} from '../../../../mobile/src/services/settlement/closeDay.ts';
import {findRows} from '../../database/syncedRows.ts';

let server, admin, customer, firstDevice, secondDevice;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  admin = await server.createCompany();
  firstDevice = await openDevice();
  customer = await addCustomer(firstDevice);
  await addCashCredit(firstDevice, customer, '10.00');
  await firstDevice.syncNow();
  secondDevice = await openDevice();
});

function openDevice() {
  return signInDevice(server, admin.account.id);
}

async function closeDayAndSync(device) {
  const settlement = await closeDay(device.context, buildDayClosingInput());
  device.setConnected(true);
  await device.syncNow();
  return settlement;
}

function listAlerts() {
  return findRows({database: server.context.database, companyId: admin.companyId}, 'alerts');
}

test('alerts on the second of two settlements that name one payment', async () => {
  secondDevice.setConnected(false);
  await closeDayAndSync(firstDevice);

  const {id, date} = await closeDayAndSync(secondDevice);

  expect(await listAlerts()).toMatchObject([
    {kind: 'duplicateSettlement', subjectId: id, details: {userName: admin.user.name, date}},
  ]);
});

test('does not alert on two settlements with different payments', async () => {
  await closeDayAndSync(firstDevice);
  await secondDevice.syncNow();
  await addCashCredit(secondDevice, customer, '5.00');

  await closeDayAndSync(secondDevice);

  expect(await listAlerts()).toEqual([]);
});

test('alerts on the second of two products with one SKU', async () => {
  await addProduct(firstDevice, {sku: 'Q1'});
  await firstDevice.syncNow();

  const {id} = await addProduct(secondDevice, {sku: 'Q1', name: 'Queso fresco'});
  await secondDevice.syncNow();

  expect(await listAlerts()).toMatchObject([
    {kind: 'duplicateSku', subjectId: id, details: {sku: 'Q1', productName: 'Queso fresco'}},
  ]);
});

test.each([
  ['SKUs that differ in letter case', {sku: 'Q1'}, {sku: 'q1'}, 'q1'],
  ['one barcode', {barcode: '8410000000016'}, {barcode: '8410000000016'}, '8410000000016'],
  ['the two forms of a UPC-A code', {barcode: '036000291452'}, {barcode: '0036000291452'}, '0036000291452'],
])('alerts on the second of two products with %s', async (_title, firstCodes, secondCodes, expectedCode) => {
  await addProduct(firstDevice, {sku: 'A1', ...firstCodes});
  await firstDevice.syncNow();

  const {id} = await addProduct(secondDevice, {sku: 'B1', ...secondCodes});
  await secondDevice.syncNow();

  expect(await listAlerts()).toMatchObject([{kind: 'duplicateSku', subjectId: id, details: {sku: expectedCode}}]);
});

test('does not alert on the codes of a deleted product', async () => {
  await addProduct(firstDevice, {sku: 'Q1', barcode: '8410000000016', deleted: true});
  await firstDevice.syncNow();

  await addProduct(secondDevice, {sku: 'Q1', barcode: '8410000000016'});
  await secondDevice.syncNow();

  expect(await listAlerts()).toEqual([]);
});
