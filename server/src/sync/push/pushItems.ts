import {
  DomainError,
  indexById,
  listDistinct,
  type Company,
  type Installation,
  type PushRequest,
  type PushResponse,
} from '@trajin/domain';
import {DatabaseError, ValidationError} from 'sequelize';
import type {TableInsert} from '../../database/bulkInsert.ts';
import {runCompanyTransaction, type WriteScope} from '../../database/companyScope.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {ServerContext} from '../../dependencies.ts';
import type {Actor} from '../../http/actor.ts';
import {assertSameEpoch} from '../epoch.ts';
import {UnloadedRowError, type ChangedRows, type WorkingSet} from '../workingSet.ts';
import {createWorkingSet, saveWorkingSet} from '../workingSetStorage.ts';
import {raiseDuplicateAlerts} from './duplicateAlerts.ts';
import {evaluateBatch} from './evaluateBatch.ts';
import {parseItem, type ParsedItem} from './parseItem.ts';
import {findReceipts, listClonedInstallationIds} from './receipts.ts';

/** Runs inside the push transaction, after its rows are saved, to queue the jobs that follow from them. */
export type PushListener = (scope: WriteScope, changedRows: ChangedRows, company: Company) => Promise<void>;

export interface SyncContext extends ServerContext {
  pushListeners: PushListener[];
}

const REEVALUATED_ATTRIBUTES = ['status', 'commitVersion', 'errorCode', 'error', 'quarantinedPayload'];

/** The SQLSTATE classes for data exceptions, constraint violations and exceeded limits. */
const DATA_ERROR_PATTERN = /^(21|22|23|54)/;

export function pushItems(context: SyncContext, actor: Actor, {epoch, items}: PushRequest): Promise<PushResponse> {
  return storeOrSplitBatch(context, actor, epoch, items.map(parseItem));
}

/** An item that would fail its batch on every retry is found by bisection and quarantined, so it blocks no queue. */
async function storeOrSplitBatch(
  context: SyncContext,
  actor: Actor,
  epoch: string,
  items: ParsedItem[],
): Promise<PushResponse> {
  try {
    return await storeBatch(context, actor, epoch, items);
  } catch (error) {
    if (!isCausedByData(error)) {
      throw error;
    }
    if (items.length === 1) {
      context.logger.error({err: error, companyId: actor.companyId}, 'Sync item cannot be stored');
      const change = new DomainError('unexpected', `item ${items[0].id} cannot be stored`);
      return storeBatch(context, actor, epoch, [{...items[0], change}]);
    }
    const middleIndex = Math.ceil(items.length / 2);
    const first = await storeOrSplitBatch(context, actor, epoch, items.slice(0, middleIndex));
    const second = await storeOrSplitBatch(context, actor, epoch, items.slice(middleIndex));
    return {results: [...first.results, ...second.results], isCloned: first.isCloned || second.isCloned};
  }
}

/** False for an outage, which must leave the items pending on the device. */
function isCausedByData(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return DATA_ERROR_PATTERN.test((error.parent as {code?: string}).code ?? '');
  }
  return [ValidationError, UnloadedRowError, TypeError, RangeError].some(errorClass => error instanceof errorClass);
}

/** Stores a batch, its effects and its results in one transaction, so that a replay changes nothing. */
function storeBatch(context: SyncContext, actor: Actor, epoch: string, items: ParsedItem[]): Promise<PushResponse> {
  return runCompanyTransaction(context, actor.companyId, async scope => {
    assertSameEpoch(epoch, scope.epoch);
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

    await saveUpload(context, scope, workingSet, [
      {model: context.database.syncItems, rows: newReceipts, updatedAttributes: REEVALUATED_ATTRIBUTES},
    ]);
    return {results, isCloned: clonedInstallations.some(({id}) => id === actor.installationId)};
  });
}

export async function saveUpload(
  context: SyncContext,
  scope: WriteScope,
  workingSet: WorkingSet,
  otherInserts: readonly TableInsert[] = [],
): Promise<void> {
  const changedRows = workingSet.getChangedRows();
  await saveWorkingSet(scope, workingSet, otherInserts);
  await raiseDuplicateAlerts(scope, changedRows);
  for (const listener of context.pushListeners) {
    await listener(scope, changedRows, workingSet.getRow('companies', scope.companyId));
  }
}

export async function findInstallations(
  {database, companyId, transaction}: WriteScope,
  rows: readonly {installationId: string}[],
): Promise<Map<string, Installation>> {
  const id = listDistinct(rows.map(row => row.installationId));
  return indexById(await database.installations.findAll({where: {companyId, id}, raw: true, transaction}));
}
