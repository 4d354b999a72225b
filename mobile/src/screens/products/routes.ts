import type {ScreenTable} from '../../navigation/types.ts';

export type ProductsParams = {
  ProductList: undefined;
  ProductDetail: {productId: string};
  ProductForm: {productId?: string} | undefined;
};

export const PRODUCTS_SCREENS: ScreenTable<keyof ProductsParams> = {};
