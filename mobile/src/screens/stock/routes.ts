import type {ScreenTable} from '../../navigation/types.ts';

export type StockParams = {
  Stock: undefined;
  StockEntry: {kind: 'load' | 'unload' | 'receive'};
  StockAdjustment: {productId?: string; warehouseId?: string} | undefined;
};

export const STOCK_SCREENS: ScreenTable<keyof StockParams> = {};
