import {DomainError, indexById, type InstallationStatus} from '@trajin/domain';
import {Op} from 'sequelize';
import {runCompanyTransaction} from '../database/companyScope.ts';
import {findRows} from '../database/syncedRows.ts';
import type {ServerContext} from '../dependencies.ts';

export async function listInstallations({database}: ServerContext, companyId: string): Promise<InstallationStatus[]> {
  const rows = await database.installations.findAll({where: {companyId}, order: ['number'], raw: true});
  const users = indexById(await findRows({database, companyId}, 'users'));
  return rows.map(row => ({
    id: row.id,
    number: row.number,
    subSeries: row.subSeries,
    environment: row.environment,
    deviceName: row.deviceName,
    userName: users.get(row.userId)!.name,
    createdAt: row.createdAt.toISOString(),
    lastSyncAt: row.lastSyncAt?.toISOString() ?? null,
    revokedAt: row.revokedAt?.toISOString() ?? null,
  }));
}

/** Also ends every sign-in that has used the installation, so that its tokens cannot register another one. */
export function revokeInstallation(context: ServerContext, companyId: string, id: string): Promise<void> {
  return runCompanyTransaction(context, companyId, async scope => {
    const {database, transaction, now} = scope;
    const installation = await database.installations.findOne({where: {companyId, id}, transaction});
    if (!installation) {
      throw new DomainError('notFound', `installation ${id} does not exist`);
    }
    await installation.update({revokedAt: installation.revokedAt ?? now}, {transaction});
    // Devices choose installation IDs, so another company can have the same one.
    const userIds = (await findRows(scope, 'users')).map(user => user.id);
    await database.grants.destroy({where: {accountId: userIds, installationIds: {[Op.contains]: [id]}}, transaction});
  });
}
