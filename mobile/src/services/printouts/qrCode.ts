import createQrCode from 'qrcode-generator';

/** Rows of modules, without a quiet zone. True is dark. */
export type QrMatrix = boolean[][];

/** Uses error correction level M, as AEAT requires. `payload` must be ASCII. */
export function createQrMatrix(payload: string): QrMatrix {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(payload);
  qrCode.make();
  const indexes = Array.from({length: qrCode.getModuleCount()}, (_value, index) => index);
  return indexes.map(row => indexes.map(column => qrCode.isDark(row, column)));
}

/** Returns SVG path data with one unit per module. A single path shows no seams between adjacent modules. */
export function buildQrPath(matrix: QrMatrix): string {
  return matrix
    .flatMap((modules, row) => {
      const darkRuns = [...modules.map(Number).join('').matchAll(/1+/g)];
      return darkRuns.map(run => `M${run.index} ${row}h${run[0].length}v1H${run.index}z`);
    })
    .join('');
}
