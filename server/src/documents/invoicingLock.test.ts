import {startTestServer} from '../../../dev/testing/testServer.ts';

let server, admin, otherAdmin;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  admin = await server.createCompany();
  otherAdmin = await server.addMember(admin.companyId, {role: 'admin'});
});

const acquireLock = async member => (await member.sendRequest('put', '/invoicing-lock')).status;
const releaseLock = member => member.sendRequest('delete', '/invoicing-lock');

test('grants one of two simultaneous requests', async () => {
  expect((await Promise.all([acquireLock(admin), acquireLock(otherAdmin)])).sort()).toEqual([204, 422]);
});

test('lets the holder acquire the lock again', async () => {
  await acquireLock(admin);

  expect(await acquireLock(admin)).toBe(204);
});

test('grants a released lock', async () => {
  await acquireLock(admin);

  await releaseLock(admin);

  expect(await acquireLock(otherAdmin)).toBe(204);
});

test('ignores a release by another installation', async () => {
  await acquireLock(admin);

  await releaseLock(otherAdmin);

  expect(await acquireLock(otherAdmin)).toBe(422);
});

test('grants a lock that was acquired five minutes ago', async () => {
  await acquireLock(admin);

  server.clock.advanceTime(300_000);

  expect(await acquireLock(otherAdmin)).toBe(204);
});
