import {parseInput, submitResponseSchema, type InvoiceRecord, type SubmitResponse} from '@trajin/domain';
import {runCompanyTransaction} from '../../database/companyScope.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {Actor} from '../../http/actor.ts';
import {loadTransactionRows} from '../applyTransaction.ts';
import {createWorkingSet} from '../workingSetStorage.ts';
import {getItemContext, listAccessKeys} from './evaluateBatch.ts';
import {findInstallations, saveUpload, type SyncContext} from './pushItems.ts';
import {receiveTransaction} from './receiveTransaction.ts';

/** Queues those of `records` that the server does not hold yet, and returns the status of each stored record. */
export async function submitRecords(
  context: SyncContext,
  actor: Actor,
  records: readonly InvoiceRecord[],
): Promise<SubmitResponse> {
  const scope = {database: context.database, companyId: actor.companyId};
  const where = {id: records.map(record => record.id)};
  let storedRecords = await findRows(scope, 'invoiceRecords', where);
  const newRecords = records.filter(record => !storedRecords.some(({id}) => id === record.id));
  if (newRecords.length > 0) {
    await receiveRecords(context, actor, newRecords);
    storedRecords = await findRows(scope, 'invoiceRecords', where);
  }
  return parseInput(submitResponseSchema, {statuses: storedRecords});
}

function receiveRecords(context: SyncContext, actor: Actor, records: readonly InvoiceRecord[]): Promise<void> {
  return runCompanyTransaction(context, actor.companyId, async scope => {
    const workingSet = createWorkingSet(scope);
    const upload = {workingSet, actor, installations: await findInstallations(scope, records)};
    await loadTransactionRows(
      workingSet,
      records.map(record => ({record})),
      listAccessKeys(actor, [actor.userId]),
    );
    for (const record of records.filter(({invoiceId}) => workingSet.findRow('documents', invoiceId))) {
      receiveTransaction(getItemContext(upload, {userId: actor.userId, installationId: record.installationId}), {
        record,
      });
    }
    await saveUpload(context, scope, workingSet);
  });
}
