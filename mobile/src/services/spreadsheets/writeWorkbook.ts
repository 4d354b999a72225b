// Import this module dynamically: evaluating xlsx would delay the start of the app.
import {utils, write} from 'xlsx';
import type {Sheet} from './spreadsheetFile.ts';

/** Returns the xlsx file as base64. */
export function writeWorkbook(sheets: readonly Sheet[]): string {
  const workbook = utils.book_new();
  for (const {name, columnWidths, cells} of sheets) {
    // The library's types omit its documented `dense` option, which stores cells in arrays.
    const worksheet = utils.aoa_to_sheet(cells, {dense: true} as object);
    worksheet['!cols'] = columnWidths.map(width => ({wch: width}));
    worksheet['!autofilter'] = {ref: worksheet['!ref']!};
    utils.book_append_sheet(workbook, worksheet, name);
  }
  // The library advises a shared string table (`bookSST`) for Numbers on iOS.
  return write(workbook, {type: 'base64', bookType: 'xlsx', bookSST: true, compression: true});
}
