import {groupByKey} from '../collections.ts';
import {isPositive, sumQuantities} from '../decimal.ts';
import {isCatalogLine} from '../pricing/repriceLines.ts';
import type {DraftLine} from '../schemas/document.ts';

/** What a customer bought of one product in one document. */
export interface Purchase extends Pick<DraftLine, 'qty' | 'unitPrice' | 'discountPct'> {
  productId: string;
}

/** Returns one entry per product, without free goods and free-text lines. */
export function listPurchases(lines: readonly DraftLine[]): Purchase[] {
  const soldLines = lines.filter(isCatalogLine).filter(line => isPositive(line.qty));
  return [...groupByKey(soldLines, line => line.productId)].map(([productId, productLines]) => ({
    productId,
    qty: sumQuantities(productLines.map(line => line.qty)),
    unitPrice: productLines[0].unitPrice,
    discountPct: productLines[0].discountPct,
  }));
}

/** Returns the latest purchase of each product in `sales` (newest first), the most often bought product first. */
export function listUsualPurchases(sales: readonly {lines: readonly DraftLine[]}[]): Purchase[] {
  const purchases = sales.flatMap(sale => listPurchases(sale.lines));
  return [...groupByKey(purchases, purchase => purchase.productId).values()]
    .sort((left, right) => right.length - left.length)
    .map(([latestPurchase]) => latestPurchase);
}
