import {screen} from '@testing-library/react-native';
import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {renderApp} from '../../../../dev/testing/renderApp.tsx';

async function renderWithOfflineInvoice() {
  const {device} = await createFakeCompany();
  const sale = {customer: await addCustomer(device), product: await addProduct(device)};
  await device.syncNow();
  device.setConnected(false);
  await confirmSale(device, sale);
  await renderApp(device);
  return device;
}

test('counts an offline invoice as one change', async () => {
  await renderWithOfflineInvoice();

  expect(await screen.findByText('Offline, 1 change waiting')).toBeVisible();
});

test('counts the records that AEAT has not received', async () => {
  await renderWithOfflineInvoice();

  expect(await screen.findByText('1 record not yet received by AEAT')).toBeVisible();
});

test('becomes up to date when the connection returns', async () => {
  const device = await renderWithOfflineInvoice();
  await screen.findByText('Offline, 1 change waiting');

  device.setConnected(true);

  expect(await screen.findByText('Up to date')).toBeVisible();
});

test.each([
  ['2027-01-08T18:00:00Z', 'Last sync: 10:05'],
  ['2027-01-09T08:00:00Z', 'Last sync: 8 Jan 2027 10:05'],
])('at %s it shows "%s"', async (currentTime, expected) => {
  const {device} = await createFakeCompany();
  device.currentTime = new Date('2027-01-08T09:05:00Z');
  await device.syncNow();
  device.setConnected(false);
  device.currentTime = new Date(currentTime);

  await renderApp(device);

  expect(await screen.findByText(expected)).toBeVisible();
});

test('says that the app is too old for the server', async () => {
  const {device, backend} = await createFakeCompany();
  backend.failure = 426;

  await renderApp(device);

  expect(await screen.findByText('Update required')).toBeVisible();
});
