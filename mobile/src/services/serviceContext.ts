import type {ApiClient} from '../api/client.ts';
import type {AppDatabase} from '../database/database.ts';
import type {Clock} from '../platform/types.ts';

/** What a use case needs: the signed-in user's database, server and sync engine. */
export interface ServiceContext {
  database: AppDatabase;
  api: ApiClient;
  clock: Clock;
  userId: string;
  appVersion: string;
  isReadOnly(): boolean;
  /** Pushes and pulls. Rejects with the DomainError that stopped the sync. */
  syncNow(): Promise<void>;
  /** Updates the sync counters and the screens, and starts a sync in the background. */
  notifyLocalWrite(): Promise<void>;
}
