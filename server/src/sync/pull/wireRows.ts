// PostgreSQL writes each row's JSON, so a large pull costs this process no parsing and no serializing.
import {groupByKey, type SyncedTable} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import {selectJsonValue} from '../../database/jsonRows.ts';
import {SYNCED_COLUMNS} from '../../database/models/syncedColumns.ts';

export interface WireRow {
  table: SyncedTable;
  id: string;
  version: number;
  /** The invoice's ID for a record; otherwise `id`. */
  groupId: string;
  /** The JSON array of the row's values. */
  json: string;
}

function listWireColumns(table: SyncedTable): string[] {
  return [...Object.keys(SYNCED_COLUMNS[table]), 'version'];
}

/** `clauses` continues `WHERE company_id = $companyId AND`. */
export function selectWireRows(
  scope: CompanyScope,
  table: SyncedTable,
  clauses: string,
  parameters: Record<string, unknown>,
): Promise<WireRow[]> {
  const model = scope.database.syncedModels[table];
  const attributes = model.getAttributes();
  const expressions = listWireColumns(table).map(name => selectJsonValue(attributes[name]));
  const sql = `
    SELECT '${table}' AS "table", id, version, ${table === 'invoiceRecords' ? 'invoice_id' : 'id'} AS "groupId",
      json_build_array(${expressions.join()})::text AS json
    FROM ${model.tableName} WHERE company_id = $companyId AND ${clauses}`;
  return selectRows<WireRow>(scope, sql, parameters);
}

/** Returns the JSON text of `PullResponse.rowSets`. */
export function serializeRowSets(rows: readonly WireRow[]): string {
  const rowSets = [...groupByKey(rows, row => row.table)].map(([table, tableRows]) => {
    const columns = JSON.stringify(listWireColumns(table));
    return `{"table":"${table}","columns":${columns},"rows":[${tableRows.map(row => row.json).join()}]}`;
  });
  return `[${rowSets.join()}]`;
}
