import {screen, waitFor} from '@testing-library/react-native';
import {createId} from '@trajin/domain';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

const SETTINGS = {type: 'dolibarr', url: 'https://erp.example.com', warehouseId: 1, cashAccountId: 1, bankAccountId: 2};
const LAST_RUN = {finishedAt: '2027-01-08T09:00:00.000Z', importedCount: 0, exportedCount: 4, failure: null};
const EXPORT_ERROR = {
  id: createId(),
  direction: 'export',
  entity: 'documents',
  label: 'A1-2027-000007',
  code: 'erpRefused',
  details: {reason: 'Periodo cerrado'},
};

let device, backend, status;

beforeEach(async () => {
  ({device, backend} = await createFakeCompany({mode: 'erp'}));
  backend.routes['GET /erp/connection'] = () => status;
});

function renderStatus(changes = {}, screenName = 'ErpConnection') {
  status = {
    settings: SETTINGS,
    isRunning: false,
    lastRun: LAST_RUN,
    pendingExportCount: 0,
    errorCount: changes.errors?.length ?? 0,
    errors: [],
    ...changes,
  };
  return renderApp(device, {screen: screenName});
}

function changeStatusOn(route, changes) {
  backend.routes[route] = () => {
    status = {...status, ...changes};
  };
}

test('leads to the settings while no ERP is connected', async () => {
  await renderStatus({settings: null, lastRun: null});

  await pressButton('Connect your ERP');

  expect(await screen.findByLabelText('URL')).toBeOnTheScreen();
});

test('shows the connection and its last run', async () => {
  await renderStatus();

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Records sent: 4')).toBeOnTheScreen();
});

test.each([
  [{lastRun: {...LAST_RUN, failure: {code: 'erpUnauthorized', details: {}}}}, /refused the API key/],
  [{errors: [EXPORT_ERROR]}, /Periodo cerrado/],
])('Today leads an admin to the problem in %j', async (changes, expectedText) => {
  await renderStatus(changes, 'Today');

  await pressButton('See why');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('explains why the last run failed', async () => {
  await renderStatus({lastRun: {...LAST_RUN, failure: {code: 'erpUnauthorized', details: {}}}});

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The ERP refused the API key. It may be wrong or have expired.',
  );
});

test('starts a run', async () => {
  changeStatusOn('POST /erp/runs', {isRunning: true});
  await renderStatus();

  await pressButton('Run now');

  expect(await screen.findByText('Running')).toBeOnTheScreen();
});

test('pulls once a run has imported something', async () => {
  await renderStatus();
  await screen.findByText('Connected');
  status = {...status, lastRun: {...LAST_RUN, importedCount: 3}};
  device.requestLog.length = 0;

  await pressButton('Refresh');

  await waitFor(() => expect(device.requestLog).toContain('GET /sync/pull'));
});

test("shows the ERP's reason for refusing a record", async () => {
  await renderStatus({errors: [EXPORT_ERROR]});

  expect(await screen.findByText('The ERP answered: Periodo cerrado')).toBeOnTheScreen();
});

test('names the invalid field of an imported record', async () => {
  await renderStatus({
    errors: [
      {
        ...EXPORT_ERROR,
        direction: 'import',
        entity: 'customers',
        code: 'erpFieldIgnored',
        details: {field: 'email', reason: 'invalidEmail'},
      },
    ],
  });

  expect(
    await screen.findByText('Imported without “Email”. Correct it in the ERP: Enter a valid email address.'),
  ).toBeOnTheScreen();
});

test('retries a record', async () => {
  changeStatusOn(`POST /erp/errors/${EXPORT_ERROR.id}/retry`, {errors: [], errorCount: 0});
  await renderStatus({errors: [EXPORT_ERROR]});

  await pressButton('Retry: A1-2027-000007');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('dismisses a record after a confirmation', async () => {
  changeStatusOn(`POST /erp/errors/${EXPORT_ERROR.id}/dismissal`, {errors: [], errorCount: 0});
  await renderStatus({errors: [EXPORT_ERROR]});

  await pressButton('Entered by hand: A1-2027-000007');
  await pressButton('Stop sending');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('counts the errors that are not listed', async () => {
  await renderStatus({errors: [EXPORT_ERROR], errorCount: 6});

  expect(await screen.findByText('5 more records will appear when these are solved.')).toBeOnTheScreen();
});

test('says that it needs a connection', async () => {
  device.setConnected(false);

  await renderStatus();

  expect(await screen.findByText('You are offline. This needs a connection.')).toBeOnTheScreen();
});
