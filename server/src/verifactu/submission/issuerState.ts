import type {CompanyScope} from '../../database/companyScope.ts';
import {addSeconds} from '../../time.ts';
import type {AeatRequestError} from '../aeat/soap.ts';
import {DEFAULT_WAIT_SECONDS} from '../aeat/submissionResponse.ts';
import type {IssuerState} from '../../database/models/verifactuModels.ts';

export const MAX_BATCH_SIZE = 1000;
/** Orden HAC/1177/2024 art. 16.4 requires an attempt every hour. The rest of the hour is a margin for the job queue. */
export const MAX_RETRY_SECONDS = 50 * 60;
const FIRST_RETRY_SECONDS = 60;
const LEASE_SECONDS = 10 * 60;
const ELAPSED = new Date(0);
const NO_FAILURE = {retryAt: ELAPSED, failureCount: 0, failureReason: null, failureMessage: null};

export async function getIssuerState(
  {database, companyId, transaction}: CompanyScope,
  taxId: string,
): Promise<IssuerState> {
  const storedState = await database.aeatIssuers.findOne({where: {companyId, taxId}, raw: true, transaction});
  return (
    storedState ?? {
      companyId,
      taxId,
      leasedUntil: ELAPSED,
      waitSeconds: DEFAULT_WAIT_SECONDS,
      waitUntil: ELAPSED,
      batchSize: MAX_BATCH_SIZE,
      ...NO_FAILURE,
    }
  );
}

export async function saveIssuerState({database, transaction}: CompanyScope, state: IssuerState): Promise<void> {
  await database.aeatIssuers.upsert(state, {transaction});
}

/** Returns when a batch of `recordCount` records can go out. A full batch is exempt from AEAT's wait time. */
export function getDueTime({leasedUntil, retryAt, waitUntil}: IssuerState, recordCount: number): Date {
  const flowControlEnd = recordCount === MAX_BATCH_SIZE ? ELAPSED : waitUntil;
  return new Date(Math.max(leasedUntil.getTime(), retryAt.getTime(), flowControlEnd.getTime()));
}

export function acquireLease(state: IssuerState, now: Date): IssuerState {
  return {...state, leasedUntil: addSeconds(now, LEASE_SECONDS)};
}

export function applyResponse(state: IssuerState, waitSeconds: number, now: Date): IssuerState {
  return {...state, ...NO_FAILURE, leasedUntil: ELAPSED, waitSeconds, waitUntil: addSeconds(now, waitSeconds)};
}

export function applyFailure(state: IssuerState, error: AeatRequestError, now: Date): IssuerState {
  // A refusal needs someone to fix its cause, so an early retry would fail too.
  const retrySeconds = error.reason === 'serviceUnavailable' ? FIRST_RETRY_SECONDS * 2 ** state.failureCount : Infinity;
  return {
    ...applyResponse(state, state.waitSeconds, now),
    retryAt: addSeconds(now, Math.min(retrySeconds, MAX_RETRY_SECONDS)),
    failureCount: state.failureCount + 1,
    failureReason: error.reason,
    failureMessage: error.message,
  };
}
