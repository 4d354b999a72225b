import type {StopEventKind} from '@trajin/domain';
import {sql} from 'kysely';
import {selectCents} from '../sqlFragments.ts';
import {Repository} from './repository.ts';

/** One user's work on one date. */
export interface Workday {
  userId: string;
  date: string;
}

export interface StopEvent {
  customerId: string;
  kind: StopEventKind;
  salesTotal: string;
}

/** What the company and the user have done so far, according to the local database. */
export interface UsageSummary {
  hasProducts: boolean;
  hasCustomers: boolean;
  hasDocuments: boolean;
  hasVanHistory: boolean;
  openAlertCount: number;
}

export class WorkdayRepository extends Repository {
  /** Invoicing a delivery note and correcting a document are desk work, so they are not events at a stop. */
  async listStopEvents({userId, date}: Workday): Promise<StopEvent[]> {
    // The unary plus makes SQLite read the payments of one date instead of all those of the user.
    const {rows} = await sql<StopEvent>`
      SELECT state.customerId, state.salesTotal,
        iif(sourceDocId IS NULL OR ${selectCents('state.salesTotal')} > 0, 'order', 'delivery') AS kind
      FROM documentStates AS state
        JOIN documents USING (id)
        LEFT JOIN documentStates AS source ON source.id = sourceDocId
      WHERE state.date = ${date} AND state.userId = ${userId} AND state.customerId IS NOT NULL
        AND state.status != 'cancelled' AND (sourceDocId IS NULL OR source.type = 'order')
      UNION ALL
      SELECT customerId, '0.00', 'collection' FROM payments
      WHERE date = ${date} AND +userId = ${userId} AND customerId IS NOT NULL AND kind = 'collection'
        AND NOT EXISTS (SELECT 1 FROM payments AS reversal WHERE reversal.reversedPaymentId = payments.id)
      UNION ALL
      SELECT customerId, '0.00', outcome FROM visits WHERE date = ${date} AND userId = ${userId}`.execute(
      this.executor,
    );
    return rows;
  }

  async getUsageSummary(userId: string, vanWarehouseId: string | null): Promise<UsageSummary> {
    const {rows} = await sql<Record<keyof UsageSummary, number>>`
      SELECT
        EXISTS (SELECT 1 FROM products WHERE deleted = 0) AS hasProducts,
        EXISTS (SELECT 1 FROM customers WHERE deleted = 0) AS hasCustomers,
        EXISTS (SELECT 1 FROM documentStates) AS hasDocuments,
        EXISTS (SELECT 1 FROM stockOperations WHERE warehouseId = ${vanWarehouseId} AND kind = 'load')
          OR EXISTS (SELECT 1 FROM settlements WHERE userId = ${userId}) AS hasVanHistory,
        (SELECT count(*) FROM alerts WHERE resolvedAt IS NULL) AS openAlertCount`.execute(this.executor);
    const [{hasProducts, hasCustomers, hasDocuments, hasVanHistory, openAlertCount}] = rows;
    return {
      hasProducts: hasProducts === 1,
      hasCustomers: hasCustomers === 1,
      hasDocuments: hasDocuments === 1,
      hasVanHistory: hasVanHistory === 1,
      openAlertCount,
    };
  }
}
