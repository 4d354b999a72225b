import {DomainError, type BusinessTransaction} from '@trajin/domain';
import type {SyncStore} from '../../store/syncStore.ts';
import {pullChanges} from './pullChanges.ts';
import {isRegistrationError, pushNextBatch, settleOtherUsersItems} from './pushItems.ts';
import {recoverLostRows} from './recoverLostRows.ts';
import {registerInstallation} from './registration.ts';
import {submitPendingRecords} from './submitRecords.ts';
import type {SyncContext} from './syncContext.ts';

// About 4 s of upload at 1 Mbit/s. After a failed sync the batches shrink, so that a slower link also makes progress.
export const BATCH_PAYLOAD_LENGTH = 500_000;
const REDUCED_BATCH_PAYLOAD_LENGTH = 50_000;

/** Runs one sync at a time and publishes its status. SyncScheduler decides when. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly store: SyncStore;
  private runningSync: Promise<void> | null = null;
  private isRoundRequested = false;
  private hasNewRecords = false;
  private hasSettledOtherUsersItems = false;

  constructor(context: SyncContext, store: SyncStore) {
    this.context = context;
    this.store = store;
  }

  /** Resolves when everything queued before the call is pushed and a pull has completed. It joins a running sync. */
  runSync(): Promise<void> {
    this.isRoundRequested = true;
    this.runningSync ??= this.runRounds();
    return this.runningSync;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled([this.runningSync]);
  }

  /** Publishes the stored counters, and a new `dataRevision` that makes the screens read their data again. */
  async publishChange(): Promise<void> {
    await this.publishStatus();
    this.store.setState(({dataRevision}) => ({dataRevision: dataRevision + 1}));
  }

  private async publishStatus(): Promise<void> {
    const {syncItems, records, localState} = this.context.database.repositories;
    this.store.setState({
      ...(await syncItems.getCounts()),
      pendingRecordCount: await records.countPendingRecords(),
      lastSyncAt: await localState.getValue('lastSyncAt'),
      canSell: (await localState.getValue('canSell')) ?? false,
      firstPullProgress: await localState.getValue('firstPullProgress'),
    });
  }

  private async runRounds(): Promise<void> {
    this.store.setState({isSyncing: true});
    try {
      while (this.isRoundRequested) {
        this.isRoundRequested = false;
        await this.runRegisteredRound();
        await this.publishStatus();
      }
      this.store.setState({isSyncing: false, errorCode: null});
    } catch (error) {
      this.store.setState({isSyncing: false, errorCode: error instanceof DomainError ? error.code : 'unexpected'});
      throw error;
    } finally {
      this.runningSync = null;
    }
  }

  private async runRegisteredRound(): Promise<void> {
    try {
      await this.runRound();
    } catch (error) {
      if (!isRegistrationError(error)) {
        throw error;
      }
      await registerInstallation(this.context);
      await this.runRound();
    }
  }

  /** Pulls only after every pushed item has a result, because a pulled row may already include a pushed effect. */
  private async runRound(): Promise<void> {
    await this.pushQueue();
    if (!this.hasSettledOtherUsersItems) {
      await settleOtherUsersItems(this.context);
      this.hasSettledOtherUsersItems = true;
    }
    if (this.hasNewRecords) {
      if (await submitPendingRecords(this.context)) {
        await this.publishChange();
      }
      this.hasNewRecords = false;
    }
    const {isComplete, hasChanges, historyStartDate} = await pullChanges(this.context, {
      onDataChanged: () => this.publishChange(),
      onHistoryProgress: () => this.publishStatus(),
      shouldPause: () => this.isRoundRequested,
    });
    // The row that a failed item was missing may be among the changes.
    const requeuedCount =
      hasChanges && isComplete ? await this.context.database.repositories.syncItems.requeueDependentItems() : 0;
    if (requeuedCount > 0) {
      await this.pushQueue();
    }
    if (isComplete && (await recoverLostRows(this.context, historyStartDate))) {
      await this.publishChange();
      this.isRoundRequested = true;
    }
    this.isRoundRequested ||= !isComplete;
  }

  private async pushQueue(): Promise<void> {
    const maxPayloadLength =
      this.store.getState().errorCode === null ? BATCH_PAYLOAD_LENGTH : REDUCED_BATCH_PAYLOAD_LENGTH;
    let items = await pushNextBatch(this.context, maxPayloadLength);
    while (items.length > 0) {
      this.hasNewRecords ||= items.some(item => (item.payload as BusinessTransaction).record);
      await this.publishChange();
      items = await pushNextBatch(this.context, maxPayloadLength);
    }
  }
}
