import {findMembership} from '../../server/src/companies/membership.ts';
import type {ServerContext} from '../../server/src/dependencies.ts';
import {addTestMember, createTestAccount, createTestCompany, TEST_PASSWORD, type TestAccount} from './testAccounts.ts';

export const TEST_LOGINS = {
  admin: {email: 'admin@trajin.test', name: 'Marta Ruiz', password: TEST_PASSWORD},
  seller: {email: 'seller@trajin.test', name: 'Javier Soto', password: TEST_PASSWORD},
  noCompany: {email: 'new@trajin.test', name: 'Lucía Ferrer', password: TEST_PASSWORD},
};

/** Creates TEST_LOGINS and the company of the admin and the seller. Running it again changes nothing. */
export async function createTestLogins(
  context: ServerContext,
): Promise<{companyId: string; admin: TestAccount; seller: TestAccount}> {
  const admin = await createTestAccount(context, TEST_LOGINS.admin);
  const seller = await createTestAccount(context, TEST_LOGINS.seller);
  await createTestAccount(context, TEST_LOGINS.noCompany);
  const companyId = await createTestCompany(context, admin);
  if (!(await findMembership(context.database, seller.id))) {
    await addTestMember(context, companyId, seller);
  }
  return {companyId, admin, seller};
}
