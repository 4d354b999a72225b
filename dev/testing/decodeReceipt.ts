// Interprets ESC/POS bytes as a printer would. It shares no code or character table with the app's encoder.
import iconv from 'iconv-lite';
import {measureQrCode, type MeasuredQrCode, type RgbaImage} from './measureQrCode.ts';

const DOTS_PER_MM = 8;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SELECT_CODE_PAGE = '1b74';
const PRINT_RASTER_IMAGE = '1d76';
const IMAGE_MARGIN_DOTS = 24;

/** Lengths in bytes, by the first two bytes: ESC @, FS ., ESC M, ESC E, ESC a, ESC t, GS V and the header of GS v 0. */
const COMMAND_LENGTHS: Record<string, number> = {
  '1b40': 2,
  '1c2e': 2,
  '1b4d': 3,
  '1b45': 3,
  '1b61': 3,
  [SELECT_CODE_PAGE]: 3,
  '1d56': 3,
  [PRINT_RASTER_IMAGE]: 8,
};
const ENCODINGS_BY_TABLE_NUMBER: Record<number, string> = {0: 'cp437', 2: 'cp850', 16: 'windows-1252', 19: 'cp858'};

export interface DecodedReceipt {
  lines: string[];
  /** All lines, with every run of white space reduced to one space. */
  text: string;
  images: RgbaImage[];
  qrCodes: MeasuredQrCode[];
}

/** Throws on a command that is not in COMMAND_LENGTHS. */
export function decodeReceipt(printedBytes: Uint8Array | number[]): DecodedReceipt {
  const bytes = Buffer.from(printedBytes);
  // Rows of dots by their position in the text, so that consecutive raster commands form one image.
  const rasters = new Map<number, Buffer[]>();
  let encoding = ENCODINGS_BY_TABLE_NUMBER[0];
  let text = '';
  let offset = 0;
  while (offset < bytes.length) {
    const byte = bytes[offset];
    if (byte >= 0x20 || byte === LINE_FEED || byte === CARRIAGE_RETURN) {
      text += byte === CARRIAGE_RETURN ? '' : iconv.decode(Buffer.of(byte), encoding);
      offset += 1;
      continue;
    }
    const command = bytes.toString('hex', offset, offset + 2);
    if (!(command in COMMAND_LENGTHS)) {
      throw new Error(`unknown command ${command} at offset ${offset}`);
    }
    const header = bytes.subarray(offset, offset + COMMAND_LENGTHS[command]);
    offset += header.length;
    if (command === SELECT_CODE_PAGE) {
      encoding = ENCODINGS_BY_TABLE_NUMBER[header[2]];
    } else if (command === PRINT_RASTER_IMAGE) {
      const [bytesPerRow, rowCount] = [header.readUInt16LE(4), header.readUInt16LE(6)];
      const raster = bytes.subarray(offset);
      const rows = Array.from({length: rowCount}, (_value, row) =>
        raster.subarray(row * bytesPerRow, (row + 1) * bytesPerRow),
      );
      rasters.set(text.length, [...(rasters.get(text.length) ?? []), ...rows]);
      offset += bytesPerRow * rowCount;
    }
  }
  const images = [...rasters.values()].map(decodeRaster);
  const qrCodes = images.flatMap(image => measureQrCode(image, DOTS_PER_MM) ?? []);
  return {lines: text.split('\n'), text: text.replace(/\s+/g, ' ').trim(), images, qrCodes};
}

/** Returns the dots with a margin of blank paper around them. */
function decodeRaster(rows: Buffer[]): RgbaImage {
  const width = rows[0].length * 8 + 2 * IMAGE_MARGIN_DOTS;
  const height = rows.length + 2 * IMAGE_MARGIN_DOTS;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (const [row, rowBytes] of rows.entries()) {
    const bits = [...rowBytes].flatMap(byte => [...byte.toString(2).padStart(8, '0')]);
    bits.forEach((bit, column) => {
      const index = ((row + IMAGE_MARGIN_DOTS) * width + column + IMAGE_MARGIN_DOTS) * 4;
      data.fill(bit === '1' ? 0 : 255, index, index + 3);
    });
  }
  return {data, width, height};
}
