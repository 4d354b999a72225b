import {
  applyPriceChange,
  compareDecimals,
  createBasePriceItem,
  DomainError,
  indexById,
  isSameTier,
  parseInput,
  priceChangeSchema,
  priceTermsSchema,
  type PriceChange,
  type Product,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {PriceFilter} from '../../database/repositories/priceLists.ts';
import {ALL_ROWS, type PageRequest} from '../../database/tables.ts';
import {runWrite} from '../runWrite.ts';
import {saveMasterRows, type EditedRow} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';

export type EditedPrice = EditedRow<'priceListItems'>;

export interface ProductPrice {
  product: Product;
  item: EditedPrice;
}

export interface BulkPriceChange {
  filter: PriceFilter;
  change: PriceChange;
}

export async function listProductPrices(
  {priceLists, rows}: Repositories,
  filter: PriceFilter,
  page: PageRequest,
): Promise<ProductPrice[]> {
  const items = await priceLists.searchItems(filter, page);
  const products = indexById(
    await rows.findByIds(
      'products',
      items.map(item => item.productId),
    ),
  );
  return items.map(item => ({item, product: products.get(item.productId)!}));
}

/** Throws DomainError `priceTierInUse` if the list prices the product for the same quantity and dates. */
export function savePrice(context: ServiceContext, item: EditedPrice): Promise<void> {
  return runWrite(context, async write => {
    const terms = parseInput(priceTermsSchema, item);
    const storedItems = await write.repositories.products.listPriceListItems(item.priceListId, [item.productId]);
    if (storedItems.some(storedItem => storedItem.id !== item.id && isSameTier(storedItem, terms))) {
      throw new DomainError(
        'priceTierInUse',
        `productId ${item.productId} already has minQty ${item.minQty} from ${item.validFrom} to ${item.validTo}`,
      );
    }
    await saveMasterRows(write, 'priceListItems', [item]);
  });
}

export function deletePrice(context: ServiceContext, itemId: string): Promise<void> {
  return runWrite(context, async write => {
    const item = await write.repositories.rows.getById('priceListItems', itemId);
    await saveMasterRows(write, 'priceListItems', [{...item, deleted: true}]);
  });
}

/** Adds each active product that the list lacks, at its base price. */
export function copyBasePrices(context: ServiceContext, priceListId: string): Promise<void> {
  return runWrite(context, async write => {
    const {priceLists, products} = write.repositories;
    const storedItems = await priceLists.listItems({priceListId, searchText: '', family: null});
    const pricedProductIds = new Set(storedItems.map(item => item.productId));
    const newItems = (await products.searchProducts({}, ALL_ROWS))
      .filter(product => !pricedProductIds.has(product.id))
      .map(product => createBasePriceItem(priceListId, product));
    await saveMasterRows(write, 'priceListItems', newItems);
  });
}

/** Changes all the prices that `filter` matches, or none. Returns the number that differ after rounding. */
export function changePrices(context: ServiceContext, {filter, change}: BulkPriceChange): Promise<number> {
  return runWrite(context, async write => {
    const validChange = parseInput(priceChangeSchema, change);
    const changedItems = (await write.repositories.priceLists.listItems(filter)).flatMap(item => {
      const price = applyPriceChange(item.price, validChange);
      return compareDecimals(price, item.price) === 0 ? [] : [{...item, price}];
    });
    await saveMasterRows(write, 'priceListItems', changedItems);
    return changedItems.length;
  });
}
