import {percentageSchema} from '@trajin/domain';
import Big from 'big.js';
import * as v from 'valibot';
import type {ErpPrice} from '../connector.ts';
import type {OdooRecord} from './odooClient.ts';
import {convertToNetPrice, type OdooTax} from './taxes.ts';

export interface BasePrice {
  listPrice: number;
  vat: Pick<OdooTax, 'rate' | 'isIncludedInPrice'>;
}

/** A rule based on the cost or on another list has inputs that are not imported. */
export function canEvaluateRule({compute_price: method, base}: OdooRecord): boolean {
  return method === 'fixed' || ((method === 'percentage' || method === 'formula') && base === 'list_price');
}

export function calculatePrice(rule: OdooRecord, {listPrice, vat}: BasePrice): Pick<ErpPrice, 'price' | 'discountPct'> {
  if (rule.compute_price === 'fixed') {
    return {price: convertToNetPrice(Number(rule.fixed_price), vat), discountPct: '0'};
  }
  if (rule.compute_price === 'formula') {
    return {price: convertToNetPrice(applyFormula(rule, new Big(listPrice)), vat), discountPct: '0'};
  }
  const discountPct = String(rule.percent_price);
  return v.is(percentageSchema, discountPct)
    ? {price: convertToNetPrice(listPrice, vat), discountPct}
    : {price: convertToNetPrice(applyDiscount(new Big(listPrice), rule.percent_price), vat), discountPct: '0'};
}

function applyDiscount(price: Big, discountPct: unknown): Big {
  return price.minus(price.times(Number(discountPct)).div(100));
}

function applyFormula(rule: OdooRecord, listPrice: Big): Big {
  const step = Number(rule.price_round);
  const discountedPrice = applyDiscount(listPrice, rule.price_discount);
  const roundedPrice = step ? discountedPrice.div(step).round(0, Big.roundHalfUp).times(step) : discountedPrice;
  const price = roundedPrice.plus(Number(rule.price_surcharge));
  const minimumPrice = listPrice.plus(Number(rule.price_min_margin));
  const maximumPrice = listPrice.plus(Number(rule.price_max_margin));
  if (rule.price_min_margin && price.lt(minimumPrice)) {
    return minimumPrice;
  }
  return rule.price_max_margin && price.gt(maximumPrice) ? maximumPrice : price;
}
