import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {counterSchema, idSchema, instantSchema} from '../schemas/fields.ts';
import {invoiceRecordSchema, submissionStateSchema} from '../schemas/invoiceRecord.ts';
import {syncItemSchema} from './items.ts';

export const SYNC_PROTOCOL_VERSION = 1;
export const PROTOCOL_VERSION_HEADER = 'Trajin-Protocol-Version';
export const INSTALLATION_HEADER = 'Trajin-Installation';

export const pushRequestSchema = v.object({
  /** The server's epoch as stored on the device. A restore from backup changes it. */
  epoch: idSchema,
  items: v.pipe(v.array(syncItemSchema), v.minLength(1, 'required'), v.maxLength(LIMITS.itemsPerBatch, 'tooManyItems')),
});
export type PushRequest = v.InferOutput<typeof pushRequestSchema>;

const itemErrorEntries = {id: idSchema, errorCode: v.string(), error: v.string()};

const sentResultSchema = v.object({id: idSchema, status: v.literal('sent'), commitVersion: counterSchema});

const itemResultSchema = v.variant('status', [
  sentResultSchema,
  v.object({
    ...itemErrorEntries,
    status: v.literal('conflict'),
    /** The server's rows for the edited IDs. An ID with no row here does not exist on the server. */
    serverRows: v.array(v.looseObject({id: v.string(), version: counterSchema})),
  }),
  v.object({...itemErrorEntries, status: v.literal('failed')}),
]);
export type ItemResult = v.InferOutput<typeof itemResultSchema>;

export const pushResponseSchema = v.object({
  results: v.array(itemResultSchema),
  /** True if another device has used the sequence numbers of this installation. */
  isCloned: v.boolean(),
});
export type PushResponse = v.InferOutput<typeof pushResponseSchema>;

export const resultsRequestSchema = v.object({
  itemIds: v.pipe(v.array(idSchema), v.maxLength(LIMITS.itemsPerBatch, 'tooManyItems')),
});
export type ResultsRequest = v.InferOutput<typeof resultsRequestSchema>;

/** An item that the server has not stored has no result. */
export const resultsResponseSchema = v.object({results: v.array(sentResultSchema)});
export type ResultsResponse = v.InferOutput<typeof resultsResponseSchema>;

export const pullQuerySchema = v.object({since: v.optional(v.pipe(v.string(), v.maxLength(1000, 'tooLong')))});

// `v.array(v.unknown())` would visit and copy each of a first pull's million values.
const rowValuesSchema = v.custom<unknown[]>(Array.isArray);

/** Rows as arrays in the order of `columns`, which halves the JSON to parse. */
const rowSetSchema = v.object({table: v.string(), columns: v.array(v.string()), rows: v.array(rowValuesSchema)});
export type RowSet = v.InferOutput<typeof rowSetSchema>;

export const pullResponseSchema = v.object({
  rowSets: v.array(rowSetSchema),
  /** The opaque `since` of the next request. */
  cursor: v.string(),
  /** On the last page, the version up to which the device now holds every change. Null while more pages follow. */
  completeVersion: v.nullable(counterSchema),
  /** What the next page holds. Selling can start at `history`; `changes` follows the first pull. */
  phase: v.picklist(['masterData', 'openDocuments', 'history', 'changes']),
  /** The approximate number of rows of the whole first pull; only on its first page. */
  totalRowCount: v.nullable(counterSchema),
  /** Dates the history and the sent items, because a device's clock can be wrong. */
  serverTime: instantSchema,
  /** The latest item received from the installation. A device that did not create it is a clone. */
  lastItem: v.nullable(v.object({id: idSchema, sequence: counterSchema})),
});
export type PullResponse = v.InferOutput<typeof pullResponseSchema>;
export type PullPhase = PullResponse['phase'];

export const submitRequestSchema = v.object({
  records: v.pipe(
    v.array(invoiceRecordSchema),
    v.minLength(1, 'required'),
    v.maxLength(LIMITS.recordsPerSubmission, 'tooManyItems'),
  ),
});
export type SubmitRequest = v.InferOutput<typeof submitRequestSchema>;

export const submitResponseSchema = v.object({
  /** A record whose invoice the server does not hold has no entry. */
  statuses: v.array(v.object({id: idSchema, ...submissionStateSchema.entries})),
});
export type SubmitResponse = v.InferOutput<typeof submitResponseSchema>;

export function encodeRowSet(table: string, rows: readonly object[]): RowSet {
  const columns = Object.keys(rows[0] ?? {});
  return {table, columns, rows: rows.map(row => columns.map(column => (row as Record<string, unknown>)[column]))};
}

export function decodeRowSet<Row>({columns, rows}: RowSet): Row[] {
  return rows.map(values => Object.fromEntries(columns.map((column, index) => [column, values[index]])) as Row);
}
