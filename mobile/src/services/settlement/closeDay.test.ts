import {addProduct, addVanStock, getVanStock, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {collectInvoice, issueInvoice} from '../../../../dev/testing/paymentActions.ts';
import {buildDayClosingInput} from '../../../../dev/testing/paymentBuilders.ts';
import {reversePayment} from '../payments/reversePayment.ts';
import {closeDay, getDaySummary} from './closeDay.ts';

async function sellForCash(device, grossTotal) {
  return collectInvoice(device, await issueInvoice(device, null, grossTotal));
}

function settleDay(device, input = {}) {
  return closeDay(device.context, buildDayClosingInput(input));
}

async function loadVan(device, qty) {
  const product = await addProduct(device);
  await addVanStock(device, product, qty);
  return product;
}

async function getCentralStock(device, product) {
  const {centralWarehouseId} = await device.getWorkspace();
  return (await device.repositories.stock.getQuantities(centralWarehouseId, [product.id])).get(product.id) ?? '0';
}

test('R15: two offline cash sales are in a settlement closed during their sync', async () => {
  const {device} = await createFakeCompany();
  device.setConnected(false);
  await sellForCash(device, '10.00');
  await sellForCash(device, '10.00');
  device.setConnected(true);

  const [, settlement] = await Promise.all([device.syncNow(), settleDay(device)]);

  expect(settlement.takings.cash).toBe('20.00');
});

test('a second settlement holds only what followed the first', async () => {
  const {device} = await createFakeCompany();
  await sellForCash(device, '10.00');
  await settleDay(device);
  device.currentTime = new Date(Date.now() + 1000);
  await sellForCash(device, '12.10');

  expect(await settleDay(device)).toMatchObject({takings: {cash: '12.10'}, salesTotal: '12.10'});
});

test('leaves out another user’s sales and payments', async () => {
  const {device, addMember} = await createFakeCompany();
  await sellForCash(device, '10.00');
  await device.syncNow();

  expect(await settleDay(await addMember('seller'))).toMatchObject({paymentIds: [], salesTotal: '0.00'});
});

test('the reversal of a settled payment counts in the next settlement', async () => {
  const {device} = await createFakeCompany();
  const payment = await sellForCash(device, '10.00');
  await settleDay(device);
  await reversePayment(device.context, {paymentId: payment.id, note: 'Error'});

  expect((await settleDay(device)).takings.cash).toBe('-10.00');
});

test('the settlement, the count and the unload are one change', async () => {
  const {device} = await createFakeCompany();
  const product = await loadVan(device, '10');
  await device.syncNow();
  const countedProducts = [{productId: product.id, description: product.name, unit: product.unit, countedQty: '8'}];

  await settleDay(device, {countedProducts, unloadsVan: true});

  expect(device.syncStatus.pendingCount).toBe(1);
});

test('an unload moves the van’s stock to the central warehouse', async () => {
  const {device} = await createFakeCompany();
  const product = await loadVan(device, '10');

  await settleDay(device, {unloadsVan: true});

  expect([await getVanStock(device, product), await getCentralStock(device, product)]).toEqual(['0', '10']);
});

test('an unload adds nothing to a warehouse whose stock is not tracked', async () => {
  const {device} = await createFakeCompany();
  await setConfig(device, {trackWarehouseStock: false});
  const product = await loadVan(device, '10');

  await settleDay(device, {unloadsVan: true});

  expect(await getCentralStock(device, product)).toBe('0');
});

test('offers no van when the ERP owns its stock', async () => {
  const {device} = await createFakeCompany({mode: 'erp'});
  await setConfig(device, {erpAllowVanStockOperations: false});

  expect((await getDaySummary(device.repositories, await device.getWorkspace())).van).toBeNull();
});

describe('an admin’s reversal of a seller’s payment', () => {
  let adminDevice, sellerDevice, payment;

  beforeEach(async () => {
    const company = await createFakeCompany();
    adminDevice = company.device;
    sellerDevice = await company.addMember('seller');
    payment = await sellForCash(sellerDevice, '10.00');
  });

  async function reverseAsAdmin() {
    await sellerDevice.syncNow();
    await adminDevice.syncNow();
    await reversePayment(adminDevice.context, {paymentId: payment.id, note: 'Importe equivocado'});
    await adminDevice.syncNow();
    await sellerDevice.syncNow();
  }

  async function settleBothDays() {
    const sellerSettlement = await settleDay(sellerDevice);
    await sellerDevice.syncNow();
    await adminDevice.syncNow();
    return {sellerCash: sellerSettlement.takings.cash, adminCash: (await settleDay(adminDevice)).takings.cash};
  }

  test('comes off the takings of the seller while the payment is unsettled', async () => {
    await reverseAsAdmin();

    expect(await settleBothDays()).toEqual({sellerCash: '0.00', adminCash: '0.00'});
  });

  test('comes off the takings of the admin once the payment is settled', async () => {
    await settleDay(sellerDevice);

    await reverseAsAdmin();

    expect(await settleBothDays()).toEqual({sellerCash: '0.00', adminCash: '-10.00'});
  });

  test('comes off the collected total of the seller', async () => {
    await reverseAsAdmin();

    const filter = {userId: payment.userId, period: {startDate: payment.date, endDate: payment.date}};
    expect(await sellerDevice.repositories.activity.sumPayments(filter)).toBe('0.00');
  });
});
