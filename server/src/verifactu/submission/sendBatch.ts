import type {StoredInvoiceRecord} from '@trajin/domain';
import {runCompanyTransaction} from '../../database/companyScope.ts';
import {addSeconds} from '../../time.ts';
import {AeatRequestError} from '../aeat/soap.ts';
import {buildSubmissionRequest} from '../aeat/submissionRequest.ts';
import {parseSubmissionResponse, type SubmissionResponse} from '../aeat/submissionResponse.ts';
import type {VerifactuContext} from '../context.ts';
import type {IssuerState} from '../../database/models/verifactuModels.ts';
import {applyFailure, applyResponse, MAX_BATCH_SIZE, MAX_RETRY_SECONDS} from './issuerState.ts';
import type {PendingEntry} from './pendingRecords.ts';
import {saveRecordResults, type RecordResult} from './recordResults.ts';
import {getStoredOutcome, selectOwnDuplicates} from './resolveDuplicates.ts';
import type {Sender} from './sender.ts';

/** AEAT reports error 2004 from 240 s, unless the request declares an incident. */
const MAX_TIMESTAMP_OFFSET_MS = 180_000;
/** The faults that the content of one record can cause, as opposed to the header or the certificate. */
const RECORD_FAULT_CODES: (string | null)[] = ['1100', '4102', '4103', '4106', '4109', '4113', '4119', '4136', '4137'];

export interface Batch {
  state: IssuerState;
  /** Their `attempts` include this one. */
  entries: PendingEntry[];
}

/** Sends a leased batch, stores the result of each record and returns the issuer's next state. */
export async function sendBatch(
  context: VerifactuContext,
  sender: Sender,
  {state, entries}: Batch,
): Promise<IssuerState> {
  let {waitSeconds} = state;
  try {
    const xml = await buildSubmissionRequest({
      entries,
      producer: sender.producer,
      isIncident: entries.some(({record}) => isLate(record, context.clock.getCurrentTime())),
    });
    const response = await parseSubmissionResponse(await context.aeat.client.postEnvelope(xml, sender.certificate));
    waitSeconds = response.waitSeconds;
    await saveResults(context, sender, entries, response);
    // A reduced batch size stays until the refused record is found or no record is left.
    const batchSize = entries.length < state.batchSize ? MAX_BATCH_SIZE : state.batchSize;
    return applyResponse({...state, batchSize}, waitSeconds, context.clock.getCurrentTime());
  } catch (error) {
    if (!(error instanceof AeatRequestError)) {
      throw error;
    }
    context.logger.warn(
      {companyId: sender.companyId, reason: error.reason, faultCode: error.faultCode},
      'AEAT request failed',
    );
    if (error.reason === 'requestRefused' && RECORD_FAULT_CODES.includes(error.faultCode)) {
      return isolateRefusedRecord(context, {state, entries}, error);
    }
    return applyFailure({...state, waitSeconds}, error, context.clock.getCurrentTime());
  }
}

function isLate({attempts, generatedAt}: StoredInvoiceRecord, now: Date): boolean {
  return attempts > 1 || Math.abs(now.getTime() - Date.parse(generatedAt)) > MAX_TIMESTAMP_OFFSET_MS;
}

async function saveResults(
  context: VerifactuContext,
  sender: Sender,
  entries: PendingEntry[],
  response: SubmissionResponse,
): Promise<void> {
  const saveRecords = (records: RecordResult[]): Promise<void> =>
    runCompanyTransaction(context, sender.companyId, scope => saveRecordResults(scope, records));
  const linesByRecordId = new Map(response.lines.map(line => [line.recordId, line]));
  const answeredEntries = entries.flatMap(entry => {
    const line = linesByRecordId.get(entry.record.id);
    return line ? [{...entry, line}] : [];
  });
  const {results = [], duplicates = []} = Object.groupBy(answeredEntries, entry =>
    getStoredOutcome(entry) ? 'duplicates' : 'results',
  );

  // Saved before the duplicates are resolved, which can fail: AEAT never repeats a receipt code.
  await saveRecords(
    results.map(({record, line: {outcome}}) => ({
      id: record.id,
      ...outcome,
      receiptCode: outcome.submitStatus === 'rejected' ? null : response.receiptCode,
    })),
  );
  if (duplicates.length > 0) {
    const ownDuplicates = new Set(await selectOwnDuplicates(context, sender, duplicates));
    await saveRecords(
      duplicates.map(entry => ({
        id: entry.record.id,
        receiptCode: entry.record.receiptCode,
        ...(ownDuplicates.has(entry) ? getStoredOutcome(entry)! : entry.line.outcome),
      })),
    );
  }
  if (answeredEntries.length < entries.length) {
    throw new AeatRequestError(
      'serviceUnavailable',
      `The response covers ${answeredEntries.length} of ${entries.length} records`,
    );
  }
}

/** Halves the batch until the record that AEAT refuses is alone, then keeps that record out of later batches. */
async function isolateRefusedRecord(
  {database, clock}: VerifactuContext,
  {state, entries}: Batch,
  error: AeatRequestError,
): Promise<IssuerState> {
  const now = clock.getCurrentTime();
  if (entries.length > 1) {
    return applyResponse({...state, batchSize: Math.ceil(entries.length / 2)}, state.waitSeconds, now);
  }
  await database.aeatRefusedRecords.upsert({
    companyId: state.companyId,
    id: entries[0].record.id,
    message: error.message,
    retryAt: addSeconds(now, MAX_RETRY_SECONDS),
  });
  return applyResponse({...state, batchSize: MAX_BATCH_SIZE}, state.waitSeconds, now);
}
