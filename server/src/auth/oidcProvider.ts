import {createECDH} from 'node:crypto';
import {OAUTH_CLIENT, OAUTH_PATHS} from '@trajin/domain';
import Provider, {type Account, type JWK} from 'oidc-provider';
import {deriveKey} from '../secrets.ts';
import {DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS} from '../time.ts';
import {isAccountDeactivated} from './accounts.ts';
import type {AuthContext} from './context.ts';
import {createOidcAdapter} from './oidcAdapter.ts';
import {getPagePath, renderErrorPage, selectLanguage} from './pages/renderPage.ts';

const LIFETIME_SECONDS = {
  AccessToken: 15 * MINUTE_SECONDS,
  IdToken: 15 * MINUTE_SECONDS,
  AuthorizationCode: 5 * MINUTE_SECONDS,
  RefreshToken: 14 * DAY_SECONDS,
  // A sign-in ends when its last refresh token expires, so the grant must outlive any chain of them.
  Grant: 3650 * DAY_SECONDS,
  Interaction: HOUR_SECONDS,
  Session: MINUTE_SECONDS,
};

export function createOidcProvider(context: AuthContext): Provider {
  const provider = new Provider(context.publicUrl, {
    adapter: model => createOidcAdapter(context.database, model),
    clients: [
      {
        client_id: OAUTH_CLIENT.clientId,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: context.redirectUris,
      },
    ],
    clientBasedCORS: (_ctx, origin) => context.redirectUris.some(uri => uri.startsWith(`${origin}/`)),
    cookies: {keys: [deriveKey(context.secretKey, 'cookies')]},
    jwks: {keys: [deriveSigningKey(context.secretKey)]},
    features: {
      devInteractions: {enabled: false},
      dPoP: {enabled: false},
      pushedAuthorizationRequests: {enabled: false},
      resourceIndicators: {enabled: false},
      revocation: {enabled: true, allowedPolicy: (_ctx, client, token) => token.clientId === client.clientId},
      rpInitiatedLogout: {enabled: false},
      userinfo: {enabled: false},
    },
    routes: {
      authorization: OAUTH_PATHS.authorization,
      token: OAUTH_PATHS.token,
      revocation: OAUTH_PATHS.revocation,
      jwks: '/auth/jwks',
    },
    responseTypes: ['code'],
    pkce: {required: () => true},
    ttl: LIFETIME_SECONDS,
    rotateRefreshToken: true,
    expiresWithSession: () => false,
    findAccount: (_ctx, accountId) => findActiveAccount(context, accountId),
    interactions: {url: (_ctx, interaction) => getPagePath(interaction.uid)},
    renderError(ctx) {
      ctx.type = 'html';
      ctx.body = renderErrorPage(selectLanguage(ctx.acceptsLanguages()), ctx.status < 500 ? 'expired' : 'serverError');
    },
  });
  provider.proxy = context.trustedProxyCount > 0;
  provider.on('server_error', (_ctx, error) => context.logger.error({err: error}, 'OIDC request failed'));
  return provider;
}

/** Stores a new sign-in and returns its ID. The app is the only client, so it gets its scopes without consent. */
export function createGrant(provider: Provider, accountId: string): Promise<string> {
  const grant = new provider.Grant({accountId, clientId: OAUTH_CLIENT.clientId});
  grant.addOIDCScope(OAUTH_CLIENT.scopes.join(' '));
  return grant.save();
}

async function findActiveAccount(context: AuthContext, accountId: string): Promise<Account | undefined> {
  return (await isAccountDeactivated(context, accountId)) ? undefined : {accountId, claims: () => ({sub: accountId})};
}

/** Every process derives the same P-256 key for ID tokens, so the operator manages one secret. */
function deriveSigningKey(secretKey: Buffer): JWK {
  const privateKey = deriveKey(secretKey, 'idTokens');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey);
  // An uncompressed point is one format byte, then 32 bytes for each coordinate.
  const point = curve.getPublicKey();
  return {
    kty: 'EC',
    crv: 'P-256',
    d: privateKey.toString('base64url'),
    x: point.subarray(1, 33).toString('base64url'),
    y: point.subarray(33).toString('base64url'),
  };
}
