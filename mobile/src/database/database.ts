import {Kysely} from 'kysely';
import type {SqliteConnection} from '../platform/types.ts';
import {createDialect} from './dialect.ts';
import {migrateDatabase} from './migrate.ts';
import {createRepositories, type Repositories} from './repositories/index.ts';
import type {Tables} from './tables.ts';

export const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A printed invoice must survive a power loss.
  'PRAGMA synchronous = FULL',
  // On iOS, fsync alone leaves the data in the cache of the storage device.
  'PRAGMA fullfsync = ON',
  // Android 12 and earlier give SQLite no temporary directory, so a large insert or sort would fail with an I/O error.
  'PRAGMA temp_store = MEMORY',
  // 8 MB. With the default of 2 MB, a large company's indexes are read again for every screen.
  'PRAGMA cache_size = -8000',
];

export interface AppDatabase {
  /** For reads outside a transaction. Using them inside runTransaction waits for that transaction forever. */
  repositories: Repositories;
  runTransaction<Result>(work: (repositories: Repositories) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function openDatabase(connection: SqliteConnection): Promise<AppDatabase> {
  for (const pragma of CONNECTION_PRAGMAS) {
    await connection.execute(pragma);
  }
  const executor = new Kysely<Tables>({dialect: createDialect(connection)});
  await migrateDatabase(executor);
  return {
    repositories: createRepositories(executor),
    runTransaction: work => executor.transaction().execute(transaction => work(createRepositories(transaction))),
    // Taking the connection first lets a running transaction finish.
    close: () => executor.connection().execute(() => connection.close()),
  };
}
