import {createTestDatabase} from '../../../dev/testing/testDatabase.ts';
import {createDatabase} from './database.ts';
import {migrateDatabase} from './migrate.ts';
import {MIGRATIONS} from './migrations/index.ts';

let testDatabase;
let sequelize;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  ({sequelize} = createDatabase(testDatabase.databaseUrl));
  await Promise.all([migrateDatabase(sequelize), migrateDatabase(sequelize), migrateDatabase(sequelize)]);
});

afterAll(async () => {
  await sequelize.close();
  await testDatabase.dropDatabase();
});

test('applies each migration once when three connections migrate together', async () => {
  const [rows] = await sequelize.query('SELECT name FROM schema_migrations');

  expect(rows).toHaveLength(MIGRATIONS.length);
});

test.each([
  'UPDATE documents SET gross_total = 0',
  'DELETE FROM documents',
  'TRUNCATE documents',
  'UPDATE payments SET amount = 0',
  "UPDATE invoice_records SET hash = ''",
  'DELETE FROM invoice_records',
])('refuses %s', async statement => {
  await expect(sequelize.query(statement)).rejects.toThrow('its rows are immutable');
});

test('refuses a database that a newer server has migrated', async () => {
  await sequelize.query("INSERT INTO schema_migrations VALUES ('999-future')");

  await expect(migrateDatabase(sequelize)).rejects.toThrow('999-future');

  await sequelize.query("DELETE FROM schema_migrations WHERE name = '999-future'");
});
