import {
  groupByKey,
  indexById,
  listDistinct,
  type Installation,
  type PushRequest,
  type PushResponse,
  type SyncItem,
} from '@trajin/domain';
import {Op} from 'sequelize';
import {insertRows} from '../../database/bulkInsert.ts';
import {runCompanyTransaction, type WriteScope} from '../../database/companyScope.ts';
import type {ItemReceipt} from '../../database/models/syncStateModels.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {ServerContext} from '../../dependencies.ts';
import type {Actor} from '../../http/actor.ts';
import {assertSameEpoch} from '../epoch.ts';
import type {ChangedRows, WorkingSet} from '../workingSet.ts';
import {createWorkingSet, saveWorkingSet} from '../workingSetStorage.ts';
import {raiseDuplicateAlerts} from './duplicateAlerts.ts';
import {evaluateBatch} from './evaluateBatch.ts';
import {parseItem} from './parseItem.ts';

/** Runs inside the push transaction, after its rows are saved, to queue the jobs that follow from them. */
export type PushListener = (scope: WriteScope, changedRows: ChangedRows) => Promise<void>;

export interface SyncContext extends ServerContext {
  pushListeners: PushListener[];
}

const REEVALUATED_ATTRIBUTES = ['status', 'commitVersion', 'errorCode', 'error', 'quarantinedPayload'];

/** Stores a batch, its effects and its results in one transaction, so that a replay changes nothing. */
export function pushItems(context: SyncContext, actor: Actor, request: PushRequest): Promise<PushResponse> {
  const items = request.items.map(parseItem);
  return runCompanyTransaction(context, actor.companyId, async scope => {
    assertSameEpoch(request.epoch, scope.epoch);
    const workingSet = createWorkingSet(scope);
    const installations = await findInstallations(scope, items);
    const receipts = await findReceipts(scope, items);
    const hasProductionRecords =
      context.environment === 'production' &&
      items.some(item => item.entity === 'companies') &&
      (await findRows(scope, 'invoiceRecords', {}, {limit: 1})).length > 0;

    const {results, newReceipts} = await evaluateBatch(
      {workingSet, actor, installations, receipts: indexById(receipts), hasProductionRecords},
      items,
    );
    const clonedInstallations = listClonedInstallationIds(items, receipts).flatMap(id => installations.get(id) ?? []);
    clonedInstallations.forEach(({id, subSeries}) => workingSet.raiseAlert('clonedInstallation', id, {subSeries}));

    await insertRows(scope, context.database.syncItems, newReceipts, REEVALUATED_ATTRIBUTES);
    await saveUpload(context, scope, workingSet);
    return {results, isCloned: clonedInstallations.some(({id}) => id === actor.installationId)};
  });
}

export async function saveUpload(context: SyncContext, scope: WriteScope, workingSet: WorkingSet): Promise<void> {
  const changedRows = workingSet.getChangedRows();
  await saveWorkingSet(scope, workingSet);
  await raiseDuplicateAlerts(scope, changedRows);
  for (const listener of context.pushListeners) {
    await listener(scope, changedRows);
  }
}

export async function findInstallations(
  {database, companyId, transaction}: WriteScope,
  rows: readonly {installationId: string}[],
): Promise<Map<string, Installation>> {
  const id = listDistinct(rows.map(row => row.installationId));
  return indexById(await database.installations.findAll({where: {companyId, id}, raw: true, transaction}));
}

/** Returns the receipts that have the ID or the installation and sequence of one of `items`. */
function findReceipts(
  {database, companyId, transaction}: WriteScope,
  items: readonly SyncItem[],
): Promise<ItemReceipt[]> {
  const sequenceConditions = [...groupByKey(items, item => item.installationId)].map(
    ([installationId, installationItems]) => ({
      installationId,
      sequence: installationItems.map(item => item.sequence),
    }),
  );
  return database.syncItems.findAll({
    where: {companyId, [Op.or]: [{id: items.map(item => item.id)}, ...sequenceConditions]},
    raw: true,
    transaction,
  });
}

/** A new item with a sequence that is already taken comes from a second copy of the installation. */
function listClonedInstallationIds(items: readonly SyncItem[], receipts: readonly ItemReceipt[]): string[] {
  const receivedIds = new Set(receipts.map(receipt => receipt.id));
  const takenSequences = new Set(receipts.map(receipt => `${receipt.installationId}/${receipt.sequence}`));
  const collidingItems = items.filter(
    item => !receivedIds.has(item.id) && takenSequences.has(`${item.installationId}/${item.sequence}`),
  );
  return listDistinct(collidingItems.map(item => item.installationId));
}
