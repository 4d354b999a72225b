import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {cancellationSchema, type Cancellation} from '../schemas/cancellation.ts';
import {salesDocumentSchema, type SalesDocument} from '../schemas/document.ts';
import {codeSchema, counterSchema, idSchema, instantSchema} from '../schemas/fields.ts';
import {INITIAL_SUBMISSION_STATE, invoiceRecordSchema, type InvoiceRecord} from '../schemas/invoiceRecord.ts';
import {parseInput} from '../schemas/parseInput.ts';
import {paymentSchema, type Payment} from '../schemas/payment.ts';
import {visitSchema, type Visit} from '../schemas/route.ts';
import {settlementSchema, type Settlement} from '../schemas/settlement.ts';
import {stockOperationSchema, type StockOperation} from '../schemas/stock.ts';
import {MASTER_ROW_SCHEMAS, MASTER_TABLES, type MasterTable, type SyncedRows, type TableRow} from './tables.ts';

/** Something that has happened in the field and cannot be discarded. Its rows are stored together or not at all. */
export interface BusinessTransaction {
  document?: SalesDocument;
  cancellation?: Cancellation;
  payment?: Payment;
  visit?: Visit;
  settlement?: Settlement;
  stockOperations?: StockOperation[];
  record?: InvoiceRecord | null;
}

const stockOperationsSchema = v.pipe(v.array(stockOperationSchema), v.maxLength(2, 'tooManyItems'));

const TRANSACTION_SCHEMAS = {
  documents: v.object({document: salesDocumentSchema, record: v.nullable(invoiceRecordSchema)}),
  cancellations: v.object({cancellation: cancellationSchema, record: v.nullable(invoiceRecordSchema)}),
  invoiceRecords: v.object({record: invoiceRecordSchema}),
  payments: v.object({payment: paymentSchema}),
  visits: v.object({visit: visitSchema}),
  stockOperations: v.object({stockOperations: v.pipe(stockOperationsSchema, v.minLength(1, 'required'))}),
  settlements: v.object({settlement: settlementSchema, stockOperations: stockOperationsSchema}),
} satisfies Record<string, v.GenericSchema<BusinessTransaction>>;
export type TransactionEntity = keyof typeof TRANSACTION_SCHEMAS;

export type SyncEntity = MasterTable | TransactionEntity;
export const SYNC_ENTITIES = [...MASTER_TABLES, ...Object.keys(TRANSACTION_SCHEMAS)] as SyncEntity[];

export interface MasterEdit<Table extends MasterTable = MasterTable> {
  /** The version of the row that the edit started from; 0 for a new row. */
  baseVersion: number;
  row: SyncedRows[Table];
}

function createEditsSchema(table: MasterTable): v.GenericSchema {
  const editSchema = v.object({baseVersion: counterSchema, row: MASTER_ROW_SCHEMAS[table]});
  return v.object({
    edits: v.pipe(v.array(editSchema), v.minLength(1, 'required'), v.maxLength(LIMITS.editsPerItem, 'tooManyItems')),
  });
}

const PAYLOAD_SCHEMAS: Record<string, v.GenericSchema> = {
  ...Object.fromEntries(MASTER_TABLES.map(table => [table, createEditsSchema(table)])),
  ...TRANSACTION_SCHEMAS,
};

/** One user action. The payload is validated apart from the envelope, so that a bad payload fails only its own item. */
export const syncItemSchema = v.object({
  id: idSchema,
  installationId: idSchema,
  /** Counts the installation's items from 1. */
  sequence: counterSchema,
  /** The author, who can differ from the user who uploads the item. */
  userId: idSchema,
  entity: v.picklist(SYNC_ENTITIES),
  recordId: codeSchema,
  op: v.picklist(['upsert', 'delete']),
  payload: v.unknown(),
  createdAt: instantSchema,
});
export type SyncItem = v.InferOutput<typeof syncItemSchema>;

export type MasterChange = {
  [Table in MasterTable]: {entity: Table; payload: {edits: MasterEdit<Table>[]}};
}[MasterTable];

export interface TransactionChange {
  entity: TransactionEntity;
  payload: BusinessTransaction;
}

/** The validated entity and payload of a SyncItem. */
export type Change = MasterChange | TransactionChange;

export function isMasterTable(entity: string): entity is MasterTable {
  return Object.hasOwn(MASTER_ROW_SCHEMAS, entity);
}

export function isMasterChange(change: Change): change is MasterChange {
  return isMasterTable(change.entity);
}

/** Throws InvalidInputError if `payload` does not fit the schema of `entity`. */
export function parseChange({entity, payload}: Pick<SyncItem, 'entity' | 'payload'>): Change {
  return {entity, payload: parseInput(PAYLOAD_SCHEMAS[entity], payload)} as Change;
}

/** Returns the rows that `transaction` inserts, main row first. */
export function listTransactionRows(transaction: BusinessTransaction): TableRow[] {
  const {document, cancellation, payment, visit, settlement, stockOperations = [], record} = transaction;
  const rows: (TableRow | null | undefined)[] = [
    document && {table: 'documents', row: document},
    cancellation && {table: 'cancellations', row: cancellation},
    payment && {table: 'payments', row: payment},
    visit && {table: 'visits', row: visit},
    settlement && {table: 'settlements', row: settlement},
    ...stockOperations.map((row): TableRow => ({table: 'stockOperations', row})),
    record && {table: 'invoiceRecords', row: {...record, ...INITIAL_SUBMISSION_STATE}},
  ];
  return rows.filter(row => row !== null && row !== undefined);
}
