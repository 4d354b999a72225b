import Big from 'big.js';
import {groupByKey} from '../collections.ts';
import {compareDecimals, normalizeDecimal, roundAmount, sumAmounts} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import type {DocumentLine, DraftLine, TaxGroup} from '../schemas/document.ts';
import type {ExemptionCode} from '../schemas/product.ts';

const ONE_PERCENT = new Big('0.01');
const ONE_HUNDRED = new Big(100);

interface LineTaxes {
  vatRate: string;
  surchargeRate?: string | null;
  exemptionCode?: ExemptionCode | null;
}

interface LinePrice {
  qty: string;
  unitPrice: string;
  discountPct: string;
}

export interface DocumentTotals {
  netTotal: string;
  vatTotal: string;
  surchargeTotal: string;
  grossTotal: string;
  taxGroups: TaxGroup[];
}

export interface DocumentAmounts extends DocumentTotals {
  lines: DocumentLine[];
}

export function calculateLineNet({qty, unitPrice, discountPct}: LinePrice): string {
  const chargedPct = ONE_HUNDRED.minus(discountPct);
  if (chargedPct.lt(0) || chargedPct.gt(ONE_HUNDRED)) {
    throw new DomainError('invalidDiscount', `discountPct must be in [0, 100], got ${discountPct}`);
  }
  return roundAmount(chargedPct.times(ONE_PERCENT).times(qty).times(unitPrice));
}

/** Rounds each line, then the VAT and the surcharge of each rate group. */
export function calculateDocumentTotals(lines: readonly (LinePrice & LineTaxes)[]): DocumentTotals {
  return sumTaxGroups(calculateTaxGroups(lines, calculateLineNet));
}

export function calculateDocumentAmounts(lines: readonly DraftLine[]): DocumentAmounts {
  const netLines = lines.map(line => ({...line, lineNet: calculateLineNet(line)}));
  return {...sumTaxGroups(calculateTaxGroups(netLines, line => line.lineNet)), lines: netLines};
}

export function calculateTaxGroups<Line extends LineTaxes>(
  lines: readonly Line[],
  getLineNet: (line: Line) => string,
): TaxGroup[] {
  return [...groupByKey(lines, getTaxGroupKey).values()]
    .map(groupLines => createTaxGroup(groupLines[0], sumAmounts(groupLines.map(getLineNet))))
    .sort((left, right) => compareDecimals(right.vatRate, left.vatRate));
}

export function sumTaxGroups(taxGroups: TaxGroup[]): DocumentTotals {
  const netTotal = sumAmounts(taxGroups.map(group => group.netAmount));
  const vatTotal = sumAmounts(taxGroups.map(group => group.vatAmount));
  const surchargeTotal = sumAmounts(taxGroups.map(group => group.surchargeAmount));
  return {netTotal, vatTotal, surchargeTotal, grossTotal: sumAmounts([netTotal, vatTotal, surchargeTotal]), taxGroups};
}

export function getTaxGroupKey(line: LineTaxes): string {
  return [normalizeDecimal(line.vatRate), normalizeDecimal(line.surchargeRate ?? '0'), line.exemptionCode].join();
}

function createTaxGroup(taxes: LineTaxes, netAmount: string): TaxGroup {
  const vatRate = normalizeDecimal(taxes.vatRate);
  const surchargeRate = normalizeDecimal(taxes.surchargeRate ?? '0');
  return {
    vatRate,
    surchargeRate,
    exemptionCode: taxes.exemptionCode ?? null,
    netAmount,
    vatAmount: roundAmount(ONE_PERCENT.times(vatRate).times(netAmount)),
    surchargeAmount: roundAmount(ONE_PERCENT.times(surchargeRate).times(netAmount)),
  };
}
