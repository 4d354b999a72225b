import {PAYMENT_METHODS, subtractQuantities, sumAmounts, type Settlement} from '@trajin/domain';
import {formatAmount, formatDateTime, formatQuantity} from '../../i18n/format.ts';
import type {PrintedTable, Printout} from './printout.ts';
import {describeIssuer, listTexts, listValues, type PrintoutContext} from './printoutContext.ts';

export function buildSettlementPrintout(
  context: PrintoutContext,
  settlement: Settlement,
  sellerName: string,
): Printout {
  const {t, language, company, config} = context;
  const {takings, countedCash, cashDifference} = settlement;
  return {
    title: t('settlement.title'),
    reference: formatDateTime(settlement.at, language, company.timeZone),
    marks: [],
    logo: config.invoiceLogo,
    issuer: describeIssuer(context, company),
    recipient: {label: t('seller'), name: sellerName, details: []},
    facts: listValues(
      [t('settlement.sales'), formatAmount(settlement.salesTotal, language)],
      [t('settlement.paymentCount'), String(settlement.paymentIds.length)],
      [t('settlement.vanUnloaded'), t(settlement.isVanUnloaded ? 'common:yes' : 'common:no')],
    ),
    table: buildStockCountTable(context, settlement),
    totals: [
      ...PAYMENT_METHODS.map(method => ({
        label: t(`common:paymentMethods.${method}`),
        value: formatAmount(takings[method], language),
      })),
      {
        label: t('settlement.takings'),
        value: formatAmount(sumAmounts(Object.values(takings)), language),
        isEmphasized: true,
      },
      {label: t('settlement.countedCash'), value: formatAmount(countedCash, language)},
      {label: t('settlement.cashDifference'), value: formatAmount(cashDifference, language)},
    ],
    notes: listTexts(settlement.note),
    signatureBox: {label: t('settlement.signature'), signature: null},
  };
}

function buildStockCountTable({t, language}: PrintoutContext, {stockCounts}: Settlement): PrintedTable {
  return {
    descriptionTitle: t('settlement.stockCount'),
    figureTitles: [t('settlement.expected'), t('settlement.counted'), t('settlement.difference')],
    rows: stockCounts.map(({description, unit, expectedQty, countedQty}) => ({
      description,
      details: [],
      figures: [expectedQty, countedQty, subtractQuantities(countedQty, expectedQty)].map(
        qty => `${formatQuantity(qty, language)} ${unit}`,
      ),
      figureSummary: t('settlement.countSummary', {expectedQty, countedQty}),
    })),
  };
}
