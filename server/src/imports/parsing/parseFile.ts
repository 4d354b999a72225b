import {
  DomainError,
  InvalidInputError,
  listDistinct,
  type ImportField,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
} from '@trajin/domain';
import {countFilledCells, getCellText, type Cell, type Sheet} from './cells.ts';
import {getColumnDefinitions} from './columnDefinitions.ts';
import {findHeaderRow, matchHeaders, selectBestTable} from './headers.ts';
import {assertWithinLimit, createUnreadableFileError} from './limits.ts';
import {getCellExcerpt, parseRows, type ParsedRow, type SourceRow} from './parseRows.ts';
import {readCsv} from './readCsv.ts';
import {readWorkbook} from './readWorkbook.ts';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export interface ParseRequest {
  kind: ImportKind;
  content: Uint8Array;
  options: ImportOptions;
}

export type FileLayout = Pick<ImportPreview, 'sheetNames' | 'sheetName' | 'headerRowNumber' | 'columns'>;

export interface ParsedFile {
  layout: FileLayout;
  rows: ParsedRow[];
}

/**
 * Reads a CSV or xlsx file without consulting the database. Throws DomainError if the file as a whole is unusable.
 * It blocks the event loop for seconds on a large file, so the server calls it through parseFileInSubprocess.
 */
export async function parseFile({
  kind,
  content,
  options,
}: ParseRequest): Promise<ParsedFile & {sourceRows: SourceRow[]}> {
  assertWithinLimit('fileBytes', content.length);
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => content[index] === byte);
  const sheets = isWorkbook ? await readWorkbook(content) : [readCsv(kind, content)];
  const sheet = selectSheet(kind, sheets, options.sheetName);

  const headerIndex = findHeaderRow(kind, sheet.rows).rowIndex;
  const sourceRows = listSourceRows(sheet, headerIndex);
  if (sourceRows.length === 0) {
    throw new DomainError('importEmptyFile', 'rowCount below the header must be at least 1, got 0');
  }
  assertWithinLimit('rowCount', sourceRows.length);

  const headerCells = sheet.rows[headerIndex];
  const columnFields = getColumnFields(kind, headerCells, options);
  const columns = columnFields.map((field, index) => ({
    field,
    header: getCellExcerpt(headerCells[index]),
    sampleValue: getCellExcerpt(sourceRows.find(row => row.cells[index])?.cells[index]),
  }));
  return {
    layout: {
      sheetNames: listDistinct(sheets.map(({name}) => name)),
      sheetName: sheet.name,
      headerRowNumber: headerIndex + 1,
      columns,
    },
    rows: parseRows(kind, sourceRows, columns, options),
    sourceRows,
  };
}

function selectSheet(kind: ImportKind, sheets: readonly Sheet[], sheetName: string | null): Sheet {
  if (sheets.length === 0) {
    throw createUnreadableFileError('it has no visible sheet');
  }
  const sheet = sheetName === null ? selectBestTable(kind, sheets) : sheets.find(({name}) => name === sheetName);
  if (!sheet) {
    throw new InvalidInputError('sheetName', 'invalidValue', sheetName);
  }
  return sheet;
}

/** Skips empty rows, the header where a paginated report repeats it, and a final row of totals. */
function listSourceRows({rows}: Sheet, headerIndex: number): SourceRow[] {
  const isHeader = (cells: Cell[]): boolean => rows[headerIndex].every((cell, index) => cell === cells[index]);
  const sourceRows = rows
    .map((cells, index) => ({rowNumber: index + 1, cells}))
    .slice(headerIndex + 1)
    .filter(({cells}) => countFilledCells(cells) > 0 && !isHeader(cells));
  return isTotalsRow(sourceRows.at(-1)?.cells ?? []) ? sourceRows.slice(0, -1) : sourceRows;
}

function isTotalsRow(cells: readonly Cell[]): boolean {
  const [label = '', ...values] = cells.map(getCellText).filter(Boolean);
  return /^total(es|s| general)?:?$/i.test(label) && values.every(value => !/\p{L}/u.test(value));
}

function getColumnFields(
  kind: ImportKind,
  headerCells: readonly Cell[],
  {columnFields}: ImportOptions,
): (ImportField | null)[] {
  if (columnFields === null) {
    return matchHeaders(kind, headerCells);
  }
  const definitions = getColumnDefinitions(kind);
  const invalidField = columnFields.find(
    (field, index) => field !== null && (!definitions.has(field) || columnFields.indexOf(field) < index),
  );
  if (invalidField) {
    throw new InvalidInputError('columnFields', 'invalidValue', invalidField);
  }
  return headerCells.map((_cell, index) => columnFields[index] ?? null);
}
