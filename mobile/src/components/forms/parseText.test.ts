import {parseAmount, parseDecimal, parseNumber, parseText} from './parseText.ts';

test.each([parseText, parseDecimal, parseAmount, parseNumber])('%p reads blank text as null', parse => {
  expect(parse('  ')).toBeNull();
});

test.each([parseDecimal, parseAmount, parseNumber])('%p passes on text that is not a number', parse => {
  expect(parse('1.234,50')).toBe('1.234,50');
});

test('trims text', () => {
  expect(parseText(' Bar Ejemplo ')).toBe('Bar Ejemplo');
});

test('reads a decimal comma', () => {
  expect(parseDecimal('2,50')).toBe('2.5');
});

test('pads an amount to two decimals', () => {
  expect(parseAmount('40')).toBe('40.00');
});

test('does not read the amount 1.500 as 1.50', () => {
  expect(parseAmount('1.500')).toBe('1.500');
});
