import {getSurchargeRate} from '../documents/taxes.ts';
import {createId} from '../ids.ts';
import type {Territory} from '../schemas/company.ts';
import type {Customer} from '../schemas/customer.ts';
import type {DraftLine} from '../schemas/document.ts';
import type {PriceListItem} from '../schemas/priceList.ts';
import type {Product} from '../schemas/product.ts';
import {selectPrice} from './selectPrice.ts';

export interface TaxContext {
  customer: Pick<Customer, 'appliesSurcharge'> | null;
  territory: Territory;
}

export interface PricingContext extends TaxContext {
  priceListItems: readonly PriceListItem[];
  date: string;
}

export function getLineTaxes(
  {vatRate, exemptionCode}: Pick<Product, 'vatRate' | 'exemptionCode'>,
  {customer, territory}: TaxContext,
): Pick<DraftLine, 'vatRate' | 'surchargeRate' | 'exemptionCode'> {
  const appliedRate = exemptionCode === null ? vatRate : '0';
  return {vatRate: appliedRate, surchargeRate: getSurchargeRate(appliedRate, customer, territory), exemptionCode};
}

/** Returns a line for `qty` base units of `product`, with the customer's price and taxes. */
export function createProductLine(product: Product, qty: string, context: PricingContext): DraftLine {
  const {unitPrice, discountPct, priceSource} = selectPrice({...context, product, qty});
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
    ...getLineTaxes(product, context),
    lotNumber: null,
    source: null,
  };
}
