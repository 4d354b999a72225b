import {DomainError} from '@trajin/domain';
import {sql} from 'kysely';
import {LEDGER_STATEMENTS} from './migrations/001-ledger.ts';
import {MASTER_DATA_STATEMENTS} from './migrations/001-master-data.ts';
import {SEARCH_STATEMENTS} from './migrations/001-search.ts';
import {SYNC_STATE_STATEMENTS} from './migrations/001-sync-state.ts';
import {TRANSACTION_STATEMENTS} from './migrations/001-transactions.ts';
import type {Executor} from './tables.ts';

/** Entry N - 1 upgrades the format to version N, which `PRAGMA user_version` stores. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    ...SYNC_STATE_STATEMENTS,
    ...MASTER_DATA_STATEMENTS,
    ...TRANSACTION_STATEMENTS,
    ...LEDGER_STATEMENTS,
    ...SEARCH_STATEMENTS,
  ],
];

export async function migrateDatabase(executor: Executor): Promise<void> {
  const {rows} = await sql<{user_version: number}>`PRAGMA user_version`.execute(executor);
  const storedVersion = rows[0].user_version;
  if (storedVersion > MIGRATIONS.length) {
    throw new DomainError('updateRequired', `user_version must be at most ${MIGRATIONS.length}, got ${storedVersion}`);
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version++) {
    await executor.transaction().execute(async transaction => {
      for (const statement of [...MIGRATIONS[version - 1], `PRAGMA user_version = ${version}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
