import * as fc from 'fast-check';
import {listNumberInterpretations} from './parseNumber.ts';

test.each([
  ['2.480,75', '2480.75'],
  ['2,480.75', '2480.75'],
  ['2\u00a0480,75', '2480.75'],
  ['1.234.567', '1234567'],
  ['1234,567', '1234.567'],
  ['0,125', '0.125'],
  ['12.50', '12.5'],
  [',5', '0.5'],
  ['−3', '-3'],
  ['9,5E-01', '0.95'],
  ['1.125E+01', '11.25'],
])('reads %s as %s', (text, expected) => {
  expect(listNumberInterpretations(text, null)).toEqual([expected]);
});

test.each([
  [null, ['1234', '1.234']],
  ['comma', ['1234']],
  ['point', ['1.234']],
])('reads 1.234 with the decimal separator %s as %j', (decimalSeparator, expected) => {
  expect(listNumberInterpretations('1.234', decimalSeparator)).toEqual(expected);
});

test('rejects a number that contradicts the stated separator', () => {
  expect(listNumberInterpretations('12.50', 'comma')).toEqual([]);
});

test.each(['', '-', ',', '1.23.4', '12,34.5', '1 2', 'E+5', '1E+999', 'n/a', '(5)'])('rejects %j', text => {
  expect(listNumberInterpretations(text, null)).toEqual([]);
});

describe.each([
  ['es-ES', 'comma'],
  ['fr-FR', 'comma'],
  ['en-GB', 'point'],
])('a number formatted for %s', (locale, decimalSeparator) => {
  const formattedNumbers = fc
    .tuple(fc.stringMatching(/^-?[1-9]\d{0,7}(\.\d{0,3}[1-9])?$/), fc.boolean())
    .map(([decimal, useGrouping]) => ({
      decimal,
      text: new Intl.NumberFormat(locale, {useGrouping, maximumFractionDigits: 4}).format(decimal),
    }));

  test('is read exactly once its separator is stated', () => {
    const property = fc.property(formattedNumbers, ({decimal, text}) => {
      expect(listNumberInterpretations(text, decimalSeparator)).toEqual([decimal]);
    });
    fc.assert(property, {seed: 1, numRuns: 300});
  });

  test('is never misread without a stated separator', () => {
    const property = fc.property(formattedNumbers, ({decimal, text}) => {
      expect(listNumberInterpretations(text, null)).toContain(decimal);
    });
    fc.assert(property, {seed: 1, numRuns: 300});
  });
});

test('does not throw on malformed text', () => {
  const property = fc.property(fc.stringMatching(/^[-+,.E 019]{0,6}$/), text => {
    expect(() => listNumberInterpretations(text, null)).not.toThrow();
  });
  fc.assert(property, {seed: 1, numRuns: 3000});
});
