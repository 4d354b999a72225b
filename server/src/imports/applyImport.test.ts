import {DEFAULT_IMPORT_OPTIONS} from '@trajin/domain';
import {buildCustomer, buildProduct} from '../../../dev/testing/builders.ts';
import {queueImportFile, uploadImportFile, waitForImport} from '../../../dev/testing/importFiles.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {runCompanyTransaction} from '../database/companyScope.ts';
import {findRows, saveRows} from '../database/syncedRows.ts';
import {failInterruptedImport, runApplyJob} from './applyImport.ts';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await server.createCompany();
});
afterAll(() => server.stop());

function storeRow(table, row) {
  return runCompanyTransaction(server.context, admin.companyId, scope => saveRows(scope, table, [row]));
}

function listRows(table) {
  return findRows({database: server.context.database, companyId: admin.companyId}, table);
}

async function importCsv(kind, text) {
  const {importId} = await uploadImportFile(admin, kind, text);
  await queueImportFile(admin, importId);
  await runApplyJob(server.context, {companyId: admin.companyId, id: importId, options: DEFAULT_IMPORT_OPTIONS});
  return waitForImport(admin);
}

test('applies nothing if one row is invalid', async () => {
  const run = await importCsv('products', 'sku;name;price\nP1;Café;2\nP2;Té;gratis');

  expect(run).toMatchObject({status: 'failed', errorCode: 'importHasErrors'});
  expect(await listRows('products')).toEqual([]);
});

test('rolls back earlier tables if a later write fails', async () => {
  await storeRow('products', buildProduct());
  await server.context.database.sequelize.query('ALTER TABLE price_list_items ADD CHECK (price <> 13)');

  const run = await importCsv('prices', 'tarifa;sku;precio\nBares;P1;13');

  expect(run).toMatchObject({status: 'failed', errorCode: 'serverError'});
  expect(await listRows('priceLists')).toEqual([]);
});

test('does not double opening stock when it is imported twice', async () => {
  await storeRow('products', buildProduct());

  await importCsv('stock', 'sku;stock\nP1;40');
  await importCsv('stock', 'sku;stock\nP1;40');

  expect(await listRows('stockLevels')).toMatchObject([{qty: '40'}]);
});

test('keeps an edit that arrives between checking and saving', async () => {
  const customer = buildCustomer();
  await storeRow('customers', customer);
  const {imports} = server.context.database;
  imports.addHook('afterBulkUpdate', 'editCustomer', async ({attributes}) => {
    if (attributes.status === 'saving') {
      await storeRow('customers', {...customer, phone: '600123456'});
    }
  });

  await importCsv('customers', 'code;name\nC001;Bar Nuevo');
  imports.removeHook('afterBulkUpdate', 'editCustomer');

  expect(await listRows('customers')).toMatchObject([{name: 'Bar Nuevo', phone: '600123456'}]);
});

test('deletes the file once it is applied', async () => {
  const {id} = await importCsv('customers', 'code;name\nC1;Bar');

  expect(await server.context.database.imports.findOne({where: {id}, raw: true})).toMatchObject({
    status: 'applied',
    content: null,
  });
});

test('keeps an import applied if its job is later reported as interrupted', async () => {
  const {id} = await importCsv('customers', 'code;name\nC1;Bar');

  await failInterruptedImport(server.context, {companyId: admin.companyId, id});

  expect((await waitForImport(admin)).status).toBe('applied');
});
