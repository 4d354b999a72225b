// Import this module dynamically: it is needed only when a logo is chosen.
import {DomainError} from '@trajin/domain';
import UPNG from 'upng-js';

// The logo's box on the page at about 300 dpi.
const MAX_WIDTH = 600;
const MAX_HEIGHT = 184;
const MAX_SOURCE_PIXEL_COUNT = 3000 * 3000;
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;
const PALETTE_SIZE = 256;
const MAX_CHANNEL_VALUE = 255;

interface RgbaImage {
  width: number;
  height: number;
  pixels: Uint8Array<ArrayBuffer>;
}

/**
 * Returns the PNG over white and no larger than it is printed. A PDF embeds such an image as it is, whereas one with
 * transparency is decoded and compressed again for every PDF. Throws DomainError `invalidLogo` if it is unreadable.
 */
export function flattenPng(base64: string): string {
  const source = decodePng(Uint8Array.from(atob(base64), character => character.charCodeAt(0)));
  const {pixels, width, height} = shrinkOverWhite(source);
  const png = new Uint8Array(UPNG.encode([pixels.buffer], width, height, PALETTE_SIZE));
  return btoa(Array.from(png, byte => String.fromCharCode(byte)).join(''));
}

function decodePng({buffer}: Uint8Array<ArrayBuffer>): RgbaImage {
  try {
    const header = new DataView(buffer);
    const [width, height] = [header.getUint32(WIDTH_OFFSET), header.getUint32(HEIGHT_OFFSET)];
    if (width * height === 0 || width * height > MAX_SOURCE_PIXEL_COUNT) {
      throw new RangeError(`the pixel count must be in [1, ${MAX_SOURCE_PIXEL_COUNT}], got ${width} x ${height}`);
    }
    return {width, height, pixels: new Uint8Array(UPNG.toRGBA8(UPNG.decode(buffer))[0])};
  } catch (error) {
    throw new DomainError('invalidLogo', `cannot decode the PNG: ${String(error)}`);
  }
}

/** Each output pixel is the average of a square of source pixels. */
function shrinkOverWhite(source: RgbaImage): RgbaImage {
  const factor = Math.ceil(Math.max(source.width / MAX_WIDTH, source.height / MAX_HEIGHT));
  const width = Math.ceil(source.width / factor);
  const height = Math.ceil(source.height / factor);
  const channels = new Float32Array(width * height * 4).fill(MAX_CHANNEL_VALUE);
  for (let y = 0; y < source.height; y++) {
    for (let x = 0; x < source.width; x++) {
      const sourceIndex = (y * source.width + x) * 4;
      const index = (Math.floor(y / factor) * width + Math.floor(x / factor)) * 4;
      const weight = source.pixels[sourceIndex + 3] / MAX_CHANNEL_VALUE / factor ** 2;
      for (let channel = 0; channel < 3; channel++) {
        channels[index + channel] -= weight * (MAX_CHANNEL_VALUE - source.pixels[sourceIndex + channel]);
      }
    }
  }
  return {width, height, pixels: Uint8Array.from(channels, Math.round)};
}
