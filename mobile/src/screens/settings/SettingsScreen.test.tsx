import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {DomainError} from '@trajin/domain';
import {addCustomer, addProduct, confirmSale, saveRow} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {getWorkspace} from '../../services/workspace.ts';

async function deleteAccount() {
  await pressButton('Delete account');
  await fireEvent.changeText(await screen.findByLabelText('Your password'), 'a password');
  await pressButton('Delete');
}

test("shows a seller the device's series and no company settings", async () => {
  const {addMember} = await createFakeCompany();

  await renderApp(await addMember('seller'), {screen: 'Settings'});

  expect(await screen.findByLabelText('Invoice series: A2')).toBeOnTheScreen();
  expect(screen.queryByText('Sales rules')).toBeNull();
});

test('links an ERP company to its connection instead of the import', async () => {
  const {device} = await createFakeCompany({mode: 'erp'});

  await renderApp(device, {screen: 'Settings'});

  expect(await screen.findByRole('button', {name: /ERP connection/})).toBeOnTheScreen();
  expect(screen.queryByText('Import')).toBeNull();
});

test('links to VERI*FACTU after it is turned off while a record is pending', async () => {
  const {device} = await createFakeCompany();
  device.setConnected(false);
  await confirmSale(device, {customer: null, product: await addProduct(device)});
  const {company} = await getWorkspace(device.repositories, device.context.userId);
  await saveRow(device, 'companies', {...company, verifactu: false});

  await renderApp(device, {screen: 'Settings'});

  expect(await screen.findByText('VERI*FACTU')).toBeOnTheScreen();
});

test('changes the language at once', async () => {
  const {device} = await createFakeCompany();
  await renderApp(device, {screen: 'Settings'});

  await userEvent.press(await screen.findByRole('radio', {name: 'Español'}));

  expect(await screen.findByRole('heading', {name: 'Ajustes'})).toBeOnTheScreen();
});

test('warns about unsynced changes before signing out', async () => {
  const {device} = await createFakeCompany();
  device.setConnected(false);
  await addCustomer(device);
  await renderApp(device, {screen: 'Settings'});

  await pressButton('Sign out');

  expect(await screen.findByText(/1 change has not been synced/)).toBeOnTheScreen();
});

test('signs out after deleting the account', async () => {
  const {device, backend} = await createFakeCompany();
  backend.routes['POST /me/deletion'] = () => '';
  await renderApp(device, {screen: 'Settings'});

  await deleteAccount();

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('does not delete the account while its changes cannot be uploaded', async () => {
  const {device, backend} = await createFakeCompany();
  backend.routes['POST /me/deletion'] = jest.fn();
  backend.routes['POST /sync/push'] = () => {
    throw new DomainError('serverError', 'Internal server error');
  };
  await addCustomer(device);
  await renderApp(device, {screen: 'Settings'});

  await deleteAccount();

  expect(await screen.findByText(/The server is not responding/)).toBeOnTheScreen();
  expect(backend.routes['POST /me/deletion']).not.toHaveBeenCalled();
});
