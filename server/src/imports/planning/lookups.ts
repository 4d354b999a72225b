import {foldText, listDistinct, type Product} from '@trajin/domain';
import type {CompanyScope} from '../../database/companyScope.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {ParsedRow} from '../parsing/parseRows.ts';

export async function findProductsBySku(
  scope: CompanyScope,
  rows: readonly ParsedRow[],
): Promise<Map<string | undefined, Product[]>> {
  const products = await findRows(scope, 'products', {
    deleted: false,
    sku: listDistinct(rows.map(row => row.values.sku)),
  });
  return Map.groupBy(products, product => product.sku);
}

/** The keys are the names as foldText returns them. */
export function groupByName<Row extends {name: string}>(rows: readonly Row[]): Map<string, Row[]> {
  return Map.groupBy(rows, row => foldText(row.name));
}
