import {createId, getWeekday} from '@trajin/domain';
import {
  addCustomer,
  addProduct,
  buildSaleContent,
  confirmSale,
  saveRow,
} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {enterStock} from '../../../../dev/testing/stockActions.ts';
import {confirmDocument} from '../documents/confirmDocument.ts';
import {deleteProduct} from '../products/saveProduct.ts';
import {listSuggestedLines} from './suggestedLines.ts';

const TODAY = '2099-03-02';

let company, device, customer, beer, water;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  customer = await addCustomer(device);
  beer = await addProduct(device, {name: 'Cerveza'});
  water = await addProduct(device, {name: 'Agua'});
});

async function orderProduct(product, qty, deliveryDate) {
  const content = await buildSaleContent(device, {type: 'order', customer, product, qty});
  return confirmDocument(device.context, {...content, deliveryDate});
}

async function listSuggestions(suggestion, driverDevice = device) {
  const {vanWarehouseId: vanId} = (await driverDevice.getWorkspace()).user;
  const lines = await listSuggestedLines(device.repositories, {suggestion, vanId, today: TODAY});
  return lines.map(({product, qty}) => `${qty} ${product.name}`);
}

test('sums the orders that are due by product', async () => {
  await orderProduct(beer, '24', TODAY);
  await orderProduct(beer, '6', '2099-03-01');
  await orderProduct(water, '10', TODAY);

  expect(await listSuggestions('deliveries')).toEqual(['10 Agua', '30 Cerveza']);
});

test('proposes only what the van lacks for the due orders', async () => {
  await orderProduct(beer, '24', TODAY);
  await orderProduct(water, '10', TODAY);
  await enterStock(device, 'load', [
    [beer, '20'],
    [water, '15'],
  ]);

  expect(await listSuggestions('deliveries')).toEqual(['4 Cerveza']);
});

test('proposes no more than is due when the van’s stock is negative', async () => {
  await confirmSale(device, {customer, product: beer, qty: '5'});
  await orderProduct(beer, '24', TODAY);

  expect(await listSuggestions('deliveries')).toEqual(['24 Cerveza']);
});

test('leaves out an order for a later day', async () => {
  await orderProduct(beer, '24', '2099-03-03');

  expect(await listSuggestions('deliveries')).toEqual([]);
});

test('assigns an order to the van whose route stops at its customer', async () => {
  const sellerDevice = await company.addMember('seller');
  await device.syncNow();
  const route = {
    name: 'Centro',
    userId: sellerDevice.context.userId,
    weekdays: [getWeekday(TODAY)],
    customerIds: [customer.id],
  };
  await saveRow(device, 'routes', {...route, id: createId(), deleted: false});
  await orderProduct(water, '10', TODAY);

  expect(await listSuggestions('deliveries', sellerDevice)).toEqual(['10 Agua']);
  expect(await listSuggestions('deliveries', device)).toEqual([]);
});

test('repeats the latest load, not a later unload', async () => {
  device.currentTime = new Date('2027-01-07T07:00:00Z');
  await enterStock(device, 'load', [[water, '5']]);
  device.currentTime = new Date('2027-01-08T07:00:00Z');
  await enterStock(device, 'load', [[beer, '48']]);
  await enterStock(device, 'unload', [[beer, '3']]);

  expect(await listSuggestions('lastLoad')).toEqual(['48 Cerveza']);
});

test('does not load a deleted product again', async () => {
  await enterStock(device, 'load', [
    [beer, '48'],
    [water, '5'],
  ]);
  await deleteProduct(device.context, beer.id);

  expect(await listSuggestions('lastLoad')).toEqual(['5 Agua']);
});

test('unloads only the positive stock of the van', async () => {
  await enterStock(device, 'load', [[beer, '48']]);
  await confirmSale(device, {customer, product: water, qty: '2'});

  expect(await listSuggestions('vanStock')).toEqual(['48 Cerveza']);
});
