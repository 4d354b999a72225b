import {
  listAffectedDocumentIds,
  listTransactionRows,
  parseChange,
  postTransaction,
  type BusinessTransaction,
  type TransactionChange,
  type TransactionEntity,
} from '@trajin/domain';
import type {WriteContext} from './runWrite.ts';
import {enqueueChange} from './sync/enqueueChange.ts';

/** Stores a transaction with its stock moves and its effects on documents and credit, and queues it as one SyncItem. */
export async function recordTransaction(
  write: WriteContext,
  entity: TransactionEntity,
  payload: BusinessTransaction,
): Promise<void> {
  const {repositories} = write;
  const change = parseChange({entity, payload}) as TransactionChange;
  const rows = listTransactionRows(change.payload);
  const cancelledDocument = await repositories.rows.findById('documents', payload.cancellation?.documentId ?? null);
  const referencedDocuments = await repositories.documents.findByIds(
    listAffectedDocumentIds(change.payload, cancelledDocument),
  );
  const posting = postTransaction(change.payload, referencedDocuments);

  for (const {table, row} of rows) {
    await repositories.rows.upsertRows(table, [row]);
  }
  const syncItemId = await enqueueChange(write, change, {recordId: rows[0].row.id, op: 'upsert'});
  await repositories.stock.insertMoves(posting.stockMoves);
  await repositories.pendingEffects.insertEffects(syncItemId, posting);

  const serverStates = new Map(
    referencedDocuments.map(({document, state, serverState}) => [document.id, serverState ?? state]),
  );
  await repositories.documents.saveStates(
    posting.updatedDocuments.map(entry => ({...entry, serverState: serverStates.get(entry.document.id) ?? null})),
  );
}
