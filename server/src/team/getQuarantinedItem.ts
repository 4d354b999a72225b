import {DomainError, type QuarantinedItem} from '@trajin/domain';
import {findRow} from '../database/syncedRows.ts';
import type {ServerContext} from '../dependencies.ts';

export async function getQuarantinedItem(
  {database}: ServerContext,
  companyId: string,
  id: string,
): Promise<QuarantinedItem> {
  const receipt = await database.syncItems.findOne({where: {companyId, id}});
  if (!receipt?.quarantinedPayload) {
    throw new DomainError('notFound', `sync item ${id} is not quarantined`);
  }
  const user = await findRow({database, companyId}, 'users', receipt.userId);
  const installation = await database.installations.findOne({where: {companyId, id: receipt.installationId}});
  return {
    id,
    entity: receipt.entity,
    userName: user?.name ?? null,
    subSeries: installation?.subSeries ?? null,
    receivedAt: receipt.receivedAt.toISOString(),
    errorCode: receipt.errorCode!,
    error: receipt.error!,
    payload: receipt.quarantinedPayload,
  };
}
