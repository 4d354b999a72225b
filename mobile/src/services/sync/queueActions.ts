import {DomainError, isMasterChange, parseChange, type MasterChange, type MasterTable} from '@trajin/domain';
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
    const {entity, payload} = await takeConflict(write.repositories, itemId);
    await saveMasterRows<MasterTable>(
      write,
      entity,
      payload.edits.map(edit => edit.row),
    );
  });
}

/** Accepts the server's row and forgets the edit that lost. */
export function dismissConflict(context: ServiceContext, itemId: string): Promise<void> {
  return runWrite(context, async ({repositories}) => {
    await takeConflict(repositories, itemId);
  });
}

async function takeConflict({syncItems}: Repositories, itemId: string): Promise<MasterChange> {
  const item = await syncItems.findItem(itemId);
  const change = item?.status === 'conflict' && parseChange(item);
  if (!change || !isMasterChange(change)) {
    throw new DomainError('notFound', `status of item ${itemId} must be conflict, got ${item?.status}`);
  }
  await syncItems.deleteItem(itemId);
  return change;
}
