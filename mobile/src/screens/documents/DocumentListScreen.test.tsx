import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {
  addCustomer,
  addProduct,
  buildSaleContent,
  confirmSale,
  saveRow,
} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

let device, customer, product;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  device.currentTime = TEST_TIME;
  customer = await addCustomer(device);
  product = await addProduct(device);
});

const renderList = options => renderApp(device, {screen: 'DocumentList', ...options});

test('offers every kind of document from the empty list', async () => {
  await renderList();

  await pressButton('Create the first one');

  expect(
    await screen.findAllByRole('button', {name: /New order|New delivery note|New invoice|Walk-in sale/}),
  ).toHaveLength(4);
});

test('filters by type', async () => {
  await confirmSale(device, {customer, product});
  await confirmSale(device, {type: 'order', customer, product});
  await renderList();

  await pressButton('Type: All types');
  await pressButton('Orders');

  await waitFor(() => expect(screen.queryByText('A1-2027-000001')).toBeNull());
  expect(screen.getByText('A1P-2027-000001')).toBeOnTheScreen();
});

test('says so when a search finds nothing', async () => {
  await confirmSale(device, {customer, product});
  await renderList();

  await fireEvent.changeText(await screen.findByRole('searchbox'), 'hotel');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('marks an unpaid invoice past its due date as overdue', async () => {
  await confirmSale(device, {customer, product});
  device.currentTime = new Date('2027-01-09T10:00:00Z');
  await renderList();

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('opens a draft in the editor', async () => {
  const content = await buildSaleContent(device, {customer, product});
  const {user, installation} = await device.getWorkspace();
  await saveRow(device, 'drafts', {
    id: content.id,
    deleted: false,
    userId: user.id,
    installationId: installation.id,
    content,
  });
  await renderList();

  await pressButton(/Draft/);

  expect(await screen.findByRole('button', {name: 'Save draft'})).toBeOnTheScreen();
});

test('shows the chosen document beside the list on a tablet', async () => {
  await confirmSale(device, {customer, product});
  await renderList({viewport: 'tablet'});

  await pressButton(/A1-2027-000001/);

  expect(await screen.findByLabelText('Total: €12.10')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('says that older documents need a connection', async () => {
  device.setConnected(false);
  await renderList();

  await pressButton('Search older documents');

  expect(await screen.findByText('You are offline. Try again when you have a connection.')).toBeOnTheScreen();
});
