import {screen} from '@testing-library/react-native';
import {addCustomer} from '../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../dev/testing/renderApp.tsx';

test('opens a section', async () => {
  const {device} = await createFakeCompany();
  await renderApp(device);

  await pressButton('Open menu');
  await pressButton('Sync');

  expect(await screen.findByRole('heading', {name: 'Sync'})).toBeVisible();
});

test('signs out at once when everything is synced', async () => {
  const {device} = await createFakeCompany();
  await renderApp(device);

  await pressButton('Open menu');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('warns before signing out with an unsynced change', async () => {
  const {device, backend} = await createFakeCompany();
  backend.failure = 503;
  await addCustomer(device);
  await renderApp(device);

  await pressButton('Open menu');
  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change has not been synced/)).toBeVisible();
});

test('warns before signing out offline', async () => {
  const {device} = await createFakeCompany();
  device.setConnected(false);
  await renderApp(device);

  await pressButton('Open menu');
  await pressButton('Sign out');

  expect(await screen.findByText('You are offline, and you will need a connection to sign in again.')).toBeVisible();
});
