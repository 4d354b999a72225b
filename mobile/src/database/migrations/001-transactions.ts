const KEY_COLUMNS = 'id TEXT PRIMARY KEY, version INTEGER NOT NULL DEFAULT 0';
const EVENT_COLUMNS = `${KEY_COLUMNS}, userId TEXT, at TEXT NOT NULL, date TEXT NOT NULL, note TEXT`;

function createRefusalTrigger(name: string, event: string, table: string): string {
  return `CREATE TRIGGER ${name} BEFORE ${event} ON ${table} BEGIN SELECT RAISE(ABORT, '${table} rows are immutable'); END`;
}

export const TRANSACTION_STATEMENTS = [
  // The large columns come last, so that reading the others does not load overflow pages.
  `CREATE TABLE documents (
     ${KEY_COLUMNS}, type TEXT NOT NULL, invoiceType TEXT, customerId TEXT, userId TEXT, installationId TEXT,
     externalId TEXT, environment TEXT NOT NULL, series TEXT NOT NULL, sequence INTEGER NOT NULL,
     number TEXT NOT NULL, date TEXT NOT NULL, confirmedAt TEXT NOT NULL, operationDate TEXT, dueDate TEXT,
     deliveryDate TEXT, warehouseId TEXT, sourceDocId TEXT, rectificationReason TEXT, returnCondition TEXT,
     netTotal TEXT NOT NULL, vatTotal TEXT NOT NULL, surchargeTotal TEXT NOT NULL, grossTotal TEXT NOT NULL,
     addedSalesTotal TEXT NOT NULL, recipient TEXT, issuer TEXT NOT NULL, sources TEXT NOT NULL,
     taxGroups TEXT NOT NULL, notes TEXT, signature TEXT, lines TEXT NOT NULL
   )`,
  'CREATE INDEX documentsByDate ON documents (date, confirmedAt)',
  createRefusalTrigger('documentsRefuseUpdate', 'UPDATE', 'documents'),
  createRefusalTrigger('documentsRefuseDelete', 'DELETE', 'documents'),
  `CREATE TABLE documentLinks (
     sourceId TEXT NOT NULL, documentId TEXT NOT NULL, PRIMARY KEY (sourceId, documentId)
   ) WITHOUT ROWID`,
  `CREATE TRIGGER documentLinksInsert AFTER INSERT ON documents BEGIN
     INSERT INTO documentLinks SELECT DISTINCT value ->> 'id', new.id FROM json_each(new.sources);
   END`,
  `CREATE TABLE invoiceRecords (
     ${KEY_COLUMNS}, invoiceId TEXT NOT NULL, kind TEXT NOT NULL, installationId TEXT NOT NULL,
     chainIndex INTEGER NOT NULL, issuerTaxId TEXT NOT NULL, invoiceNumber TEXT NOT NULL, issueDate TEXT NOT NULL,
     invoiceType TEXT NOT NULL, taxTotal TEXT NOT NULL, grossTotal TEXT NOT NULL, recipient TEXT,
     isUnknownToAeat INTEGER NOT NULL, followsRejection INTEGER NOT NULL, previousInvoice TEXT, prevHash TEXT,
     hash TEXT NOT NULL, generatedAt TEXT NOT NULL, qrPayload TEXT NOT NULL, appVersion TEXT NOT NULL,
     submitStatus TEXT NOT NULL, responseCode TEXT, responseMessage TEXT, receiptCode TEXT, attempts INTEGER NOT NULL
   )`,
  'CREATE INDEX invoiceRecordsByInvoice ON invoiceRecords (invoiceId)',
  'CREATE INDEX invoiceRecordsByChain ON invoiceRecords (installationId, issuerTaxId, chainIndex)',
  'CREATE INDEX invoiceRecordsByStatus ON invoiceRecords (submitStatus)',
  createRefusalTrigger(
    'invoiceRecordsRefuseUpdate',
    `UPDATE OF id, invoiceId, kind, installationId, chainIndex, issuerTaxId, invoiceNumber, issueDate, invoiceType,
       taxTotal, grossTotal, recipient, isUnknownToAeat, followsRejection, previousInvoice, prevHash, hash,
       generatedAt, qrPayload, appVersion`,
    'invoiceRecords',
  ),
  createRefusalTrigger('invoiceRecordsRefuseDelete', 'DELETE', 'invoiceRecords'),
  `CREATE TABLE cancellations (${EVENT_COLUMNS}, documentId TEXT NOT NULL)`,
  `CREATE TABLE payments (
     ${EVENT_COLUMNS}, kind TEXT NOT NULL, customerId TEXT, amount TEXT NOT NULL, changeAmount TEXT NOT NULL,
     method TEXT, reversedPaymentId TEXT, externalId TEXT, allocations TEXT NOT NULL
   )`,
  'CREATE INDEX paymentsByDate ON payments (date, at)',
  'CREATE INDEX paymentAmountsByDate ON payments (date, userId, method, reversedPaymentId, amount)',
  'CREATE INDEX paymentsByCustomer ON payments (customerId, date, at)',
  'CREATE INDEX paymentsByUser ON payments (userId, id)',
  'CREATE INDEX reversalsByPayment ON payments (reversedPaymentId) WHERE reversedPaymentId IS NOT NULL',
  `CREATE TABLE stockOperations (
     ${EVENT_COLUMNS}, kind TEXT NOT NULL, warehouseId TEXT NOT NULL, counterpartWarehouseId TEXT, lines TEXT NOT NULL
   )`,
  'CREATE INDEX stockOperationsByWarehouse ON stockOperations (warehouseId, at)',
  `CREATE TABLE visits (${EVENT_COLUMNS}, customerId TEXT NOT NULL, outcome TEXT NOT NULL)`,
  'CREATE INDEX visitsByDate ON visits (date, at)',
  'CREATE INDEX visitsByCustomer ON visits (customerId, at)',
  `CREATE TABLE settlements (
     ${EVENT_COLUMNS}, takings TEXT NOT NULL, countedCash TEXT NOT NULL, cashDifference TEXT NOT NULL,
     salesTotal TEXT NOT NULL, isVanUnloaded INTEGER NOT NULL, paymentIds TEXT NOT NULL, stockCounts TEXT NOT NULL
   )`,
  'CREATE INDEX settlementsByUser ON settlements (userId, at)',
  'CREATE INDEX settlementsByTime ON settlements (at)',
];
