import {buildLine, buildPriceListItem, buildProduct, TEST_IDS} from '../../../dev/testing/builders.ts';
import {createId} from '../ids.ts';
import {repriceLines} from './repriceLines.ts';

const TIERS = [{price: '9'}, {price: '8', minQty: '12'}];
const BUY_10_GET_1 = [{price: '9', buyQty: '10', freeQty: '1'}];

function buildCatalog(items, customer = null) {
  const pricedProduct = {product: buildProduct({id: TEST_IDS.product}), priceListItems: items.map(buildPriceListItem)};
  return {customer, territory: 'mainland', date: '2027-01-08', products: new Map([[TEST_IDS.product, pricedProduct]])};
}

test('applies the tier that the quantity reaches', () => {
  const [line] = repriceLines([buildLine({qty: '12'})], buildCatalog(TIERS));

  expect(line).toMatchObject({unitPrice: '8', priceSource: 'quantityTier'});
});

test('adds up the lots of a product to reach a tier', () => {
  const lots = [buildLine({qty: '8', lotNumber: 'L1'}), buildLine({qty: '4', lotNumber: 'L2'})];

  expect(repriceLines(lots, buildCatalog(TIERS)).map(line => line.unitPrice)).toEqual(['8', '8']);
});

test('replaces the price of an expired promotion', () => {
  const catalog = buildCatalog([{price: '7', validTo: '2027-01-07'}]);

  const [line] = repriceLines([buildLine({unitPrice: '7', priceSource: 'promotion'})], catalog);

  expect(line).toMatchObject({unitPrice: '10', priceSource: 'basePrice'});
});

test('keeps a typed price', () => {
  const [line] = repriceLines([buildLine({qty: '12', unitPrice: '9.5', priceSource: 'manual'})], buildCatalog(TIERS));

  expect(line.unitPrice).toBe('9.5');
});

test('leaves a line from a source as it is', () => {
  const line = buildLine({qty: '20', source: {documentId: createId(), lineId: createId()}});

  expect(repriceLines([line], buildCatalog(BUY_10_GET_1))).toEqual([line]);
});

test('adds free goods as a line with a 100% discount', () => {
  const lines = repriceLines([buildLine({qty: '25'})], buildCatalog(BUY_10_GET_1));

  expect(lines).toMatchObject([{qty: '25'}, {qty: '2', unitPrice: '9', discountPct: '100', priceSource: 'freeGoods'}]);
});

test('removes free goods that the quantity no longer earns', () => {
  const catalog = buildCatalog(BUY_10_GET_1);
  const [paidLine, freeLine] = repriceLines([buildLine({qty: '10'})], catalog);

  expect(repriceLines([{...paidLine, qty: '9'}, freeLine], catalog)).toMatchObject([{qty: '9'}]);
});

test('returns the same objects for lines that do not change', () => {
  const catalog = buildCatalog(BUY_10_GET_1);
  const lines = repriceLines([buildLine({qty: '10'})], catalog);

  expect(repriceLines(lines, catalog).map((line, index) => line === lines[index])).toEqual([true, true]);
});

test("applies the customer's surcharge to typed and free-text lines", () => {
  const lines = [
    buildLine({priceSource: 'manual'}),
    buildLine({productId: null, priceSource: 'manual', vatRate: '10'}),
  ];

  const repricedLines = repriceLines(lines, buildCatalog([], {appliesSurcharge: true}));

  expect(repricedLines.map(line => line.surchargeRate)).toEqual(['5.2', '1.4']);
});
