import BackgroundFetch from 'react-native-background-fetch';

import type {BackgroundScheduler} from './types.ts';

/** The shortest interval that Android and iOS accept. */
const FETCH_INTERVAL_MINUTES = 15;

async function schedulePeriodicTask(task: () => Promise<void>): Promise<void> {
  // On iOS, configure() rejects if Background App Refresh is off or restricted.
  if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
    return;
  }

  // The OS throttles an app that does not call finish(), whether the task succeeds, fails or times out.
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  await BackgroundFetch.configure(
    {minimumFetchInterval: FETCH_INTERVAL_MINUTES, requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY},
    runTask,
    timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
  );
}

export const backgroundScheduler: BackgroundScheduler = {schedulePeriodicTask};
