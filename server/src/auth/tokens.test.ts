import {OAUTH_PATHS} from '@trajin/domain';
import {sendRequest} from '../../../dev/testing/sendRequest.ts';
import {postOAuthForm, refreshTokens, SignInBrowser, submitCredentials} from '../../../dev/testing/signInBrowser.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {hashToken} from './hashToken.ts';

let server, account;

beforeAll(async () => {
  server = await startTestServer();
  account = await server.createAccount({email: 'ana@trajin.test'});
});
afterAll(() => server.stop());

function signIn() {
  return submitCredentials(server.url, account);
}

function getProfile(accessToken) {
  return sendRequest('get', `${server.url}/me`, {Authorization: `Bearer ${accessToken}`});
}

async function rotateToken(refreshToken) {
  return (await refreshTokens(server.url, refreshToken)).body.refresh_token;
}

function findStoredToken(token) {
  return server.context.database.oidcPayloads.findOne({where: {idHash: hashToken(token)}});
}

async function expireToken(token) {
  await (await findStoredToken(token)).update({expiresAt: new Date(Date.now() - 1000)});
}

describe('the code flow', () => {
  test('returns an access token that identifies the account', async () => {
    const {body} = await (await signIn()).exchangeCode();

    expect((await getProfile(body.access_token)).body.account.email).toBe('ana@trajin.test');
  });

  test('issues an access token for 15 minutes', async () => {
    const {body} = await (await signIn()).exchangeCode();

    expect(body.expires_in).toBe(900);
  });

  test('issues a refresh token for 14 days', async () => {
    const {body} = await (await signIn()).exchangeCode();

    const {payload} = await findStoredToken(body.refresh_token);
    expect((payload.exp - payload.iat) / 86_400).toBeCloseTo(14);
  });

  test('requires a PKCE challenge', async () => {
    const browser = await new SignInBrowser(server.url).startAuthorization({
      code_challenge: '',
      code_challenge_method: '',
    });

    expect(browser.url.searchParams.get('error')).toBe('invalid_request');
  });

  test('refuses a wrong PKCE verifier', async () => {
    const {body} = await (await signIn()).exchangeCode('x'.repeat(43));

    expect(body.error).toBe('invalid_grant');
  });

  test('accepts a code only once', async () => {
    const browser = await signIn();
    await browser.exchangeCode();

    expect((await browser.exchangeCode()).body.error).toBe('invalid_grant');
  });

  test('does not redirect to an unregistered URI', async () => {
    const browser = await new SignInBrowser(server.url).startAuthorization({redirect_uri: 'es.other.app:/callback'});

    expect([browser.status, browser.url.pathname]).toEqual([400, '/auth/authorize']);
  });

  test('asks for the password again in a browser that has signed in before', async () => {
    const browser = await signIn();

    await browser.startAuthorization({prompt: 'none'});

    expect(browser.url.searchParams.get('error')).toBe('login_required');
  });
});

describe('a refresh', () => {
  test('returns a working access token', async () => {
    const {refreshToken} = await server.issueTokens(account.id);

    const {body} = await refreshTokens(server.url, refreshToken);

    expect((await getProfile(body.access_token)).status).toBe(200);
  });

  test('can be repeated after a lost response', async () => {
    const {refreshToken} = await server.issueTokens(account.id);
    await rotateToken(refreshToken);

    const successor = await rotateToken(refreshToken);

    expect((await refreshTokens(server.url, successor)).status).toBe(200);
  });

  test('keeps the successor valid when a duplicate request arrives late', async () => {
    const {refreshToken} = await server.issueTokens(account.id);
    const successor = await rotateToken(refreshToken);

    await rotateToken(refreshToken);

    expect((await refreshTokens(server.url, successor)).status).toBe(200);
  });

  test('is refused with 401 once the successor has been used', async () => {
    const {refreshToken} = await server.issueTokens(account.id);

    await rotateToken(await rotateToken(refreshToken));

    expect((await refreshTokens(server.url, refreshToken)).status).toBe(401);
  });

  test('is refused with 401 after the token expires', async () => {
    const {refreshToken} = await server.issueTokens(account.id);

    await expireToken(refreshToken);

    expect((await refreshTokens(server.url, refreshToken)).status).toBe(401);
  });
});

test('revoking the refresh token also ends the access token', async () => {
  const {accessToken, refreshToken} = await server.issueTokens(account.id);

  await postOAuthForm(server.url + OAUTH_PATHS.revocation, {token: refreshToken});

  expect((await getProfile(accessToken)).status).toBe(401);
});

test('refuses an expired access token', async () => {
  const {accessToken} = await server.issueTokens(account.id);

  await expireToken(accessToken);

  expect((await getProfile(accessToken)).status).toBe(401);
});

test('refuses a refresh token in place of an access token', async () => {
  const {refreshToken} = await server.issueTokens(account.id);

  expect((await getProfile(refreshToken)).status).toBe(401);
});

test('stores no usable token in the database', async () => {
  const {body} = await (await signIn()).exchangeCode();

  const storedText = JSON.stringify(await server.context.database.oidcPayloads.findAll());

  expect(storedText).not.toContain(body.access_token);
  expect(storedText).not.toContain(body.refresh_token);
});
