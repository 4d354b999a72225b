import {
  groupByKey,
  listDistinct,
  subtractQuantities,
  sumQuantities,
  type Customer,
  type DocumentContent,
  type DocumentType,
  type PricedProduct,
  type Product,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {isStockCounted} from '../stock/productStock.ts';
import {getWorkspace, type Workspace} from '../workspace.ts';

/** The fields of a document that decide its prices and which stock it draws on. */
export type SaleScope = Pick<DocumentContent, 'type' | 'customerId'>;

export interface CatalogItem extends PricedProduct {
  /** Null for a service, and in a company that counts no stock. */
  stockQty: string | null;
}

export function indexByProductId<Item extends PricedProduct>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.product.id, item]));
}

export async function attachPrices(
  repositories: Repositories,
  customer: Customer | null,
  products: readonly Product[],
): Promise<PricedProduct[]> {
  const productIds = products.map(product => product.id);
  const items = customer?.priceListId
    ? await repositories.products.listPriceListItems(customer.priceListId, productIds)
    : [];
  const itemsByProduct = groupByKey(items, item => item.productId);
  return products.map(product => ({product, priceListItems: itemsByProduct.get(product.id) ?? []}));
}

/** Adds the customer's prices and the stock to `products`, with a fixed number of queries. */
export async function loadCatalogItems(
  context: ServiceContext,
  {type, customerId}: SaleScope,
  products: readonly Product[],
): Promise<CatalogItem[]> {
  if (products.length === 0) {
    return [];
  }
  const {repositories} = context.database;
  const customer = await repositories.rows.findById('customers', customerId);
  const pricedProducts = await attachPrices(repositories, customer, products);
  const workspace = await getWorkspace(repositories, context.userId);
  if (!(await isStockCounted(repositories, workspace))) {
    return pricedProducts.map(item => ({...item, stockQty: null}));
  }
  const quantities = await getSaleableQuantities(
    repositories,
    workspace,
    type,
    products.map(product => product.id),
  );
  return pricedProducts.map(item => ({
    ...item,
    stockQty: item.product.tracksStock ? (quantities.get(item.product.id) ?? '0') : null,
  }));
}

/** A sale takes from the user's van. An order can also count on the central warehouse, less what other orders reserve. */
async function getSaleableQuantities(
  repositories: Repositories,
  {salesWarehouseId, centralWarehouseId}: Workspace,
  type: DocumentType,
  productIds: readonly string[],
): Promise<Map<string, string>> {
  const isOrder = type === 'order';
  const warehouseIds = listDistinct([salesWarehouseId, isOrder ? centralWarehouseId : null]);
  const warehouseQuantities = await Promise.all(
    warehouseIds.map(id => repositories.stock.getQuantities(id, productIds)),
  );
  const reservedQuantities = isOrder ? await repositories.stock.getReservedQuantities(productIds) : null;
  return new Map(
    productIds.map(productId => {
      const storedQty = sumQuantities(warehouseQuantities.map(quantities => quantities.get(productId) ?? '0'));
      return [productId, subtractQuantities(storedQty, reservedQuantities?.get(productId) ?? '0')];
    }),
  );
}
