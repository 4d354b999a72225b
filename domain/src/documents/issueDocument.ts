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
import {hasNegativeLines, isOrdinaryInvoice, isRectifyingInvoice} from './kinds.ts';
import {formatDocumentNumber, getSeries, getSeriesYear} from './numbering.ts';
import {listRecipientProblems} from './recipientRules.ts';
import {calculateRectificationAmounts} from './rectificationAmounts.ts';
import {listRemainingLines} from './remainingLines.ts';
import {calculateDocumentAmounts, calculateDocumentTotals} from './totals.ts';

export interface IssueContext {
  company: Company;
  customer: Customer | null;
  /** The documents that listSourceIds names, in that order. */
  sources: readonly DocumentWithState[];
  /** For a rectifying invoice, the uncancelled rectifications that its invoice already has. */
  earlierRectifications?: readonly SalesDocument[];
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
  const {company, customer, sources, earlierRectifications = [], installation, sequence, now} = context;
  const originalInvoice = sources.find(({document}) => document.type === 'invoice')?.document;
  const amounts =
    originalInvoice && isRectifyingInvoice(content)
      ? calculateRectificationAmounts(content.lines, originalInvoice, earlierRectifications)
      : calculateDocumentAmounts(content.lines);
  assertValidContent(content, amounts);
  assertAllowedTaxRates(content, company.territory);
  assertValidRecipient(content, context);
  sources.forEach(source => assertSourceAvailable(content, source));
  if (originalInvoice) {
    assertSameIssuer(originalInvoice, context);
  }

  const date = getLocalDate(now, company.timeZone);
  const series = getSeries(installation.subSeries, content);
  const isCollectable = isOrdinaryInvoice(content);
  // Parsing reduces `issuer`, `recipient` and `sources` to their snapshot fields, and applies the server's limits.
  const salesDocument = parseInput(salesDocumentSchema, {
    ...content,
    ...amounts,
    userId: context.userId,
    installationId: installation.id,
    externalId: null,
    environment: installation.environment,
    series,
    sequence,
    number: formatDocumentNumber(series, getSeriesYear(date), sequence),
    date,
    confirmedAt: now.toISOString(),
    deliveryDate: content.type === 'invoice' ? null : content.deliveryDate,
    operationDate: getOperationDate(content, sources, date),
    dueDate: isCollectable ? addDays(date, customer?.paymentDays ?? 0) : null,
    warehouseId: content.type === 'order' ? null : context.warehouseId,
    sources: sources.map(source => source.document),
    // A rectification or a replacement keeps the tax of its invoice: IVA, IGIC or IPSI.
    issuer: {...company, territory: (originalInvoice?.issuer ?? company).territory},
    recipient: customer,
    addedSalesTotal: subtractAmounts(amounts.grossTotal, calculateCountedTotal(content, sources)),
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

/** Otherwise AEAT would get a correction of an invoice that it does not hold for this issuer. */
function assertSameIssuer({number, issuer, environment}: SalesDocument, {company, installation}: IssueContext): void {
  if (issuer.taxId !== company.taxId) {
    throw new DomainError(
      'differentIssuer',
      `issuer.taxId of ${number} must be ${company.taxId}, got ${issuer.taxId}`,
      {number, taxId: issuer.taxId},
    );
  }
  if (environment !== installation.environment) {
    throw new DomainError(
      'differentEnvironment',
      `environment of ${number} must be ${installation.environment}, got ${environment}`,
      {number},
    );
  }
}

/** Returns the latest supply date if it precedes `issueDate`. An order is not a supply. */
function getOperationDate(
  content: DocumentContent,
  sources: readonly DocumentWithState[],
  issueDate: string,
): string | null {
  const sourceDates = sources
    .filter(({document}) => document.type !== 'order')
    .map(({document}) => document.operationDate ?? document.date);
  const latestDate = listDistinct([...sourceDates, content.type === 'invoice' ? content.deliveryDate : null])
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
