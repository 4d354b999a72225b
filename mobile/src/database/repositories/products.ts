import {
  DomainError,
  getStockLevelId,
  listBarcodeForms,
  type PriceListItem,
  type Product,
  type Versioned,
} from '@trajin/domain';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import {matchSearchText, bindSqlList, selectDistinctValues} from '../sqlFragments.ts';
import {sortByName} from '../sortByName.ts';
import type {PageRequest, Tables} from '../tables.ts';
import {Repository} from './repository.ts';

/** How many of the products that share a code an error names. */
const MAX_NAMED_PRODUCT_COUNT = 3;

const LABEL_COLUMNS = ['id', 'sku', 'name', 'family', 'unit'] as const;

export type ProductLabel = Pick<Product, (typeof LABEL_COLUMNS)[number]>;

export interface ProductFilter {
  /** Words of the name, SKU or barcode. */
  searchText?: string;
  family?: string | null;
  ids?: readonly string[];
  includeInactive?: boolean;
  /** Leaves services out. */
  stockedOnly?: boolean;
  /** Keeps the products whose quantity in this warehouse is not zero. */
  heldInWarehouseId?: string | null;
}

/** A level's primary key starts with its warehouse, so this reads one key range. */
function selectHeldProductIds(warehouseId: string): RawBuilder<string> {
  const idPattern = getStockLevelId({warehouseId, productId: '*'});
  return sql<string>`(SELECT productId FROM currentStock WHERE id GLOB ${idPattern} AND qtyThousandths != 0)`;
}

export class ProductRepository extends Repository {
  /** Sorted by name, without deleted products. */
  searchProducts(filter: ProductFilter, {offset, limit}: PageRequest): Promise<Versioned<Product>[]> {
    return this.filterProducts(filter).selectAll().orderBy('sortKey').offset(offset).limit(limit).execute();
  }

  /** Every match of searchProducts, in the same order. */
  listProductLabels(filter: ProductFilter): Promise<ProductLabel[]> {
    return this.filterProducts(filter).select(LABEL_COLUMNS).orderBy('sortKey').execute();
  }

  async countProducts(filter: ProductFilter): Promise<number> {
    const {productCount} = await this.filterProducts(filter)
      .select(({fn}) => fn.countAll<number>().as('productCount'))
      .executeTakeFirstOrThrow();
    return productCount;
  }

  /** Returns the active product with this barcode or SKU. Throws DomainError `ambiguousCode` if there are several. */
  async findByBarcode(barcode: string): Promise<Versioned<Product> | null> {
    const products = await this.executor
      .selectFrom('products')
      .selectAll()
      .where(({or, eb}) => or([eb('barcode', 'in', listBarcodeForms(barcode)), eb('sku', '=', barcode)]))
      .where('deleted', '=', false)
      .where('active', '=', true)
      .limit(MAX_NAMED_PRODUCT_COUNT)
      .execute();
    if (products.length > 1) {
      const names = products
        .map(product => product.name)
        .sort()
        .join(', ');
      throw new DomainError('ambiguousCode', `barcode ${barcode} must match 1 product, got ${names}`, {
        code: barcode,
        names,
      });
    }
    return products[0] ?? null;
  }

  /** Returns another product, active or not, with this SKU in any letter case or this barcode in any form. */
  async findDuplicate(productId: string, field: 'sku' | 'barcode', code: string): Promise<Product | null> {
    const product = await this.executor
      .selectFrom('products')
      .selectAll()
      .where(({eb}) =>
        field === 'sku' ? eb(sql`sku COLLATE NOCASE`, '=', code) : eb('barcode', 'in', listBarcodeForms(code)),
      )
      .where('deleted', '=', false)
      .where('id', '!=', productId)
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
      .where('productId', 'in', bindSqlList(productIds))
      .where('priceListItems.deleted', '=', false)
      .where('priceLists.deleted', '=', false)
      .execute();
  }

  async listFamilies(): Promise<string[]> {
    const {rows} = await sql<{name: string}>`
      SELECT value AS name FROM ${selectDistinctValues('products', 'family')}
      WHERE (SELECT min(deleted) FROM products WHERE family = value) = 0`.execute(this.executor);
    return sortByName(rows).map(family => family.name);
  }

  private filterProducts({
    searchText = '',
    family = null,
    ids,
    includeInactive = false,
    stockedOnly = false,
    heldInWarehouseId = null,
  }: ProductFilter): SelectQueryBuilder<Tables, 'products', object> {
    return this.executor
      .selectFrom('products')
      .where('deleted', '=', false)
      .where(matchSearchText('products', searchText))
      .$if(family !== null, query => query.where('family', '=', family))
      .$if(ids !== undefined, query => query.where('id', 'in', bindSqlList(ids!)))
      .$if(!includeInactive, query => query.where('active', '=', true))
      .$if(stockedOnly, query => query.where('tracksStock', '=', true))
      .$if(heldInWarehouseId !== null, query => query.where('id', 'in', selectHeldProductIds(heldInWarehouseId!)));
  }
}
