import compression from 'compression';
import express, {type Express} from 'express';
import {createAuthRouter} from './auth/authRouter.ts';
import {createRouter} from './http/createRouter.ts';
import {rejectUnknownRoute, sendErrorResponse} from './http/errors.ts';
import {createRequestLogger} from './http/requestLogger.ts';
import {createSecurityHeaders} from './http/securityHeaders.ts';
import {ROUTES, type AppDependencies} from './routes.ts';

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.use(createRequestLogger(dependencies.logger), createSecurityHeaders(dependencies.redirectUris), compression());
  app.use(createRouter(dependencies, ROUTES));
  app.use(createAuthRouter(dependencies));
  app.use(rejectUnknownRoute);
  app.use(sendErrorResponse);
  return app;
}
