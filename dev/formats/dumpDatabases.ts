import type {SqliteConnection} from '../../mobile/src/platform/types.ts';
import {runPostgresTool} from '../reliability/postgresTools.ts';

/** Triggers fill it, like the search indexes, when the dump inserts the documents. */
const TRIGGER_FILLED_TABLE = 'documentLinks';

/** Returns the statements that create the tables, indexes, views and triggers. */
export async function listDeviceSchema(connection: SqliteConnection): Promise<string[]> {
  const rows = await connection.execute(`
    SELECT sql FROM sqlite_schema
    WHERE sql IS NOT NULL AND name NOT LIKE 'sqlite_%' AND name NOT IN (SELECT name FROM pragma_table_list WHERE type = 'shadow')`);
  return rows.map(row => String(row.sql));
}

export async function dumpDeviceDatabase(connection: SqliteConnection): Promise<string> {
  const [{user_version: version}] = await connection.execute('PRAGMA user_version');
  const statements = [`PRAGMA user_version = ${version}`, ...(await listDeviceSchema(connection))];
  const tables = await connection.execute(
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name != ? ORDER BY name",
    [TRIGGER_FILLED_TABLE],
  );
  for (const {name: table} of tables) {
    const columns = (await connection.execute(`PRAGMA table_info(${table})`)).map(column => column.name);
    const literals = columns.map(column => `quote(${column})`).join(" || ', ' || ");
    const rows = await connection.execute(`SELECT ${literals} AS literals FROM ${table}`);
    statements.push(...rows.map(row => `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${row.literals})`));
  }
  return statements.map(statement => `${statement};\n`).join('');
}

/** Leaves out the sign-ins, and the job queue, which pg-boss migrates itself. */
export async function dumpServerDatabase(databaseUrl: string): Promise<string> {
  const dump = await runPostgresTool('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--exclude-schema=pgboss',
    '--exclude-table-data=grants',
    '--exclude-table-data=oidc_payloads',
    databaseUrl,
  ]);
  // Comments, psql commands and session settings depend on the version of pg_dump.
  return dump
    .replace(/^(--|\\|SET |SELECT pg_catalog\.set_config).*\n/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .trimStart();
}
