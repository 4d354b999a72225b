import {LIMITS, PROTOCOL_VERSION_HEADER} from '@trajin/domain';
import {jest} from '@jest/globals';
import {sendRequest} from '../../dev/testing/sendRequest.ts';
import {SignInBrowser} from '../../dev/testing/signInBrowser.ts';
import {startTestServer} from '../../dev/testing/testServer.ts';
import {createLogger} from './logger.ts';

const OVERSIZED_BODY = {text: 'x'.repeat(LIMITS.requestBodyBytes)};

let server, admin;
let logText = '';

beforeAll(async () => {
  const logger = createLogger('debug', {write: line => (logText += line)});
  server = await startTestServer({services: {logger}, variables: {TRUSTED_PROXY_COUNT: '1'}});
  admin = await server.createCompany();
});
afterAll(() => server.stop());
afterEach(() => jest.restoreAllMocks());

test('answers 413 to an oversized body', async () => {
  const {status, body} = await admin.sendRequest('post', '/sync/push', OVERSIZED_BODY);

  expect([status, body.code]).toEqual([413, 'payloadTooLarge']);
});

test('authenticates before it reads the body', async () => {
  expect((await sendRequest('post', `${server.url}/sync/push`, {}, OVERSIZED_BODY)).status).toBe(401);
});

test('authenticates with one query', async () => {
  const query = jest.spyOn(server.context.database.sequelize, 'query');

  await admin.sendRequest('post', '/sync/push', {});

  expect(query).toHaveBeenCalledTimes(1);
});

test('answers 400 to malformed JSON without quoting it', async () => {
  const headers = {...admin.headers, 'Content-Type': 'application/json'};

  const {status, body} = await sendRequest('post', `${server.url}/sync/push`, headers, Buffer.from('{"secret'));

  expect([status, body.message]).toEqual([400, 'request is malformed (entity.parse.failed)']);
});

test('tells an app with an older protocol to update', async () => {
  const {status, body} = await sendRequest('get', `${server.url}/sync/pull`, {
    ...admin.headers,
    [PROTOCOL_VERSION_HEADER]: '0',
  });

  expect([status, body.code]).toEqual([426, 'updateRequired']);
});

test('answers 404 to an unknown route', async () => {
  const {status, body} = await admin.sendRequest('get', '/invoices');

  expect([status, body.code]).toEqual([404, 'notFound']);
});

test('is not ready while PostgreSQL is unreachable', async () => {
  jest.spyOn(server.context.database.sequelize, 'query').mockRejectedValue(new Error('ECONNREFUSED'));

  expect((await sendRequest('get', `${server.url}/ready`)).status).toBe(503);
});

test('advertises https endpoints behind a TLS proxy', async () => {
  const headers = {'X-Forwarded-Proto': 'https', 'X-Forwarded-Host': 'trajin.test'};

  const {body} = await sendRequest('get', `${server.url}/.well-known/openid-configuration`, headers);

  expect(body.token_endpoint).toBe('https://trajin.test/auth/token');
});

describe('an unexpected error', () => {
  beforeEach(() => {
    const error = Object.assign(new Error('disk failure'), {parameters: ['bound-secret']});
    jest.spyOn(server.context.database.sequelize, 'query').mockRejectedValue(error);
  });

  test('is hidden from the client', async () => {
    expect((await admin.sendRequest('get', '/me')).body).toEqual({
      code: 'serverError',
      message: 'Internal server error',
      details: {},
    });
  });

  test('is logged without its query parameters', async () => {
    await admin.sendRequest('get', '/me');

    expect(logText).toContain('disk failure');
    expect(logText).not.toContain('bound-secret');
  });
});

test('logs no address, password, code or token of a sign-up', async () => {
  const email = 'ana@trajin.test';
  const password = 'a logged password';
  const browser = await new SignInBrowser(server.url).startAuthorization();
  await browser.submitForm('sign-up', {name: 'Ana', email, password});
  const code = server.mailer.getLastCode(email);
  await browser.submitForm('verify', {code});
  const {body: tokens} = await browser.exchangeCode();
  await sendRequest('get', `${server.url}/me`, {Authorization: `Bearer ${tokens.access_token}`});

  const secrets = [
    email,
    password,
    `"${code}"`,
    browser.url.searchParams.get('code'),
    tokens.access_token,
    tokens.refresh_token,
  ];

  expect(logText).toContain('/auth/token');
  expect(secrets.filter(secret => logText.includes(secret))).toEqual([]);
});
