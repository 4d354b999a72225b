import {buildPriceList, buildPriceListItem} from '../../../../dev/testing/builders.ts';
import {saveRow} from '../../../../dev/testing/deviceActions.ts';
import {switchToErpMode} from '../../../../dev/testing/erpMode.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {addSalesCatalog} from '../../../../dev/testing/salesCatalog.ts';
import {ALL_ROWS} from '../../database/tables.ts';
import {deleteProduct} from '../products/saveProduct.ts';
import {changePrices, copyBasePrices, listProductPrices, savePrice} from './priceListItems.ts';

const TEN_PERCENT_RAISE = {direction: 'raise', percentage: '10'};

let device, catalog, filter;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  catalog = await addSalesCatalog(device);
  filter = {priceListId: catalog.customer.priceListId, searchText: '', family: null};
});

async function listPrices(priceListId = filter.priceListId) {
  const prices = await listProductPrices(device.repositories, {...filter, priceListId}, ALL_ROWS);
  return prices.map(({product, item}) => `${product.sku} ${item.price}`);
}

function saveBeerPrice(terms) {
  return savePrice(
    device.context,
    buildPriceListItem({priceListId: filter.priceListId, productId: catalog.beer.id, ...terms}),
  );
}

test('lists the tiers of a product in numeric order', async () => {
  await saveBeerPrice({minQty: '120', price: '0.7'});

  expect(await listPrices()).toEqual(['AGU1 0.5', 'CER1 0.9', 'CER1 0.8', 'CER1 0.7']);
});

test('refuses a second price for the same quantity and dates', async () => {
  await expect(saveBeerPrice({minQty: '48.0'})).rejects.toMatchObject({code: 'priceTierInUse'});
});

test('accepts a dated promotion beside the standing price', async () => {
  await saveBeerPrice({price: '0.85', validFrom: '2027-02-01'});

  expect(await listPrices()).toEqual(['AGU1 0.5', 'CER1 0.9', 'CER1 0.85', 'CER1 0.8']);
});

test('hides the prices of a deleted product', async () => {
  await deleteProduct(device.context, catalog.beer.id);

  expect(await listPrices()).toEqual(['AGU1 0.5']);
});

test('copies the base prices of the products that the list lacks', async () => {
  await copyBasePrices(device.context, filter.priceListId);

  expect(await listPrices()).toEqual(['AGU1 0.5', 'CAF1 10', 'CER1 0.9', 'CER1 0.8', 'QUE1 18.5']);
});

test('in ERP mode prices are read-only', async () => {
  await switchToErpMode(device);

  await expect(saveBeerPrice({minQty: '120'})).rejects.toMatchObject({code: 'forbidden'});
});

describe('a percentage change', () => {
  test('applies to every tier of the matching products only', async () => {
    await changePrices(device.context, {filter: {...filter, searchText: 'cerveza'}, change: TEN_PERCENT_RAISE});

    expect(await listPrices()).toEqual(['AGU1 0.5', 'CER1 0.99', 'CER1 0.88']);
  });

  test('leaves other lists unchanged', async () => {
    const otherList = await saveRow(device, 'priceLists', buildPriceList({name: 'Tiendas'}));
    await saveBeerPrice({priceListId: otherList.id, price: '2'});

    await changePrices(device.context, {filter, change: TEN_PERCENT_RAISE});

    expect(await listPrices(otherList.id)).toEqual(['CER1 2']);
  });

  test('does not count a price that rounds back to itself', async () => {
    expect(await changePrices(device.context, {filter, change: {direction: 'raise', percentage: '0.7'}})).toBe(2);
  });

  test('changes nothing if one new price is too large', async () => {
    await saveBeerPrice({minQty: '120', price: '99999999'});

    await expect(changePrices(device.context, {filter, change: TEN_PERCENT_RAISE})).rejects.toThrow('tooLarge');

    expect(await listPrices()).toEqual(['AGU1 0.5', 'CER1 0.9', 'CER1 0.8', 'CER1 99999999']);
  });
});
