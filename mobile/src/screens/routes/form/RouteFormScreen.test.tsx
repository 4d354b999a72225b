import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {addCustomer} from '../../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp, setViewport} from '../../../../../dev/testing/renderApp.tsx';
import {addRoute, addStopCustomers} from '../../../../../dev/testing/routeActions.ts';
import {findRouteOverview} from '../../../services/routes/routeOverview.ts';

let device, addMember, route;

beforeEach(async () => {
  ({device, addMember} = await createFakeCompany());
  route = await addRoute(device, await addStopCustomers(device), {userId: null, weekdays: [3, 5]});
});

function openForm(formDevice = device) {
  return renderApp(formDevice, {screen: 'RouteForm', params: {routeId: route.id}});
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByRole('heading', {name: 'Today'});
  const {weekdays, customers} = await findRouteOverview(device.repositories, route.id);
  return {weekdays, stopNames: customers.map(customer => customer.name)};
}

test('a route needs a name', async () => {
  await renderApp(device, {screen: 'RouteForm'});

  await pressButton('Save');

  expect(await screen.findByText('This field is required.')).toBeVisible();
});

test('saves the checked weekdays', async () => {
  await openForm();

  await userEvent.press(await screen.findByRole('checkbox', {name: 'Monday'}));
  await userEvent.press(screen.getByRole('checkbox', {name: 'Friday'}));

  expect((await saveForm()).weekdays).toEqual([1, 3]);
});

test('an arrow moves a stop by one position', async () => {
  await openForm();

  await pressButton('Move Café Sur up');

  expect((await saveForm()).stopNames).toEqual(['Mesón Norte', 'Café Sur', 'Bar Centro']);
});

test('a stop moves to a typed position', async () => {
  await openForm();

  await userEvent.press(await screen.findByText('Café Sur'));
  await fireEvent.changeText(await screen.findByLabelText('Position'), '1');
  await pressButton('Move');

  expect((await saveForm()).stopNames).toEqual(['Café Sur', 'Mesón Norte', 'Bar Centro']);
});

test('refuses a position after the last stop', async () => {
  await openForm();

  await userEvent.press(await screen.findByText('Café Sur'));
  await fireEvent.changeText(await screen.findByLabelText('Position'), '4');
  await pressButton('Move');

  expect(await screen.findByText('The maximum is 3.')).toBeVisible();
});

test('removes a stop', async () => {
  await openForm();

  await userEvent.press(await screen.findByText('Bar Centro'));
  await pressButton('Remove stop');

  expect((await saveForm()).stopNames).toEqual(['Mesón Norte', 'Café Sur']);
});

test('a long route renders only the stops in view', async () => {
  const customers = [];
  for (let position = 1; position <= 100; position++) {
    customers.push(await addCustomer(device, {name: `Bar ${position}`}));
  }
  route = await addRoute(device, customers, {userId: null});

  await openForm();

  expect(await screen.findByText('Bar 1')).toBeVisible();
  expect(screen.queryByText('Bar 100')).toBeNull();
});

test('a rotation keeps the typed name', async () => {
  await openForm();
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Costa');

  await setViewport('tablet');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Costa');
});

test('a seller cannot use the form', async () => {
  await device.syncNow();
  await openForm(await addMember('seller'));

  expect(await screen.findByText('You do not have permission to do this. Ask an administrator.')).toBeVisible();
});
