import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {createRouter} from './http/createRouter.ts';
import {rejectUnknownRoute, sendErrorResponse} from './http/errors.ts';
import {createRequestLogger} from './http/requestLogger.ts';
import {ROUTES, type AppDependencies} from './routes.ts';

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), compression());
  app.use(createRouter(dependencies, ROUTES));
  app.use(rejectUnknownRoute);
  app.use(sendErrorResponse);
  return app;
}
