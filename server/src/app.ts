import compression from 'compression';
import express, {type Express} from 'express';
import {createAuthRouter} from './auth/authRouter.ts';
import {createRouter} from './http/createRouter.ts';
import {rejectUnknownRoute, sendErrorResponse} from './http/errors.ts';
import {createRequestLogger} from './http/requestLogger.ts';
import {createSecurityHeaders} from './http/securityHeaders.ts';
import {ROUTES, type AppDependencies} from './routes.ts';

/** For a pull, this takes a quarter less time than the default of 6, and the result is 1% larger. */
export const GZIP_LEVEL = 5;

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.use(
    createRequestLogger(dependencies.logger),
    createSecurityHeaders(dependencies.redirectUris),
    compression({level: GZIP_LEVEL}),
  );
  app.use(createRouter(dependencies, ROUTES));
  app.use(createAuthRouter(dependencies));
  app.use(rejectUnknownRoute);
  app.use(sendErrorResponse);
  return app;
}
