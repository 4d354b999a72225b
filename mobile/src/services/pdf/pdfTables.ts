import type {Content, Style, TableCell} from 'pdfmake/interfaces';
import type {PrintedRow, PrintedTable, PrintedValue, Printout} from '../printouts/printout.ts';
import {BLOCK_GAP, CELL_PADDING, COLORS, CONTENT_WIDTH, createTableLayout, FONT_SIZES} from './pdfStyle.ts';

const DIGIT_WIDTH = 5.4;
const MIN_FIGURE_WIDTH = 32;
const MAX_FIGURE_WIDTH = 86;
const TOTALS_WIDTH = 226;
const TOTAL_VALUE_WIDTH = 92;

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
  return {
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: calculateColumnWidths(table, tableWidth),
      body: [header, ...table.rows.flatMap(buildRows)],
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

function buildRows({heading, description, details, figures}: PrintedRow): TableCell[][] {
  const detailLines: Content[] =
    details.length > 0 ? [{text: details.join(' · '), fontSize: FONT_SIZES.small, color: COLORS.secondaryText}] : [];
  const cells: TableCell[] = [
    {stack: [description, ...detailLines]},
    ...figures.map((text): TableCell => ({text, alignment: 'right'})),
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
