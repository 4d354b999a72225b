import {addProduct} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';

let products;

beforeAll(async () => {
  const {device} = await createFakeCompany();
  await addProduct(device, {name: 'Café molido', sku: 'CAF1', barcode: '8410000000016', family: 'Cafés'});
  await addProduct(device, {name: 'Agua mineral', barcode: '036000291452', family: 'Bebidas'});
  await addProduct(device, {name: 'Portes', tracksStock: false});
  await addProduct(device, {name: 'Café torrefacto', sku: 'CAF2', active: false});
  await addProduct(device, {name: 'Café soluble', family: 'Solubles', deleted: true});
  products = device.repositories.products;
});

async function searchNames(filter, page = {offset: 0, limit: 50}) {
  return (await products.searchProducts(filter, page)).map(product => product.name);
}

test('ignores accents and word order', async () => {
  expect(await searchNames({searchText: 'MOLI cafe'})).toEqual(['Café molido']);
});

test('treats search operators as text', async () => {
  expect(await searchNames({searchText: '"agua" OR *'})).toEqual([]);
});

test('includes inactive products on request, but never deleted ones', async () => {
  expect(await searchNames({searchText: 'cafe', includeInactive: true})).toEqual(['Café molido', 'Café torrefacto']);
});

test('filters by family', async () => {
  expect(await searchNames({family: 'Bebidas'})).toEqual(['Agua mineral']);
});

test('leaves services out on request', async () => {
  expect(await searchNames({stockedOnly: true})).toEqual(['Agua mineral', 'Café molido']);
});

test('pages active products by name', async () => {
  expect(await searchNames({}, {offset: 1, limit: 2})).toEqual(['Café molido', 'Portes']);
});

test.each([
  ['a barcode', '8410000000016', 'Café molido'],
  ['a SKU', 'CAF1', 'Café molido'],
  ['a UPC-A code read as EAN-13', '0036000291452', 'Agua mineral'],
])('finds a product by %s', async (_kind, code, expectedName) => {
  expect((await products.findByBarcode(code)).name).toBe(expectedName);
});

test('does not find an inactive product by its code', async () => {
  expect(await products.findByBarcode('CAF2')).toBeNull();
});

test('lists the families of products that are not deleted', async () => {
  expect(await products.listFamilies()).toEqual(['Bebidas', 'Cafés']);
});
