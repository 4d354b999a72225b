import {setTimeout as delay} from 'node:timers/promises';
import {DEFAULT_IMPORT_OPTIONS, importPreviewSchema, parseInput} from '@trajin/domain';
import {queueImportFile, sendImportFile, uploadImportFile, waitForImport} from '../../../dev/testing/importFiles.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {findRows} from '../database/syncedRows.ts';
import {APPLY_QUEUE, EXPIRY_QUEUE, startImportWorkers} from './jobs.ts';

const AMBIGUOUS_CSV = 'Referencia;Nombre;Precio;Coste\n007;Café;2,50;1\n008;Jamón;1.234;900\n';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  await startImportWorkers(server.context);
});
beforeEach(async () => {
  admin = await server.createCompany();
});
afterAll(() => server.stop());

test('an upload returns the columns, the first rows and the errors', async () => {
  const preview = parseInput(importPreviewSchema, await uploadImportFile(admin, 'products', AMBIGUOUS_CSV));

  expect(preview).toMatchObject({
    columns: [{field: 'sku'}, {field: 'name'}, {field: 'basePrice'}, {header: 'Coste', sampleValue: '1', field: null}],
    sampleRows: [{rowNumber: 2, values: {sku: '007', name: 'Café', basePrice: '2.5'}}, {rowNumber: 3}],
    errors: [{rowNumber: 3, field: 'basePrice', value: '1.234', code: 'ambiguousNumber'}],
  });
});

test('a preview counts every error but lists 100', async () => {
  const preview = await uploadImportFile(admin, 'products', `sku;price\n${';1\n'.repeat(1500)}`);

  expect([preview.errorCount, preview.errors.length]).toEqual([1500, 100]);
});

test('a second preview applies the stated decimal separator', async () => {
  const {importId} = await uploadImportFile(admin, 'products', AMBIGUOUS_CSV);

  const {body} = await admin.sendRequest('post', `/imports/${importId}/preview`, {
    ...DEFAULT_IMPORT_OPTIONS,
    decimalSeparator: 'comma',
  });

  expect(body).toMatchObject({errorCount: 0, counts: {created: 2}});
});

test('the job applies a file with its options', async () => {
  const {importId} = await uploadImportFile(admin, 'products', AMBIGUOUS_CSV);

  await queueImportFile(admin, importId, {decimalSeparator: 'comma'});

  expect(await waitForImport(admin)).toMatchObject({status: 'applied', checkedRowCount: 2, counts: {created: 2}});
  const scope = {database: server.context.database, companyId: admin.companyId};
  expect(await findRows(scope, 'products', {sku: '008'})).toMatchObject([{basePrice: '1234'}]);
});

test('a repeated request to apply queues one job', async () => {
  const {importId} = await uploadImportFile(admin, 'customers', 'code;name\nC1;Bar');

  await Promise.all([queueImportFile(admin, importId), queueImportFile(admin, importId)]);

  expect(await server.context.jobs.findJobs(APPLY_QUEUE, {data: {id: importId}})).toHaveLength(1);
});

test('an upload replaces the previous unused one', async () => {
  const {importId} = await uploadImportFile(admin, 'products', AMBIGUOUS_CSV);

  await uploadImportFile(admin, 'products', AMBIGUOUS_CSV);

  expect((await admin.sendRequest('post', `/imports/${importId}/preview`, DEFAULT_IMPORT_OPTIONS)).status).toBe(404);
});

test('the expiry job deletes an unused upload', async () => {
  const {jobs, database} = server.context;
  const {importId: id} = await uploadImportFile(admin, 'products', AMBIGUOUS_CSV);
  const [scheduledJob] = await jobs.findJobs(EXPIRY_QUEUE, {data: {id}});

  const jobId = await jobs.send(EXPIRY_QUEUE, scheduledJob.data);
  while ((await jobs.findJobs(EXPIRY_QUEUE, {id: jobId}))[0].state !== 'completed') {
    await delay(100);
  }

  expect(await database.imports.count({where: {id}})).toBe(0);
});

test('an unusable file is refused with the error of the parser', async () => {
  expect(await sendImportFile(admin, 'products', 'sku;price')).toMatchObject({
    status: 422,
    body: {code: 'importEmptyFile'},
  });
});

test('a file one byte over the limit is refused', async () => {
  const {body} = await sendImportFile(admin, 'products', Buffer.alloc(20 * 1024 * 1024 + 1, 'a'));

  expect(body.code).toBe('importFileTooLarge');
});

test('an ERP-linked company cannot import', async () => {
  const {body} = await sendImportFile(await server.createCompany({mode: 'erp'}), 'products', AMBIGUOUS_CSV);

  expect(body.code).toBe('importRequiresStandalone');
});
