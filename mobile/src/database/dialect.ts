import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import {DomainError} from '@trajin/domain';
import type {SqliteConnection} from '../platform/types.ts';
import {decodeRows, encodeScalar} from './columnCodec.ts';

/** Kysely gives the one connection to one query or transaction at a time. */
export function createDialect(connection: SqliteConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

function createDriver(sqliteConnection: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({sql, parameters}: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqliteConnection.execute(sql, parameters.map(encodeScalar)).catch(translateError);
      return {rows: decodeRows(rows) as Row[]};
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by SqliteConnection');
    },
  };
  const runStatement = async (sql: string): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(sql));
  };
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => runStatement('BEGIN IMMEDIATE'),
    commitTransaction: () => runStatement('COMMIT'),
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back, and this error would hide that cause.
    rollbackTransaction: () => runStatement('ROLLBACK').catch(() => {}),
    destroy: () => sqliteConnection.close(),
  };
}

function translateError(error: unknown): never {
  throw String(error).includes('database or disk is full') ? new DomainError('storageFull', String(error)) : error;
}
