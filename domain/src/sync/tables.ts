import type * as v from 'valibot';
import {alertSchema} from '../schemas/alert.ts';
import type {Cancellation} from '../schemas/cancellation.ts';
import {companySchema, type User} from '../schemas/company.ts';
import {configEntrySchema} from '../schemas/config.ts';
import {customerSchema} from '../schemas/customer.ts';
import {draftSchema, type DocumentState, type SalesDocument} from '../schemas/document.ts';
import type {StoredInvoiceRecord} from '../schemas/invoiceRecord.ts';
import type {Payment} from '../schemas/payment.ts';
import {priceListItemSchema, priceListSchema} from '../schemas/priceList.ts';
import {productSchema} from '../schemas/product.ts';
import {routeSchema, type Visit} from '../schemas/route.ts';
import type {Settlement} from '../schemas/settlement.ts';
import {warehouseSchema, type StockLevel, type StockOperation} from '../schemas/stock.ts';

/** Tables whose rows devices edit. When two edits race, the server's row wins. */
export const MASTER_ROW_SCHEMAS = {
  companies: companySchema,
  configEntries: configEntrySchema,
  warehouses: warehouseSchema,
  customers: customerSchema,
  products: productSchema,
  priceLists: priceListSchema,
  priceListItems: priceListItemSchema,
  routes: routeSchema,
  drafts: draftSchema,
  alerts: alertSchema,
};
export type MasterTable = keyof typeof MASTER_ROW_SCHEMAS;
export const MASTER_TABLES = Object.keys(MASTER_ROW_SCHEMAS) as MasterTable[];

type MasterRows = {[Table in MasterTable]: v.InferOutput<(typeof MASTER_ROW_SCHEMAS)[Table]>};

interface CustomerCredit {
  /** The customer's ID. */
  id: string;
  amount: string;
}

/** The row type of every table that the server and the devices both hold. */
export interface SyncedRows extends MasterRows {
  // Append-only: written once by a transaction.
  documents: SalesDocument;
  invoiceRecords: StoredInvoiceRecord;
  cancellations: Cancellation;
  payments: Payment;
  stockOperations: StockOperation;
  visits: Visit;
  settlements: Settlement;
  // Written by the server only.
  users: User;
  documentStates: DocumentState;
  stockLevels: StockLevel;
  customerCredits: CustomerCredit;
}
export type SyncedTable = keyof SyncedRows;

/** `version` is the company version that last wrote the row on the server; 0 if the device has not pulled it yet. */
export type Versioned<Row> = Row & {version: number};

export type TableRow = {[Table in SyncedTable]: {table: Table; row: SyncedRows[Table]}}[SyncedTable];

export interface RowKey {
  table: SyncedTable;
  id: string;
}
