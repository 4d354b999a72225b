import {
  hasConsumedLines,
  isPositive,
  isRectifyingInvoice,
  isZero,
  listDistinct,
  type DocumentWithState,
  type SalesDocument,
} from '@trajin/domain';
import {getDocumentTitle} from '../../i18n/documentTexts.ts';
import {formatAmount, formatDate} from '../../i18n/format.ts';
import {buildLineTable, buildTaxTable, getTaxName} from './documentTables.ts';
import type {PrintedValue, Printout} from './printout.ts';
import {
  describeCustomer,
  describeIssuer,
  formatIban,
  listTexts,
  listValues,
  type PrintoutContext,
} from './printoutContext.ts';

export interface PrintedDocument extends DocumentWithState {
  /** Absent on anything but an invoice with a VERI*FACTU record. */
  taxQrPayload?: string;
  isDuplicate: boolean;
}

export function buildDocumentPrintout(context: PrintoutContext, printed: PrintedDocument): Printout {
  const {t, config, language} = context;
  const {document, state, taxQrPayload, isDuplicate} = printed;
  const cancelledMark =
    state.status === 'cancelled'
      ? t(document.type === 'order' ? 'marks.cancelledOrder' : 'marks.cancelledInvoice')
      : undefined;
  const hasSignatureBox = document.type === 'deliveryNote' || document.signature !== null;
  return {
    title: getDocumentTitle(document, language),
    reference: document.number,
    marks: listTexts(
      cancelledMark,
      isDuplicate && t('marks.duplicate'),
      document.installationId === null && t('marks.erpCopy'),
      document.environment === 'test' && t('marks.test'),
    ),
    watermark: cancelledMark,
    taxQrPayload,
    logo: config.invoiceLogo,
    issuer: describeIssuer(context, document.issuer),
    recipient: describeCustomer(context, document.recipient),
    facts: listFacts(context, document),
    table: buildLineTable(context, document),
    taxTable: buildTaxTable(context, document),
    totals: [...listTotals(context, document), ...listPaymentTotals(context, printed)],
    notes: listNotes(context, printed),
    signatureBox: hasSignatureBox ? {label: t('receivedBy'), signature: document.signature} : undefined,
    footer: config.invoiceFooter ?? undefined,
  };
}

function listFacts(context: PrintoutContext, document: SalesDocument): PrintedValue[] {
  const {t, language} = context;
  const {date, operationDate, dueDate, deliveryDate, recipient, rectificationReason, returnCondition, type} = document;
  const isDelivery = type === 'order' || type === 'deliveryNote';
  return [
    ...listValues(
      [t('facts.date'), formatDate(date, language)],
      [t('documents:facts.operationDate'), type === 'invoice' && operationDate && formatDate(operationDate, language)],
      [t('documents:facts.dueDate'), dueDate && formatDate(dueDate, language)],
      [t('documents:facts.deliveryDate'), deliveryDate && formatDate(deliveryDate, language)],
      [t('facts.customerCode'), recipient?.code],
      [t('facts.deliveryAddress'), isDelivery && recipient?.deliveryAddress],
    ),
    ...listSourceFacts(context, document),
    ...listValues(
      [t('documents:facts.reason'), rectificationReason && t(`documents:reasons.${rectificationReason}`)],
      [
        t('documents:facts.goods'),
        type === 'returnNote' && returnCondition && t(`documents:conditions.${returnCondition}`),
      ],
    ),
  ];
}

/** A grouped invoice names its sources among its lines instead. */
function listSourceFacts({t}: PrintoutContext, document: SalesDocument): PrintedValue[] {
  if (document.sources.length !== 1) {
    return [];
  }
  const [source] = document.sources;
  const value = t('datedNumber', source);
  if (isRectifyingInvoice(document)) {
    return [{label: t('facts.rectifies'), value}];
  }
  return [
    {label: document.invoiceType === 'F3' ? t('facts.replaces') : t(`common:documentTypes.${source.type}`), value},
  ];
}

function listTotals(context: PrintoutContext, document: SalesDocument): PrintedValue[] {
  const {t, language} = context;
  const {netTotal, vatTotal, surchargeTotal, grossTotal} = document;
  return [
    ...listValues(
      [t('totals.net'), formatAmount(netTotal, language)],
      [getTaxName(context, document), formatAmount(vatTotal, language)],
      [t('totals.surcharge'), !isZero(surchargeTotal) && formatAmount(surchargeTotal, language)],
    ),
    {label: t('common:totals.total'), value: formatAmount(grossTotal, language), isEmphasized: true},
  ];
}

function listPaymentTotals({t, language}: PrintoutContext, {state}: DocumentWithState): PrintedValue[] {
  if (!isPositive(state.paidTotal)) {
    return [];
  }
  const isRectified = state.status === 'confirmed' && hasConsumedLines(state);
  return listValues(
    [t(isRectified ? 'totals.paidOrCredited' : 'totals.paid'), formatAmount(state.paidTotal, language)],
    [t('documents:facts.openAmount'), formatAmount(state.openTotal, language)],
  );
}

function listNotes(context: PrintoutContext, {document, state}: DocumentWithState): string[] {
  const {t} = context;
  const {issuer, taxGroups, type, notes} = document;
  const taxName = getTaxName(context, document);
  // Under IGIC and IPSI the codes refer to other laws, so the text only states the exemption.
  const exemptionTexts = taxGroups.map(
    ({exemptionCode}) =>
      exemptionCode && t(`exemptions.${issuer.territory === 'mainland' ? exemptionCode : 'E6'}`, {taxName}),
  );
  const isPayable = type === 'invoice' && state.isOpen;
  return listTexts(
    ...listDistinct(exemptionTexts),
    isPayable && issuer.iban && t('bankAccount', {iban: formatIban(issuer.iban)}),
    notes,
  );
}
