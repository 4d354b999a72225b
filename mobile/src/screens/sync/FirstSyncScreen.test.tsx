import {screen, userEvent} from '@testing-library/react-native';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {renderApp} from '../../../../dev/testing/renderApp.tsx';
import {TestDevice} from '../../../../dev/testing/testDevice.ts';

async function createInterruptedDevice() {
  const {backend, account} = await createFakeCompany();
  const device = new TestDevice({
    httpAdapter: backend.httpAdapter,
    authorization: {authorize: async () => account.tokens},
  });
  await device.runtime.signIn('en');
  backend.failure = 503;
  return {backend, device};
}

test('shows how far an interrupted first sync got', async () => {
  const {device} = await createInterruptedDevice();
  await device.repositories.localState.setValues({firstPullProgress: {pulledRowCount: 4000, totalRowCount: 10_000}});

  await renderApp(device);

  expect(await screen.findByText('4,000 of 10,000 records')).toBeVisible();
});

test('opens Today after a retried first sync', async () => {
  const {backend, device} = await createInterruptedDevice();
  await renderApp(device);
  const retryButton = await screen.findByRole('button', {name: 'Retry', disabled: false});

  backend.failure = null;
  await userEvent.press(retryButton);

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeVisible();
});
