import {foldText, listDistinct, type ImportField, type ImportKind} from '@trajin/domain';
import {countFilledCells, getCellText, type Cell} from './cells.ts';
import {getColumnDefinitions} from './columnDefinitions.ts';
import {HEADER_SEARCH_ROW_COUNT} from './limits.ts';

const IGNORED_WORDS = ['de', 'del', 'eur', 'euros'];

/** A title or a value can equal one header by chance. */
const MIN_MATCH_COUNT = 2;

export interface HeaderRow {
  rowIndex: number;
  matchCount: number;
  cellCount: number;
}

/** `Cód. de cliente` becomes `codigocliente`. */
function normalizeHeader(header: string): string {
  return foldText(header)
    .split(/[^a-z\d]+/)
    .filter(word => !IGNORED_WORDS.includes(word))
    .map(word => (word === 'cod' ? 'codigo' : word))
    .join('');
}

/** Returns the field of each column, or null. A field takes the one column that matches it best. */
export function matchHeaders(kind: ImportKind, headerCells: readonly Cell[]): (ImportField | null)[] {
  const headers = headerCells.map(cell => normalizeHeader(getCellText(cell)));
  const columnFields: (ImportField | null)[] = headers.map(() => null);
  for (const [field, {es, en}] of getColumnDefinitions(kind)) {
    const knownHeaders = [es[0], en[0], ...es, ...en, field].map(normalizeHeader);
    const matchedHeader = knownHeaders.find(header => headers.includes(header));
    if (matchedHeader) {
      columnFields[headers.indexOf(matchedHeader)] = field;
    }
  }
  return columnFields;
}

/** Returns the first row with the most known headers or, if no row has any, the first row with the most cells. */
export function findHeaderRow(kind: ImportKind, rows: readonly Cell[][]): HeaderRow {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, rowIndex) => {
    const matchCount = listDistinct(matchHeaders(kind, row)).length;
    return {rowIndex, matchCount: matchCount >= MIN_MATCH_COUNT ? matchCount : 0, cellCount: countFilledCells(row)};
  });
  return candidates.sort(compareHeaderRows)[0] ?? {rowIndex: 0, matchCount: 0, cellCount: 0};
}

/** Returns the first of `tables` whose header fits `kind` best. */
export function selectBestTable<Table extends {rows: Cell[][]}>(kind: ImportKind, tables: readonly Table[]): Table {
  const candidates = tables.map(table => ({table, ...findHeaderRow(kind, table.rows)}));
  return candidates.sort(compareHeaderRows)[0].table;
}

function compareHeaderRows(left: HeaderRow, right: HeaderRow): number {
  return right.matchCount - left.matchCount || right.cellCount - left.cellCount;
}
