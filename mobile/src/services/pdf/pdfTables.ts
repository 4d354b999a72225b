import type {Content, ContentText, Style, TableCell} from 'pdfmake/interfaces';
import type {PrintedRow, PrintedTable, PrintedValue, Printout} from '../printouts/printout.ts';
import {BLOCK_GAP, CELL_PADDING, COLORS, CONTENT_WIDTH, createTableLayout, FONT_SIZES} from './pdfStyle.ts';

const DIGIT_WIDTH = 5.4;
const MIN_FIGURE_WIDTH = 32;
const MAX_FIGURE_WIDTH = 86;
const TOTALS_WIDTH = 226;
const TOTAL_VALUE_WIDTH = 92;
// Maximum widths in Roboto, in em. The cell padding covers the few wider characters, such as №.
const NARROW_CHARACTER_WIDTH = 0.58;
const WIDE_CHARACTER_WIDTH = 1;
const NARROW_CHARACTERS = /[a-ln-vx-z\d .,/·€\u00a0-]+/g;

export function buildMainTable(table: PrintedTable): Content {
  return buildTable(table, CONTENT_WIDTH, {color: COLORS.onPrimary, fillColor: COLORS.primary});
}

export function buildTaxesAndTotals({taxTable, totals}: Printout): Content {
  const taxTableWidth = CONTENT_WIDTH - TOTALS_WIDTH - BLOCK_GAP;
  const taxHeaderStyle = {color: COLORS.primary, fillColor: COLORS.contextRow};
  return {
    unbreakable: true,
    columnGap: BLOCK_GAP,
    columns: [
      {width: taxTableWidth, stack: taxTable ? [buildTable(taxTable, taxTableWidth, taxHeaderStyle)] : []},
      {width: TOTALS_WIDTH, stack: [buildTotals(totals)]},
    ],
  };
}

function buildTable(table: PrintedTable, tableWidth: number, headerStyle: Style): Content {
  if (table.rows.length === 0) {
    return [];
  }
  const header: TableCell[] = [
    {...headerStyle, text: table.descriptionTitle, bold: true},
    ...table.figureTitles.map((title): TableCell => ({...headerStyle, text: title, bold: true, alignment: 'right'})),
  ];
  const widths = calculateColumnWidths(table, tableWidth);
  return {
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths,
      body: [header, ...table.rows.flatMap(row => buildRows(row, widths))],
    },
    layout: createTableLayout(0.5, 4),
    marginTop: BLOCK_GAP,
  };
}

/** Widths are fixed because pdfmake widens a `*` or `auto` column, past the page, to fit its longest word. */
function calculateColumnWidths({figureTitles, rows}: PrintedTable, tableWidth: number): number[] {
  const figureWidths = figureTitles.map((title, index) => {
    const maxLength = rows.reduce((length, row) => Math.max(length, row.figures[index].length), title.length);
    return Math.min(Math.max(maxLength * DIGIT_WIDTH, MIN_FIGURE_WIDTH), MAX_FIGURE_WIDTH);
  });
  const usedWidth = figureWidths.reduce((sum, width) => sum + width + 2 * CELL_PADDING, 2 * CELL_PADDING);
  return [tableWidth - usedWidth, ...figureWidths];
}

function buildRows({heading, description, details, figures}: PrintedRow, widths: number[]): TableCell[][] {
  const [descriptionWidth, ...figureWidths] = widths;
  const cells: TableCell[] = [
    buildDescriptionCell(description, details, descriptionWidth),
    ...figures.map((text, index): TableCell => ({...buildText(text, figureWidths[index]), alignment: 'right'})),
  ];
  if (heading === undefined) {
    return [cells];
  }
  const headingCell: TableCell = {
    text: heading,
    colSpan: cells.length,
    bold: true,
    color: COLORS.primary,
    fillColor: COLORS.contextRow,
  };
  return [[headingCell, ...figures.map(() => ({}))], cells];
}

function buildDescriptionCell(description: string, details: string[], columnWidth: number): TableCell {
  const descriptionText = buildText(description, columnWidth);
  if (details.length === 0) {
    return descriptionText;
  }
  const detailText = buildText(details.join(' · '), columnWidth, FONT_SIZES.small);
  return {stack: [descriptionText, {...detailText, color: COLORS.secondaryText}]};
}

/** Sets `noWrap` if `text` fits `columnWidth`. Otherwise pdfmake measures and writes each word separately. */
function buildText(text: string, columnWidth: number, fontSize = FONT_SIZES.body): ContentText {
  const wideCount = text.replace(NARROW_CHARACTERS, '').length;
  const narrowCount = text.length - wideCount;
  const maxTextWidth = (narrowCount * NARROW_CHARACTER_WIDTH + wideCount * WIDE_CHARACTER_WIDTH) * fontSize;
  return {text, fontSize, noWrap: maxTextWidth <= columnWidth};
}

function buildTotals(totals: PrintedValue[]): Content {
  const emphasis: Style = {bold: true, fontSize: FONT_SIZES.name, color: COLORS.onPrimary, fillColor: COLORS.primary};
  const body = totals.map(({label, value, isEmphasized}): TableCell[] => {
    const style = isEmphasized ? emphasis : {};
    return [
      {...style, text: label},
      {...style, text: value, alignment: 'right'},
    ];
  });
  return {
    table: {widths: [TOTALS_WIDTH - TOTAL_VALUE_WIDTH - 4 * CELL_PADDING, TOTAL_VALUE_WIDTH], body},
    layout: createTableLayout(0, 4),
    marginTop: BLOCK_GAP,
  };
}
