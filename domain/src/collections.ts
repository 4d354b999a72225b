export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    chunks.push(items.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}

export function indexById<Row extends {id: string}>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

/** Returns each value once, in order of first appearance, without `null` and `undefined`. */
export function listDistinct<Value>(values: readonly (Value | null | undefined)[]): Value[] {
  return [...new Set(values)].filter(value => value !== null && value !== undefined);
}

export function groupByKey<Item, Key extends string>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  return new Map(Object.entries(Object.groupBy(items, getKey)) as [Key, Item[]][]);
}
