import * as v from 'valibot';
import * as fields from './fields.ts';
import {getIssueReason} from './parseInput.ts';

test.each([
  ['nameSchema', 'Muñoz & Hijos <SL> 🍺'],
  ['addressSchema', 'Calle Mayor 1\n28013 Madrid'],
  ['amountSchema', '-99999999.99'],
  ['positiveAmountSchema', '0.01'],
  ['quantitySchema', '-0.125'],
  ['unitPriceSchema', '1.0005'],
  ['percentageSchema', '100.00'],
  ['instantSchema', '2027-01-08T09:00:00.000Z'],
])('%s accepts %j', (schemaName, input) => {
  expect(v.is(fields[schemaName], input)).toBe(true);
});

test.each([
  ['nameSchema', '  ', 'required'],
  ['nameSchema', null, 'required'],
  ['nameSchema', 'Bar\nEjemplo', 'invalidCharacters'],
  ['nameSchema', 'Bar \ud83c', 'invalidCharacters'],
  ['addressSchema', 'Calle\u0000Mayor', 'invalidCharacters'],
  ['emailSchema', 'ana@', 'invalidEmail'],
  ['idSchema', '5D0C3F0E-6F0B-4A55-9D0A-7C1E2B8F4A61', 'invalidId'],
  ['dateSchema', '2027-02-30', 'invalidDate'],
  ['instantSchema', '2027-01-08T10:00:00+01:00', 'invalidDate'],
  ['taxIdSchema', 'B123', 'invalidTaxId'],
  ['amountSchema', '10.5', 'invalidNumber'],
  ['amountSchema', '010.50', 'invalidNumber'],
  ['amountSchema', '100000000.00', 'tooLarge'],
  ['nonNegativeAmountSchema', '-0.01', 'negative'],
  ['positiveAmountSchema', '0.00', 'notPositive'],
  ['quantitySchema', '1.0001', 'tooManyDecimals'],
  ['quantitySchema', '1e3', 'invalidNumber'],
  ['positiveQuantitySchema', '-1', 'notPositive'],
  ['unitPriceSchema', '1.00001', 'tooManyDecimals'],
  ['percentageSchema', '100.01', 'invalidPercentage'],
  ['percentageSchema', '-1', 'invalidPercentage'],
])('%s rejects %j as %s', (schemaName, input, expectedReason) => {
  const {issues} = v.safeParse(fields[schemaName], input);

  expect(getIssueReason(issues[0])).toBe(expectedReason);
});

test.each([
  [120, true],
  [121, false],
])('a name of %i characters is valid: %s', (length, expected) => {
  expect(v.is(fields.nameSchema, 'a'.repeat(length))).toBe(expected);
});

test('taxIdSchema normalizes a tax ID and allows a wrong check character', () => {
  expect(v.parse(fields.taxIdSchema, 'b-12345678')).toBe('B12345678');
});
