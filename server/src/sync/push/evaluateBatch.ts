import {
  buildConfig,
  createRowKeys,
  DEFAULT_CONFIG,
  DomainError,
  getAlertId,
  isMasterChange,
  isMasterTable,
  type Change,
  type Draft,
  type Installation,
  type ItemResult,
  type MasterTable,
  type RowKey,
} from '@trajin/domain';
import type {ItemReceipt} from '../../database/models/syncStateModels.ts';
import type {Actor} from '../../http/actor.ts';
import {loadTransactionRows} from '../applyTransaction.ts';
import type {WorkingSet} from '../workingSet.ts';
import type {ItemContext} from './checkTransaction.ts';
import type {ParsedItem} from './parseItem.ts';
import {updateQuarantineAlert} from './quarantine.ts';
import type {StoredReceipt} from './receipts.ts';
import {CONFLICT_CODES, listMasterKeys, receiveMasterChange} from './receiveMasterChange.ts';
import {receiveTransaction} from './receiveTransaction.ts';

export interface UploadContext {
  workingSet: WorkingSet;
  actor: Actor;
  /** The company's installations that the items name, by ID. */
  installations: Map<string, Installation>;
}

export interface BatchContext extends UploadContext {
  /** The stored receipts of the batch's items, by item ID. */
  receipts: Map<string, StoredReceipt>;
  hasProductionRecords: boolean;
}

export interface BatchOutcome {
  results: ItemResult[];
  newReceipts: ItemReceipt[];
}

/** Applies `items` to the working set in order. An item that fails changes nothing and blocks no other. */
export async function evaluateBatch(context: BatchContext, items: readonly ParsedItem[]): Promise<BatchOutcome> {
  await loadBatchRows(context, items);
  const newReceipts = new Map<string, ItemReceipt>();
  const results = items.map((item): ItemResult => {
    const storedReceipt = newReceipts.get(item.id) ?? context.receipts.get(item.id);
    if (storedReceipt && storedReceipt.payloadHash !== item.payloadHash) {
      return {
        id: item.id,
        status: 'failed',
        errorCode: 'duplicateId',
        error: `item ${item.id} was received with other content`,
      };
    }
    if (storedReceipt && storedReceipt.status !== 'failed') {
      return buildResult(context, item, storedReceipt);
    }
    const receipt = evaluateItem(context, item);
    updateQuarantineAlert(context.workingSet, item, receipt, storedReceipt !== undefined);
    newReceipts.set(item.id, receipt);
    return buildResult(context, item, receipt);
  });
  return {results, newReceipts: [...newReceipts.values()]};
}

/** Returns the keys of the rows that getItemContext reads. */
export function listAccessKeys({companyId}: Actor, authorIds: string[]): RowKey[] {
  return [
    {table: 'companies', id: companyId},
    ...createRowKeys('configEntries', Object.keys(DEFAULT_CONFIG)),
    ...createRowKeys('users', authorIds),
  ];
}

function loadBatchRows({workingSet, actor, receipts}: BatchContext, items: readonly ParsedItem[]): Promise<void> {
  const unsentItems = items.filter(item => receipts.get(item.id)?.status !== 'sent');
  const changes = unsentItems.flatMap(({change}) => (change instanceof DomainError ? [] : [change]));
  const transactions = changes.flatMap(change => (isMasterChange(change) ? [] : [change.payload]));
  const authorIds = items.map(item => item.userId);
  const quarantineAlertIds = [...receipts.values()]
    .filter(receipt => receipt.status === 'failed')
    .map(receipt => getAlertId('quarantinedItem', receipt.id));
  return loadTransactionRows(workingSet, transactions, [
    ...listAccessKeys(actor, authorIds),
    ...changes.filter(isMasterChange).flatMap(listMasterKeys),
    ...createRowKeys('alerts', quarantineAlertIds),
  ]);
}

/** An item runs with the rights of its author. Only an admin uploads the items of another user. */
export function getItemContext(
  {workingSet, actor, installations}: UploadContext,
  {userId, installationId}: {userId: string; installationId: string},
): ItemContext {
  const user = workingSet.findRow('users', userId);
  const installation = installations.get(installationId);
  if (userId !== actor.userId && actor.role !== 'admin') {
    throw new DomainError(
      'ownershipMismatch',
      `user ${actor.userId} cannot upload for userId ${userId} and installationId ${installationId}`,
    );
  }
  if (!user || !installation) {
    throw new DomainError('missingReference', `the company lacks userId ${userId} or installationId ${installationId}`);
  }
  const configEntries = Object.keys(DEFAULT_CONFIG).flatMap(key => workingSet.findRow('configEntries', key) ?? []);
  return {
    workingSet,
    installation,
    user,
    company: workingSet.getRow('companies', actor.companyId),
    config: buildConfig(configEntries),
  };
}

function evaluateItem(context: BatchContext, item: ParsedItem): ItemReceipt {
  const {id, installationId, sequence, userId, entity, payloadHash} = item;
  const {version: commitVersion, now: receivedAt} = context.workingSet;
  const receipt = {
    id,
    installationId,
    sequence,
    userId,
    entity,
    payloadHash,
    commitVersion,
    receivedAt,
    quarantinedPayload: null,
  };

  const error = item.change instanceof DomainError ? item.change : tryApplyChange(context, item, item.change);
  if (!error) {
    return {...receipt, status: 'sent', errorCode: null, error: null};
  }
  const refusal = {...receipt, errorCode: error.code, error: error.message};
  if (isMasterTable(entity)) {
    return {...refusal, status: CONFLICT_CODES.includes(error.code) ? 'conflict' : 'failed'};
  }
  return {...refusal, status: 'failed', quarantinedPayload: item.payloadJson};
}

/** Returns the rule that `change` broke, or null if it was applied. */
function tryApplyChange(context: BatchContext, item: ParsedItem, change: Change): DomainError | null {
  try {
    const itemContext = getItemContext(context, item);
    if (isMasterChange(change)) {
      receiveMasterChange({...itemContext, hasProductionRecords: context.hasProductionRecords}, change);
    } else {
      receiveTransaction(itemContext, change.payload);
    }
    return null;
  } catch (error) {
    if (error instanceof DomainError) {
      return error;
    }
    throw error;
  }
}

function buildResult(
  {workingSet, actor}: UploadContext,
  {id, userId, change}: ParsedItem,
  receipt: StoredReceipt,
): ItemResult {
  if (receipt.status === 'sent') {
    return {id, status: 'sent', commitVersion: receipt.commitVersion};
  }
  const refusal = {id, errorCode: receipt.errorCode!, error: receipt.error!};
  if (receipt.status === 'failed' || change instanceof DomainError || !isMasterChange(change)) {
    return {...refusal, status: 'failed'};
  }
  const storedRows = change.payload.edits
    .flatMap(({row}) => workingSet.findRow(change.entity, row.id) ?? [])
    .filter(row => canReadRow(actor, userId, change.entity, row));
  return {
    ...refusal,
    status: 'conflict',
    serverRows: storedRows.map(({writerInstallationId: _writerId, ...row}) => row),
  };
}

/** Alerts belong to admins. A draft belongs to its author, for whom an admin can upload. */
function canReadRow(actor: Actor, authorId: string, table: MasterTable, row: object): boolean {
  if (table === 'drafts') {
    return (row as Draft).userId === (actor.role === 'admin' ? authorId : actor.userId);
  }
  return table !== 'alerts' || actor.role === 'admin';
}
