// PostgreSQL writes each row's JSON, so a large pull costs this process no parsing and no serializing.
import {groupByKey, indexById, type SyncedTable} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import {selectJsonValue} from '../../database/jsonRows.ts';
import {SYNCED_COLUMNS} from '../../database/models/syncedColumns.ts';

export interface WireRow {
  table: SyncedTable;
  id: string;
  version: number;
  /** The ID of the row that this one travels with; null if it travels alone. */
  parentId: string | null;
  /** The JSON array of the row's values. */
  json: string;
}

export interface Selection {
  table: SyncedTable;
  /**
   * Continues `WHERE company_id = $companyId AND`.
   * An ORDER BY must name `source.id`: the selected `id` is text, which no index orders.
   */
  clauses: string;
  parentIdColumn?: string;
}

function listWireColumns(table: SyncedTable): string[] {
  return [...Object.keys(SYNCED_COLUMNS[table]), 'version'];
}

/** Reads any number of selections with one query. */
export function selectWireRows(
  scope: CompanyScope,
  selections: Selection[],
  parameters: Record<string, unknown>,
): Promise<WireRow[]> {
  const subqueries = selections.map(selection => buildSubquery(scope, selection));
  return selectRows<WireRow>(scope, subqueries.join(' UNION ALL '), parameters);
}

function buildSubquery({database}: CompanyScope, {table, clauses, parentIdColumn = 'NULL'}: Selection): string {
  const model = database.syncedModels[table];
  const attributes = model.getAttributes();
  const expressions = listWireColumns(table).map(name => selectJsonValue(attributes[name]));
  return `(
    SELECT '${table}' AS "table", id::text, version, ${parentIdColumn}::text AS "parentId",
      json_build_array(${expressions.join()})::text AS json
    FROM ${model.tableName} AS source WHERE company_id = $companyId AND ${clauses})`;
}

/** Returns the JSON text of `PullResponse.rowSets`. */
export function serializeRowSets(rows: readonly WireRow[]): string {
  const rowSets = [...groupByKey(rows, row => row.table)].map(([table, tableRows]) => {
    const columns = JSON.stringify(listWireColumns(table));
    // A new record is read twice: with its invoice, and among the changed records.
    const distinctRows = table === 'invoiceRecords' ? [...indexById(tableRows).values()] : tableRows;
    return `{"table":"${table}","columns":${columns},"rows":[${distinctRows.map(row => row.json).join()}]}`;
  });
  return `[${rowSets.join()}]`;
}
