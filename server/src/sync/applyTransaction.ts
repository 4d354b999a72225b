import {
  compareDecimals,
  createRowKeys,
  getDisplayName,
  getStockLevelId,
  isNegative,
  listAffectedDocumentIds,
  listDocumentMoves,
  listOperationMoves,
  listReferencedDocumentIds,
  listRemainingLines,
  listTransactionReferences,
  listTransactionRows,
  postTransaction,
  sumAmounts,
  sumQuantities,
  type BusinessTransaction,
  type CreditEffect,
  type DocumentWithState,
  getConsumedQuantities,
  indexById,
  type RowKey,
  type SalesDocument,
  type StockMove,
} from '@trajin/domain';
import type {WorkingSet} from './workingSet.ts';

/** Loads every row that applyTransaction reads for `transactions`, and `otherKeys`. New sales need one query. */
export async function loadTransactionRows(
  workingSet: WorkingSet,
  transactions: readonly BusinessTransaction[],
  otherKeys: readonly RowKey[] = [],
): Promise<void> {
  const documentIds = transactions.flatMap(listReferencedDocumentIds);
  const newDocuments = transactions.flatMap(transaction => transaction.document ?? []);
  await workingSet.loadKeys([
    ...otherKeys,
    ...transactions.flatMap(listTransactionReferences),
    ...transactions.flatMap(listTransactionRows).map(({table, row}) => ({table, id: row.id})),
    ...createRowKeys('documentStates', documentIds),
    ...createRowKeys(
      'drafts',
      newDocuments.map(document => document.id),
    ),
    ...listCustomerKeys([...newDocuments, ...transactions.flatMap(({payment}) => payment ?? [])]),
    ...listStockKeys([
      ...newDocuments.flatMap(listDocumentMoves),
      ...transactions.flatMap(({stockOperations = []}) => stockOperations).flatMap(listOperationMoves),
    ]),
  ]);

  const cancelledDocuments = transactions.flatMap(
    ({cancellation}) => (cancellation && workingSet.findRow('documents', cancellation.documentId)) ?? [],
  );
  const reopenedIds = cancelledDocuments.flatMap(({sources}) => sources.map(source => source.id));
  await workingSet.loadKeys([
    ...createRowKeys('documents', reopenedIds),
    ...createRowKeys('documentStates', reopenedIds),
    ...listCustomerKeys(documentIds.flatMap(id => workingSet.findRow('documents', id) ?? [])),
    ...listStockKeys(cancelledDocuments.flatMap(listDocumentMoves)),
  ]);
}

function listCustomerKeys(rows: readonly {customerId: string | null}[]): RowKey[] {
  const customerIds = rows.map(row => row.customerId);
  return [...createRowKeys('customers', customerIds), ...createRowKeys('customerCredits', customerIds)];
}

function listStockKeys(moves: readonly StockMove[]): RowKey[] {
  return moves.flatMap((move): RowKey[] => [
    {table: 'stockLevels', id: getStockLevelId(move)},
    {table: 'products', id: move.productId},
    {table: 'warehouses', id: move.warehouseId},
  ]);
}

/** Stores the rows of `transaction` and its effects. What two devices did at once is kept, with an alert. */
export function applyTransaction(workingSet: WorkingSet, transaction: BusinessTransaction): void {
  const {document, payment, cancellation} = transaction;
  const cancelledDocument = cancellation && workingSet.getRow('documents', cancellation.documentId);
  const referencedDocuments = listAffectedDocumentIds(transaction, cancelledDocument).map(id =>
    workingSet.getDocument(id),
  );
  const posting = postTransaction(transaction, referencedDocuments);

  listTransactionRows(transaction).forEach(({table, row}) => workingSet.putRow(table, row));
  posting.updatedDocuments.forEach(({state}) => workingSet.putRow('documentStates', state));
  posting.stockMoves.forEach(move => applyStockMove(workingSet, move));
  applyCreditEffects(workingSet, posting.creditEffects);

  restoreDeletedCustomer(workingSet, document?.customerId ?? payment?.customerId ?? null);
  if (document) {
    deleteConfirmedDraft(workingSet, document.id);
    for (const source of referencedDocuments.filter(entry => isConsumedTwice(entry, document))) {
      workingSet.raiseAlert('duplicateConversion', source.document.id, {number: source.document.number});
    }
  }
}

function applyStockMove(workingSet: WorkingSet, move: StockMove): void {
  const {warehouseId, productId} = move;
  const id = getStockLevelId(move);
  const previousLevel = workingSet.findRow('stockLevels', id);
  const qty = sumQuantities([previousLevel?.qty ?? '0', move.qty]);
  workingSet.putRow('stockLevels', {id, warehouseId, productId, qty});
  workingSet.stockMoves.push(move);

  // A product that was never stocked raises no alert, so a company that does not count stock gets none.
  if (previousLevel && !isNegative(previousLevel.qty) && isNegative(qty)) {
    const productName = workingSet.getRow('products', productId).name;
    const warehouseName = workingSet.getRow('warehouses', warehouseId).name;
    workingSet.raiseAlert('negativeStock', id, {productId, productName, warehouseName, qty});
  }
}

function applyCreditEffects(workingSet: WorkingSet, effects: CreditEffect[]): void {
  for (const [customerId, customerEffects] of Map.groupBy(effects, effect => effect.customerId)) {
    const previousAmount = workingSet.findRow('customerCredits', customerId)?.amount ?? '0';
    const amount = sumAmounts([previousAmount, ...customerEffects.map(effect => effect.amount)]);
    workingSet.putRow('customerCredits', {id: customerId, amount});
    if (isNegative(amount) && !isNegative(previousAmount)) {
      const customerName = getDisplayName(workingSet.getRow('customers', customerId));
      workingSet.raiseAlert('negativeCredit', customerId, {customerName, amount});
    }
  }
}

/** A customer with a new sale or payment has a balance, so it must be visible. */
function restoreDeletedCustomer(workingSet: WorkingSet, customerId: string | null): void {
  const customer = customerId === null ? null : workingSet.getRow('customers', customerId);
  if (customer?.deleted) {
    workingSet.putRow('customers', {...customer, deleted: false});
  }
}

export function deleteConfirmedDraft(workingSet: WorkingSet, documentId: string): void {
  const draft = workingSet.findRow('drafts', documentId);
  if (draft) {
    workingSet.putRow('drafts', {...draft, deleted: true});
  }
}

/** `source` holds the state from before `document`. */
function isConsumedTwice(source: DocumentWithState, document: SalesDocument): boolean {
  const remainingLines = indexById(listRemainingLines(source.document, source.state));
  const exceedsLine = ([lineId, qty]: [string, string]): boolean => {
    const line = remainingLines.get(lineId);
    // A seller may deliver more than an open order line holds.
    return !line || (source.document.type !== 'order' && compareDecimals(qty, line.qty) > 0);
  };
  return (
    source.state.status !== 'confirmed' ||
    Object.entries(getConsumedQuantities(document, source.document.id)).some(exceedsLine)
  );
}
