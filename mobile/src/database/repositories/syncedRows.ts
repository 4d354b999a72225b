import {
  encodeRowSet,
  INITIAL_SUBMISSION_STATE,
  DomainError,
  type RowSet,
  type SyncedRows,
  type SyncedTable,
  type Versioned,
} from '@trajin/domain';
import {sql} from 'kysely';
import {insertRowSet, type UpdatedColumns} from '../bulkInsert.ts';
import {sortByName} from '../sortByName.ts';
import {bindSqlList} from '../sqlFragments.ts';
import {Repository} from './repository.ts';

const UPDATED_COLUMNS: Record<string, UpdatedColumns> = {
  documents: [],
  invoiceRecords: [...Object.keys(INITIAL_SUBMISSION_STATE), 'version'],
};

/** Access by ID to any synced table. Tombstones are included. */
export class SyncedRowRepository extends Repository {
  async findByIds<Table extends SyncedTable>(
    table: Table,
    ids: readonly string[],
  ): Promise<Versioned<SyncedRows[Table]>[]> {
    if (ids.length === 0) {
      return [];
    }
    const query = sql<Versioned<SyncedRows[Table]>>`SELECT * FROM ${sql.table(table)} WHERE id IN ${bindSqlList(ids)}`;
    return (await query.execute(this.executor)).rows;
  }

  async findById<Table extends SyncedTable>(
    table: Table,
    id: string | null,
  ): Promise<Versioned<SyncedRows[Table]> | null> {
    const [row] = await this.findByIds(table, id === null ? [] : [id]);
    return row ?? null;
  }

  /** Throws DomainError `notFound` if the device has no such row. */
  async getById<Table extends SyncedTable>(table: Table, id: string): Promise<Versioned<SyncedRows[Table]>> {
    const row = await this.findById(table, id);
    if (!row) {
      throw new DomainError('notFound', `${table} has no row with id ${id}`);
    }
    return row;
  }

  async findStoredIds(table: SyncedTable, ids: readonly string[]): Promise<Set<string>> {
    if (ids.length === 0) {
      return new Set();
    }
    const {rows} = await sql<{id: string}>`SELECT id FROM ${sql.table(table)} WHERE id IN ${bindSqlList(ids)}`.execute(
      this.executor,
    );
    return new Set(rows.map(row => row.id));
  }

  /** For the tables that stay small. */
  async listAll<Table extends 'companies' | 'configEntries' | 'users' | 'warehouses' | 'priceLists' | 'routes'>(
    table: Table,
  ): Promise<Versioned<SyncedRows[Table]>[]> {
    return (await sql<Versioned<SyncedRows[Table]>>`SELECT * FROM ${sql.table(table)}`.execute(this.executor)).rows;
  }

  /** Sorted by name, without tombstones. */
  async listNames(table: 'priceLists' | 'routes' | 'users'): Promise<{id: string; name: string}[]> {
    const query = this.executor
      .selectFrom(table)
      .select(['id', 'name'])
      .$if(table !== 'users', builder => builder.where('deleted', '=', false));
    return sortByName(await query.execute());
  }

  /** Writes rows without queueing them. Use cases call saveMasterRows or recordTransaction instead. */
  upsertRows<Table extends SyncedTable>(table: Table, rows: readonly SyncedRows[Table][]): Promise<void> {
    return insertRowSet(this.executor, encodeRowSet(table, rows), UPDATED_COLUMNS[table] ?? 'all');
  }

  /** Skips the tables and columns that a newer server sends and this version of the app does not have. */
  async upsertServerRows({table, columns, rows}: RowSet): Promise<void> {
    const tableInfo = await sql<{name: string}>`SELECT name FROM pragma_table_info(${table})`.execute(this.executor);
    const isKnown = columns.map(column => tableInfo.rows.some(({name}) => name === column));
    const filterKnownColumns = <Value>(values: Value[]): Value[] => values.filter((_value, index) => isKnown[index]);
    if (isKnown.includes(true)) {
      const rowSet = {
        table,
        columns: filterKnownColumns(columns),
        rows: isKnown.includes(false) ? rows.map(filterKnownColumns) : rows,
      };
      await insertRowSet(this.executor, rowSet, UPDATED_COLUMNS[table] ?? 'all');
    }
  }

  async markDeleted(table: SyncedTable, ids: readonly string[]): Promise<void> {
    await sql`UPDATE ${sql.table(table)} SET deleted = 1 WHERE id IN ${bindSqlList(ids)}`.execute(this.executor);
  }

  /** Removes what only an admin may see. A settlement that the server does not hold yet (version 0) stays. */
  async deleteAdminOnlyRows(sellerId: string): Promise<void> {
    await this.executor.deleteFrom('alerts').execute();
    await this.executor.deleteFrom('settlements').where('userId', '!=', sellerId).where('version', '>', 0).execute();
  }
}
