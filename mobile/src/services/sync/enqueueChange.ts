import {createId, DomainError, LIMITS, type Change, type SyncItem} from '@trajin/domain';
import type {WriteContext} from '../runWrite.ts';

export function getItemCounterId(installationId: string): string {
  return `syncItems:${installationId}`;
}

/** Queues `change` as the installation's next SyncItem and returns the item's ID. */
export async function enqueueChange(
  {repositories, installation, user, now}: WriteContext,
  {entity, payload}: Change,
  {recordId, op}: Pick<SyncItem, 'recordId' | 'op'>,
): Promise<string> {
  const payloadJson = JSON.stringify(payload);
  if (payloadJson.length > LIMITS.syncItemLength) {
    throw new DomainError(
      'itemTooLarge',
      `payload must be at most ${LIMITS.syncItemLength} characters, got ${payloadJson.length}`,
    );
  }
  const id = createId();
  const sequence = await repositories.localState.incrementCounter(getItemCounterId(installation.id));
  const item = {
    id,
    installationId: installation.id,
    sequence,
    userId: user.id,
    entity,
    recordId,
    op,
    createdAt: now.toISOString(),
  };
  await repositories.syncItems.enqueueItem(item, payloadJson);
  return id;
}
