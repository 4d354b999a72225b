import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import type {StockAdjustment, StockEntry, StockScope} from '@trajin/domain';
import type {ProductFilter} from '../../database/repositories/products.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {isStockCounted} from '../../services/stock/productStock.ts';
import {adjustStock, recordStockEntry} from '../../services/stock/stockOperations.ts';
import {loadStockSpreadsheet} from '../../services/stock/stockSpreadsheet.ts';
import {listSuggestedLines, type EntryLine, type Suggestion} from '../../services/stock/suggestedLines.ts';
import {useLocalQuery, useServiceMutation, useWorkspace} from '../core/index.ts';
import type {SpreadsheetLoader} from '../useSpreadsheetExport.ts';

export function useIsStockCounted(): UseQueryResult<boolean> {
  const workspace = useWorkspace();
  const key = ['isStockCounted', workspace.salesWarehouseId, workspace.config.allowNegativeStock];
  return useLocalQuery(key, repositories => isStockCounted(repositories, workspace));
}

export function useIsStocked(warehouseId: string): UseQueryResult<boolean> {
  return useLocalQuery(['isStocked', warehouseId], ({stock}) => stock.isStocked(warehouseId));
}

export function useRecordStockEntry(): UseMutationResult<void, Error, StockEntry> {
  return useServiceMutation(recordStockEntry);
}

export function useAdjustStock(): UseMutationResult<void, Error, StockAdjustment> {
  return useServiceMutation(adjustStock);
}

export function useSuggestedLines(vanId: string): UseMutationResult<EntryLine[], Error, Suggestion> {
  const {today} = useWorkspace();
  return useServiceMutation(({database}, suggestion: Suggestion) =>
    listSuggestedLines(database.repositories, {suggestion, vanId, today}),
  );
}

export function useStockSpreadsheet(filter: ProductFilter, scope: StockScope): SpreadsheetLoader {
  const {today} = useWorkspace();
  const {language} = useFormat();
  return repositories => loadStockSpreadsheet(repositories, {filter, scope, language, today});
}
