import type {AuthContext} from './auth/context.ts';
import {HEALTH_ROUTES} from './http/healthRoutes.ts';
import type {Route} from './http/route.ts';
import {IMPORT_ROUTES} from './imports/routes.ts';
import type {SyncContext} from './sync/push/pushItems.ts';
import {SYNC_ROUTES} from './sync/routes.ts';

/** The contexts of all features. startServer.ts builds it. */
export type AppDependencies = AuthContext & SyncContext;

/** The API. Express, the OpenAPI description and the access test all read this list. */
export const ROUTES: Route<AppDependencies>[] = [...HEALTH_ROUTES, ...SYNC_ROUTES, ...IMPORT_ROUTES];
