import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {addProduct, confirmSale, convertDocument, payInvoice} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {addRoute, addStopCustomers, confirmOrder} from '../../../../dev/testing/routeActions.ts';
import {deleteCustomer} from '../customers/saveCustomer.ts';
import {cancelOrder} from '../documents/cancelOrder.ts';
import {reversePayment} from '../payments/reversePayment.ts';
import {logVisit} from '../routes/logVisit.ts';
import {getTodayOverview} from './todayOverview.ts';

// 2027-01-08 is a Friday.
const YESTERDAY = new Date('2027-01-07T09:00:00Z');

let device, addMember, customers, customer, product;

beforeEach(async () => {
  ({device, addMember} = await createFakeCompany());
  device.currentTime = TEST_TIME;
  customers = await addStopCustomers(device);
  [customer] = customers;
  product = await addProduct(device);
});

async function getOverview() {
  return getTodayOverview(device.repositories, (await device.getWorkspace()).user, '2027-01-08');
}

async function listStopNames() {
  return (await getOverview()).stops.map(stop => stop.customer.name);
}

async function getFirstStop() {
  return (await getOverview()).stops[0];
}

async function confirmSaleYesterday(type) {
  device.currentTime = YESTERDAY;
  const document = await confirmSale(device, {type, customer, product});
  device.currentTime = TEST_TIME;
  return document;
}

describe('the stops', () => {
  test('are in the order of the route of this weekday', async () => {
    await addRoute(device, customers, {weekdays: [5]});

    expect(await listStopNames()).toEqual(['Mesón Norte', 'Bar Centro', 'Café Sur']);
  });

  test.each([
    ['of another weekday', {weekdays: [4]}],
    ['that is unassigned', {userId: null}],
    ['that is deleted', {deleted: true}],
  ])('exclude a route %s', async (_description, fields) => {
    await addRoute(device, customers, fields);

    expect(await listStopNames()).toEqual([]);
  });

  test('exclude the route of another user', async () => {
    const sellerDevice = await addMember('seller');
    await device.syncNow();
    await addRoute(device, customers, {userId: sellerDevice.context.userId});

    expect(await listStopNames()).toEqual([]);
  });

  test('of two routes include a shared customer once', async () => {
    await addRoute(device, customers.slice(1), {name: 'Tarde'});
    await addRoute(device, customers.slice(0, 2), {name: 'Mañana'});

    expect(await listStopNames()).toEqual(['Mesón Norte', 'Bar Centro', 'Café Sur']);
  });

  test('exclude a deleted customer', async () => {
    await addRoute(device, customers);
    await deleteCustomer(device.context, customer.id);

    expect(await listStopNames()).toEqual(['Bar Centro', 'Café Sur']);
  });
});

describe('a stop', () => {
  beforeEach(() => addRoute(device, customers));

  test.each(['order', 'deliveryNote', 'invoice'])('is marked as a sale by a new %s', async type => {
    await confirmSale(device, {type, customer, product});

    expect(await getFirstStop()).toMatchObject({status: 'order', salesTotal: '12.10'});
  });

  test('is marked as delivered by the conversion of an earlier order', async () => {
    await convertDocument(device, await confirmSaleYesterday('order'), 'deliveryNote');

    expect(await getFirstStop()).toMatchObject({status: 'delivery', salesTotal: '0.00'});
  });

  test('is marked by a collection', async () => {
    await payInvoice(device, await confirmSaleYesterday('invoice'));

    expect((await getFirstStop()).status).toBe('collection');
  });

  test('takes the outcome of a logged visit', async () => {
    await logVisit(device.context, {customerId: customer.id, outcome: 'closed', note: null});

    expect((await getFirstStop()).status).toBe('closed');
  });

  test('stays pending when an earlier delivery note is invoiced', async () => {
    await convertDocument(device, await confirmSaleYesterday('deliveryNote'), 'invoice');

    expect((await getFirstStop()).status).toBe('pending');
  });

  test('stays pending after a sale by another user', async () => {
    await device.syncNow();
    const sellerDevice = await addMember('seller');
    sellerDevice.currentTime = TEST_TIME;
    await confirmSale(sellerDevice, {customer, product});
    await sellerDevice.syncNow();
    await device.syncNow();

    expect((await getFirstStop()).status).toBe('pending');
  });

  test('is pending again when its order is cancelled', async () => {
    const order = await confirmSale(device, {type: 'order', customer, product});
    await cancelOrder(device.context, {orderId: order.id, note: null});

    expect((await getFirstStop()).status).toBe('pending');
  });

  test('is pending again when its collection is reversed', async () => {
    const payment = await payInvoice(device, await confirmSaleYesterday('invoice'));
    await reversePayment(device.context, {paymentId: payment.id, note: 'Wrong customer'});

    expect((await getFirstStop()).status).toBe('pending');
  });

  test('has the total of the overdue invoices only', async () => {
    await confirmSaleYesterday('invoice');
    await confirmSale(device, {customer, product, qty: '5'});

    expect((await getFirstStop()).overdueTotal).toBe('12.10');
  });

  test('is flagged while one of its orders is due', async () => {
    await confirmOrder(device, customer, product, '2027-01-08');

    expect((await getOverview()).stops.map(stop => stop.hasDueDelivery)).toEqual([true, false, false]);
  });

  test('is the next one if it is the first that is pending', async () => {
    await confirmSale(device, {customer, product});

    expect((await getOverview()).nextStop.customer.name).toBe('Bar Centro');
  });
});

test('the sales total includes walk-in sales and excludes other days', async () => {
  await confirmSaleYesterday('invoice');
  await confirmSale(device, {customer, product});
  await confirmSale(device, {customer: null, product, qty: '2'});

  expect((await getOverview()).salesTotal).toBe('36.30');
});
