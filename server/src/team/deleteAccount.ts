import {assertCanLeaveCompany} from '@trajin/domain';
import {findMembership, lockAccount} from '../companies/membership.ts';
import {runCompanyTransaction} from '../database/companyScope.ts';
import {findRows, saveRows} from '../database/syncedRows.ts';
import type {ServerContext} from '../dependencies.ts';

/**
 * Erases the account's email address, password and sign-ins. Its company keeps the invoices that the law requires,
 * with the name of their author. Throws DomainError `lastAdmin` if other users would be left without an admin.
 */
export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  const {database} = context;
  const companyId = await database.sequelize.transaction(async transaction => {
    await lockAccount(database, accountId, transaction);
    const membership = await findMembership(database, accountId, transaction);
    if (!membership) {
      await database.accounts.destroy({where: {id: accountId}, transaction});
    }
    return membership?.companyId;
  });
  if (companyId) {
    await deleteMemberAccount(context, companyId, accountId);
  }
}

function deleteMemberAccount(context: ServerContext, companyId: string, accountId: string): Promise<void> {
  return runCompanyTransaction(context, companyId, async scope => {
    const {database, transaction} = scope;
    const users = await findRows(scope, 'users');
    const user = users.find(({id}) => id === accountId)!;
    assertCanLeaveCompany(users, user);

    await saveRows(scope, 'users', [{...user, email: null, vanWarehouseId: null, active: false}]);
    await database.accounts.destroy({where: {id: accountId}, transaction});
    if (!users.some(({id, active}) => active && id !== accountId)) {
      // Nobody may join a company that has no admin.
      await database.invitations.destroy({where: {companyId}, transaction});
    }
  });
}
