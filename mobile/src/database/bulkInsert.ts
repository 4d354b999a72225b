import {encodeRowSet, type RowSet} from '@trajin/domain';
import {CompiledQuery} from 'kysely';
import {JSON_COLUMNS} from './columnCodec.ts';
import type {Executor, Tables} from './tables.ts';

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

/** `->` keeps a value as JSON text. `->>` makes it an SQL value, with booleans as 0 and 1. */
function selectRowValue(column: string, index: number): string {
  return JSON_COLUMNS.has(column) ? `nullif(value -> '$[${index}]', 'null')` : `value ->> '$[${index}]'`;
}

/** The rows travel as one JSON parameter, because on the phone each parameter is a call into native code. */
export async function insertRowSet(
  executor: Executor,
  {table, columns, rows}: RowSet,
  updatedColumns: UpdatedColumns,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const assignments = (updatedColumns === 'all' ? columns : updatedColumns)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  const conflictClause =
    assignments.length > 0 ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}` : 'ON CONFLICT DO NOTHING';
  // Without a WHERE clause, SQLite would read ON as the start of a join condition.
  const statement = `INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.map(selectRowValue).join()} FROM jsonb_each(?) WHERE true ${conflictClause}`;
  await executor.executeQuery(CompiledQuery.raw(statement, [JSON.stringify(rows)]));
}
