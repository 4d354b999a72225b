import type {ResultsResponse} from '@trajin/domain';
import type {CompanyScope} from '../../database/companyScope.ts';

export async function findSentResults(
  {database, companyId}: CompanyScope,
  itemIds: string[],
): Promise<ResultsResponse> {
  const receipts = await database.syncItems.findAll({where: {companyId, id: itemIds, status: 'sent'}, raw: true});
  return {results: receipts.map(({id, commitVersion}) => ({id, status: 'sent', commitVersion}))};
}
