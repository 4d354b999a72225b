import {convertDocuments} from '@trajin/domain';
import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {cancelOrder} from './cancelOrder.ts';
import {confirmDocument} from './confirmDocument.ts';

let company, device, product, request;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  product = await addProduct(device);
  const order = await confirmSale(device, {type: 'order', customer: await addCustomer(device), product, qty: '5'});
  request = {orderId: order.id, note: null};
});

test('frees the reservation', async () => {
  await cancelOrder(device.context, request);

  expect(await device.repositories.stock.getReservedQuantities([product.id])).toEqual(new Map());
});

test('refuses an order that is delivered', async () => {
  const order = await device.repositories.documents.getById(request.orderId);
  await confirmDocument(device.context, convertDocuments([order], 'deliveryNote'));

  await expect(cancelOrder(device.context, request)).rejects.toMatchObject({code: 'sourceUnavailable'});
});

test('refuses a seller who is not the author', async () => {
  await device.syncNow();
  const sellerDevice = await company.addMember('seller');

  await expect(cancelOrder(sellerDevice.context, request)).rejects.toMatchObject({code: 'forbidden'});
});
