import {isUtf8} from 'node:buffer';
import {DomainError, type ImportKind} from '@trajin/domain';
import {CsvError, parse} from 'csv-parse/sync';
import {countFilledCells, type Sheet} from './cells.ts';
import {selectBestTable} from './headers.ts';
import {assertWithinLimit, createUnreadableFileError, HEADER_SEARCH_ROW_COUNT} from './limits.ts';

const DELIMITERS = [';', ',', '\t', '|'];
const CSV_OPTIONS = {record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true, ltrim: true};

/** The number of rows of an Excel sheet, which bounds the empty rows of a file that Excel saved. */
const MAX_RECORD_COUNT = 1_048_576;

export function readCsv(kind: ImportKind, content: Uint8Array): Sheet {
  if (content.includes(0)) {
    throw createUnreadableFileError('it holds a NUL byte');
  }
  // Spanish Excel saves "CSV" in Windows-1252 and "CSV UTF-8" in UTF-8.
  const text = new TextDecoder(isUtf8(content) ? 'utf-8' : 'windows-1252').decode(content);
  try {
    return {name: null, rows: parseRecords(text, selectDelimiter(kind, text))};
  } catch (error) {
    if (error instanceof CsvError) {
      const rowNumber = Number(error.records) + 1;
      throw new DomainError('importMalformedCsv', `row ${rowNumber} is not valid CSV: ${error.message}`, {rowNumber});
    }
    throw error;
  }
}

/** Counting characters would mistake decimal commas for delimiters, so the header decides. */
function selectDelimiter(kind: ImportKind, text: string): string {
  const candidates = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: parse(text, {...CSV_OPTIONS, delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true}),
  }));
  return selectBestTable(kind, candidates).delimiter;
}

function parseRecords(text: string, delimiter: string): string[][] {
  let filledRowCount = 0;
  return parse(text, {
    ...CSV_OPTIONS,
    delimiter,
    on_record(record, {records: recordCount}) {
      const cells = record.map(cell => cell.trim());
      filledRowCount += countFilledCells(cells) > 0 ? 1 : 0;
      assertWithinLimit('columnCount', cells.length);
      assertWithinLimit(
        'rowCount',
        recordCount > MAX_RECORD_COUNT ? recordCount : filledRowCount - HEADER_SEARCH_ROW_COUNT,
      );
      return cells;
    },
  });
}
