import {saveRow} from '../dev/testing/deviceActions.ts';
import {resetPassword} from '../server/src/auth/accounts.ts';
import type {BrowserApp} from './support/browserApp.ts';
import {expect, test} from './support/fixtures.ts';

const PHONE_QUERY = 'SELECT phone FROM companies WHERE id = $1';

async function editPhoneOffline(app: BrowserApp, phone: string) {
  await app.goOffline();
  await app.openScreen('CompanySettings');
  await app.getField('Phone').fill(phone);
  await app.getButton('Save').click();
  await app.getText('Offline, 1 change waiting').waitFor();
}

test('an offline change survives a restart and then reaches the server', async ({app, company, queryDatabase}) => {
  await editPhoneOffline(app, '910000001');

  await app.launch();
  await app.goOnline();

  expect(await queryDatabase(PHONE_QUERY, [company.id])).toEqual([{phone: '910000001'}]);
});

test('an edit that lost a conflict can be applied again', async ({app, device, company, queryDatabase}) => {
  await editPhoneOffline(app, '910000001');
  await saveRow(device, 'companies', {...(await device.getWorkspace()).company, phone: '910000002'});
  await device.syncNow();
  await app.goOnline();

  await app.getButton(/^Needs attention/).click();
  await app.getButton('Apply again').click();
  await app.getText('Nothing waiting').waitFor();

  expect(await queryDatabase(PHONE_QUERY, [company.id])).toEqual([{phone: '910000001'}]);
});

test('a read-only app sends its queue after the next sign-in', async ({app, server, company, queryDatabase}) => {
  await editPhoneOffline(app, '910000001');
  await resetPassword(server.context, company.admin.id, company.admin.password);
  await app.goOnline();
  await app.getText('Read-only: your session has expired.').waitFor();

  await app.signInWithPassword(company.admin);
  await app.getText('Up to date').waitFor();

  expect(await queryDatabase(PHONE_QUERY, [company.id])).toEqual([{phone: '910000001'}]);
});
