import {createAlert, getAlertId, LIMITS, needsIntervention, type SubmissionStatus} from '@trajin/domain';
import {literal} from 'sequelize';
import {runCompanyTransaction, type WriteScope} from '../../database/companyScope.ts';
import {findRow, saveRows} from '../../database/syncedRows.ts';
import type {VerifactuContext} from '../context.ts';
import {acquireLease, saveIssuerState} from './issuerState.ts';
import {listPendingIssuers, loadEntries, planBatch, type BatchPlan} from './pendingRecords.ts';
import {sendBatch} from './sendBatch.ts';
import {loadSender, type Sender} from './sender.ts';
import {findWait} from './submissionStatus.ts';
import {findUnsendableRecords, rejectUnsendableRecords} from './unsendableRecords.ts';

/**
 * Sends every batch of the company that is due. Returns when the next batch is due, or null if there is none or it
 * waits for a certificate. Any number of processes can call this at once.
 */
export async function submitCompanyRecords(context: VerifactuContext, companyId: string): Promise<Date | null> {
  const {database, environment} = context;
  if ((await findUnsendableRecords({database, companyId}, environment)).size > 0) {
    await runCompanyTransaction(context, companyId, scope => rejectUnsendableRecords(scope, environment));
  }

  let earliestDueAt: Date | null = null;
  for (const taxId of await listPendingIssuers({database, companyId}, environment)) {
    const sender = await loadSender(context, {companyId, taxId});
    const dueAt = 'waitReason' in sender ? null : await sendDueBatches(context, sender);
    if (dueAt && (!earliestDueAt || dueAt < earliestDueAt)) {
      earliestDueAt = dueAt;
    }
  }
  await updateBlockedAlert(context, companyId, await findWait(context, companyId));
  return earliestDueAt;
}

async function sendDueBatches(context: VerifactuContext, sender: Sender): Promise<Date | null> {
  const scope = {database: context.database, companyId: sender.companyId};
  let plan = await planBatch(scope, context.environment, sender.taxId);
  while (plan && plan.dueAt <= context.clock.getCurrentTime()) {
    const leasedPlan = await leaseBatch(context, sender);
    if (leasedPlan) {
      const batch = {state: leasedPlan.state, entries: await loadEntries(scope, leasedPlan.recordIds)};
      await saveIssuerState(scope, await sendBatch(context, sender, batch));
    }
    plan = await planBatch(scope, context.environment, sender.taxId);
  }
  return plan?.dueAt ?? null;
}

/** Plans again under the company's lock, so that one process gets the batch. Returns null if another was first. */
function leaseBatch(context: VerifactuContext, {companyId, taxId}: Sender): Promise<BatchPlan | null> {
  return runCompanyTransaction(context, companyId, async scope => {
    // The previous batch can have revealed a repeated number.
    await rejectUnsendableRecords(scope, context.environment);
    const plan = await planBatch(scope, context.environment, taxId);
    if (!plan || plan.dueAt > scope.now) {
      return null;
    }
    // Counted before sending, so that an attempt survives a crash.
    await incrementAttempts(scope, plan.recordIds);
    await saveIssuerState(scope, acquireLease(plan.state, scope.now));
    return plan;
  });
}

async function incrementAttempts(
  {database, companyId, transaction, version}: WriteScope,
  recordIds: string[],
): Promise<void> {
  await database.syncedModels.invoiceRecords.update(
    {attempts: literal('attempts + 1'), version},
    {where: {companyId, id: recordIds}, transaction},
  );
}

/** Keeps the company's alert open for as long as its records wait for someone to act. */
async function updateBlockedAlert(
  context: VerifactuContext,
  companyId: string,
  wait: SubmissionStatus['wait'],
): Promise<void> {
  const storedAlert = await findRow(
    {database: context.database, companyId},
    'alerts',
    getAlertId('aeatSubmissionBlocked', companyId),
  );
  const openAlert = storedAlert?.resolvedAt === null ? storedAlert : null;
  const details =
    wait && needsIntervention(wait.reason)
      ? {reason: wait.reason, message: wait.message?.slice(0, LIMITS.noteLength) || '-'}
      : null;
  if (details?.reason === openAlert?.details.reason) {
    return;
  }
  await runCompanyTransaction(context, companyId, scope => {
    const alert = details
      ? createAlert('aeatSubmissionBlocked', companyId, details, scope.now)
      : {...openAlert!, resolvedAt: scope.now.toISOString(), updatedAt: scope.now.toISOString()};
    return saveRows(scope, 'alerts', [alert]);
  });
}
