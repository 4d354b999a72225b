import type {AuthContext} from './auth/context.ts';
import {COMPANY_ROUTES} from './companies/routes.ts';
import {DOCUMENT_ROUTES} from './documents/routes.ts';
import type {ErpContext} from './erp/context.ts';
import {ERP_ROUTES} from './erp/routes.ts';
import {GEOCODING_ROUTES} from './geocoding/routes.ts';
import type {GeocodingContext} from './geocoding/searchAddress.ts';
import {HEALTH_ROUTES} from './http/healthRoutes.ts';
import {defineRoute, type Route} from './http/route.ts';
import {IMPORT_ROUTES} from './imports/routes.ts';
import {describeApi} from './openapi/describeApi.ts';
import type {SyncContext} from './sync/push/pushItems.ts';
import {SYNC_ROUTES} from './sync/routes.ts';
import {TEAM_ROUTES} from './team/routes.ts';
import type {VerifactuContext} from './verifactu/context.ts';
import {VERIFACTU_ROUTES} from './verifactu/routes.ts';

/** The contexts of all features. startServer.ts builds it. */
export type AppDependencies = AuthContext & ErpContext & GeocodingContext & SyncContext & VerifactuContext;

const OPENAPI_ROUTE = defineRoute({
  method: 'get',
  path: '/openapi.json',
  access: 'public',
  summary: 'Get this description',
  handle: ({publicUrl}: AuthContext): object => describeApi(ROUTES, publicUrl),
});

/** The API. Express, the OpenAPI description and the access test all read this list. */
export const ROUTES: Route<AppDependencies>[] = [
  OPENAPI_ROUTE,
  ...HEALTH_ROUTES,
  ...COMPANY_ROUTES,
  ...TEAM_ROUTES,
  ...GEOCODING_ROUTES,
  ...SYNC_ROUTES,
  ...DOCUMENT_ROUTES,
  ...VERIFACTU_ROUTES,
  ...ERP_ROUTES,
  ...IMPORT_ROUTES,
];
