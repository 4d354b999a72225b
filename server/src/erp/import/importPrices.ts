import {createId, PRICE_LIST_ITEM_DEFAULTS, priceListItemSchema, type PriceListItem} from '@trajin/domain';
import * as v from 'valibot';
import {findRows, saveRows} from '../../database/syncedRows.ts';
import type {ReadQuery} from '../connectors/connector.ts';
import type {RunScope} from '../context.ts';
import {findRecordIds} from '../links.ts';
import {writeInChunks, type ImportResult} from './importStep.ts';
import {labelProductProblems, type ProductProblem} from './productProblems.ts';
import {describeIssue} from './validateValues.ts';

const priceSchema = v.pick(priceListItemSchema, ['price', 'discountPct', 'minQty', 'validFrom', 'validTo']);

type ImportedItem = Omit<PriceListItem, 'id' | 'updatedAt'>;

/** ERPs have no common ID for a price, so it is identified by what it applies to. */
function getItemKey({priceListId, productId, minQty, validFrom, validTo}: ImportedItem): string {
  return [priceListId, productId, minQty, validFrom, validTo].join();
}

export async function importPrices(run: RunScope, query: ReadQuery): Promise<ImportResult> {
  const read = await run.connector.readPrices(query);
  const priceListIds = await findRecordIds(run, 'priceLists');
  const productIds = await findRecordIds(run, 'products');
  const itemsByKey = new Map<string, ImportedItem>();
  const invalidPrices: ProductProblem[] = [];
  for (const row of read.rows) {
    const priceListId = priceListIds.get(row.priceListExternalId);
    const productId = productIds.get(row.productExternalId);
    // Nothing can be sold with a list or a product that was not imported.
    if (!priceListId || !productId) {
      continue;
    }
    const result = v.safeParse(priceSchema, row, {abortEarly: true});
    if (result.success) {
      const item = {...PRICE_LIST_ITEM_DEFAULTS, ...result.output, priceListId, productId};
      itemsByKey.set(getItemKey(item), item);
    } else {
      invalidPrices.push({...describeIssue(result.issues[0]), productId});
    }
  }

  const productCondition = read.isComplete ? {} : {productId: [...itemsByKey.values()].map(item => item.productId)};
  const storedItems = await findRows(run, 'priceListItems', {
    priceListId: [...priceListIds.values()],
    deleted: false,
    ...productCondition,
  });
  const unreadProductIds = new Set(invalidPrices.map(problem => problem.productId));
  const deletedItems = storedItems.filter(
    item => read.isComplete && !itemsByKey.has(getItemKey(item)) && !unreadProductIds.has(item.productId),
  );
  await saveItems(run, [
    ...listChangedItems(itemsByKey, storedItems),
    ...deletedItems.map(item => ({...item, deleted: true})),
  ]);

  const problems = [...read.problems, ...(await labelProductProblems(run, invalidPrices))];
  return read.isComplete ? {problems} : {problems, readExternalIds: []};
}

function listChangedItems(
  itemsByKey: Map<string, ImportedItem>,
  storedItems: PriceListItem[],
): Omit<PriceListItem, 'updatedAt'>[] {
  const storedItemsByKey = new Map(storedItems.map(item => [getItemKey(item), item]));
  return [...itemsByKey].flatMap(([key, item]) => {
    const storedItem = storedItemsByKey.get(key);
    const isUnchanged = storedItem?.price === item.price && storedItem.discountPct === item.discountPct;
    return isUnchanged ? [] : {...item, id: storedItem?.id ?? createId()};
  });
}

function saveItems(run: RunScope, items: Omit<PriceListItem, 'updatedAt'>[]): Promise<void> {
  return writeInChunks(run, items, async (scope, chunk) => {
    await saveRows(
      scope,
      'priceListItems',
      chunk.map(item => ({...item, updatedAt: scope.now.toISOString()})),
    );
    return chunk.length;
  });
}
