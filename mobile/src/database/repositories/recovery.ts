import type {Change, RecoveredTransaction, SyncItem} from '@trajin/domain';
import {sql} from 'kysely';
import {bindSqlList} from '../sqlFragments.ts';
import {Repository} from './repository.ts';

/** A first pull sends these tables whole. */
const SHARED_MASTER_TABLES = [
  'configEntries',
  'warehouses',
  'priceLists',
  'priceListItems',
  'customers',
  'products',
  'routes',
] as const;

const VERSIONED_TABLES = [
  ...SHARED_MASTER_TABLES,
  'users',
  'alerts',
  'stockLevels',
  'customerCredits',
  'documentStates',
  'cancellations',
  'payments',
] as const;

const QUEUED_RECORD_IDS = sql<string>`(SELECT recordId FROM syncItems)`;

const UNSENT_ROW_IDS = sql<string>`(
  SELECT edit.value ->> '$.row.id' FROM syncItems, json_each(payload, '$.edits') AS edit
  WHERE status IN ('pending', 'failed'))`;

export type BlockedItem = Change & Pick<SyncItem, 'userId' | 'installationId'>;

/** Finds what a restored server has lost: after clearVersions and a complete pull, the rows that still have version 0. */
export class RecoveryRepository extends Repository {
  async clearVersions(): Promise<void> {
    for (const table of VERSIONED_TABLES) {
      await sql`UPDATE ${sql.table(table)} SET version = 0`.execute(this.executor);
    }
  }

  /** Returns the items that failed because the server lacked a row, their author or their installation. */
  async listBlockedItems(): Promise<BlockedItem[]> {
    const items = await this.executor
      .selectFrom('syncItems')
      .select(['entity', 'payload', 'userId', 'installationId'])
      .where('status', '=', 'failed')
      .where('errorCode', '=', 'missingReference')
      .execute();
    // Payloads were validated when they were queued.
    return items as BlockedItem[];
  }

  /** Returns the lost transactions of other devices. A pull sends none from before `historyStartDate`. */
  async listLostTransactions(historyStartDate: string): Promise<RecoveredTransaction[]> {
    const isLost = sql<boolean>`
      version = 0 AND userId IS NOT NULL AND date >= ${historyStartDate} AND id NOT IN ${QUEUED_RECORD_IDS}`;
    const documents = await this.executor
      .selectFrom('documents')
      .selectAll()
      .where('id', 'in', this.executor.selectFrom('documentStates').select('id').where(isLost))
      .orderBy('confirmedAt')
      .execute();
    const cancellations = await this.executor.selectFrom('cancellations').selectAll().where(isLost).execute();
    const payments = await this.executor.selectFrom('payments').selectAll().where(isLost).orderBy('at').execute();

    const invoiceIds = [...documents.map(({id}) => id), ...cancellations.map(({documentId}) => documentId)];
    const records = await this.executor
      .selectFrom('invoiceRecords')
      .selectAll()
      .where('invoiceId', 'in', bindSqlList(invoiceIds))
      .execute();
    const recordsByKey = new Map(records.map(record => [`${record.kind}/${record.invoiceId}`, record]));
    return [
      ...documents.map(document => ({document, record: recordsByKey.get(`registration/${document.id}`) ?? null})),
      ...cancellations.map(cancellation => ({
        cancellation,
        record: recordsByKey.get(`cancellation/${cancellation.documentId}`) ?? null,
      })),
      ...payments.map(payment => ({payment})),
    ];
  }

  /** Stops showing what the server does not hold. Documents and devices' payments stay readable. */
  async hideLostRows(historyStartDate: string): Promise<void> {
    const statements = [
      ...SHARED_MASTER_TABLES.map(
        table => sql`UPDATE ${sql.table(table)} SET deleted = 1 WHERE version = 0 AND id NOT IN ${UNSENT_ROW_IDS}`,
      ),
      sql`UPDATE users SET active = 0, email = NULL WHERE version = 0`,
      sql`DELETE FROM alerts WHERE version = 0`,
      sql`UPDATE stockLevels SET qty = '0' WHERE version = 0`,
      sql`UPDATE customerCredits SET amount = '0.00' WHERE version = 0`,
      sql`UPDATE documentStates SET isOpen = 0, openTotal = '0.00'
          WHERE version = 0 AND isOpen = 1 AND id NOT IN ${QUEUED_RECORD_IDS}`,
      sql`DELETE FROM reservations WHERE documentId NOT IN (SELECT id FROM documentStates WHERE isOpen = 1)`,
      // The server imports the ERP's payments again, under new IDs.
      sql`DELETE FROM payments WHERE version = 0 AND userId IS NULL AND date >= ${historyStartDate}`,
    ];
    for (const statement of statements) {
      await statement.execute(this.executor);
    }
  }
}
