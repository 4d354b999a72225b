import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {listVisibleWarehouses, type Product, type StockScope} from '@trajin/domain';
import type {MoveSummary} from '../../database/repositories/inventory.ts';
import type {ProductFilter} from '../../database/repositories/products.ts';
import {findProductOverview, type ProductOverview} from '../../services/products/productOverview.ts';
import {
  createBlankProduct,
  deleteProduct,
  saveProduct,
  type EditedProduct,
} from '../../services/products/saveProduct.ts';
import {attachStock, type ProductStock} from '../../services/stock/productStock.ts';
import {useLocalQuery, usePagedQuery, useServiceMutation, useWorkspace, type PagedQuery} from '../core/index.ts';

export function useProductList(filter: ProductFilter, scope: StockScope): PagedQuery<ProductStock> {
  return usePagedQuery(['productList', filter, scope], async (repositories, page) =>
    attachStock(repositories, await repositories.products.searchProducts(filter, page), scope),
  );
}

export function useProductOverview(productId: string | null): UseQueryResult<ProductOverview | null> {
  const warehouses = listVisibleWarehouses(useWorkspace());
  return useLocalQuery(['productOverview', productId, warehouses], async repositories =>
    productId === null ? null : findProductOverview(repositories, productId, warehouses),
  );
}

export function useProductMoves(productId: string): PagedQuery<MoveSummary> {
  const warehouseIds = listVisibleWarehouses(useWorkspace()).map(({id}) => id);
  return usePagedQuery(['productMoves', productId, warehouseIds], ({inventory}, page) =>
    inventory.listMoves(productId, warehouseIds, page),
  );
}

/** Without a `productId`, returns a blank product. */
export function useEditedProduct(productId: string | undefined): UseQueryResult<EditedProduct | null> {
  const workspace = useWorkspace();
  return useLocalQuery<EditedProduct | null>(['editedProduct', productId], repositories =>
    productId ? repositories.rows.findById('products', productId) : createBlankProduct(repositories, workspace),
  );
}

export function useSaveProduct(): UseMutationResult<Product, Error, EditedProduct> {
  return useServiceMutation(saveProduct);
}

export function useDeleteProduct(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteProduct);
}
