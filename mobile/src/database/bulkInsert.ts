import {encodeRowSet, splitIntoChunks, type RowSet} from '@trajin/domain';
import {CompiledQuery} from 'kysely';
import {getColumnEncoder} from './columnCodec.ts';
import type {Executor, Tables} from './tables.ts';

// SQLITE_MAX_VARIABLE_NUMBER.
const MAX_PARAMETER_COUNT = 32_766;

/** The columns to update when a row's ID exists. With none, the stored row is kept. */
export type UpdatedColumns = readonly string[] | 'all';

/** All `rows` must have the properties of the first. */
export function insertRows(
  executor: Executor,
  table: keyof Tables,
  rows: readonly object[],
  updatedColumns: UpdatedColumns = [],
): Promise<void> {
  return insertRowSet(executor, encodeRowSet(table, rows), updatedColumns);
}

/** Writes the SQL itself, because Kysely would build a syntax node for each of a pull's thousands of values. */
export async function insertRowSet(
  executor: Executor,
  {table, columns, rows}: RowSet,
  updatedColumns: UpdatedColumns,
): Promise<void> {
  const encoders = columns.map(getColumnEncoder);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = (updatedColumns === 'all' ? columns : updatedColumns)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  const conflictClause =
    assignments.length > 0 ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}` : 'ON CONFLICT DO NOTHING';

  for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
    const parameters: unknown[] = [];
    for (const row of chunk) {
      encoders.forEach((encode, index) => parameters.push(encode(row[index])));
    }
    const statement = `INSERT INTO ${table} (${columns.join()}) VALUES ${chunk.map(() => placeholders).join()} ${conflictClause}`;
    await executor.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}
