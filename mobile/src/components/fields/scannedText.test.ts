import {getInsertedText, isScannedCode} from './scannedText.ts';

test.each([
  ['an empty field', '', '8410000000016'],
  ['the end', '8', '88410000000016'],
  ['the middle', '10,50', '108410000000016,50'],
  ['the start', '25', '841000000001625'],
  ['a selection', '25', '8410000000016'],
])('reads a code typed into %s', (_title, previousText, text) => {
  expect(getInsertedText(previousText, text)).toBe('8410000000016');
});

test.each([
  ['8410000000016', true],
  ['84100016', true],
  ['P1', true],
  ['120', false],
  ['9999999', false],
  ['1250,75', false],
  ['', false],
])('isScannedCode of %j is %s', (text, expected) => {
  expect(isScannedCode(text)).toBe(expected);
});
