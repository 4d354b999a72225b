import {pushInvalidTransaction} from '../../../dev/testing/pushInvalidTransaction.ts';
import {refreshTokens, submitCredentials} from '../../../dev/testing/signInBrowser.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {findRow, findRows} from '../database/syncedRows.ts';

let server, admin, seller, scope;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await server.createCompany();
  seller = await server.addMember(admin.companyId);
  scope = {database: server.context.database, companyId: admin.companyId};
});

const changeUser = (member, change, sender = admin) =>
  sender.sendRequest('patch', `/team/users/${member.user.id}`, change);
const deleteAccount = (member, password = member.account.password) =>
  member.sendRequest('post', '/me/deletion', {password});
const getRefreshStatus = async member => (await refreshTokens(server.url, member.tokens.refreshToken)).status;

function signIn({account}) {
  return submitCredentials(server.url, account);
}

describe('changing a user', () => {
  test('applies a new role to the next request', async () => {
    await changeUser(seller, {role: 'admin'});

    expect((await seller.sendRequest('get', '/installations')).status).toBe(200);
  });

  test('keeps the fields that the request omits', async () => {
    const {body} = await changeUser(seller, {vanWarehouseId: null});

    expect(body).toEqual({...seller.user, vanWarehouseId: null});
  });

  test("refuses another company's van", async () => {
    const {vanWarehouseId} = (await server.createCompany()).user;

    expect((await changeUser(seller, {vanWarehouseId})).status).toBe(404);
  });

  test.each([{role: 'seller'}, {active: false}])('refuses %j for the last admin', async change => {
    expect((await changeUser(admin, change)).body.code).toBe('lastAdmin');
  });

  test('leaves one admin when two step down at once', async () => {
    const secondAdmin = await server.addMember(admin.companyId, {role: 'admin'});

    await Promise.all([admin, secondAdmin].map(member => changeUser(member, {role: 'seller'}, member)));

    expect(await findRows(scope, 'users', {role: 'admin'})).toHaveLength(1);
  });
});

describe('a deactivated user', () => {
  beforeEach(() => changeUser(seller, {active: false}));

  test('cannot refresh', async () => {
    expect(await getRefreshStatus(seller)).toBe(401);
  });

  test('is told so at sign-in', async () => {
    expect((await signIn(seller)).html).toContain('<h1>Your access is deactivated</h1>');
  });

  test('can delete the account on the sign-in pages', async () => {
    await (await signIn(seller)).submitForm('deactivated');

    expect(await scope.database.accounts.findByPk(seller.account.id)).toBeNull();
  });

  test('can sign in after reactivation', async () => {
    await changeUser(seller, {active: true});

    expect((await (await signIn(seller)).exchangeCode()).status).toBe(200);
  });

  test('does not get old tokens back by reactivation', async () => {
    await changeUser(seller, {active: true});

    expect(await getRefreshStatus(seller)).toBe(401);
  });
});

describe('installations', () => {
  test('are listed with their user and last sync', async () => {
    server.clock.setTime('2027-01-08T09:00:00.000Z');
    await seller.sendRequest('get', '/sync/pull');

    expect((await admin.sendRequest('get', '/installations')).body).toMatchObject([
      {subSeries: 'A1', userName: 'Marta Ruiz', lastSyncAt: null},
      {subSeries: 'A2', userName: 'Javier Soto', lastSyncAt: '2027-01-08T09:00:00.000Z'},
    ]);
  });

  test("revoking one ends its sign-in and keeps the user's other tablet", async () => {
    const otherTablet = await server.addDevice(seller.account);

    await admin.sendRequest('post', `/installations/${seller.installation.id}/revocation`);

    expect([await getRefreshStatus(seller), await getRefreshStatus(otherTablet)]).toEqual([401, 200]);
  });

  test('revoking one does not affect another company that has the same installation ID', async () => {
    const otherAdmin = await server.createCompany();
    const {id} = seller.installation;
    await otherAdmin.sendRequest('post', '/installations', {id, deviceName: 'Tablet', assigned: null});

    await otherAdmin.sendRequest('post', `/installations/${id}/revocation`);

    expect((await seller.sendRequest('get', '/sync/pull')).status).toBe(200);
  });
});

test('an admin can read a quarantined item as the device sent it', async () => {
  const itemId = await pushInvalidTransaction(seller);

  const {body} = await admin.sendRequest('get', `/sync/quarantine/${itemId}`);

  expect(body).toMatchObject({userName: 'Javier Soto', subSeries: 'A2', payload: '{"payment":{"amount":"ten"}}'});
});

describe('deleting an account', () => {
  test('needs its password', async () => {
    expect((await deleteAccount(seller, 'wrong')).body.code).toBe('wrongCredentials');
  });

  test('ends its sign-ins', async () => {
    await deleteAccount(seller);

    expect(await getRefreshStatus(seller)).toBe(401);
  });

  test('erases the address and keeps the name that documents refer to', async () => {
    await deleteAccount(seller);

    expect(await findRow(scope, 'users', seller.user.id)).toMatchObject({
      email: null,
      name: 'Javier Soto',
      active: false,
    });
  });

  test('cannot be undone by reactivating the user', async () => {
    await deleteAccount(seller);

    expect((await changeUser(seller, {active: true})).status).toBe(404);
  });

  test('is refused for the last admin while other users are active', async () => {
    expect((await deleteAccount(admin)).body.code).toBe('lastAdmin');
  });

  test('is possible for a sole trader, whose company stays stored', async () => {
    await changeUser(seller, {active: false});

    expect((await deleteAccount(admin)).status).toBe(204);
    expect(await findRows(scope, 'companies')).toHaveLength(1);
  });
});
