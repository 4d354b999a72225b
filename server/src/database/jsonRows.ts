import {listDistinct, type RowKey, type SyncedTable} from '@trajin/domain';
import type {AbstractDataType, ModelAttributeColumnOptions} from 'sequelize';
import {selectRows, type CompanyScope} from './companyScope.ts';
import type {StoredRow} from './models/syncedModels.ts';

export interface StoredTableRow {
  table: SyncedTable;
  row: StoredRow<SyncedTable>;
}

/** Returns the SQL of a column whose JSON is its domain value: an ISO instant, or a decimal as a string. */
export function selectJsonValue({type, field}: ModelAttributeColumnOptions): string {
  const typeName = (type as AbstractDataType).key;
  if (typeName === 'DATE') {
    return `to_char("${field}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return typeName === 'DECIMAL' ? `"${field}"::text` : `"${field}"`;
}

/** Reads rows of any number of tables with one query. Tombstones are included. `keys` must not be empty. */
export function findRowsByKeys(scope: CompanyScope, keys: readonly RowKey[]): Promise<StoredTableRow[]> {
  const keysByTable = [...Map.groupBy(keys, key => key.table)];
  const selections = keysByTable.map(([table]) => {
    const model = scope.database.syncedModels[table];
    const columns = Object.entries(model.getAttributes())
      .filter(([name]) => name !== 'companyId')
      .map(([name, attribute]) => `${selectJsonValue(attribute)} AS "${name}"`);
    return `SELECT '${table}' AS "table", to_json(source) AS "row" FROM (
      SELECT ${columns.join()} FROM ${model.tableName} WHERE company_id = $companyId AND id = ANY($${table})
    ) AS source`;
  });
  const idsByTable = keysByTable.map(([table, tableKeys]) => [table, listDistinct(tableKeys.map(key => key.id))]);
  return selectRows(scope, selections.join(' UNION ALL '), Object.fromEntries(idsByTable));
}
