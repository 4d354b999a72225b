import {isPositive, subtractAmounts, sumAllocations, sumAmounts, type Customer, type Payment} from '@trajin/domain';
import {formatAmount, formatDateTime} from '../../i18n/format.ts';
import type {PrintedValue, Printout} from './printout.ts';
import {describeCustomer, describeIssuer, listTexts, listValues, type PrintoutContext} from './printoutContext.ts';

interface PrintedPayment {
  payment: Payment;
  customer: Customer | null;
  sellerName: string | null;
  isReversed: boolean;
}

export function buildPaymentPrintout(
  context: PrintoutContext,
  {payment, customer, sellerName, isReversed}: PrintedPayment,
): Printout {
  const {t, language, company, config} = context;
  const reversedMark = isReversed ? t('marks.reversedPayment') : undefined;
  return {
    title: t(`payment.titles.${payment.kind}`),
    reference: formatDateTime(payment.at, language, company.timeZone),
    marks: listTexts(reversedMark),
    watermark: reversedMark,
    logo: config.invoiceLogo,
    issuer: describeIssuer(context, company),
    recipient: describeCustomer(context, customer),
    facts: listValues(
      [t('facts.customerCode'), customer?.code],
      [t('payment.method'), payment.method && t(`common:paymentMethods.${payment.method}`)],
      [t('seller'), sellerName],
    ),
    table: {
      descriptionTitle: t('common:documentTypes.invoice'),
      figureTitles: [t('columns.amount')],
      rows: payment.allocations.map(({invoiceNumber, amount}) => ({
        description: invoiceNumber,
        details: [],
        figures: [formatAmount(amount, language)],
        figureSummary: '',
      })),
    },
    totals: listTotals(context, payment),
    notes: listTexts(payment.note),
  };
}

function listTotals(
  {t, language}: PrintoutContext,
  {kind, amount, changeAmount, allocations}: Payment,
): PrintedValue[] {
  const allocatedAmount = sumAllocations(allocations);
  const creditAmount = subtractAmounts(amount, allocatedAmount);
  const hasChange = isPositive(changeAmount);
  // A credit application moves no money, so its amount is zero.
  const total = kind === 'creditApplication' ? allocatedAmount : amount;
  return [
    ...listValues(
      [t('payment.tendered'), hasChange && formatAmount(sumAmounts([amount, changeAmount]), language)],
      [t('payment.change'), hasChange && formatAmount(changeAmount, language)],
      [t('payment.credit'), isPositive(creditAmount) && formatAmount(creditAmount, language)],
    ),
    {label: t('common:totals.total'), value: formatAmount(total, language), isEmphasized: true},
  ];
}
