import {getMaximum, isPositive, subtractQuantities, type Product, type StockEntry} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import {ALL_ROWS} from '../../database/tables.ts';
import {listDueDeliveries} from '../today/dueDeliveries.ts';

export type Suggestion = 'deliveries' | 'lastLoad' | 'vanStock';

export interface EntryLine {
  product: Product;
  qty: string;
}

interface SuggestionRequest {
  suggestion: Suggestion;
  vanId: string;
  today: string;
}

/** Sorted by product name, without services and deleted products. */
export async function listSuggestedLines(repositories: Repositories, request: SuggestionRequest): Promise<EntryLine[]> {
  const lines = await listSourceLines(repositories, request);
  const quantities = new Map(lines.filter(line => isPositive(line.qty)).map(line => [line.productId, line.qty]));
  const products = await repositories.products.searchProducts(
    // An inactive product can still be owed to a customer or lie in the van, but its load is not repeated.
    {ids: [...quantities.keys()], stockedOnly: true, includeInactive: request.suggestion !== 'lastLoad'},
    ALL_ROWS,
  );
  return products.map(product => ({product, qty: quantities.get(product.id)!}));
}

async function listSourceLines(
  repositories: Repositories,
  {suggestion, vanId, today}: SuggestionRequest,
): Promise<StockEntry['lines']> {
  const {inventory, settlements} = repositories;
  switch (suggestion) {
    case 'deliveries':
      return listMissingLines(repositories, vanId, today);
    case 'lastLoad':
      return inventory.listLastLoadLines(vanId);
    case 'vanStock':
      return (await settlements.listExpectedStock(vanId)).map(({productId, expectedQty}) => ({
        productId,
        qty: expectedQty,
      }));
  }
}

/** What the due orders need beyond the van's stock. Negative stock counts as an empty van. */
async function listMissingLines(repositories: Repositories, vanId: string, date: string): Promise<StockEntry['lines']> {
  const dueLines = await repositories.inventory.listReservedLines(await listDueOrderIds(repositories, vanId, date));
  const vanQuantities = await repositories.stock.getQuantities(
    vanId,
    dueLines.map(line => line.productId),
  );
  return dueLines.map(({productId, qty}) => ({
    productId,
    qty: subtractQuantities(qty, getMaximum(vanQuantities.get(productId) ?? '0', '0')),
  }));
}

/** The orders that Today lists for the users of the van. */
async function listDueOrderIds(repositories: Repositories, vanId: string, date: string): Promise<string[]> {
  const drivers = (await repositories.rows.listAll('users')).filter(
    user => user.active && user.vanWarehouseId === vanId,
  );
  const deliveries = await Promise.all(
    drivers.map(driver => listDueDeliveries(repositories, {userId: driver.id, date}, ALL_ROWS)),
  );
  return deliveries.flat().map(delivery => delivery.id);
}
