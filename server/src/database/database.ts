import type {Client} from 'pg';
import {Sequelize} from 'sequelize';
import {createKeyedLimiter, type KeyedLimiter} from './keyedLimiter.ts';
import {defineAccountModels, type AccountModels} from './models/accountModels.ts';
import {defineErpModels, type ErpModels} from './models/erpModels.ts';
import {defineImportModels, type ImportModels} from './models/importModels.ts';
import {defineSyncedModels, type SyncedModels} from './models/syncedModels.ts';
import {defineSyncStateModels, type SyncStateModels} from './models/syncStateModels.ts';
import {defineVerifactuModels, type VerifactuModels} from './models/verifactuModels.ts';

/** ERP runs can hold up to 8 of these connections for minutes. */
const POOL_SIZE = 15;
/** One writer holds the company's version lock and the next waits for it. */
const WRITERS_PER_COMPANY = 2;
// PostgreSQL's defaults suit long queries on rotating disks. To read a few hundred rows by key, they scan the whole
// table and start parallel workers, which takes several times as long as the index lookups.
export const PLANNER_SETTINGS_SQL =
  'SET random_page_cost = 1.1; SET max_parallel_workers_per_gather = 0; SET jit = off';

export interface Database extends SyncStateModels, AccountModels, ErpModels, ImportModels, VerifactuModels {
  sequelize: Sequelize;
  /** Read and write these through syncedRows.ts, which scopes them by company and stamps their version. */
  syncedModels: SyncedModels;
  /** Queues a company's further writers without a connection, so that they cannot exhaust the pool. */
  limitCompanyWriters: KeyedLimiter;
}

export function createDatabase(databaseUrl: string): Database {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: {max: POOL_SIZE},
    define: {underscored: true, timestamps: false},
    hooks: {
      async afterConnect(connection) {
        await (connection as Client).query(PLANNER_SETTINGS_SQL);
      },
    },
  });
  return {
    sequelize,
    syncedModels: defineSyncedModels(sequelize),
    limitCompanyWriters: createKeyedLimiter(WRITERS_PER_COMPANY),
    ...defineSyncStateModels(sequelize),
    ...defineAccountModels(sequelize),
    ...defineErpModels(sequelize),
    ...defineImportModels(sequelize),
    ...defineVerifactuModels(sequelize),
  };
}
