import {QueryTypes} from 'sequelize';
import {markRestored} from '../../server/src/maintenance/markRestored.ts';
import type {TestServer} from '../testing/testServer.ts';

/** The JSON text of one company's rows, by table. It is much faster than pg_dump, which dev/reliability uses. */
export type CompanyBackup = Record<string, string>;

export async function backUpCompany({context}: TestServer, companyId: string): Promise<CompanyBackup> {
  const {sequelize} = context.database;
  const tables = await sequelize.query<{name: string}>(
    `SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relkind = 'r' AND attname = 'company_id' ORDER BY relname <> 'company_versions'`,
    {type: QueryTypes.SELECT},
  );
  const columns = tables.map(
    ({name}) => `(SELECT coalesce(json_agg(stored), '[]')::text FROM ${name} stored WHERE company_id = $1) AS ${name}`,
  );
  const [backup] = await sequelize.query<CompanyBackup>(`SELECT ${columns.join()}`, {
    bind: [companyId],
    type: QueryTypes.SELECT,
  });
  return backup;
}

/** Replaces the company's rows with `backup` and runs markRestored, which ends the sign-ins of every company. */
export async function restoreCompany(
  {context, clock}: TestServer,
  companyId: string,
  backup: CompanyBackup,
): Promise<void> {
  const {sequelize} = context.database;
  const tables = Object.keys(backup);
  const statements = [
    ...tables.map(table => `ALTER TABLE ${table} DISABLE TRIGGER USER`),
    ...tables.toReversed().map(table => `DELETE FROM ${table} WHERE company_id = :companyId`),
    ...tables.map(
      table =>
        `INSERT INTO ${table} OVERRIDING SYSTEM VALUE SELECT * FROM json_populate_recordset(NULL::${table}, :${table})`,
    ),
    ...tables.map(table => `ALTER TABLE ${table} ENABLE TRIGGER USER`),
  ];
  await sequelize.query(statements.join(';\n'), {replacements: {...backup, companyId}});
  await markRestored(context.database, clock.getCurrentTime());
}
