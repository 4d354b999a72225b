import {DomainError} from '@trajin/domain';
import Big from 'big.js';
import readXlsxFile, {type CellValue} from 'read-excel-file/universal';
import type {Cell, NumberCell, Sheet} from './cells.ts';
import {createUnreadableFileError} from './limits.ts';
import {readWorkbookFormats, type CellFormat, type SheetFormats} from './workbookFormats.ts';

/** Excel keeps 15 significant digits; further digits are binary rounding noise. */
const EXCEL_PRECISION = 15;

/** Returns the visible sheets of an xlsx file. */
export async function readWorkbook(content: Uint8Array): Promise<Sheet[]> {
  try {
    const workbookFormats = readWorkbookFormats(content);
    // The `universal` entry unzips with fflate, like readWorkbookFormats, so the same size limit holds for it.
    const sheets = await readXlsxFile(new Uint8Array(content).buffer);
    return sheets.flatMap(({sheet: name, data}, sheetIndex) => {
      const formats = workbookFormats[sheetIndex];
      return formats && data ? [{name, rows: convertRows(data, formats)}] : [];
    });
  } catch (error) {
    throw error instanceof DomainError ? error : createUnreadableFileError((error as Error).message);
  }
}

function convertRows(rows: (CellValue | null)[][], formats: SheetFormats): Cell[][] {
  return rows.map((row, rowIndex) =>
    row.map((value, columnIndex) => convertValue(value, formats[rowIndex]?.[columnIndex])),
  );
}

function convertValue(value: CellValue | null, format: CellFormat | undefined): Cell {
  if (format?.type === 'error') {
    return '#N/A';
  }
  if (typeof value === 'number') {
    return createNumberCell(value, format);
  }
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

function createNumberCell(value: number, format: CellFormat | undefined): NumberCell {
  const number = new Big(value.toPrecision(EXCEL_PRECISION));
  if (format?.type === 'percentage') {
    const decimal = number.times(100).toFixed();
    return {decimal, text: `${decimal}%`};
  }
  const decimal = number.toFixed();
  if (value >= 10 ** EXCEL_PRECISION) {
    return {decimal, text: number.toExponential().toUpperCase()};
  }
  return {decimal, text: format?.type === 'zeroPadded' ? decimal.padStart(format.digitCount, '0') : decimal};
}
