export const SYNC_STATE_STATEMENTS = [
  'CREATE TABLE localValues (id TEXT PRIMARY KEY, value TEXT)',
  'CREATE TABLE unsavedDocuments (id TEXT PRIMARY KEY, userId TEXT NOT NULL, content TEXT NOT NULL)',
  'CREATE TABLE counters (id TEXT PRIMARY KEY, lastValue INTEGER NOT NULL) WITHOUT ROWID',
  `CREATE TABLE syncItems (
     position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, installationId TEXT NOT NULL,
     sequence INTEGER NOT NULL, userId TEXT NOT NULL, entity TEXT NOT NULL, recordId TEXT NOT NULL, op TEXT NOT NULL,
     createdAt TEXT NOT NULL, status TEXT NOT NULL, errorCode TEXT, error TEXT, sentAt TEXT,
     payloadLength INTEGER NOT NULL, payload TEXT NOT NULL
   )`,
  'CREATE INDEX syncItemsByStatus ON syncItems (status, sentAt)',
  'CREATE UNIQUE INDEX syncItemsBySequence ON syncItems (installationId, sequence)',
];
