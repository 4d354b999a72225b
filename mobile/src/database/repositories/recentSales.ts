import type {SalesDocument} from '@trajin/domain';
import {Repository} from './repository.ts';

export class RecentSaleRepository extends Repository {
  /** Returns the first document of each of the customer's latest conversion chains, newest first. */
  listByCustomer(customerId: string, limit: number): Promise<Pick<SalesDocument, 'lines'>[]> {
    return this.executor
      .selectFrom('documentStates as states')
      .innerJoin('documents', 'documents.id', 'states.id')
      .select('documents.lines')
      .where('states.customerId', '=', customerId)
      .where('states.status', '!=', 'cancelled')
      .where('documents.sourceDocId', 'is', null)
      .orderBy('states.date', 'desc')
      .orderBy('states.confirmedAt', 'desc')
      .limit(limit)
      .execute();
  }
}
