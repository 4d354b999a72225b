import {
  DomainError,
  isImportKeyedByName,
  splitIntoChunks,
  type Company,
  type ImportKind,
  type SyncedTable,
} from '@trajin/domain';
import {Op} from 'sequelize';
import type {CompanyScope} from '../../database/companyScope.ts';
import {findRows, getCompanySettings} from '../../database/syncedRows.ts';
import type {ParsedFile} from '../parsing/parseFile.ts';
import type {ParsedRow} from '../parsing/parseRows.ts';
import {assignCustomerCodes} from './assignCustomerCodes.ts';
import {ImportPlan, type PlanningScope} from './importPlan.ts';
import {planCustomers} from './planCustomers.ts';
import {planPrices} from './planPrices.ts';
import {planProducts} from './planProducts.ts';
import {planStock} from './planStock.ts';

/** Each batch queries the database, which lets other requests run between batches. */
const ROWS_PER_BATCH = 2000;

interface Planner {
  planRows(scope: PlanningScope, rows: readonly ParsedRow[], plan: ImportPlan): Promise<void>;
  /** The tables that planRows reads. */
  sourceTables: SyncedTable[];
}

const PLANNERS: Record<ImportKind, Planner> = {
  customers: {planRows: planCustomers, sourceTables: ['customers', 'priceLists']},
  products: {planRows: planProducts, sourceTables: ['products']},
  prices: {planRows: planPrices, sourceTables: ['products', 'priceLists', 'priceListItems']},
  stock: {planRows: planStock, sourceTables: ['products', 'warehouses', 'stockLevels']},
};

export async function getStandaloneCompany(scope: CompanyScope): Promise<Company> {
  const {company} = await getCompanySettings(scope);
  if (company.mode !== 'standalone') {
    throw new DomainError('importRequiresStandalone', `company.mode must be standalone, got ${company.mode}`);
  }
  return company;
}

/** Compares `file` with the company's data. It writes nothing. */
export async function planImport(
  scope: CompanyScope & {now: Date},
  kind: ImportKind,
  file: ParsedFile,
  onProgress?: (checkedRowCount: number) => Promise<void>,
): Promise<ImportPlan> {
  const planningScope = {...scope, company: await getStandaloneCompany(scope)};
  const {columns} = file.layout;
  const plan = new ImportPlan(kind, columns);
  if (plan.missingFields.size > 0) {
    return plan;
  }
  const keyedRows = isImportKeyedByName(kind, columns) ? await assignCustomerCodes(scope, file.rows) : file.rows;
  let checkedRowCount = 0;
  for (const rows of splitIntoChunks(keyedRows, ROWS_PER_BATCH)) {
    rows.forEach(row => plan.errors.push(...row.errors));
    const validRows = rows.filter(row => row.errors.length === 0);
    await PLANNERS[kind].planRows(planningScope, validRows, plan);
    checkedRowCount += rows.length;
    await onProgress?.(checkedRowCount);
  }
  plan.errors.sort((left, right) => left.rowNumber - right.rowNumber);
  return plan;
}

/** Tells whether a row that a plan of `kind` depends on was written after `plannedVersion`. */
export async function isPlanStale(scope: CompanyScope, kind: ImportKind, plannedVersion: number): Promise<boolean> {
  const tables: SyncedTable[] = ['companies', ...PLANNERS[kind].sourceTables];
  for (const table of tables) {
    const changedRows = await findRows(scope, table, {version: {[Op.gt]: plannedVersion}}, {limit: 1});
    if (changedRows.length > 0) {
      return true;
    }
  }
  return false;
}
