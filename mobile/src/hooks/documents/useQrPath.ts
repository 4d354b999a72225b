import {useMemo} from 'react';
import {buildQrPath, createQrMatrix} from '../../services/printouts/qrCode.ts';

/** Returns SVG path data in a square of `moduleCount` units. */
export function useQrPath(payload: string): {path: string; moduleCount: number} {
  return useMemo(() => {
    const matrix = createQrMatrix(payload);
    return {path: buildQrPath(matrix), moduleCount: matrix.length};
  }, [payload]);
}
