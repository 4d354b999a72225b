function sumPendingDeltas(table: string): string {
  return `(SELECT coalesce(sum(delta), 0) FROM pendingEffects WHERE targetTable = '${table}' AND targetId = ${table}.id)`;
}

export const LEDGER_STATEMENTS = [
  `CREATE TABLE pendingEffects (
     id INTEGER PRIMARY KEY, syncItemId TEXT NOT NULL, targetTable TEXT NOT NULL, targetId TEXT NOT NULL,
     delta INTEGER, documentEffect TEXT, commitVersion INTEGER
   )`,
  'CREATE INDEX pendingEffectsByTarget ON pendingEffects (targetTable, targetId)',
  'CREATE INDEX pendingEffectsByItem ON pendingEffects (syncItemId)',

  `CREATE TABLE documentStates (
     id TEXT PRIMARY KEY, version INTEGER NOT NULL DEFAULT 0, type TEXT NOT NULL, customerId TEXT, userId TEXT,
     date TEXT NOT NULL, confirmedAt TEXT NOT NULL, status TEXT NOT NULL, isOpen INTEGER NOT NULL,
     openTotal TEXT NOT NULL, allocatedTotal TEXT NOT NULL, paidTotal TEXT NOT NULL, salesTotal TEXT NOT NULL,
     consumedQuantities TEXT NOT NULL, serverState TEXT
   )`,
  // The last three columns let sales reports read the index alone.
  'CREATE INDEX documentStatesByDate ON documentStates (date, confirmedAt, userId, customerId, salesTotal)',
  'CREATE INDEX documentStatesByCustomer ON documentStates (customerId, date, confirmedAt)',
  'CREATE INDEX openDocumentStates ON documentStates (type, date, confirmedAt) WHERE isOpen = 1',
  'CREATE INDEX openDocumentStatesByCustomer ON documentStates (customerId) WHERE isOpen = 1',

  `CREATE TABLE stockLevels (
     id TEXT PRIMARY KEY, version INTEGER NOT NULL DEFAULT 0, warehouseId TEXT NOT NULL, productId TEXT NOT NULL,
     qty TEXT NOT NULL
   ) WITHOUT ROWID`,
  // qty has at most 3 decimals, so rounding its product by 1000 is exact.
  `CREATE VIEW currentStock AS
     SELECT id, warehouseId, productId,
       CAST(round(qty * 1000) AS INTEGER) + ${sumPendingDeltas('stockLevels')} AS qtyThousandths
     FROM stockLevels`,
  `CREATE TABLE stockMoves (
     warehouseId TEXT NOT NULL, productId TEXT NOT NULL, qty TEXT NOT NULL, reason TEXT NOT NULL, docId TEXT,
     operationId TEXT, at TEXT NOT NULL
   )`,
  'CREATE INDEX stockMovesByProduct ON stockMoves (productId, at)',
  'CREATE TABLE reservations (documentId TEXT NOT NULL, productId TEXT NOT NULL, qtyThousandths INTEGER NOT NULL)',
  'CREATE INDEX reservationsByDocument ON reservations (documentId)',
  'CREATE INDEX reservationsByProduct ON reservations (productId, qtyThousandths)',

  'CREATE TABLE customerCredits (id TEXT PRIMARY KEY, version INTEGER NOT NULL DEFAULT 0, amount TEXT NOT NULL)',
  `CREATE VIEW currentCredits AS
     SELECT id, CAST(replace(amount, '.', '') AS INTEGER) + ${sumPendingDeltas('customerCredits')} AS amountCents
     FROM customerCredits`,
];
