import {isMasterChange, parseChange, type MasterChange, type MasterTable} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import {runWrite} from '../runWrite.ts';
import {saveMasterRows} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';

/** Queues a failed item again, together with the items that failed because they depend on another. */
export function retryItem(context: ServiceContext, itemId: string): Promise<void> {
  return runWrite(context, async ({repositories}) => {
    await repositories.syncItems.requeueFailedItem(itemId);
    await repositories.syncItems.requeueDependentItems();
  });
}

/** Saves the edit that lost a conflict as a new edit of the server's row. */
export function reapplyConflict(context: ServiceContext, itemId: string): Promise<void> {
  return runWrite(context, async write => {
    const change = await dequeueConflict(write.repositories, itemId);
    if (change) {
      const rows = change.payload.edits.map(edit => edit.row);
      await saveMasterRows<MasterTable>(write, change.entity, rows);
    }
  });
}

/** Accepts the server's row and discards the conflicting edit. */
export function dismissConflict(context: ServiceContext, itemId: string): Promise<void> {
  return runWrite(context, async ({repositories}) => {
    await dequeueConflict(repositories, itemId);
  });
}

/** Returns null if the conflict is already resolved, as it is for the second tap of a double tap. */
async function dequeueConflict({syncItems}: Repositories, itemId: string): Promise<MasterChange | null> {
  const item = await syncItems.findItem(itemId);
  const change = item?.status === 'conflict' && parseChange(item);
  if (!change || !isMasterChange(change)) {
    return null;
  }
  await syncItems.deleteItem(itemId);
  return change;
}
