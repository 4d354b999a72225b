import {compareDecimals, isZero} from '../decimal.ts';
import {isRectifyingInvoice, isSimplifiedInvoice} from '../documents/kinds.ts';
import {getSurchargeRate} from '../documents/taxes.ts';
import {DomainError} from '../errors.ts';
import type {Territory} from '../schemas/company.ts';
import type {DraftLine, SalesDocument} from '../schemas/document.ts';
import {validateTaxId} from '../taxId.ts';

const EARLIEST_ISSUE_DATE = '2024-10-28';

/** Throws DomainError for an invoice that AEAT is certain to reject. Each comment names AEAT's error code. */
export function assertAcceptableToAeat(invoice: SalesDocument): void {
  invoice.lines.forEach(line => assertConsistentTaxes(line, invoice.issuer.territory));
  // 1152. A tablet that has lost its clock setting starts years in the past.
  if (invoice.date < EARLIEST_ISSUE_DATE) {
    throw new DomainError('wrongDeviceDate', `date must be ${EARLIEST_ISSUE_DATE} or later, got ${invoice.date}`);
  }
  if (invoice.environment === 'production') {
    assertDistinctValidParties(invoice);
  }
}

// 1238, and 1162 to 1164.
function assertConsistentTaxes(
  {description, vatRate, surchargeRate, exemptionCode}: DraftLine,
  territory: Territory,
): void {
  const matchingSurchargeRate = getSurchargeRate(vatRate, {appliesSurcharge: true}, territory);
  const isSurchargeValid = isZero(surchargeRate) || compareDecimals(surchargeRate, matchingSurchargeRate) === 0;
  if (!isSurchargeValid || (exemptionCode !== null && !isZero(vatRate))) {
    throw new DomainError(
      'inconsistentLineTaxes',
      `vatRate ${vatRate} does not fit surchargeRate ${surchargeRate} and exemptionCode ${exemptionCode} in ${territory}`,
      {description},
    );
  }
}

function assertDistinctValidParties(invoice: SalesDocument): void {
  const {taxId} = invoice.issuer;
  // 4116.
  if (validateTaxId(taxId).status !== 'valid') {
    throw new DomainError('issuerTaxIdChecksum', `issuer.taxId must have a valid check character, got ${taxId}`);
  }
  // 1193.
  if (invoice.recipient?.taxId === taxId && !isSimplifiedInvoice(invoice) && !isRectifyingInvoice(invoice)) {
    throw new DomainError('recipientIsIssuer', `recipient.taxId must differ from issuer.taxId, got ${taxId}`);
  }
}
