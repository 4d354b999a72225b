import encodeQr from 'qr';

/** Rows of modules, without a quiet zone. True is dark. */
export type QrMatrix = boolean[][];

/** Uses error correction level M, as AEAT requires. */
export function createQrMatrix(payload: string): QrMatrix {
  // The library refuses a `border` of 0.
  const borderedMatrix = encodeQr(payload, 'raw', {ecc: 'medium', encoding: 'byte', border: 1});
  return borderedMatrix.slice(1, -1).map(modules => modules.slice(1, -1));
}

/** Returns SVG path data with one unit per module, to be stroked 1 unit wide: a line for each run of dark modules. */
export function buildQrPath(matrix: QrMatrix): string {
  return matrix
    .flatMap((modules, row) => {
      const darkRuns = [...modules.map(Number).join('').matchAll(/1+/g)];
      return darkRuns.map(run => `M${run.index} ${row + 0.5}h${run[0].length}`);
    })
    .join('');
}
