import * as fc from 'fast-check';
import {
  compareDecimals,
  negateAmount,
  negateQuantity,
  normalizeDecimal,
  parseDecimalInput,
  roundAmount,
  subtractQuantities,
  sumAmounts,
} from './decimal.ts';

test.each([
  ['1.005', '1.01'],
  ['-1.005', '-1.01'],
  ['2.675', '2.68'],
  ['1.0049', '1.00'],
  ['-0.004', '0.00'],
  ['7', '7.00'],
])('rounds %s half away from zero to %s', (value, expected) => {
  expect(roundAmount(value)).toBe(expected);
});

test('sums amounts beyond the precision of a float', () => {
  expect(sumAmounts(['90071992547409.93', '0.01', '0.01'])).toBe('90071992547409.95');
});

test('sums no amounts to 0.00', () => {
  expect(sumAmounts([])).toBe('0.00');
});

test('negates zero without a sign', () => {
  expect([negateAmount('0.00'), negateQuantity('0')]).toEqual(['0.00', '0']);
});

test('subtracts quantities exactly', () => {
  expect(subtractQuantities('0.3', '0.1')).toBe('0.2');
});

test('compares by value, not as text', () => {
  expect(compareDecimals('9', '10.0')).toBe(-1);
});

test('normalizes a small value without an exponent', () => {
  expect(normalizeDecimal('0.000000010')).toBe('0.00000001');
});

describe('parseDecimalInput', () => {
  test.each([
    ['12,50', '12.5'],
    [' 12.50 ', '12.5'],
    [',5', '0.5'],
    ['3,', '3'],
    ['007', '7'],
    ['-2,5', '-2.5'],
    ['-0', '0'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseDecimalInput(text)).toBe(expected);
  });

  test.each(['', '-', ',', '1.234,5', '1,2,3', '1e3', '0x10', '1 000', 'NaN', '12 €'])('rejects %j', text => {
    expect(parseDecimalInput(text)).toBeNull();
  });

  test('reads the same digits with either separator', () => {
    const property = fc.property(
      fc.nat(),
      fc.stringMatching(/^\d{0,3}[1-9]$/),
      fc.constantFrom(',', '.'),
      (integer, fraction, separator) => {
        expect(parseDecimalInput(`${integer}${separator}${fraction}`)).toBe(`${integer}.${fraction}`);
      },
    );
    fc.assert(property, {seed: 1});
  });

  test('returns null or a canonical decimal for any text', () => {
    const property = fc.property(fc.stringMatching(/^[-+,.e 019]{0,6}$/), text => {
      expect(String(parseDecimalInput(text))).toMatch(/^(null|-?(0|[1-9]\d*)(\.\d*[1-9])?)$/);
    });
    fc.assert(property, {seed: 1, numRuns: 1000});
  });
});
