import {getStockLevelId, type DateRange, type ExpectedStock, type Settlement} from '@trajin/domain';
import {sql, type SqlBool} from 'kysely';
import {convertFromCents, convertFromThousandths, sumCents} from '../sqlFragments.ts';
import type {PageRequest} from '../tables.ts';
import {Repository} from './repository.ts';

export interface SettlementSummary extends Pick<Settlement, 'id' | 'at' | 'date' | 'takings' | 'cashDifference'> {
  userName: string;
}

/** A null property does not filter. */
export interface SettlementFilter {
  userId: string | null;
  period: DateRange | null;
}

export class SettlementRepository extends Repository {
  /** Newest first. */
  listSummaries({userId, period}: SettlementFilter, {offset, limit}: PageRequest): Promise<SettlementSummary[]> {
    let query = this.executor
      .selectFrom('settlements')
      .innerJoin('users', 'users.id', 'settlements.userId')
      .select(['settlements.id', 'at', 'date', 'takings', 'cashDifference', 'users.name as userName']);
    if (userId) {
      query = query.where('userId', '=', userId);
    }
    if (period) {
      query = query.where('date', '>=', period.startDate).where('date', '<=', period.endDate);
    }
    return query.orderBy('at', 'desc').offset(offset).limit(limit).execute();
  }

  /** Sums what the user has sold after `previousSettlement`, or ever if it is null. */
  async sumSalesSince(userId: string, previousSettlement: Pick<Settlement, 'at' | 'date'> | null): Promise<string> {
    let query = this.executor
      .selectFrom('documentStates')
      .select(sumCents('salesTotal').as('cents'))
      .where('userId', '=', userId);
    if (previousSettlement) {
      query = query.where('date', '>=', previousSettlement.date).where('confirmedAt', '>', previousSettlement.at);
    }
    return convertFromCents((await query.executeTakeFirstOrThrow()).cents);
  }

  /** The products whose stock in the van is not zero, by name. */
  async listExpectedStock(vanWarehouseId: string): Promise<ExpectedStock[]> {
    const levels = await this.executor
      .selectFrom('currentStock')
      .innerJoin('products', 'products.id', 'currentStock.productId')
      .select(['productId', 'name as description', 'unit', 'qtyThousandths'])
      // A level's primary key starts with its warehouse, so this reads one key range.
      .where(sql<SqlBool>`currentStock.id GLOB ${getStockLevelId({warehouseId: vanWarehouseId, productId: '*'})}`)
      .where('qtyThousandths', '!=', 0)
      .where('tracksStock', '=', true)
      .orderBy('sortKey')
      .execute();
    return levels.map(({qtyThousandths, ...product}) => ({
      ...product,
      expectedQty: convertFromThousandths(qtyThousandths),
    }));
  }
}
