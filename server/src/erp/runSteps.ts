import type {ErpImportedEntity} from '@trajin/domain';
import type {ReadQuery} from './connectors/connector.ts';
import type {RunScope} from './context.ts';
import {exportRecords} from './export/exportRecords.ts';
import {importInvoices} from './import/importInvoices.ts';
import {importCustomers, importPriceLists, importProducts} from './import/importMasterData.ts';
import {importOrders} from './import/importOrders.ts';
import {importPrices} from './import/importPrices.ts';
import {runImportStep, type ImportResult} from './import/importStep.ts';
import {importStock} from './import/importStock.ts';

type ImportStep = [entity: ErpImportedEntity, importRows: (run: RunScope, query: ReadQuery) => Promise<ImportResult>];

const LINKING_STEPS: ImportStep[] = [
  ['priceLists', importPriceLists],
  ['customers', importCustomers],
  ['products', importProducts],
];
const DEPENDENT_STEPS: ImportStep[] = [
  ['prices', importPrices],
  ['stock', importStock],
  ['orders', importOrders],
  ['openInvoices', importInvoices],
];

/**
 * Exports come first, so that the import recognizes them. The first run links the master data before that,
 * so that a customer that both sides already have is not created again. Returns false if a read failed.
 */
export async function exportAndImport(run: RunScope, query: ReadQuery, isFirstRun: boolean): Promise<boolean> {
  const isLinked = !isFirstRun || (await runImportSteps(run, query, LINKING_STEPS));
  await exportRecords(run);
  const isImported = await runImportSteps(
    run,
    query,
    isFirstRun ? DEPENDENT_STEPS : [...LINKING_STEPS, ...DEPENDENT_STEPS],
  );
  // The import may have linked a record entered by hand, which blocked exports were waiting for.
  await exportRecords(run);
  return isLinked && isImported;
}

async function runImportSteps(run: RunScope, query: ReadQuery, steps: ImportStep[]): Promise<boolean> {
  const results: boolean[] = [];
  for (const [entity, importRows] of steps) {
    results.push(await runImportStep(run, entity, () => importRows(run, query)));
  }
  return results.every(Boolean);
}
