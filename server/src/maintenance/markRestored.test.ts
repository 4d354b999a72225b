import {createId} from '@trajin/domain';
import {sendRequest} from '../../../dev/testing/sendRequest.ts';
import {refreshTokens} from '../../../dev/testing/signInBrowser.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {markRestored} from './markRestored.ts';

let server, admin;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.setTime('2027-01-02T00:00:00Z');
  admin = await server.createCompany();
});

/** Returns the company's installations to the state in which only A1 existed, then marks the restore. */
async function restoreBackup() {
  const {database} = server.context;
  const {companyId, epoch} = admin;
  await database.sequelize.query('DELETE FROM installations WHERE number > 1');
  await database.companyVersions.update({epoch, lastInstallationNumber: 1}, {where: {companyId}});
  await markRestored(database, server.clock.getCurrentTime());
}

async function registerAfterSignIn(id = createId(), assigned = null) {
  const {accessToken} = await server.issueTokens(admin.account.id);
  const headers = {Authorization: `Bearer ${accessToken}`};
  return (await sendRequest('post', `${server.url}/installations`, headers, {id, deviceName: 'Tablet', assigned})).body;
}

test('changes the epoch', async () => {
  await restoreBackup();

  expect((await registerAfterSignIn(admin.installation.id)).epoch).not.toBe(admin.epoch);
});

test('skips the installation numbers that the lost data may have held', async () => {
  await restoreBackup();
  server.clock.advanceTime(60_000);

  expect((await registerAfterSignIn()).installation.subSeries).toBe('A2441');
});

test('postpones a registration whose number a second restore would not skip', async () => {
  await restoreBackup();

  expect((await registerAfterSignIn()).code).toBe('rateLimited');
});

test('issues no sub-series again when the same backup is restored right after a registration', async () => {
  await restoreBackup();
  server.clock.advanceTime(60_000);
  const first = await registerAfterSignIn();

  await restoreBackup();
  server.clock.advanceTime(60_000);
  const second = await registerAfterSignIn();

  expect([first.installation.subSeries, second.installation.subSeries]).toEqual(['A2441', 'A2442']);
});

test('lets a tablet that registered after the backup keep its sub-series', async () => {
  const {installation} = await registerAfterSignIn();
  await restoreBackup();

  const response = await registerAfterSignIn(installation.id, installation);

  expect(response.installation).toEqual({id: installation.id, number: 2, subSeries: 'A2', environment: 'test'});
});

test('ends every sign-in that the backup holds', async () => {
  await restoreBackup();

  expect((await admin.sendRequest('get', '/me')).status).toBe(401);
  expect((await refreshTokens(server.url, admin.tokens.refreshToken)).status).toBe(401);
});

test('refuses to run with a system time that cannot be right', async () => {
  server.clock.setTime('1970-01-01T00:00:00Z');

  await expect(restoreBackup()).rejects.toThrow('The system time must be after');
});
