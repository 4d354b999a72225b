import {isNegative, isPositive, negateAmount, type Customer} from '@trajin/domain';
import {formatAmount, formatDate} from '../../i18n/format.ts';
import type {Statement, StatementEntry} from '../statements/getStatement.ts';
import type {PrintedRow, PrintedValue, Printout} from './printout.ts';
import {
  describeCustomer,
  describeIssuer,
  formatIban,
  listTexts,
  listValues,
  type PrintoutContext,
} from './printoutContext.ts';

export function buildStatementPrintout(context: PrintoutContext, customer: Customer, statement: Statement): Printout {
  const {t, language, company, config} = context;
  const {period, openingBalance, entries, closingBalance} = statement;
  const openingRow = {
    description: t('statement.openingBalance'),
    details: [],
    figures: ['', '', formatAmount(openingBalance, language)],
    figureSummary: '',
  };
  return {
    title: t('statement.title'),
    reference: `${customer.code} · ${formatDate(period.endDate, language)}`,
    marks: [],
    logo: config.invoiceLogo,
    issuer: describeIssuer(context, company),
    recipient: describeCustomer(context, customer),
    facts: listValues(
      [t('common:period.startDate'), formatDate(period.startDate, language)],
      [t('common:period.endDate'), formatDate(period.endDate, language)],
    ),
    table: {
      descriptionTitle: t('statement.movement'),
      figureTitles: [t('facts.date'), t('columns.amount'), t('statement.balance')],
      rows: [openingRow, ...entries.map(entry => buildEntryRow(context, entry))],
    },
    totals: [describeClosingBalance(context, closingBalance)],
    notes: listTexts(isPositive(closingBalance) && company.iban && t('bankAccount', {iban: formatIban(company.iban)})),
  };
}

function buildEntryRow(context: PrintoutContext, entry: StatementEntry): PrintedRow {
  const date = formatDate(entry.date, context.language);
  const amount = formatAmount(entry.amount, context.language);
  return {
    ...describeEntry(context, entry),
    figures: [date, amount, formatAmount(entry.balance, context.language)],
    figureSummary: `${date} ${amount}`,
  };
}

function describeEntry({t}: PrintoutContext, entry: StatementEntry): Pick<PrintedRow, 'description' | 'details'> {
  if (entry.kind === 'payment') {
    const method = entry.method && t(`common:paymentMethods.${entry.method}`);
    return {
      description: t(`common:paymentKinds.${entry.paymentKind}`),
      details: listTexts(method, ...entry.allocations.map(allocation => allocation.invoiceNumber)),
    };
  }
  const {invoiceType, number, openTotal, dueDate} = entry;
  return {
    description: `${t(`common:invoiceTypes.${invoiceType}`)} ${number}`,
    details: isPositive(openTotal)
      ? listTexts(t('statement.openAmount', {openTotal}), dueDate && t('statement.dueDate', {dueDate}))
      : [],
  };
}

function describeClosingBalance({t, language}: PrintoutContext, balance: string): PrintedValue {
  return isNegative(balance)
    ? {label: t('statement.creditBalance'), value: formatAmount(negateAmount(balance), language), isEmphasized: true}
    : {label: t('statement.closingBalance'), value: formatAmount(balance, language), isEmphasized: true};
}
