import {startTestServer} from '../../../dev/testing/testServer.ts';
import {deleteExpiredRows} from './deleteExpiredRows.ts';

let server, database, admin;

beforeAll(async () => {
  server = await startTestServer();
  database = server.context.database;
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await server.createCompany();
  await database.sequelize.query("UPDATE grants SET created_at = now() - interval '1 year'");
});

test('keeps an old sign-in whose tokens are valid', async () => {
  await deleteExpiredRows(server.context);

  expect((await admin.sendRequest('get', '/me')).status).toBe(200);
});

test('deletes a sign-in whose tokens have all expired', async () => {
  await database.oidcPayloads.update({expiresAt: new Date(0)}, {where: {grantId: admin.tokens.grantId}});

  await deleteExpiredRows(server.context);

  expect(await database.grants.findByPk(admin.tokens.grantId)).toBeNull();
});
