import {
  createAlert,
  type AlertDetails,
  type AlertKind,
  type DocumentWithState,
  DomainError,
  type RowKey,
  type StockMove,
  type SyncedRows,
  type SyncedTable,
} from '@trajin/domain';
import type {StoredTableRow} from '../database/jsonRows.ts';
import type {StoredRow} from '../database/models/syncedModels.ts';

export type RowLoader = (keys: readonly RowKey[]) => Promise<StoredTableRow[]>;
export type ChangedRows = {[Table in SyncedTable]?: StoredRow<Table>[]};

/** By ID. A null value records that the row does not exist. */
type LoadedRows = Map<string, StoredRow<SyncedTable> | null>;

export class UnloadedRowError extends Error {}

/**
 * The rows that one database transaction reads and changes. They are loaded in bulk, changed in memory item by item
 * and saved in bulk, so the number of queries does not depend on the number of items.
 */
export class WorkingSet {
  readonly stockMoves: StockMove[] = [];
  readonly version: number;
  readonly now: Date;
  private readonly loadRows: RowLoader;
  private readonly rowsByTable: {[Table in SyncedTable]?: LoadedRows} = {};
  private readonly changedIdsByTable = new Map<SyncedTable, Set<string>>();

  constructor(loadRows: RowLoader, {version, now}: {version: number; now: Date}) {
    this.loadRows = loadRows;
    this.version = version;
    this.now = now;
  }

  async loadKeys(keys: readonly RowKey[]): Promise<void> {
    const newKeys = keys.filter(({table, id}) => !this.getLoadedRows(table).has(id));
    const storedRows = newKeys.length > 0 ? await this.loadRows(newKeys) : [];
    newKeys.forEach(({table, id}) => this.getLoadedRows(table).set(id, null));
    storedRows.forEach(({table, row}) => this.getLoadedRows(table).set(row.id, row));
  }

  findRow<Table extends SyncedTable>(table: Table, id: string): StoredRow<Table> | null {
    const row = this.getLoadedRows(table).get(id);
    if (row === undefined) {
      throw new UnloadedRowError(`${table}/${id} was read before loadKeys loaded it`);
    }
    return row as StoredRow<Table> | null;
  }

  /** Throws DomainError `missingReference` if the company has no such row. */
  getRow<Table extends SyncedTable>(table: Table, id: string): StoredRow<Table> {
    const row = this.findRow(table, id);
    if (!row) {
      throw new DomainError('missingReference', `${table} has no row with id ${id}`);
    }
    return row;
  }

  getDocument(documentId: string): DocumentWithState {
    return {document: this.getRow('documents', documentId), state: this.getRow('documentStates', documentId)};
  }

  putRow<Table extends SyncedTable>(
    table: Table,
    row: SyncedRows[Table],
    writerInstallationId: string | null = null,
  ): void {
    this.getLoadedRows(table).set(row.id, {...row, version: this.version, writerInstallationId});
    this.changedIdsByTable.set(table, (this.changedIdsByTable.get(table) ?? new Set<string>()).add(row.id));
  }

  raiseAlert<Kind extends AlertKind>(kind: Kind, subjectId: string, details: AlertDetails[Kind]): void {
    this.putRow('alerts', createAlert(kind, subjectId, details, this.now));
  }

  getChangedRows(): ChangedRows {
    return Object.fromEntries(
      [...this.changedIdsByTable].map(([table, ids]) => [table, [...ids].map(id => this.getRow(table, id))]),
    );
  }

  private getLoadedRows(table: SyncedTable): LoadedRows {
    return (this.rowsByTable[table] ??= new Map());
  }
}
