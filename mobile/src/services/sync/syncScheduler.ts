import type {SyncStatus} from '../../store/syncStore.ts';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const POLL_INTERVAL_MS = 60_000;
const FAILURE_BACKOFF_FACTOR = 2;
// AEAT receives a record either at once or after its wait time of about 60 s, so polls in between find no result.
const PENDING_RECORD_BACKOFF_FACTOR = 4;

type RecordStatus = Pick<SyncStatus, 'pendingRecordCount'>;

/** Starts automatic syncs: on request, with backoff after a failure or while records are pending, and periodically. */
export class SyncScheduler {
  private readonly runSync: () => Promise<void>;
  private readonly getStatus: () => RecordStatus;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private isActive = false;

  constructor(runSync: () => Promise<void>, getStatus: () => RecordStatus) {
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
      this.scheduleSync(this.getRetryDelay(FAILURE_BACKOFF_FACTOR, MAX_RETRY_DELAY_MS));
    } else if (this.getStatus().pendingRecordCount > 0) {
      this.scheduleSync(this.getRetryDelay(PENDING_RECORD_BACKOFF_FACTOR, POLL_INTERVAL_MS));
    } else {
      this.retryCount = 0;
      this.scheduleSync(POLL_INTERVAL_MS);
    }
  }

  /** Grows by `factor` with each call. The jitter keeps a fleet of devices from retrying at once after an outage. */
  private getRetryDelay(factor: number, maxDelayMs: number): number {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * factor ** this.retryCount++, maxDelayMs);
    return delayMs * (0.75 + Math.random() / 4);
  }
}
