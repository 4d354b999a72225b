import {screen} from '@testing-library/react-native';
import {addCustomer, addProduct, confirmSale, saveRow} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

test('lists a waiting invoice by number and total', async () => {
  const {device} = await createFakeCompany();
  device.setConnected(false);
  const product = await addProduct(device, {basePrice: '10', vatRate: '21'});
  await confirmSale(device, {customer: await addCustomer(device), product});

  await renderApp(device, {screen: 'Sync'});

  expect(await screen.findByText(/^A1-\d{4}-000001$/)).toBeVisible();
  expect(screen.getByText('€12.10')).toBeVisible();
});

test('Sync now empties the queue', async () => {
  const {device, backend} = await createFakeCompany();
  backend.failure = 503;
  await addCustomer(device);
  await renderApp(device, {screen: 'Sync'});
  await screen.findByText('Sync interrupted');

  backend.failure = null;
  await pressButton('Sync now');

  expect(await screen.findByText('Nothing waiting')).toBeVisible();
});

describe('a failed item', () => {
  async function renderFailedItem() {
    const company = await createFakeCompany();
    company.backend.failure = 400;
    await addCustomer(company.device, {name: 'Bar Ejemplo'});
    await Promise.allSettled([company.device.syncNow()]);
    company.backend.failure = null;
    await renderApp(company.device, {screen: 'Sync'});
    return company;
  }

  test('shows its error', async () => {
    await renderFailedItem();

    expect(await screen.findByRole('alert')).toHaveTextContent('The server refused this request.');
  });

  test('reaches the server after Retry', async () => {
    const {store} = await renderFailedItem();

    await pressButton('Retry');
    await screen.findByText('Nothing waiting');

    expect(store.listRows('customers')).toMatchObject([{name: 'Bar Ejemplo'}]);
  });
});

describe('a conflict', () => {
  async function renderConflict() {
    const company = await createFakeCompany();
    const customer = await addCustomer(company.device);
    await company.device.syncNow();
    const otherDevice = await company.addDevice();
    await saveRow(otherDevice, 'customers', {...customer, creditLimit: '300.00'});
    await otherDevice.syncNow();
    await saveRow(company.device, 'customers', {...customer, creditLimit: '1500.00'});
    await renderApp(company.device, {screen: 'Sync'});
    return company;
  }

  test('says why the edit was not applied', async () => {
    await renderConflict();

    expect(await screen.findByText(/^This was changed somewhere else first/)).toBeVisible();
  });

  test('shows the edit that lost beside the current value', async () => {
    await renderConflict();

    expect(await screen.findByLabelText('Your edit: €1,500.00')).toBeVisible();
    expect(screen.getByLabelText('Current: €300.00')).toBeVisible();
  });

  test.each([
    ['Apply again', '1500.00'],
    ['Keep current', '300.00'],
  ])('settled with %s leaves %s on the server', async (action, creditLimit) => {
    const {store} = await renderConflict();

    await pressButton(action);
    await screen.findByText('Nothing waiting');

    expect(store.listRows('customers')).toMatchObject([{creditLimit}]);
  });
});

describe('after a refused refresh', () => {
  beforeEach(async () => {
    const {device, backend, account} = await createFakeCompany();
    await addCustomer(device);
    backend.accounts.revokeTokens(account);
    device.platform.authorization.authorize = async () => account.tokens;
    await renderApp(device, {screen: 'Sync'});
  });

  test('the app says that it is read-only', async () => {
    expect(await screen.findByText('Read-only: your session has expired.')).toBeVisible();
  });

  test('signing in sends the queue', async () => {
    await pressButton('Sign in to sync');

    expect(await screen.findByText('Nothing waiting')).toBeVisible();
  });
});
