import {listPurchases, listUsualPurchases, type Purchase} from '@trajin/domain';
import type {ServiceContext} from '../serviceContext.ts';
import {indexByProductId, loadCatalogItems, type CatalogItem, type SaleScope} from './catalogItems.ts';

const RECENT_SALE_COUNT = 10;

export interface UsualItem extends CatalogItem {
  lastPurchase: Purchase;
}

export interface UsualItems {
  /** The most often bought first. */
  items: UsualItem[];
  /** The products of the latest sale, in the order of its lines. */
  lastOrderItems: UsualItem[];
  /** Products of the latest sale that are no longer sold. */
  discontinuedCount: number;
}

/** Returns what the customer bought recently and the company still sells. */
export async function listUsualItems(context: ServiceContext, scope: SaleScope): Promise<UsualItems> {
  const {recentSales, rows} = context.database.repositories;
  const sales = scope.customerId === null ? [] : await recentSales.listByCustomer(scope.customerId, RECENT_SALE_COUNT);
  const usualPurchases = listUsualPurchases(sales);
  const lastSale = sales.find(sale => listPurchases(sale.lines).length > 0);
  const lastPurchases = listPurchases(lastSale?.lines ?? []);

  const products = await rows.findByIds(
    'products',
    usualPurchases.map(purchase => purchase.productId),
  );
  const activeProducts = products.filter(product => product.active && !product.deleted);
  const catalogItems = indexByProductId(await loadCatalogItems(context, scope, activeProducts));
  const attachItems = (purchases: Purchase[]): UsualItem[] =>
    purchases.flatMap(lastPurchase => {
      const item = catalogItems.get(lastPurchase.productId);
      return item ? [{...item, lastPurchase}] : [];
    });

  const lastOrderItems = attachItems(lastPurchases);
  return {
    items: attachItems(usualPurchases),
    lastOrderItems,
    discontinuedCount: lastPurchases.length - lastOrderItems.length,
  };
}
