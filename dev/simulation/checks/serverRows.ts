import type {SyncedRows, SyncedTable} from '@trajin/domain';
import {findRows} from '../../../server/src/database/syncedRows.ts';
import type {Simulation} from '../createSimulation.ts';

export type ServerRows = {[Table in SyncedTable]: SyncedRows[Table][]};

export async function readServerRows({server, companyId}: Simulation): Promise<ServerRows> {
  const {database} = server.context;
  const tables = Object.keys(database.syncedModels) as SyncedTable[];
  const entries = tables.map(async table => [table, await findRows({database, companyId}, table)]);
  return Object.fromEntries(await Promise.all(entries));
}
