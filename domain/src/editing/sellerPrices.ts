import Big from 'big.js';
import {calculateNetPrice} from '../catalog/priceTerms.ts';
import {compareDecimals, getMaximum} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import type {AccessContext} from '../permissions/masterData.ts';
import type {Catalog} from '../pricing/repriceLines.ts';
import {selectPrice} from '../pricing/selectPrice.ts';
import type {DocumentWithState, DraftLine} from '../schemas/document.ts';
import {getProductQty} from './editLines.ts';
import {findSourceLine, getMaximumQty} from './sourceLines.ts';

export type LinePricing = Pick<DraftLine, 'unitPrice' | 'discountPct' | 'priceSource'>;

export interface EditingContext extends Catalog {
  sources: readonly DocumentWithState[];
}

/** Returns the price that `line`, one of `lines`, has unless the user types another. A free-text line has none: 0. */
export function getDefaultPricing(line: DraftLine, lines: readonly DraftLine[], context: EditingContext): LinePricing {
  const sourceLine = findSourceLine(line, context.sources);
  if (sourceLine) {
    return sourceLine;
  }
  const pricedProduct = line.productId === null ? undefined : context.products.get(line.productId);
  if (!pricedProduct) {
    return {unitPrice: '0', discountPct: '0', priceSource: 'manual'};
  }
  return selectPrice({...pricedProduct, qty: getProductQty(lines, pricedProduct.product.id), date: context.date});
}

/** Marks the price of `line` as typed, unless it equals `defaultPricing`. */
export function resolvePriceSource(line: DraftLine, defaultPricing: LinePricing): DraftLine {
  const isDefault =
    compareDecimals(line.unitPrice, defaultPricing.unitPrice) === 0 &&
    compareDecimals(line.discountPct, defaultPricing.discountPct) === 0;
  return {...line, priceSource: isDefault ? defaultPricing.priceSource : 'manual'};
}

export function canChangePrices({user, config}: AccessContext): boolean {
  return user.role === 'admin' || config.sellersCanChangePrices;
}

export function getMaximumDiscountPct({user, config}: AccessContext): string {
  return user.role === 'admin' ? '100' : config.maxSellerDiscountPct;
}

/** A lowered unit price counts as a discount. A larger discount that the price list or the source grants is allowed. */
export function assertPricingAllowed(access: AccessContext, line: DraftLine, defaultPricing: LinePricing): void {
  const {description, unitPrice, discountPct} = line;
  if (!canChangePrices(access) && compareDecimals(unitPrice, defaultPricing.unitPrice) !== 0) {
    throw new DomainError('priceChangeForbidden', `unitPrice must be ${defaultPricing.unitPrice}, got ${unitPrice}`, {
      field: 'unitPrice',
      description,
    });
  }
  const limit = getMaximum(getMaximumDiscountPct(access), defaultPricing.discountPct);
  if (compareDecimals(discountPct, limit) > 0) {
    throw new DomainError('discountAboveLimit', `discountPct must be at most ${limit}, got ${discountPct}`, {
      field: 'discountPct',
      description,
      limit,
    });
  }
  const netPrice = calculateNetPrice(unitPrice, discountPct);
  const minimumPrice = calculateNetPrice(defaultPricing.unitPrice, limit);
  if (netPrice.lt(minimumPrice)) {
    throw new DomainError('priceBelowLimit', `net unit price must be at least ${minimumPrice}, got ${netPrice}`, {
      field: 'unitPrice',
      description,
      limit: minimumPrice.round(4, Big.roundUp).toFixed(),
    });
  }
}

/** Checks every typed price, and that no line takes more free goods than its source has left. */
export function assertPricesAllowed(access: AccessContext, lines: readonly DraftLine[], context: EditingContext): void {
  for (const line of lines) {
    if (line.priceSource === 'manual') {
      assertPricingAllowed(access, line, getDefaultPricing(line, lines, context));
    }
    const isFree = findSourceLine(line, context.sources)?.priceSource === 'freeGoods';
    const limit = isFree ? getMaximumQty(line, context.sources) : null;
    if (limit !== null && compareDecimals(line.qty, limit) > 0) {
      throw new DomainError('tooManyFreeGoods', `qty of free goods must be at most ${limit}, got ${line.qty}`, {
        description: line.description,
        limit,
      });
    }
  }
}
