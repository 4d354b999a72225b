import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {addProduct, convertDocument} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {addRoute, addStopCustomers, confirmOrder} from '../../../../dev/testing/routeActions.ts';
import {ALL_ROWS} from '../../database/tables.ts';
import {listDueDeliveries} from './dueDeliveries.ts';

let device, store, authorId, seller, customer, otherCustomer, product;

beforeEach(async () => {
  const company = await createFakeCompany();
  ({device, store} = company);
  ({user: seller} = await (await company.addMember('seller')).getWorkspace());
  await device.syncNow();
  device.currentTime = TEST_TIME;
  authorId = device.context.userId;
  [customer, otherCustomer] = await addStopCustomers(device);
  product = await addProduct(device);
});

async function countDeliveries(userId, date = '2027-01-08') {
  return (await listDueDeliveries(device.repositories, {userId, date}, ALL_ROWS)).length;
}

test.each([
  ['2027-01-10', 0],
  ['2027-01-11', 1],
  ['2027-01-12', 1],
])('on %s, an order for 2027-01-11 gives %i due deliveries', async (date, expectedCount) => {
  await confirmOrder(device, customer, product, '2027-01-11');

  expect(await countDeliveries(authorId, date)).toBe(expectedCount);
});

test('an order without a delivery date is due from the next day', async () => {
  await confirmOrder(device, customer, product, null);

  expect(await countDeliveries(authorId, '2027-01-08')).toBe(0);
  expect(await countDeliveries(authorId, '2027-01-09')).toBe(1);
});

describe('an order that is due', () => {
  let order;

  beforeEach(async () => {
    order = await confirmOrder(device, customer, product, '2027-01-08');
  });

  test('leaves the list once it is delivered', async () => {
    await convertDocument(device, order, 'deliveryNote');

    expect(await countDeliveries(authorId)).toBe(0);
  });

  test('is assigned only to the user whose route stops at its customer', async () => {
    await addRoute(device, [customer], {userId: seller.id});

    expect(await countDeliveries(seller.id)).toBe(1);
    expect(await countDeliveries(authorId)).toBe(0);
  });

  test('is assigned to its author if no route stops at its customer', async () => {
    await addRoute(device, [otherCustomer]);
    await addRoute(device, [otherCustomer], {userId: seller.id});

    expect(await countDeliveries(authorId)).toBe(1);
    expect(await countDeliveries(seller.id)).toBe(0);
  });

  test('is assigned to a user without a route if no route stops at its customer', async () => {
    expect(await countDeliveries(seller.id)).toBe(1);
  });

  test('is not left to the route of a deactivated user', async () => {
    await addRoute(device, [customer], {userId: seller.id});
    store.saveRow('users', {...seller, active: false});
    await device.syncNow();

    expect(await countDeliveries(authorId)).toBe(1);
  });
});
