import {indexById, type ErpFailure} from '@trajin/domain';
import type {CompanyScope} from '../../database/companyScope.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {RecordProblem} from '../connectors/connector.ts';

/** An invalid price or quantity, which has no name of its own. */
export interface ProductProblem extends ErpFailure {
  productId: string;
}

export async function labelProductProblems(scope: CompanyScope, problems: ProductProblem[]): Promise<RecordProblem[]> {
  const products = indexById(await findRows(scope, 'products', {id: problems.map(problem => problem.productId)}));
  return problems.map(({productId, ...failure}) => ({
    ...failure,
    externalId: productId,
    label: products.get(productId)!.name,
  }));
}
