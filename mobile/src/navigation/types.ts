import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {ActivityParams} from '../screens/activity/routes.ts';
import type {CustomersParams} from '../screens/customers/routes.ts';
import type {DocumentsParams} from '../screens/documents/routes.ts';
import type {EditorParams} from '../screens/editor/routes.ts';
import type {ErpParams} from '../screens/erp/routes.ts';
import type {ImportsParams} from '../screens/imports/routes.ts';
import type {PaymentsParams} from '../screens/payments/routes.ts';
import type {PricesParams} from '../screens/prices/routes.ts';
import type {PrintingParams} from '../screens/printing/routes.ts';
import type {ProductsParams} from '../screens/products/routes.ts';
import type {RoutesParams} from '../screens/routes/routes.ts';
import type {SettingsParams} from '../screens/settings/routes.ts';
import type {SettlementParams} from '../screens/settlement/routes.ts';
import type {StockParams} from '../screens/stock/routes.ts';
import type {SyncParams} from '../screens/sync/routes.ts';
import type {TeamParams} from '../screens/team/routes.ts';
import type {TodayParams} from '../screens/today/routes.ts';
import type {VerifactuParams} from '../screens/verifactu/routes.ts';

/** Every tab's stack holds all of these screens. */
export type StackParams = ActivityParams &
  CustomersParams &
  DocumentsParams &
  EditorParams &
  ErpParams &
  ImportsParams &
  PaymentsParams &
  PricesParams &
  PrintingParams &
  ProductsParams &
  RoutesParams &
  SettingsParams &
  SettlementParams &
  StockParams &
  SyncParams &
  TeamParams &
  TodayParams &
  VerifactuParams;

export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;
export type ScreenTable<Names extends ScreenName> = {[Name in Names]: ComponentType<ScreenProps<Name>>};
