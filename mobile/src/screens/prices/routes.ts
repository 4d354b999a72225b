import type {ScreenTable} from '../../navigation/types.ts';
import {PriceListDetailScreen} from './PriceListDetailScreen.tsx';
import {PriceListsScreen} from './PriceListsScreen.tsx';

export type PricesParams = {
  PriceLists: undefined;
  PriceListDetail: {priceListId: string; searchText?: string};
};

export const PRICES_SCREENS: ScreenTable<keyof PricesParams> = {
  PriceListDetail: PriceListDetailScreen,
  PriceLists: PriceListsScreen,
};
