import type {Installation, InstallationResponse} from '@trajin/domain';
import {sql} from 'kysely';
import {insertRows} from '../bulkInsert.ts';
import {Repository} from './repository.ts';

export interface PullProgress {
  pulledRowCount: number;
  totalRowCount: number;
}

/** Values that belong to this device and never sync. */
interface LocalValues {
  registration: InstallationResponse;
  /** What this database was registered as before. Queued items can still name them. */
  earlierInstallations: Installation[];
  /** Set once the server has been restored from a backup; see recoverLostRows. */
  restoreStatus: 'recovering' | 'recovered';
  pullCursor: string;
  /** Set while the first pull is incomplete. */
  firstPullProgress: PullProgress;
  /** Set once master data and open documents have arrived. */
  canSell: true;
  /** The device lacks closed documents and payments from before this date. */
  historyStartDate: string;
  lastSyncAt: string;
}

export class LocalStateRepository extends Repository {
  async getValue<Key extends keyof LocalValues>(key: Key): Promise<LocalValues[Key] | null> {
    const row = await this.executor.selectFrom('localValues').select('value').where('id', '=', key).executeTakeFirst();
    return (row?.value ?? null) as LocalValues[Key] | null;
  }

  /** A null value clears its key. */
  setValues(values: {[Key in keyof LocalValues]?: LocalValues[Key] | null}): Promise<void> {
    const rows = Object.entries(values).map(([id, value]) => ({id, value}));
    return insertRows(this.executor, 'localValues', rows, 'all');
  }

  /** Returns 1 on the first call for `counterId`. Inside a transaction that rolls back, the value is not used up. */
  async incrementCounter(counterId: string): Promise<number> {
    const {lastValue} = await this.executor
      .insertInto('counters')
      .values({id: counterId, lastValue: 1})
      .onConflict(conflict => conflict.column('id').doUpdateSet({lastValue: sql`lastValue + 1`}))
      .returning('lastValue')
      .executeTakeFirstOrThrow();
    return lastValue;
  }

  async getCounter(counterId: string): Promise<number> {
    const row = await this.executor
      .selectFrom('counters')
      .select('lastValue')
      .where('id', '=', counterId)
      .executeTakeFirst();
    return row?.lastValue ?? 0;
  }
}
