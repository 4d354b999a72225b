import {startFakeRestErp} from '../../../../dev/erp/fakeRestErp.ts';
import {createLinkedCompany} from '../../../../dev/erp/linkedCompany.ts';
import {buildStockOperation} from '../../../../dev/testing/builders.ts';
import {confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {runCompanyTransaction} from '../../database/companyScope.ts';
import {storeServerTransactions} from '../../sync/workingSetStorage.ts';

let server, erp, company, product, warehouseIds;

beforeAll(async () => {
  server = await startTestServer();
});

// The ERP has 100 units, 20 of which are in the van.
beforeEach(async () => {
  erp = await startFakeRestErp();
  company = await createLinkedCompany(server, erp);
  await company.runSync();
  [product] = await company.findRows('products', {sku: 'P1'});
  const [central] = await company.findRows('warehouses', {kind: 'central'});
  warehouseIds = {central: central.id, van: company.admin.user.vanWarehouseId};
  const load = buildStockOperation({
    warehouseId: warehouseIds.van,
    counterpartWarehouseId: central.id,
    lines: [{productId: product.id, qty: '20'}],
  });
  await runCompanyTransaction(server.context, company.admin.companyId, scope =>
    storeServerTransactions(scope, [{stockOperations: [load]}]),
  );
});
afterEach(() => erp.server.close());
afterAll(() => server.stop());

async function getLevels() {
  const levels = await company.findRows('stockLevels', {productId: product.id});
  const getQuantity = warehouseId => levels.find(level => level.warehouseId === warehouseId).qty;
  return {central: getQuantity(warehouseIds.central), van: getQuantity(warehouseIds.van)};
}

async function sellThreeUnits() {
  const device = await company.openDevice();
  await confirmSale(device, {customer: null, product, qty: '3'});
  await device.syncNow();
}

test('keeps a van load', async () => {
  await company.runFullSync();

  expect(await getLevels()).toEqual({central: '80', van: '20'});
});

test('adds goods received in the ERP to the central warehouse', async () => {
  erp.tables.stock[0].qty = 150;

  await company.runSync();

  expect(await getLevels()).toEqual({central: '130', van: '20'});
});

test('adds up the rows of one product', async () => {
  erp.tables.stock.push({productId: 1, qty: 0.5});

  await company.runSync();

  expect(await getLevels()).toEqual({central: '80.5', van: '20'});
});

test('counts an exported sale once', async () => {
  await sellThreeUnits();

  await company.runSync();

  expect([erp.tables.stock[0].qty, await getLevels()]).toEqual([97, {central: '80', van: '17'}]);
});

test('keeps a sale that the ERP refused', async () => {
  await sellThreeUnits();
  erp.server.interceptRequest = ({method}, processRequest) => (method === 'POST' ? {status: 422} : processRequest());

  await company.runSync();

  expect([erp.tables.stock[0].qty, await getLevels()]).toEqual([100, {central: '80', van: '17'}]);
});

test('keeps a sale that is pushed while the stock is being read', async () => {
  erp.tables.stock[0].qty = 150;
  erp.server.interceptRequest = async ({path, query}, processRequest) => {
    if (path === '/stock' && query.page === '2') {
      await sellThreeUnits();
    }
    return processRequest();
  };

  await company.runSync();

  expect(await getLevels()).toEqual({central: '130', van: '17'});
});

test('reports an unreadable quantity and keeps the level', async () => {
  erp.tables.stock[0].qty = 'n/d';

  await company.runSync();

  expect(await getLevels()).toEqual({central: '80', van: '20'});
  expect((await company.getStatus()).errors).toMatchObject([{entity: 'stock', label: 'Cerveza'}]);
});
