import type {BusinessTransaction, SyncedTable} from '@trajin/domain';
import {runInserts, type TableInsert} from '../database/bulkInsert.ts';
import type {WriteScope} from '../database/companyScope.ts';
import {findRowsByKeys} from '../database/jsonRows.ts';
import {createSyncedInsert} from '../database/syncedRows.ts';
import {applyTransaction, loadTransactionRows} from './applyTransaction.ts';
import {WorkingSet} from './workingSet.ts';

export function createWorkingSet(scope: WriteScope): WorkingSet {
  return new WorkingSet(keys => findRowsByKeys(scope, keys), scope);
}

/** `otherInserts` are written by the same statement. */
export function saveWorkingSet(
  scope: WriteScope,
  workingSet: WorkingSet,
  otherInserts: readonly TableInsert[] = [],
): Promise<void> {
  return runInserts(scope, [
    ...Object.entries(workingSet.getChangedRows()).map(([table, rows]) =>
      createSyncedInsert(scope, table as SyncedTable, rows),
    ),
    {model: scope.database.stockMoves, rows: workingSet.stockMoves},
    ...otherInserts,
  ]);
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
