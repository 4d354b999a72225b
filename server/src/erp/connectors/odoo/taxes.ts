import {DomainError, isZero, normalizeDecimal, type ExemptionCode} from '@trajin/domain';
import Big from 'big.js';
import type {ExportedLine} from '../connector.ts';
import {readDecimal, readText} from '../values.ts';
import type {OdooClient, OdooRecord} from './odooClient.ts';

export interface OdooTax {
  id: number;
  rate: string;
  isSurcharge: boolean;
  isIncludedInPrice: boolean;
  exemptionCode: ExemptionCode | null;
}

/** Returns the sales VAT and surcharge taxes of the Spanish localization, in Odoo's order of preference. */
export async function readTaxes(client: OdooClient): Promise<OdooTax[]> {
  const records = await client.searchRecords(
    'account.tax',
    [
      ['type_tax_use', '=', 'sale'],
      ['amount_type', '=', 'percent'],
      ['l10n_es_type', 'in', ['sujeto', 'exento', 'recargo']],
    ],
    ['amount', 'sequence', 'price_include', 'l10n_es_type', 'l10n_es_exempt_reason'],
  );
  return records
    .sort((left, right) => Number(left.sequence) - Number(right.sequence))
    .map(record => ({
      id: record.id,
      rate: readDecimal(record.amount, 2),
      isSurcharge: record.l10n_es_type === 'recargo',
      isIncludedInPrice: record.price_include === true,
      exemptionCode:
        record.l10n_es_type === 'exento' ? (readText(record.l10n_es_exempt_reason) as ExemptionCode | null) : null,
    }));
}

/** Returns null unless `product` has exactly one VAT tax. */
export function findProductVat(taxes: OdooTax[], product: OdooRecord): OdooTax | null {
  const vatTaxes = taxes.filter(tax => !tax.isSurcharge && (product.taxes_id as number[]).includes(tax.id));
  return vatTaxes.length === 1 ? vatTaxes[0] : null;
}

export function convertToNetPrice(price: Big.BigSource, vat: Pick<OdooTax, 'rate' | 'isIncludedInPrice'>): string {
  const divisor = vat.isIncludedInPrice ? new Big(vat.rate).div(100).plus(1) : 1;
  return new Big(price).div(divisor).round(4, Big.roundHalfUp).toFixed();
}

/** Odoo has several taxes per rate (goods, services), so the product's own tax is preferred. */
export function selectLineTaxIds(taxes: OdooTax[], line: ExportedLine, product: OdooRecord | undefined): number[] {
  function selectTaxId(rate: string, isSurcharge: boolean, exemptionCode: ExemptionCode | null): number {
    const candidates = taxes.filter(
      tax =>
        tax.rate === normalizeDecimal(rate) &&
        tax.isSurcharge === isSurcharge &&
        tax.exemptionCode === exemptionCode &&
        !tax.isIncludedInPrice,
    );
    if (candidates.length === 0) {
      throw new DomainError('erpTaxMissing', `Odoo has no sales tax with rate ${rate} and exemption ${exemptionCode}`, {
        rate,
      });
    }
    return ((product && findProductVat(candidates, product)) ?? candidates[0]).id;
  }

  const vatId = selectTaxId(line.vatRate, false, line.exemptionCode);
  return isZero(line.surchargeRate) ? [vatId] : [vatId, selectTaxId(line.surchargeRate, true, null)];
}
