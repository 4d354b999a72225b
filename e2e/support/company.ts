import type {CompanySetup, Role} from '@trajin/domain';
import {addTestMember, createTestCompany, type TestAccount} from '../../dev/server/testAccounts.ts';
import {signInDevice} from '../../dev/testing/signInDevice.ts';
import type {TestDevice} from '../../dev/testing/testDevice.ts';
import type {TestServer} from '../../dev/testing/testServer.ts';

export interface ServerCompany {
  id: string;
  admin: TestAccount;
  /** Adds a user with a van. */
  addMember(role?: Role, name?: string): Promise<TestAccount>;
}

/** Creates a company with no installation, so the first device to sign in gets the sub-series A1. */
export async function createServerCompany(server: TestServer, setup: Partial<CompanySetup>): Promise<ServerCompany> {
  const admin = await server.createAccount();
  const id = await createTestCompany(server.context, admin, setup);
  return {
    id,
    admin,
    async addMember(role = 'seller', name = 'Javier Soto') {
      const account = await server.createAccount({name});
      await addTestMember(server.context, id, account, {role});
      return account;
    },
  };
}

/** Signs `account` in on a new device that runs in Node and has no screens. */
export async function openNodeDevice(server: TestServer, account: TestAccount): Promise<TestDevice> {
  return signInDevice(server, account.id);
}
