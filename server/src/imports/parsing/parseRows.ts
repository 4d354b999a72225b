import {
  foldText,
  isImportKeyedByName,
  listRequiredImportFields,
  type ImportColumn,
  type ImportField,
  type ImportKind,
  type ImportOptions,
  type ImportRowError,
} from '@trajin/domain';
import {getCellText, type Cell} from './cells.ts';
import {getColumnDefinitions, type CellType} from './columnDefinitions.ts';
import {parseCell} from './parseCell.ts';

const MAX_EXCERPT_LENGTH = 80;
const NUMBER_TYPES: CellType[] = ['decimal', 'amount', 'integer', 'percentage'];

type KeyField = 'sku' | 'code' | 'name';

interface NonTextValues {
  paymentDays: number;
  appliesSurcharge: boolean;
  active: boolean;
  tracksStock: boolean;
}

/** An empty or invalid cell has no entry. */
export type RowValues<Kind extends ImportKind = ImportKind> = {
  [Field in ImportField<Kind>]?: Field extends keyof NonTextValues ? NonTextValues[Field] : string;
};

export interface SourceRow {
  rowNumber: number;
  cells: Cell[];
}

export interface ParsedRow {
  rowNumber: number;
  values: RowValues;
  errors: ImportRowError[];
}

export function getCellExcerpt(cell: Cell | undefined): string {
  return getCellText(cell).slice(0, MAX_EXCERPT_LENGTH);
}

/** `fileColumns` has one entry per column of the header. */
export function parseRows(
  kind: ImportKind,
  sourceRows: readonly SourceRow[],
  fileColumns: readonly ImportColumn[],
  options: ImportOptions,
): ParsedRow[] {
  const columnFields = fileColumns.map(column => column.field);
  const requiredFields = listRequiredImportFields(kind, fileColumns);
  const columns = [...getColumnDefinitions(kind)]
    .map(([field, definition]) => ({field, definition, columnIndex: columnFields.indexOf(field)}))
    .filter(column => column.columnIndex >= 0);

  const rows = sourceRows.map(({rowNumber, cells}) => {
    const row: ParsedRow = {rowNumber, values: {}, errors: []};
    for (const {field, definition, columnIndex} of columns) {
      const cell = removePlaceholder(cells[columnIndex] ?? '', definition.type);
      if (cell === '' && !requiredFields.includes(field)) {
        continue;
      }
      const result = cell === '' ? {errorCode: 'required'} : parseCell(cell, definition, options);
      if ('errorCode' in result) {
        row.errors.push({rowNumber, field, value: getCellExcerpt(cell), code: result.errorCode});
      } else {
        Object.assign(row.values, {[field]: result.value});
      }
    }
    // An unquoted delimiter inside a value shifts the later cells past the header.
    const extraCell = cells.slice(columnFields.length).find(cell => cell !== '');
    if (extraCell) {
      row.errors.push({rowNumber, field: null, value: getCellExcerpt(extraCell), code: 'extraCells'});
    }
    return row;
  });
  addDuplicateErrors(kind, getKeyField(kind, fileColumns), rows);
  return rows;
}

/** A lone dash stands for an empty cell. In a number column it can also be Excel's accounting format for zero. */
function removePlaceholder(cell: Cell, type: CellType): Cell {
  return cell === '-' && !NUMBER_TYPES.includes(type) ? '' : cell;
}

function getKeyField(kind: ImportKind, fileColumns: readonly ImportColumn[]): KeyField {
  if (kind !== 'customers') {
    return 'sku';
  }
  return isImportKeyedByName(kind, fileColumns) ? 'name' : 'code';
}

function addDuplicateErrors(kind: ImportKind, field: KeyField, rows: readonly ParsedRow[]): void {
  const code = field === 'name' ? 'duplicateName' : 'duplicateRow';
  const firstRowNumbers = new Map<string, number>();
  for (const {rowNumber, values, errors} of rows) {
    const value = values[field];
    if (value === undefined || errors.length > 0) {
      continue;
    }
    const key = JSON.stringify([field === 'name' ? foldText(value) : value, ...listKeyQualifiers(kind, values)]);
    const firstRowNumber = firstRowNumbers.get(key);
    if (firstRowNumber === undefined) {
      firstRowNumbers.set(key, rowNumber);
    } else {
      errors.push({rowNumber, field, value, code, firstRowNumber});
    }
  }
}

/** Returns what distinguishes two rows that have the same code or SKU. */
function listKeyQualifiers(kind: ImportKind, values: RowValues): (string | undefined)[] {
  if (kind === 'prices') {
    return [foldText(values.priceList ?? ''), values.minQty ?? '0', values.validFrom, values.validTo];
  }
  return kind === 'stock' ? [foldText(values.warehouse ?? '')] : [];
}
