import {screen, userEvent} from '@testing-library/react-native';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {renderApp} from '../../../../dev/testing/renderApp.tsx';

async function createSignedOutCompany() {
  const company = await createFakeCompany();
  await company.device.runtime.signOut();
  return company;
}

test('opens Today after a member signs in', async () => {
  const {device} = await createSignedOutCompany();
  await renderApp(device);

  await userEvent.press(await screen.findByRole('button', {name: 'Sign in'}));

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeVisible();
});

test('opens Today offline with a cached session', async () => {
  const {device} = await createFakeCompany();
  device.setConnected(false);

  await renderApp(device);

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeVisible();
});

test('says that signing in needs a connection', async () => {
  const {device} = await createSignedOutCompany();
  device.setConnected(false);

  await renderApp(device);

  expect(await screen.findByText('You need a connection to sign in.')).toBeVisible();
});

test('says why signing in failed', async () => {
  const {device, backend} = await createSignedOutCompany();
  backend.failure = 503;
  await renderApp(device);

  await userEvent.press(await screen.findByRole('button', {name: 'Sign in'}));

  expect(await screen.findByRole('alert')).toHaveTextContent('The server is not responding. Try again in a moment.');
});
