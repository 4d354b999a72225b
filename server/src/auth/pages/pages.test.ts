import {createId} from '@trajin/domain';
import {startDevServer} from '../../../../dev/server/startDevServer.ts';
import {sendRequest} from '../../../../dev/testing/sendRequest.ts';
import {refreshTokens, SignInBrowser} from '../../../../dev/testing/signInBrowser.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {createLogger} from '../../logger.ts';

const MINUTE_MS = 60_000;
const APP_PROTOCOL = 'es.trajin.app:';
const password = 'a new password';

let server, email;

beforeAll(async () => {
  server = await startTestServer({services: {logger: createLogger('silent')}});
});
afterAll(() => server.stop());
beforeEach(() => {
  email = `${createId()}@trajin.test`;
  server.mailer.isDown = false;
});

async function submitFirstForm(pageName, fields, serverUrl = server.url) {
  const browser = await new SignInBrowser(serverUrl).startAuthorization();
  await browser.submitForm(pageName, fields);
  return browser;
}

const startSignUp = () => submitFirstForm('sign-up', {name: 'Ana', email, password});

/** Removes the interaction ID, which differs between any two sign-ins. */
const getComparablePage = ({status, html}) => [status, html.replaceAll(/pages\/[\w-]+/g, '')];

describe('sign-in', () => {
  test.each([
    ['en-GB', '<h1>Sign in</h1>'],
    ['es', '<h1>Iniciar sesión</h1>'],
    ['fr', '<h1>Iniciar sesión</h1>'],
  ])('with ui_locales %s shows %s', async (locale, heading) => {
    const browser = await new SignInBrowser(server.url).startAuthorization({ui_locales: locale});

    expect(browser.html).toContain(heading);
  });

  test('ignores letter case and spaces in the address', async () => {
    const account = await server.createAccount({email});

    const browser = await submitFirstForm('sign-in', {...account, email: ` ${email.toUpperCase()} `});

    expect(browser.url.protocol).toBe(APP_PROTOCOL);
  });

  test('refuses a wrong password', async () => {
    await server.createAccount({email});

    const browser = await submitFirstForm('sign-in', {email, password: 'wrong'});

    expect(browser.html).toContain('The email or the password is not correct.');
  });

  test('cannot be skipped by resuming the authorization', async () => {
    const browser = await startSignUp();

    await browser.loadUrl(new URL(browser.url.href.replace('/pages/', '/authorize/').replace('/verify', '')));

    expect(browser.html).toContain('<h1>Sign in</h1>');
  });

  test('counts wrong passwords across server processes', async () => {
    const account = await server.createAccount({email});
    const secondServer = await startDevServer({databaseUrl: server.databaseUrl, runsWorkers: false});
    await Promise.all(Array.from({length: 10}, () => submitFirstForm('sign-in', {email, password: 'wrong'})));

    const browser = await submitFirstForm('sign-in', account, secondServer.url).finally(secondServer.stop);

    expect(browser.status).toBe(429);
  });

  test('explains that a page without its cookie has expired', async () => {
    const {url} = await new SignInBrowser(server.url).startAuthorization();

    const {body} = await sendRequest('get', url.href, {'Accept-Language': 'en'});

    expect(String(body)).toContain('This page has expired.');
  });
});

test.each(['sign-in', 'sign-up', 'forgot'])('%s does not reveal whether an address has an account', async pageName => {
  const pageWithoutAccount = await submitFirstForm(pageName, {name: 'Ana', email, password});
  await server.createAccount({email});

  const pageWithAccount = await submitFirstForm(pageName, {name: 'Ana', email, password});

  expect(getComparablePage(pageWithAccount)).toEqual(getComparablePage(pageWithoutAccount));
});

describe('sign-up', () => {
  test('creates an account with no company once the emailed code is entered', async () => {
    const browser = await startSignUp();

    await browser.submitForm('verify', {code: server.mailer.getLastCode(email)});

    const {body: tokens} = await browser.exchangeCode();
    const {body: profile} = await sendRequest('get', `${server.url}/me`, {
      Authorization: `Bearer ${tokens.access_token}`,
    });
    expect(profile).toMatchObject({account: {name: 'Ana', email}, membership: null});
  });

  test('does not allow a sign-in before the address is verified', async () => {
    await startSignUp();

    expect((await submitFirstForm('sign-in', {email, password})).status).toBe(422);
  });

  test('emails no code to an address that has an account', async () => {
    await server.createAccount({email});

    await startSignUp();

    expect(server.mailer.messages.at(-1).subject).toBe('You already have a Trajín account');
    expect(server.mailer.getLastCode(email)).toBeNull();
  });

  test('shows an error for each invalid field', async () => {
    const {html} = await submitFirstForm('sign-up', {name: ' ', email: 'ana', password: 'short'});

    expect([...html.matchAll(/role="alert">(.*?)</g)].map(match => match[1])).toEqual([
      'Fill in this field.',
      'Enter an address such as name@company.com.',
      'Use at least 8 characters.',
    ]);
  });

  test('keeps a typed name as text', async () => {
    const {html} = await submitFirstForm('sign-up', {name: '"><b>Ana', email, password: ''});

    expect(html).toContain('value="&quot;&gt;&lt;b&gt;Ana"');
  });

  test('refuses a code after 15 minutes', async () => {
    const browser = await startSignUp();
    server.clock.advanceTime(15 * MINUTE_MS);

    await browser.submitForm('verify', {code: server.mailer.getLastCode(email)});

    expect(browser.html).toContain('That code has expired.');
  });

  test('refuses the correct code after five wrong ones', async () => {
    const browser = await startSignUp();
    for (let attempt = 0; attempt < 5; attempt++) {
      await browser.submitForm('verify', {code: 'wrong'});
    }

    await browser.submitForm('verify', {code: server.mailer.getLastCode(email)});

    expect(browser.status).toBe(429);
  });

  test('accepts a resent code', async () => {
    const browser = await startSignUp();
    await browser.submitForm('verify', {resend: 'true'});

    await browser.submitForm('verify', {code: server.mailer.getLastCode(email)});

    expect(browser.url.protocol).toBe(APP_PROTOCOL);
  });

  test('sends at most five emails an hour to one address', async () => {
    const browser = await startSignUp();

    for (let attempt = 0; attempt < 7; attempt++) {
      await browser.submitForm('verify', {resend: 'true'});
    }

    expect(server.mailer.messages.filter(({to}) => to === email)).toHaveLength(5);
  });

  test('reports that the email could not be sent', async () => {
    server.mailer.isDown = true;

    expect((await startSignUp()).html).toContain('We could not send the email.');
  });
});

describe('a password reset', () => {
  async function resetPassword(getCode = () => server.mailer.getLastCode(email)) {
    const browser = await submitFirstForm('forgot', {email});
    await browser.submitForm('reset', {code: getCode(), password});
  }

  test('replaces the password', async () => {
    const account = await server.createAccount({email});

    await resetPassword();

    expect((await submitFirstForm('sign-in', {email, password})).url.protocol).toBe(APP_PROTOCOL);
    expect((await submitFirstForm('sign-in', account)).status).toBe(422);
  });

  test('ends earlier sign-ins', async () => {
    const {refreshToken} = await server.issueTokens((await server.createAccount({email})).id);

    await resetPassword();

    expect((await refreshTokens(server.url, refreshToken)).status).toBe(401);
  });

  test('changes nothing with a wrong code', async () => {
    const account = await server.createAccount({email});

    await resetPassword(() => 'wrong');

    expect((await submitFirstForm('sign-in', account)).url.protocol).toBe(APP_PROTOCOL);
  });
});
