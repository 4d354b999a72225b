/** A multiple of 3, so that only the last chunk is padded, and far below the limit on a call's arguments. */
const BYTES_PER_CHUNK = 3 * 2048;

/** Hermes has neither Buffer nor Uint8Array.prototype.toBase64. */
export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    // A spread would iterate over the bytes one by one.
    chunks.push(btoa(Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + BYTES_PER_CHUNK))));
  }
  return chunks.join('');
}
