// A confirmed line does not store its promotion's terms, so these functions compare shares and only support a warning.
import Big from 'big.js';
import {sumQuantities} from '../decimal.ts';
import {listRemainingLines} from '../documents/remainingLines.ts';
import type {DocumentWithState, DraftLine} from '../schemas/document.ts';

/** Quantities by line ID. */
type LineQuantities = Readonly<Record<string, string>>;

/** True if `line` is free, and `lines` take a larger share of the order's free units than of its paid ones. */
export function deliversExcessFreeGoods(
  line: DraftLine,
  lines: readonly DraftLine[],
  sources: readonly DocumentWithState[],
): boolean {
  const order = sources.find(({document}) => document.type === 'order' && document.id === line.source?.documentId);
  if (!order || !isFreeLine(line)) {
    return false;
  }
  const deliveredQuantities = Object.fromEntries(
    lines.flatMap(({source, qty}) => (source ? [[source.lineId, qty]] : [])),
  );
  return compareFreeShare(line, listRemainingLines(order.document, order.state), deliveredQuantities) > 0;
}

/** True if `line` is free, and the return takes back a smaller share of the free units than of the paid ones. */
export function leavesExcessFreeGoods(
  line: DraftLine,
  remainingLines: readonly DraftLine[],
  returnedQuantities: LineQuantities,
): boolean {
  return isFreeLine(line) && compareFreeShare(line, remainingLines, returnedQuantities) < 0;
}

function isFreeLine(line: DraftLine): boolean {
  return line.priceSource === 'freeGoods';
}

/** Compares the share that `takenQuantities` take of a product's free units with their share of its paid units. */
function compareFreeShare(
  {productId}: DraftLine,
  lines: readonly DraftLine[],
  takenQuantities: LineQuantities,
): number {
  const productLines = lines.filter(line => line.productId === productId);
  const free = sumLines(productLines.filter(isFreeLine), takenQuantities);
  const paid = sumLines(
    productLines.filter(line => !isFreeLine(line)),
    takenQuantities,
  );
  // Cross-multiplied, because `paid.totalQty` can be 0.
  return new Big(free.takenQty).times(paid.totalQty).cmp(new Big(paid.takenQty).times(free.totalQty));
}

function sumLines(lines: readonly DraftLine[], takenQuantities: LineQuantities): {takenQty: string; totalQty: string} {
  return {
    takenQty: sumQuantities(lines.map(line => takenQuantities[line.id] ?? '0')),
    totalQty: sumQuantities(lines.map(line => line.qty)),
  };
}
