import {evaluatePriceList} from './priceRules.ts';

const PRODUCT = {
  id: 1,
  templateId: 11,
  categoryIds: [5, 6],
  listPrice: 10,
  vat: {rate: '21', isIncludedInPrice: false},
};
const JANUARY = {date_start: '2026-12-31 23:00:00', date_end: '2027-01-31 22:59:59'};
const FOR_PRODUCT = {applied_on: '1_product', product_tmpl_id: [11, 'Cerveza']};

function evaluateRules(rules, product = PRODUCT) {
  const records = rules.map((rule, index) => ({
    id: index + 1,
    name: 'Regla',
    applied_on: '3_global',
    min_quantity: 0,
    compute_price: 'fixed',
    base: 'list_price',
    price_discount: 0,
    price_round: 0,
    price_surcharge: 0,
    price_min_margin: 0,
    price_max_margin: 0,
    ...rule,
  }));
  return evaluatePriceList({externalId: '1', name: 'Bares'}, records, [product], {
    today: '2027-01-08',
    timeZone: 'Europe/Madrid',
  });
}

test.each([
  [
    'a percentage as a discount',
    {compute_price: 'percentage', percent_price: 12.5},
    {price: '10', discountPct: '12.5'},
  ],
  [
    'a negative percentage as a higher price',
    {compute_price: 'percentage', percent_price: -5},
    {price: '10.5', discountPct: '0'},
  ],
  [
    'a formula with rounding and a surcharge',
    {compute_price: 'formula', price_discount: 13, price_round: 0.5, price_surcharge: -0.01},
    {price: '8.49'},
  ],
  [
    'a formula with a minimum margin',
    {compute_price: 'formula', price_discount: 50, price_min_margin: -2},
    {price: '8'},
  ],
  [
    'a rule of a parent category',
    {applied_on: '2_product_category', categ_id: [5, 'Bebidas'], fixed_price: 7},
    {price: '7'},
  ],
  ['UTC validity times as local dates', {...JANUARY, fixed_price: 7}, {validFrom: '2027-01-01', validTo: '2027-01-31'}],
])('converts %s', (_description, rule, expectedPrice) => {
  expect(evaluateRules([rule])).toMatchObject({rows: [expectedPrice], problems: []});
});

test('removes VAT that the price includes', () => {
  expect(
    evaluateRules([{fixed_price: 12.1}], {...PRODUCT, vat: {rate: '21', isIncludedInPrice: true}}).rows,
  ).toMatchObject([{price: '10'}]);
});

test('keeps quantity tiers', () => {
  expect(evaluateRules([{fixed_price: 9}, {fixed_price: 8, min_quantity: 12}]).rows).toMatchObject([
    {minQty: '12', price: '8'},
    {minQty: '0', price: '9'},
  ]);
});

test("a product's own rule hides a general quantity tier, as in Odoo", () => {
  expect(
    evaluateRules([
      {...FOR_PRODUCT, fixed_price: 9},
      {fixed_price: 8, min_quantity: 12},
    ]).rows,
  ).toMatchObject([{price: '9'}]);
});

test('leaves out an expired rule', () => {
  expect(evaluateRules([{fixed_price: 7, date_end: '2026-12-31 12:00:00'}]).rows).toEqual([]);
});

test('keeps a promotion below the standing price', () => {
  expect(evaluateRules([{fixed_price: 9}, {...JANUARY, fixed_price: 7}]).rows).toMatchObject([
    {price: '7'},
    {price: '9'},
  ]);
});

test('reports a dated rule above the standing price, which Trajín would not select', () => {
  expect(evaluateRules([{fixed_price: 9}, {...JANUARY, fixed_price: 11}])).toMatchObject({
    rows: [],
    problems: [{code: 'erpPriceRulesOverlap'}],
  });
});

test.each(['standard_price', 'pricelist'])('reports a rule based on %s instead of using the next rule', base => {
  expect(evaluateRules([{fixed_price: 9}, {...FOR_PRODUCT, compute_price: 'formula', base}])).toMatchObject({
    rows: [],
    problems: [{label: 'Bares: Regla', code: 'erpPriceRuleUnsupported'}],
  });
});
