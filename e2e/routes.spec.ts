import {addProduct} from '../dev/testing/deviceActions.ts';
import {addRoute, addStopCustomers} from '../dev/testing/routeActions.ts';
import {recordStockEntry} from '../mobile/src/services/stock/stockOperations.ts';
import type {BrowserApp} from './support/browserApp.ts';
import {expect, test} from './support/fixtures.ts';
import {confirmEditor, enterCustomer, openSection, openTab, startDocument} from './support/screenSteps.ts';

async function enterRouteForToday(app: BrowserApp, userName: string, customerNames: string[]) {
  const weekdayName = new Date().toLocaleDateString('en', {weekday: 'long', timeZone: 'Europe/Madrid'});
  await openSection(app, 'Routes');
  await app.getButton('Add route').click();
  await app.getField('Name').fill('Ruta 1');
  await app.getButton(/^Assigned to:/).click();
  await app.getButton(userName).click();
  await app.page.getByRole('checkbox', {name: weekdayName}).click();
  await app.getButton('Add stops').click();
  for (const name of customerNames) {
    await app.page.getByRole('dialog').getByRole('button', {name}).click();
  }
  await app.getButton('Done').click();
  await app.getButton('Save').click();
  await app.getButton('Edit route').waitFor();
}

function getStopRows(app: BrowserApp) {
  return app.getButton(/^\d /);
}

test('acceptance 10: Today lists the 3 stops of the assigned route in order, and stop 2 opens its customer', async ({
  app,
  company,
}) => {
  await enterCustomer(app, 'Bar Centro');
  await enterCustomer(app, 'Café Sur');
  await enterCustomer(app, 'Mesón Norte');
  await enterRouteForToday(app, company.admin.name, ['Mesón Norte', 'Bar Centro', 'Café Sur']);

  await openTab(app, 'Today');
  await expect(getStopRows(app)).toHaveText([/^1Mesón Norte/, /^2Bar Centro/, /^3Café Sur/]);
  await getStopRows(app).nth(1).click();

  await expect(app.page.getByRole('heading', {name: 'Bar Centro'})).toBeVisible();
  await expect(app.getButton('New order')).toBeVisible();
});

test('stops that are reordered offline have the same order on Today and on the server', async ({
  app,
  device,
  queryDatabase,
}) => {
  const [north, center, south] = await addStopCustomers(device);
  const route = await addRoute(device, [north, center, south]);
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();

  await app.openScreen('RouteForm', {routeId: route.id});
  await app.getButton('Move Mesón Norte down').click();
  await app.getButton('Save').click();
  await expect(app.getByLabel('Next stop: Bar Centro')).toBeVisible();
  await app.goOnline();

  expect(await queryDatabase('SELECT customer_ids FROM routes WHERE id = $1', [route.id])).toEqual([
    {customer_ids: [center.id, north.id, south.id]},
  ]);
});

test('a visit that is logged offline is in the visit log and on the server', async ({
  app,
  device,
  company,
  queryDatabase,
}) => {
  await addRoute(device, await addStopCustomers(device));
  await device.syncNow();
  await app.syncNow();
  await app.goOffline();

  await app.getButton('Log visit to Mesón Norte').click();
  await app.page.getByRole('radio', {name: 'Closed'}).click();
  await app.getField('Note').fill('Cerrado por vacaciones');
  await app.getButton('Save').click();
  await app.getByLabel('Pending sync: 1').waitFor();
  await app.getTab('Activity').click();
  await expect(app.getButton(/^Mesón Norte.*Closed Cerrado por vacaciones$/)).toBeVisible();
  await app.goOnline();

  expect(await queryDatabase('SELECT outcome, note FROM visits WHERE company_id = $1', [company.id])).toEqual([
    {outcome: 'closed', note: 'Cerrado por vacaciones'},
  ]);
});

test('an admin assigns a route, one seller takes an order, and another delivers, invoices and collects it', async ({
  app,
  device,
  company,
  openApp,
  queryDatabase,
}) => {
  test.slow();
  const [customer] = await addStopCustomers(device);
  const product = await addProduct(device);
  const {centralWarehouseId} = await device.getWorkspace();
  await recordStockEntry(device.context, {
    kind: 'receive',
    warehouseId: centralWarehouseId,
    lines: [{productId: product.id, qty: '20'}],
  });
  await device.syncNow();
  const preSellerApp = await openApp(await company.addMember('seller', 'Elena Mora'));
  const driver = await company.addMember('seller', 'Javier Soto');
  const driverApp = await openApp(driver);
  await app.syncNow();

  await test.step('the admin assigns the route', async () => {
    await enterRouteForToday(app, 'Javier Soto', ['Mesón Norte', 'Bar Centro']);
    await app.syncNow();
  });

  await test.step('one seller takes an order offline', async () => {
    await preSellerApp.goOffline();
    await startDocument(preSellerApp, 'Mesón Norte', 'New order');
    await preSellerApp.getField('Café molido').first().fill('3');
    await preSellerApp.getButton(/^Delivery date:/).click();
    await preSellerApp.getButton('Today').click();
    await confirmEditor(preSellerApp);
    await preSellerApp.goOnline();
  });

  await test.step('the other loads the van, delivers, invoices and collects a part, offline', async () => {
    await driverApp.syncNow();
    await driverApp.goOffline();
    await driverApp.getButton('Load van').click();
    await driverApp.getField('Café molido').first().fill('5');
    await driverApp.getButton('Confirm load').click();
    await driverApp.page.getByRole('radio', {name: 'Deliveries due (1)'}).click();
    await driverApp.getButton(/^Mesón Norte €36\.30/).click();
    await driverApp.getButton('Convert to delivery note').click();
    await confirmEditor(driverApp);
    await driverApp.getButton('Convert to invoice').click();
    await confirmEditor(driverApp);
    await driverApp.getButton('Collect').click();
    await driverApp.getField(/^Amount/).fill('30');
    await driverApp.getButton('Record payment').click();
    await driverApp.getButton('Print').waitFor();
    await driverApp.goOnline();
  });

  const [{van_warehouse_id: vanId}] = await queryDatabase('SELECT van_warehouse_id FROM users WHERE id = $1', [
    driver.id,
  ]);
  for (const userApp of [app, preSellerApp, driverApp]) {
    await userApp.syncNow();
    await userApp.openScreen('CustomerDetail', {customerId: customer.id});
    await expect(userApp.getByLabel(/^Balance: €6\.30/)).toBeVisible();
    await userApp.openScreen('ProductDetail', {productId: product.id, vanId});
    await expect(userApp.getByLabel('Warehouse: 15, ud')).toBeVisible();
    await expect(userApp.getByLabel('Reserved: 0, ud')).toBeVisible();
  }
  // A seller does not see the van of another.
  for (const userApp of [app, driverApp]) {
    await expect(userApp.getByLabel('Van: 2, ud')).toBeVisible();
  }
  expect(
    await queryDatabase('SELECT open_total FROM document_states WHERE customer_id = $1 AND is_open', [customer.id]),
  ).toEqual([{open_total: '6.30'}]);
  expect(
    await queryDatabase('SELECT warehouse_id, qty FROM stock_levels WHERE product_id = $1 ORDER BY qty', [product.id]),
  ).toEqual([
    {warehouse_id: vanId, qty: '2'},
    {warehouse_id: centralWarehouseId, qty: '15'},
  ]);
});
