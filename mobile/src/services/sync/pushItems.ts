import {encodeRowSet, type ItemResult, type MasterChange, type PushResponse, type SyncItem} from '@trajin/domain';
import {RequestRefusedError} from '../../api/apiError.ts';
import {fetchSentResults, postSyncItems} from '../../api/syncApi.ts';
import type {Repositories} from '../../database/repositories/index.ts';
import {registerNewInstallation} from './registration.ts';
import type {SyncContext} from './syncContext.ts';

export function isRegistrationError(error: unknown): boolean {
  return (
    error instanceof RequestRefusedError && (error.code === 'epochChanged' || error.code === 'installationUnknown')
  );
}

/** Pushes the oldest pending items and stores their results. Returns the items; none when the queue is empty. */
export async function pushNextBatch(context: SyncContext, maxPayloadLength: number): Promise<SyncItem[]> {
  const {database, userId} = context;
  const user = await database.repositories.rows.getById('users', userId);
  const items = await database.repositories.syncItems.listNextBatch(
    user.role === 'admin' ? null : userId,
    maxPayloadLength,
  );
  if (items.length === 0) {
    return [];
  }
  const {results, isCloned} = await sendBatch(context, items);
  if (isCloned) {
    await registerNewInstallation(context);
  }
  await database.runTransaction(repositories => saveResults(repositories, items, results));
  return items;
}

/**
 * Marks as sent the items that an earlier user of this device pushed without receiving the response.
 * A seller cannot push them again, and the pulled rows already include their effects.
 */
export async function settleOtherUsersItems({api, database, userId}: SyncContext): Promise<void> {
  const pendingItems = await database.repositories.syncItems.listNextBatch(null, Infinity);
  const items = pendingItems.filter(item => item.userId !== userId);
  if (items.length > 0) {
    const {results} = await fetchSentResults(api, {itemIds: items.map(item => item.id)});
    await database.runTransaction(repositories => saveResults(repositories, items, results));
  }
}

async function sendBatch({api, database}: SyncContext, items: SyncItem[]): Promise<PushResponse> {
  const {epoch} = (await database.repositories.localState.getValue('registration'))!;
  try {
    return await postSyncItems(api, {epoch, items});
  } catch (error) {
    if (!(error instanceof RequestRefusedError) || isRegistrationError(error)) {
      throw error;
    }
    return {
      results: items.map(({id}) => ({id, status: 'failed', errorCode: error.code, error: error.message})),
      isCloned: false,
    };
  }
}

async function saveResults(repositories: Repositories, items: SyncItem[], results: ItemResult[]): Promise<void> {
  const sentResults = results.filter(result => result.status === 'sent');
  await repositories.syncItems.saveOutcomes(results);
  await repositories.syncItems.deleteSupersededEdits(sentResults.map(result => result.id));
  await repositories.pendingEffects.setCommitVersions(sentResults);
  for (const result of results.filter(candidate => candidate.status === 'conflict')) {
    const change = items.find(item => item.id === result.id) as MasterChange;
    await replaceWithServerRows(repositories, change, result.serverRows);
  }
}

/** The server's rows replace the edit that lost. A row that the server refused to create is hidden. */
async function replaceWithServerRows(
  {rows}: Repositories,
  {entity, payload}: MasterChange,
  serverRows: {id: string}[],
): Promise<void> {
  const editedIds = payload.edits.map(({row}) => row.id);
  await rows.upsertServerRows(encodeRowSet(entity, serverRows));
  await rows.markDeleted(
    entity,
    editedIds.filter(id => !serverRows.some(row => row.id === id)),
  );
}
