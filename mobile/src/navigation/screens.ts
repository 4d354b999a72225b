import {ACTIVITY_SCREENS} from '../screens/activity/routes.ts';
import {CUSTOMERS_SCREENS} from '../screens/customers/routes.ts';
import {DOCUMENTS_SCREENS} from '../screens/documents/routes.ts';
import {EDITOR_SCREENS} from '../screens/editor/routes.ts';
import {ERP_SCREENS} from '../screens/erp/routes.ts';
import {IMPORTS_SCREENS} from '../screens/imports/routes.ts';
import {PAYMENTS_SCREENS} from '../screens/payments/routes.ts';
import {PRICES_SCREENS} from '../screens/prices/routes.ts';
import {PRINTING_SCREENS} from '../screens/printing/routes.ts';
import {PRODUCTS_SCREENS} from '../screens/products/routes.ts';
import {ROUTES_SCREENS} from '../screens/routes/routes.ts';
import {SETTINGS_SCREENS} from '../screens/settings/routes.ts';
import {SETTLEMENT_SCREENS} from '../screens/settlement/routes.ts';
import {STOCK_SCREENS} from '../screens/stock/routes.ts';
import {SYNC_SCREENS} from '../screens/sync/routes.ts';
import {TEAM_SCREENS} from '../screens/team/routes.ts';
import {TODAY_SCREENS} from '../screens/today/routes.ts';
import {VERIFACTU_SCREENS} from '../screens/verifactu/routes.ts';
import type {ScreenName, ScreenTable} from './types.ts';

export const SCREENS: ScreenTable<ScreenName> = {
  ...ACTIVITY_SCREENS,
  ...CUSTOMERS_SCREENS,
  ...DOCUMENTS_SCREENS,
  ...EDITOR_SCREENS,
  ...ERP_SCREENS,
  ...IMPORTS_SCREENS,
  ...PAYMENTS_SCREENS,
  ...PRICES_SCREENS,
  ...PRINTING_SCREENS,
  ...PRODUCTS_SCREENS,
  ...ROUTES_SCREENS,
  ...SETTINGS_SCREENS,
  ...SETTLEMENT_SCREENS,
  ...STOCK_SCREENS,
  ...SYNC_SCREENS,
  ...TEAM_SCREENS,
  ...TODAY_SCREENS,
  ...VERIFACTU_SCREENS,
};
