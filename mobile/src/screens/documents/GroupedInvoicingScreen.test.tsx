import {screen} from '@testing-library/react-native';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

let device, product;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  device.currentTime = TEST_TIME;
  product = await addProduct(device);
});

async function deliverToNewCustomer(fields) {
  const customer = await addCustomer(device, {invoicingMode: 'monthly', ...fields});
  await confirmSale(device, {type: 'deliveryNote', customer, product});
}

const renderScreen = () => renderApp(device, {screen: 'GroupedInvoicing'});

test('says when there is nothing to invoice', async () => {
  await renderScreen();

  expect(await screen.findByText('Nothing to invoice')).toBeOnTheScreen();
});

test('starts at the oldest month with deliveries', async () => {
  await deliverToNewCustomer();
  device.currentTime = new Date('2027-02-02T10:00:00Z');
  await deliverToNewCustomer();
  await renderScreen();

  expect(await screen.findByRole('button', {name: 'Month: January 2027'})).toBeOnTheScreen();
});

test('invoices one customer and keeps the other waiting', async () => {
  await deliverToNewCustomer({name: 'Hotel Sol'});
  await deliverToNewCustomer({name: 'Hotel Luna'});
  await renderScreen();

  await pressButton('Invoice Hotel Sol');
  await pressButton('Issue invoices');

  expect(await screen.findByLabelText('To invoice: €12.10')).toBeOnTheScreen();
  expect(screen.getByText('Hotel Luna')).toBeOnTheScreen();
});

test('shows why a customer could not be invoiced', async () => {
  await deliverToNewCustomer({taxId: null});
  await renderScreen();

  await pressButton('Invoice all');
  await pressButton('Issue invoices');

  expect(await screen.findByText('An invoice needs the customer’s tax ID.')).toBeOnTheScreen();
});

test('is disabled offline', async () => {
  await deliverToNewCustomer();
  device.setConnected(false);
  await renderScreen();

  expect(await screen.findByRole('button', {name: 'Invoice all'})).toBeDisabled();
});

test('shows the delivery notes of the chosen customer on a tablet', async () => {
  await deliverToNewCustomer({name: 'Hotel Luna'});
  await deliverToNewCustomer({name: 'Hotel Sol'});
  await renderApp(device, {screen: 'GroupedInvoicing', viewport: 'tablet'});

  await pressButton(/^Hotel Sol/);

  expect(await screen.findByText('A1A-2027-000002')).toBeVisible();
  expect(screen.queryByText('A1A-2027-000001')).toBeNull();
});
