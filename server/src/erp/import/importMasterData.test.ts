import {startFakeRestErp} from '../../../../dev/erp/fakeRestErp.ts';
import {createLinkedCompany} from '../../../../dev/erp/linkedCompany.ts';
import {buildCustomer, buildProduct} from '../../../../dev/testing/builders.ts';
import {saveRow, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {runCompanyTransaction} from '../../database/companyScope.ts';
import {saveRows} from '../../database/syncedRows.ts';

const DAY_MS = 86_400_000;

let server, erp, company;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime(new Date());
  erp = await startFakeRestErp();
  company = await createLinkedCompany(server, erp);
});
afterEach(() => erp.server.close());
afterAll(() => server.stop());

function editErpRow(row, changes) {
  Object.assign(row, {updatedAt: new Date().toISOString()}, changes);
}

function storeRow(table, row) {
  return runCompanyTransaction(server.context, company.admin.companyId, scope => saveRows(scope, table, [row]));
}

async function listVisibleSkus() {
  return (await company.findRows('products', {deleted: false})).map(product => product.sku).sort();
}

describe('the first run', () => {
  test("links a customer with its price list and the list's prices", async () => {
    await company.runSync();

    const [{priceListId}] = await company.findRows('customers', {code: 'C001'});
    const [product] = await company.findRows('products', {sku: 'P1'});
    expect(await company.findRows('priceListItems')).toMatchObject([{priceListId, productId: product.id, price: '9'}]);
  });

  test('links an existing product by its SKU', async () => {
    const product = buildProduct({sku: 'P1', name: 'Antiguo'});
    await storeRow('products', product);

    await company.runSync();

    expect(await company.findRows('products', {sku: 'P1'})).toMatchObject([
      {id: product.id, name: 'Cerveza', externalId: '1'},
    ]);
  });

  test('links an existing customer by its code and tax ID', async () => {
    const customer = buildCustomer({code: 'C001', taxId: '12345678Z'});
    await storeRow('customers', customer);

    await company.runSync();

    expect(await company.findRows('customers', {code: 'C001'})).toMatchObject([{id: customer.id, externalId: '1'}]);
  });

  test('does not merge two customers that share only their code', async () => {
    await storeRow('customers', buildCustomer({code: 'C001', name: 'Otro bar', taxId: '11111111H'}));

    await company.runSync();

    expect(await company.findRows('customers', {name: 'Otro bar'})).toMatchObject([{externalId: null, deleted: false}]);
  });

  test('reports an invalid row and imports the others', async () => {
    erp.tables.products[0].basePrice = '1.234,50';

    await company.runSync();

    expect(await listVisibleSkus()).toEqual(['P2']);
    expect((await company.getStatus()).errors).toMatchObject([
      {label: 'Cerveza', code: 'erpInvalidField', details: {field: 'basePrice', reason: 'invalidNumber'}},
    ]);
  });

  test('reports an invalid optional field and imports its row without it', async () => {
    erp.tables.customers[0].email = 'no tiene';

    await company.runSync();

    expect(await company.findRows('customers', {code: 'C001'})).toMatchObject([{email: null}]);
    expect((await company.getStatus()).errors).toMatchObject([{code: 'erpFieldIgnored', details: {field: 'email'}}]);
  });

  test('reports a VAT rate that does not exist in the territory', async () => {
    erp.tables.products[0].vatRate = 16;

    await company.runSync();

    expect((await company.getStatus()).errors).toMatchObject([{label: 'Cerveza', code: 'erpTaxRateUnknown'}]);
  });

  test('reports an invalid price under the name of its product', async () => {
    erp.tables.prices[0].price = -1;

    await company.runSync();

    expect((await company.getStatus()).errors).toMatchObject([
      {entity: 'prices', label: 'Cerveza', details: {reason: 'negative'}},
    ]);
  });
});

