import {screen} from '@testing-library/react-native';
import {DomainError} from '@trajin/domain';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {buildImportPreview, buildImportRun} from '../../../../dev/testing/importBuilders.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

const FILE = {fileName: 'productos.csv', mimeType: 'text/csv', base64: 'c2t1'};

let backend, device;
beforeEach(async () => {
  ({backend, device} = await createFakeCompany());
  backend.routes['GET /imports'] = () => [];
  backend.routes['POST /imports'] = jest.fn(() => buildImportPreview());
});

function renderScreen(pickedFile = FILE) {
  return renderApp(device, {screen: 'Import', deviceState: {pickedFile}});
}

test('uploads the chosen file and opens its review', async () => {
  await renderScreen();

  await pressButton('Choose file: Products');

  expect(await screen.findByLabelText('File: Products · productos.csv')).toBeOnTheScreen();
  expect(backend.routes['POST /imports'].mock.calls[0][0].body).toEqual({
    kind: 'products',
    fileName: 'productos.csv',
    base64: 'c2t1',
  });
});

test('uploads nothing if the picker is cancelled', async () => {
  await renderScreen(null);

  await pressButton('Choose file: Products');

  expect(backend.routes['POST /imports']).not.toHaveBeenCalled();
});

test('says why the server refused a file', async () => {
  backend.routes['POST /imports'] = () => {
    throw new DomainError('importTooManyRows', 'rowCount must be at most 100000', {limit: 100_000});
  };
  await renderScreen();

  await pressButton('Choose file: Customers');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The file has more than 100,000 rows. Split it into smaller files.',
  );
});

test('saves the template in the language of the app', async () => {
  backend.routes['GET /imports/template'] = ({query}) => ({...FILE, fileName: `${query.kind}-${query.language}.xlsx`});
  const {deviceState} = await renderScreen();

  await pressButton('Template: Opening stock');

  await screen.findByText('Template saved');
  expect(deviceState.savedFiles).toMatchObject([{fileName: 'stock-en.xlsx'}]);
});

test('follows a running import to its result', async () => {
  backend.routes['GET /imports'] = () => [buildImportRun({status: 'checking', checkedRowCount: 2000})];
  await renderScreen();
  await screen.findByText('Rows checked: 2,000 of 8,000');

  backend.routes['GET /imports'] = () => [
    buildImportRun({status: 'applied', counts: {created: 7990, updated: 10, unchanged: 0}}),
  ];

  expect(await screen.findByText('New: 7,990 · Updated: 10 · Unchanged: 0', {}, {timeout: 10_000})).toBeOnTheScreen();
});

test('says that a failed import changed nothing', async () => {
  backend.routes['GET /imports'] = () => [buildImportRun({status: 'failed', errorCode: 'serverError'})];

  await renderScreen();

  expect(
    await screen.findByText('The import stopped and nothing was changed. Choose the file again.'),
  ).toBeOnTheScreen();
});

test('cannot choose a file while offline', async () => {
  backend.failure = 'unreachable';

  await renderScreen();

  await screen.findByText('You are offline. This needs a connection.');
  expect(screen.getByRole('button', {name: 'Choose file: Products'})).toBeDisabled();
});
