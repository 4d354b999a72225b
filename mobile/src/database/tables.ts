import type {
  DocumentContent,
  DocumentEffect,
  DocumentState,
  StockMove,
  SyncedRows,
  SyncedTable,
  SyncItem,
  Versioned,
} from '@trajin/domain';
import type {Generated, GeneratedAlways, Kysely} from 'kysely';

export type SyncItemStatus = 'pending' | 'sent' | 'conflict' | 'failed';

export interface QueuedItem extends SyncItem {
  status: SyncItemStatus;
  errorCode: string | null;
  error: string | null;
}

/** A local transaction's change to a server-computed row. It stays until a pull includes `commitVersion`. */
export interface PendingEffect {
  syncItemId: string;
  targetTable: 'stockLevels' | 'customerCredits' | 'documentStates';
  targetId: string;
  /** Thousandths of a unit for stock, cents for credit. */
  delta: number | null;
  documentEffect: DocumentEffect | null;
  commitVersion: number | null;
}

type SyncedTables = {[Table in SyncedTable]: Versioned<SyncedRows[Table]>};

/** `sortKey` is the display name in lowercase and without accents. */
type Sortable = {sortKey: GeneratedAlways<string>};

export interface Tables extends SyncedTables {
  customers: SyncedTables['customers'] & Sortable;
  products: SyncedTables['products'] & Sortable;
  /** The columns include pending effects; while there are any, `serverState` holds the state without them. */
  documentStates: SyncedTables['documentStates'] & {serverState: DocumentState | null};
  /** One row for each source of each document. A trigger fills it. */
  documentLinks: {sourceId: string; documentId: string};
  stockMoves: StockMove;
  /** What is left to deliver of each open order. */
  reservations: {documentId: string; productId: string; qtyThousandths: number};
  syncItems: QueuedItem & {position: Generated<number>; payloadLength: number; sentAt: string | null};
  pendingEffects: PendingEffect & {id: Generated<number>};
  localValues: {id: string; value: unknown};
  unsavedDocuments: {id: string; userId: string; content: DocumentContent};
  counters: {id: string; lastValue: number};
  /** View: `stockLevels` plus pending effects. */
  currentStock: {id: string; warehouseId: string; productId: string; qtyThousandths: number};
  /** View: `customerCredits` plus pending effects. */
  currentCredits: {id: string; amountCents: number};
}

/** The database or an open transaction. */
export type Executor = Kysely<Tables>;

export interface PageRequest {
  offset: number;
  limit: number;
}

/** SQLite reads a negative LIMIT as no limit. */
export const ALL_ROWS: PageRequest = {offset: 0, limit: -1};
