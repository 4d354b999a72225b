// Import this module dynamically: evaluating xlsx would delay the start of the app.
import {utils, write} from 'xlsx';
import {encodeBase64} from '../encodeBase64.ts';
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
  // Its `compression` and its base64 output are left out: in an interpreter, they take longer than all the rest.
  const bytes: Uint8Array = write(workbook, {type: 'buffer', bookType: 'xlsx', bookSST: true});
  return encodeBase64(bytes);
}
