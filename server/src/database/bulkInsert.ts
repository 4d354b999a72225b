import {splitIntoChunks} from '@trajin/domain';
import type {Model, ModelStatic} from 'sequelize';
import type {CompanyScope} from './companyScope.ts';

const ROWS_PER_STATEMENT = 5000;

/**
 * Inserts `rows` for the scope's company. A row whose primary key exists updates `updatedAttributes`, if any are given.
 * The rows travel as one JSON parameter, which avoids the model instance that `bulkCreate` builds for each.
 */
export async function insertRows(
  {database, companyId, transaction}: CompanyScope,
  model: ModelStatic<Model>,
  rows: readonly object[],
  updatedAttributes: readonly string[] = [],
): Promise<void> {
  const sql = buildInsertStatement(model, updatedAttributes);
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await database.sequelize.query(sql, {transaction, bind: [companyId, JSON.stringify(chunk)]});
  }
}

function buildInsertStatement(model: ModelStatic<Model>, updatedAttributes: readonly string[]): string {
  const attributes = model.getAttributes();
  const quoteColumn = (name: string): string => `"${attributes[name].field}"`;
  const names = Object.keys(attributes).filter(name => name !== 'companyId' && !attributes[name].autoIncrement);
  const recordDefinition = names.map(name => `"${name}" ${attributes[name].type}`);
  const assignments = updatedAttributes.map(quoteColumn).map(column => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (${model.primaryKeyAttributes.map(quoteColumn).join()}) DO UPDATE SET ${assignments.join()}`;
  return `
    INSERT INTO ${model.tableName} (company_id, ${names.map(quoteColumn).join()})
    SELECT $1, * FROM json_to_recordset($2) AS input (${recordDefinition.join()})
    ${assignments.length > 0 ? conflictClause : ''}`;
}
