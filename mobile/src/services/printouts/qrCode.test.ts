import {createQrMatrix} from './qrCode.ts';

test('uses error correction level M', () => {
  const matrix = createQrMatrix('https://prewww2.aeat.es/wlpl/TIKE-CONT/ValidarQR?nif=B12345674');

  // ISO/IEC 18004 stores the level in the first two modules of row 8. Dark, then light, is M.
  expect(matrix[8].slice(0, 2)).toEqual([true, false]);
});
