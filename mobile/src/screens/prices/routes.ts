import type {ScreenTable} from '../../navigation/types.ts';

export type PricesParams = {
  PriceLists: undefined;
  PriceListDetail: {priceListId: string; searchText?: string};
};

export const PRICES_SCREENS: ScreenTable<keyof PricesParams> = {};
