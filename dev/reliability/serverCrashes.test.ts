import {fork} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import pg from 'pg';
import {createLogger} from '../../server/src/logger.ts';
import {AUTHORITY_CERTIFICATE} from '../aeat/certificates.ts';
import {listSubmittedIds} from '../aeat/submissionSetup.ts';
import {startDevServer} from '../server/startDevServer.ts';
import {confirmSale} from '../testing/deviceActions.ts';
import {startPrivateCluster} from './postgresTools.ts';
import {createSalesSetup} from './salesSetup.ts';

const children = [];
/** `observer` arranges and reads data. Devices talk only to the server processes. */
let cluster, observer;

beforeAll(async () => {
  cluster = await startPrivateCluster();
  observer = await startDevServer({
    databaseUrl: cluster.databaseUrl,
    runsWorkers: false,
    services: {logger: createLogger('silent')},
  });
});
afterEach(() => children.splice(0).forEach(child => child.kill('SIGKILL')));
afterAll(async () => {
  await observer?.stop();
  await cluster.remove();
});

async function startServerProcess(port = '0') {
  const path = fileURLToPath(new URL('serverProcess.ts', import.meta.url));
  const child = fork(path, [cluster.databaseUrl, port], {execArgv: [], serialization: 'advanced'});
  children.push(child);
  const [url] = await once(child, 'message');
  return {child, url};
}

/** Returns once the push has written its receipt and its invoice, and waits for a lock to write its stock move. */
async function startBlockedPush(device) {
  const lockHolder = new pg.Client(cluster.databaseUrl);
  // One test stops PostgreSQL under this connection.
  lockHolder.on('error', () => {});
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE stock_moves');
  const syncErrorCode = device.syncNow().catch(error => error.code);
  while ((await lockHolder.query('SELECT FROM pg_locks WHERE NOT granted')).rowCount === 0) {
    await sleep(10);
  }
  return {syncErrorCode, releaseLock: () => lockHolder.end()};
}

async function countServerRows({listServerRows}) {
  return {
    documentCount: (await listServerRows('documents')).length,
    recordCount: (await listServerRows('invoiceRecords')).length,
    stock: (await listServerRows('stockLevels')).map(level => level.qty),
  };
}

test('a push that SIGKILL interrupts is stored once after the server restarts', async () => {
  const {child, url} = await startServerProcess();
  const setup = await createSalesSetup(observer, {serverUrl: url});
  await confirmSale(setup.device, setup.sale);
  const {syncErrorCode, releaseLock} = await startBlockedPush(setup.device);

  child.kill('SIGKILL');
  expect(await syncErrorCode).toBe('offline');
  await releaseLock();
  await startServerProcess(new URL(url).port);
  await setup.device.syncNow();

  expect(await countServerRows(setup)).toEqual({documentCount: 1, recordCount: 1, stock: ['-1']});
});

test('a PostgreSQL crash loses neither a committed push nor the one that it interrupts', async () => {
  const {url} = await startServerProcess();
  const setup = await createSalesSetup(observer, {serverUrl: url});
  await confirmSale(setup.device, setup.sale);
  await setup.device.syncNow();
  await confirmSale(setup.device, setup.sale);
  const {syncErrorCode} = await startBlockedPush(setup.device);

  await cluster.crash();
  await cluster.start();
  expect(await syncErrorCode).toBe('serverUnavailable');
  await setup.device.syncNow();

  expect(await countServerRows(setup)).toEqual({documentCount: 2, recordCount: 2, stock: ['-2']});
});

test('two server processes that submit together send a record to AEAT once', async () => {
  const processes = await Promise.all([startServerProcess(), startServerProcess()]);
  const {companyId, device, sale, listServerRows} = await createSalesSetup(observer, {serverUrl: processes[0].url});
  const {issuer} = await confirmSale(device, sale);
  await device.syncNow();
  const {aeat} = observer;
  const certificate = aeat.settings.findDefaultCertificate(companyId, issuer.taxId);
  const submissions = processes.map(({child}) => once(child, 'message'));
  // AEAT answers the first process only after the other has finished.
  aeat.disruptions.push({kind: 'delay', until: Promise.race(submissions)});

  processes.forEach(({child}) => child.send({companyId, origin: aeat.origin, ca: AUTHORITY_CERTIFICATE, certificate}));
  await Promise.all(submissions);

  const [record] = await listServerRows('invoiceRecords');
  expect(listSubmittedIds(observer)).toEqual([[record.id]]);
  expect(record.submitStatus).toBe('accepted');
});
