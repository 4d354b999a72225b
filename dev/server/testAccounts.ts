// Creates accounts, members and tokens through the server's own functions, without the sign-in pages.
import {createId, OAUTH_CLIENT, type CompanySetup, type User} from '@trajin/domain';
import {createAccount, hashPassword} from '../../server/src/auth/accounts.ts';
import type {AuthContext} from '../../server/src/auth/context.ts';
import {createGrant, createOidcProvider} from '../../server/src/auth/oidcProvider.ts';
import {createCompany} from '../../server/src/companies/createCompany.ts';
import {findMembership} from '../../server/src/companies/membership.ts';
import {runCompanyTransaction} from '../../server/src/database/companyScope.ts';
import {saveRows} from '../../server/src/database/syncedRows.ts';
import type {ServerContext} from '../../server/src/dependencies.ts';

export const TEST_PASSWORD = 'trajin-demo';

export const TEST_COMPANY_SETUP: CompanySetup = {
  name: 'Distribuciones La Vega, S.L.',
  taxId: 'B12345674',
  address: 'Calle del Mercado 12, 28045 Madrid',
  mode: 'standalone',
  verifactu: true,
  isOutsideVerifactu: false,
  seriesPrefix: 'A',
  defaultVat: '21',
  territory: 'mainland',
  language: 'es',
};

export interface TestAccount {
  id: string;
  email: string;
  name: string;
  password: string;
}

export interface TestTokens {
  grantId: string;
  accessToken: string;
  refreshToken: string;
}

export type Assignment = Partial<Pick<User, 'role' | 'vanWarehouseId'>>;

const providersByContext = new WeakMap<AuthContext, ReturnType<typeof createOidcProvider>>();
let testPasswordHash: Promise<string> | undefined;

/** Creates a verified account, or returns the one that has `email`. */
export async function createTestAccount(
  context: ServerContext,
  {email = `${createId()}@trajin.test`, name = 'Marta Ruiz'} = {},
): Promise<TestAccount> {
  testPasswordHash ??= hashPassword(TEST_PASSWORD);
  const {id} = await createAccount(context, {email, name, passwordHash: await testPasswordHash});
  return {id, email, name, password: TEST_PASSWORD};
}

/** Returns the ID of the creator's company. */
export async function createTestCompany(
  context: ServerContext,
  creator: TestAccount,
  setup?: Partial<CompanySetup>,
): Promise<string> {
  await createCompany(context, creator.id, {...TEST_COMPANY_SETUP, ...setup});
  return (await findMembership(context.database, creator.id))!.companyId;
}

/** By default the member is a seller with a new van. */
export function addTestMember(
  context: ServerContext,
  companyId: string,
  {id, email, name}: TestAccount,
  {role = 'seller', vanWarehouseId}: Assignment = {},
): Promise<void> {
  return runCompanyTransaction(context, companyId, async scope => {
    if (vanWarehouseId === undefined) {
      vanWarehouseId = createId();
      await saveRows(scope, 'warehouses', [
        {
          id: vanWarehouseId,
          name: `Furgoneta de ${name}`,
          kind: 'van',
          externalId: null,
          updatedAt: scope.now.toISOString(),
          deleted: false,
        },
      ]);
    }
    await saveRows(scope, 'users', [{id, email, name, role, vanWarehouseId, active: true}]);
  });
}

/** Token lifetimes follow the system time, not the context's clock. */
export async function issueTestTokens(context: AuthContext, accountId: string): Promise<TestTokens> {
  const provider = providersByContext.get(context) ?? createOidcProvider(context);
  providersByContext.set(context, provider);
  const grantId = await createGrant(provider, accountId);
  const client = (await provider.Client.find(OAUTH_CLIENT.clientId))!;
  const properties = {client, accountId, grantId, scope: OAUTH_CLIENT.scopes.join(' '), gty: 'authorization_code'};
  return {
    grantId,
    accessToken: await new provider.AccessToken(properties).save(),
    refreshToken: await new provider.RefreshToken(properties).save(),
  };
}
