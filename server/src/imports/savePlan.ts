import {createId, getLocalDate, isZero, LIMITS, splitIntoChunks, type StockOperation} from '@trajin/domain';
import type {WriteScope} from '../database/companyScope.ts';
import {getCompanySettings, saveRows} from '../database/syncedRows.ts';
import {storeServerTransactions} from '../sync/workingSetStorage.ts';
import type {ImportRow} from '../database/models/importModels.ts';
import {IMPORTED_TABLES, type ImportPlan} from './planning/importPlan.ts';

export async function savePlan(scope: WriteScope, plan: ImportPlan, {userId, fileName}: ImportRow): Promise<void> {
  for (const table of IMPORTED_TABLES) {
    await saveRows(scope, table, plan.records[table]);
  }

  const {company} = await getCompanySettings(scope);
  const differences = [...plan.stockDifferences.values()].filter(({qty}) => !isZero(qty));
  for (const [warehouseId, warehouseDifferences] of Map.groupBy(differences, difference => difference.warehouseId)) {
    for (const lines of splitIntoChunks(warehouseDifferences, LIMITS.linesPerStockOperation)) {
      const operation: StockOperation = {
        id: createId(),
        kind: 'count',
        userId,
        at: scope.now.toISOString(),
        date: getLocalDate(scope.now, company.timeZone),
        warehouseId,
        counterpartWarehouseId: null,
        note: fileName,
        lines: lines.map(({productId, qty}) => ({productId, qty})),
      };
      await storeServerTransactions(scope, [{stockOperations: [operation]}]);
    }
  }
}
