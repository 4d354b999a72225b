import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {findRows} from '../../server/src/database/syncedRows.ts';
import {startDevServer} from '../server/startDevServer.ts';
import {issueTestTokens} from '../server/testAccounts.ts';
import {confirmSale, payInvoice} from '../testing/deviceActions.ts';
import {createTestDatabase} from '../testing/testDatabase.ts';
import {runPostgresTool} from './postgresTools.ts';
import {createSalesSetup} from './salesSetup.ts';

let lostDatabase, restoredDatabase, directory, server;

beforeAll(async () => {
  lostDatabase = await createTestDatabase();
  restoredDatabase = await createTestDatabase();
  directory = await mkdtemp(join(tmpdir(), 'trajin-backup-'));
  server = await startDevServer({databaseUrl: lostDatabase.databaseUrl, runsWorkers: false});
});
afterAll(async () => {
  await server.stop();
  await Promise.all([lostDatabase.dropDatabase(), restoredDatabase.dropDatabase(), rm(directory, {recursive: true})]);
});

/** Steps 1 to 4 of docs/deployment.md. */
async function restoreServer(dumpPath) {
  const {databaseUrl} = restoredDatabase;
  await server.stop();
  await runPostgresTool('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`, dumpPath]);
  await promisify(execFile)(process.execPath, ['server/src/maintenance/markRestoredCommand.ts'], {
    env: {DATABASE_URL: databaseUrl},
  });
  server = await startDevServer({databaseUrl, port: Number(new URL(server.url).port), runsWorkers: false});
}

test('after the documented restore, a device resends what the backup lacks and nothing counts twice', async () => {
  const {companyId, adminId, device, sale} = await createSalesSetup(server);
  const dumpPath = join(directory, 'trajin.dump');
  const firstInvoice = await confirmSale(device, sale);
  await device.syncNow();
  await runPostgresTool('pg_dump', ['--format=custom', `--file=${dumpPath}`, lostDatabase.databaseUrl]);
  await confirmSale(device, sale);
  await payInvoice(device, firstInvoice);
  await device.syncNow();

  await restoreServer(dumpPath);
  await device.signIn(await issueTestTokens(server.context, adminId));

  const scope = {database: server.context.database, companyId};
  expect(await findRows(scope, 'documentStates', {}, {order: ['id']})).toMatchObject([
    {openTotal: '0.00'},
    {openTotal: '12.10'},
  ]);
  expect(await findRows(scope, 'stockLevels')).toMatchObject([{qty: '-2'}]);
});
