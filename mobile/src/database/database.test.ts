import {addCustomer, addProduct, confirmSale} from '../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../dev/testing/fakeCompany.ts';
import {createMemoryDatabaseService} from '../../../dev/fakes/nodeDatabase.ts';
import {openDatabase} from './database.ts';

test.each([
  "UPDATE documents SET grossTotal = '0.00'",
  'DELETE FROM documents',
  "UPDATE invoiceRecords SET hash = ''",
  'DELETE FROM invoiceRecords',
])('refuses %s', async statement => {
  const {device} = await createFakeCompany();
  await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});
  const {company} = await device.getWorkspace();
  const connection = await device.platform.database.openConnection(`trajin-${company.id}.sqlite`);

  await expect(connection.execute(statement)).rejects.toMatchObject({
    message: expect.stringContaining('rows are immutable'),
  });
});

test('refuses a file that a newer app has migrated', async () => {
  const connection = await createMemoryDatabaseService().openConnection('newer');
  await connection.execute('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toMatchObject({code: 'updateRequired'});
});

test('keeps temporary data in memory', async () => {
  const connection = await createMemoryDatabaseService().openConnection('new');
  await openDatabase(connection);

  expect(await connection.execute('PRAGMA temp_store')).toEqual([{temp_store: 2}]);
});
