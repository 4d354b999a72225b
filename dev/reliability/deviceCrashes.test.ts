import {fork} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {createFileDatabaseService} from '../fakes/nodeDatabase.ts';
import {buildSaleContent, confirmSale} from '../testing/deviceActions.ts';
import {createMemoryKeyValueStore} from '../testing/testDevice.ts';
import {startTestServer} from '../testing/testServer.ts';
import {createSalesSetup} from './salesSetup.ts';

let server, setup, directory, storedValues, connection;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'trajin-device-'));
  storedValues = new Map();
  const openConnection = async name => (connection = await createFileDatabaseService(directory).openConnection(name));
  setup = await createSalesSetup(server, {
    database: {openConnection},
    keyValueStore: createMemoryKeyValueStore(storedValues),
  });
});
afterEach(async () => {
  await setup.device.runtime.dispose();
  await rm(directory, {recursive: true});
});

/** Returns the signal that ended the process; null if Confirm finished within `writeCount` writes. */
async function confirmInProcess(content, writeCount) {
  const child = fork(
    fileURLToPath(new URL('deviceProcess.ts', import.meta.url)),
    [JSON.stringify({directory, storedValues: [...storedValues], content, writeCount})],
    {execArgv: ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON']},
  );
  const [, signal] = await once(child, 'exit');
  return signal;
}

async function summarizeServerRows() {
  return {
    numbers: await setup.listServerNumbers(),
    chainIndexes: (await setup.listServerRows('invoiceRecords')).map(record => record.chainIndex).sort(),
    stock: (await setup.listServerRows('stockLevels')).map(level => level.qty),
  };
}

test('R3: SIGKILL after each write of Confirm leaves whole invoices with consecutive numbers', async () => {
  const {device, sale} = setup;
  let signal = 'SIGKILL';
  for (let writeCount = 1; signal === 'SIGKILL'; writeCount++) {
    const content = await buildSaleContent(device, sale);
    await device.runtime.dispose();
    signal = await confirmInProcess(content, writeCount);
    await device.restartApp();
  }

  await confirmSale(device, sale);
  await device.syncNow();

  // The process that was killed after COMMIT, the one that finished, and the last sale.
  expect(await summarizeServerRows()).toEqual({
    numbers: [expect.stringMatching(/-000001$/), expect.stringMatching(/-000002$/), expect.stringMatching(/-000003$/)],
    chainIndexes: [1, 2, 3],
    stock: ['-3'],
  });
}, 180_000);

describe('when the storage fills up', () => {
  let invoiceCount, error;

  beforeEach(async () => {
    // SQLite raises the limit to the current size, and then reports SQLITE_FULL as it does for a full disk.
    await connection.execute('PRAGMA max_page_count = 1');
    invoiceCount = 0;
    error = null;
    while (!error) {
      try {
        await confirmSale(setup.device, setup.sale);
        invoiceCount += 1;
      } catch (confirmError) {
        error = confirmError;
      }
    }
  });

  test('Confirm fails with the code storageFull', () => {
    expect(error.code).toBe('storageFull');
  });

  test('the failed Confirm uses no number and leaves nothing to sync', async () => {
    await connection.execute('PRAGMA max_page_count = 1000000');

    const invoice = await confirmSale(setup.device, setup.sale);
    await setup.device.syncNow();

    expect(invoice.sequence).toBe(invoiceCount + 1);
    expect(await setup.listServerNumbers()).toHaveLength(invoiceCount + 1);
  });
});
