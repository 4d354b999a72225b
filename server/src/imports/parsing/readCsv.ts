import {isUtf8} from 'node:buffer';
import {DomainError, type ImportKind} from '@trajin/domain';
import {CsvError, parse} from 'csv-parse/sync';
import {countFilledCells, type Sheet} from './cells.ts';
import {selectBestTable} from './headers.ts';
import {
  assertWithinLimit,
  createContentTooLargeError,
  createUnreadableFileError,
  HEADER_SEARCH_ROW_COUNT,
} from './limits.ts';

const DELIMITERS = [';', ',', '\t', '|'];
const CSV_OPTIONS = {record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true, ltrim: true};
const DELIMITER_SAMPLE_LENGTH = 100_000;
const MAX_LINE_LENGTH = 100_000;

/** Empty rows do not count towards the row limit, and Excel can save this many of them. */
const MAX_LINE_COUNT = 1_048_576;

export function readCsv(kind: ImportKind, content: Uint8Array): Sheet {
  if (content.includes(0)) {
    throw createUnreadableFileError('it holds a NUL byte');
  }
  // Spanish Excel saves "CSV" in Windows-1252 and "CSV UTF-8" in UTF-8.
  const text = new TextDecoder(isUtf8(content) ? 'utf-8' : 'windows-1252').decode(content).trimEnd();
  assertLinesWithinLimits(text);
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

/** Refuses at once what csv-parse would take many seconds to read. */
function assertLinesWithinLimits(text: string): void {
  const lines = text.split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    assertWithinLimit('rowCount', lines.length);
  }
  const longLine = lines.find(line => line.length > MAX_LINE_LENGTH);
  if (longLine) {
    throw createContentTooLargeError(`a line must have at most ${MAX_LINE_LENGTH} characters, got ${longLine.length}`);
  }
}

/** Counting characters would mistake decimal commas for delimiters, so the header decides. */
function selectDelimiter(kind: ImportKind, text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: parse(sample, {...CSV_OPTIONS, delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true}),
  }));
  return selectBestTable(kind, candidates).delimiter;
}

function parseRecords(text: string, delimiter: string): string[][] {
  let filledRowCount = 0;
  return parse(text, {
    ...CSV_OPTIONS,
    delimiter,
    on_record(record) {
      const cells = record.map(cell => cell.trim());
      filledRowCount += countFilledCells(cells) > 0 ? 1 : 0;
      assertWithinLimit('columnCount', cells.length);
      assertWithinLimit('rowCount', filledRowCount - HEADER_SEARCH_ROW_COUNT);
      return cells;
    },
  });
}
