import {encodeBase64} from './encodeBase64.ts';

test.each([0, 1, 6144, 20_000])('encodes %d bytes as Buffer does', byteCount => {
  const bytes = Uint8Array.from({length: byteCount}, (_, index) => index * 7);

  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
});
