import type {Model, ModelStatic} from 'sequelize';
import type {CompanyScope} from './companyScope.ts';

const ROWS_PER_CHUNK = 5000;

export interface TableInsert {
  model: ModelStatic<Model>;
  rows: readonly object[];
  /** What a row updates if its primary key exists. With none, that is an error. */
  updatedAttributes?: readonly string[];
}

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
 * A chunk travels as one JSON parameter, which avoids the model instance that `bulkCreate` builds for each row.
 */
export async function runInserts(
  {database, companyId, transaction}: CompanyScope,
  inserts: readonly TableInsert[],
): Promise<void> {
  const maxRowCount = Math.max(...inserts.map(({rows}) => rows.length));
  for (let offset = 0; offset < maxRowCount; offset += ROWS_PER_CHUNK) {
    const remainingInserts = inserts.filter(({rows}) => rows.length > offset);
    const subqueries = remainingInserts.map(
      (insert, index) => `insert_${index} AS (${buildInsertStatement(insert, `$${index + 2}`)})`,
    );
    const chunks = remainingInserts.map(({rows}) => JSON.stringify(rows.slice(offset, offset + ROWS_PER_CHUNK)));
    await database.sequelize.query(`WITH ${subqueries.join()} SELECT`, {transaction, bind: [companyId, ...chunks]});
  }
}

function buildInsertStatement({model, updatedAttributes = []}: TableInsert, rowsParameter: string): string {
  const attributes = model.getAttributes();
  const quoteColumn = (name: string): string => `"${attributes[name].field}"`;
  const names = Object.keys(attributes).filter(name => name !== 'companyId' && !attributes[name].autoIncrement);
  const recordDefinition = names.map(name => `"${name}" ${attributes[name].type}`);
  const assignments = updatedAttributes.map(quoteColumn).map(column => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (${model.primaryKeyAttributes.map(quoteColumn).join()}) DO UPDATE SET ${assignments.join()}`;
  return `
    INSERT INTO ${model.tableName} (company_id, ${names.map(quoteColumn).join()})
    SELECT $1, * FROM json_to_recordset(${rowsParameter}) AS input (${recordDefinition.join()})
    ${assignments.length > 0 ? conflictClause : ''}`;
}
