import {buildLine, buildProduct, TEST_IDS} from '../../../dev/testing/builders.ts';
import {getProductQty, setProductQty} from './editLines.ts';

const pricedProduct = {product: buildProduct({id: TEST_IDS.product}), priceListItems: []};
const catalog = {customer: null, territory: 'mainland', date: '2027-01-08', products: new Map()};

test('adds a line for a product that the document lacks', () => {
  expect(setProductQty([], pricedProduct, '3', catalog)).toMatchObject([{sku: 'P1', qty: '3', unitPrice: '10'}]);
});

test('changes only the last lot to reach the total', () => {
  const lots = [buildLine({qty: '8', lotNumber: 'L1'}), buildLine({qty: '4', lotNumber: 'L2'})];

  expect(setProductQty(lots, pricedProduct, '13', catalog).map(line => line.qty)).toEqual(['8', '5']);
});

test('removes the line at quantity 0', () => {
  expect(setProductQty([buildLine()], pricedProduct, '0', catalog)).toEqual([]);
});

test('keeps a line with a typed price at quantity 0', () => {
  const line = buildLine({unitPrice: '9.5', priceSource: 'manual'});

  expect(setProductQty([line], pricedProduct, '0', catalog)).toMatchObject([{qty: '0', unitPrice: '9.5'}]);
});

test("leaves free goods out of a product's quantity", () => {
  expect(getProductQty([buildLine({qty: '10'}), buildLine({priceSource: 'freeGoods'})], TEST_IDS.product)).toBe('10');
});
