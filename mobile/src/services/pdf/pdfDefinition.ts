import type {Signature} from '@trajin/domain';
import type {Content, TDocumentDefinitions} from 'pdfmake/interfaces';
import type {Printout} from '../printouts/printout.ts';
import {buildLetterhead, buildMarks, buildRecipientAndFacts} from './pdfHeader.ts';
import {BLOCK_GAP, COLORS, FONT_SIZES, PAGE_MARGIN} from './pdfStyle.ts';
import {buildMainTable, buildTaxesAndTotals} from './pdfTables.ts';

const BOTTOM_MARGIN = 56;
const SIGNATURE_WIDTH = 200;
const SIGNATURE_HEIGHT = 70;

export function buildPdfDefinition(printout: Printout): TDocumentDefinitions {
  const {title, reference, issuer, marks, watermark, table, notes, signatureBox, footer} = printout;
  const fullTitle = `${title} ${reference}`;
  return {
    info: {title: fullTitle, author: issuer.name, creator: 'Trajín'},
    // Compressing takes a quarter of the time on Hermes, and saves only tens of kilobytes a page.
    compress: false,
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, BOTTOM_MARGIN],
    defaultStyle: {fontSize: FONT_SIZES.body, lineHeight: 1.1, color: COLORS.text},
    watermark: watermark && {text: watermark, fontSize: 60, bold: true, color: COLORS.error, opacity: 0.12, angle: -35},
    content: [
      buildLetterhead(printout),
      buildMarks(marks),
      buildRecipientAndFacts(printout),
      buildMainTable(table),
      buildTaxesAndTotals(printout),
      notes.map((text, index) => ({text, marginTop: index === 0 ? BLOCK_GAP : 4})),
      signatureBox ? buildSignatureBox(signatureBox) : [],
      footer ? {text: footer, fontSize: FONT_SIZES.small, color: COLORS.secondaryText, marginTop: BLOCK_GAP} : [],
    ],
    footer: (pageNumber, pageCount) => ({
      columns: [fullTitle, {width: 'auto', text: `${pageNumber} / ${pageCount}`}],
      fontSize: FONT_SIZES.small,
      color: COLORS.secondaryText,
      margin: [PAGE_MARGIN, BLOCK_GAP, PAGE_MARGIN, 0],
    }),
  };
}

function buildSignatureBox({label, signature}: NonNullable<Printout['signatureBox']>): Content {
  return {
    unbreakable: true,
    marginTop: BLOCK_GAP,
    stack: [
      {text: label, bold: true, marginBottom: signature ? 4 : SIGNATURE_HEIGHT},
      signature ? {svg: buildSignatureSvg(signature), fit: [SIGNATURE_WIDTH, SIGNATURE_HEIGHT]} : [],
      {canvas: [{type: 'line', x1: 0, y1: 0, x2: SIGNATURE_WIDTH, y2: 0, lineWidth: 0.5, lineColor: COLORS.outline}]},
      {text: signature?.signerName ?? '', marginTop: 4},
    ],
  };
}

function buildSignatureSvg({path, width, height}: Signature): string {
  const stroke = `stroke="${COLORS.text}" stroke-width="${height / 60}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg viewBox="0 0 ${width} ${height}"><path d="${path}" fill="none" ${stroke}/></svg>`;
}
