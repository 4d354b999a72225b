import {screen, userEvent} from '@testing-library/react-native';
import {DEFAULT_REST_MAPPING, DomainError} from '@trajin/domain';
import {createFakeCompany} from '../../../../../dev/testing/fakeCompany.ts';
import {fillFields, pressButton, renderApp} from '../../../../../dev/testing/renderApp.tsx';

const REST_SETTINGS = {type: 'rest', url: 'https://erp.example.com/api', mapping: DEFAULT_REST_MAPPING};

let device, backend, savedInputs;

beforeEach(async () => {
  ({device, backend} = await createFakeCompany({mode: 'erp'}));
  savedInputs = [];
  backend.routes['PUT /erp/connection'] = ({body}) => {
    savedInputs.push(body);
  };
});

async function renderSettings(settings) {
  backend.routes['GET /erp/connection'] = () => ({
    settings,
    isRunning: false,
    lastRun: null,
    pendingExportCount: 0,
    errorCount: 0,
    errors: [],
  });
  await renderApp(device, {screen: 'ErpSettings'});
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('ERP settings saved');
}

test('connects Dolibarr with only its own settings', async () => {
  await renderSettings(null);
  await userEvent.press(await screen.findByText('Dolibarr'));
  await fillFields({
    URL: ' https://erp.example.com ',
    'API key': 'clave',
    'Warehouse ID': '3',
    'Cash account ID': '1',
    'Bank account ID': '2',
  });

  await saveForm();

  expect(savedInputs).toEqual([
    {
      settings: {type: 'dolibarr', url: 'https://erp.example.com', warehouseId: 3, cashAccountId: 1, bankAccountId: 2},
      apiKey: 'clave',
      isSameErp: false,
    },
  ]);
});

test('connects Odoo', async () => {
  await renderSettings(null);
  await fillFields({
    URL: 'https://erp.example.com',
    'API key': 'clave',
    Database: 'empresa',
    User: 'api@example.com',
    'Sales journal code': 'TRJ',
  });

  await saveForm();

  expect(savedInputs).toMatchObject([
    {
      settings: {
        type: 'odoo',
        protocol: 'jsonRpc',
        database: 'empresa',
        invoiceJournalCode: 'TRJ',
        warehouseCode: 'WH',
      },
    },
  ]);
});

test('saves a changed mapping and keeps the stored key', async () => {
  await renderSettings(REST_SETTINGS);
  await pressButton('Product fields');
  await fillFields({SKU: 'articulo.codigo', 'Exemption code': ''});

  await saveForm();

  expect(savedInputs).toMatchObject([
    {apiKey: null, settings: {mapping: {fields: {product: {sku: 'articulo.codigo', exemptionCode: null}}}}},
  ]);
});

test('opens a closed group that has an invalid field', async () => {
  await renderSettings(REST_SETTINGS);
  await pressButton('Paths');
  await fillFields({Orders: 'pedidos'});
  await pressButton('Paths');

  await pressButton('Save');

  expect(await screen.findByText('Enter a path that starts with /, such as /customers.')).toBeOnTheScreen();
});

test('asks for the key again before it tests a changed URL', async () => {
  await renderSettings(REST_SETTINGS);
  await fillFields({URL: 'https://other.example.com'});

  await pressButton('Test connection');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  expect(device.requestLog).not.toContain('POST /erp/preview');
});

test('previews mapped rows', async () => {
  backend.routes['POST /erp/preview'] = () => ({
    sections: [{entity: 'products', rows: [{sku: 'P1', basePrice: ''}], failure: null}],
  });
  await renderSettings(REST_SETTINGS);

  await pressButton('Test connection');

  expect(await screen.findByLabelText('SKU: P1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Base price: (empty)')).toBeOnTheScreen();
});

test('explains a failed test', async () => {
  backend.routes['POST /erp/preview'] = () => {
    throw new DomainError('erpRedirected', 'url must not redirect');
  };
  await renderSettings(REST_SETTINGS);

  await pressButton('Test connection');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This URL redirects to another one. Enter the final address.',
  );
});

test('saves the options without saving the connection again', async () => {
  await renderSettings(REST_SETTINGS);
  await userEvent.press(await screen.findByRole('checkbox', {name: 'Phone'}));
  await userEvent.press(screen.getByRole('switch', {name: 'Add customers'}));

  await saveForm();

  expect((await device.getWorkspace()).config).toMatchObject({
    erpEditableCustomerFields: ['phone', 'notes', 'location'],
    erpAllowNewCustomers: false,
  });
  expect(savedInputs).toEqual([]);
});

test('disconnects after a confirmation', async () => {
  backend.routes['DELETE /erp/connection'] = () => undefined;
  await renderSettings(REST_SETTINGS);

  await pressButton('Disconnect the ERP');
  await pressButton('Disconnect');

  expect(device.requestLog).toContain('DELETE /erp/connection');
});
