import type {WhereOptions} from 'sequelize';
import {insertRows} from '../database/bulkInsert.ts';
import {selectRows} from '../database/companyScope.ts';
import type {ErpLink} from '../database/models/erpModels.ts';
import type {LinkScope} from './context.ts';

const OPEN_DOCUMENTS_SQL = `
  SELECT link.external_id AS "externalId", link.record_id AS "recordId"
  FROM erp_links link JOIN document_states state ON (state.company_id, state.id) = (link.company_id, link.record_id)
  WHERE link.company_id = $companyId AND link.erp_id = $erpId AND state.type = $type AND state.is_open`;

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

/** As findRecordIds, for the documents of `type` that are open in Trajín. */
export async function findOpenDocumentIds(scope: LinkScope, type: 'order' | 'invoice'): Promise<Map<string, string>> {
  const links = await selectRows<Pick<ErpLink, 'externalId' | 'recordId'>>(scope, OPEN_DOCUMENTS_SQL, {
    erpId: scope.erpId,
    type,
  });
  return new Map(links.map(link => [link.externalId, link.recordId]));
}

export function saveLinks(scope: LinkScope, links: readonly ErpLink[]): Promise<void> {
  const rows = links.map(link => ({...link, erpId: scope.erpId}));
  return insertRows(scope, scope.database.erpLinks, rows, ['externalId', 'importedValues']);
}
