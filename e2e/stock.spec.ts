import {getLocalDate} from '@trajin/domain';
import {read, utils} from 'xlsx';
import {buildSaleContent} from '../dev/testing/deviceActions.ts';
import {enterStock} from '../dev/testing/stockActions.ts';
import {confirmDocument} from '../mobile/src/services/documents/confirmDocument.ts';
import {test as baseTest, expect} from './support/editorFixtures.ts';

const LEVELS_QUERY = `
  SELECT concat_ws(' ', products.sku, warehouses.kind, trim_scale(qty)) AS level FROM stock_levels
  JOIN products ON products.id = product_id JOIN warehouses ON warehouses.id = warehouse_id
  WHERE stock_levels.company_id = $1 ORDER BY 1`;

const test = baseTest.extend<{openStockOffline(): Promise<void>; syncAndListLevels(): Promise<string[]>}>({
  openStockOffline: ({app, device}, provide) =>
    provide(async () => {
      await device.syncNow();
      await app.syncNow();
      await app.goOffline();
      await app.openMenuSection('Stock');
    }),
  syncAndListLevels: ({app, company, queryDatabase}, provide) =>
    provide(async () => {
      await app.getButton('Export to Excel').waitFor();
      await app.goOnline();
      return (await queryDatabase(LEVELS_QUERY, [company.id])).map(row => row.level);
    }),
});

test('receives boxes, loose units and weighed goods at once', async ({
  app,
  catalog,
  openStockOffline,
  syncAndListLevels,
}) => {
  await openStockOffline();
  await app.getButton('More actions').click();
  await app.getButton(/^Receive goods/).click();

  await app.getField(catalog.cheese.name).fill('12,375');
  await app.getButton(/^Cerveza rubia/).click();
  await app.getField('Boxes').fill('2');
  await app.getField('Loose units').fill('6');
  await app.getButton('Done').click();
  await app.getButton('Confirm receipt').click();

  expect(await syncAndListLevels()).toEqual(['CER1 central 54', 'QUE1 central 12.375']);
  await expect(app.getButton('Cerveza rubia, Van: 0, Warehouse: 54, Reserved: 0')).toBeVisible();
  await expect(app.getButton('Queso curado, Van: 0, Warehouse: 12.375, Reserved: 0')).toBeVisible();
});

test.describe('with 100 in the warehouse', () => {
  test.beforeEach(({device, catalog}) => enterStock(device, 'receive', [[catalog.coffee, '100']]));

  test('loads the van from today’s deliveries', async ({app, device, catalog, openStockOffline, syncAndListLevels}) => {
    const order = await buildSaleContent(device, {
      type: 'order',
      customer: catalog.customer,
      product: catalog.coffee,
      qty: '12',
    });
    await confirmDocument(device.context, {...order, deliveryDate: getLocalDate(new Date(), 'Europe/Madrid')});
    await openStockOffline();

    await app.getButton('Load van').click();
    await app.getButton('Today’s deliveries').click();
    await app.getButton('Confirm load').click();

    expect(await syncAndListLevels()).toEqual(['CAF1 central 88', 'CAF1 van 12']);
    await expect(app.getButton('Café molido, Van: 12, Warehouse: 88, Reserved: 12')).toBeVisible();
  });

  test('repeats the last load', async ({app, device, catalog, openStockOffline, syncAndListLevels}) => {
    await enterStock(device, 'load', [[catalog.coffee, '20']]);
    await openStockOffline();

    await app.getButton('Load van').click();
    await app.getButton('Last load').click();
    await app.getButton('Confirm load').click();

    expect(await syncAndListLevels()).toEqual(['CAF1 central 60', 'CAF1 van 40']);
    await expect(app.getButton('Café molido, Van: 40, Warehouse: 60, Reserved: 0')).toBeVisible();
  });

  test('adds a scanned load to one that another device made meanwhile', async ({
    app,
    page,
    device,
    catalog,
    openStockOffline,
    syncAndListLevels,
  }) => {
    await openStockOffline();
    await enterStock(device, 'load', [[catalog.coffee, '20']]);
    await device.syncNow();

    await app.getButton('Load van').click();
    await page.getByRole('searchbox').fill('8410000000016');
    await page.keyboard.press('Enter');
    await app.getField('Quantity').fill('5');
    await app.getButton('Done').click();
    await app.getButton('Confirm load').click();

    expect(await syncAndListLevels()).toEqual(['CAF1 central 75', 'CAF1 van 25']);
    await expect(app.getButton('Café molido, Van: 25, Warehouse: 75, Reserved: 0')).toBeVisible();
  });

  test('unloads everything in the van', async ({app, device, catalog, openStockOffline, syncAndListLevels}) => {
    await enterStock(device, 'load', [[catalog.coffee, '20']]);
    await openStockOffline();

    await app.getButton('More actions').click();
    await app.getButton(/^Unload van/).click();
    await app.getButton('Everything in the van').click();
    await app.getButton('Confirm unload').click();

    expect(await syncAndListLevels()).toEqual(['CAF1 central 100', 'CAF1 van 0']);
    await expect(app.getButton('Café molido, Van: 0, Warehouse: 100, Reserved: 0')).toBeVisible();
  });

  test('adjusts the van and lists the reason among the movements', async ({
    app,
    page,
    openStockOffline,
    syncAndListLevels,
  }) => {
    await openStockOffline();

    await app.getButton('Adjust').click();
    await app.getButton(/^Product:/).click();
    await app.getButton(/^Café molido/).click();
    await page.getByRole('radio', {name: 'Set to'}).click();
    await app.getField('Quantity').fill('3');
    await app.getButton('Common reasons').click();
    await app.getButton('Stock count').click();
    await app.getButton('Save').click();

    expect(await syncAndListLevels()).toEqual(['CAF1 central 100', 'CAF1 van 3']);
    await app.getButton('Café molido, Van: 3, Warehouse: 100, Reserved: 0').click();
    await expect(app.getText('Stock count')).toBeVisible();
  });

  test('exports the matching rows offline, with quantities as numbers', async ({app, page, openStockOffline}) => {
    await openStockOffline();
    await page.getByRole('searchbox').fill('cafe');

    await app.getButton('Export to Excel').click();

    await expect.poll(async () => (await app.getDeviceState()).sharedFiles).toHaveLength(1);
    const [{base64}] = (await app.getDeviceState()).sharedFiles;
    expect(utils.sheet_to_json(read(base64, {type: 'base64'}).Sheets.Stock, {header: 1, defval: null})).toEqual([
      ['SKU', 'Product', 'Family', 'Unit', expect.stringMatching(/^Van \(.+\)$/), 'Warehouse', 'Reserved'],
      ['CAF1', 'Café molido', null, 'ud', 0, 100, 0],
    ]);
  });
});
