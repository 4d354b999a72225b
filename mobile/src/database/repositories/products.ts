import type {PriceListItem, Product, Versioned} from '@trajin/domain';
import {sql} from 'kysely';
import {matchSearchText, toSqlList} from '../sqlFragments.ts';
import type {PageRequest} from '../tables.ts';
import {Repository} from './repository.ts';

export interface ProductFilter {
  /** Words of the name, SKU or barcode. */
  searchText?: string;
  family?: string | null;
  includeInactive?: boolean;
  /** Leaves services out. */
  stockedOnly?: boolean;
}

/** iOS reports a 12-digit UPC-A code as the EAN-13 code with a leading zero, and Android does not. */
function listBarcodeForms(barcode: string): string[] {
  const upcDigits = /^0?(\d{12})$/.exec(barcode)?.[1];
  return upcDigits ? [upcDigits, `0${upcDigits}`] : [barcode];
}

export class ProductRepository extends Repository {
  /** Sorted by name, without deleted products. */
  searchProducts(
    {searchText = '', family = null, includeInactive = false, stockedOnly = false}: ProductFilter,
    {offset, limit}: PageRequest,
  ): Promise<Versioned<Product>[]> {
    return this.executor
      .selectFrom('products')
      .selectAll()
      .where('deleted', '=', false)
      .where(matchSearchText('products', searchText))
      .$if(family !== null, query => query.where('family', '=', family))
      .$if(!includeInactive, query => query.where('active', '=', true))
      .$if(stockedOnly, query => query.where('tracksStock', '=', true))
      .orderBy('sortKey')
      .offset(offset)
      .limit(limit)
      .execute();
  }

  /** Returns the active product with this barcode, or else with this SKU. */
  async findByBarcode(barcode: string): Promise<Versioned<Product> | null> {
    const product = await this.executor
      .selectFrom('products')
      .selectAll()
      .where(({or, eb}) => or([eb('barcode', 'in', listBarcodeForms(barcode)), eb('sku', '=', barcode)]))
      .where('deleted', '=', false)
      .where('active', '=', true)
      .orderBy(sql`sku = ${barcode}`)
      .limit(1)
      .executeTakeFirst();
    return product ?? null;
  }

  listPriceListItems(priceListId: string, productIds: readonly string[]): Promise<Versioned<PriceListItem>[]> {
    return this.executor
      .selectFrom('priceListItems')
      .innerJoin('priceLists', 'priceLists.id', 'priceListId')
      .selectAll('priceListItems')
      .where('priceListId', '=', priceListId)
      .where('productId', 'in', toSqlList(productIds))
      .where('priceListItems.deleted', '=', false)
      .where('priceLists.deleted', '=', false)
      .execute();
  }

  async listFamilies(): Promise<string[]> {
    const rows = await this.executor
      .selectFrom('products')
      .select('family')
      .distinct()
      .where('family', 'is not', null)
      .where('deleted', '=', false)
      .execute();
    return rows.map(row => row.family!).sort((left, right) => left.localeCompare(right, 'es'));
  }
}
