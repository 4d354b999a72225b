import {normalizeDecimal} from '../decimal.ts';
import type {Territory} from '../schemas/company.ts';
import type {Customer} from '../schemas/customer.ts';
import type {ExemptionCode} from '../schemas/product.ts';

interface TerritoryTax {
  taxName: 'IVA' | 'IGIC' | 'IPSI';
  /** The rates that forms offer, general rate first. */
  rates: string[];
  timeZone: string;
}

export const TERRITORY_TAXES: Record<Territory, TerritoryTax> = {
  mainland: {taxName: 'IVA', rates: ['21', '10', '4', '0'], timeZone: 'Europe/Madrid'},
  canaryIslands: {taxName: 'IGIC', rates: ['7', '0', '1', '3', '5', '9.5', '15', '20'], timeZone: 'Atlantic/Canary'},
  ceutaMelilla: {
    taxName: 'IPSI',
    rates: ['4', '0', '0.5', '1', '2', '3', '3.5', '5', '6', '7', '8', '9', '10'],
    timeZone: 'Africa/Ceuta',
  },
};

const SURCHARGE_RATES_BY_VAT_RATE: Record<string, string> = {'21': '5.2', '10': '1.4', '4': '0.5'};

/** AEAT restricts the rates of IVA only. */
export function isAllowedTaxRate(vatRate: string, territory: Territory): boolean {
  return territory !== 'mainland' || TERRITORY_TAXES.mainland.rates.includes(normalizeDecimal(vatRate));
}

/** Returns the recargo de equivalencia that goes with `vatRate`, which exists only under IVA. */
export function getSurchargeRate(
  vatRate: string,
  customer: Pick<Customer, 'appliesSurcharge'> | null,
  territory: Territory,
): string {
  const appliesSurcharge = territory === 'mainland' && customer?.appliesSurcharge;
  return appliesSurcharge ? (SURCHARGE_RATES_BY_VAT_RATE[normalizeDecimal(vatRate)] ?? '0') : '0';
}

/** E6 stands for "other exemption". Under IGIC that is E8, and E6 declares a supply within the Zona Especial Canaria. */
export function getDeclaredExemptionCode(exemptionCode: ExemptionCode, territory: Territory): string {
  return territory === 'canaryIslands' && exemptionCode === 'E6' ? 'E8' : exemptionCode;
}
