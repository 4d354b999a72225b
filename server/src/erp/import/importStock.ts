import {
  getStockLevelId,
  indexById,
  isZero,
  quantitySchema,
  subtractQuantities,
  sumQuantities,
  type StockLevel,
} from '@trajin/domain';
import * as v from 'valibot';
import {insertRows} from '../../database/bulkInsert.ts';
import type {CompanyScope} from '../../database/companyScope.ts';
import {findRows, saveRows} from '../../database/syncedRows.ts';
import type {ReadQuery} from '../connectors/connector.ts';
import type {RunScope} from '../context.ts';
import {findUnexportedEffects} from '../export/exportQueue.ts';
import {findRecordIds} from '../links.ts';
import {writeInChunks, type ImportResult} from './importStep.ts';
import {labelProductProblems, type ProductProblem} from './productProblems.ts';
import {describeIssue} from './validateValues.ts';

type QuantitiesByProductId = Map<string, string>;

/**
 * The ERP's quantity is the company's whole stock, vans included. Van levels belong to Trajín,
 * so the central warehouse takes the difference between that quantity and the sum of Trajín's levels.
 */
export async function importStock(run: RunScope, query: ReadQuery): Promise<ImportResult> {
  const read = await run.connector.readStock(query);
  const productIds = await findRecordIds(run, 'products');
  const erpQuantities: QuantitiesByProductId = new Map(
    read.isComplete ? [...productIds.values()].map(productId => [productId, '0']) : [],
  );
  const invalidQuantities: ProductProblem[] = [];
  for (const {productExternalId, qty} of read.rows) {
    const productId = productIds.get(productExternalId);
    const result = v.safeParse(quantitySchema, qty);
    if (productId && result.success) {
      addQuantity(erpQuantities, productId, qty);
    } else if (productId && !result.success) {
      invalidQuantities.push({...describeIssue(result.issues[0], 'qty'), productId});
    }
  }
  invalidQuantities.forEach(({productId}) => erpQuantities.delete(productId));

  const corrections = await listCorrections(run, erpQuantities, await findRows(run, 'stockLevels'));
  await saveCorrections(
    run,
    corrections.map(({productId}) => [productId, erpQuantities.get(productId)!]),
  );
  return {problems: await labelProductProblems(run, invalidQuantities)};
}

function addQuantity(quantities: QuantitiesByProductId, productId: string, qty: string): void {
  quantities.set(productId, sumQuantities([quantities.get(productId) ?? '0', qty]));
}

/** Returns, per product, what Trajín's levels lack once the sales that the ERP has not counted yet are allowed for. */
async function listCorrections(
  scope: CompanyScope,
  erpQuantities: QuantitiesByProductId,
  levels: StockLevel[],
): Promise<{productId: string; qty: string}[]> {
  const expectedQuantities = new Map(erpQuantities);
  const storedQuantities: QuantitiesByProductId = new Map();
  const {stockMoves} = await findUnexportedEffects(scope);
  stockMoves.forEach(({productId, qty}) => addQuantity(expectedQuantities, productId, qty));
  levels.forEach(({productId, qty}) => addQuantity(storedQuantities, productId, qty));
  return [...erpQuantities.keys()]
    .map(productId => ({
      productId,
      qty: subtractQuantities(expectedQuantities.get(productId)!, storedQuantities.get(productId) ?? '0'),
    }))
    .filter(({qty}) => !isZero(qty));
}

/** Calculates again under the lock, because a push may have moved stock since it was compared. */
async function saveCorrections(run: RunScope, erpQuantities: [productId: string, qty: string][]): Promise<void> {
  const [{id: warehouseId}] = await findRows(run, 'warehouses', {kind: 'central'}, {order: ['deleted', 'id']});
  await writeInChunks(run, erpQuantities, async (scope, chunk) => {
    const levels = await findRows(scope, 'stockLevels', {productId: chunk.map(([productId]) => productId)});
    const levelsById = indexById(levels);
    const corrections = await listCorrections(scope, new Map(chunk), levels);

    const correctedLevels = corrections.map(({productId, qty}) => {
      const id = getStockLevelId({warehouseId, productId});
      return {id, warehouseId, productId, qty: sumQuantities([levelsById.get(id)?.qty ?? '0', qty])};
    });
    const moves = corrections.map(correction => ({
      ...correction,
      warehouseId,
      reason: 'count',
      docId: null,
      operationId: null,
      at: scope.now,
    }));
    await saveRows(scope, 'stockLevels', correctedLevels);
    await insertRows(scope, scope.database.stockMoves, moves);
    return corrections.length;
  });
}
