import type {Signature} from '@trajin/domain';
import {createQrMatrix} from '../printouts/qrCode.ts';

// Lengths are in printer dots. Portable ESC/POS printers have 8 dots per millimetre.
const MIN_QR_SIZE = 31 * 8;
const SIGNATURE_WIDTH = 360;
const SIGNATURE_HEIGHT = 144;
const PEN_SIZE = 3;
const RGBA_CHANNEL_COUNT = 4;

/** RGBA pixels. They start as transparent black, which prints as white. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

interface Point {
  x: number;
  y: number;
}

/** An image, because some printers lack the QR command and the others choose the version, and so the size, themselves. */
export function drawQrCode(payload: string): Bitmap {
  const matrix = createQrMatrix(payload);
  const moduleSize = Math.ceil(MIN_QR_SIZE / matrix.length);
  const bitmap = createBitmap(matrix.length * moduleSize, matrix.length * moduleSize);
  matrix.forEach((modules, row) =>
    modules.forEach(
      (isDark, column) => isDark && fillSquare(bitmap, {x: column * moduleSize, y: row * moduleSize}, moduleSize),
    ),
  );
  return bitmap;
}

export function drawSignature({path, width, height}: Signature): Bitmap {
  const bitmap = createBitmap(SIGNATURE_WIDTH + PEN_SIZE, SIGNATURE_HEIGHT + PEN_SIZE);
  const scale = Math.min(SIGNATURE_WIDTH / width, SIGNATURE_HEIGHT / height);
  let previousPoint: Point = {x: 0, y: 0};
  for (const [, command, x, y] of path.matchAll(/([ML]?) *([\d.]+) +([\d.]+)/g)) {
    const point = {x: Math.min(Number(x), width) * scale, y: Math.min(Number(y), height) * scale};
    drawLine(bitmap, command === 'M' ? point : previousPoint, point);
    previousPoint = point;
  }
  return bitmap;
}

function createBitmap(width: number, height: number): Bitmap {
  return {width, height, data: new Uint8ClampedArray(width * height * RGBA_CHANNEL_COUNT)};
}

function drawLine(bitmap: Bitmap, start: Point, end: Point): void {
  const stepCount = Math.max(1, Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)));
  for (let step = 0; step <= stepCount; step++) {
    const x = Math.round(start.x + ((end.x - start.x) * step) / stepCount);
    const y = Math.round(start.y + ((end.y - start.y) * step) / stepCount);
    fillSquare(bitmap, {x, y}, PEN_SIZE);
  }
}

function fillSquare({width, data}: Bitmap, corner: Point, size: number): void {
  for (let y = corner.y; y < corner.y + size; y++) {
    for (let x = corner.x; x < corner.x + size; x++) {
      const alphaIndex = (y * width + x) * RGBA_CHANNEL_COUNT + 3;
      data[alphaIndex] = 255;
    }
  }
}
