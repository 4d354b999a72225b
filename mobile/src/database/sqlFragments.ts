import Big from 'big.js';
import {splitIntoWords} from '@trajin/domain';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {Tables} from './tables.ts';

const MAX_COMMON_PREFIX_LENGTH = 3;

type SearchedTable = 'customers' | 'products' | 'documents';

/** The right side of `IN` for any number of values, bound as one parameter. */
export function bindSqlList(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * A subquery of the distinct non-null values of `column`, named `value`. An index must start with that column.
 * It seeks once for each value, where SELECT DISTINCT would scan every row.
 */
export function selectDistinctValues(table: keyof Tables, column: string): RawBuilder<{value: string}> {
  const selectMaximum = sql`SELECT max(${sql.ref(column)}) FROM ${sql.table(table)} WHERE ${sql.ref(column)}`;
  return sql`(
    WITH RECURSIVE descendingValues (value) AS (
      ${selectMaximum} IS NOT NULL
      UNION ALL
      SELECT (${selectMaximum} < value) FROM descendingValues WHERE value IS NOT NULL
    )
    SELECT value FROM descendingValues WHERE value IS NOT NULL)`;
}

/** Selects the rowids that matchSearchText accepts. Returns null if `searchText` has no word. */
export function selectSearchMatches(table: SearchedTable, searchText: string): RawBuilder<unknown> | null {
  const words = splitIntoWords(searchText);
  if (words.length === 0) {
    return null;
  }
  const index = sql.table(`${table}Search`);
  return sql`SELECT rowid FROM ${index} WHERE ${index} MATCH ${words.map(word => `"${word}"*`).join(' ')}`;
}

/**
 * True for rows with a word that starts with each word of `searchText`, in any order and ignoring accents.
 * SQLite reads and sorts every match, unless `hasManyMatches`: then it scans the sort index and stops at a full page.
 */
export function matchSearchText(
  table: SearchedTable,
  searchText: string,
  hasManyMatches = searchText.length <= MAX_COMMON_PREFIX_LENGTH,
): RawBuilder<SqlBool> {
  const matches = selectSearchMatches(table, searchText);
  if (!matches) {
    return sql<SqlBool>`1`;
  }
  const isMatch = sql<SqlBool>`${sql.table(table)}.rowid IN (${matches})`;
  // The unary plus keeps the query planner from starting at the matches.
  return hasManyMatches ? sql<SqlBool>`+(${isMatch})` : isMatch;
}

/** Amounts are text with exactly two decimals, so removing the point gives exact cents. */
export function selectCents(amountColumn: string): RawBuilder<number> {
  return sql<number>`CAST(replace(${sql.ref(amountColumn)}, '.', '') AS INTEGER)`;
}

export function sumCents(amountColumn: string): RawBuilder<number> {
  return sql<number>`coalesce(sum(${selectCents(amountColumn)}), 0)`;
}

export function convertToCents(amount: string): number {
  return new Big(amount).times(100).toNumber();
}

export function convertFromCents(cents: number): string {
  return new Big(cents).times('0.01').toFixed(2);
}

export function convertToThousandths(qty: string): number {
  return new Big(qty).times(1000).toNumber();
}

export function convertFromThousandths(thousandths: number): string {
  return new Big(thousandths).times('0.001').toFixed();
}
