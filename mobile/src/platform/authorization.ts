import {OAUTH_CLIENT, OAUTH_PATHS} from '@trajin/domain';
import {authorize} from 'react-native-app-auth';
import * as v from 'valibot';

import type {AuthorizationService} from './types.ts';

// react-native-app-auth has no error code for a closed browser; only AppAuth's message identifies it.
const cancellationErrorSchema = v.union([
  v.object({message: v.literal('User cancelled flow')}),
  // iOS localizes the text around the error domain and OIDErrorCodeUserCanceledAuthorizationFlow (-3).
  v.object({message: v.pipe(v.string(), v.includes('org.openid.appauth.general'), v.regex(/-3\b/))}),
  v.object({code: v.literal('access_denied')}),
]);

export function createAuthorizationService(serverUrl: string): AuthorizationService {
  return {
    async authorize({language}) {
      // The library's type allows one `prompt` value; its native code accepts OIDC's space-separated list.
      const additionalParameters: Record<string, string> = {prompt: OAUTH_CLIENT.prompt, ui_locales: language};
      try {
        const {accessToken, refreshToken} = await authorize({
          serviceConfiguration: {
            authorizationEndpoint: serverUrl + OAUTH_PATHS.authorization,
            tokenEndpoint: serverUrl + OAUTH_PATHS.token,
          },
          clientId: OAUTH_CLIENT.clientId,
          redirectUrl: OAUTH_CLIENT.redirectUri,
          scopes: OAUTH_CLIENT.scopes,
          additionalParameters,
          // Leaves no session cookie in Safari, and skips the system's consent alert.
          iosPrefersEphemeralSession: true,
          // createBuildConfig accepts http only in debug builds.
          dangerouslyAllowInsecureHttpRequests: serverUrl.startsWith('http://'),
        });
        return {accessToken, refreshToken};
      } catch (error) {
        if (v.is(cancellationErrorSchema, error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
