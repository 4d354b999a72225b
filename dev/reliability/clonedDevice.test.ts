import {cp, mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createFileDatabaseService} from '../fakes/nodeDatabase.ts';
import {TEST_TIME} from '../testing/builders.ts';
import {confirmSale} from '../testing/deviceActions.ts';
import {createMemoryKeyValueStore, TestDevice} from '../testing/testDevice.ts';
import {startTestServer} from '../testing/testServer.ts';
import {createSalesSetup} from './salesSetup.ts';

let server, directory, setup, sale, original, clone;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

// The original has one unsent invoice when its files are copied.
beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'trajin-clone-'));
  const storedValues = new Map();
  const createStorage = (name, values) => ({
    database: createFileDatabaseService(join(directory, name)),
    keyValueStore: createMemoryKeyValueStore(values),
    clock: {getCurrentTime: () => TEST_TIME},
  });
  await mkdir(join(directory, 'original'));
  setup = await createSalesSetup(server, createStorage('original', storedValues));
  ({sale, device: original} = setup);
  await confirmSale(original, sale);
  await cp(join(directory, 'original'), join(directory, 'clone'), {recursive: true});
  clone = new TestDevice({serverUrl: server.url, ...createStorage('clone', new Map(storedValues))});
  await clone.runtime.restoreSession();
});
afterEach(async () => {
  await Promise.all([original.runtime.dispose(), clone.runtime.dispose()]);
  await rm(directory, {recursive: true});
});

async function sellAndSync(device) {
  const {number} = await confirmSale(device, sale);
  await device.syncNow();
  return number;
}

test('an invoice that both copies upload is stored once', async () => {
  await original.syncNow();
  await clone.syncNow();

  expect(await setup.listServerNumbers()).toEqual(['A1-2027-000001']);
});

test('a clone that pulls before it sells gets a new sub-series', async () => {
  await sellAndSync(original);

  await clone.syncNow();

  expect(await sellAndSync(clone)).toBe('A2-2027-000001');
});

test('a clone that is ahead of the original gets a new sub-series although its push response is lost', async () => {
  await sellAndSync(original);
  await confirmSale(clone, sale);
  clone.lostResponsePath = '/sync/push';
  await expect(sellAndSync(clone)).rejects.toMatchObject({code: 'offline'});

  await clone.syncNow();

  expect(await sellAndSync(clone)).toBe('A2-2027-000001');
});

describe('after both copies have sold and pushed', () => {
  beforeEach(async () => {
    await sellAndSync(original);
    await sellAndSync(clone);
  });

  test('the server keeps the documents of both', async () => {
    expect(await setup.listServerNumbers()).toEqual(['A1-2027-000001', 'A1-2027-000002', 'A1-2027-000002']);
  });

  test('the admin is alerted to the clone and the repeated number', async () => {
    const kinds = (await setup.listServerRows('alerts')).map(alert => alert.kind);

    expect(kinds).toEqual(expect.arrayContaining(['clonedInstallation', 'duplicateNumber']));
  });

  test('the clone continues in a new sub-series', async () => {
    expect(await sellAndSync(clone)).toBe('A2-2027-000001');
  });
});
