import {createId, INSTALLATION_HEADER, OAUTH_PATHS} from '@trajin/domain';
import {ACCESS_CASES} from '../../dev/access/index.ts';
import {sendRequest} from '../../dev/testing/sendRequest.ts';
import {postOAuthForm} from '../../dev/testing/signInBrowser.ts';
import {startTestServer} from '../../dev/testing/testServer.ts';
import {ROUTES} from './routes.ts';

/** For each caller, the status with which a route of each access level refuses it. */
const REFUSALS = {
  'no token': {account: 401, member: 401, admin: 401},
  'a revoked token': {account: 401, member: 401, admin: 401},
  'a deactivated user': {account: 401, member: 401, admin: 401},
  'a revoked installation': {account: 401, member: 401, admin: 401},
  'an account with no company': {member: 403, admin: 403},
  "another company's installation": {member: 409, admin: 409},
  'a seller': {admin: 403},
};

let server, headersByCaller;

beforeAll(async () => {
  server = await startTestServer();
  const admin = await server.createCompany();
  const signedOutDevice = await server.addDevice(admin.account);
  await postOAuthForm(server.url + OAUTH_PATHS.revocation, {token: signedOutDevice.tokens.refreshToken});
  const deactivatedAdmin = await server.addMember(admin.companyId, {role: 'admin'});
  await admin.sendRequest('patch', `/team/users/${deactivatedAdmin.user.id}`, {active: false});
  const lostDevice = await server.addDevice(admin.account);
  await admin.sendRequest('post', `/installations/${lostDevice.installation.id}/revocation`);
  const {accessToken} = await server.issueTokens((await server.createAccount()).id);

  headersByCaller = {
    'no token': {[INSTALLATION_HEADER]: admin.installation.id},
    'a revoked token': signedOutDevice.headers,
    'a deactivated user': deactivatedAdmin.headers,
    'a revoked installation': lostDevice.headers,
    'an account with no company': {...admin.headers, Authorization: `Bearer ${accessToken}`},
    "another company's installation": {
      ...(await server.createCompany()).headers,
      [INSTALLATION_HEADER]: admin.installation.id,
    },
    'a seller': (await server.addMember(admin.companyId)).headers,
  };
});
afterAll(() => server.stop());

test('every route has an access case in dev/access', () => {
  const routeNames = ROUTES.map(({method, path}) => `${method.toUpperCase()} ${path}`);

  expect(new Set(ACCESS_CASES.map(({route}) => route))).toEqual(new Set(routeNames));
});

describe.each(ACCESS_CASES)('$route', ({route, access, prepareRequest, otherCompanyStatus}) => {
  const [method, routePath] = route.split(' ');
  const sendRequestAs = caller =>
    sendRequest(method, server.url + routePath.replaceAll(/:\w+/g, createId()), headersByCaller[caller]);

  if (access === 'public') {
    test('needs no token', async () => {
      expect((await sendRequestAs('no token')).status).toBe(200);
    });
    return;
  }

  test.each(Object.keys(REFUSALS).filter(caller => REFUSALS[caller][access]))('refuses %s', async caller => {
    expect((await sendRequestAs(caller)).status).toBe(REFUSALS[caller][access]);
  });

  test("serves a company's data to that company only", async () => {
    const admin = await server.createCompany();
    const otherAdmin = await server.createCompany();
    const {path = routePath, body, privateText} = (await prepareRequest?.(admin, server)) ?? {};

    const otherResponse = await otherAdmin.sendRequest(method, path, body);
    // Some rate limits allow one request a second.
    server.clock.advanceTime(1000);
    const ownResponse = await admin.sendRequest(method, path, body);

    expect(otherResponse.status).toBe(otherCompanyStatus);
    expect(ownResponse.status).toBeLessThan(300);
    if (privateText) {
      expect(getText(ownResponse)).toContain(privateText);
      expect(getText(otherResponse)).not.toContain(privateText);
    }
  });
});

function getText({body}) {
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}
