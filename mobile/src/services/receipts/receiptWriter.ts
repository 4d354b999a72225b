import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type {Bitmap} from './bitmaps.ts';
import type {ReceiptFormat} from './printerSettings.ts';

const COLUMN_COUNTS = {58: 32, 80: 48};
const MIN_LABEL_WIDTH = 12;
/** Takes the last line past the tear bar. */
const FINAL_FEED_LINE_COUNT = 4;

const PUNCTUATION = {'‘': "'", '’': "'", '“': '"', '”': '"', '–': '-', '—': '-', '…': '...'};

/** For the characters that each code page lacks, which would print as `?`. */
const SUBSTITUTES: Record<ReceiptFormat['codePage'], Record<string, string>> = {
  windows1252: {},
  cp858: PUNCTUATION,
  cp850: {...PUNCTUATION, '€': 'EUR'},
  cp437: {...PUNCTUATION, '€': 'EUR', Á: 'A', Í: 'I', Ó: 'O', Ú: 'U', À: 'A', È: 'E', Ò: 'O', Ï: 'I', '×': 'x'},
};

interface TextStyle {
  isBold?: boolean;
  isCentered?: boolean;
}

/** Writes ESC/POS commands for one paper width and code page. */
export class ReceiptWriter {
  readonly columnCount: number;
  private readonly encoder: ReceiptPrinterEncoder;
  private readonly substitutes: Record<string, string>;

  constructor({paperWidthMm, codePage}: ReceiptFormat) {
    this.columnCount = COLUMN_COUNTS[paperWidthMm];
    this.substitutes = SUBSTITUTES[codePage];
    this.encoder = new ReceiptPrinterEncoder({
      language: 'esc-pos',
      columns: this.columnCount,
      imageMode: 'raster',
      feedBeforeCut: FINAL_FEED_LINE_COUNT,
    });
    this.encoder.initialize().codepage(codePage);
  }

  writeText(text: string, {isBold = false, isCentered = false}: TextStyle = {}): void {
    this.encoder
      .align(isCentered ? 'center' : 'left')
      .bold(isBold)
      .line(this.substituteCharacters(text))
      .bold(false)
      .align('left');
  }

  /** Aligns `value` to the right of the last line of `label`, or below it if it is too long. */
  writePair(
    label: string,
    value: string,
    {isBold = false, indent = 0}: {isBold?: boolean; indent?: number} = {},
  ): void {
    const [labelText, valueText] = [this.substituteCharacters(label), this.substituteCharacters(value)];
    const labelWidth = this.columnCount - indent - valueText.length - 1;
    this.encoder.bold(isBold);
    if (labelWidth < MIN_LABEL_WIDTH) {
      this.encoder.line(labelText).align('right').line(valueText).align('left');
    } else {
      this.encoder.table(
        [
          {width: labelWidth, marginLeft: indent, marginRight: 1},
          {width: valueText.length, align: 'right', verticalAlign: 'bottom'},
        ],
        [[labelText, valueText]],
      );
    }
    this.encoder.bold(false);
  }

  /** Hyphens, because the encoder's own rule switches the code page. */
  writeRule(): void {
    this.encoder.line('-'.repeat(this.columnCount));
  }

  writeBlankLines(lineCount: number): void {
    this.encoder.newline(lineCount);
  }

  writeBitmap(bitmap: Bitmap): void {
    this.encoder.align('center').image(bitmap, {width: bitmap.width, height: bitmap.height}).align('left');
  }

  finishReceipt(): Uint8Array {
    return this.encoder.cut('partial').encode();
  }

  /** Printers disagree about the no-break space. Before `%` it is dropped, so that a rate is never split over two lines. */
  private substituteCharacters(text: string): string {
    return text
      .normalize('NFC')
      .replaceAll('\u00a0%', '%')
      .replaceAll('\u00a0', ' ')
      .replace(/[^ -~]/gu, character => this.substitutes[character] ?? character);
  }
}
