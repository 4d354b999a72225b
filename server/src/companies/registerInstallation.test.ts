import {createId, INSTALLATION_HEADER} from '@trajin/domain';
import {sendRequest} from '../../../dev/testing/sendRequest.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';

let server, admin;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await server.createCompany();
});

async function postInstallation(id = createId(), assigned = null) {
  return (await admin.sendRequest('post', '/installations', {id, deviceName: 'Tablet', assigned})).body.installation;
}

async function createRevokedInstallation() {
  const {installation} = await server.addDevice(admin.account);
  await admin.sendRequest('post', `/installations/${installation.id}/revocation`);
  return installation;
}

function pullWithHeaders(headers) {
  return sendRequest('get', `${server.url}/sync/pull`, {...admin.headers, ...headers});
}

test('gives concurrent registrations different sub-series', async () => {
  const installations = await Promise.all([postInstallation(), postInstallation(), postInstallation()]);

  expect(installations.map(({subSeries}) => subSeries).sort()).toEqual(['A2', 'A3', 'A4']);
});

test('returns the same installation for the same ID', async () => {
  expect(await postInstallation(admin.installation.id)).toEqual(admin.installation);
});

test('replaces a revoked installation', async () => {
  const revoked = await createRevokedInstallation();

  const installation = await postInstallation(revoked.id, revoked);

  expect(installation.id).not.toBe(revoked.id);
  expect(installation.subSeries).toBe('A3');
});

test('returns the same replacement after a lost response', async () => {
  const revoked = await createRevokedInstallation();
  await postInstallation(revoked.id, revoked);

  expect((await postInstallation(revoked.id, revoked)).subSeries).toBe('A3');
});

test('replaces an installation of the other environment', async () => {
  const {id} = admin.installation;
  await server.context.database.installations.update({environment: 'production'}, {where: {id}});

  expect(await postInstallation(id)).toMatchObject({subSeries: 'A2', environment: 'test'});
});

test.each([
  ['another installation holds', {number: 1, subSeries: 'A1'}],
  ['is above the counter', {number: 50, subSeries: 'A50'}],
  ['differs from its sub-series', {number: 5, subSeries: 'A1'}],
])('does not reinstate a number that %s', async (_reason, assigned) => {
  const where = {companyId: admin.companyId};
  await server.context.database.companyVersions.update({lastInstallationNumber: 10}, {where});
  const id = createId();

  const installation = await postInstallation(id, assigned);

  expect(installation.id).not.toBe(id);
  expect(installation.subSeries).toBe('A11');
});

test('answers 409 until the sign-in has registered the installation', async () => {
  const {accessToken} = await server.issueTokens(admin.account.id);

  const {status, body} = await pullWithHeaders({Authorization: `Bearer ${accessToken}`});

  expect([status, body.code]).toEqual([409, 'installationUnknown']);
});

test('answers 409 to an installation of the other environment', async () => {
  await server.context.database.installations.update({environment: 'production'}, {where: {id: admin.installation.id}});

  expect((await admin.sendRequest('get', '/sync/pull')).status).toBe(409);
});

test('answers 401 to a valid token that names a revoked installation', async () => {
  const {id} = await createRevokedInstallation();

  expect((await pullWithHeaders({[INSTALLATION_HEADER]: id})).status).toBe(401);
});

test('answers 400 to an installation header that is not an ID', async () => {
  const {status, body} = await pullWithHeaders({[INSTALLATION_HEADER]: 'A1'});

  expect([status, body.details.field]).toEqual([400, 'Trajin-Installation']);
});
