import {authorize} from 'react-native-app-auth';

import {createAuthorizationService} from './authorization.ts';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

const service = createAuthorizationService('https://trajin.example');

beforeEach(() => {
  authorize.mockResolvedValue({accessToken: 'access', refreshToken: 'refresh', idToken: 'id'});
});

test('returns the access and refresh tokens', async () => {
  expect(await service.authorize({language: 'es'})).toEqual({accessToken: 'access', refreshToken: 'refresh'});
});

test("opens the server's sign-in page in the app's language", async () => {
  await service.authorize({language: 'en'});

  expect(authorize.mock.lastCall[0]).toMatchObject({
    serviceConfiguration: {
      authorizationEndpoint: 'https://trajin.example/auth/authorize',
      tokenEndpoint: 'https://trajin.example/auth/token',
    },
    redirectUrl: 'es.trajin.app:/oauth/callback',
    additionalParameters: {ui_locales: 'en'},
  });
});

test('keeps certificate validation on for an https server', async () => {
  await service.authorize({language: 'es'});

  expect(authorize.mock.lastCall[0].dangerouslyAllowInsecureHttpRequests).toBe(false);
});

test.each([
  ['Android', 'authentication_error', 'User cancelled flow'],
  [
    'iOS in English',
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  [
    'iOS in Spanish',
    'authentication_failed',
    'No se ha podido completar la operación. (Error de org.openid.appauth.general -3.)',
  ],
  ["the server's page", 'access_denied', 'End-User aborted interaction'],
])('resolves to null when the user cancels on %s', async (_source, code, message) => {
  authorize.mockRejectedValue(Object.assign(new Error(message), {code}));

  expect(await service.authorize({language: 'es'})).toBeNull();
});

test.each(['Network error', '(org.openid.appauth.general error -5.)'])('rethrows the failure "%s"', async message => {
  authorize.mockRejectedValue(Object.assign(new Error(message), {code: 'authentication_failed'}));

  await expect(service.authorize({language: 'es'})).rejects.toThrow(message);
});
