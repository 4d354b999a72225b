import {formatDocumentNumber, getSeries} from './numbering.ts';

test.each([
  ['invoice', 'F1', 'A1'],
  ['invoice', 'F3', 'A1'],
  ['invoice', 'F2', 'A1S'],
  ['invoice', 'R1', 'A1R'],
  ['invoice', 'R4', 'A1R'],
  ['invoice', 'R5', 'A1R'],
  ['order', null, 'A1P'],
  ['deliveryNote', null, 'A1A'],
  ['returnNote', null, 'A1D'],
])('numbers %s %s in series %s', (type, invoiceType, expected) => {
  expect(getSeries('A1', {type, invoiceType})).toBe(expected);
});

test.each([
  [123, 'A1-2027-000123'],
  [1_000_000, 'A1-2027-1000000'],
])('formats sequence %i as %s', (sequence, expected) => {
  expect(formatDocumentNumber('A1', 2027, sequence)).toBe(expected);
});