describe('a later run', () => {
  beforeEach(() => company.runSync());

  test('takes no version lock if nothing changed', async () => {
    const getVersion = async () =>
      (await server.context.database.companyVersions.findByPk(company.admin.companyId)).version;
    const initialVersion = await getVersion();

    await company.runFullSync();

    expect(await getVersion()).toBe(initialVersion);
  });

  test('writes only the changed row', async () => {
    editErpRow(erp.tables.products[0], {basePrice: 11});

    const {importedCount} = await company.runSync();

    expect(importedCount).toBe(1);
    expect(await company.findRows('products', {sku: 'P1'})).toMatchObject([{basePrice: '11'}]);
  });

  test('catches a change that the ERP committed late', async () => {
    editErpRow(erp.tables.products[0], {basePrice: 11, updatedAt: new Date(Date.now() - 120_000).toISOString()});

    expect(await company.runSync()).toMatchObject({importedCount: 1});
  });

  test('deletes nothing after an incremental read', async () => {
    editErpRow(erp.tables.products[0], {basePrice: 11});

    await company.runSync();

    expect(await listVisibleSkus()).toEqual(['P1', 'P2']);
  });

  test('catches a deletion with the daily full read', async () => {
    erp.tables.products.pop();
    server.clock.advanceTime(DAY_MS);

    await company.runSync();

    expect(await listVisibleSkus()).toEqual(['P1']);
  });

  test('deletes a price that the ERP no longer has', async () => {
    erp.tables.prices.pop();

    await company.runFullSync();

    expect(await company.findRows('priceListItems')).toMatchObject([{deleted: true}]);
  });

  test.each([
    ['a server error', {status: 500}],
    ['a lost connection', 'disconnect'],
    ['a login page', {status: 200, body: '<html>Sign in</html>'}],
  ])('deletes nothing if the second page is %s', async (_failure, response) => {
    const firstPage = {status: 200, body: {data: [erp.tables.products[0]]}};
    erp.server.interceptRequest = ({path, query}, processRequest) =>
      path === '/products' ? {1: firstPage, 2: response}[query.page] : processRequest();

    await company.runFullSync();

    expect(await listVisibleSkus()).toEqual(['P1', 'P2']);
  });

  test('deletes nothing if the ERP lists no product at all', async () => {
    erp.tables.products.length = 0;

    await company.runFullSync();

    expect(await listVisibleSkus()).toEqual(['P1', 'P2']);
  });

  test('keeps a product whose row has become invalid', async () => {
    erp.tables.products[0].name = '';

    await company.runFullSync();

    expect(await company.findRows('products', {sku: 'P1'})).toMatchObject([{name: 'Cerveza', deleted: false}]);
  });

  test('clears the error of a row that was corrected', async () => {
    editErpRow(erp.tables.products[0], {name: ''});
    await company.runSync();
    editErpRow(erp.tables.products[0], {name: 'Cerveza'});

    await company.runSync();

    expect(await company.getStatus()).toMatchObject({errorCount: 0});
  });

  test('hides archived customers, except one who owes money', async () => {
    erp.tables.customers.forEach(customer => editErpRow(customer, {active: false}));

    await company.runSync();

    expect(await company.findRows('customers', {deleted: false})).toMatchObject([{code: 'C001'}]);
  });

  test('matches rows again after a change to another ERP with other IDs', async () => {
    const [product] = await company.findRows('products', {sku: 'P1'});
    await erp.server.close();
    erp = await startFakeRestErp();
    erp.tables.products.forEach(row => (row.id = 3 - row.id));
    await company.admin.sendRequest('put', '/erp/connection', {
      settings: erp.settings,
      apiKey: erp.apiKey,
      isSameErp: false,
    });

    await company.runSync();

    expect(await company.findRows('products', {sku: 'P1'})).toMatchObject([{id: product.id, externalId: '2'}]);
  });

  describe('after a device edited an editable field', () => {
    beforeEach(async () => {
      const device = await company.openDevice();
      const [customer] = await company.findRows('customers', {code: 'C001'});
      await setConfig(device, {erpEditableCustomerFields: ['phone']});
      await saveRow(device, 'customers', {...customer, phone: '600111222'});
      await device.syncNow();
    });

    test('keeps the edit when the ERP changes another field', async () => {
      editErpRow(erp.tables.customers[0], {name: 'Bar La Plaza SL'});

      await company.runFullSync();

      expect(await company.findRows('customers', {code: 'C001'})).toMatchObject([
        {name: 'Bar La Plaza SL', phone: '600111222'},
      ]);
    });

    test('replaces the edit when the ERP changes that field', async () => {
      editErpRow(erp.tables.customers[0], {phone: '910000000'});

      await company.runSync();

      expect(await company.findRows('customers', {code: 'C001'})).toMatchObject([{phone: '910000000'}]);
    });
  });
});
