import {getLocalDate, idSchema, RESPONSE_CODES, TERRITORY_TAXES} from '@trajin/domain';
import * as v from 'valibot';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import {findRepeatedNumbers} from '../../database/repeatedValues.ts';
import {findRows} from '../../database/syncedRows.ts';
import {queryStoredRecords, type AeatStoredRecord} from '../aeat/recordQuery.ts';
import {AeatRequestError} from '../aeat/soap.ts';
import type {RecordOutcome, ResponseLine} from '../aeat/submissionResponse.ts';
import type {VerifactuContext} from '../context.ts';
import type {PendingEntry} from './pendingRecords.ts';
import type {Sender} from './sender.ts';

const ACCEPTED: RecordOutcome = {submitStatus: 'accepted', responseCode: null, responseMessage: null};

interface EntryWithResponse extends PendingEntry {
  line: ResponseLine;
}

/** Returns the state that AEAT's answer implies if it is about an earlier delivery of this same record. */
export function getStoredOutcome({record, line: {outcome, duplicate}}: EntryWithResponse): RecordOutcome | null {
  if (record.kind === 'cancellation') {
    return duplicate?.isCancelled || outcome.responseCode === RESPONSE_CODES.alreadyCancelled ? ACCEPTED : null;
  }
  return duplicate?.outcome ?? null;
}

/**
 * Returns those of `duplicates` that AEAT already stored, as after a lost response or a restore from backup. In the
 * others, a different invoice has taken the number. AEAT's error does not tell them apart, so this queries its records.
 */
export async function selectOwnDuplicates(
  context: VerifactuContext,
  sender: Sender,
  duplicates: EntryWithResponse[],
): Promise<EntryWithResponse[]> {
  try {
    return await selectByQuery(context, sender, duplicates);
  } catch (error) {
    // A certificate can be authorised to submit but not to query (error 4140).
    if (error instanceof AeatRequestError && error.reason === 'requestRefused') {
      return selectByAttempts(context, sender, duplicates);
    }
    throw error;
  }
}

async function selectByQuery(
  {aeat, database}: VerifactuContext,
  {companyId, certificate}: Sender,
  duplicates: EntryWithResponse[],
): Promise<EntryWithResponse[]> {
  const aeatRecords: AeatStoredRecord[] = [];
  const entriesByQuery = Map.groupBy(duplicates, entry => `${getPeriod(entry)}/${entry.record.issueDate}`);
  for (const [entry] of entriesByQuery.values()) {
    const query = {issuer: entry.invoice.issuer, issueDate: entry.record.issueDate, period: getPeriod(entry)};
    aeatRecords.push(...(await queryStoredRecords(aeat.client, certificate, query)));
  }

  // AEAT returns the latest record of an invoice, which can be a correction of the one that was sent again.
  const aeatKeys = new Set(aeatRecords.map(({recordId, hash}) => recordId ?? hash));
  const invoiceRecords = await findRows({database, companyId}, 'invoiceRecords', {
    invoiceId: duplicates.map(({record}) => record.invoiceId),
  });
  const registeredInvoiceIds = new Set(
    invoiceRecords.filter(({id, hash}) => aeatKeys.has(id) || aeatKeys.has(hash)).map(record => record.invoiceId),
  );
  const correctedEntries = await selectWithLostCorrection({database, companyId}, duplicates, aeatRecords);
  return duplicates.filter(
    entry => registeredInvoiceIds.has(entry.record.invoiceId) || correctedEntries.includes(entry),
  );
}

/**
 * After a restore, AEAT's latest record of an older invoice can be a correction that no device has sent again yet.
 * Its reference is then a record ID, and the company has no other invoice with that number.
 */
async function selectWithLostCorrection(
  scope: CompanyScope,
  duplicates: EntryWithResponse[],
  aeatRecords: AeatStoredRecord[],
): Promise<EntryWithResponse[]> {
  const [{restoredAt}] = await selectRows<{restoredAt: Date | null}>(
    scope,
    'SELECT restored_at AS "restoredAt" FROM company_versions WHERE company_id = $companyId',
  );
  if (restoredAt === null) {
    return [];
  }
  const ownNumbers = new Set(
    aeatRecords.filter(({recordId}) => v.is(idSchema, recordId)).map(({invoiceNumber}) => invoiceNumber),
  );
  const repeatedNumbers = await findRepeatedNumbers(scope, duplicates.map(getInvoiceNumber));
  const restoreDate = getLocalDate(restoredAt, TERRITORY_TAXES.mainland.timeZone);
  return duplicates.filter(
    ({record: {invoiceNumber, issueDate}}) =>
      issueDate <= restoreDate && ownNumbers.has(invoiceNumber) && !repeatedNumbers.has(invoiceNumber),
  );
}

function getInvoiceNumber({record}: PendingEntry): string {
  return record.invoiceNumber;
}

function getPeriod({record, invoice}: PendingEntry): string {
  return (invoice.operationDate ?? record.issueDate).slice(0, 7);
}

async function selectByAttempts(
  {database}: VerifactuContext,
  {companyId}: Sender,
  duplicates: EntryWithResponse[],
): Promise<EntryWithResponse[]> {
  const repeatedNumbers = await findRepeatedNumbers({database, companyId}, duplicates.map(getInvoiceNumber));
  return duplicates.filter(({record}) => record.attempts > 1 && !repeatedNumbers.has(record.invoiceNumber));
}
