import {screen, userEvent} from '@testing-library/react-native';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {buildImportPreview, TEST_IMPORT_ID} from '../../../../dev/testing/importBuilders.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

const AMBIGUOUS_PRICE = {rowNumber: 3, field: 'basePrice', value: '1.234', code: 'ambiguousNumber'};

let backend, device, handlePreview, handleApply;
beforeEach(async () => {
  ({backend, device} = await createFakeCompany());
  handlePreview = jest.fn(() => buildImportPreview());
  handleApply = jest.fn(() => null);
  backend.routes[`POST /imports/${TEST_IMPORT_ID}/preview`] = ({body}) => handlePreview(body);
  backend.routes[`POST /imports/${TEST_IMPORT_ID}/apply`] = ({body}) => handleApply(body);
});

function renderReview(previewFields, kind = 'products') {
  const params = {kind, fileName: 'productos.csv', preview: buildImportPreview(previewFields)};
  return renderApp(device, {screen: 'ImportReview', params});
}

async function chooseOption(name) {
  await userEvent.press(await screen.findByRole('radio', {name}));
}

test('shows a price as the server understood it', async () => {
  await renderReview();

  expect(await screen.findByText('€2,480.75')).toBeOnTheScreen();
});

test('names the columns that will not be imported', async () => {
  await renderReview();

  expect(await screen.findByText('Columns that will not be imported: Neto')).toBeOnTheScreen();
});

test('explains how customers without codes are matched', async () => {
  await renderReview({columns: [{header: 'Nombre', sampleValue: 'Bar Sol', field: 'name'}]}, 'customers');

  expect(await screen.findByText(/Customers are matched by name/)).toBeOnTheScreen();
});

test.each([
  [AMBIGUOUS_PRICE, 'This could be thousands or decimals. Choose the decimal separator above.'],
  [
    {rowNumber: 9, field: 'sku', value: 'A1', code: 'duplicateRow', firstRowNumber: 4},
    'This repeats row 4. Keep only one of them.',
  ],
  [{rowNumber: 9, field: 'basePrice', value: '-1', code: 'negative'}, 'This cannot be negative.'],
])('explains the error %j', async (error, expectedText) => {
  await renderReview({errorCount: 1, errors: [error]});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('cannot import a file with errors', async () => {
  await renderReview({errorCount: 1, errors: [AMBIGUOUS_PRICE]});

  expect(await screen.findByRole('button', {name: 'Import 2 rows'})).toBeDisabled();
});

test('imports with the decimal separator that the admin stated', async () => {
  await renderReview({errorCount: 1, errors: [AMBIGUOUS_PRICE]});

  await chooseOption('Comma: 1.234,50');
  await screen.findByLabelText('New: 2');
  await pressButton('Import 2 rows');

  expect(handleApply).toHaveBeenCalledWith(expect.objectContaining({decimalSeparator: 'comma'}));
});

test('does not keep a choice that the server could not check', async () => {
  await renderReview({errorCount: 1, errors: [AMBIGUOUS_PRICE]});
  backend.failure = 503;

  await chooseOption('Comma: 1.234,50');

  await screen.findByText('The server is not responding. Try again in a moment.');
  expect(screen.getByRole('radio', {name: 'Comma: 1.234,50'})).not.toBeChecked();
});

test('moves a field from one column to another', async () => {
  await renderReview();

  await chooseOption('Columns');
  await pressButton('Neto: Do not import');
  await pressButton(/^\W*Price before VAT$/);

  expect(handlePreview).toHaveBeenCalledWith(
    expect.objectContaining({columnFields: ['sku', 'name', null, 'basePrice']}),
  );
});

test('opens on the columns if a required one is missing', async () => {
  await renderReview({missingFields: ['sku']});

  expect(await screen.findByText('Choose the column that holds “SKU”, or add it to the file.')).toBeVisible();
});
