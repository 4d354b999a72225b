import {
  convertToExcelSerial,
  DomainError,
  EXCEL_AMOUNT_FORMAT,
  EXCEL_DATE_FORMAT,
  XLSX_MIME_TYPE,
} from '@trajin/domain';
import type {CellObject} from 'xlsx';
import type {FileContent} from '../../platform/types.ts';

/** xlsx holds every cell and the whole file in memory, and blocks the JavaScript thread while it writes. */
export const MAX_ROWS_PER_SHEET = 30_000;
const DEFAULT_COLUMN_WIDTH = 16;
const NUMBER_FORMATS = {
  number: 'General',
  amount: EXCEL_AMOUNT_FORMAT,
  unitPrice: '#,##0.00##',
  date: EXCEL_DATE_FORMAT,
};

type CellType = 'text' | keyof typeof NUMBER_FORMATS;

export interface SheetColumn<Row> {
  title: string;
  type: CellType;
  /** Text, a decimal string or a `YYYY-MM-DD` date, by `type`. Null leaves the cell empty. */
  getValue(row: Row): string | null;
  /** In characters. */
  width?: number;
}

export interface Sheet {
  name: string;
  columnWidths: number[];
  cells: (CellObject | null)[][];
}

export interface Spreadsheet {
  /** Without the extension. */
  baseName: string;
  sheets: Sheet[];
}

function createCell(type: CellType, value: string | null): CellObject | null {
  if (value === null) {
    return null;
  }
  if (type === 'text') {
    // A spreadsheet never evaluates a text cell, even one that starts with `=`.
    return {t: 's', v: value};
  }
  const number = type === 'date' ? convertToExcelSerial(value) : Number(value);
  return {t: 'n', v: number, z: NUMBER_FORMATS[type]};
}

/** Call it before loading the rows. The translation of `errorCode` says how to narrow that export. */
export function assertRowCount(rowCount: number, errorCode: string): void {
  if (rowCount > MAX_ROWS_PER_SHEET) {
    const message = `rowCount must be at most ${MAX_ROWS_PER_SHEET}, got ${rowCount}`;
    throw new DomainError(errorCode, message, {limit: MAX_ROWS_PER_SHEET});
  }
}

/** Excel limits `name` to 31 characters without `\ / ? * [ ] :`, so it must not be a user's text. */
export function buildSheet<Row>(name: string, columns: readonly SheetColumn<Row>[], rows: readonly Row[]): Sheet {
  return {
    name,
    columnWidths: columns.map(column => column.width ?? DEFAULT_COLUMN_WIDTH),
    cells: [
      columns.map(column => createCell('text', column.title)),
      ...rows.map(row => columns.map(column => createCell(column.type, column.getValue(row)))),
    ],
  };
}

export async function createSpreadsheetFile({baseName, sheets}: Spreadsheet): Promise<FileContent> {
  const {writeWorkbook} = await import('./writeWorkbook.ts');
  return {fileName: `${baseName}.xlsx`, mimeType: XLSX_MIME_TYPE, base64: writeWorkbook(sheets)};
}
