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
  admin = await server.createCompany();
});

/** Returns the company's installations to the state in which only A1 existed, then marks the restore. */
async function restoreBackup(instant = '2027-01-02T00:00:00Z') {
  const {database} = server.context;
  const {companyId, epoch} = admin;
  await database.sequelize.query('DELETE FROM installations WHERE number > 1');
  await database.companyVersions.update({epoch, lastInstallationNumber: 1}, {where: {companyId}});
  await markRestored(database, new Date(instant));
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

  expect((await registerAfterSignIn()).installation.subSeries).toBe('A2441');
});

test('issues no sub-series again when the same backup is restored twice', async () => {
  await restoreBackup('2027-01-02T00:00:00Z');
  const first = await registerAfterSignIn();

  await restoreBackup('2027-01-02T00:10:00Z');
  const second = await registerAfterSignIn();

  expect([first.installation.subSeries, second.installation.subSeries]).toEqual(['A2441', 'A2451']);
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
  await expect(restoreBackup('1970-01-01T00:00:00Z')).rejects.toThrow('The system time must be after');
});
