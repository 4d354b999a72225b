import {buildPriceListItem} from '../../../dev/testing/builders.ts';
import {parseInput} from '../schemas/parseInput.ts';
import {calculateDiscountedPrice, getValidityStatus, priceTermsSchema} from './priceTerms.ts';

test.each([
  [{validFrom: '2027-02-01', validTo: '2027-01-31'}, 'validTo is invalid (validityReversed)'],
  [{buyQty: '10'}, 'freeQty is invalid (required)'],
  [{freeQty: '1'}, 'buyQty is invalid (required)'],
  [{discountPct: '100.5'}, 'discountPct is invalid (invalidPercentage)'],
  [{price: '-1'}, 'price is invalid (negative)'],
])('refuses the terms %j', (terms, message) => {
  expect(() => parseInput(priceTermsSchema, buildPriceListItem(terms))).toThrow(message);
});

test.each([
  ['2027-01-31', 'scheduled'],
  ['2027-02-01', 'current'],
  ['2027-02-28', 'current'],
  ['2027-03-01', 'expired'],
])('on %s a promotion for February is %s', (date, status) => {
  expect(getValidityStatus(buildPriceListItem({validFrom: '2027-02-01', validTo: '2027-02-28'}), date)).toBe(status);
});

test('a price without dates has no validity status', () => {
  expect(getValidityStatus(buildPriceListItem(), '2027-01-08')).toBeNull();
});

test('a discounted unit price keeps four decimals', () => {
  expect(calculateDiscountedPrice(buildPriceListItem({price: '0.95', discountPct: '12.5'}))).toBe('0.8313');
});
