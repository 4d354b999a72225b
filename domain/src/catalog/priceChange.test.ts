import {parseInput} from '../schemas/parseInput.ts';
import {applyPriceChange, priceChangeSchema} from './priceChange.ts';

test('raises a price by a percentage', () => {
  expect(applyPriceChange('10', {direction: 'raise', percentage: '3.5'})).toBe('10.35');
});

test('lowers a price by a percentage', () => {
  expect(applyPriceChange('18.5', {direction: 'lower', percentage: '10'})).toBe('16.65');
});

test('rounds half a cent up', () => {
  expect(applyPriceChange('0.9', {direction: 'raise', percentage: '5'})).toBe('0.95');
});

test('keeps four decimals for a price that is finer than a cent', () => {
  expect(applyPriceChange('0.004', {direction: 'raise', percentage: '10'})).toBe('0.0044');
});

test.each([
  ['raise', '0', 'notPositive'],
  ['raise', '101', 'invalidPercentage'],
  ['lower', '100', 'wholePriceRemoved'],
  ['lower', 'ten', 'invalidNumber'],
])('refuses to %s prices by %s', (direction, percentage, reason) => {
  expect(() => parseInput(priceChangeSchema, {direction, percentage})).toThrow(`percentage is invalid (${reason})`);
});
