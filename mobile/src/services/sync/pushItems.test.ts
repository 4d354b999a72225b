import {addCustomer, addProduct, confirmSale, saveRow} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {dismissConflict, reapplyConflict, retryItem} from './queueActions.ts';

function listQueue(device) {
  return device.repositories.syncItems.listUnsentItems({offset: 0, limit: 50});
}

describe('request failures', () => {
  test.each([
    ['unreachable', 'offline'],
    [500, 'serverUnavailable'],
    [503, 'serverUnavailable'],
    [408, 'serverUnavailable'],
    [429, 'rateLimited'],
    [426, 'updateRequired'],
  ])('keeps an item pending after the failure %s', async (failure, errorCode) => {
    const {backend, device} = await createFakeCompany();
    await addCustomer(device);
    backend.failure = failure;

    await expect(device.syncNow()).rejects.toMatchObject({code: errorCode});

    expect(device.syncStatus).toMatchObject({pendingCount: 1, failedCount: 0, errorCode});
  });

  test('keeps an item pending when the server takes 15 s', async () => {
    const {backend, device} = await createFakeCompany();
    await addCustomer(device);
    backend.delayMs = 15_000;

    await expect(device.syncNow()).rejects.toMatchObject({code: 'offline'});

    expect(device.syncStatus.pendingCount).toBe(1);
  });

  test('marks an item failed with the message of another 4xx', async () => {
    const {backend, device} = await createFakeCompany();
    await addCustomer(device);
    backend.failure = 422;

    await Promise.allSettled([device.syncNow()]);

    expect(await listQueue(device)).toMatchObject([{status: 'failed', error: 'Simulated status 422'}]);
  });

  test('does not pull while the result of a push is unknown', async () => {
    const {device} = await createFakeCompany();
    await addCustomer(device);
    device.lostResponsePath = '/sync/push';

    await Promise.allSettled([device.syncNow()]);

    expect(device.requestLog.at(-1)).toBe('POST /sync/push');
  });
});

describe('failed items', () => {
  async function failCustomerAndSell() {
    const company = await createFakeCompany();
    const {backend, device} = company;
    const customer = await addCustomer(device);
    backend.failure = 422;
    await Promise.allSettled([device.syncNow()]);
    backend.failure = null;
    await confirmSale(device, {customer, product: await addProduct(device)});
    await device.syncNow();
    return {...company, customer};
  }

  test('blocks only the items that depend on the failed one', async () => {
    const {device} = await failCustomerAndSell();

    expect((await listQueue(device)).map(item => `${item.entity} ${item.status}`)).toEqual([
      'customers failed',
      'documents failed',
    ]);
  });

  test('retries a failed item together with its dependants', async () => {
    const {device, store} = await failCustomerAndSell();
    const [customerItem] = await listQueue(device);

    await retryItem(device.context, customerItem.id);
    await device.syncNow();

    expect(store.listRows('documents')).toHaveLength(1);
  });

  test('drops a failed edit once a later edit of the row is sent', async () => {
    const {device, customer} = await failCustomerAndSell();

    await saveRow(device, 'customers', {...customer, name: 'Bar Nuevo'});
    await device.syncNow();

    expect(await listQueue(device)).toEqual([]);
  });
});

describe('conflicts', () => {
  async function createConflict() {
    const {device: firstDevice, addDevice, store} = await createFakeCompany();
    const customer = await addCustomer(firstDevice);
    await firstDevice.syncNow();
    const secondDevice = await addDevice();
    await saveRow(firstDevice, 'customers', {...customer, name: 'Bar Primero'});
    await saveRow(secondDevice, 'customers', {...customer, name: 'Bar Segundo'});
    await firstDevice.syncNow();
    await secondDevice.syncNow();
    const [item] = await listQueue(secondDevice);
    return {secondDevice, customer, item, store};
  }

  test("replaces the edit that lost with the server's row", async () => {
    const {secondDevice, customer} = await createConflict();

    expect((await secondDevice.repositories.rows.getById('customers', customer.id)).name).toBe('Bar Primero');
  });

  test('keeps the edit that lost for the Sync screen', async () => {
    const {item} = await createConflict();

    expect(item).toMatchObject({status: 'conflict', payload: {edits: [{row: {name: 'Bar Segundo'}}]}});
  });

  test('applies the edit again on request', async () => {
    const {secondDevice, customer, item, store} = await createConflict();

    await reapplyConflict(secondDevice.context, item.id);
    await secondDevice.syncNow();

    expect(store.findRow('customers', customer.id).name).toBe('Bar Segundo');
  });

  test('queues the edit once if it is applied twice', async () => {
    const {secondDevice, item} = await createConflict();

    await Promise.all([reapplyConflict(secondDevice.context, item.id), reapplyConflict(secondDevice.context, item.id)]);

    expect(await secondDevice.repositories.syncItems.getCounts()).toMatchObject({pendingCount: 1});
  });

  test('forgets a dismissed conflict', async () => {
    const {secondDevice, item} = await createConflict();

    await dismissConflict(secondDevice.context, item.id);

    expect(secondDevice.syncStatus.conflictCount).toBe(0);
  });
});

test('stores the status that /verifactu/submit returns for a pushed record', async () => {
  const {device} = await createFakeCompany();
  const invoice = await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});

  await device.syncNow();

  expect(await device.repositories.records.listByInvoice(invoice.id)).toMatchObject([{submitStatus: 'accepted'}]);
});

test('sends one request when nothing has changed', async () => {
  const {device} = await createFakeCompany();
  device.requestLog.length = 0;

  await device.syncNow();

  expect(device.requestLog).toEqual(['GET /sync/pull']);
});
