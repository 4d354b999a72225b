// Drives the sign-in pages over HTTP, as the system browser and the app would.
import {hash, randomBytes} from 'node:crypto';
import {OAUTH_CLIENT, OAUTH_PATHS} from '@trajin/domain';
import {sendRequest, type TestResponse} from './sendRequest.ts';

type Fields = Record<string, string>;

export function postOAuthForm(url: string, fields: Fields): Promise<TestResponse> {
  return sendRequest('post', url, {}, new URLSearchParams({client_id: OAUTH_CLIENT.clientId, ...fields}));
}

export function refreshTokens(serverUrl: string, refreshToken: string): Promise<TestResponse> {
  return postOAuthForm(serverUrl + OAUTH_PATHS.refresh, {grant_type: 'refresh_token', refresh_token: refreshToken});
}

export class SignInBrowser {
  /** The address of the current page, or the app's redirect URI once the pages have returned to the app. */
  url: URL;
  status = 0;
  html = '';
  private readonly serverUrl: string;
  private readonly proxyHeaders: Fields;
  private readonly cookies = new Map<string, string>();
  private readonly codeVerifier = randomBytes(32).toString('base64url');

  constructor(serverUrl: string, proxyHeaders: Fields = {}) {
    this.proxyHeaders = proxyHeaders;
    this.serverUrl = serverUrl;
    this.url = new URL(serverUrl);
  }

  async startAuthorization(parameters: Fields = {}): Promise<this> {
    const query = new URLSearchParams({
      client_id: OAUTH_CLIENT.clientId,
      redirect_uri: OAUTH_CLIENT.redirectUri,
      scope: OAUTH_CLIENT.scopes.join(' '),
      prompt: OAUTH_CLIENT.prompt,
      response_type: 'code',
      code_challenge: hash('sha256', this.codeVerifier, 'base64url'),
      code_challenge_method: 'S256',
      ui_locales: 'en',
      ...parameters,
    });
    await this.loadUrl(new URL(`${OAUTH_PATHS.authorization}?${query}`, this.serverUrl));
    return this;
  }

  /** Posts `fields` to the page named `pageName` of the current sign-in. */
  submitForm(pageName: string, fields: Fields = {}): Promise<void> {
    const [basePath] = this.url.pathname.match(/^\/auth\/pages\/[^/]+/)!;
    return this.loadUrl(new URL(`${basePath}/${pageName}`, this.url), new URLSearchParams(fields));
  }

  exchangeCode(codeVerifier = this.codeVerifier): Promise<TestResponse> {
    return postOAuthForm(this.serverUrl + OAUTH_PATHS.token, {
      grant_type: 'authorization_code',
      code: this.url.searchParams.get('code') ?? '',
      redirect_uri: OAUTH_CLIENT.redirectUri,
      code_verifier: codeVerifier,
    });
  }

  async loadUrl(url: URL, form?: URLSearchParams): Promise<void> {
    this.url = url;
    if (url.origin !== this.serverUrl) {
      return;
    }
    const headers = {...this.proxyHeaders, Cookie: [...this.cookies.values()].join('; ')};
    const response = await fetch(url, {method: form ? 'POST' : 'GET', body: form, headers, redirect: 'manual'});
    for (const header of response.headers.getSetCookie()) {
      this.cookies.set(header.split('=')[0], header.split(';')[0]);
    }
    this.status = response.status;
    this.html = await response.text();
    const location = response.headers.get('Location');
    if (location) {
      await this.loadUrl(new URL(location, url));
    }
  }
}

/** Starts an authorization in a new browser and submits `credentials` on the sign-in page. */
export async function submitCredentials(serverUrl: string, credentials: Fields): Promise<SignInBrowser> {
  const browser = await new SignInBrowser(serverUrl).startAuthorization();
  await browser.submitForm('sign-in', credentials);
  return browser;
}
