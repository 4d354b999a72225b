import {expect, test} from './support/fixtures.ts';

test('a member signs in through the server’s pages and reaches Today', async ({newApp, company}) => {
  await newApp.signInWithPassword(company.admin);

  await expect(newApp.getTab('Today')).toBeVisible();
});

test('company setup stores the company on the server', async ({newApp: app, server, queryDatabase}) => {
  const account = await server.createAccount();
  await app.signIn(await server.issueTokens(account.id));

  await app.getField('Company name').fill('Repartos Teide SL');
  await app.getField('Tax ID (NIF)').fill('b-12345674');
  await app.getField('Address').fill('Calle del Castillo 4\n38002 Santa Cruz');
  await app.getButton(/^Tax territory/).click();
  await app.getButton('Canary Islands').click();
  await app.getButton('Create company').click();
  await app.getTab('Today').waitFor();

  expect(await queryDatabase('SELECT tax_id, territory FROM companies WHERE name = $1', ['Repartos Teide SL'])).toEqual(
    [{tax_id: 'B12345674', territory: 'canaryIslands'}],
  );
});

test('the app opens Today offline with a cached session', async ({app}) => {
  await app.goOffline();

  await app.launch();

  await expect(app.getText('Offline, no changes waiting')).toBeVisible();
});

test('signing out survives a restart', async ({app}) => {
  await app.openMenuSection('Sign out');
  await app.getButton('Sign in').waitFor();

  await app.launch();

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a second device gets its own invoice series', async ({app, company, openApp}) => {
  const sellerApp = await openApp(await company.addMember());

  await app.openScreen('Sync');
  await sellerApp.openScreen('Sync');

  await expect(app.getText('Series A1')).toBeVisible();
  await expect(sellerApp.getText('Series A2')).toBeVisible();
});
