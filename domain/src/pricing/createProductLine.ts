import {getSurchargeRate} from '../documents/taxes.ts';
import {createId} from '../ids.ts';
import type {Territory} from '../schemas/company.ts';
import type {Customer} from '../schemas/customer.ts';
import type {DraftLine} from '../schemas/document.ts';
import type {PriceListItem} from '../schemas/priceList.ts';
import type {Product} from '../schemas/product.ts';
import {selectPrice} from './selectPrice.ts';

export interface PricingContext {
  customer: Pick<Customer, 'appliesSurcharge'> | null;
  priceListItems: readonly PriceListItem[];
  territory: Territory;
  date: string;
}

/** Returns a line for `qty` base units of `product`, with the customer's price and taxes. */
export function createProductLine(product: Product, qty: string, context: PricingContext): DraftLine {
  const {unitPrice, discountPct, priceSource} = selectPrice({...context, product, qty});
  const vatRate = product.exemptionCode === null ? product.vatRate : '0';
  return {
    id: createId(),
    productId: product.id,
    sku: product.sku,
    description: product.name,
    unit: product.unit,
    packSize: product.packSize,
    tracksStock: product.tracksStock,
    qty,
    unitPrice,
    discountPct,
    priceSource,
    vatRate,
    surchargeRate: getSurchargeRate(vatRate, context.customer, context.territory),
    exemptionCode: product.exemptionCode,
    lotNumber: null,
    source: null,
  };
}
