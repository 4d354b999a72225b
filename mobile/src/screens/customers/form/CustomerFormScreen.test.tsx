import {screen, userEvent} from '@testing-library/react-native';
import {addCustomer, setConfig} from '../../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../../dev/testing/fakeCompany.ts';
import {fillField, pressButton, renderApp} from '../../../../../dev/testing/renderApp.tsx';

let company;

beforeEach(async () => {
  company = await createFakeCompany();
});

async function startCustomer(deviceState) {
  await renderApp(company.device, {screen: 'CustomerForm', deviceState});
  await fillField('Legal name', 'Bar Nuevo');
}

async function saveAndReadCustomer() {
  await pressButton('Save');
  await screen.findByRole('heading', {name: 'Today'});
  const [customer] = await company.device.repositories.customers.searchCustomers({}, {offset: 0, limit: 1});
  return customer;
}

test('a name is enough', async () => {
  await startCustomer();

  expect(await saveAndReadCustomer()).toMatchObject({name: 'Bar Nuevo', code: 'C1-0001', taxId: null});
});

test('a tax ID with a wrong format blocks saving', async () => {
  await startCustomer();
  await fillField('Tax ID (NIF)', 'B123');

  await pressButton('Save');

  expect(await screen.findByText('Enter a NIF, NIE or CIF of 9 characters.')).toBeVisible();
});

test('a wrong check character only warns', async () => {
  await startCustomer();

  await fillField('Tax ID (NIF)', 'b-12345678');

  expect(screen.getByText(/^The last character of this tax ID/)).toBeVisible();
  expect((await saveAndReadCustomer()).taxId).toBe('B12345678');
});

test('names the customer who already has the code', async () => {
  await addCustomer(company.device, {code: '430001'});
  await startCustomer();
  await fillField('Code', '430001');

  await pressButton('Save');

  expect(await screen.findByText('Bar Ejemplo already has this code.')).toBeVisible();
});

test('saves the payment terms of the collapsed section', async () => {
  await startCustomer();

  await pressButton('Prices and payment');
  await fillField('Payment terms', '30');
  await fillField('Credit limit', '1500,5');
  await userEvent.press(screen.getByRole('radio', {name: 'Monthly'}));

  expect(await saveAndReadCustomer()).toMatchObject({
    paymentDays: 30,
    creditLimit: '1500.50',
    invoicingMode: 'monthly',
  });
});

test('a field that the config requires blocks saving', async () => {
  await setConfig(company.device, {requiredFields: ['phone']});
  await startCustomer();

  await pressButton('Save');

  expect(await screen.findByText('This field is required.')).toBeVisible();
});

test('in ERP mode only the allowed fields are editable', async () => {
  const {device} = await createFakeCompany({mode: 'erp'});
  const customer = await addCustomer(device);
  await renderApp(device, {screen: 'CustomerForm', params: {customerId: customer.id}});

  await pressButton('Contact and delivery');

  expect(screen.getByLabelText('Legal name')).toBeDisabled();
  expect(screen.getByLabelText('Notes')).toBeEnabled();
});

test('a deleted customer leaves the list', async () => {
  await addCustomer(company.device);
  await renderApp(company.device, {screen: 'CustomerList'});
  await pressButton(/Bar Ejemplo/);
  await pressButton('Edit customer');

  await pressButton('Delete customer');
  await pressButton('Delete');

  expect(await screen.findByText('No customers yet')).toBeVisible();
});

test('a seller is not offered Delete', async () => {
  const sellerDevice = await company.addMember('seller');
  const customer = await addCustomer(sellerDevice);

  await renderApp(sellerDevice, {screen: 'CustomerForm', params: {customerId: customer.id}});
  await screen.findByLabelText('Legal name');

  expect(screen.queryByRole('button', {name: 'Delete customer'})).toBeNull();
});

describe('location', () => {
  test('is taken from the address', async () => {
    company.backend.routes['GET /geo/address'] = ({query}) => ({
      matches: [{label: query.q, lat: 37.3891, lng: -5.9845}],
    });
    await startCustomer();
    await fillField('Address', 'Sevilla');

    await pressButton('Take from address');
    await screen.findByText('Found: Sevilla');

    expect(await saveAndReadCustomer()).toMatchObject({lat: 37.3891, lng: -5.9845});
  });

  test('falls back to the map when the geocoder fails', async () => {
    company.device.setConnected(false);
    await startCustomer();
    await fillField('Address', 'Sevilla');

    await pressButton('Take from address');

    expect(
      await screen.findByText('The address could not be located. Tap the map to mark the customer.'),
    ).toBeVisible();
  });

  test('with location access denied, the map shows the marker and no own position', async () => {
    const customer = await addCustomer(company.device, {lat: 40, lng: -3});
    await renderApp(company.device, {
      screen: 'CustomerForm',
      params: {customerId: customer.id},
      deviceState: {position: {status: 'denied'}},
    });

    await pressButton(/^Location:/);
    await screen.findByText('Location access is off, so your position is not shown.');

    expect(screen.getByLabelText('Customer’s location')).toBeVisible();
    expect(screen.queryByLabelText('Own position')).toBeNull();
  });

  test('can be the user’s position when the tiles are unreachable', async () => {
    await startCustomer({areTilesReachable: false});
    await pressButton(/^Location:/);
    await screen.findByText('The map could not be loaded.');

    await pressButton('I am here');
    await pressButton('Done');

    expect(await saveAndReadCustomer()).toMatchObject({lat: 40.4168, lng: -3.7038});
  });
});
