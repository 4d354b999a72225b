import {groupByKey, listDistinct, type RowKey, type SyncedTable} from '@trajin/domain';
import {DataTypes, type ModelAttributeColumnOptions} from 'sequelize';
import {selectRows, type CompanyScope} from './companyScope.ts';
import type {StoredRow} from './models/syncedModels.ts';

export interface StoredTableRow {
  table: SyncedTable;
  row: StoredRow<SyncedTable>;
}

/** Returns the SQL of a column whose JSON is its domain value: an ISO instant, or a decimal as a string. */
export function selectJsonValue({type, field}: ModelAttributeColumnOptions): string {
  if (type instanceof DataTypes.DATE) {
    return `to_char("${field}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return type instanceof DataTypes.DECIMAL ? `"${field}"::text` : `"${field}"`;
}

/** Reads rows of any number of tables with one query. Tombstones are included. `keys` must not be empty. */
export function findRowsByKeys(scope: CompanyScope, keys: readonly RowKey[]): Promise<StoredTableRow[]> {
  const keysByTable = [...groupByKey(keys, key => key.table)];
  const selections = keysByTable.map(([table]) => {
    const model = scope.database.syncedModels[table];
    const members = Object.entries(model.getAttributes())
      .filter(([name]) => name !== 'companyId')
      .map(([name, attribute]) => `'${name}', ${selectJsonValue(attribute)}`);
    return `SELECT '${table}' AS "table", json_build_object(${members.join()}) AS "row"
      FROM ${model.tableName} WHERE company_id = $companyId AND id = ANY($${table})`;
  });
  const idsByTable = keysByTable.map(([table, tableKeys]) => [table, listDistinct(tableKeys.map(key => key.id))]);
  return selectRows(scope, selections.join(' UNION ALL '), Object.fromEntries(idsByTable));
}
