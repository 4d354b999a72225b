// Each partial rectification is rounded by itself, so a series of them would miss the invoice's amounts by some cents.
import Big from 'big.js';
import {groupByKey} from '../collections.ts';
import {getMaximum, getMinimum, isZero, negateAmount, sumAmounts, sumQuantities} from '../decimal.ts';
import type {DocumentLine, DraftLine, SalesDocument, TaxGroup} from '../schemas/document.ts';
import {calculateLineNet, calculateTaxGroups, getTaxGroupKey, sumTaxGroups, type DocumentAmounts} from './totals.ts';

/** How far an amount can be from its calculated value. AEAT tolerates 10.00. */
const MAX_ROUNDING_DIFFERENCE = '1.00';

/**
 * Returns the amounts of a rectification of `invoice` with the negative `lines`. No amount exceeds what
 * `earlierRectifications` have left, and the last rectification of a line or a tax rate takes exactly what is left.
 */
export function calculateRectificationAmounts(
  lines: readonly DraftLine[],
  invoice: SalesDocument,
  earlierRectifications: readonly SalesDocument[],
): DocumentAmounts {
  const history = [invoice, ...earlierRectifications];
  const historyLines = history.flatMap(document => document.lines);
  const getInvoiceLineId = (line: DraftLine): string =>
    line.source?.documentId === invoice.id ? line.source.lineId : line.id;
  const historyLinesById = groupByKey(historyLines, getInvoiceLineId);
  const historyGroupsByKey = groupByKey(
    history.flatMap(document => document.taxGroups),
    getTaxGroupKey,
  );
  const allLinesByKey = groupByKey([...historyLines, ...lines], getTaxGroupKey);

  function adjustLine(line: DraftLine): DocumentLine {
    const earlierLines = historyLinesById.get(getInvoiceLineId(line)) ?? [];
    const earlierAmounts = earlierLines.map(({lineNet}) => lineNet);
    const isLast = hasNoRemainingQty([...earlierLines, line]);
    return {...line, lineNet: adjustAmount(calculateLineNet(line), earlierAmounts, isLast)};
  }

  function adjustTax(group: TaxGroup, field: 'vatAmount' | 'surchargeAmount'): string {
    const key = getTaxGroupKey(group);
    const earlierAmounts = (historyGroupsByKey.get(key) ?? []).map(earlierGroup => earlierGroup[field]);
    return adjustAmount(group[field], earlierAmounts, hasNoRemainingQty(allLinesByKey.get(key)!));
  }

  const adjustedLines = lines.map(adjustLine);
  const taxGroups = calculateTaxGroups(adjustedLines, line => line.lineNet).map(group => ({
    ...group,
    vatAmount: adjustTax(group, 'vatAmount'),
    surchargeAmount: adjustTax(group, 'surchargeAmount'),
  }));
  return {...sumTaxGroups(taxGroups), lines: adjustedLines};
}

/** Recalculates `rectification` without its history, keeping each amount that differs only by a rounding difference. */
export function recalculateRectificationAmounts(rectification: SalesDocument): DocumentAmounts {
  const lines = rectification.lines.map(line => ({
    ...line,
    lineNet: limitAdjustment(calculateLineNet(line), line.lineNet),
  }));
  const taxGroups = calculateTaxGroups(lines, line => line.lineNet).map((group, index) => {
    const {vatAmount, surchargeAmount} = rectification.taxGroups.at(index) ?? group;
    return {
      ...group,
      vatAmount: limitAdjustment(group.vatAmount, vatAmount),
      surchargeAmount: limitAdjustment(group.surchargeAmount, surchargeAmount),
    };
  });
  return {...sumTaxGroups(taxGroups), lines};
}

function hasNoRemainingQty(lines: readonly DraftLine[]): boolean {
  return isZero(sumQuantities(lines.map(line => line.qty)));
}

/** `earlierAmounts` are the invoice's positive amount and the negative amounts of its rectifications. */
function adjustAmount(calculatedAmount: string, earlierAmounts: readonly string[], isLast: boolean): string {
  const closingAmount = getMinimum(negateAmount(sumAmounts(earlierAmounts)), '0.00');
  return limitAdjustment(calculatedAmount, isLast ? closingAmount : getMaximum(calculatedAmount, closingAmount));
}

function limitAdjustment(calculatedAmount: string, adjustedAmount: string): string {
  const difference = new Big(adjustedAmount).minus(calculatedAmount).abs();
  return difference.lte(MAX_ROUNDING_DIFFERENCE) ? adjustedAmount : calculatedAmount;
}
