import {QueryTypes, type Sequelize, type Transaction} from 'sequelize';
import {Umzug, type UmzugStorage} from 'umzug';
import {MIGRATIONS} from './migrations/index.ts';

const MIGRATION_LOCK_KEY = 7_241_001;

/** Applies pending migrations in one transaction, under a lock, so that processes can start together. */
export async function migrateDatabase(sequelize: Sequelize): Promise<void> {
  await sequelize.transaction(async transaction => {
    await sequelize.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK_KEY})`, {transaction});
    await sequelize.query('CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY)', {transaction});
    const storage = createStorage(sequelize, transaction);
    assertKnownMigrations(await storage.executed({context: {}}));

    const migrations = MIGRATIONS.map(({name, sql}) => ({name, up: () => sequelize.query(sql, {transaction})}));
    await new Umzug({migrations, storage, logger: undefined}).up();
  });
}

function assertKnownMigrations(executedNames: string[]): void {
  const unknownName = executedNames.find(name => !MIGRATIONS.some(migration => migration.name === name));
  if (unknownName) {
    throw new Error(`The database has migration ${unknownName}, which is newer than this server version`);
  }
}

// umzug's SequelizeStorage cannot join a transaction.
function createStorage(sequelize: Sequelize, transaction: Transaction): UmzugStorage {
  return {
    async executed() {
      const rows = await sequelize.query<{name: string}>('SELECT name FROM schema_migrations', {
        transaction,
        type: QueryTypes.SELECT,
      });
      return rows.map(row => row.name);
    },
    async logMigration({name}) {
      await sequelize.query('INSERT INTO schema_migrations VALUES ($1)', {transaction, bind: [name]});
    },
    async unlogMigration({name}) {
      await sequelize.query('DELETE FROM schema_migrations WHERE name = $1', {transaction, bind: [name]});
    },
  };
}
