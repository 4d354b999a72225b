import {assertFieldsMatch, listTransactionRows, type BusinessTransaction, type TableRow} from '@trajin/domain';
import {applyTransaction, deleteConfirmedDraft} from '../applyTransaction.ts';
import type {WorkingSet} from '../workingSet.ts';
import {checkTransaction, type ItemContext} from './checkTransaction.ts';

/** Checks and applies a device's transaction. It is idempotent: a transaction that is already stored has no effect. */
export function receiveTransaction(context: ItemContext, transaction: BusinessTransaction): void {
  const {workingSet} = context;
  checkTransaction(context, transaction);
  const rows = listTransactionRows(transaction);
  const storedRows = rows.filter(({table, row}) => workingSet.findRow(table, row.id));
  storedRows.forEach(tableRow => assertSameAction(workingSet, tableRow));

  if (storedRows.length === 0) {
    applyTransaction(workingSet, transaction);
    return;
  }
  assertFieldsMatch('duplicateId', {isMainRowStored: storedRows[0] === rows[0]}, {isMainRowStored: true});
  // After a restore, another device's copy of a document can arrive before the resent draft.
  if (transaction.document) {
    deleteConfirmedDraft(workingSet, transaction.document.id);
  }
  // The record of a repeated cancellation is a link of its installation's chain, so it is kept.
  const newRecord = rows.find(tableRow => tableRow.table === 'invoiceRecords' && !storedRows.includes(tableRow));
  if (newRecord) {
    workingSet.putRow(newRecord.table, newRecord.row);
  }
}

function assertSameAction(workingSet: WorkingSet, tableRow: TableRow): void {
  const {table, row} = tableRow;
  // Two devices derive one ID for a cancellation or a reversal. The first to arrive stands for both.
  const hasDerivedId = table === 'cancellations' || (table === 'payments' && row.kind === 'reversal');
  if (!hasDerivedId) {
    assertFieldsMatch<object>('duplicateId', workingSet.getRow(table, row.id), getIdentifyingFields(tableRow));
  }
}

function getIdentifyingFields({table, row}: TableRow): object {
  if (table === 'payments' && row.kind === 'creditApplication') {
    // Two devices derive one ID for the credit application that follows a cancellation or a reversal.
    return {kind: row.kind, customerId: row.customerId, allocations: row.allocations};
  }
  return table === 'invoiceRecords' ? {hash: row.hash} : row;
}
