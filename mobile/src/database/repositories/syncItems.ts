import {LIMITS, MASTER_TABLES, type SyncItem} from '@trajin/domain';
import {sql} from 'kysely';
import {bindSqlList} from '../sqlFragments.ts';
import type {PageRequest, QueuedItem, SyncItemStatus} from '../tables.ts';
import {Repository} from './repository.ts';

const ITEM_COLUMNS = [
  'id',
  'installationId',
  'sequence',
  'userId',
  'entity',
  'recordId',
  'op',
  'payload',
  'createdAt',
] as const;
const QUEUED_ITEM_COLUMNS = [...ITEM_COLUMNS, 'status', 'errorCode', 'error'] as const;
const UNSENT_STATUSES = ['pending', 'conflict', 'failed'] as const;
const PENDING_FIELDS = {status: 'pending', errorCode: null, error: null, sentAt: null} as const;

export type ItemOutcome = Pick<QueuedItem, 'id' | 'status'> & Partial<Pick<QueuedItem, 'errorCode' | 'error'>>;

/** Counts of distinct records, so a draft and its confirmation are one change. */
export interface QueueCounts {
  pendingCount: number;
  conflictCount: number;
  failedCount: number;
}

export class SyncItemRepository extends Repository {
  async enqueueItem(item: Omit<SyncItem, 'payload'>, payloadJson: string): Promise<void> {
    await this.executor
      .insertInto('syncItems')
      .values({...item, ...PENDING_FIELDS, payload: payloadJson, payloadLength: payloadJson.length})
      .execute();
  }

  /** Returns the oldest pending items that fit `maxPayloadLength`, and at least one. A null `userId` means every author. */
  async listNextBatch(userId: string | null, maxPayloadLength: number): Promise<SyncItem[]> {
    const candidates = await this.executor
      .selectFrom('syncItems')
      .select(['id', 'payloadLength'])
      .where('status', '=', 'pending')
      .where('sentAt', 'is', null)
      .$if(userId !== null, query => query.where('userId', '=', userId))
      .orderBy('position')
      .limit(LIMITS.itemsPerBatch)
      .execute();
    let totalLength = 0;
    const ids = candidates
      .filter(({payloadLength}, index) => (totalLength += payloadLength) <= maxPayloadLength || index === 0)
      .map(({id}) => id);
    if (ids.length === 0) {
      return [];
    }
    return this.executor
      .selectFrom('syncItems')
      .select(ITEM_COLUMNS)
      .where('id', 'in', bindSqlList(ids))
      .orderBy('position')
      .execute();
  }

  /** Lists failed items and conflicts first, then pending items, each oldest first. */
  listUnsentItems({offset, limit}: PageRequest): Promise<QueuedItem[]> {
    return this.executor
      .selectFrom('syncItems')
      .select(QUEUED_ITEM_COLUMNS)
      .where('status', 'in', UNSENT_STATUSES)
      .orderBy(sql`status = 'pending'`)
      .orderBy('position')
      .offset(offset)
      .limit(limit)
      .execute();
  }

  findItem(itemId: string): Promise<QueuedItem | undefined> {
    return this.executor
      .selectFrom('syncItems')
      .select(QUEUED_ITEM_COLUMNS)
      .where('id', '=', itemId)
      .executeTakeFirst();
  }

  async findIdBySequence(installationId: string, sequence: number): Promise<string | null> {
    const item = await this.executor
      .selectFrom('syncItems')
      .select('id')
      .where('installationId', '=', installationId)
      .where('sequence', '=', sequence)
      .executeTakeFirst();
    return item?.id ?? null;
  }

  async getCounts(): Promise<QueueCounts> {
    const rows = await this.executor
      .selectFrom('syncItems')
      .select(({fn}) => ['status', fn.count<number>('recordId').distinct().as('recordCount')])
      .where('status', 'in', UNSENT_STATUSES)
      .groupBy('status')
      .execute();
    const getCount = (status: SyncItemStatus): number => rows.find(row => row.status === status)?.recordCount ?? 0;
    return {pendingCount: getCount('pending'), conflictCount: getCount('conflict'), failedCount: getCount('failed')};
  }

  /** Returns the IDs of the master rows that have an edit waiting to be pushed, by `userId` if it is given. */
  async listPendingRowIds(userId?: string): Promise<Set<string>> {
    const isByAuthor = userId ? sql`userId = ${userId}` : sql`true`;
    const {rows} = await sql<{rowId: string}>`
      SELECT edit.value ->> '$.row.id' AS rowId FROM syncItems, json_each(payload, '$.edits') AS edit
      WHERE status = 'pending' AND entity IN ${bindSqlList(MASTER_TABLES)} AND ${isByAuthor}`.execute(this.executor);
    return new Set(rows.map(row => row.rowId));
  }

  async saveOutcomes(outcomes: readonly ItemOutcome[]): Promise<void> {
    await sql`
      UPDATE syncItems
      SET status = value ->> 'status', errorCode = value ->> 'errorCode', error = value ->> 'error'
      FROM json_each(${JSON.stringify(outcomes)}) WHERE syncItems.id = value ->> 'id'`.execute(this.executor);
  }

  /** Deletes failed edits of a row that a later edit has replaced on the server; a retry would undo that edit. */
  async deleteSupersededEdits(sentItemIds: readonly string[]): Promise<void> {
    await sql`
      DELETE FROM syncItems AS failed
      WHERE status = 'failed' AND json_array_length(payload, '$.edits') = 1 AND EXISTS (
        SELECT 1 FROM syncItems AS sent
        WHERE sent.id IN ${bindSqlList(sentItemIds)} AND sent.position > failed.position
          AND sent.recordId = failed.payload ->> '$.edits[0].row.id'
      )`.execute(this.executor);
  }

  async requeueFailedItem(itemId: string): Promise<void> {
    await this.executor
      .updateTable('syncItems')
      .set(PENDING_FIELDS)
      .where('status', '=', 'failed')
      .where('id', '=', itemId)
      .execute();
  }

  /** Requeues the items that failed because the server lacked a row that they refer to. Returns their number. */
  async requeueDependentItems(): Promise<number> {
    const rows = await this.executor
      .updateTable('syncItems')
      .set(PENDING_FIELDS)
      .where('status', '=', 'failed')
      .where('errorCode', '=', 'missingReference')
      .returning('id')
      .execute();
    return rows.length;
  }

  async requeueSentItems(): Promise<void> {
    await this.executor.updateTable('syncItems').set(PENDING_FIELDS).where('status', '=', 'sent').execute();
  }

  async deleteItem(itemId: string): Promise<void> {
    await this.executor.deleteFrom('syncItems').where('id', '=', itemId).execute();
  }

  /** Starts the retention period of the items that were sent since the previous call. */
  async stampSentItems(serverTime: string): Promise<void> {
    await this.executor
      .updateTable('syncItems')
      .set({sentAt: serverTime})
      .where('status', '=', 'sent')
      .where('sentAt', 'is', null)
      .execute();
  }

  async deleteItemsSentBefore(date: string): Promise<void> {
    await this.executor.deleteFrom('syncItems').where('status', '=', 'sent').where('sentAt', '<', date).execute();
  }
}
