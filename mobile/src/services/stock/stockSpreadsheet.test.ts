import {addProduct} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {loadStockSpreadsheet} from './stockSpreadsheet.ts';

const STOCK_EXPORT = {
  filter: {searchText: 'aceite'},
  scope: {vanId: null, centralWarehouseId: null},
  language: 'en',
  today: '2027-01-08',
};

let repositories;

beforeEach(async () => {
  const {device} = await createFakeCompany();
  await addProduct(device, {sku: 'AC1', name: 'Aceite', family: 'Despensa', unit: 'ud'});
  await addProduct(device, {name: 'Vino'});
  repositories = device.repositories;
});

test('exports only the products that match the filter', async () => {
  const {sheets} = await loadStockSpreadsheet(repositories, STOCK_EXPORT);

  expect(sheets[0].cells.slice(1).map(row => row.slice(0, 4).map(cell => cell.v))).toEqual([
    ['AC1', 'Aceite', 'Despensa', 'ud'],
  ]);
});

test('counts only the products that match the filter', async () => {
  expect(await repositories.products.countProducts(STOCK_EXPORT.filter)).toBe(1);
});

test('refuses to export more than 30,000 products', async () => {
  repositories.products.countProducts = async () => 30_001;

  await expect(loadStockSpreadsheet(repositories, STOCK_EXPORT)).rejects.toMatchObject({
    code: 'stockExportTooLarge',
    details: {limit: 30_000},
  });
});
