import type {StockEntry} from '@trajin/domain';
import type {ScreenTable} from '../../navigation/types.ts';
import {StockEntryScreen} from './entry/StockEntryScreen.tsx';
import {StockAdjustmentScreen} from './StockAdjustmentScreen.tsx';
import {StockScreen} from './StockScreen.tsx';

export type StockParams = {
  Stock: undefined;
  /** The default `vanId` is the user's own van. */
  StockEntry: {kind: StockEntry['kind']; vanId?: string};
  StockAdjustment: {productId?: string; warehouseId?: string} | undefined;
};

export const STOCK_SCREENS: ScreenTable<keyof StockParams> = {
  Stock: StockScreen,
  StockAdjustment: StockAdjustmentScreen,
  StockEntry: StockEntryScreen,
};
