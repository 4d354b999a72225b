import {postRecords} from '../../api/syncApi.ts';
import {RequestRefusedError} from '../../api/apiError.ts';
import type {SyncContext} from './syncContext.ts';

/** Fetches the status of this installation's pending records. Returns true if one is no longer pending. */
export async function submitPendingRecords({api, database}: SyncContext): Promise<boolean> {
  const records = await database.repositories.records.listPendingRecords(api.installationId!);
  if (records.length === 0) {
    return false;
  }
  try {
    const {statuses} = await postRecords(api, {records});
    await database.repositories.records.saveStatuses(statuses);
    return statuses.some(status => status.submitStatus !== 'pending');
  } catch (error) {
    // The push has reported a refused record on its own item, and the pull brings the status of the others.
    if (error instanceof RequestRefusedError) {
      return false;
    }
    throw error;
  }
}
