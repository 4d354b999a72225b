import type {DateRange, Payment, PaymentMethod, SalesDocument} from '@trajin/domain';
import {sql, type RawBuilder, type SelectQueryBuilder, type SqlBool} from 'kysely';
import {convertFromCents, sumCents, bindSqlList} from '../sqlFragments.ts';
import type {PageRequest, Tables} from '../tables.ts';
import {Repository} from './repository.ts';

export interface PaymentSummary extends Payment {
  customerName: string | null;
  userName: string | null;
  /** The payment that reverses this one. */
  reversalId: string | null;
}

/** A missing or null property does not filter. */
export interface PaymentFilter {
  customerId?: string | null;
  method?: PaymentMethod | null;
  period?: DateRange | null;
  paymentIds?: readonly string[];
}

function matchFilter({customerId, method, period, paymentIds}: PaymentFilter): RawBuilder<SqlBool> {
  const conditions = [
    sql`1`,
    customerId && sql`customerId = ${customerId}`,
    method && sql`method = ${method}`,
    period && sql`date BETWEEN ${period.startDate} AND ${period.endDate}`,
    paymentIds && sql`id IN ${bindSqlList(paymentIds)}`,
  ];
  return sql<SqlBool>`${sql.join(conditions.filter(Boolean), sql` AND `)}`;
}

/**
 * The user in whose takings a row of `payments` counts. A reversal counts for the author of the original, unless that
 * author had already settled the original.
 */
export const TAKINGS_USER_ID = sql<string>`coalesce(
  (SELECT original.userId FROM payments AS original
   WHERE original.id = payments.reversedPaymentId AND NOT EXISTS (
     SELECT 1 FROM settlements
     WHERE settlements.userId = original.userId AND instr(paymentIds, original.id) AND NOT instr(paymentIds, payments.id)
   )),
  payments.userId
)`;

export class PaymentRepository extends Repository {
  async findSummary(paymentId: string): Promise<PaymentSummary | null> {
    return (await this.selectSummaries().where('id', '=', paymentId).executeTakeFirst()) ?? null;
  }

  /** Newest first. */
  listSummaries(filter: PaymentFilter, {offset, limit}: PageRequest): Promise<PaymentSummary[]> {
    return this.selectSummaries()
      .where(matchFilter(filter))
      .orderBy('date', 'desc')
      .orderBy('at', 'desc')
      .offset(offset)
      .limit(limit)
      .execute();
  }

  async sumAmounts(filter: PaymentFilter): Promise<string> {
    const {cents} = await this.executor
      .selectFrom('payments')
      .select(sumCents('amount').as('cents'))
      .where(matchFilter(filter))
      .executeTakeFirstOrThrow();
    return convertFromCents(cents);
  }

  /** The payments with an allocation to `invoice`, oldest first. */
  listByInvoice(invoice: Pick<SalesDocument, 'id' | 'customerId'>): Promise<PaymentSummary[]> {
    // A simplified invoice has no customer, and takes credit from the customer of its replacement (F3).
    const matchesPayer =
      invoice.customerId === null
        ? sql`(customerId IS NULL OR customerId IN (
            SELECT states.customerId FROM documentLinks JOIN documentStates AS states ON states.id = documentId
            WHERE sourceId = ${invoice.id}))`
        : sql`customerId = ${invoice.customerId}`;
    return this.selectSummaries()
      .where(sql<SqlBool>`${matchesPayer} AND instr(allocations, ${invoice.id})`)
      .orderBy('date')
      .orderBy('at')
      .execute();
  }

  /** Oldest first. */
  listByCustomer(customerId: string): Promise<Payment[]> {
    return this.executor
      .selectFrom('payments')
      .selectAll()
      .where('customerId', '=', customerId)
      .orderBy('date')
      .orderBy('at')
      .execute();
  }

  /** The payments in the user's takings that no settlement names. */
  async listUnsettled(userId: string): Promise<Payment[]> {
    // The first condition lets SQLite use its indexes.
    const {rows} = await sql<Payment>`
      SELECT * FROM payments
      WHERE (userId = ${userId} OR reversedPaymentId > '') AND ${TAKINGS_USER_ID} = ${userId}
        AND id NOT IN (SELECT value FROM settlements, json_each(paymentIds) WHERE settlements.userId = ${userId})
      ORDER BY at`.execute(this.executor);
    return rows;
  }

  private selectSummaries(): SelectQueryBuilder<Tables, 'payments', PaymentSummary> {
    return this.executor
      .selectFrom('payments')
      .selectAll()
      .select([
        sql<string | null>`(SELECT coalesce(tradeName, name) FROM customers WHERE id = payments.customerId)`.as(
          'customerName',
        ),
        sql<string | null>`(SELECT name FROM users WHERE id = payments.userId)`.as('userName'),
        sql<string | null>`(SELECT id FROM payments AS reversal WHERE reversedPaymentId = payments.id)`.as(
          'reversalId',
        ),
      ]);
  }
}
