import {screen} from '@testing-library/react-native';
import {addCustomer} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {addRoute, addStopCustomers} from '../../../../dev/testing/routeActions.ts';

let device, customers;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  customers = await addStopCustomers(device);
});

async function openMap(deviceState = {}) {
  const route = await addRoute(device, customers, {userId: null});
  await renderApp(device, {screen: 'RouteMap', params: {routeId: route.id}, deviceState});
}

test('shows the position of the user', async () => {
  await openMap();

  expect(await screen.findByRole('img', {name: 'Own position'})).toBeVisible();
});

test('with location access denied, shows the stops but not the position of the user', async () => {
  await openMap({position: {status: 'denied'}});
  await screen.findByText('Location access is off, so your position is not shown.');

  expect(screen.getAllByRole('button', {name: /^Stop \d/})).toHaveLength(3);
  expect(screen.queryByRole('img', {name: 'Own position'})).toBeNull();
});

test('with unreachable tiles, shows a notice and the list of stops', async () => {
  await openMap({areTilesReachable: false});

  expect(await screen.findByText('The map could not be loaded.')).toBeVisible();
  expect(screen.getAllByText(/Mesón Norte|Bar Centro|Café Sur/)).toHaveLength(3);
});

test('a marker opens its customer', async () => {
  await openMap();

  await pressButton('Stop 2: Bar Centro');

  expect(await screen.findByRole('heading', {name: 'Bar Centro'})).toBeVisible();
});

test('a stop without a location is reported and keeps its number', async () => {
  customers.unshift(await addCustomer(device));
  await openMap();

  expect(await screen.findByText('1 stop has no location.')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Stop 2: Mesón Norte'})).toBeVisible();
});
