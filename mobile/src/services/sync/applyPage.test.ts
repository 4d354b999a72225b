import {fetchChanges} from '../../api/syncApi.ts';
import {
  addCustomer,
  addProduct,
  addVanStock,
  confirmSale,
  getVanStock,
  payInvoice,
  saveRow,
} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {applyPage} from './applyPage.ts';

/** Pulls without pushing, as happens when the user writes while a page is downloading. */
async function pullWithoutPush(device, editPage = () => {}) {
  const page = await fetchChanges(device.context.api, await device.repositories.localState.getValue('pullCursor'));
  editPage(page);
  await device.context.database.runTransaction(repositories => applyPage(repositories, page, device.context.userId));
}

async function setUpTwoDevices() {
  const {device, addDevice} = await createFakeCompany();
  const customer = await addCustomer(device);
  const product = await addProduct(device, {basePrice: '10', vatRate: '21'});
  await addVanStock(device, product, '21');
  const invoice = await confirmSale(device, {customer, product});
  await device.syncNow();
  return {device, otherDevice: await addDevice(), customer, product, invoice};
}

test('adds an unsent sale to the pulled stock level', async () => {
  const {device, otherDevice, customer, product} = await setUpTwoDevices();
  await confirmSale(otherDevice, {customer, product, qty: '5'});
  await otherDevice.syncNow();
  await confirmSale(device, {customer, product, qty: '3'});

  await pullWithoutPush(device);

  expect(await getVanStock(device, product)).toBe('12');
});

test('keeps the effect of a sent sale until its stock level is pulled', async () => {
  const {device, customer, product} = await setUpTwoDevices();
  await confirmSale(device, {customer, product, qty: '3'});
  device.lostResponsePath = '/sync/pull';

  await Promise.allSettled([device.syncNow()]);

  expect(await getVanStock(device, product)).toBe('17');
});

test('counts a sent sale once after its stock level is pulled', async () => {
  const {device, customer, product} = await setUpTwoDevices();
  await confirmSale(device, {customer, product, qty: '3'});

  await device.syncNow();

  expect(await getVanStock(device, product)).toBe('17');
});

test('adds an unsent payment to the pulled paid total', async () => {
  const {device, otherDevice, invoice} = await setUpTwoDevices();
  await payInvoice(otherDevice, invoice, '5.00');
  await otherDevice.syncNow();
  await payInvoice(device, invoice, '2.00');

  await pullWithoutPush(device);

  expect((await device.repositories.documents.getById(invoice.id)).state.paidTotal).toBe('7.00');
});

test('keeps an unsent edit over the pulled row', async () => {
  const {device, otherDevice, customer} = await setUpTwoDevices();
  await saveRow(otherDevice, 'customers', {...customer, name: 'Bar Remoto'});
  await otherDevice.syncNow();
  await saveRow(device, 'customers', {...customer, name: 'Bar Local'});

  await pullWithoutPush(device);

  expect((await device.repositories.rows.getById('customers', customer.id)).name).toBe('Bar Local');
});

test("takes the pulled row over a signed-out user's edit whose push response was lost", async () => {
  const {backend, store, device: adminDevice, addMember} = await createFakeCompany();
  const sharedDevice = await addMember('seller');
  const customer = await addCustomer(sharedDevice);
  sharedDevice.lostResponsePath = '/sync/push';
  await Promise.allSettled([sharedDevice.syncNow()]);
  await sharedDevice.runtime.signOut();
  await adminDevice.syncNow();
  await saveRow(adminDevice, 'customers', {...customer, name: 'Bar Remoto'});
  await adminDevice.syncNow();
  const nextSeller = backend.accounts.createAccount();
  backend.accounts.addMember(store, nextSeller, 'seller');

  await sharedDevice.signIn(nextSeller.tokens);

  expect((await sharedDevice.repositories.rows.getById('customers', customer.id)).name).toBe('Bar Remoto');
});

test('ignores a table and a column that only a newer server has', async () => {
  const {device, otherDevice, customer} = await setUpTwoDevices();
  await saveRow(otherDevice, 'customers', {...customer, name: 'Bar Remoto'});
  await otherDevice.syncNow();

  await pullWithoutPush(device, ({rowSets}) => {
    rowSets[0].columns.push('loyaltyPoints');
    rowSets[0].rows[0].push(7);
    rowSets.push({table: 'coupons', columns: ['id'], rows: [['1']]});
  });

  expect((await device.repositories.rows.getById('customers', customer.id)).name).toBe('Bar Remoto');
});
