import {DomainError, type Role} from '@trajin/domain';
import {QueryTypes} from 'sequelize';
import {findMembership, lockAccount} from '../companies/membership.ts';
import {runCompanyTransaction} from '../database/companyScope.ts';
import {saveRows} from '../database/syncedRows.ts';
import type {ServerContext} from '../dependencies.ts';

interface ReceivedInvitation {
  id: string;
  role: Role;
  vanWarehouseId: string | null;
  companyId: string;
  companyName: string;
  companyTaxId: string;
}

const RECEIVED_INVITATIONS_SQL = `
  SELECT invitations.id, invitations.role, invitations.van_warehouse_id AS "vanWarehouseId",
    companies.id AS "companyId", companies.name AS "companyName", companies.tax_id AS "companyTaxId"
  FROM accounts
  JOIN invitations ON invitations.email = accounts.email
  JOIN companies ON companies.company_id = invitations.company_id
  WHERE accounts.id = $accountId AND invitations.expires_at > $now
    AND NOT EXISTS (SELECT FROM users WHERE users.id = accounts.id)
  ORDER BY invitations.id`;

/** Returns the invitations that the account can accept: none once it has a company. */
export function listReceivedInvitations(
  {database, clock}: ServerContext,
  accountId: string,
): Promise<ReceivedInvitation[]> {
  return database.sequelize.query<ReceivedInvitation>(RECEIVED_INVITATIONS_SQL, {
    bind: {accountId, now: clock.getCurrentTime()},
    type: QueryTypes.SELECT,
  });
}

/** Does nothing if the account has a company, so a second tap is safe. */
export async function acceptInvitation(context: ServerContext, accountId: string, invitationId: string): Promise<void> {
  const invitation = (await listReceivedInvitations(context, accountId)).find(({id}) => id === invitationId);
  if (invitation) {
    await joinCompany(context, accountId, invitation);
  }
  if (!(await findMembership(context.database, accountId))) {
    throw new DomainError('invitationUnavailable', `account ${accountId} cannot accept invitation ${invitationId}`);
  }
}

function joinCompany(
  context: ServerContext,
  accountId: string,
  {id, companyId, role, vanWarehouseId}: ReceivedInvitation,
): Promise<void> {
  return runCompanyTransaction(context, companyId, async scope => {
    const {database, transaction} = scope;
    const {email, name} = await lockAccount(database, accountId, transaction);
    const deletedCount = await database.invitations.destroy({where: {companyId, id}, transaction});
    if (deletedCount > 0 && !(await findMembership(database, accountId, transaction))) {
      await saveRows(scope, 'users', [{id: accountId, email, name, role, vanWarehouseId, active: true}]);
    }
  });
}
