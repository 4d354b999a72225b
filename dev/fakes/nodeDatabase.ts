import {join} from 'node:path';
import BetterSqlite from 'better-sqlite3';
import type {DatabaseService, SqliteConnection} from '../../mobile/src/platform/types.ts';

/** Opens SQLite files in `directory`. */
export function createFileDatabaseService(directory: string): DatabaseService {
  return {
    async openConnection(databaseName) {
      const database = new BetterSqlite(join(directory, databaseName));
      return createConnection(database, () => database.close());
    },
  };
}

/** Keeps each database in memory. Its committed content survives closing and reopening. */
export function createMemoryDatabaseService(): DatabaseService {
  const databasesByName = new Map<string, BetterSqlite.Database>();
  return {
    async openConnection(databaseName) {
      const database = databasesByName.get(databaseName) ?? new BetterSqlite(':memory:');
      databasesByName.set(databaseName, database);
      return createConnection(database, () => database.inTransaction && database.exec('ROLLBACK'));
    },
  };
}

function createConnection(database: BetterSqlite.Database, closeDatabase: () => void): SqliteConnection {
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare<unknown[], Record<string, unknown>>(sql);
      if (statement.reader) {
        return statement.all(parameters);
      }
      statement.run(parameters);
      return [];
    },
    async close() {
      closeDatabase();
    },
  };
}
