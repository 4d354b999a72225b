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
  // id keeps documents of one instant in creation order. type and status let a filter skip rows without reading them.
  'CREATE INDEX documentStatesByDate ON documentStates (date, confirmedAt, id, type, status)',
  'CREATE INDEX salesByDate ON documentStates (date, userId, customerId, salesTotal)',
  'CREATE INDEX documentStatesByCustomer ON documentStates (customerId, date, confirmedAt, id, userId, salesTotal)',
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
     operationId TEXT, at TEXT NOT NULL, utcDate TEXT AS (substr(at, 1, 10))
   )`,
  // With productId first, nearly every move of a pulled page would rewrite a different page of the index.
  'CREATE INDEX stockMovesByDay ON stockMoves (utcDate, productId)',
  'CREATE TABLE reservations (documentId TEXT NOT NULL, productId TEXT NOT NULL, qtyThousandths INTEGER NOT NULL)',
  'CREATE INDEX reservationsByDocument ON reservations (documentId)',
  'CREATE INDEX reservationsByProduct ON reservations (productId, qtyThousandths)',

  'CREATE TABLE customerCredits (id TEXT PRIMARY KEY, version INTEGER NOT NULL DEFAULT 0, amount TEXT NOT NULL)',
  `CREATE VIEW currentCredits AS
     SELECT id, CAST(replace(amount, '.', '') AS INTEGER) + ${sumPendingDeltas('customerCredits')} AS amountCents
     FROM customerCredits`,
];
