import {parseDatabaseConfig} from '../config.ts';
import {createDatabase} from '../database/database.ts';
import {migrateDatabase} from '../database/migrate.ts';
import {runCommand} from '../runCommand.ts';
import {markRestored} from './markRestored.ts';

await runCommand(async () => {
  const database = createDatabase(parseDatabaseConfig(process.env).DATABASE_URL);
  try {
    await migrateDatabase(database.sequelize);
    await markRestored(database, new Date());
    console.log(
      `Companies marked as restored: ${await database.companyVersions.count()}. Every user must sign in again.`,
    );
  } finally {
    await database.sequelize.close();
  }
});
