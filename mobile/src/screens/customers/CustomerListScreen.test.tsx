import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createId} from '@trajin/domain';
import {addCustomer, saveRow, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {issueInvoice} from '../../../../dev/testing/paymentActions.ts';
import {renderApp} from '../../../../dev/testing/renderApp.tsx';

async function createCompanyWithCustomers() {
  const {device} = await createFakeCompany();
  const customer = await addCustomer(device, {name: 'Cafetería Muñoz', code: '430001', taxId: 'B12345674'});
  await addCustomer(device, {name: 'Bar Pepe', code: '430002'});
  return {device, customer};
}

async function expectOnlyFirstCustomer() {
  await waitFor(() => expect(screen.queryByText('Bar Pepe')).toBeNull());
  expect(screen.getByText('Cafetería Muñoz')).toBeVisible();
}

test('the empty list opens the form with Add', async () => {
  const {device} = await createFakeCompany();
  await renderApp(device, {screen: 'CustomerList'});
  await screen.findByText('No customers yet');

  await userEvent.press(screen.getByRole('button', {name: 'Add'}));

  expect(await screen.findByRole('heading', {name: 'New customer'})).toBeVisible();
});

test.each(['munoz', 'B12345674', '430001'])('finds a customer by %s', async searchText => {
  const {device} = await createCompanyWithCustomers();
  await renderApp(device, {screen: 'CustomerList'});
  await screen.findByText('Bar Pepe');

  await fireEvent.changeText(screen.getByRole('searchbox'), searchText);

  await expectOnlyFirstCustomer();
});

test('filters by route', async () => {
  const {device, customer} = await createCompanyWithCustomers();
  await saveRow(device, 'routes', {
    id: createId(),
    deleted: false,
    name: 'Centro',
    userId: null,
    weekdays: [],
    customerIds: [customer.id],
  });
  await renderApp(device, {screen: 'CustomerList'});

  await userEvent.press(await screen.findByRole('button', {name: 'Route: All routes'}));
  await userEvent.press(await screen.findByText('Centro'));

  await expectOnlyFirstCustomer();
});

test('shows what each customer owes', async () => {
  const {device, customer} = await createCompanyWithCustomers();
  await issueInvoice(device, customer, '32.67');

  await renderApp(device, {screen: 'CustomerList'});

  expect(await screen.findByText('€32.67')).toBeVisible();
});

test('a tablet shows the customer beside the list', async () => {
  const {device} = await createCompanyWithCustomers();
  await renderApp(device, {screen: 'CustomerList', viewport: 'tablet'});

  await userEvent.press(await screen.findByText('Cafetería Muñoz'));

  expect(await screen.findByRole('heading', {name: 'Cafetería Muñoz'})).toBeVisible();
  expect(screen.getByText('Bar Pepe')).toBeVisible();
});

test('offers no Add when only the ERP creates customers', async () => {
  const {device} = await createFakeCompany({mode: 'erp'});
  await setConfig(device, {erpAllowNewCustomers: false});

  await renderApp(device, {screen: 'CustomerList'});
  await screen.findByText('No customers yet');

  expect(screen.queryByRole('button', {name: /^Add/})).toBeNull();
});
