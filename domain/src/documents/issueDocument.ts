import {listDistinct} from '../collections.ts';
import {addDays, getLocalDate} from '../dates.ts';
import {getMinimum, subtractAmounts} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import type {Installation} from '../schemas/account.ts';
import type {Company} from '../schemas/company.ts';
import type {Customer} from '../schemas/customer.ts';
import {
  salesDocumentSchema,
  type DocumentContent,
  type DocumentWithState,
  type SalesDocument,
} from '../schemas/document.ts';
import {parseInput} from '../schemas/parseInput.ts';
import {assertAcceptableToAeat} from '../verifactu/acceptanceRules.ts';
import {
  assertAllowedTaxRates,
  assertSourceAvailable,
  assertValidContent,
  getConsumedQuantities,
} from './contentRules.ts';
import {hasNegativeLines} from './kinds.ts';
import {formatDocumentNumber, getSeries, getSeriesYear} from './numbering.ts';
import {listRecipientProblems} from './recipientRules.ts';
import {listRemainingLines} from './remainingLines.ts';
import {calculateDocumentTotals, calculateLineNet} from './totals.ts';

export interface IssueContext {
  company: Company;
  customer: Customer | null;
  /** The documents that listSourceIds names, in that order. */
  sources: readonly DocumentWithState[];
  installation: Installation;
  userId: string;
  warehouseId: string | null;
  /** The next sequence of the document's series and year. */
  sequence: number;
  now: Date;
}

export function listSourceIds(content: DocumentContent): string[] {
  return listDistinct([content.sourceDocId, ...content.lines.map(line => line.source?.documentId)]);
}

/** Turns edited content into a numbered, immutable document. Throws DomainError if it cannot be issued. */
export function issueDocument(content: DocumentContent, context: IssueContext): SalesDocument {
  const {company, customer, sources, installation, sequence, now} = context;
  const totals = calculateDocumentTotals(content.lines);
  assertValidContent(content, totals);
  assertAllowedTaxRates(content, company.territory);
  assertValidRecipient(content, context);
  sources.forEach(source => assertSourceAvailable(content, source));

  const date = getLocalDate(now, company.timeZone);
  const series = getSeries(installation.subSeries, content);
  const isCollectable = content.invoiceType === 'F1' || content.invoiceType === 'F2';
  // Parsing reduces `issuer`, `recipient` and `sources` to their snapshot fields, and applies the server's limits.
  const salesDocument = parseInput(salesDocumentSchema, {
    ...content,
    ...totals,
    userId: context.userId,
    installationId: installation.id,
    externalId: null,
    environment: installation.environment,
    series,
    sequence,
    number: formatDocumentNumber(series, getSeriesYear(date), sequence),
    date,
    confirmedAt: now.toISOString(),
    operationDate: getOperationDate(sources, date),
    dueDate: isCollectable ? addDays(date, customer?.paymentDays ?? 0) : null,
    warehouseId: content.type === 'order' ? null : context.warehouseId,
    sources: sources.map(source => source.document),
    issuer: company,
    recipient: customer,
    lines: content.lines.map(line => ({...line, lineNet: calculateLineNet(line)})),
    addedSalesTotal: subtractAmounts(totals.grossTotal, calculateCountedTotal(content, sources)),
  } satisfies SalesDocument);
  if (salesDocument.type === 'invoice' && company.verifactu) {
    assertAcceptableToAeat(salesDocument);
  }
  return salesDocument;
}

function assertValidRecipient(content: DocumentContent, {customer, installation}: IssueContext): void {
  const problem = listRecipientProblems(content, customer, installation.environment).find(({isBlocking}) => isBlocking);
  if (problem) {
    throw new DomainError(
      problem.code,
      `customer.${problem.field} is invalid on ${content.invoiceType}, got ${customer?.[problem.field]}`,
    );
  }
}

/** Returns the latest supply date of `sources` if it precedes `issueDate`. An order is not a supply. */
function getOperationDate(sources: readonly DocumentWithState[], issueDate: string): string | null {
  const latestDate = sources
    .filter(({document}) => document.type !== 'order')
    .map(({document}) => document.operationDate ?? document.date)
    .sort()
    .at(-1);
  return latestDate !== undefined && latestDate < issueDate ? latestDate : null;
}

/** Returns the gross value of what `content` takes from `sources`, which already count it as a sale. */
function calculateCountedTotal(content: DocumentContent, sources: readonly DocumentWithState[]): string {
  if (hasNegativeLines(content)) {
    return '0.00';
  }
  const countedLines = sources.flatMap(({document, state}) => {
    const quantities = getConsumedQuantities(content, document.id);
    return listRemainingLines(document, state).map(line => ({
      ...line,
      qty: getMinimum(line.qty, quantities[line.id] ?? '0'),
    }));
  });
  return calculateDocumentTotals(countedLines).grossTotal;
}
