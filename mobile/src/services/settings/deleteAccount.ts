import {postAccountDeletion} from '../../api/teamApi.ts';
import type {AppRuntime} from '../session/appRuntime.ts';

/** Syncs first, because after a sole trader's account is gone nobody could upload the device's last invoices. */
export async function deleteAccount(runtime: AppRuntime, password: string): Promise<void> {
  await runtime.syncNow();
  await postAccountDeletion(runtime.getApiClient(), password);
  await runtime.signOut();
}
