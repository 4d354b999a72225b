// Converts an ERP's JSON values. A value that cannot be converted is passed on, so that validation reports its row.
import Big from 'big.js';

const DECIMAL_PATTERN = /^-?\d{1,20}(\.\d{1,20})?(e-\d{1,2})?$/;
const FALSE_TEXTS = ['', '0', 'false', 'n', 'no'];

/** Returns null for blank text and for Odoo's `false`. */
export function readText(value: unknown): string | null {
  const isScalar = typeof value === 'string' || typeof value === 'number';
  return isScalar
    ? String(value)
        .replace(/[\r\0]/g, '')
        .replaceAll('\t', ' ')
        .toWellFormed()
        .trim() || null
    : null;
}

export function readDecimal(value: unknown, decimalCount: number): string {
  const text = readText(value) ?? '';
  return DECIMAL_PATTERN.test(text) ? new Big(text).round(decimalCount, Big.roundHalfUp).toFixed() : text;
}

export function readAmount(value: unknown): string {
  const text = readDecimal(value, 2);
  return DECIMAL_PATTERN.test(text) ? new Big(text).toFixed(2) : text;
}

/** ERPs write "no limit" as an empty value or as zero. */
export function readCreditLimit(value: unknown): string | null {
  const amount = readAmount(value);
  return amount === '' || amount === '0.00' ? null : amount;
}

export function readBoolean(value: unknown): boolean {
  return !FALSE_TEXTS.includes(String(value ?? '').toLowerCase());
}

/** Takes the date of an ISO 8601 date or timestamp. */
export function readDate(value: unknown): string | null {
  return readText(value)?.split(/[T ]/)[0] ?? null;
}

export function joinAddress(streetLines: unknown[], postalCode: unknown, city: unknown): string | null {
  const cityLine = [postalCode, city].map(readText).filter(Boolean).join(' ');
  return readText([...streetLines.map(readText), cityLine].filter(Boolean).join('\n'));
}
