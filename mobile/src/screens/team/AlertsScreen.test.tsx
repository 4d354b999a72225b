import {screen, userEvent} from '@testing-library/react-native';
import {createAlert, createId} from '@trajin/domain';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {renderApp} from '../../../../dev/testing/renderApp.tsx';

const NEGATIVE_STOCK = {productId: createId(), productName: 'Olive oil', warehouseName: 'Van 1', qty: '-2'};

let device, backend, store;

beforeEach(async () => {
  ({device, backend, store} = await createFakeCompany());
});

async function raiseAlert(kind, details, subjectId = createId()) {
  store.saveRow('alerts', createAlert(kind, subjectId, details, TEST_TIME));
  await device.syncNow();
}

test('says when there is nothing to review', async () => {
  await renderApp(device, {screen: 'Alerts'});

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('opens the advice for an alert on a phone', async () => {
  await raiseAlert('negativeStock', NEGATIVE_STOCK);
  await renderApp(device, {screen: 'Alerts'});

  await userEvent.press(await screen.findByRole('button', {name: /Olive oil stands at -2 in Van 1/}));

  expect(await screen.findByText(/Record the missing load/)).toBeOnTheScreen();
});

test('syncs the resolution of an alert', async () => {
  await raiseAlert('negativeStock', NEGATIVE_STOCK);
  const {syncNow} = await renderApp(device, {screen: 'Alerts', viewport: 'tablet'});

  await userEvent.press(await screen.findByRole('button', {name: 'Mark as resolved'}));
  await screen.findByText('Nothing to review');
  await syncNow();

  expect(store.listRows('alerts')).toMatchObject([{resolvedAt: expect.any(String)}]);
});

test('links to the subject of an alert', async () => {
  backend.routes['GET /installations'] = () => [];
  await raiseAlert('clonedInstallation', {subSeries: 'A2'});
  await renderApp(device, {screen: 'Alerts', viewport: 'tablet'});

  await userEvent.press(await screen.findByRole('button', {name: 'Open devices'}));

  expect(await screen.findByRole('heading', {name: 'Devices'})).toBeOnTheScreen();
});

test('shows the content of a quarantined invoice', async () => {
  const id = createId();
  backend.routes[`GET /sync/quarantine/${id}`] = () => ({
    id,
    entity: 'documents',
    userName: 'Luis Prueba',
    subSeries: 'A2',
    receivedAt: TEST_TIME,
    errorCode: 'arithmeticMismatch',
    error: 'grossTotal must be 32.67, got 30.00',
    payload: JSON.stringify({document: {recipient: {name: 'Bar Sol'}, grossTotal: '30.00'}}),
  });
  await raiseAlert(
    'quarantinedItem',
    {entity: 'documents', label: 'A2-2027-000001', errorCode: 'arithmeticMismatch'},
    id,
  );

  await renderApp(device, {screen: 'Alerts', viewport: 'tablet'});

  expect(await screen.findByLabelText('Customer: Bar Sol')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount: €30.00')).toBeOnTheScreen();
});

test.each([
  ['missingReference', /retry that change/],
  ['forbidden', /Restore their role/],
  ['hashMismatch', /whoever runs your Trajín server/],
])('names the remedy of an item that is quarantined for %s', async (errorCode, expectedAdvice) => {
  await raiseAlert('quarantinedItem', {entity: 'documents', label: 'A2-2027-000001', errorCode}, createId());

  await renderApp(device, {screen: 'Alerts', viewport: 'tablet'});

  expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
});
