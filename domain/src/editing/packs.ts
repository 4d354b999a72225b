import Big from 'big.js';

export interface PackedQuantity {
  packCount: string;
  /** Base units that do not fill a box. */
  looseQty: string;
}

/** Splits base units into whole boxes and the rest. Both parts have the sign of `qty`. */
export function splitIntoPacks(qty: string, packSize: string): PackedQuantity {
  const packCount = new Big(qty).div(packSize).round(0, Big.roundDown);
  return {packCount: packCount.toFixed(), looseQty: new Big(qty).minus(packCount.times(packSize)).toFixed()};
}

export function combinePacks({packCount, looseQty}: PackedQuantity, packSize: string): string {
  return new Big(packCount).times(packSize).plus(looseQty).toFixed();
}
