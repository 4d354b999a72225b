import {createId, type InstallationRequest} from '@trajin/domain';
import {postInstallation} from '../../api/accountApi.ts';
import type {Repositories} from '../../database/repositories/index.ts';
import type {SyncContext} from './syncContext.ts';

/** Registers this database's installation, or its first one. The server answers with a new one if it was revoked. */
export async function registerInstallation(context: SyncContext): Promise<void> {
  const registration = await context.database.repositories.localState.getValue('registration');
  await requestRegistration(context, {
    id: registration?.installation.id ?? createId(),
    assigned: registration?.installation ?? null,
  });
}

/** Gives a cloned device its own sub-series and chain. Its queued items keep the installation that created them. */
export function registerNewInstallation(context: SyncContext): Promise<void> {
  return requestRegistration(context, {id: createId(), assigned: null});
}

async function requestRegistration(
  {api, database, deviceName}: SyncContext,
  request: Omit<InstallationRequest, 'deviceName'>,
): Promise<void> {
  const registration = await postInstallation(api, {...request, deviceName});
  await database.runTransaction(async repositories => {
    const previousRegistration = await repositories.localState.getValue('registration');
    if (previousRegistration && previousRegistration.epoch !== registration.epoch) {
      await prepareResend(repositories);
    }
    if (previousRegistration && previousRegistration.installation.id !== registration.installation.id) {
      const installations = (await repositories.localState.getValue('earlierInstallations')) ?? [];
      await repositories.localState.setValues({
        earlierInstallations: [...installations, previousRegistration.installation],
      });
    }
    await repositories.localState.setValues({registration});
  });
  api.installationId = registration.installation.id;
}

/** The server was restored from a backup: push every kept item again, which it deduplicates, and pull from the start. */
async function prepareResend({syncItems, pendingEffects, recovery, localState}: Repositories): Promise<void> {
  await syncItems.requeueSentItems();
  await pendingEffects.clearCommitVersions();
  await recovery.clearVersions();
  await localState.setValues({pullCursor: null, restoreStatus: 'recovering'});
}
