import {addCustomer, addProduct, confirmSale} from '../dev/testing/deviceActions.ts';
import {expect, test} from './support/fixtures.ts';

test('a sales rule changed offline reaches the server', async ({app, company, queryDatabase}) => {
  await app.goOffline();
  await app.openMenuSection('Settings');
  await app.getButton(/^Sales rules/).click();

  await app.page.getByRole('checkbox', {name: 'Phone'}).click();
  await app.getButton('Save').click();
  await app.getText('Settings saved').waitFor();
  await app.goOnline();

  expect(await queryDatabase('SELECT id, value FROM config_entries WHERE company_id = $1', [company.id])).toEqual([
    {id: 'requiredFields', value: ['phone']},
  ]);
});

test('a new series prefix applies to the next device only', async ({app, company, openDevice, queryDatabase}) => {
  await app.openScreen('CompanySettings');
  await app.getField('Invoice series prefix').fill('fv');
  await app.getButton('Save').click();
  await app.getText('Settings saved').waitFor();
  await app.syncNow();

  await openDevice(company.admin);

  expect(
    await queryDatabase('SELECT sub_series FROM installations WHERE company_id = $1 ORDER BY number', [company.id]),
  ).toEqual([{sub_series: 'A1'}, {sub_series: 'FV2'}]);
});

test('a sole trader deletes the account and the invoices stay', async ({app, device, company, queryDatabase}) => {
  await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});
  await device.syncNow();
  await app.openMenuSection('Settings');

  await app.getButton('Delete account').click();
  await app.getByLabel('Your password').fill(company.admin.password);
  await app.getButton('Delete').click();
  await app.getButton('Sign in').waitFor();

  expect(await queryDatabase('SELECT id FROM accounts WHERE id = $1', [company.admin.id])).toEqual([]);
  expect(await queryDatabase('SELECT type FROM documents WHERE company_id = $1', [company.id])).toEqual([
    {type: 'invoice'},
  ]);
});
