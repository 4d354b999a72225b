import {
  createId,
  INSTALLATION_HEADER,
  type Company,
  type CompanySetup,
  type InstallationResponse,
  type User,
} from '@trajin/domain';
import {getProfile} from '../../server/src/companies/getProfile.ts';
import {registerInstallation} from '../../server/src/companies/registerInstallation.ts';
import type {Clock} from '../../server/src/dependencies.ts';
import type {Actor} from '../../server/src/http/actor.ts';
import {startDevServer, type DevServer, type DevServerOptions} from '../server/startDevServer.ts';
import {
  addTestMember,
  createTestAccount,
  createTestCompany,
  issueTestTokens,
  type Assignment,
  type TestAccount,
  type TestTokens,
} from '../server/testAccounts.ts';
import {sendRequest, type TestResponse} from './sendRequest.ts';
import {createTestDatabase} from './testDatabase.ts';

/** Follows the system time until it is set or advanced, and then stands still. */
interface TestClock extends Clock {
  setTime(instant: Date | string): void;
  advanceTime(milliseconds: number): void;
}

/** A company member who is signed in on a registered installation. */
export interface TestMember extends InstallationResponse {
  account: TestAccount;
  companyId: string;
  company: Company;
  user: User;
  actor: Actor;
  tokens: TestTokens;
  /** The access token and the installation. */
  headers: Record<string, string>;
  sendRequest(method: string, path: string, body?: unknown): Promise<TestResponse>;
}

type AccountFields = Partial<Pick<TestAccount, 'email' | 'name'>>;

export interface TestServer extends DevServer {
  databaseUrl: string;
  clock: TestClock;
  /** Creates a verified account with no company. */
  createAccount(fields?: AccountFields): Promise<TestAccount>;
  issueTokens(accountId: string): Promise<TestTokens>;
  /** Returns the admin of a new company. */
  createCompany(setup?: Partial<CompanySetup>): Promise<TestMember>;
  /** By default the member is a seller with a new van. */
  addMember(companyId: string, fields?: AccountFields & Assignment): Promise<TestMember>;
  /** Signs a member in on a new installation. */
  addDevice(account: TestAccount): Promise<TestMember>;
}

/** Starts the real server on a database and a port of its own. `stop` drops the database. */
export async function startTestServer(options: Omit<DevServerOptions, 'databaseUrl'> = {}): Promise<TestServer> {
  const {databaseUrl, dropDatabase} = await createTestDatabase();
  const clock = createTestClock();
  const server = await startDevServer({
    runsWorkers: false,
    ...options,
    databaseUrl,
    services: {clock, ...options.services},
  });
  const {context} = server;
  return {
    ...server,
    databaseUrl,
    clock,
    createAccount: fields => createTestAccount(context, fields),
    issueTokens: accountId => issueTestTokens(context, accountId),
    async createCompany(setup) {
      const account = await createTestAccount(context);
      await createTestCompany(context, account, setup);
      return addDevice(server, account);
    },
    async addMember(companyId, fields) {
      const account = await createTestAccount(context, {name: 'Javier Soto', ...fields});
      await addTestMember(context, companyId, account, fields);
      return addDevice(server, account);
    },
    addDevice: account => addDevice(server, account),
    async stop() {
      await server.stop();
      await dropDatabase();
    },
  };
}

function createTestClock(): TestClock {
  let fixedTime: number | undefined;
  return {
    getCurrentTime: () => new Date(fixedTime ?? Date.now()),
    setTime(instant) {
      fixedTime = new Date(instant).getTime();
    },
    advanceTime(milliseconds) {
      fixedTime = (fixedTime ?? Date.now()) + milliseconds;
    },
  };
}

async function addDevice({context, url}: DevServer, account: TestAccount): Promise<TestMember> {
  const tokens = await issueTestTokens(context, account.id);
  const {company, user} = (await getProfile(context, account.id)).membership!;
  const {installation, epoch} = await registerInstallation(
    context,
    {accountId: account.id, grantId: tokens.grantId},
    {id: createId(), deviceName: 'Test tablet', assigned: null},
  );
  const headers = {Authorization: `Bearer ${tokens.accessToken}`, [INSTALLATION_HEADER]: installation.id};
  return {
    account,
    companyId: company.id,
    company,
    user,
    installation,
    epoch,
    tokens,
    headers,
    actor: {userId: user.id, companyId: company.id, role: user.role, installationId: installation.id},
    sendRequest: (method, path, body) => sendRequest(method, url + path, headers, body),
  };
}
