import {DomainError} from '../errors.ts';
import type {Installation} from '../schemas/account.ts';
import type {SalesDocument} from '../schemas/document.ts';
import {assertValidContent} from './contentRules.ts';
import {listSourceIds} from './issueDocument.ts';
import {isRectifyingInvoice} from './kinds.ts';
import {formatDocumentNumber, getSeries, getSeriesYear} from './numbering.ts';
import {recalculateRectificationAmounts} from './rectificationAmounts.ts';
import {calculateDocumentAmounts} from './totals.ts';

/** Throws a DomainError with `code` unless each property of `expected` has the same JSON text in `actual`. */
export function assertFieldsMatch<Row extends object>(code: string, actual: Row, expected: Partial<Row>): void {
  for (const field of Object.keys(expected) as (keyof Row & string)[]) {
    if (actual[field] === expected[field]) {
      continue;
    }
    const expectedText = JSON.stringify(expected[field]);
    const actualText = JSON.stringify(actual[field]);
    if (actualText !== expectedText) {
      throw new DomainError(code, `${field} must be ${expectedText}, got ${actualText}`, {field});
    }
  }
}

/** Checks that a received document is consistent with itself and with the installation that issued it. */
export function verifyDocument(document: SalesDocument, installation: Installation): void {
  const {lines, ...totals} = isRectifyingInvoice(document)
    ? recalculateRectificationAmounts(document)
    : calculateDocumentAmounts(document.lines);
  assertValidContent(document, totals);
  assertFieldsMatch('arithmeticMismatch', document, totals);
  lines.forEach(({lineNet}, index) => assertFieldsMatch('arithmeticMismatch', document.lines[index], {lineNet}));

  const series = getSeries(installation.subSeries, document);
  assertFieldsMatch('ownershipMismatch', document, {
    installationId: installation.id,
    environment: installation.environment,
    externalId: null,
    series,
    number: formatDocumentNumber(series, getSeriesYear(document.date), document.sequence),
  });
  assertFieldsMatch(
    'invalidDocument',
    {sourceIds: document.sources.map(source => source.id), hasRecipient: document.recipient !== null},
    {sourceIds: listSourceIds(document), hasRecipient: document.customerId !== null},
  );
}
