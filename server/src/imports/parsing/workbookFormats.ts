// read-excel-file returns values without their formats, so it reads 21% as 0.21, 08014 as 8014 and #N/A as empty.
// This module reads those formats, and checks the limits before the library allocates any row.
import {posix} from 'node:path';
import {IMPORT_LIMITS} from '@trajin/domain';
import {XMLParser} from 'fast-xml-parser';
import {strFromU8, unzipSync, type Unzipped} from 'fflate';
import {assertWithinLimit, createContentTooLargeError, HEADER_SEARCH_ROW_COUNT} from './limits.ts';

export type CellFormat = {type: 'percentage'} | {type: 'zeroPadded'; digitCount: number} | {type: 'error'};

/** Sparse, by row index and column index. */
export type SheetFormats = (CellFormat | undefined)[][];

type XmlAttributes = Record<string, string>;

const BUILT_IN_FORMAT_CODES: Record<string, string> = {'9': '0%', '10': '0.00%'};
const FILLED_CELL_TAG_PATTERN = /<(?:\w+:)?c\s[^<>]*(?<!\/)>/g;

/** read-excel-file allocates every cell up to the last filled row and column, in all sheets at once. */
const MAX_CELL_COUNT = (IMPORT_LIMITS.rowCount + HEADER_SEARCH_ROW_COUNT) * IMPORT_LIMITS.columnCount;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => ['sheet', 'Relationship', 'numFmt', 'xf'].includes(tagName),
});

/** Returns the formats of each sheet in the workbook's order, with null for a hidden sheet. */
export function readWorkbookFormats(content: Uint8Array): (SheetFormats | null)[] {
  const files = unzipWithinLimit(content);
  const readText = (path: string): string => (files[path] ? strFromU8(files[path]) : '');
  const sheets: XmlAttributes[] = xmlParser.parse(readText('xl/workbook.xml')).workbook?.sheets.sheet ?? [];
  const relationships: XmlAttributes[] =
    xmlParser.parse(readText('xl/_rels/workbook.xml.rels')).Relationships?.Relationship ?? [];
  const pathsById = new Map(relationships.map(({Id, Target}) => [Id, posix.resolve('/xl', Target).slice(1)]));
  const styleFormats = parseStyleFormats(readText('xl/styles.xml'));

  let totalCellCount = 0;
  return sheets.map(sheet => {
    const {formats, cellCount} = scanSheet(readText(pathsById.get(sheet.id) ?? ''), styleFormats);
    totalCellCount += cellCount;
    if (totalCellCount > MAX_CELL_COUNT) {
      throw createContentTooLargeError(`the sheets must span at most ${MAX_CELL_COUNT} cells, got ${totalCellCount}`);
    }
    return (sheet.state ?? 'visible') === 'visible' ? formats : null;
  });
}

/** fflate inflates an entry into a buffer of its declared size, so an understated size cannot pass the limit. */
function unzipWithinLimit(content: Uint8Array): Unzipped {
  let unzippedBytes = 0;
  return unzipSync(content, {
    filter({name, size, originalSize}) {
      unzippedBytes += Math.max(size, originalSize);
      assertWithinLimit('unzippedBytes', unzippedBytes);
      return /\.(xml|rels)$/.test(name);
    },
  });
}

function parseStyleFormats(stylesXml: string): (CellFormat | undefined)[] {
  const {styleSheet} = xmlParser.parse(stylesXml);
  const customFormats: XmlAttributes[] = styleSheet?.numFmts?.numFmt ?? [];
  const styles: XmlAttributes[] = styleSheet?.cellXfs?.xf ?? [];
  const formatCodes = new Map(customFormats.map(format => [format.numFmtId, format.formatCode]));
  return styles.map(({numFmtId}) =>
    parseFormatCode(formatCodes.get(numFmtId) ?? BUILT_IN_FORMAT_CODES[numFmtId] ?? ''),
  );
}

function parseFormatCode(formatCode: string): CellFormat | undefined {
  // A quoted or escaped % is a label; it does not scale the value.
  if (formatCode.replace(/"[^"]*"|[\\_]./g, '').includes('%')) {
    return {type: 'percentage'};
  }
  return /^0{2,30}$/.test(formatCode) ? {type: 'zeroPadded', digitCount: formatCode.length} : undefined;
}

function scanSheet(
  sheetXml: string,
  styleFormats: readonly (CellFormat | undefined)[],
): {formats: SheetFormats; cellCount: number} {
  const formats: SheetFormats = [];
  const filledRowIndexes = new Set<number>();
  let rowCount = 0;
  let columnCount = 0;
  for (const [tag] of sheetXml.matchAll(FILLED_CELL_TAG_PATTERN)) {
    const [, columnName = 'A', rowNumber = '1'] = /\sr=["']([A-Z]+)(\d+)/.exec(tag) ?? [];
    const rowIndex = Number(rowNumber) - 1;
    const columnNumber = parseColumnName(columnName);
    filledRowIndexes.add(rowIndex);
    rowCount = Math.max(rowCount, rowIndex + 1);
    columnCount = Math.max(columnCount, columnNumber);
    assertWithinLimit('columnCount', columnCount);
    assertWithinLimit('rowCount', filledRowIndexes.size - HEADER_SEARCH_ROW_COUNT);

    const styleIndex = Number(/\ss=["'](\d+)/.exec(tag)?.[1] ?? 0);
    const format: CellFormat | undefined = /\st=["']e["']/.test(tag) ? {type: 'error'} : styleFormats[styleIndex];
    if (format) {
      formats[rowIndex] ??= [];
      formats[rowIndex][columnNumber - 1] = format;
    }
  }
  return {formats, cellCount: rowCount * columnCount};
}

/** `A` is 1 and `AA` is 27. */
function parseColumnName(columnName: string): number {
  return [...columnName].reduce((columnNumber, letter) => columnNumber * 26 + parseInt(letter, 36) - 9, 0);
}
