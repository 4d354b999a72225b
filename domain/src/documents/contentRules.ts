import {indexById} from '../collections.ts';
import {compareDecimals, isNegative, isPositive, negateQuantity, sumQuantities} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import {LIMITS} from '../limits.ts';
import type {Territory} from '../schemas/company.ts';
import type {DocumentContent, DocumentWithState} from '../schemas/document.ts';
import {canReplaceInvoice, createUnavailableSourceError, listConversionTargets} from './conversion.ts';
import {hasNegativeLines, isRectifyingInvoice, isSimplifiedInvoice} from './kinds.ts';
import {canRectifyInvoice, canReturnGoods} from './rectification.ts';
import {listRemainingLines} from './remainingLines.ts';
import {isAllowedTaxRate} from './taxes.ts';
import type {DocumentTotals} from './totals.ts';

/** Checks the rules that depend on the document alone, which hold on the device and on the server. */
export function assertValidContent(content: DocumentContent, totals: DocumentTotals): void {
  assertValidLines(content);
  assertTotalsWithinLimits(content, totals);
  if (content.customerId === null && !isSimplifiedInvoice(content)) {
    throw new DomainError('customerRequired', `customerId is required on ${content.type}, got null`);
  }
  if ((content.type === 'invoice') !== (content.invoiceType !== null)) {
    throw new DomainError('invalidDocument', `invoiceType ${content.invoiceType} does not fit type ${content.type}`);
  }
  if (content.sourceDocId === null && (hasNegativeLines(content) || content.invoiceType === 'F3')) {
    throw new DomainError(
      'invalidDocument',
      `sourceDocId is required on ${content.invoiceType ?? content.type}, got null`,
    );
  }
}

function assertValidLines(content: DocumentContent): void {
  const lineCount = content.lines.length;
  if (lineCount === 0) {
    throw new DomainError('emptyDocument', 'lines must hold at least 1 line, got 0');
  }
  if (lineCount > LIMITS.linesPerDocument) {
    throw new DomainError(
      'tooManyLines',
      `lines must hold at most ${LIMITS.linesPerDocument} lines, got ${lineCount}`,
      {limit: LIMITS.linesPerDocument},
    );
  }
  const hasExpectedSign = hasNegativeLines(content) ? isNegative : isPositive;
  const invalidLine = content.lines.find(line => !hasExpectedSign(line.qty));
  if (invalidLine) {
    const expectation = hasNegativeLines(content) ? '< 0' : '> 0';
    throw new DomainError('invalidQuantity', `qty must be ${expectation}, got ${invalidLine.qty}`, {
      description: invalidLine.description,
    });
  }
}

function assertTotalsWithinLimits(content: DocumentContent, {grossTotal, taxGroups}: DocumentTotals): void {
  if (compareDecimals(grossTotal, LIMITS.maxAmount) > 0) {
    throw new DomainError('totalTooLarge', `grossTotal must be at most ${LIMITS.maxAmount}, got ${grossTotal}`, {
      limit: LIMITS.maxAmount,
    });
  }
  if (content.invoiceType === 'F2' && compareDecimals(grossTotal, LIMITS.maxSimplifiedInvoiceTotal) > 0) {
    const limit = LIMITS.maxSimplifiedInvoiceTotal;
    throw new DomainError('simplifiedLimitExceeded', `grossTotal of F2 must be at most ${limit}, got ${grossTotal}`, {
      limit,
    });
  }
  if (taxGroups.length > LIMITS.taxGroupsPerInvoice) {
    const limit = LIMITS.taxGroupsPerInvoice;
    throw new DomainError('tooManyTaxGroups', `taxGroups must hold at most ${limit} groups, got ${taxGroups.length}`, {
      limit,
    });
  }
}

/** Lines taken from a source keep the rate that they were issued with. */
export function assertAllowedTaxRates(content: DocumentContent, territory: Territory): void {
  const invalidLine = content.lines.find(line => line.source === null && !isAllowedTaxRate(line.vatRate, territory));
  if (invalidLine) {
    const {description, vatRate} = invalidLine;
    throw new DomainError('invalidTaxRate', `vatRate ${vatRate} does not exist in territory ${territory}`, {
      description,
      vatRate,
    });
  }
}

/** Checks `content` against the current state of one of its sources. */
export function assertSourceAvailable(content: DocumentContent, source: DocumentWithState): void {
  const hasSameCustomer = content.invoiceType === 'F3' || source.document.customerId === content.customerId;
  if (!hasSameCustomer || !canDeriveFrom(content, source)) {
    throw createUnavailableSourceError(source, content.invoiceType ?? content.type);
  }
  // A customer can take more than was ordered. Any other source is an upper bound.
  if (source.document.type !== 'order') {
    assertWithinRemainingQuantities(content, source);
  }
}

function canDeriveFrom(content: DocumentContent, source: DocumentWithState): boolean {
  if (isRectifyingInvoice(content)) {
    return canRectifyInvoice(source);
  }
  if (content.invoiceType === 'F3') {
    return canReplaceInvoice(source);
  }
  return content.type === 'returnNote' ? canReturnGoods(source) : listConversionTargets(source).includes(content.type);
}

function assertWithinRemainingQuantities(content: DocumentContent, {document, state}: DocumentWithState): void {
  const remainingLines = indexById(listRemainingLines(document, state));
  const consumedQuantities = getConsumedQuantities(content, document.id);
  for (const {id, description} of document.lines) {
    const qty = consumedQuantities[id] ?? '0';
    const remainingQty = remainingLines.get(id)?.qty ?? '0';
    if (compareDecimals(qty, remainingQty) > 0) {
      throw new DomainError('exceedsSource', `qty must be at most ${remainingQty} of ${document.number}, got ${qty}`, {
        description,
        remainingQty,
        number: document.number,
      });
    }
  }
}

/** Returns, per line ID of the source document, the positive quantity that `content` takes from it. */
export function getConsumedQuantities(content: DocumentContent, sourceDocumentId: string): Record<string, string> {
  const quantities: Record<string, string> = {};
  for (const {source, qty} of content.lines) {
    if (source?.documentId === sourceDocumentId) {
      const consumedQty = hasNegativeLines(content) ? negateQuantity(qty) : qty;
      quantities[source.lineId] = sumQuantities([quantities[source.lineId] ?? '0', consumedQty]);
    }
  }
  return quantities;
}
