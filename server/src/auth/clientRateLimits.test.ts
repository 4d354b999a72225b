import {createId} from '@trajin/domain';
import {SignInBrowser} from '../../../dev/testing/signInBrowser.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';

let server;

beforeAll(async () => {
  server = await startTestServer({variables: {TRUSTED_PROXY_COUNT: '1'}});
});
afterAll(() => server.stop());
beforeEach(() => server.context.database.sequelize.query('DELETE FROM rate_limits'));

/** Each attempt uses a new email address, so only the limits on the client's address apply. */
async function requestPageStatus(pageName, forwardedFor) {
  const browser = await new SignInBrowser(server.url, {'X-Forwarded-For': forwardedFor}).startAuthorization();
  if (pageName) {
    await browser.submitForm(pageName, {email: `${createId()}@trajin.test`, password: 'wrong'});
  }
  return browser.status;
}

async function recordAttempts(pageName, forwardedFor, attemptCount) {
  await requestPageStatus(pageName, forwardedFor);
  await server.context.database.sequelize.query('UPDATE rate_limits SET attempt_count = $1', {bind: [attemptCount]});
}

describe.each([
  ['wrong passwords', 'sign-in', 100],
  ['emailed codes', 'forgot', 100],
  ['authorization requests', null, 1000],
])('%s', (_name, pageName, limit) => {
  test(`are limited to ${limit} per IP address`, async () => {
    await recordAttempts(pageName, '192.0.2.1', limit - 1);

    expect(await requestPageStatus(pageName, '192.0.2.1')).not.toBe(429);
    expect(await requestPageStatus(pageName, '192.0.2.1')).toBe(429);
  });

  test('from another IP address are counted apart', async () => {
    await recordAttempts(pageName, '192.0.2.1', limit);

    expect(await requestPageStatus(pageName, '192.0.2.2')).not.toBe(429);
  });
});

test('the addresses of one IPv6 subnet share a limit', async () => {
  await recordAttempts('forgot', '2001:db8::1', 100);

  expect(await requestPageStatus('forgot', '2001:db8::2')).toBe(429);
});

test('only the address that the trusted proxy appended counts', async () => {
  await recordAttempts('forgot', '192.0.2.1', 100);

  expect(await requestPageStatus('forgot', '192.0.2.99, 192.0.2.1')).toBe(429);
});
