import {TEST_COMPANY_SETUP} from '../../../dev/server/testAccounts.ts';
import {sendRequest} from '../../../dev/testing/sendRequest.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {findRows} from '../database/syncedRows.ts';

let server, headers;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  const {accessToken} = await server.issueTokens((await server.createAccount()).id);
  headers = {Authorization: `Bearer ${accessToken}`};
});

function postCompany(setup = {}) {
  return sendRequest('post', `${server.url}/companies`, headers, {...TEST_COMPANY_SETUP, ...setup});
}

test('makes the creator an admin', async () => {
  const {body} = await postCompany({name: 'Aguas del Sur'});

  expect(body.membership).toMatchObject({company: {name: 'Aguas del Sur'}, user: {role: 'admin', active: true}});
});

test("creates the central warehouse and the creator's van", async () => {
  const {company, user} = (await postCompany({language: 'en'})).body.membership;

  const scope = {database: server.context.database, companyId: company.id};
  expect(await findRows(scope, 'warehouses', {}, {order: ['kind']})).toMatchObject([
    {kind: 'central', name: 'Central warehouse'},
    {kind: 'van', name: 'Van 1', id: user.vanWarehouseId},
  ]);
});

test('takes the time zone from the territory', async () => {
  const {body} = await postCompany({territory: 'canaryIslands', defaultVat: '7'});

  expect(body.membership.company.timeZone).toBe('Atlantic/Canary');
});

test('creates one company when the request arrives twice at once', async () => {
  const [first, second] = await Promise.all([postCompany(), postCompany()]);

  expect(second.body.membership.company.id).toBe(first.body.membership.company.id);
});

test('names the invalid field', async () => {
  const {status, body} = await postCompany({taxId: '123'});

  expect([status, body.details]).toEqual([400, {field: 'taxId', reason: 'invalidTaxId'}]);
});
