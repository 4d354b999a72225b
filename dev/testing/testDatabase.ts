import {randomBytes} from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/trajin_dev';

export interface TestDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the maintenance database of the PostgreSQL server at DEV_DATABASE_URL. */
async function runMaintenanceQuery(sql: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const {host} = new URL(DEV_DATABASE_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function assertDatabaseReachable(): Promise<void> {
  await runMaintenanceQuery('SELECT 1');
}

/** Creates the database that DEV_DATABASE_URL names, unless it exists. */
export async function ensureDevDatabase(): Promise<void> {
  const databaseName = new URL(DEV_DATABASE_URL).pathname.slice(1);
  const {rowCount} = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Creates an empty database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `trajin_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    async dropDatabase() {
      await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
