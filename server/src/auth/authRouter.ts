import {OAUTH_PATHS} from '@trajin/domain';
import {Router} from 'express';
import {consumeRateLimit, getClientAddress, type RateLimit} from '../http/rateLimit.ts';
import {MINUTE_SECONDS} from '../time.ts';
import type {AuthContext} from './context.ts';
import {createOidcProvider} from './oidcProvider.ts';
import {createPagesRouter} from './pages/pagesRouter.ts';

const AUTHORIZATIONS_PER_CLIENT: RateLimit = {
  name: 'authorizationsPerClient',
  limit: 1000,
  windowSeconds: 15 * MINUTE_SECONDS,
};

/** Serves the OIDC endpoints and the sign-in pages. */
export function createAuthRouter(context: AuthContext): Router {
  const provider = createOidcProvider(context);
  provider.use(async (ctx, next) => {
    if (ctx.path !== OAUTH_PATHS.refresh) {
      return next();
    }
    // The refresh route is the token endpoint, except that it refuses with 401 where OAuth prescribes 400.
    ctx.path = OAUTH_PATHS.token;
    await next();
    if (ctx.body?.error === 'invalid_grant') {
      ctx.status = 401;
    }
  });

  const router = Router();
  router.use(createPagesRouter(context, provider));
  // Each authorization request stores an interaction.
  router.all(OAUTH_PATHS.authorization, async (request, _response, next) => {
    await consumeRateLimit(context, AUTHORIZATIONS_PER_CLIENT, getClientAddress(request));
    next();
  });
  router.all(['/auth/*path', '/.well-known/openid-configuration'], provider.callback());
  return router;
}
