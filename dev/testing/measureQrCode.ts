import jsQR from 'jsqr';

export interface RgbaImage {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** Lengths are in millimetres, and positions count from the top left corner of the image. */
export interface MeasuredQrCode {
  payload: string;
  size: number;
  centerX: number;
  top: number;
  /** The distance from the symbol to the nearest other ink, or Infinity if there is none. */
  quietZone: number;
}

const INK_THRESHOLD = 200;
// The detected corners can be off by this much, which would count the symbol's own edge as other ink.
const EDGE_TOLERANCE_PIXELS = 3;

export function measureQrCode(image: RgbaImage, pixelsPerMm: number): MeasuredQrCode | null {
  const qrCode = jsQR(image.data, image.width, image.height, {inversionAttempts: 'dontInvert'});
  if (!qrCode) {
    return null;
  }
  const {topLeftCorner: start, bottomRightCorner: end} = qrCode.location;
  let quietZone = Infinity;
  for (let index = 0; index < image.width * image.height; index++) {
    if (image.data[index * 4] < INK_THRESHOLD) {
      const [x, y] = [index % image.width, Math.floor(index / image.width)];
      const distance = Math.max(start.x - x, x - end.x, start.y - y, y - end.y);
      quietZone = distance > EDGE_TOLERANCE_PIXELS ? Math.min(quietZone, distance) : quietZone;
    }
  }
  return {
    payload: qrCode.data,
    size: (end.x - start.x) / pixelsPerMm,
    centerX: (start.x + end.x) / 2 / pixelsPerMm,
    top: start.y / pixelsPerMm,
    quietZone: quietZone / pixelsPerMm,
  };
}
