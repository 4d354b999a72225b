import {buildProduct} from '../../../../dev/testing/builders.ts';
import {addCustomer, addProduct, confirmSale, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {switchToErpMode} from '../../../../dev/testing/erpMode.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {ALL_ROWS} from '../../database/tables.ts';
import {deleteProduct, saveProduct} from './saveProduct.ts';

let device, product;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  product = await addProduct(device, {sku: 'CAF1', barcode: '036000291452'});
});

test('refuses the SKU of another product in any letter case', async () => {
  await expect(saveProduct(device.context, buildProduct({sku: 'caf1'}))).rejects.toMatchObject({code: 'skuInUse'});
});

test('refuses the EAN-13 form of the UPC-A barcode of another product', async () => {
  await expect(saveProduct(device.context, buildProduct({barcode: '0036000291452'}))).rejects.toMatchObject({
    code: 'barcodeInUse',
  });
});

test('frees the SKU of a deleted product', async () => {
  await deleteProduct(device.context, product.id);

  await expect(saveProduct(device.context, buildProduct({sku: 'CAF1'}))).resolves.toMatchObject({sku: 'CAF1'});
});

test('edits a product whose SKU was duplicated by another device', async () => {
  await addProduct(device, {sku: 'CAF1'});

  await expect(saveProduct(device.context, {...product, basePrice: '11'})).resolves.toMatchObject({basePrice: '11'});
});

test('soft-deletes a product that a document refers to', async () => {
  await confirmSale(device, {customer: await addCustomer(device), product});

  await deleteProduct(device.context, product.id);

  expect(await device.repositories.rows.getById('products', product.id)).toMatchObject({sku: 'CAF1', deleted: true});
});

test('hides a deleted product', async () => {
  await deleteProduct(device.context, product.id);

  expect(await device.repositories.products.searchProducts({includeInactive: true}, ALL_ROWS)).toEqual([]);
});

test('in ERP mode a product is read-only', async () => {
  await switchToErpMode(device);

  await expect(saveProduct(device.context, {...product, basePrice: '11'})).rejects.toMatchObject({
    code: 'readOnlyField',
  });
});

test('in ERP mode a field that the config allows can change', async () => {
  await setConfig(device, {erpEditableProductFields: ['basePrice']});
  await switchToErpMode(device);

  await expect(saveProduct(device.context, {...product, basePrice: '11'})).resolves.toMatchObject({basePrice: '11'});
});
