import {
  buildConfig,
  INITIAL_SUBMISSION_STATE,
  type Company,
  type Config,
  type SyncedRows,
  type SyncedTable,
} from '@trajin/domain';
import {Op, type FindOptions, type WhereOptions} from 'sequelize';
import {runInserts, type TableInsert} from './bulkInsert.ts';
import type {CompanyScope, WriteScope} from './companyScope.ts';
import {SYNCED_COLUMNS} from './models/syncedColumns.ts';
import type {StoredRow} from './models/syncedModels.ts';

const INSERT_ONLY_TABLES: SyncedTable[] = [
  'documents',
  'cancellations',
  'payments',
  'stockOperations',
  'visits',
  'settlements',
];

/** Returns the company's rows of `table` in the shape of their domain type. Tombstones are included. */
export async function findRows<Table extends SyncedTable>(
  {database, companyId, transaction}: CompanyScope,
  table: Table,
  where: WhereOptions = {},
  options: Pick<FindOptions, 'order' | 'limit' | 'offset'> = {},
): Promise<StoredRow<Table>[]> {
  const rows = await database.syncedModels[table].findAll({
    ...options,
    where: {[Op.and]: [{companyId}, where]},
    attributes: {exclude: ['companyId']},
    raw: true,
    transaction,
  });
  return rows.map(row => formatInstants(row as unknown as Record<string, unknown>) as unknown as StoredRow<Table>);
}

export async function findRow<Table extends SyncedTable>(
  scope: CompanyScope,
  table: Table,
  id: string,
): Promise<StoredRow<Table> | null> {
  const [row] = await findRows(scope, table, {id});
  return row ?? null;
}

function formatInstants(row: Record<string, unknown>): Record<string, unknown> {
  for (const [column, value] of Object.entries(row)) {
    if (value instanceof Date) {
      row[column] = value.toISOString();
    }
  }
  return row;
}

export async function getCompanySettings(scope: CompanyScope): Promise<{company: Company; config: Config}> {
  const [company] = await findRows(scope, 'companies');
  return {company, config: buildConfig(await findRows(scope, 'configEntries'))};
}

/** Inserts or updates `rows` as a change by the server, which devices receive with their next pull. */
export function saveRows<Table extends SyncedTable>(
  scope: WriteScope,
  table: Table,
  rows: readonly SyncedRows[Table][],
): Promise<void> {
  const storedRows = rows.map(row => ({...row, version: scope.version, writerInstallationId: null}));
  return runInserts(scope, [createSyncedInsert(scope, table, storedRows)]);
}

export function createSyncedInsert<Table extends SyncedTable>(
  {database}: CompanyScope,
  table: Table,
  rows: readonly StoredRow<Table>[],
): TableInsert {
  return {model: database.syncedModels[table], rows, updatedAttributes: listUpdatableAttributes(table)};
}

function listUpdatableAttributes(table: SyncedTable): string[] {
  if (INSERT_ONLY_TABLES.includes(table)) {
    return [];
  }
  const attributes = Object.keys(table === 'invoiceRecords' ? INITIAL_SUBMISSION_STATE : SYNCED_COLUMNS[table]);
  return [...attributes.filter(name => name !== 'id'), 'version', 'writerInstallationId'];
}
