import {listDistinct, type Product, type StockFigure, type StockScope} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {Workspace} from '../workspace.ts';

/** A quantity that is outside the scope is `0`. */
export interface ProductStock<Item = Product> extends Record<StockFigure, string> {
  product: Item;
}

export async function attachStock<Item extends Pick<Product, 'id'>>(
  {stock}: Repositories,
  products: readonly Item[],
  {vanId, centralWarehouseId}: StockScope,
): Promise<ProductStock<Item>[]> {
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

/** False for a company that sells without recording stock. Its levels are only its sales, negated. */
export async function isStockCounted(
  {stock}: Repositories,
  {config, salesWarehouseId, centralWarehouseId}: Workspace,
): Promise<boolean> {
  const warehouseIds = listDistinct([salesWarehouseId, centralWarehouseId]);
  const areStocked = await Promise.all(warehouseIds.map(id => stock.isStocked(id)));
  return areStocked.includes(true) || !config.allowNegativeStock;
}
