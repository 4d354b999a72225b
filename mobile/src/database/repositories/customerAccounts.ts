import type {DocumentState, SalesDocument, Visit} from '@trajin/domain';
import {sql, type SqlBool} from 'kysely';
import {convertFromCents, bindSqlList} from '../sqlFragments.ts';
import {Repository} from './repository.ts';

export type CustomerDocument = Pick<SalesDocument, 'number' | 'dueDate' | 'deliveryDate' | 'grossTotal'> &
  Pick<DocumentState, 'id' | 'type' | 'customerId' | 'date' | 'confirmedAt' | 'status' | 'isOpen' | 'openTotal'>;

export type CustomerVisit = Visit & {userName: string | null};

const DOCUMENT_COLUMNS = [
  'state.id',
  'state.type',
  'state.customerId',
  'state.date',
  'state.confirmedAt',
  'status',
  'isOpen',
  'openTotal',
  'number',
  'dueDate',
  'deliveryDate',
  'grossTotal',
] as const;

/** Customers' codes, debts and history. CustomerRepository searches the customers themselves. */
export class CustomerAccountRepository extends Repository {
  /** Skips deleted customers. */
  findByCode(code: string): Promise<{name: string} | undefined> {
    return this.executor
      .selectFrom('customers')
      .select('name')
      .where('code', '=', code)
      .where('deleted', '=', false)
      .executeTakeFirst();
  }

  /** Orders to deliver, delivery notes to invoice and invoices to collect, oldest first. */
  listOpenDocuments(customerIds: readonly string[]): Promise<CustomerDocument[]> {
    return this.executor
      .selectFrom('documentStates as state')
      .innerJoin('documents', 'documents.id', 'state.id')
      .select(DOCUMENT_COLUMNS)
      .where('state.customerId', 'in', bindSqlList(customerIds))
      .where(sql<SqlBool>`isOpen = 1`)
      .orderBy('state.date')
      .orderBy('state.confirmedAt')
      .execute();
  }

  /** Delivered and cancelled orders, newest first. */
  listClosedOrders(customerId: string, limit: number): Promise<CustomerDocument[]> {
    return this.executor
      .selectFrom('documentStates as state')
      .innerJoin('documents', 'documents.id', 'state.id')
      .select(DOCUMENT_COLUMNS)
      .where('state.customerId', '=', customerId)
      .where('state.type', '=', 'order')
      .where('isOpen', '=', false)
      .orderBy('state.date', 'desc')
      .orderBy('state.confirmedAt', 'desc')
      .limit(limit)
      .execute();
  }

  listGrossTotals(documentIds: readonly string[]): Promise<Pick<SalesDocument, 'id' | 'grossTotal'>[]> {
    return this.executor
      .selectFrom('documents')
      .select(['id', 'grossTotal'])
      .where('id', 'in', bindSqlList(documentIds))
      .execute();
  }

  /** Returns the credit by customer ID. A customer who never had any has no entry. */
  async getCreditAmounts(customerIds: readonly string[]): Promise<Map<string, string>> {
    const credits = await this.executor
      .selectFrom('currentCredits')
      .selectAll()
      .where('id', 'in', bindSqlList(customerIds))
      .execute();
    return new Map(credits.map(credit => [credit.id, convertFromCents(credit.amountCents)]));
  }

  /** Newest first. */
  listVisits(customerId: string, limit: number): Promise<CustomerVisit[]> {
    return this.executor
      .selectFrom('visits')
      .leftJoin('users', 'users.id', 'visits.userId')
      .selectAll('visits')
      .select('users.name as userName')
      .where('customerId', '=', customerId)
      .orderBy('at', 'desc')
      .limit(limit)
      .execute();
  }
}
