import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PullProgress} from '../database/repositories/localState.ts';
import type {QueueCounts} from '../database/repositories/syncItems.ts';

export interface SyncStatus extends QueueCounts {
  /** What the OS reports. A connected device may still fail to reach the server; see isOffline. */
  isConnected: boolean;
  isSyncing: boolean;
  /** Why the latest sync failed: `offline`, `serverUnavailable`, `signInRequired`, `updateRequired` or another code. */
  errorCode: string | null;
  lastSyncAt: string | null;
  /** Records that AEAT has not received. */
  pendingRecordCount: number;
  /** False until the first pull has brought master data and open documents. */
  canSell: boolean;
  firstPullProgress: PullProgress | null;
  /** Increases whenever local data changes. */
  dataRevision: number;
}
export type SyncStore = StoreApi<SyncStatus>;

export function createSyncStore(): SyncStore {
  return createStore<SyncStatus>(() => ({
    pendingCount: 0,
    conflictCount: 0,
    failedCount: 0,
    isConnected: true,
    isSyncing: false,
    errorCode: null,
    lastSyncAt: null,
    pendingRecordCount: 0,
    canSell: false,
    firstPullProgress: null,
    dataRevision: 0,
  }));
}

export function isOffline({isConnected, errorCode}: Pick<SyncStatus, 'isConnected' | 'errorCode'>): boolean {
  return !isConnected || errorCode === 'offline';
}
