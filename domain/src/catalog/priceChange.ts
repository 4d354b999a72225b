import Big from 'big.js';
import * as v from 'valibot';
import {percentageSchema} from '../schemas/fields.ts';

export const PRICE_DIRECTIONS = ['raise', 'lower'] as const;

export const priceChangeSchema = v.pipe(
  v.object({
    direction: v.picklist(PRICE_DIRECTIONS),
    percentage: v.pipe(percentageSchema, v.regex(/[1-9]/, 'notPositive')),
  }),
  // No later percentage could bring back prices of 0.
  v.forward(
    v.check(({direction, percentage}) => direction === 'raise' || Number(percentage) !== 100, 'wholePriceRemoved'),
    ['percentage'],
  ),
);
export type PriceChange = v.InferOutput<typeof priceChangeSchema>;

/** A price in whole cents stays in whole cents. Any other is rounded to four decimals. */
export function applyPriceChange(price: string, {direction, percentage}: PriceChange): string {
  const oldPrice = new Big(price);
  const difference = oldPrice.times(percentage).times('0.01');
  const newPrice = direction === 'raise' ? oldPrice.plus(difference) : oldPrice.minus(difference);
  const decimalCount = oldPrice.round(2).eq(oldPrice) ? 2 : 4;
  return newPrice.round(decimalCount, Big.roundHalfUp).toFixed();
}
