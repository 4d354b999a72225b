import {buildPriceListItem, buildProduct, TEST_IDS} from '../../../dev/testing/builders.ts';
import {createId} from '../ids.ts';
import {selectPrice} from './selectPrice.ts';

function selectFromItems(items, {qty = '1', date = '2027-01-08'} = {}) {
  const product = buildProduct({id: TEST_IDS.product, basePrice: '10'});
  return selectPrice({product, priceListItems: items.map(buildPriceListItem), qty, date});
}

test('uses the price and discount of the list', () => {
  expect(selectFromItems([{price: '9', discountPct: '5'}])).toMatchObject({
    unitPrice: '9',
    discountPct: '5',
    priceSource: 'priceList',
  });
});

test.each([
  ['no item', []],
  ['a deleted item', [{deleted: true}]],
  ['an item of another product', [{productId: createId()}]],
  ['a tier that is not reached', [{minQty: '2'}]],
])('uses the base price if the list has %s', (_description, items) => {
  expect(selectFromItems(items)).toMatchObject({unitPrice: '10', priceSource: 'basePrice'});
});

test.each([
  ['5.999', '9'],
  ['6', '8'],
  ['24', '7'],
])('selects the highest tier that %s units reach', (qty, expectedPrice) => {
  const items = [{minQty: '6', price: '8'}, {minQty: '24', price: '7'}, {price: '9'}];

  expect(selectFromItems(items, {qty}).unitPrice).toBe(expectedPrice);
});

test.each([
  ['2027-01-09', 'priceList'],
  ['2027-01-10', 'promotion'],
  ['2027-01-20', 'promotion'],
  ['2027-01-21', 'priceList'],
])('on %s the price source is %s', (date, expectedSource) => {
  const items = [{price: '9'}, {price: '8', validFrom: '2027-01-10', validTo: '2027-01-20'}];

  expect(selectFromItems(items, {date}).priceSource).toBe(expectedSource);
});

test('keeps a standing price that costs less than the promotion after its discount', () => {
  expect(
    selectFromItems([
      {price: '9', discountPct: '20'},
      {price: '8', validTo: '2027-12-31'},
    ]).unitPrice,
  ).toBe('9');
});

test.each([
  ['9', '0'],
  ['10', '1'],
  ['29', '2'],
])('%s units earn %s free under a 10 + 1 offer', (qty, expectedFreeQty) => {
  expect(selectFromItems([{buyQty: '10', freeQty: '1'}], {qty}).freeQty).toBe(expectedFreeQty);
});
