import type {SyncStatus} from '../../store/syncStore.ts';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const POLL_INTERVAL_MS = 60_000;

/** Starts automatic syncs: on request, with backoff after a failure or while records are pending, and periodically. */
export class SyncScheduler {
  private readonly runSync: () => Promise<void>;
  private readonly getStatus: () => SyncStatus;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private isActive = false;

  constructor(runSync: () => Promise<void>, getStatus: () => SyncStatus) {
    this.runSync = runSync;
    this.getStatus = getStatus;
  }

  start(): void {
    this.isActive = true;
    this.requestSync();
  }

  stop(): void {
    this.isActive = false;
    clearTimeout(this.timer);
  }

  /** Syncs now and restarts the backoff. */
  requestSync(): void {
    this.retryCount = 0;
    clearTimeout(this.timer);
    if (this.isActive) {
      void this.syncAndReschedule();
    }
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isActive) {
      this.timer = setTimeout(() => this.syncAndReschedule(), delayMs);
    }
  }

  private async syncAndReschedule(): Promise<void> {
    // The engine publishes a failure as the status's errorCode.
    const [outcome] = await Promise.allSettled([this.runSync()]);
    if (outcome.status === 'rejected') {
      this.scheduleSync(this.getRetryDelay(MAX_RETRY_DELAY_MS));
    } else if (this.getStatus().pendingRecordCount > 0) {
      this.scheduleSync(this.getRetryDelay(POLL_INTERVAL_MS));
    } else {
      this.retryCount = 0;
      this.scheduleSync(POLL_INTERVAL_MS);
    }
  }

  /** Doubles with each call. The jitter keeps a fleet of devices from retrying at once after an outage. */
  private getRetryDelay(maxDelayMs: number): number {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount++, maxDelayMs);
    return delayMs * (0.75 + Math.random() / 4);
  }
}
