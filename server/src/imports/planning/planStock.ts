import {foldText, getStockLevelId, indexById, isZero, subtractQuantities} from '@trajin/domain';
import {findRows} from '../../database/syncedRows.ts';
import type {ParsedRow} from '../parsing/parseRows.ts';
import type {ImportPlan, PlanningScope} from './importPlan.ts';
import {findProductsBySku, groupByName} from './lookups.ts';

interface StockTarget {
  row: ParsedRow;
  warehouseId: string;
  productId: string;
}

/** A row states a level, like a stock count, so importing it again adds nothing. */
export async function planStock(scope: PlanningScope, rows: readonly ParsedRow[], plan: ImportPlan): Promise<void> {
  const targets = await resolveTargets(scope, rows, plan);
  const storedLevels = indexById(await findRows(scope, 'stockLevels', {id: targets.map(getStockLevelId)}));

  for (const {row, ...target} of targets) {
    const levelId = getStockLevelId(target);
    // One row can name the central warehouse and another imply it, which the parser cannot detect.
    if (plan.stockDifferences.has(levelId)) {
      plan.addError(row, 'sku', 'duplicateStockLevel');
      continue;
    }
    const storedLevel = storedLevels.get(levelId);
    const qty = subtractQuantities(row.values.qty!, storedLevel?.qty ?? '0');
    plan.stockDifferences.set(levelId, {...target, qty});
    const outcome = storedLevel ? 'updated' : 'created';
    plan.counts[isZero(qty) ? 'unchanged' : outcome] += 1;
  }
}

async function resolveTargets(
  scope: PlanningScope,
  rows: readonly ParsedRow[],
  plan: ImportPlan,
): Promise<StockTarget[]> {
  const productsBySku = await findProductsBySku(scope, rows);
  const warehouses = await findRows(scope, 'warehouses', {deleted: false}, {order: ['id']});
  const warehousesByName = groupByName(warehouses);
  const defaultWarehouses = warehouses.filter(warehouse => warehouse.kind === 'central').slice(0, 1);

  return rows.flatMap(row => {
    const {sku, qty, warehouse: warehouseName} = row.values;
    const warehouseMatches =
      warehouseName === undefined ? defaultWarehouses : warehousesByName.get(foldText(warehouseName));
    const warehouse = plan.resolveReference(row, 'warehouse', warehouseMatches, 'unknownWarehouse');
    const product = plan.resolveReference(row, 'sku', productsBySku.get(sku), 'unknownProduct');
    if (product && !product.tracksStock && !isZero(qty!)) {
      plan.addError(row, 'sku', 'stockNotTracked');
      return [];
    }
    return warehouse && product ? [{row, warehouseId: warehouse.id, productId: product.id}] : [];
  });
}
