// Converts typed text to what the shared schemas expect. Text that is not a number passes through, so that the
// schema reports it instead of the form treating it as empty.
import {parseDecimalInput, roundAmount} from '@trajin/domain';

/** Trims `text`, and returns null if it is blank. */
export function parseText(text: string): string | null {
  return text.trim() || null;
}

/** Accepts `,` or `.` as the decimal separator. */
export function parseDecimal(text: string): string | null {
  return parseDecimalInput(text) ?? parseText(text);
}

/** Pads to two decimals. It never rounds: `1.234` stays as it is, and the schema refuses it. */
export function parseAmount(text: string): string | null {
  const value = parseDecimalInput(text);
  if (value === null) {
    return parseText(text);
  }
  // `1.500` may mean 1500, so its third decimal is kept although it is zero.
  const hasExtraDecimals = /[.,]\d{3}/.test(text);
  return hasExtraDecimals ? text.trim().replace(',', '.') : roundAmount(value);
}

/** For fields that the schema types as a number, such as a count of days. */
export function parseNumber(text: string): number | string | null {
  const value = parseDecimalInput(text);
  return value === null ? parseText(text) : Number(value);
}
