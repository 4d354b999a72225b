import {sql} from 'kysely';
import {convertFromCents, sumCents} from '../sqlFragments.ts';
import {Repository} from './repository.ts';

/** The uninvoiced delivery notes of one monthly customer in one calendar month. */
export interface DeliveryGroup {
  /** `YYYY-MM`. */
  month: string;
  customerId: string;
  customerName: string;
  /** Oldest first. */
  deliveryNoteIds: string[];
  openTotal: string;
}

export class MonthlyDeliveryRepository extends Repository {
  /** Sorted by month, then by customer. */
  async listGroups(): Promise<DeliveryGroup[]> {
    const groups = await this.executor
      .selectFrom('documentStates as states')
      .innerJoin('customers', 'customers.id', 'states.customerId')
      .select(({fn}) => [
        sql<string>`substr(date, 1, 7)`.as('month'),
        'customers.id as customerId',
        fn.coalesce('customers.tradeName', 'customers.name').as('customerName'),
        sql<string>`group_concat(states.id ORDER BY confirmedAt)`.as('joinedIds'),
        sumCents('openTotal').as('openCents'),
      ])
      .where(sql<boolean>`isOpen = 1`)
      .where('type', '=', 'deliveryNote')
      .where('invoicingMode', '=', 'monthly')
      .groupBy(['month', 'customers.id'])
      .orderBy('month')
      .orderBy('sortKey')
      .execute();
    return groups.map(({joinedIds, openCents, ...group}) => ({
      ...group,
      deliveryNoteIds: joinedIds.split(','),
      openTotal: convertFromCents(openCents),
    }));
  }
}
