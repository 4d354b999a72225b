import {screen, waitFor} from '@testing-library/react-native';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {renderApp} from '../../../../dev/testing/renderApp.tsx';

const PRODUCER = {
  name: 'Productora SL',
  taxId: 'B00000000',
  address: 'Calle Mayor 1',
  signingDate: '2027-01-02',
  signingPlace: 'Madrid, España',
};

async function createDevice(producer, setup) {
  const {device, backend} = await createFakeCompany(setup);
  backend.routes['GET /verifactu/declaration'] = () => ({producer});
  return device;
}

test('lists the items from a to l, in order', async () => {
  await renderApp(await createDevice(PRODUCER), {screen: 'Declaration'});

  const labels = await screen.findAllByText(/^[a-z]\) /);

  expect(labels.map(label => label.children[0][0]).join('')).toBe('abcdefghijkl');
});

test('opens offline after an earlier launch, even if it was never opened online', async () => {
  const device = await createDevice(PRODUCER);
  await renderApp(device);
  await waitFor(async () => expect(await device.platform.keyValueStore.getItem('declaration')).not.toBeNull());
  await screen.unmount();
  device.setConnected(false);

  await renderApp(device, {screen: 'Declaration'});

  expect(await screen.findByText('02-01-2027, Madrid, España')).toBeOnTheScreen();
});

test('shows no declaration while the operator has set no producer', async () => {
  await renderApp(await createDevice(null), {screen: 'Declaration'});

  expect(await screen.findByText('There is no declaration yet')).toBeOnTheScreen();
});

test('shows no declaration when VERI*FACTU is off', async () => {
  await renderApp(await createDevice(PRODUCER, {verifactu: false, isOutsideVerifactu: true}), {screen: 'Declaration'});

  expect(await screen.findByText('VERI*FACTU is off')).toBeOnTheScreen();
  expect(screen.queryByText('Productora SL')).toBeNull();
});
