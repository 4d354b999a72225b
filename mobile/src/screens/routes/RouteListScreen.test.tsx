import {screen} from '@testing-library/react-native';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {addRoute, addStopCustomers} from '../../../../dev/testing/routeActions.ts';
import {deleteCustomer} from '../../services/customers/saveCustomer.ts';

let device, addMember;

beforeEach(async () => {
  ({device, addMember} = await createFakeCompany());
});

test('the empty list opens the form with Add', async () => {
  await renderApp(device, {screen: 'RouteList'});

  await pressButton('Add');

  expect(await screen.findByRole('heading', {name: 'New route'})).toBeVisible();
});

test('a row names the weekdays and counts the stops that are not deleted', async () => {
  const customers = await addStopCustomers(device);
  await addRoute(device, customers, {userId: null, weekdays: [1, 4]});
  await deleteCustomer(device.context, customers[0].id);
  await renderApp(device, {screen: 'RouteList'});

  expect(await screen.findByRole('button', {name: /Ruta 1/})).toHaveTextContent(/Unassigned.*Mon, Thu.*2 stops/);
});

test('a seller can read routes but not add or edit them', async () => {
  await addRoute(device, await addStopCustomers(device));
  await device.syncNow();
  await renderApp(await addMember('seller'), {screen: 'RouteList', viewport: 'tablet'});

  expect(await screen.findByText('Bar Centro')).toBeVisible();
  expect(screen.queryByRole('button', {name: /Add route|Edit route/})).toBeNull();
});

test('a deleted route leaves the list', async () => {
  await addRoute(device, []);
  await renderApp(device, {screen: 'RouteList'});

  await pressButton(/Ruta 1/);
  await pressButton('Edit route');
  await pressButton('Delete route');
  await pressButton('Delete');

  expect(await screen.findByText('No routes yet')).toBeVisible();
});
