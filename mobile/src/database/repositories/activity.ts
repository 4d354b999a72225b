import {
  countDaysBetween,
  HISTORY_DAYS,
  type DateRange,
  type DocumentState,
  type SalesDocument,
  type Visit,
} from '@trajin/domain';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {convertFromCents, selectCents, selectDistinctValues, sumCents} from '../sqlFragments.ts';
import type {PageRequest} from '../tables.ts';
import {TAKINGS_USER_ID} from './payments.ts';
import {Repository} from './repository.ts';

export interface ActivityFilter {
  period: DateRange;
  /** Null includes every user. */
  userId: string | null;
}

export interface Sales {
  salesTotal: string;
  /** Documents that add to the total. Conversions, returns and rectifications are not counted. */
  saleCount: number;
}

export type DailySales = Sales & {date: string};

/** `customerId` and `customerName` are null for walk-in sales. */
export type CustomerSales = Sales & {customerId: string | null; customerName: string | null};

export type LoggedVisit = Visit & {customerName: string; userName: string | null};

const DOCUMENT_COLUMNS = ['number', 'invoiceType', 'netTotal', 'vatTotal', 'surchargeTotal', 'grossTotal'] as const;

export type DocumentSales = Pick<SalesDocument, (typeof DOCUMENT_COLUMNS)[number]> &
  Pick<DocumentState, 'type' | 'date' | 'status' | 'salesTotal'> &
  Record<'userName' | 'recipientName' | 'recipientTaxId', string | null>;

const SALES_COLUMNS = [
  sumCents('salesTotal').as('cents'),
  sql<number>`sum(${selectCents('salesTotal')} > 0)`.as('saleCount'),
] as const;

/** From this length, a period holds most of the history that a first sync downloads. */
const LONG_PERIOD_DAYS = HISTORY_DAYS / 2;

function matchFilter(
  table: 'documentStates' | 'payments' | 'visits',
  {period: {startDate, endDate}, userId}: ActivityFilter,
): RawBuilder<SqlBool> {
  const isInPeriod = sql`BETWEEN ${startDate} AND ${endDate}`;
  if (userId === null) {
    return sql<SqlBool>`${sql.ref(`${table}.date`)} ${isInPeriod}`;
  }
  // With a list of dates, SQLite seeks the user's rows in an index on (date, userId) and skips those of other users.
  const dates = sql`SELECT value FROM ${selectDistinctValues(table, 'date')} WHERE value ${isInPeriod}`;
  return sql<SqlBool>`${sql.ref(`${table}.date`)} IN (${dates}) AND ${sql.ref(`${table}.userId`)} = ${userId}`;
}

/** Sales, collections and visits by period and user. */
export class ActivityRepository extends Repository {
  /** Oldest first. A date without documents has no row. */
  async listDailySales(filter: ActivityFilter): Promise<DailySales[]> {
    const rows = await this.executor
      .selectFrom('documentStates')
      .select(['date', ...SALES_COLUMNS])
      .where(matchFilter('documentStates', filter))
      .groupBy('date')
      .orderBy('date')
      .execute();
    return rows.map(({cents, ...row}) => ({...row, salesTotal: convertFromCents(cents)}));
  }

  /** Highest total first, without the customers whose total is zero. */
  async listCustomerSales(filter: ActivityFilter, {offset, limit}: PageRequest): Promise<CustomerSales[]> {
    const isMatch = matchFilter('documentStates', filter);
    const matchesMostRows =
      filter.userId === null && countDaysBetween(filter.period.startDate, filter.period.endDate) >= LONG_PERIOD_DAYS;
    // A unary plus hides its operand from the planner. SQLite thus either scans documentStatesByCustomer in order, or
    // reads only the matches from salesByDate and sorts them.
    const totals = this.executor
      .selectFrom('documentStates')
      .select(['customerId', ...SALES_COLUMNS])
      .where(matchesMostRows ? sql<SqlBool>`+(${isMatch})` : isMatch)
      .groupBy(matchesMostRows ? sql`customerId` : sql`+customerId`)
      .having(sql`cents`, '!=', 0)
      .orderBy('cents', 'desc')
      .offset(offset)
      .limit(limit);
    const rows = await this.executor
      .selectFrom(totals.as('totals'))
      .leftJoin('customers', 'customers.id', 'totals.customerId')
      .selectAll('totals')
      .select(({fn}) => fn.coalesce('tradeName', 'name').as('customerName'))
      .orderBy('cents', 'desc')
      .execute();
    return rows.map(({cents, ...row}) => ({...row, salesTotal: convertFromCents(cents)}));
  }

  async countDocuments(filter: ActivityFilter): Promise<number> {
    const {documentCount} = await this.executor
      .selectFrom('documentStates')
      .select(({fn}) => fn.countAll<number>().as('documentCount'))
      .where(matchFilter('documentStates', filter))
      .executeTakeFirstOrThrow();
    return documentCount;
  }

  /** Oldest first. */
  listDocumentSales(filter: ActivityFilter): Promise<DocumentSales[]> {
    return this.executor
      .selectFrom('documentStates')
      .innerJoin('documents', 'documents.id', 'documentStates.id')
      .leftJoin('users', 'users.id', 'documentStates.userId')
      .select(DOCUMENT_COLUMNS)
      .select(sql<string | null>`recipient ->> 'name'`.as('recipientName'))
      .select(sql<string | null>`recipient ->> 'taxId'`.as('recipientTaxId'))
      .select(['documentStates.type', 'documentStates.date', 'status', 'salesTotal', 'users.name as userName'])
      .where(matchFilter('documentStates', filter))
      .orderBy('documentStates.date')
      .orderBy('documentStates.confirmedAt')
      .orderBy(sql`documents.rowid`)
      .execute();
  }

  /** Collections minus refunds and reversals. */
  async sumPayments(filter: ActivityFilter): Promise<string> {
    const {rows} = await sql<{cents: number}>`
      SELECT (
        SELECT ${sumCents('amount')} FROM payments INDEXED BY paymentAmountsByDate
        WHERE reversedPaymentId IS NULL AND ${matchFilter('payments', filter)}
      ) + (
        SELECT ${sumCents('amount')} FROM payments INDEXED BY reversalsByPayment
        WHERE reversedPaymentId IS NOT NULL AND ${matchFilter('payments', {...filter, userId: null})}
          AND (${filter.userId} IS NULL OR ${TAKINGS_USER_ID} = ${filter.userId})
      ) AS cents`.execute(this.executor);
    return convertFromCents(rows[0].cents);
  }

  async countVisits(filter: ActivityFilter): Promise<number> {
    const {visitCount} = await this.executor
      .selectFrom('visits')
      .select(({fn}) => fn.countAll<number>().as('visitCount'))
      .where(matchFilter('visits', filter))
      .executeTakeFirstOrThrow();
    return visitCount;
  }

  /** Newest first. */
  listVisits(filter: ActivityFilter, {offset, limit}: PageRequest): Promise<LoggedVisit[]> {
    return this.executor
      .selectFrom('visits')
      .innerJoin('customers', 'customers.id', 'visits.customerId')
      .leftJoin('users', 'users.id', 'visits.userId')
      .selectAll('visits')
      .select(({fn}) => [fn.coalesce('tradeName', 'customers.name').as('customerName'), 'users.name as userName'])
      .where(matchFilter('visits', filter))
      .orderBy('date', 'desc')
      .orderBy('at', 'desc')
      .offset(offset)
      .limit(limit)
      .execute();
  }
}
