import type {SyncedRows, SyncedTable} from '@trajin/domain';
import {findRows} from '../../server/src/database/syncedRows.ts';
import type {DevServer} from '../server/startDevServer.ts';
import {createTestAccount, createTestCompany, issueTestTokens} from '../server/testAccounts.ts';
import {addCustomer, addProduct, type Sale} from '../testing/deviceActions.ts';
import {TestDevice, type TestDeviceOptions} from '../testing/testDevice.ts';

export interface SalesSetup {
  companyId: string;
  adminId: string;
  /** The admin's device, with sub-series A1. */
  device: TestDevice;
  /** A synced customer and product, which give an invoice of 12.10. */
  sale: Sale;
  /** Signs a member in, by default the admin, and syncs. */
  signIn(device: TestDevice, userId?: string): Promise<TestDevice>;
  listServerRows<Table extends SyncedTable>(table: Table): Promise<SyncedRows[Table][]>;
  /** Returns the sorted numbers of the server's documents. */
  listServerNumbers(): Promise<string[]>;
}

/** Creates a company on `server` that is ready to sell. */
export async function createSalesSetup(server: DevServer, deviceOptions: TestDeviceOptions = {}): Promise<SalesSetup> {
  const {context} = server;
  const admin = await createTestAccount(context);
  const companyId = await createTestCompany(context, admin);
  const signIn: SalesSetup['signIn'] = async (target, userId = admin.id) =>
    target.signIn(await issueTestTokens(context, userId));
  const listServerRows: SalesSetup['listServerRows'] = table =>
    findRows({database: context.database, companyId}, table);

  const device = await signIn(new TestDevice({serverUrl: server.url, ...deviceOptions}));
  const sale = {customer: await addCustomer(device), product: await addProduct(device)};
  await device.syncNow();
  return {
    companyId,
    adminId: admin.id,
    device,
    sale,
    signIn,
    listServerRows,
    listServerNumbers: async () => (await listServerRows('documents')).map(document => document.number).sort(),
  };
}
