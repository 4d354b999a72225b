import {createId} from '@trajin/domain';
import {
  addCustomer,
  addProduct,
  confirmSale,
  payInvoice,
  saveRow,
  setConfig,
} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {listQueueEntries} from './listQueueEntries.ts';

function listEntries(device, userId = device.context.userId) {
  return listQueueEntries(device.repositories, userId, {offset: 0, limit: 50});
}

test('names a payment by its customer and amount', async () => {
  const {device} = await createFakeCompany();
  const customer = await addCustomer(device, {tradeName: 'La Esquina'});
  const invoice = await confirmSale(device, {customer, product: await addProduct(device)});
  await device.syncNow();
  await payInvoice(device, invoice, '5.00');

  expect(await listEntries(device)).toMatchObject([{entity: 'payments', subject: 'La Esquina', amount: '5.00'}]);
});

test('names the author of an item that another user left on the device', async () => {
  const {device} = await createFakeCompany();
  await addCustomer(device);

  expect(await listEntries(device, createId())).toMatchObject([{otherAuthorName: 'Ana Prueba'}]);
});

test('names a setting in conflict by its key', async () => {
  const {device, addDevice} = await createFakeCompany();
  const otherDevice = await addDevice();
  await setConfig(otherDevice, {maxSellerDiscountPct: '10'});
  await otherDevice.syncNow();
  await setConfig(device, {maxSellerDiscountPct: '25'});
  await device.syncNow();

  const [entry] = await listEntries(device);

  expect(entry.lostChanges).toEqual([
    {subject: null, field: 'maxSellerDiscountPct', lostValue: '25', currentValue: '10'},
  ]);
});

test('replaces the IDs in a conflict by names', async () => {
  const {device, addDevice} = await createFakeCompany();
  const customer = await addCustomer(device, {name: 'Bar Ejemplo'});
  const route = await saveRow(device, 'routes', {
    id: createId(),
    name: 'Centro',
    userId: null,
    weekdays: [],
    customerIds: [],
    deleted: false,
  });
  await device.syncNow();
  const otherDevice = await addDevice();
  await saveRow(otherDevice, 'routes', {...route, userId: device.context.userId});
  await otherDevice.syncNow();
  await saveRow(device, 'routes', {...route, customerIds: [customer.id]});
  await device.syncNow();

  const [entry] = await listEntries(device);

  expect(entry.lostChanges).toMatchObject([
    {field: 'userId', lostValue: null, currentValue: 'Ana Prueba'},
    {field: 'customerIds', lostValue: ['Bar Ejemplo'], currentValue: []},
  ]);
});
