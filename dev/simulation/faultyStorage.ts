import type {DatabaseService, SqliteConnection} from '../../mobile/src/platform/types.ts';
import {createMemoryDatabaseService} from '../fakes/nodeDatabase.ts';

export class SimulatedCrashError extends Error {}

/** A device's SQLite, which can stop executing statements in the middle of a transaction, as a killed app does. */
export class FaultyStorage implements DatabaseService {
  /** Every statement after this many fails, until the database is opened again. */
  remainingStatementCount = Infinity;
  private readonly databaseService = createMemoryDatabaseService();
  private connection: SqliteConnection | null = null;

  async openConnection(databaseName: string): Promise<SqliteConnection> {
    const connection = await this.databaseService.openConnection(databaseName);
    this.connection = connection;
    this.remainingStatementCount = Infinity;
    return {
      close: () => connection.close(),
      execute: async (sql, parameters) => {
        if (this.remainingStatementCount-- <= 0) {
          throw new SimulatedCrashError('The app has crashed');
        }
        return connection.execute(sql, parameters);
      },
    };
  }

  /** Reads the database without the app's repositories. */
  selectRows<Row = Record<string, unknown>>(sql: string, ...parameters: string[]): Promise<Row[]> {
    return this.connection!.execute(sql, parameters) as Promise<Row[]>;
  }
}
