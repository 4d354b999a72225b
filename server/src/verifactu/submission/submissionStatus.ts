import {needsIntervention, type SubmissionStatus} from '@trajin/domain';
import {findRows} from '../../database/syncedRows.ts';
import {summarizeCertificate} from '../certificates/clientCertificate.ts';
import {findCertificate} from '../certificates/companyCertificate.ts';
import type {VerifactuContext} from '../context.ts';
import type {IssuerKey} from '../../database/models/verifactuModels.ts';
import {getDueTime, getIssuerState} from './issuerState.ts';
import {findRefusedRecord, listPendingIssuers} from './pendingRecords.ts';
import {loadSender} from './sender.ts';

type Wait = NonNullable<SubmissionStatus['wait']>;

export async function getSubmissionStatus(context: VerifactuContext, companyId: string): Promise<SubmissionStatus> {
  const [company] = await findRows({database: context.database, companyId}, 'companies');
  const certificate = await findCertificate(context, {companyId, taxId: company.taxId});
  return {
    certificate: certificate && summarizeCertificate(certificate),
    pendingCount: await countPendingRecords(context, companyId),
    wait: await findWait(context, companyId),
  };
}

function countPendingRecords({database}: VerifactuContext, companyId: string): Promise<number> {
  return database.syncedModels.invoiceRecords.count({where: {companyId, submitStatus: 'pending'}});
}

/** Returns why the company's pending records wait, or null if it has none. */
export async function findWait(context: VerifactuContext, companyId: string): Promise<Wait | null> {
  const scope = {database: context.database, companyId};
  const taxIds = await listPendingIssuers(scope, context.environment);
  const waits = await Promise.all(taxIds.map(taxId => getIssuerWait(context, {companyId, taxId})));
  if (context.environment === 'test' && (await listPendingIssuers(scope, 'production')).length > 0) {
    waits.push({reason: 'environmentMismatch', message: null, nextAttemptAt: null});
  }
  return waits.find(wait => needsIntervention(wait.reason)) ?? waits[0] ?? null;
}

async function getIssuerWait(context: VerifactuContext, issuer: IssuerKey): Promise<Wait> {
  const sender = await loadSender(context, issuer);
  if ('waitReason' in sender) {
    return {reason: sender.waitReason, message: null, nextAttemptAt: null};
  }
  const scope = {database: context.database, companyId: issuer.companyId};
  const state = await getIssuerState(scope, issuer.taxId);
  const refusedRecord = await findRefusedRecord(scope, context.environment, issuer.taxId);
  if (refusedRecord && state.failureReason === null) {
    return {
      reason: 'recordRefused',
      message: refusedRecord.message,
      nextAttemptAt: refusedRecord.retryAt.toISOString(),
    };
  }
  const dueAt = getDueTime(state, 1);
  return {
    reason: state.failureReason ?? 'queued',
    message: state.failureMessage,
    nextAttemptAt: dueAt > context.clock.getCurrentTime() ? dueAt.toISOString() : null,
  };
}
