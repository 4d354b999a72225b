import {DomainError, requiresSyncBeforeUse} from '@trajin/domain';
import type {ServiceContext} from '../serviceContext.ts';

/** Syncs if `documentId` is another user's. */
export async function syncBeforeUse(context: ServiceContext, documentId: string): Promise<void> {
  const {rows} = context.database.repositories;
  const user = await rows.getById('users', context.userId);
  if (requiresSyncBeforeUse(user, await rows.getById('documents', documentId))) {
    await runRequiredSync(context, documentId);
  }
}

/** Throws DomainError `syncRequired` if the device is offline. */
export async function runRequiredSync(context: ServiceContext, documentId: string): Promise<void> {
  await context.syncNow().catch(error => {
    const isOffline = error instanceof DomainError && error.code === 'offline';
    throw isOffline ? new DomainError('syncRequired', `document ${documentId} cannot be used offline`) : error;
  });
}
