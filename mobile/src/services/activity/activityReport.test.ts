import {read, utils} from 'xlsx';
import {addProduct, confirmSale, convertDocument, payInvoice} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {addStopCustomers} from '../../../../dev/testing/routeActions.ts';
import {cancelOrder} from '../documents/cancelOrder.ts';
import {confirmReturn} from '../documents/confirmReturn.ts';
import {createSpreadsheetFile} from '../spreadsheets/spreadsheetFile.ts';
import {getActivityReport} from './activityReport.ts';
import {loadSalesSpreadsheet} from './salesSpreadsheet.ts';

const JANUARY = {period: {startDate: '2027-01-01', endDate: '2027-01-31'}, userId: null};

let device, addMember, customers, product;

beforeEach(async () => {
  ({device, addMember} = await createFakeCompany());
  await device.repositories.localState.setValues({historyStartDate: '2026-10-01'});
  customers = await addStopCustomers(device);
  product = await addProduct(device);
});

/** By default an invoice of 12.10. */
function confirmSaleOn(date, sale = {}) {
  device.currentTime = new Date(`${date}T09:00:00Z`);
  return confirmSale(device, {customer: customers[0], product, ...sale});
}

function getReport(filter = {}) {
  return getActivityReport(device.repositories, {...JANUARY, ...filter});
}

async function exportSheet(sheetName) {
  const {base64} = await createSpreadsheetFile(await loadSalesSpreadsheet(device.repositories, JANUARY, 'en'));
  return utils.sheet_to_json(read(base64, {type: 'base64'}).Sheets[sheetName]);
}

test('an order that is delivered and invoiced counts once', async () => {
  const order = await confirmSaleOn('2027-01-04', {type: 'order'});
  await convertDocument(device, await convertDocument(device, order, 'deliveryNote'), 'invoice');

  expect(await getReport()).toMatchObject({salesTotal: '12.10', saleCount: 1});
});

test('a cancelled order does not count', async () => {
  const order = await confirmSaleOn('2027-01-04', {type: 'order'});
  await cancelOrder(device.context, {orderId: order.id, note: null});

  expect(await getReport()).toMatchObject({salesTotal: '0.00', saleCount: 0});
});

test('a rectification lowers the sales', async () => {
  const invoice = await confirmSaleOn('2027-01-04', {qty: '3'});
  await confirmReturn(device.context, {
    documentId: invoice.id,
    reason: 'returnedGoods',
    returnCondition: 'saleable',
    quantities: {[invoice.lines[0].id]: '1'},
    notes: null,
    refundMethod: 'cash',
  });

  expect(await getReport()).toMatchObject({salesTotal: '24.20', saleCount: 1});
});

test('the period includes its first and last day and no other', async () => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
    await confirmSaleOn(date);
  }

  expect((await getReport()).saleCount).toBe(2);
});

test('the average sale is rounded to cents', async () => {
  for (const qty of ['1', '2', '2']) {
    await confirmSaleOn('2027-01-04', {qty});
  }

  expect((await getReport()).averageSale).toBe('20.17');
});

test('the collected total sums the payments', async () => {
  await payInvoice(device, await confirmSaleOn('2027-01-04'), '5.00');

  expect((await getReport()).collectedTotal).toBe('5.00');
});

test('a day without sales between two others is zero', async () => {
  await confirmSaleOn('2027-01-04');
  await confirmSaleOn('2027-01-06');

  expect((await getReport()).days.map(day => day.salesTotal)).toEqual(['12.10', '0.00', '12.10']);
});

test('a week ends on Sunday', async () => {
  for (const date of ['2027-01-04', '2027-01-10', '2027-01-11']) {
    await confirmSaleOn(date);
  }

  expect((await getReport()).weeks).toMatchObject([
    {startDate: '2027-01-04', salesTotal: '24.20'},
    {startDate: '2027-01-11', salesTotal: '12.10'},
  ]);
});

test('customers are ranked by sales, with the walk-in sales as one entry', async () => {
  await confirmSaleOn('2027-01-04');
  await confirmSaleOn('2027-01-04', {customer: customers[1], qty: '10'});
  await confirmSaleOn('2027-01-04', {customer: null});
  await confirmSaleOn('2027-01-04', {customer: null});

  expect((await getReport()).topCustomers).toMatchObject([
    {customerName: 'Bar Centro', salesTotal: '121.00'},
    {customerName: null, salesTotal: '24.20'},
    {customerName: 'Mesón Norte', salesTotal: '12.10'},
  ]);
});

test('the seller filter excludes the sales of other users', async () => {
  const sellerDevice = await addMember('seller');
  await confirmSaleOn('2027-01-04');

  expect((await getReport({userId: sellerDevice.context.userId})).salesTotal).toBe('0.00');
});

test("a seller's period includes its first and last day and no other", async () => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
    await confirmSaleOn(date);
  }

  expect(await getReport({userId: device.context.userId})).toMatchObject({salesTotal: '24.20', saleCount: 2});
});

test.each([
  ['a month', '2027-01-01'],
  ['a quarter', '2026-11-01'],
])('the ranking of %s counts only the sales of that period', async (_description, startDate) => {
  await confirmSaleOn('2026-10-31');
  await confirmSaleOn('2027-01-04');

  const {topCustomers} = await getReport({period: {startDate, endDate: '2027-01-31'}});

  expect(topCustomers).toMatchObject([{salesTotal: '12.10', saleCount: 1}]);
});

test('documents from before the history of the device are not counted', async () => {
  await confirmSaleOn('2027-01-04');
  await confirmSaleOn('2027-01-05');
  await device.repositories.localState.setValues({historyStartDate: '2027-01-05'});

  expect(await getReport()).toMatchObject({salesTotal: '12.10', historyStartDate: '2027-01-05'});
});

test('the export lists each document of a chain and counts its sale once', async () => {
  await convertDocument(device, await confirmSaleOn('2027-01-04', {type: 'order'}), 'invoice');

  expect(await exportSheet('Documents')).toMatchObject([
    {Number: 'A1P-2027-000001', Customer: 'Mesón Norte', Net: 10, Tax: 2.1, Total: 12.1, Sales: 12.1},
    {Number: 'A1-2027-000001', Customer: 'Mesón Norte', Net: 10, Tax: 2.1, Total: 12.1, Sales: 0},
  ]);
});

test('the export sums the sales of each customer', async () => {
  await confirmSaleOn('2027-01-04');
  await confirmSaleOn('2027-01-05');

  expect(await exportSheet('Sales per customer')).toEqual([
    {Customer: 'Mesón Norte', 'Number of sales': 2, Sales: 24.2},
  ]);
});

test('refuses to export more than 30,000 documents', async () => {
  device.repositories.activity.countDocuments = async () => 30_001;

  await expect(loadSalesSpreadsheet(device.repositories, JANUARY, 'en')).rejects.toMatchObject({
    code: 'salesExportTooLarge',
    details: {limit: 30_000},
  });
});

test('counts only the documents of the period', async () => {
  await confirmSaleOn('2027-01-04');
  await confirmSaleOn('2027-02-01');

  expect(await device.repositories.activity.countDocuments(JANUARY)).toBe(1);
});
