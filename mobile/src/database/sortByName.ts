// On Hermes, localeCompare creates a collator for each comparison.
const NAME_COLLATOR = new Intl.Collator('es');

/** SQLite has no collation for accented letters, so a table without a `sortKey` column is sorted here. */
export function sortByName<Row extends {name: string}>(rows: readonly Row[]): Row[] {
  return [...rows].sort((left, right) => NAME_COLLATOR.compare(left.name, right.name));
}
