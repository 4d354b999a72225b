import {
  createId,
  DomainError,
  encodeRowSet,
  groupByKey,
  indexById,
  type Installation,
  type InvoiceRecord,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type ResultsResponse,
  type SubmissionState,
  type SubmitResponse,
  type SyncedRows,
  type SyncedTable,
} from '@trajin/domain';
import type {StoredRow} from '../../../server/src/database/models/syncedModels.ts';
import type {ItemReceipt} from '../../../server/src/database/models/syncStateModels.ts';
import type {Actor} from '../../../server/src/http/actor.ts';
import {assertSameEpoch} from '../../../server/src/sync/epoch.ts';
import {evaluateBatch} from '../../../server/src/sync/push/evaluateBatch.ts';
import {parseItem} from '../../../server/src/sync/push/parseItem.ts';
import {WorkingSet, type RowLoader} from '../../../server/src/sync/workingSet.ts';

interface Entry {
  table: SyncedTable;
  row: StoredRow<SyncedTable>;
}

/** One company's data in memory. It evaluates pushed items with the server's own rules. */
export class FakeCompanyStore {
  readonly epoch = createId();
  readonly installations: Installation[] = [];
  private readonly entriesByKey = new Map<string, Entry>();
  private readonly receipts = new Map<string, ItemReceipt>();
  private version = 0;
  private lockingInstallationId: string | null = null;

  findRow<Table extends SyncedTable>(table: Table, id: string): StoredRow<Table> | undefined {
    return this.entriesByKey.get(`${table}/${id}`)?.row as StoredRow<Table> | undefined;
  }

  listRows<Table extends SyncedTable>(table: Table): StoredRow<Table>[] {
    return [...this.entriesByKey.values()]
      .filter(entry => entry.table === table)
      .map(entry => entry.row as unknown as StoredRow<Table>);
  }

  /** Stores a change by the server, which devices receive with their next pull. */
  saveRow<Table extends SyncedTable>(table: Table, row: SyncedRows[Table]): void {
    this.entriesByKey.set(`${table}/${row.id}`, {
      table,
      row: {...row, version: ++this.version, writerInstallationId: null},
    });
  }

  /** Unlike the server's lock, this one does not expire. */
  acquireInvoicingLock(installationId: string): void {
    this.lockingInstallationId ??= installationId;
    if (this.lockingInstallationId !== installationId) {
      throw new DomainError('invoicingLocked', `installation ${this.lockingInstallationId} holds the invoicing lock`);
    }
  }

  releaseInvoicingLock(installationId: string): void {
    if (this.lockingInstallationId === installationId) {
      this.lockingInstallationId = null;
    }
  }

  async pushItems(actor: Actor, {epoch, items}: PushRequest): Promise<PushResponse> {
    assertSameEpoch(epoch, this.epoch);
    const loadRows: RowLoader = async keys =>
      keys.flatMap(({table, id}) => this.entriesByKey.get(`${table}/${id}`) ?? []);
    const workingSet = new WorkingSet(loadRows, {version: ++this.version, now: new Date()});
    const context = {
      workingSet,
      actor,
      installations: indexById(this.installations),
      receipts: this.receipts,
      hasProductionRecords: false,
    };

    const {results, newReceipts} = await evaluateBatch(context, items.map(parseItem));
    newReceipts.forEach(receipt => this.receipts.set(receipt.id, receipt));
    for (const [table, rows] of Object.entries(workingSet.getChangedRows())) {
      rows.forEach(row => this.entriesByKey.set(`${table}/${row.id}`, {table: table as SyncedTable, row}));
    }
    return {results, isCloned: false};
  }

  findSentResults(itemIds: string[]): ResultsResponse {
    const receipts = itemIds.flatMap(id => this.receipts.get(id) ?? []).filter(({status}) => status === 'sent');
    return {results: receipts.map(({id, commitVersion}) => ({id, status: 'sent', commitVersion}))};
  }

  /** Answers with a single page. The cursor is the version. */
  pullChanges(actor: Actor, since = '0'): PullResponse {
    const entries = [...this.entriesByKey.values()].filter(
      entry => entry.row.version > Number(since) && isVisible(entry, actor),
    );
    const rowSets = [...groupByKey(entries, entry => entry.table)].map(([table, tableEntries]) =>
      encodeRowSet(
        table,
        tableEntries.map(({row: {writerInstallationId: _writerId, ...row}}) => row),
      ),
    );
    return {
      rowSets,
      cursor: String(this.version),
      completeVersion: this.version,
      phase: 'changes',
      totalRowCount: null,
      serverTime: new Date().toISOString(),
      lastItem: null,
    };
  }

  /** Gives each stored pending record the `outcome` at once. */
  submitRecords(records: InvoiceRecord[], outcome: Partial<SubmissionState>): SubmitResponse {
    const findStoredRecords = (): StoredRow<'invoiceRecords'>[] =>
      records.flatMap(({id}) => this.findRow('invoiceRecords', id) ?? []);
    findStoredRecords()
      .filter(record => record.submitStatus === 'pending')
      .forEach(record => this.saveRow('invoiceRecords', {...record, attempts: 1, ...outcome}));
    return {statuses: findStoredRecords()};
  }
}

function isVisible({table, row}: Entry, {userId, role}: Actor): boolean {
  const isOwnRow = 'userId' in row && row.userId === userId;
  if (table === 'drafts') {
    return isOwnRow;
  }
  return table === 'alerts' || table === 'settlements' ? role === 'admin' || isOwnRow : true;
}
