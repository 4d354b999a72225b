// SQLite has no boolean or JSON type. A column with one of these names is converted in every table and query.
import type {SqlValue} from '../platform/types.ts';

export const JSON_COLUMNS = new Set([
  'allocations',
  'consumedQuantities',
  'content',
  'customerIds',
  'details',
  'documentEffect',
  'issuer',
  'lines',
  'payload',
  'paymentIds',
  'previousInvoice',
  'recipient',
  'serverState',
  'signature',
  'sources',
  'stockCounts',
  'takings',
  'taxGroups',
  'value',
  'weekdays',
]);

const BOOLEAN_COLUMNS = new Set([
  'active',
  'appliesSurcharge',
  'deleted',
  'followsRejection',
  'isOpen',
  'isUnknownToAeat',
  'isVanUnloaded',
  'tracksStock',
  'verifactu',
]);

export function encodeScalar(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

/** Decodes `rows` in place. */
export function decodeRows(rows: Record<string, unknown>[]): Record<string, unknown>[] {
  for (const column of Object.keys(rows[0] ?? {})) {
    if (JSON_COLUMNS.has(column)) {
      rows.forEach(row => (row[column] = row[column] === null ? null : JSON.parse(row[column] as string)));
    } else if (BOOLEAN_COLUMNS.has(column)) {
      rows.forEach(row => (row[column] = row[column] === 1));
    }
  }
  return rows;
}
