import {read} from 'xlsx';
import {buildSheet, createSpreadsheetFile} from './spreadsheetFile.ts';

async function exportCell(type, value) {
  const sheet = buildSheet('Data', [{title: 'Value', type, getValue: row => row}], [value]);
  const {base64} = await createSpreadsheetFile({baseName: 'data', sheets: [sheet]});
  return read(base64, {type: 'base64'}).Sheets.Data.A2;
}

test('writes an amount as a number with two decimals', async () => {
  expect(await exportCell('amount', '-1234.50')).toMatchObject({t: 'n', v: -1234.5, w: '-1,234.50'});
});

test('keeps the three decimals of a quantity', async () => {
  expect(await exportCell('number', '2.125')).toMatchObject({t: 'n', w: '2.125'});
});

test('writes a date as a serial number', async () => {
  expect(await exportCell('date', '2027-01-08')).toMatchObject({t: 'n', v: 46395, w: '1/8/27'});
});

test.each(['=1+1', '+34600111222', '0012', '<b>Ñ & Co</b>'])('keeps %s as text', async text => {
  const cell = await exportCell('text', text);

  expect([cell.t, cell.v, cell.f]).toEqual(['s', text, undefined]);
});

test('leaves the cell of a null value empty', async () => {
  expect(await exportCell('amount', null)).toBeUndefined();
});
