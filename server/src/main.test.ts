import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';
import {createTestDatabase} from '../../dev/testing/testDatabase.ts';
import {startTestServer} from '../../dev/testing/testServer.ts';

const processes = [];
let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(() => processes.splice(0).forEach(child => child.kill('SIGKILL')));
afterAll(() => database.dropDatabase());

function spawnEntryPoint(path, variables = {}) {
  const env = {
    TRAJIN_ENVIRONMENT: 'test',
    DATABASE_URL: database.databaseUrl,
    PUBLIC_URL: 'http://127.0.0.1:0',
    HOST: '127.0.0.1',
    PORT: '0',
    SECRET_KEY: 'ab'.repeat(32),
    SMTP_URL: 'smtp://mail.trajin.test',
    MAIL_FROM: 'no-reply@trajin.test',
    ...variables,
  };
  const child = spawn(process.execPath, [fileURLToPath(new URL(path, import.meta.url))], {env});
  processes.push(child);
  return child;
}

async function startServerProcess() {
  const child = spawnEntryPoint('main.ts');
  for await (const line of createInterface(child.stdout)) {
    if (line.includes('Server started')) {
      return {child, url: JSON.parse(line).url};
    }
  }
  throw new Error(await text(child.stderr));
}

test('two processes start together on an empty database', async () => {
  const servers = await Promise.all([startServerProcess(), startServerProcess()]);

  const responses = await Promise.all(servers.map(({url}) => fetch(`${url}/ready`)));

  expect(responses.map(({status}) => status)).toEqual([200, 200]);
});

test('exits with code 0 on SIGTERM', async () => {
  const {child} = await startServerProcess();

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('refuses to start without a secret key', async () => {
  const child = spawnEntryPoint('main.ts', {SECRET_KEY: ''});

  const [errorText, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect([exitCode, errorText]).toEqual([1, expect.stringContaining('SECRET_KEY is required')]);
});

test('mark-restored reports how many companies it marked', async () => {
  const child = spawnEntryPoint('maintenance/markRestoredCommand.ts');

  expect(await text(child.stdout)).toContain('Companies marked as restored: 0.');
});

test('a running request finishes while the server stops', async () => {
  const searchStart = Promise.withResolvers();
  const searchResult = Promise.withResolvers();
  const searchAddress = () => {
    searchStart.resolve();
    return searchResult.promise;
  };
  const server = await startTestServer({services: {geocoder: {searchAddress}}});
  const response = (await server.createCompany()).sendRequest('get', '/geo/address?q=Madrid');
  await searchStart.promise;

  const stopped = server.stop();
  searchResult.resolve([]);
  await stopped;

  expect((await response).status).toBe(200);
});
