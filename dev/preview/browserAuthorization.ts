import {DomainError, OAUTH_CLIENT, OAUTH_PATHS} from '@trajin/domain';
import type {AuthorizationService, Tokens} from '../../mobile/src/platform/types.ts';
import {PREVIEW_PATHS} from './paths.ts';

const CLIENT_PARAMETERS = {
  client_id: OAUTH_CLIENT.clientId,
  redirect_uri: window.location.origin + PREVIEW_PATHS.callback,
};

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Resolves to null if the user denies access, or closes the popup and returns to this window. */
function waitForCode(popup: Window | null, state: string): Promise<string | null> {
  const channel = new BroadcastChannel('authorization');
  const {promise, resolve} = Promise.withResolvers<string | null>();
  channel.onmessage = event => {
    const parameters = new URLSearchParams(event.data);
    if (parameters.get('state') === state) {
      resolve(parameters.get('code'));
    }
  };
  // The delay lets the message of a popup that closed itself arrive first.
  window.onfocus = () => setTimeout(() => popup?.closed !== false && resolve(null), 1000);
  return promise.finally(() => channel.close());
}

async function exchangeCode(code: string, codeVerifier: string): Promise<Tokens> {
  const response = await fetch(PREVIEW_PATHS.server + OAUTH_PATHS.token, {
    method: 'POST',
    body: new URLSearchParams({
      ...CLIENT_PARAMETERS,
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
    }),
  });
  if (!response.ok) {
    throw new DomainError('serverUnavailable', `token response status must be 200, got ${response.status}`);
  }
  const body = await response.json();
  return {accessToken: body.access_token, refreshToken: body.refresh_token};
}

/** The code flow with PKCE through the server's real pages, with a popup as the system browser. */
export const browserAuthorization: AuthorizationService = {
  async authorize({language}) {
    const state = crypto.randomUUID();
    const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
    const parameters = new URLSearchParams({
      ...CLIENT_PARAMETERS,
      response_type: 'code',
      scope: OAUTH_CLIENT.scopes.join(' '),
      prompt: OAUTH_CLIENT.prompt,
      ui_locales: language,
      state,
      code_challenge: await createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const popup = window.open(`${PREVIEW_PATHS.signIn}?${parameters}`, '_blank', 'width=480,height=760');
    const code = await waitForCode(popup, state);
    return code === null ? null : exchangeCode(code, codeVerifier);
  },
};
