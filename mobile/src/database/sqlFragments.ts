import Big from 'big.js';
import {sql, type RawBuilder, type SqlBool} from 'kysely';

/** The right side of `IN` for any number of values, bound as one parameter. */
export function toSqlList(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** True for rows with a word that starts with each word of `searchText`, in any order and ignoring accents. */
export function matchSearchText(
  table: 'customers' | 'products' | 'documents',
  searchText: string,
): RawBuilder<SqlBool> {
  const words = searchText.normalize('NFC').match(/[\p{L}\p{N}]+/gu);
  if (!words) {
    return sql<SqlBool>`1`;
  }
  const index = sql.table(`${table}Search`);
  const query = words.map(word => `"${word}"*`).join(' ');
  return sql<SqlBool>`${sql.table(table)}.rowid IN (SELECT rowid FROM ${index} WHERE ${index} MATCH ${query})`;
}

/** Amounts are text with exactly two decimals, so removing the point gives exact cents. */
export function selectCents(amountColumn: string): RawBuilder<number> {
  return sql<number>`CAST(replace(${sql.ref(amountColumn)}, '.', '') AS INTEGER)`;
}

export function sumCents(amountColumn: string): RawBuilder<number> {
  return sql<number>`coalesce(sum(${selectCents(amountColumn)}), 0)`;
}

export function toCents(amount: string): number {
  return new Big(amount).times(100).toNumber();
}

export function fromCents(cents: number): string {
  return new Big(cents).times('0.01').toFixed(2);
}

export function toThousandths(qty: string): number {
  return new Big(qty).times(1000).toNumber();
}

export function fromThousandths(thousandths: number): string {
  return new Big(thousandths).times('0.001').toFixed();
}
