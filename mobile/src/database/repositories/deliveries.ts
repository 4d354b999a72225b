import type {DocumentState, SalesDocument} from '@trajin/domain';
import {sql, type RawBuilder} from 'kysely';
import {bindSqlList} from '../sqlFragments.ts';
import type {PageRequest} from '../tables.ts';
import {Repository} from './repository.ts';

export interface DeliveryScope {
  date: string;
  /** The orders of these customers are included. */
  includedCustomerIds: readonly string[];
  /** Otherwise, the orders of these customers are left out. */
  excludedCustomerIds: readonly string[];
  /** Limits the orders of the remaining customers to those that this user took. Null includes them all. */
  authorId: string | null;
}

export type DueDelivery = Pick<SalesDocument, 'id' | 'number' | 'date' | 'deliveryDate'> &
  Pick<DocumentState, 'openTotal'> & {customerName: string};

/** An order without a delivery date is due from the day after it was taken. */
function getDueCondition(date: string): RawBuilder<unknown> {
  return sql`state.type = 'order' AND isOpen = 1 AND coalesce(deliveryDate <= ${date}, state.date < ${date})`;
}

function selectDueOrders(columns: RawBuilder<unknown>, scope: DeliveryScope): RawBuilder<unknown> {
  const {date, includedCustomerIds, excludedCustomerIds, authorId} = scope;
  return sql`
    SELECT ${columns} FROM documentStates AS state JOIN documents USING (id)
    WHERE ${getDueCondition(date)}
      AND (state.customerId IN ${bindSqlList(includedCustomerIds)}
        OR ((${authorId} IS NULL OR state.userId = ${authorId})
          AND state.customerId NOT IN ${bindSqlList(excludedCustomerIds)}))`;
}

/** Open orders whose delivery date has come. */
export class DeliveryRepository extends Repository {
  /** Oldest order first. */
  async listDue(scope: DeliveryScope, {offset, limit}: PageRequest): Promise<DueDelivery[]> {
    const columns = sql`id, number, state.date, deliveryDate, openTotal,
      coalesce(recipient ->> 'tradeName', recipient ->> 'name') AS customerName`;
    const query = sql<DueDelivery>`
      ${selectDueOrders(columns, scope)} ORDER BY state.date, state.confirmedAt LIMIT ${limit} OFFSET ${offset}`;
    return (await query.execute(this.executor)).rows;
  }

  async findOldestDueId(customerId: string, date: string): Promise<string | null> {
    const query = sql<{id: string}>`
      SELECT id FROM documentStates AS state JOIN documents USING (id)
      WHERE state.customerId = ${customerId} AND ${getDueCondition(date)}
      ORDER BY state.date, state.confirmedAt LIMIT 1`;
    return (await query.execute(this.executor)).rows.at(0)?.id ?? null;
  }

  /** Returns how many orders are due, and which of `includedCustomerIds` have one. */
  async summarizeDue(scope: DeliveryScope): Promise<{orderCount: number; customerIds: string[]}> {
    const columns = sql`count(*) AS orderCount,
      json_group_array(state.customerId) FILTER (WHERE state.customerId IN ${bindSqlList(scope.includedCustomerIds)})
        AS customerIds`;
    const query = sql<{orderCount: number; customerIds: string[]}>`${selectDueOrders(columns, scope)}`;
    return (await query.execute(this.executor)).rows[0];
  }
}
