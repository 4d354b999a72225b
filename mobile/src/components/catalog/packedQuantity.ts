import {
  combinePacks,
  nonNegativeQuantitySchema,
  parseDecimalInput,
  splitIntoPacks,
  type Language,
} from '@trajin/domain';
import * as v from 'valibot';
import {formatDecimalInput} from '../../i18n/format.ts';
import {parseDecimal} from '../forms/parseText.ts';

/** The typed text of a quantity. */
export interface QuantityValues {
  packCount: string;
  /** For a product with a pack size, the units besides the boxes. */
  qty: string;
}

export function formatQuantityValues(qty: string, packSize: string | null, language: Language): QuantityValues {
  const {packCount, looseQty} = packSize === null ? {packCount: '0', looseQty: qty} : splitIntoPacks(qty, packSize);
  return {packCount, qty: formatDecimalInput(looseQty, language)};
}

/** Text that is not a number passes through, for the schema to report. */
export function parseBaseQty(values: QuantityValues, packSize: string | null): string | null {
  if (packSize === null) {
    return parseDecimal(values.qty);
  }
  const looseQty = parseDecimal(values.qty) ?? '0';
  const packCount = parseDecimalInput(values.packCount) ?? '0';
  return v.is(nonNegativeQuantitySchema, looseQty) ? combinePacks({packCount, looseQty}, packSize) : looseQty;
}
