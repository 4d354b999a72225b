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

test.each([
  ['a barcode', {barcode: '8410000000016'}, {barcode: '8410000000016'}, '8410000000016'],
  ['a UPC-A code', {barcode: '036000291452'}, {barcode: '0036000291452'}, '036000291452'],
  ['an SKU', {sku: 'T1'}, {sku: 'T1'}, 'T1'],
  ['a code as barcode and SKU', {barcode: '1001'}, {sku: '1001'}, '1001'],
])('refuses to choose between two products that share %s', async (_title, firstCodes, secondCodes, code) => {
  const {device} = await createFakeCompany();
  await addProduct(device, {name: 'Té rojo', sku: 'A1', ...firstCodes});
  await addProduct(device, {name: 'Té verde', sku: 'B1', ...secondCodes});

  await expect(device.repositories.products.findByBarcode(code)).rejects.toMatchObject({
    code: 'ambiguousCode',
    details: {code, names: 'Té rojo, Té verde'},
  });
});

test('tells apart two SKUs that differ in letter case', async () => {
  const {device} = await createFakeCompany();
  await addProduct(device, {name: 'Té rojo', sku: 'T1'});
  await addProduct(device, {name: 'Té verde', sku: 't1'});

  expect((await device.repositories.products.findByBarcode('t1')).name).toBe('Té verde');
});
