import {getStockLevelId, type StockMove} from '@trajin/domain';
import {sql} from 'kysely';
import {insertRows} from '../bulkInsert.ts';
import {convertFromThousandths, bindSqlList} from '../sqlFragments.ts';
import {Repository} from './repository.ts';

export class StockRepository extends Repository {
  /** Returns the current quantity by product ID. A product that never moved in the warehouse has no entry. */
  async getQuantities(warehouseId: string, productIds: readonly string[]): Promise<Map<string, string>> {
    const levelIds = productIds.map(productId => getStockLevelId({warehouseId, productId}));
    const levels = await this.executor
      .selectFrom('currentStock')
      .select(['productId', 'qtyThousandths'])
      .where('id', 'in', bindSqlList(levelIds))
      .execute();
    return new Map(levels.map(level => [level.productId, convertFromThousandths(level.qtyThousandths)]));
  }

  /** Returns what open orders still have to deliver, by product ID. A product without reservations has no entry. */
  async getReservedQuantities(productIds: readonly string[]): Promise<Map<string, string>> {
    const reservations = await this.executor
      .selectFrom('reservations')
      .select(({fn}) => ['productId', fn.sum<number>('qtyThousandths').as('qtyThousandths')])
      .where('productId', 'in', bindSqlList(productIds))
      .groupBy('productId')
      .execute();
    return new Map(
      reservations.map(({productId, qtyThousandths}) => [productId, convertFromThousandths(qtyThousandths)]),
    );
  }

  /** False while goods have only left the warehouse: none were received, loaded, counted or imported. */
  async isStocked(warehouseId: string): Promise<boolean> {
    // A level's primary key starts with its warehouse, so this reads one key range.
    const idPattern = getStockLevelId({warehouseId, productId: '*'});
    const {rows} = await sql<{isStocked: number}>`
      SELECT EXISTS (
        SELECT 1 FROM stockOperations WHERE warehouseId = ${warehouseId}
        UNION ALL
        SELECT 1 FROM currentStock WHERE id GLOB ${idPattern} AND qtyThousandths > 0
      ) AS isStocked`.execute(this.executor);
    return rows[0].isStocked === 1;
  }

  insertMoves(moves: readonly StockMove[]): Promise<void> {
    return insertRows(this.executor, 'stockMoves', moves);
  }
}
