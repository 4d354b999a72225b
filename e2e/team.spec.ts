import {addCustomer, addProduct, confirmSale} from '../dev/testing/deviceActions.ts';
import {expect, test} from './support/fixtures.ts';

test('an invited person signs up, accepts and skips company setup', async ({
  newApp: invitedApp,
  openApp,
  server,
  company,
}) => {
  const app = await openApp(company.admin);
  const email = `${company.id}@trajin.test`;
  await app.openMenuSection('Team');
  await app.getButton('Invite').click();
  await app.getField('Email').fill(email);
  await app.getButton('Send').click();
  await app.getText(email).waitFor();

  const popupPromise = invitedApp.page.waitForEvent('popup');
  await invitedApp.getButton('Sign in').click();
  const popup = await popupPromise;
  await popup.getByRole('link', {name: 'Create account'}).click();
  await popup.getByLabel('Your name').fill('Eva Marín');
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill('a new password');
  await popup.getByRole('button', {name: 'Create account'}).click();
  await popup.getByLabel('6-digit code').waitFor();
  await popup.getByLabel('6-digit code').fill(server.mailer.getLastCode(email));
  await popup.getByRole('button', {name: 'Confirm'}).click();
  await popup.getByRole('button', {name: 'Accept invitation'}).click({noWaitAfter: true});

  await expect(invitedApp.getTab('Today')).toBeVisible();
});

test('a deactivated seller can no longer sync', async ({app, company, openDevice}) => {
  const sellerDevice = await openDevice(await company.addMember());
  await app.syncNow();
  await app.openMenuSection('Team');

  await app.getButton(/^Javier Soto/).click();
  await app.page.getByRole('switch', {name: 'Can use Trajín'}).click();
  await app.getButton('Save').click();
  await app.getText('Deactivated').waitFor();

  await expect(sellerDevice.syncNow()).rejects.toMatchObject({code: 'signInRequired'});
});

test('a revoked tablet uploads its unsynced invoice after a new sign-in', async ({
  app,
  company,
  openDevice,
  server,
  queryDatabase,
}) => {
  const tablet = await openDevice(company.admin);
  await confirmSale(tablet, {customer: await addCustomer(tablet), product: await addProduct(tablet)});
  await app.openScreen('Installations');
  await app.getButton('Revoke A2').click();
  await app.getButton('Revoke').click();
  await app.getText('Revoked').waitFor();
  await expect(tablet.syncNow()).rejects.toMatchObject({code: 'signInRequired'});

  await tablet.signIn(await server.issueTokens(company.admin.id));
  await tablet.syncNow();

  expect(await queryDatabase('SELECT number FROM documents WHERE company_id = $1', [company.id])).toEqual([
    {number: expect.stringMatching(/^A2-\d{4}-000001$/)},
  ]);
});

test('an admin resolves the alert of a repeated customer code', async ({app, device, company, queryDatabase}) => {
  await addCustomer(device, {code: 'C1', name: 'Bar Sol'});
  await device.syncNow();
  await addCustomer(device, {code: 'C1', name: 'Bar Luna'});
  await device.syncNow();
  await app.syncNow();
  await app.openMenuSection('Alerts');

  await app.getButton(/^Repeated customer code/).click();
  await app.getButton('Mark as resolved').click();
  await app.getText('Alert resolved').waitFor();
  await app.syncNow();

  expect(
    await queryDatabase('SELECT kind FROM alerts WHERE company_id = $1 AND resolved_at IS NOT NULL', [company.id]),
  ).toEqual([{kind: 'duplicateCustomerCode'}]);
});
