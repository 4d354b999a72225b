import type {Product, StockFigure, StockScope} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';

/** A quantity that is outside the scope is `0`. */
export interface ProductStock extends Record<StockFigure, string> {
  product: Product;
}

export async function attachStock(
  {stock}: Repositories,
  products: readonly Product[],
  {vanId, centralWarehouseId}: StockScope,
): Promise<ProductStock[]> {
  const productIds = products.map(product => product.id);
  const vanQuantities = vanId === null ? null : await stock.getQuantities(vanId, productIds);
  const warehouseQuantities =
    centralWarehouseId === null ? null : await stock.getQuantities(centralWarehouseId, productIds);
  const reservedQuantities = await stock.getReservedQuantities(productIds);
  return products.map(product => ({
    product,
    vanQty: vanQuantities?.get(product.id) ?? '0',
    warehouseQty: warehouseQuantities?.get(product.id) ?? '0',
    reservedQty: reservedQuantities.get(product.id) ?? '0',
  }));
}
