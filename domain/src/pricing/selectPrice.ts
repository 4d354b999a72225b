import Big from 'big.js';
import {compareDecimals, isPositive} from '../decimal.ts';
import type {PriceSource} from '../schemas/document.ts';
import type {PriceListItem} from '../schemas/priceList.ts';
import type {Product} from '../schemas/product.ts';

export interface PriceQuery {
  product: Pick<Product, 'id' | 'basePrice'>;
  /** Items of the customer's price list; those of other products are ignored. */
  priceListItems: readonly PriceListItem[];
  qty: string;
  date: string;
}

export interface PriceSelection {
  unitPrice: string;
  discountPct: string;
  priceSource: PriceSource;
  /** Free units that `qty` earns. */
  freeQty: string;
  /** The item that explains the price; null for the base price. */
  priceListItem: PriceListItem | null;
}

/**
 * Selects the highest quantity tier that `qty` reaches in the customer's list, or else the base price.
 * An item with validity dates is a promotion; it replaces the standing tier unless that tier costs less.
 */
export function selectPrice({product, priceListItems, qty, date}: PriceQuery): PriceSelection {
  const applicableItems = priceListItems
    .filter(item => item.productId === product.id && isApplicable(item, qty, date))
    .sort((left, right) => compareDecimals(right.minQty, left.minQty) || compareNetPrices(left, right));
  const promotion = applicableItems.find(hasValidityDates);
  const standingItem = applicableItems.find(item => !hasValidityDates(item));
  const [item] = [promotion, standingItem].filter(candidate => candidate !== undefined).sort(compareNetPrices);
  if (!item) {
    return {
      unitPrice: product.basePrice,
      discountPct: '0',
      priceSource: 'basePrice',
      freeQty: '0',
      priceListItem: null,
    };
  }
  return {
    unitPrice: item.price,
    discountPct: item.discountPct,
    priceSource: getPriceSource(item),
    freeQty: calculateFreeQty(item, qty),
    priceListItem: item,
  };
}

function isApplicable(item: PriceListItem, qty: string, date: string): boolean {
  const isValidOnDate = (item.validFrom ?? date) <= date && date <= (item.validTo ?? date);
  return !item.deleted && isValidOnDate && compareDecimals(item.minQty, qty) <= 0;
}

function hasValidityDates(item: PriceListItem): boolean {
  return item.validFrom !== null || item.validTo !== null;
}

function compareNetPrices(left: PriceListItem, right: PriceListItem): number {
  const [leftPrice, rightPrice] = [left, right].map(item => new Big(100).minus(item.discountPct).times(item.price));
  return leftPrice.cmp(rightPrice);
}

function getPriceSource(item: PriceListItem): PriceSource {
  if (hasValidityDates(item)) {
    return 'promotion';
  }
  return isPositive(item.minQty) ? 'quantityTier' : 'priceList';
}

function calculateFreeQty({buyQty, freeQty}: PriceListItem, qty: string): string {
  if (buyQty === null || freeQty === null) {
    return '0';
  }
  return new Big(qty).div(buyQty).round(0, Big.roundDown).times(freeQty).toFixed();
}
