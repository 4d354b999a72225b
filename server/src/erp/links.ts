import type {WhereOptions} from 'sequelize';
import {insertRows} from '../database/bulkInsert.ts';
import type {ErpLink} from '../database/models/erpModels.ts';
import type {LinkScope} from './context.ts';

export function findLinks(
  {database, companyId, erpId, transaction}: LinkScope,
  where: WhereOptions<ErpLink>,
): Promise<ErpLink[]> {
  return database.erpLinks.findAll({
    where: {...where, companyId, erpId},
    attributes: {exclude: ['companyId', 'erpId']},
    raw: true,
    transaction,
  });
}

/** Returns the external ID of each linked one of `recordIds`. */
export async function findExternalIds(scope: LinkScope, recordIds: string[]): Promise<Map<string, string>> {
  const links = await findLinks(scope, {recordId: recordIds});
  return new Map(links.map(link => [link.recordId, link.externalId]));
}

/** Returns the ID in Trajín of each external ID of `entity`. */
export async function findRecordIds(
  {database, companyId, erpId}: LinkScope,
  entity: ErpLink['entity'],
): Promise<Map<string, string>> {
  const links = await database.erpLinks.findAll({
    where: {companyId, erpId, entity},
    attributes: ['externalId', 'recordId'],
    raw: true,
  });
  return new Map(links.map(link => [link.externalId, link.recordId]));
}

export function saveLinks(scope: LinkScope, links: readonly ErpLink[]): Promise<void> {
  const rows = links.map(link => ({...link, erpId: scope.erpId}));
  return insertRows(scope, scope.database.erpLinks, rows, ['externalId', 'importedValues']);
}
