import type {Product, Versioned} from '@trajin/domain';
import type {ProductFilter} from '../../database/repositories/products.ts';
import {useLocalQuery, usePagedQuery, useServiceContext, type PagedQuery} from '../core/index.ts';

export function useProductSearch(filter: ProductFilter): PagedQuery<Versioned<Product>> {
  return usePagedQuery(['productSearch', filter], ({products}, page) => products.searchProducts(filter, page));
}

/** Empty while it loads. */
export function useProductFamilies(): string[] {
  return useLocalQuery(['productFamilies'], ({products}) => products.listFamilies()).data ?? [];
}

/** Returns the function that finds the active product with a barcode or SKU. */
export function useBarcodeLookup(): (barcode: string) => Promise<Versioned<Product> | null> {
  const {products} = useServiceContext().database.repositories;
  return barcode => products.findByBarcode(barcode.trim());
}
