import type {ScreenTable} from '../../navigation/types.ts';
import {ProductFormScreen} from './form/ProductFormScreen.tsx';
import {ProductDetailScreen} from './ProductDetailScreen.tsx';
import {ProductListScreen} from './ProductListScreen.tsx';

export type ProductsParams = {
  ProductList: {selectedProductId?: string} | undefined;
  /** The default `vanId` is the user's own van. */
  ProductDetail: {productId: string; vanId?: string};
  ProductForm: {productId?: string} | undefined;
};

export const PRODUCTS_SCREENS: ScreenTable<keyof ProductsParams> = {
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
  ProductList: ProductListScreen,
};
