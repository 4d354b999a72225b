import Big from 'big.js';

const ZERO = new Big(0);

/** Rounds half away from zero to two decimals. Never returns `-0.00`. */
export function roundAmount(value: Big.BigSource): string {
  return new Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

function sumDecimals(values: readonly string[]): Big {
  return values.reduce((sum, value) => sum.plus(value), ZERO);
}

export function sumAmounts(amounts: readonly string[]): string {
  return roundAmount(sumDecimals(amounts));
}

export function subtractAmounts(minuend: string, subtrahend: string): string {
  return roundAmount(new Big(minuend).minus(subtrahend));
}

export function negateAmount(amount: string): string {
  return subtractAmounts('0', amount);
}

export function sumQuantities(quantities: readonly string[]): string {
  return sumDecimals(quantities).toFixed();
}

export function subtractQuantities(minuend: string, subtrahend: string): string {
  return new Big(minuend).minus(subtrahend).toFixed();
}

export function negateQuantity(qty: string): string {
  return new Big(qty).neg().toFixed();
}

/** Removes trailing zeros: `21.00` becomes `21`. */
export function normalizeDecimal(value: string): string {
  return new Big(value).toFixed();
}

export function compareDecimals(left: string, right: string): number {
  return new Big(left).cmp(right);
}

export function getMinimum(left: string, right: string): string {
  return compareDecimals(left, right) <= 0 ? left : right;
}

export function getMaximum(left: string, right: string): string {
  return compareDecimals(left, right) >= 0 ? left : right;
}

export function isPositive(value: string): boolean {
  return new Big(value).gt(ZERO);
}

export function isNegative(value: string): boolean {
  return new Big(value).lt(ZERO);
}

export function isZero(value: string): boolean {
  return new Big(value).eq(ZERO);
}

/** Reads a typed number with `,` or `.` as its decimal separator and no grouping. Returns null for other text. */
export function parseDecimalInput(text: string): string | null {
  const candidate = text.trim().replace(',', '.');
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(candidate) ? normalizeDecimal(candidate) : null;
}
