import type {BusinessTransaction, SyncedTable} from '@trajin/domain';
import {insertRows} from '../database/bulkInsert.ts';
import type {WriteScope} from '../database/companyScope.ts';
import {findRowsByKeys} from '../database/jsonRows.ts';
import {saveStoredRows} from '../database/syncedRows.ts';
import {applyTransaction, loadTransactionRows} from './applyTransaction.ts';
import {WorkingSet} from './workingSet.ts';

export function createWorkingSet(scope: WriteScope): WorkingSet {
  return new WorkingSet(keys => findRowsByKeys(scope, keys), scope);
}

export async function saveWorkingSet(scope: WriteScope, workingSet: WorkingSet): Promise<void> {
  for (const [table, rows] of Object.entries(workingSet.getChangedRows())) {
    await saveStoredRows(scope, table as SyncedTable, rows);
  }
  await insertRows(scope, scope.database.stockMoves, workingSet.stockMoves);
}

/** Stores and posts transactions that the server itself creates, such as opening stock or an invoice from the ERP. */
export async function storeServerTransactions(
  scope: WriteScope,
  transactions: readonly BusinessTransaction[],
): Promise<void> {
  const workingSet = createWorkingSet(scope);
  await loadTransactionRows(workingSet, transactions);
  transactions.forEach(transaction => applyTransaction(workingSet, transaction));
  await saveWorkingSet(scope, workingSet);
}
