import type {Column, Content, TableCell} from 'pdfmake/interfaces';
import {TAX_QR_LEGENDS} from '../../constants/taxQr.ts';
import type {PrintedParty, PrintedValue, Printout} from '../printouts/printout.ts';
import {buildQrPath, createQrMatrix} from '../printouts/qrCode.ts';
import {BLOCK_GAP, CELL_PADDING, COLORS, CONTENT_WIDTH, createTableLayout, FONT_SIZES} from './pdfStyle.ts';

const POINTS_PER_MM = 72 / 25.4;
const QR_SIZE = 33 * POINTS_PER_MM;
const QR_SIDE_MARGIN = 6 * POINTS_PER_MM;
const QR_LEGEND_MARGIN = 2.5 * POINTS_PER_MM;
const QR_COLUMN_WIDTH = QR_SIZE + 2 * QR_SIDE_MARGIN;
const TITLE_WIDTH = (CONTENT_WIDTH - QR_COLUMN_WIDTH) / 2;
const HALF_WIDTH = (CONTENT_WIDTH - BLOCK_GAP) / 2;
const FACT_LABEL_WIDTH = 82;
const LOGO_BOX: [number, number] = [150, 46];

/** The issuer on the left, the tax QR at the centre of the page and the title on the right. */
export function buildLetterhead({logo, issuer, taxQrPayload, title, reference}: Printout): Content {
  const logoImages: Content[] = logo ? [{image: logo, fit: LOGO_BOX, marginBottom: 8}] : [];
  const issuerColumn: Column = {
    width: taxQrPayload ? TITLE_WIDTH : CONTENT_WIDTH - TITLE_WIDTH,
    stack: [...logoImages, ...buildPartyLines(issuer)],
  };
  const titleColumn: Column = {
    width: TITLE_WIDTH,
    alignment: 'right',
    stack: [
      {text: title, fontSize: FONT_SIZES.title, lineHeight: 1, bold: true, color: COLORS.primary},
      {text: reference, fontSize: FONT_SIZES.name, bold: true, marginTop: 4},
    ],
  };
  return {
    columns: taxQrPayload ? [issuerColumn, buildQrColumn(taxQrPayload), titleColumn] : [issuerColumn, titleColumn],
  };
}

// pdfmake's own `qr` node rounds the module size down to whole points, which can take the symbol below 30 mm.
function buildQrColumn(payload: string): Column {
  const matrix = createQrMatrix(payload);
  const path = `<path d="${buildQrPath(matrix)}" fill="none" stroke="black"/>`;
  const svg = `<svg viewBox="0 0 ${matrix.length} ${matrix.length}">${path}</svg>`;
  return {
    width: QR_COLUMN_WIDTH,
    alignment: 'center',
    stack: [
      TAX_QR_LEGENDS.above,
      {svg, width: QR_SIZE, height: QR_SIZE, margin: [0, QR_LEGEND_MARGIN]},
      {text: TAX_QR_LEGENDS.below, bold: true},
    ],
  };
}

export function buildMarks(marks: string[]): Content {
  if (marks.length === 0) {
    return [];
  }
  const cell: TableCell = {
    text: marks.join('  ·  '),
    bold: true,
    alignment: 'center',
    color: COLORS.error,
    fillColor: COLORS.errorSurface,
  };
  return {table: {widths: ['*'], body: [[cell]]}, layout: createTableLayout(0, 5), marginTop: BLOCK_GAP};
}

export function buildRecipientAndFacts({recipient, facts}: Printout): Content {
  return {
    columns: [
      {width: HALF_WIDTH, stack: recipient ? [buildRecipientBox(recipient)] : []},
      {width: HALF_WIDTH, stack: facts.length > 0 ? [buildFactTable(facts)] : []},
    ],
    columnGap: BLOCK_GAP,
    marginTop: BLOCK_GAP,
  };
}

function buildRecipientBox(recipient: NonNullable<Printout['recipient']>): Content {
  const label: Content = {
    text: recipient.label.toUpperCase(),
    fontSize: FONT_SIZES.small,
    bold: true,
    color: COLORS.primary,
    marginBottom: 2,
  };
  const cell: TableCell = {stack: [label, ...buildPartyLines(recipient)], fillColor: COLORS.contextRow, margin: [4, 0]};
  return {table: {widths: [HALF_WIDTH - 2 * CELL_PADDING], body: [[cell]]}, layout: createTableLayout(0, 9)};
}

function buildFactTable(facts: PrintedValue[]): Content {
  const body = facts.map(({label, value}): TableCell[] => [
    {text: label, color: COLORS.secondaryText},
    {text: value, alignment: 'right'},
  ]);
  return {
    table: {widths: [FACT_LABEL_WIDTH, HALF_WIDTH - FACT_LABEL_WIDTH - 4 * CELL_PADDING], body},
    layout: createTableLayout(0.5, 3),
  };
}

function buildPartyLines({name, details}: PrintedParty): Content[] {
  return [{text: name, fontSize: FONT_SIZES.name, bold: true, marginBottom: 1}, ...details];
}
