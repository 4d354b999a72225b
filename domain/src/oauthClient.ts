/** The app's registration with the server's OIDC provider. It is a public client, so it has no secret. */
export const OAUTH_CLIENT = {
  clientId: 'trajin-app',
  redirectUri: 'es.trajin.app:/oauth/callback',
  scopes: ['openid', 'offline_access'],
  /** `login` lets another user sign in on a shared tablet; `consent` is required for `offline_access`. */
  prompt: 'login consent',
};

export const OAUTH_PATHS = {
  authorization: '/auth/authorize',
  token: '/auth/token',
  refresh: '/auth/refresh',
  revocation: '/auth/revoke',
};
