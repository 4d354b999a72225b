import type {CompanySetup, Role} from '@trajin/domain';
import type {FakeAccount} from '../fakes/backend/fakeAccounts.ts';
import {FakeBackend} from '../fakes/backend/fakeBackend.ts';
import type {FakeCompanyStore} from '../fakes/backend/fakeCompanyStore.ts';
import {TEST_COMPANY_SETUP} from './deviceActions.ts';
import {TestDevice, type TestDeviceOptions} from './testDevice.ts';

export interface FakeCompany {
  backend: FakeBackend;
  store: FakeCompanyStore;
  /** The creator, who is an admin. */
  account: FakeAccount;
  /** The creator's device, signed in and synced. */
  device: TestDevice;
  /** Signs the creator in on another device. */
  addDevice(options?: TestDeviceOptions): Promise<TestDevice>;
  /** Adds a user with a van and returns that user's device. */
  addMember(role: Role, name?: string): Promise<TestDevice>;
}

/** Creates a company on a new fake backend. */
export async function createFakeCompany(setup: Partial<CompanySetup> = {}): Promise<FakeCompany> {
  const backend = new FakeBackend();
  const account = backend.accounts.createAccount();
  const store = backend.accounts.createCompany(account, {...TEST_COMPANY_SETUP, ...setup});
  const openDevice = ({tokens}: FakeAccount, options?: TestDeviceOptions): Promise<TestDevice> =>
    new TestDevice({httpAdapter: backend.httpAdapter, ...options}).signIn(tokens);
  return {
    backend,
    store,
    account,
    device: await openDevice(account),
    addDevice: options => openDevice(account, options),
    addMember(role, name = 'Luis Prueba') {
      const member = backend.accounts.createAccount(name);
      backend.accounts.addMember(store, member, role);
      return openDevice(member);
    },
  };
}
