import {DEFAULT_IMPORT_OPTIONS} from '@trajin/domain';
import {getColumnDefinitions} from './columnDefinitions.ts';
import {parseCell} from './parseCell.ts';

const definitions = new Map([...getColumnDefinitions('products'), ...getColumnDefinitions('customers')]);

test.each([
  ['basePrice', '2.480,75 €', '2480.75'],
  ['basePrice', '€12.50', '12.5'],
  ['vatRate', '21,00 %', '21'],
  ['vatRate', '0,5%', '0.5'],
  ['creditLimit', '1500', '1500.00'],
  ['paymentDays', '30', 30],
  ['sku', '="0045120"', '0045120'],
  ['sku', "'0045120", '0045120'],
  ['sku', '12E5', '12E5'],
  ['postalCode', '8014', '08014'],
  ['taxId', 'b-12345674', 'B12345674'],
  ['active', 'SÍ', true],
  ['active', 'FALSO', false],
  ['name', 'Bar\u00a0Pen\u0303a\tSL', 'Bar Peña SL'],
  ['name', '=SUM(A1)', '=SUM(A1)'],
  ['address', 'Calle Mayor 1\r\nMadrid', 'Calle Mayor 1\nMadrid'],
])('reads the %s %j as %j', (field, cell, value) => {
  expect(parseCell(cell, definitions.get(field), DEFAULT_IMPORT_OPTIONS)).toEqual({value});
});

test.each([
  ['basePrice', '1.234', 'ambiguousNumber'],
  ['basePrice', '$5', 'invalidNumber'],
  ['basePrice', '21%', 'invalidNumber'],
  ['basePrice', '-5 €', 'negative'],
  ['basePrice', '1,23456', 'tooManyDecimals'],
  ['creditLimit', '0,125', 'tooManyDecimals'],
  ['vatRate', '0,21', 'ambiguousPercentage'],
  ['paymentDays', '30,5', 'notInteger'],
  ['barcode', '8,41235E+12', 'scientificNotation'],
  ['name', '#¡REF!', 'formulaError'],
  ['name', '#N/D', 'formulaError'],
  ['active', 'quizá', 'invalidBoolean'],
  ['taxId', '1234', 'invalidTaxId'],
  ['email', 'ana@', 'invalidEmail'],
])('reports the %s %j as %s', (field, cell, errorCode) => {
  expect(parseCell(cell, definitions.get(field), DEFAULT_IMPORT_OPTIONS)).toEqual({errorCode});
});
