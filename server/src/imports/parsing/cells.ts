/** A number cell of a workbook, whose value does not depend on a decimal separator. */
export interface NumberCell {
  /** In percentage points if the cell has a percentage format. */
  decimal: string;
  /** With the leading zeros or the `%` sign of the cell's format. */
  text: string;
}

/** Trimmed text, or a number. An empty cell is `''`. */
export type Cell = string | NumberCell;

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Empty rows are kept, so a row's number is its index plus 1. */
  rows: Cell[][];
}

export function getCellText(cell: Cell = ''): string {
  return typeof cell === 'string' ? cell : cell.text;
}

export function countFilledCells(row: readonly Cell[]): number {
  return row.filter(cell => cell !== '').length;
}
