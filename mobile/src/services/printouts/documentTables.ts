import {indexById, isZero, TERRITORY_TAXES, type DocumentLine, type SalesDocument, type TaxGroup} from '@trajin/domain';
import {listLineNotes} from '../../i18n/documentTexts.ts';
import {formatAmount, formatPercentage, formatQuantity, formatUnitPrice} from '../../i18n/format.ts';
import type {PrintedRow, PrintedTable} from './printout.ts';
import {listTexts, type PrintoutContext} from './printoutContext.ts';

export function getTaxName({t}: PrintoutContext, {issuer}: SalesDocument): string {
  return t(`common:taxNames.${TERRITORY_TAXES[issuer.territory].taxName}`);
}

export function buildLineTable(context: PrintoutContext, document: SalesDocument): PrintedTable {
  const {t, language} = context;
  const taxName = getTaxName(context, document);
  const hasDiscounts = document.lines.some(line => !isZero(line.discountPct));
  const headings = listSourceHeadings(context, document);

  function buildRow(line: DocumentLine, index: number): PrintedRow {
    const quantity = `${formatQuantity(line.qty, language)} ${line.unit}`;
    const unitPrice = formatUnitPrice(line.unitPrice, language);
    const discount = isZero(line.discountPct) ? '' : formatPercentage(line.discountPct, language);
    const taxRate = formatTaxRate(context, line);
    return {
      heading: headings[index],
      description: line.description,
      details: listTexts(line.sku, ...listLineNotes(line, language)),
      figures: [
        quantity,
        unitPrice,
        ...(hasDiscounts ? [discount] : []),
        taxRate,
        formatAmount(line.lineNet, language),
      ],
      figureSummary: listTexts(
        `${quantity} x ${unitPrice}`,
        discount && `-${discount}`,
        document.taxGroups.length > 1 && (line.exemptionCode ? taxRate : `${taxName} ${taxRate}`),
      ).join(' '),
    };
  }

  return {
    descriptionTitle: t('columns.description'),
    figureTitles: listTexts(
      t('columns.quantity'),
      t('columns.unitPrice'),
      hasDiscounts && t('columns.discount'),
      taxName,
      t('columns.amount'),
    ),
    rows: document.lines.map(buildRow),
  };
}

/** On a grouped invoice, names the delivery note at the index of its first line. */
function listSourceHeadings({t}: PrintoutContext, {lines, sources}: SalesDocument): (string | undefined)[] {
  if (sources.length < 2) {
    return [];
  }
  const sourcesById = indexById(sources);
  const lineSources = lines.map(line => line.source && sourcesById.get(line.source.documentId));
  return lineSources.map((source, index) =>
    source && source !== lineSources[index - 1]
      ? `${t(`common:documentTypes.${source.type}`)} ${t('datedNumber', source)}`
      : undefined,
  );
}

export function buildTaxTable(context: PrintoutContext, document: SalesDocument): PrintedTable {
  const {t, language} = context;
  const taxName = getTaxName(context, document);

  function buildRow(description: string, {netAmount}: TaxGroup, taxAmount: string): PrintedRow {
    const base = formatAmount(netAmount, language);
    return {
      description,
      details: [],
      figures: [base, formatAmount(taxAmount, language)],
      figureSummary: t('onBase', {base}),
    };
  }

  const taxRows = document.taxGroups.map(group =>
    buildRow(group.exemptionCode ? t('exempt') : `${taxName} ${formatTaxRate(context, group)}`, group, group.vatAmount),
  );
  const surchargeRows = document.taxGroups
    .filter(group => !isZero(group.surchargeRate))
    .map(group => buildRow(t('surchargeAtRate', {rate: group.surchargeRate}), group, group.surchargeAmount));
  return {
    descriptionTitle: t('columns.tax'),
    figureTitles: [t('columns.taxBase'), t('columns.taxAmount')],
    rows: [...taxRows, ...surchargeRows],
  };
}

function formatTaxRate({t, language}: PrintoutContext, taxes: Pick<TaxGroup, 'vatRate' | 'exemptionCode'>): string {
  return taxes.exemptionCode ? t('exempt') : formatPercentage(taxes.vatRate, language);
}
