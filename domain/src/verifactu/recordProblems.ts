import {canRectifyInvoice} from '../documents/rectification.ts';
import {hasConsumedLines} from '../documents/remainingLines.ts';
import {canCancelDocument, isAuthorOrAdmin} from '../permissions/transactions.ts';
import type {User} from '../schemas/company.ts';
import type {DocumentWithState, SalesDocument} from '../schemas/document.ts';
import type {StoredInvoiceRecord} from '../schemas/invoiceRecord.ts';
import {findCurrentRecord, RESPONSE_CODES} from './corrections.ts';

export type Remedy = 'amend' | 'rectify' | 'cancel' | 'repeatCancellation';

/** For each cause, AEAT's error codes and the remedies that fit, the most likely first. */
const CAUSES = {
  recipientUnidentified: {
    codes: ['1109', '1121', '1123', '1131', '1193', '1239', '1290'],
    remedies: ['amend', 'rectify'],
  },
  recipientNotInCensus: {codes: ['2001'], remedies: ['amend']},
  wrongAmounts: {
    codes: [
      '1124',
      '1127',
      '1142',
      '1143',
      '1150',
      '1162',
      '1163',
      '1164',
      '1194',
      '1199',
      '1210',
      '1216',
      '1235',
      '1236',
      '1238',
      '2005',
      '2006',
    ],
    remedies: ['rectify', 'cancel'],
  },
  wrongDate: {codes: ['1105', '1112', '1125', '1133', '1134', '1146', '1152', '1173'], remedies: ['cancel', 'amend']},
  producerUnidentified: {codes: ['1110', '1176', '1177', '1179'], remedies: ['amend']},
  duplicateNumber: {codes: [RESPONSE_CODES.duplicate], remedies: ['cancel']},
  recordData: {
    codes: ['1180', '1244', '2000', '2002', '2003', '2007', '2008', RESPONSE_CODES.notFound],
    remedies: ['amend'],
  },
  testInvoice: {codes: [RESPONSE_CODES.testInvoice], remedies: []},
  cancellationRejected: {codes: [], remedies: ['repeatCancellation']},
  other: {codes: [], remedies: ['amend', 'rectify', 'cancel']},
} satisfies Record<string, {codes: string[]; remedies: Remedy[]}>;
type ProblemCause = keyof typeof CAUSES;

const CAUSES_BY_CODE = new Map<string | null, ProblemCause>(
  Object.entries(CAUSES).flatMap(([cause, {codes}]) => codes.map(code => [code, cause as ProblemCause] as const)),
);

/** A late timestamp, a missing IPSI regime key and a repeated cancellation leave nothing to correct. */
export const HARMLESS_RESPONSE_CODES: (string | null)[] = ['2004', '2009', RESPONSE_CODES.alreadyCancelled];

export interface RecordProblem {
  cause: ProblemCause;
  /** The record that AEAT rejected or accepted with errors. */
  record: StoredInvoiceRecord;
  /** The remedies that the state of the invoice allows. */
  remedies: Remedy[];
}

/** Returns what is left to correct in the latest record of `invoice`, or null if nothing is. */
export function findRecordProblem(
  invoice: DocumentWithState,
  history: readonly StoredInvoiceRecord[],
): RecordProblem | null {
  const record = findCurrentRecord(history);
  const hasError = record?.submitStatus === 'rejected' || record?.submitStatus === 'acceptedWithErrors';
  if (!hasError || HARMLESS_RESPONSE_CODES.includes(record.responseCode)) {
    return null;
  }
  if (record.kind === 'cancellation') {
    // AEAT must never hear of a test invoice, and it holds a repeated number for a different invoice.
    const isFinal =
      record.responseCode === RESPONSE_CODES.testInvoice || history[0].responseCode === RESPONSE_CODES.duplicate;
    return isFinal ? null : {cause: 'cancellationRejected', record, remedies: CAUSES.cancellationRejected.remedies};
  }

  const cause = CAUSES_BY_CODE.get(record.responseCode) ?? 'other';
  const remedies: Remedy[] = CAUSES[cause].remedies;
  // After a rectifying invoice has undone the whole invoice, its record needs no further action.
  if (remedies.includes('rectify') && isFullyRectified(invoice)) {
    return null;
  }
  return {cause, record, remedies: remedies.filter(remedy => isRemedyPossible(remedy, invoice))};
}

function isFullyRectified(invoice: DocumentWithState): boolean {
  return invoice.state.status === 'confirmed' && hasConsumedLines(invoice.state) && !canRectifyInvoice(invoice);
}

function isRemedyPossible(remedy: Remedy, invoice: DocumentWithState): boolean {
  if (remedy === 'rectify') {
    return canRectifyInvoice(invoice);
  }
  // An amendment would reactivate a cancelled invoice at AEAT.
  return remedy === 'cancel' ? isInvoiceCancellable(invoice) : invoice.state.status !== 'cancelled';
}

/** The invoices that rectify or replace `invoice` are cancelled first, or its goods and amounts would be undone twice. */
export function isInvoiceCancellable(invoice: DocumentWithState): boolean {
  return (
    invoice.document.type === 'invoice' && invoice.state.status === 'confirmed' && !hasConsumedLines(invoice.state)
  );
}

export function canApplyRemedy(user: User, remedy: Remedy, invoice: SalesDocument): boolean {
  return remedy === 'amend' || remedy === 'rectify' ? isAuthorOrAdmin(user, invoice) : canCancelDocument(user, invoice);
}
