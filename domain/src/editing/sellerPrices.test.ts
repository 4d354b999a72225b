import {
  attachInitialState,
  buildAccessContext,
  buildContent,
  buildDocument,
  buildLine,
  buildPriceListItem,
  buildProduct,
  TEST_IDS,
} from '../../../dev/testing/builders.ts';
import {getErrorCode} from '../../../dev/testing/errorCode.ts';
import {deriveRemainingLines} from '../documents/remainingLines.ts';
import {assertPricesAllowed, resolvePriceSource} from './sellerPrices.ts';

const FIXED_PRICES = {sellersCanChangePrices: false, maxSellerDiscountPct: '10'};
const LIMITED_DISCOUNT = {maxSellerDiscountPct: '10'};

function checkLine(config, line, {role = 'seller', sources = [], priceListItems = []} = {}) {
  const products = new Map([[TEST_IDS.product, {product: buildProduct({id: TEST_IDS.product}), priceListItems}]]);
  const context = {customer: null, territory: 'mainland', date: '2027-01-08', products, sources};
  return getErrorCode(() => assertPricesAllowed(buildAccessContext(role, 'standalone', config), [line], context));
}

function buildTypedLine(fields) {
  return buildLine({priceSource: 'manual', ...fields});
}

function buildOrder(line) {
  return attachInitialState(buildDocument(buildContent('order', {lines: [line]})));
}

test('refuses a changed price when sellers cannot change prices', () => {
  expect(checkLine(FIXED_PRICES, buildTypedLine({unitPrice: '11'}))).toBe('priceChangeForbidden');
});

test('refuses a priced free-text line when sellers cannot change prices', () => {
  expect(checkLine(FIXED_PRICES, buildTypedLine({productId: null}))).toBe('priceChangeForbidden');
});

test('allows the maximum discount', () => {
  expect(checkLine(FIXED_PRICES, buildTypedLine({discountPct: '10'}))).toBeNull();
});

test('refuses a discount above the maximum', () => {
  expect(checkLine(LIMITED_DISCOUNT, buildTypedLine({discountPct: '10.01'}))).toBe('discountAboveLimit');
});

test('counts a lowered price towards the maximum discount', () => {
  expect(checkLine(LIMITED_DISCOUNT, buildTypedLine({unitPrice: '9.5', discountPct: '10'}))).toBe('priceBelowLimit');
});

test('allows a larger discount that the price list grants', () => {
  const priceListItems = [buildPriceListItem({price: '10', discountPct: '20'})];

  expect(checkLine(LIMITED_DISCOUNT, buildTypedLine({discountPct: '15'}), {priceListItems})).toBeNull();
});

test('does not restrict an admin', () => {
  expect(checkLine(FIXED_PRICES, buildTypedLine({unitPrice: '1', discountPct: '50'}), {role: 'admin'})).toBeNull();
});

test('lets a seller deliver at the price typed on the order', () => {
  const order = buildOrder(buildTypedLine({unitPrice: '5', discountPct: '50'}));

  expect(checkLine(FIXED_PRICES, deriveRemainingLines(order)[0], {sources: [order]})).toBeNull();
});

test('refuses more free goods than the order has', () => {
  const order = buildOrder(buildLine({priceSource: 'freeGoods', discountPct: '100'}));

  expect(checkLine({}, {...deriveRemainingLines(order)[0], qty: '2'}, {sources: [order]})).toBe('tooManyFreeGoods');
});

test.each([
  ['9.00', 'priceList'],
  ['9.01', 'manual'],
])('gives a typed price of %s against a list price of 9 the source %s', (unitPrice, expectedSource) => {
  const defaultPricing = {unitPrice: '9', discountPct: '0', priceSource: 'priceList'};

  expect(resolvePriceSource(buildLine({unitPrice}), defaultPricing).priceSource).toBe(expectedSource);
});
