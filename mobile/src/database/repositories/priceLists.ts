import type {PriceList, PriceListItem, Versioned} from '@trajin/domain';
import {sql, type SelectQueryBuilder} from 'kysely';
import {sortByName} from '../sortByName.ts';
import {matchSearchText} from '../sqlFragments.ts';
import type {PageRequest, Tables} from '../tables.ts';
import {Repository} from './repository.ts';

export interface PriceListSummary extends Pick<PriceList, 'id' | 'name'> {
  productCount: number;
  customerCount: number;
}

export interface PriceFilter {
  priceListId: string;
  searchText: string;
  family: string | null;
}

export type NamedPriceListItem = PriceListItem & {priceListName: string};

/** No method returns a deleted list or a deleted item. */
export class PriceListRepository extends Repository {
  /** Sorted by name. */
  async listSummaries(): Promise<PriceListSummary[]> {
    const {rows} = await sql<PriceListSummary>`
      SELECT id, name, coalesce(customerCount, 0) AS customerCount,
        (SELECT count(DISTINCT productId) FROM priceListItems
         WHERE priceListId = priceLists.id AND deleted = 0
           AND productId NOT IN (SELECT id FROM products WHERE deleted = 1)) AS productCount
      FROM priceLists
      LEFT JOIN (SELECT priceListId, count(*) AS customerCount FROM customers WHERE deleted = 0 GROUP BY priceListId)
        ON priceListId = id
      WHERE deleted = 0`.execute(this.executor);
    return sortByName(rows);
  }

  /** Sorted by product name, then by quantity tier. */
  searchItems(filter: PriceFilter, {offset, limit}: PageRequest): Promise<Versioned<PriceListItem>[]> {
    return this.selectItems(filter)
      .selectAll('priceListItems')
      .orderBy('sortKey')
      .orderBy('productId')
      .orderBy(sql`CAST(minQty AS REAL)`)
      .orderBy('validFrom')
      .offset(offset)
      .limit(limit)
      .execute();
  }

  listItems(filter: PriceFilter): Promise<Versioned<PriceListItem>[]> {
    return this.selectItems(filter).selectAll('priceListItems').execute();
  }

  async countItems(filter: PriceFilter): Promise<number> {
    const {itemCount} = await this.selectItems(filter)
      .select(({fn}) => fn.countAll<number>().as('itemCount'))
      .executeTakeFirstOrThrow();
    return itemCount;
  }

  /** The product's items in every list, by list name and quantity tier. */
  listProductItems(productId: string): Promise<NamedPriceListItem[]> {
    return this.executor
      .selectFrom('priceLists')
      .crossJoin('priceListItems')
      .selectAll('priceListItems')
      .select('name as priceListName')
      .whereRef('priceListId', '=', 'priceLists.id')
      .where('productId', '=', productId)
      .where('priceLists.deleted', '=', false)
      .where('priceListItems.deleted', '=', false)
      .orderBy('name')
      .orderBy(sql`CAST(minQty AS REAL)`)
      .execute();
  }

  /** SQLite keeps the table order of a CROSS JOIN, so a page follows the name index instead of sorting the list. */
  private selectItems({
    priceListId,
    searchText,
    family,
  }: PriceFilter): SelectQueryBuilder<Tables, 'products' | 'priceListItems', object> {
    return this.executor
      .selectFrom('products')
      .crossJoin('priceListItems')
      .whereRef('productId', '=', 'products.id')
      .where('priceListId', '=', priceListId)
      .where('priceListItems.deleted', '=', false)
      .where('products.deleted', '=', false)
      .where(matchSearchText('products', searchText))
      .$if(family !== null, query => query.where('family', '=', family));
  }
}
