import {addDays, HISTORY_DAYS, type PullResponse} from '@trajin/domain';
import {fetchChanges} from '../../api/syncApi.ts';
import type {Repositories} from '../../database/repositories/index.ts';
import {applyPage} from './applyPage.ts';
import {getItemCounterId} from './enqueueChange.ts';
import {registerNewInstallation} from './registration.ts';
import type {SyncContext} from './syncContext.ts';

export interface PullObserver {
  onDataChanged(): Promise<void>;
  /** Replaces onDataChanged within the history, whose hundreds of pages would each reload every open screen. */
  onHistoryProgress(): Promise<void>;
  /** Asked after each page, so that a sale does not wait behind a long download. */
  shouldPause(): boolean;
}

export interface PullOutcome {
  isComplete: boolean;
  hasChanges: boolean;
  historyStartDate: string;
}

/** Pulls page after page. Each page commits with its cursor, so an interrupted pull resumes where it stopped. */
export async function pullChanges(context: SyncContext, observer: PullObserver): Promise<PullOutcome> {
  const {api, database} = context;
  let hasChanges = false;
  let startsInHistory = false;
  let page = await fetchChanges(api, await database.repositories.localState.getValue('pullCursor'));
  if (await isClone(context, page)) {
    await registerNewInstallation(context);
  }
  while (true) {
    const isComplete = page.completeVersion !== null;
    // The next page downloads while this one is written.
    const nextPage = isComplete || observer.shouldPause() ? null : fetchChanges(api, page.cursor);
    // A download that fails while the page is being written is reported by the await below.
    nextPage?.catch(() => {});

    if (await storePage(context, page)) {
      hasChanges = true;
      const isWithinHistory = startsInHistory && page.phase === 'history';
      await (isWithinHistory ? observer.onHistoryProgress() : observer.onDataChanged());
    }
    if (!nextPage) {
      return {isComplete, hasChanges, historyStartDate: getHistoryStartDate(page)};
    }
    startsInHistory = page.phase === 'history';
    page = await nextPage;
  }
}

/** True if the server holds an item of this installation that this database did not create. */
async function isClone({api, database}: SyncContext, {lastItem}: PullResponse): Promise<boolean> {
  if (!lastItem) {
    return false;
  }
  const {syncItems, localState} = database.repositories;
  const localItemId = await syncItems.findIdBySequence(api.installationId!, lastItem.sequence);
  if (localItemId !== null) {
    return localItemId !== lastItem.id;
  }
  return lastItem.sequence > (await localState.getCounter(getItemCounterId(api.installationId!)));
}

function getHistoryStartDate({serverTime}: PullResponse): string {
  return addDays(serverTime.slice(0, 10), -HISTORY_DAYS);
}

function storePage({database, clock, userId}: SyncContext, page: PullResponse): Promise<boolean> {
  const now = clock.getCurrentTime();
  const historyStartDate = getHistoryStartDate(page);
  return database.runTransaction(async repositories => {
    const hasChanges = await applyPage(repositories, page, userId);
    await saveProgress(repositories, page);
    await deleteForbiddenRows(repositories, userId);
    if (page.totalRowCount !== null && (await repositories.localState.getValue('historyStartDate')) === null) {
      await repositories.localState.setValues({historyStartDate});
    }
    if (page.completeVersion !== null) {
      await repositories.localState.setValues({lastSyncAt: now.toISOString()});
      await repositories.syncItems.stampSentItems(page.serverTime);
      await repositories.syncItems.deleteItemsSentBefore(historyStartDate);
    }
    return hasChanges;
  });
}

/**
 * Removes what another session left on the device if `userId` is, or has become, a seller. It must commit with the
 * seller's cursor: with the previous user's cursor, the server would not send those rows to that user again.
 */
async function deleteForbiddenRows({rows}: Repositories, userId: string): Promise<void> {
  const user = await rows.getById('users', userId);
  if (user.role !== 'admin') {
    await rows.deleteAdminOnlyRows(userId);
  }
}

async function saveProgress(
  {localState}: Repositories,
  {cursor, phase, rowSets, totalRowCount}: PullResponse,
): Promise<void> {
  if (phase === 'changes') {
    return localState.setValues({pullCursor: cursor, firstPullProgress: null, canSell: true});
  }
  const previous =
    totalRowCount === null ? await localState.getValue('firstPullProgress') : {pulledRowCount: 0, totalRowCount};
  // The server's total counts a document, its state and its records as one row.
  const pageRowCount = rowSets
    .filter(({table}) => table !== 'documents' && table !== 'invoiceRecords')
    .reduce((count, {rows}) => count + rows.length, 0);
  const firstPullProgress = previous && {
    ...previous,
    pulledRowCount: Math.min(previous.pulledRowCount + pageRowCount, previous.totalRowCount),
  };
  await localState.setValues({pullCursor: cursor, firstPullProgress, ...(phase === 'history' && {canSell: true})});
}
