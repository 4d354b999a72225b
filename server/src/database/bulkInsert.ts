import type {Model, ModelStatic} from 'sequelize';
import type {CompanyScope} from './companyScope.ts';

const ROWS_PER_CHUNK = 5000;

export interface TableInsert {
  model: ModelStatic<Model>;
  rows: readonly object[];
  /** What a row updates if its primary key exists. With none, that is an error. */
  updatedAttributes?: readonly string[];
}

/** Adds a bind parameter and returns its placeholder. */
type ValueBinder = (value: unknown) => string;

/** Inserts `rows` for the scope's company. A row whose primary key exists updates `updatedAttributes`, if any are given. */
export function insertRows(
  scope: CompanyScope,
  model: ModelStatic<Model>,
  rows: readonly object[],
  updatedAttributes: readonly string[] = [],
): Promise<void> {
  return runInserts(scope, [{model, rows, updatedAttributes}]);
}

/**
 * Writes one chunk of each of `inserts` per statement. Their models must differ.
 * A chunk travels as one array for each column, which avoids the model instance that `bulkCreate` builds for each row.
 */
export async function runInserts(
  {database, companyId, transaction}: CompanyScope,
  inserts: readonly TableInsert[],
): Promise<void> {
  const maxRowCount = Math.max(...inserts.map(({rows}) => rows.length));
  for (let offset = 0; offset < maxRowCount; offset += ROWS_PER_CHUNK) {
    const bind: unknown[] = [companyId];
    const bindValue: ValueBinder = value => `$${bind.push(value)}`;
    const subqueries = inserts
      .map(insert => ({...insert, rows: insert.rows.slice(offset, offset + ROWS_PER_CHUNK)}))
      .filter(chunk => chunk.rows.length > 0)
      .map((chunk, index) => `insert_${index} AS (${buildInsertStatement(chunk, bindValue)})`);
    await database.sequelize.query(`WITH ${subqueries.join()} SELECT`, {transaction, bind});
  }
}

function buildInsertStatement({model, rows, updatedAttributes = []}: TableInsert, bindValue: ValueBinder): string {
  const attributes = model.getAttributes();
  const quoteColumn = (name: string): string => `"${attributes[name].field}"`;
  const names = Object.keys(attributes).filter(name => name !== 'companyId' && !attributes[name].autoIncrement);
  const columnArrays = names.map(name => {
    const values = rows.map(row => (row as Record<string, unknown>)[name] ?? null);
    return bindColumnArray(String(attributes[name].type), values, bindValue);
  });
  const assignments = updatedAttributes.map(quoteColumn).map(column => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (${model.primaryKeyAttributes.map(quoteColumn).join()}) DO UPDATE SET ${assignments.join()}`;
  return `
    INSERT INTO ${model.tableName} (company_id, ${names.map(quoteColumn).join()})
    SELECT $1, * FROM unnest(${columnArrays.join()})
    ${assignments.length > 0 ? conflictClause : ''}`;
}

function bindColumnArray(sqlType: string, values: unknown[], bindValue: ValueBinder): string {
  if (sqlType !== 'JSON') {
    return `${bindValue(values)}::${sqlType}[]`;
  }
  // JSON.stringify writes no line break. An array literal would escape every quote, which is slow on both sides.
  const jsonLines = values.map(value => JSON.stringify(value)).join('\n');
  return `string_to_array(${bindValue(jsonLines)}, E'\\n', 'null')::json[]`;
}
