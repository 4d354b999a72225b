import {getStockLevelId, type StockMove, type StockOperation} from '@trajin/domain';
import {sql} from 'kysely';
import {convertFromThousandths, bindSqlList, selectDistinctValues} from '../sqlFragments.ts';
import type {PageRequest} from '../tables.ts';
import {Repository} from './repository.ts';

export interface MoveSummary extends Omit<StockMove, 'productId' | 'warehouseId' | 'operationId'> {
  rowId: number;
  warehouseName: string;
  documentNumber: string | null;
  /** The customer of a document, or the author of a stock operation. */
  partyName: string | null;
  note: string | null;
}

/** Stock history, and levels across warehouses. */
export class InventoryRepository extends Repository {
  /** Returns the current quantity by warehouse ID. A warehouse in which the product never moved has no entry. */
  async getProductQuantities(productId: string, warehouseIds: readonly string[]): Promise<Map<string, string>> {
    const levelIds = warehouseIds.map(warehouseId => getStockLevelId({warehouseId, productId}));
    const levels = await this.executor
      .selectFrom('currentStock')
      .select(['warehouseId', 'qtyThousandths'])
      .where('id', 'in', bindSqlList(levelIds))
      .execute();
    return new Map(levels.map(level => [level.warehouseId, convertFromThousandths(level.qtyThousandths)]));
  }

  /** Newest first. */
  listMoves(productId: string, warehouseIds: readonly string[], {offset, limit}: PageRequest): Promise<MoveSummary[]> {
    return this.executor
      .selectFrom('stockMoves')
      .innerJoin('warehouses', 'warehouses.id', 'stockMoves.warehouseId')
      .leftJoin('documents', 'documents.id', 'docId')
      .leftJoin('stockOperations', 'stockOperations.id', 'operationId')
      .leftJoin('users', 'users.id', 'stockOperations.userId')
      .select([
        'qty',
        'reason',
        'docId',
        'note',
        'stockMoves.at',
        'warehouses.name as warehouseName',
        'documents.number as documentNumber',
        sql<number>`stockMoves.rowid`.as('rowId'),
        sql<string | null>`coalesce(recipient ->> 'tradeName', recipient ->> 'name', users.name)`.as('partyName'),
      ])
      .where(sql<boolean>`utcDate IN ${selectDistinctValues('stockMoves', 'utcDate')}`)
      .where('productId', '=', productId)
      .where('stockMoves.warehouseId', 'in', bindSqlList(warehouseIds))
      .orderBy('stockMoves.at', 'desc')
      .orderBy(sql`stockMoves.rowid`, 'desc')
      .offset(offset)
      .limit(limit)
      .execute();
  }

  async listLastLoadLines(vanId: string): Promise<StockOperation['lines']> {
    const load = await this.executor
      .selectFrom('stockOperations')
      .select('lines')
      .where('warehouseId', '=', vanId)
      .where('kind', '=', 'load')
      .orderBy('at', 'desc')
      .limit(1)
      .executeTakeFirst();
    return load?.lines ?? [];
  }

  /** Returns what the orders still have to deliver, one line per product. */
  async listReservedLines(orderIds: readonly string[]): Promise<StockOperation['lines']> {
    const reservations = await this.executor
      .selectFrom('reservations')
      .select(({fn}) => ['productId', fn.sum<number>('qtyThousandths').as('qtyThousandths')])
      .where('documentId', 'in', bindSqlList(orderIds))
      .groupBy('productId')
      .execute();
    return reservations.map(({productId, qtyThousandths}) => ({
      productId,
      qty: convertFromThousandths(qtyThousandths),
    }));
  }
}
