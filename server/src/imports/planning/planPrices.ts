import {
  createId,
  foldText,
  normalizeDecimal,
  PRICE_LIST_ITEM_DEFAULTS,
  type PriceList,
  type PriceListItem,
} from '@trajin/domain';
import {findRows} from '../../database/syncedRows.ts';
import type {ParsedRow, RowValues} from '../parsing/parseRows.ts';
import type {ImportPlan, PlanningScope} from './importPlan.ts';
import {findProductsBySku, groupByName} from './lookups.ts';

type ItemKey = Pick<PriceListItem, 'priceListId' | 'productId' | 'minQty' | 'validFrom' | 'validTo'>;

export async function planPrices(scope: PlanningScope, rows: readonly ParsedRow[], plan: ImportPlan): Promise<void> {
  const priceListsByName = await planPriceLists(scope, rows, plan);
  const productsBySku = await findProductsBySku(scope, rows);
  const storedItems = await findRows(scope, 'priceListItems', {
    deleted: false,
    productId: listIds(productsBySku),
    priceListId: listIds(priceListsByName),
  });
  const itemsByKey = Map.groupBy(storedItems, getItemKey);

  for (const row of rows) {
    const {priceList: priceListName, sku, ...fields}: RowValues<'prices'> = row.values;
    const priceList = plan.resolveReference(
      row,
      'priceList',
      priceListsByName.get(foldText(priceListName!)),
      'unknownPriceList',
    );
    const product = plan.resolveReference(row, 'sku', productsBySku.get(sku), 'unknownProduct');
    if (!priceList || !product) {
      continue;
    }
    const newItem = {
      ...PRICE_LIST_ITEM_DEFAULTS,
      id: createId(),
      priceListId: priceList.id,
      productId: product.id,
      ...fields,
    };
    const matches = itemsByKey.get(getItemKey(newItem)) ?? [];
    const item = {...(matches.at(0) ?? newItem), ...fields, updatedAt: scope.now.toISOString()} as PriceListItem;

    if (item.validFrom !== null && item.validTo !== null && item.validTo < item.validFrom) {
      plan.addError(row, 'validTo', 'endBeforeStart');
    } else if ((item.buyQty === null) !== (item.freeQty === null)) {
      plan.addError(row, item.buyQty === null ? 'buyQty' : 'freeQty', 'required');
    } else if (plan.checkTarget(row, 'sku', matches)) {
      plan.putRecord('priceListItems', item, matches[0]);
    }
  }
}

/** Returns the price lists that `rows` name, after adding to `plan` those that do not exist. */
async function planPriceLists(
  scope: PlanningScope,
  rows: readonly ParsedRow[],
  plan: ImportPlan,
): Promise<Map<string, PriceList[]>> {
  const knownLists = groupByName([
    ...(await findRows(scope, 'priceLists', {deleted: false})),
    ...plan.records.priceLists,
  ]);
  const priceListsByName = new Map<string, PriceList[]>();
  for (const [foldedName, [{name}]] of groupByName(rows.map(row => ({name: row.values.priceList!})))) {
    const newList = {id: createId(), name, externalId: null, deleted: false, updatedAt: scope.now.toISOString()};
    if (!knownLists.has(foldedName)) {
      plan.records.priceLists.push(newList);
    }
    priceListsByName.set(foldedName, knownLists.get(foldedName) ?? [newList]);
  }
  return priceListsByName;
}

function listIds(groups: Map<unknown, {id: string}[]>): string[] {
  return [...groups.values()].flat().map(row => row.id);
}

function getItemKey({priceListId, productId, minQty, validFrom, validTo}: ItemKey): string {
  return [priceListId, productId, normalizeDecimal(minQty), validFrom, validTo].join();
}
