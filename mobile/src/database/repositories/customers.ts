import type {Customer, Versioned} from '@trajin/domain';
import {sql} from 'kysely';
import {matchSearchText} from '../sqlFragments.ts';
import type {PageRequest} from '../tables.ts';
import {Repository} from './repository.ts';

export interface CustomerFilter {
  /** Words of the name, trade name, tax ID or code. */
  searchText?: string;
  routeId?: string | null;
}

export class CustomerRepository extends Repository {
  /** Sorted by display name, without deleted customers. */
  searchCustomers(
    {searchText = '', routeId = null}: CustomerFilter,
    {offset, limit}: PageRequest,
  ): Promise<Versioned<Customer>[]> {
    const stopIds = sql<string>`(SELECT stop.value FROM routes, json_each(customerIds) AS stop WHERE routes.id = ${routeId})`;
    return this.executor
      .selectFrom('customers')
      .selectAll()
      .where('deleted', '=', false)
      .where(matchSearchText('customers', searchText))
      .$if(routeId !== null, query => query.where('id', 'in', stopIds))
      .orderBy('sortKey')
      .offset(offset)
      .limit(limit)
      .execute();
  }
}
