import type {ErpRun, ErpStatus, SyncedTable} from '@trajin/domain';
import type {WhereOptions} from 'sequelize';
import type {StoredRow} from '../../server/src/database/models/syncedModels.ts';
import {findRows} from '../../server/src/database/syncedRows.ts';
import {saveConnection} from '../../server/src/erp/connection.ts';
import {getErpStatus} from '../../server/src/erp/getErpStatus.ts';
import {requestRun} from '../../server/src/erp/runRequests.ts';
import {runErpSync} from '../../server/src/erp/runErpSync.ts';
import {signInDevice} from '../testing/signInDevice.ts';
import type {TestDevice} from '../testing/testDevice.ts';
import type {TestMember, TestServer} from '../testing/testServer.ts';
import type {FakeErp} from './fakeErp.ts';

interface LinkedCompany {
  admin: TestMember;
  /** Exports, and imports what changed. */
  runSync(): Promise<ErpRun | null>;
  /** As the Run now button. */
  runFullSync(): Promise<ErpRun | null>;
  getStatus(): Promise<ErpStatus>;
  /** Reads the server's rows. */
  findRows<Table extends SyncedTable>(table: Table, where?: WhereOptions): Promise<StoredRow<Table>[]>;
  openDevice(): Promise<TestDevice>;
}

/** Creates a company in ERP mode that is connected to `erp` and has not run yet. */
export async function createLinkedCompany(server: TestServer, {settings, apiKey}: FakeErp): Promise<LinkedCompany> {
  const {context} = server;
  const admin = await server.createCompany({mode: 'erp'});
  const {companyId} = admin;
  await saveConnection(context, companyId, {settings, apiKey, isSameErp: false});
  return {
    admin,
    runSync: () => runErpSync(context, companyId),
    runFullSync: () => requestRun(context, companyId).then(() => runErpSync(context, companyId)),
    getStatus: () => getErpStatus(context, companyId),
    findRows: (table, where) => findRows({database: context.database, companyId}, table, where),
    openDevice: () => signInDevice(server, admin.account.id),
  };
}
