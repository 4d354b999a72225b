import {screen, userEvent} from '@testing-library/react-native';
import {createId} from '@trajin/domain';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {renderApp} from '../../../../dev/testing/renderApp.tsx';

const INSTANT = '2027-01-08T09:00:00.000Z';

let device, backend, installation;

beforeEach(async () => {
  ({device, backend} = await createFakeCompany());
  installation = {
    id: createId(),
    number: 2,
    subSeries: 'A2',
    environment: 'test',
    deviceName: 'Galaxy Tab',
    userName: 'Luis Prueba',
    createdAt: INSTANT,
    lastSyncAt: INSTANT,
    revokedAt: null,
  };
  backend.routes['GET /installations'] = () => [installation];
});

test("shows the last sync in the company's time zone", async () => {
  await renderApp(device, {screen: 'Installations'});

  expect(await screen.findByText(/^Last sync: 8 Jan 2027.*10:00/)).toBeOnTheScreen();
});

test('revokes a device after confirmation', async () => {
  backend.routes[`POST /installations/${installation.id}/revocation`] = () => {
    installation.revokedAt = INSTANT;
    return '';
  };
  await renderApp(device, {screen: 'Installations'});

  await userEvent.press(await screen.findByRole('button', {name: 'Revoke A2'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Revoke'}));

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('says that it needs a connection', async () => {
  device.setConnected(false);

  await renderApp(device, {screen: 'Installations'});

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
});
