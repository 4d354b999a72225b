import {addCustomer, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {issueInvoice} from '../../../../dev/testing/paymentActions.ts';
import {createBlankCustomer, deleteCustomer, saveCustomer} from './saveCustomer.ts';

async function saveNewCustomer(device, fields = {}) {
  const blankCustomer = await createBlankCustomer(device.repositories, (await device.getWorkspace()).installation);
  return saveCustomer(device.context, {...blankCustomer, name: 'Bar Ejemplo', ...fields});
}

test('two devices that have not synced propose different codes', async () => {
  const {device, addDevice} = await createFakeCompany();
  const otherDevice = await addDevice();

  const customers = [await saveNewCustomer(device), await saveNewCustomer(otherDevice)];

  expect(customers.map(customer => customer.code)).toEqual(['C1-0001', 'C2-0001']);
});

test('does not propose the code of a deleted customer', async () => {
  const {device} = await createFakeCompany();
  await deleteCustomer(device.context, (await saveNewCustomer(device)).id);

  expect((await saveNewCustomer(device)).code).toBe('C1-0002');
});

test('refuses a code that another customer has', async () => {
  const {device} = await createFakeCompany();
  await addCustomer(device, {code: '430001'});

  await expect(saveNewCustomer(device, {code: '430001'})).rejects.toMatchObject({code: 'customerCodeInUse'});
});

test('a customer whose code is already duplicated can still be edited', async () => {
  const {device} = await createFakeCompany();
  await addCustomer(device, {code: '430001'});
  const customer = await addCustomer(device, {code: '430001'});

  const savedCustomer = await saveCustomer(device.context, {...customer, phone: '600111222'});

  expect(savedCustomer.phone).toBe('600111222');
});

test('refuses a customer without a field that the config requires', async () => {
  const {device} = await createFakeCompany();
  await setConfig(device, {requiredFields: ['phone']});

  await expect(saveNewCustomer(device)).rejects.toMatchObject({details: {field: 'phone', reason: 'required'}});
});

test('in ERP mode a field that the config does not allow is read-only', async () => {
  const {device} = await createFakeCompany({mode: 'erp'});
  const customer = await addCustomer(device);

  await expect(saveCustomer(device.context, {...customer, name: 'Otro'})).rejects.toMatchObject({
    code: 'readOnlyField',
  });
});

test('a customer with documents is soft-deleted', async () => {
  const {device} = await createFakeCompany();
  const customer = await addCustomer(device);
  await issueInvoice(device, customer, '32.67');

  await deleteCustomer(device.context, customer.id);

  expect(await device.repositories.rows.getById('customers', customer.id)).toMatchObject({
    name: 'Bar Ejemplo',
    deleted: true,
  });
});
