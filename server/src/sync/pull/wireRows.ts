// PostgreSQL writes each row's JSON, so a large pull costs this process no parsing and no serializing.
import {groupByKey, type SyncedTable} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import {selectJsonValue} from '../../database/jsonRows.ts';
import {SYNCED_COLUMNS} from '../../database/models/syncedColumns.ts';

export interface WireRow {
  table: SyncedTable;
  id: string;
  version: number;
  /** Null unless the row is a record. */
  invoiceId: string | null;
  /** The JSON array of the row's values. */
  json: string;
}

function listWireColumns(table: SyncedTable): string[] {
  return [...Object.keys(SYNCED_COLUMNS[table]), 'version'];
}

/**
 * Reads any number of tables with one query. Each clause continues `WHERE company_id = $companyId AND`.
 * An ORDER BY must name `source.id`: the selected `id` is text, which no index orders.
 */
export function selectWireRows(
  scope: CompanyScope,
  clausesByTable: Partial<Record<SyncedTable, string>>,
  parameters: Record<string, unknown>,
): Promise<WireRow[]> {
  const selections = Object.entries(clausesByTable).map(([table, clauses]) =>
    buildSelection(scope, table as SyncedTable, clauses),
  );
  return selectRows<WireRow>(scope, selections.join(' UNION ALL '), parameters);
}

function buildSelection({database}: CompanyScope, table: SyncedTable, clauses: string): string {
  const model = database.syncedModels[table];
  const attributes = model.getAttributes();
  const expressions = listWireColumns(table).map(name => selectJsonValue(attributes[name]));
  return `(
    SELECT '${table}' AS "table", id::text, version, ${table === 'invoiceRecords' ? 'invoice_id' : 'NULL'}::text AS "invoiceId",
      json_build_array(${expressions.join()})::text AS json
    FROM ${model.tableName} AS source WHERE company_id = $companyId AND ${clauses})`;
}

/** Returns the JSON text of `PullResponse.rowSets`. */
export function serializeRowSets(rows: readonly WireRow[]): string {
  const rowSets = [...groupByKey(rows, row => row.table)].map(([table, tableRows]) => {
    const columns = JSON.stringify(listWireColumns(table));
    return `{"table":"${table}","columns":${columns},"rows":[${tableRows.map(row => row.json).join()}]}`;
  });
  return `[${rowSets.join()}]`;
}
