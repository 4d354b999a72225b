import {
  formatAmount,
  formatDate,
  formatDateTime,
  formatDecimalInput,
  formatPercentage,
  formatQuantity,
  formatUnitPrice,
} from './format.ts';

test.each([
  ['1234567.5', 'es', '1.234.567,50\u00a0€'],
  ['1234567.5', 'en', '€1,234,567.50'],
  ['-132.67', 'es', '-132,67\u00a0€'],
  ['-132.67', 'en', '-€132.67'],
  ['-0.00', 'en', '€0.00'],
])('formats the amount %s in %s', (amount, language, expected) => {
  expect(formatAmount(amount, language)).toBe(expected);
});

test('keeps the third and fourth decimals of a unit price', () => {
  expect(formatUnitPrice('0.1255', 'en')).toBe('€0.1255');
});

test('drops the trailing zeros of a quantity', () => {
  expect(formatQuantity('1250.500', 'es')).toBe('1.250,5');
});

test('separates the percent sign in Spanish', () => {
  expect(formatPercentage('5.20', 'es')).toBe('5,2\u00a0%');
});

test('does not group the digits of an editable number', () => {
  expect(formatDecimalInput('1250.50', 'es')).toBe('1250,50');
});

test.each([
  ['es', '08/01/2027'],
  ['en', '8 Jan 2027'],
])('formats a date in %s', (language, expected) => {
  expect(formatDate('2027-01-08', language)).toBe(expected);
});

test('formats an instant in the given time zone', () => {
  expect(formatDateTime('2026-12-31T23:30:00.000Z', 'es', 'Europe/Madrid')).toBe('01/01/2027 00:30');
});
