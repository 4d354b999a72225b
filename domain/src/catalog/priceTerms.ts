import Big from 'big.js';
import * as v from 'valibot';
import {compareDecimals} from '../decimal.ts';
import {createId} from '../ids.ts';
import {PRICE_LIST_ITEM_DEFAULTS, priceListItemSchema, type PriceListItem} from '../schemas/priceList.ts';
import type {Product} from '../schemas/product.ts';

/** What an admin enters for one item of a price list. */
export const priceTermsSchema = v.pipe(
  v.pick(priceListItemSchema, ['price', 'discountPct', 'minQty', 'validFrom', 'validTo', 'buyQty', 'freeQty']),
  v.forward(
    v.check(
      ({validFrom, validTo}) => validFrom === null || validTo === null || validFrom <= validTo,
      'validityReversed',
    ),
    ['validTo'],
  ),
  v.forward(
    v.check(({buyQty, freeQty}) => buyQty !== null || freeQty === null, 'required'),
    ['buyQty'],
  ),
  v.forward(
    v.check(({buyQty, freeQty}) => freeQty !== null || buyQty === null, 'required'),
    ['freeQty'],
  ),
);
export type PriceTerms = v.InferOutput<typeof priceTermsSchema>;

export function createBasePriceItem(priceListId: string, product: Product): Omit<PriceListItem, 'updatedAt'> {
  return {...PRICE_LIST_ITEM_DEFAULTS, id: createId(), priceListId, productId: product.id, price: product.basePrice};
}

/** True if both apply from the same quantity on the same dates. */
export function isSameTier(left: PriceTerms, right: PriceTerms): boolean {
  return (
    compareDecimals(left.minQty, right.minQty) === 0 &&
    left.validFrom === right.validFrom &&
    left.validTo === right.validTo
  );
}

/** Null for a price without validity dates. */
export function getValidityStatus(
  {validFrom, validTo}: PriceTerms,
  date: string,
): 'scheduled' | 'current' | 'expired' | null {
  if (validFrom === null && validTo === null) {
    return null;
  }
  if (validFrom !== null && date < validFrom) {
    return 'scheduled';
  }
  return validTo !== null && date > validTo ? 'expired' : 'current';
}

/** For display only: a line applies its discount to the whole quantity before it rounds. */
export function calculateDiscountedPrice({price, discountPct}: PriceTerms): string {
  return calculateNetPrice(price, discountPct).round(4, Big.roundHalfUp).toFixed();
}

/** Returns `unitPrice` less `discountPct`, unrounded. */
export function calculateNetPrice(unitPrice: string, discountPct: string): Big {
  return new Big(100).minus(discountPct).times(unitPrice).div(100);
}
