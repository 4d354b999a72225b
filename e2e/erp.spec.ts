import {startErpDemo} from '../dev/erp/erpDemo.ts';
import {startFakeDolibarr} from '../dev/erp/dolibarr/fakeDolibarr.ts';
import {addCustomer} from '../dev/testing/deviceActions.ts';
import {putErpConnection} from '../mobile/src/api/erpApi.ts';
import {expect, test as baseTest} from './support/fixtures.ts';

const test = baseTest.extend({
  erpDemo: async ({server}, provideFixture) => {
    const demo = await startErpDemo(server.context);
    await provideFixture(demo);
    await demo.erp.server.close();
  },
  dolibarr: async ({server: _server}, provideFixture) => {
    const erp = await startFakeDolibarr();
    await provideFixture(erp);
    await erp.server.close();
  },
});

test.use({companySetup: {mode: 'erp'}});

test("erp: an order taken offline with the ERP's prices reaches the ERP", async ({erpDemo, openApp}) => {
  const app = await openApp(erpDemo.admin);
  await app.goOffline();
  await app.openScreen('DocumentEditor', {type: 'order'});
  await app.getButton(/^Cafetería El Puerto/).click();
  await expect(app.getText('€12.90 / ud')).toBeVisible();
  await app.getField('Café en grano natural 1 kg').fill('10');
  await expect(app.getByLabel('Total: €141.90')).toBeVisible();
  await app.getButton('Confirm').click();
  await expect(app.getText(/A1P-\d{4}-000001/).first()).toBeVisible();

  await app.goOnline();

  await expect
    .poll(() => erpDemo.erp.tables.orders, {timeout: 20_000})
    .toMatchObject([
      {
        number: expect.stringMatching(/^A1P-\d{4}-000001$/),
        customerId: '1',
        grossTotal: 141.9,
        lines: [{productId: '1', qty: '10', unitPrice: '12.9'}],
      },
    ]);
});

test("erp: an admin tests and saves a connection, and the ERP's products arrive", async ({app, dolibarr}) => {
  await app.openMenuSection('ERP connection');
  await app.getButton('Connect your ERP').click();
  await app.getText('Dolibarr').click();
  await app.getField('URL').fill(dolibarr.settings.url);
  await app.getByLabel('API key').fill(dolibarr.apiKey);
  for (const label of ['Warehouse ID', 'Cash account ID', 'Bank account ID']) {
    await app.getField(label).fill('1');
  }

  await app.getButton('Test connection').click();
  await expect(app.getByLabel('Name: Cerveza')).toBeVisible();
  await app.getButton('Done').click();
  await app.getButton('Save').click();

  await expect(app.getText('Connected')).toBeVisible({timeout: 20_000});
  await app.openScreen('ProductList');
  await expect(app.getText('Cerveza').first()).toBeVisible();
});

test('erp: a record that the ERP refused is shown, and Retry sends it', async ({app, device, dolibarr}) => {
  const {settings, apiKey, server} = dolibarr;
  server.interceptRequest = ({method}, processRequest) =>
    method === 'POST' ? {status: 403, body: {error: {message: 'Insufficient rights'}}} : processRequest();
  await addCustomer(device, {name: 'Bodega Nueva'});
  await device.syncNow();
  await putErpConnection(device.context.api, {settings, apiKey, isSameErp: false});
  await app.openMenuSection('ERP connection');
  await expect(app.getText('The ERP answered: Insufficient rights')).toBeVisible({timeout: 20_000});
  server.interceptRequest = null;

  await app.getButton('Retry: Bodega Nueva').click();

  await expect(app.getText('Connected')).toBeVisible({timeout: 20_000});
  expect(dolibarr.database.tables.thirdparties.at(-1)).toMatchObject({name: 'Bodega Nueva'});
});
