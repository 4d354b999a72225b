import {Sequelize} from 'sequelize';
import {defineAccountModels, type AccountModels} from './models/accountModels.ts';
import {defineErpModels, type ErpModels} from './models/erpModels.ts';
import {defineImportModels, type ImportModels} from './models/importModels.ts';
import {defineSyncedModels, type SyncedModels} from './models/syncedModels.ts';
import {defineSyncStateModels, type SyncStateModels} from './models/syncStateModels.ts';
import {defineVerifactuModels, type VerifactuModels} from './models/verifactuModels.ts';

const POOL_SIZE = 10;

export interface Database extends SyncStateModels, AccountModels, ErpModels, ImportModels, VerifactuModels {
  sequelize: Sequelize;
  /** Read and write these through syncedRows.ts, which scopes them by company and stamps their version. */
  syncedModels: SyncedModels;
}

export function createDatabase(databaseUrl: string): Database {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: {max: POOL_SIZE},
    define: {underscored: true, timestamps: false},
  });
  return {
    sequelize,
    syncedModels: defineSyncedModels(sequelize),
    ...defineSyncStateModels(sequelize),
    ...defineAccountModels(sequelize),
    ...defineErpModels(sequelize),
    ...defineImportModels(sequelize),
    ...defineVerifactuModels(sequelize),
  };
}
