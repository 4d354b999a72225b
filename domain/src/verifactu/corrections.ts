import * as v from 'valibot';
import {DomainError} from '../errors.ts';
import type {SalesDocument} from '../schemas/document.ts';
import {nameSchema} from '../schemas/fields.ts';
import {invoiceRecordSchema, type InvoiceRecord, type StoredInvoiceRecord} from '../schemas/invoiceRecord.ts';
import {parseInput} from '../schemas/parseInput.ts';
import {createInvoiceRecord, type ChainContext} from './records.ts';

/** The values of `responseCode` that rules depend on. `testInvoice` comes from the server, the others from AEAT. */
export const RESPONSE_CODES = {
  duplicate: '3000',
  alreadyCancelled: '3001',
  notFound: '3002',
  testInvoice: 'testInvoice',
} as const;

/** What an amendment can change. A wrong tax ID is wrong on the invoice too, so it takes a rectifying invoice. */
export const recipientAmendmentSchema = v.object({name: nameSchema, isInCensus: v.boolean()});
export type RecipientAmendment = v.InferOutput<typeof recipientAmendmentSchema>;

/** Returns the records of one invoice, oldest first. The functions that take a `history` expect this order. */
export function sortRecordHistory<Row extends InvoiceRecord>(records: readonly Row[]): Row[] {
  return [...records].sort(compareRecords);
}

/** Returns the record that decides the invoice's state at AEAT. A cancellation overrides an amendment that crossed it. */
export function findCurrentRecord(history: readonly StoredInvoiceRecord[]): StoredInvoiceRecord | undefined {
  return history.findLast(record => record.kind === 'cancellation') ?? history.at(-1);
}

// Clocks can be wrong, so timestamps decide only between corrections from different installations.
function compareRecords(left: InvoiceRecord, right: InvoiceRecord): number {
  if (left.kind === 'registration' || right.kind === 'registration') {
    return left.kind === 'registration' ? -1 : 1;
  }
  if (left.installationId === right.installationId) {
    return left.chainIndex - right.chainIndex;
  }
  return Date.parse(left.generatedAt) - Date.parse(right.generatedAt);
}

/** AEAT accepts "not in the census" only for the tax ID of an individual. */
export function canBeOutsideCensus(taxId: string): boolean {
  return /^[\dKLMXYZ]/.test(taxId);
}

/** Returns a new, complete record of `invoice`. Without `changes` it repeats the recipient of the latest record. */
export function createAmendmentRecord(
  invoice: SalesDocument,
  history: readonly StoredInvoiceRecord[],
  chain: ChainContext,
  changes?: RecipientAmendment,
): InvoiceRecord {
  const previousRecipient = history[history.length - 1].recipient;
  const recipient = previousRecipient && {...previousRecipient, ...changes, taxId: previousRecipient.taxId};
  if (recipient && !recipient.isInCensus && !canBeOutsideCensus(recipient.taxId)) {
    throw new DomainError('invalidDocument', `isInCensus must be true for the entity ${recipient.taxId}, got false`);
  }
  return parseInput(
    invoiceRecordSchema,
    createInvoiceRecord(invoice, chain, {...getCorrectionFlags('amendment', history), recipient}),
  );
}

export function createCancellationRecord(
  invoice: SalesDocument,
  history: readonly StoredInvoiceRecord[],
  chain: ChainContext,
): InvoiceRecord {
  return createInvoiceRecord(invoice, chain, getCorrectionFlags('cancellation', history));
}

function getCorrectionFlags(
  kind: InvoiceRecord['kind'],
  history: readonly StoredInvoiceRecord[],
): Pick<InvoiceRecord, 'kind' | 'isUnknownToAeat' | 'followsRejection'> {
  // A pending record counts as held, because the server sends it first.
  const lastRegisteredIndex = history.findLastIndex(record => record.submitStatus !== 'rejected');
  const lastNotFoundIndex = history.findLastIndex(record => record.responseCode === RESPONSE_CODES.notFound);
  const currentRecord = findCurrentRecord(history);
  return {
    kind,
    isUnknownToAeat: lastRegisteredIndex === -1 || lastNotFoundIndex > lastRegisteredIndex,
    followsRejection: currentRecord?.kind === kind && currentRecord.submitStatus === 'rejected',
  };
}
