import {TAX_QR_LEGENDS} from '../../constants/taxQr.ts';
import type {PrintedParty, PrintedRow, PrintedTable, PrintedValue, Printout} from '../printouts/printout.ts';
import {drawQrCode, drawSignature} from './bitmaps.ts';
import type {ReceiptFormat} from './printerSettings.ts';
import {ReceiptWriter} from './receiptWriter.ts';

const BLANK_SIGNATURE_LINE_COUNT = 4;
const HEADING_STYLE = {isBold: true, isCentered: true};

export function encodeReceipt(printout: Printout, format: ReceiptFormat): Uint8Array {
  const {taxQrPayload, issuer, recipient, taxTable, signatureBox, footer} = printout;
  const writer = new ReceiptWriter(format);
  if (taxQrPayload) {
    writeTaxQr(writer, taxQrPayload);
  }
  writeParty(writer, issuer, true);
  writer.writeRule();
  [printout.title.toUpperCase(), printout.reference, ...printout.marks].forEach(text =>
    writer.writeText(text, HEADING_STYLE),
  );
  writeValues(writer, printout.facts);
  if (recipient) {
    writer.writeRule();
    writeParty(writer, recipient, false);
  }
  writeTable(writer, printout.table);
  if (taxTable) {
    writeTable(writer, taxTable);
  }
  writeValues(writer, printout.totals);
  printout.notes.forEach(note => writeParagraph(writer, note));
  if (signatureBox) {
    writeSignatureBox(writer, signatureBox);
  }
  if (footer) {
    writeParagraph(writer, footer);
  }
  return writer.finishReceipt();
}

/** The ruler fills exactly one line if the paper width is right, and `sampleText` shows whether the code page is. */
export function encodeTestPage(
  {title, sampleText}: {title: string; sampleText: string},
  format: ReceiptFormat,
): Uint8Array {
  const writer = new ReceiptWriter(format);
  writer.writeText(title, HEADING_STYLE);
  writer.writeText(`<${'='.repeat(writer.columnCount - 2)}>`);
  writer.writeText(sampleText, {isCentered: true});
  writer.writeBlankLines(1);
  writer.writeBitmap(drawQrCode('Trajin'));
  return writer.finishReceipt();
}

function writeTaxQr(writer: ReceiptWriter, payload: string): void {
  writer.writeText(TAX_QR_LEGENDS.above, {isCentered: true});
  // The quiet zone. The encoder feeds a line below an image by itself.
  writer.writeBlankLines(1);
  writer.writeBitmap(drawQrCode(payload));
  writer.writeText(TAX_QR_LEGENDS.below, HEADING_STYLE);
  writer.writeBlankLines(1);
}

function writeParty(writer: ReceiptWriter, {name, details}: PrintedParty, isCentered: boolean): void {
  writer.writeText(name, {isBold: true, isCentered});
  details.forEach(detail => writer.writeText(detail, {isCentered}));
}

function writeValues(writer: ReceiptWriter, values: PrintedValue[]): void {
  writer.writeRule();
  values.forEach(({label, value, isEmphasized}) => writer.writePair(label, value, {isBold: isEmphasized}));
}

function writeTable(writer: ReceiptWriter, {descriptionTitle, figureTitles, rows}: PrintedTable): void {
  if (rows.length > 0) {
    writer.writeRule();
    writer.writePair(descriptionTitle, figureTitles[figureTitles.length - 1], {isBold: true});
    rows.forEach(row => writeRow(writer, row));
  }
}

function writeRow(writer: ReceiptWriter, {heading, description, details, figures, figureSummary}: PrintedRow): void {
  if (heading) {
    writer.writeText(heading, {isBold: true});
  }
  const lastFigure = figures[figures.length - 1];
  const title = details.length === 0 ? description : `${description} (${details.join(', ')})`;
  if (`${title} ${figureSummary} ${lastFigure}`.length <= writer.columnCount) {
    writer.writePair(`${title} ${figureSummary}`, lastFigure);
  } else {
    writer.writeText(title);
    writer.writePair(figureSummary, lastFigure, {indent: 1});
  }
}

function writeParagraph(writer: ReceiptWriter, text: string): void {
  writer.writeBlankLines(1);
  writer.writeText(text);
}

function writeSignatureBox(writer: ReceiptWriter, {label, signature}: NonNullable<Printout['signatureBox']>): void {
  writeParagraph(writer, label);
  if (signature) {
    writer.writeBitmap(drawSignature(signature));
  } else {
    writer.writeBlankLines(BLANK_SIGNATURE_LINE_COUNT);
  }
  writer.writeRule();
  if (signature?.signerName) {
    writer.writeText(signature.signerName, {isCentered: true});
  }
}
