import {listDistinct} from '../collections.ts';
import type {SalesDocument} from '../schemas/document.ts';
import {isMasterChange, type BusinessTransaction, type Change, type MasterChange} from './items.ts';
import type {RowKey, SyncedTable} from './tables.ts';

export function createRowKeys(table: SyncedTable, ids: readonly (string | null | undefined)[]): RowKey[] {
  return listDistinct(ids).map(id => ({table, id}));
}

/** Returns the rows that must exist in the company before `change` can be stored. */
export function listReferences(change: Change): RowKey[] {
  return isMasterChange(change) ? listMasterReferences(change) : listTransactionReferences(change.payload);
}

/** Returns the IDs of the earlier documents that `transaction` converts, pays, cancels or registers. */
export function listReferencedDocumentIds({document, payment, cancellation, record}: BusinessTransaction): string[] {
  if (document) {
    return document.sources.map(source => source.id);
  }
  const invoiceIds = payment?.allocations.map(allocation => allocation.invoiceId) ?? [];
  return listDistinct([...invoiceIds, cancellation?.documentId, record?.invoiceId]);
}

/** Returns the IDs of the documents that postTransaction needs. A cancellation also opens the sources of its document. */
export function listAffectedDocumentIds(
  transaction: BusinessTransaction,
  cancelledDocument: SalesDocument | null | undefined,
): string[] {
  const sourceIds = cancelledDocument?.sources.map(source => source.id) ?? [];
  return listDistinct([...listReferencedDocumentIds(transaction), ...sourceIds]);
}

export function listTransactionReferences(transaction: BusinessTransaction): RowKey[] {
  const {document, payment, visit, settlement, stockOperations = []} = transaction;
  const lines = [
    ...(document?.lines ?? []),
    ...(settlement?.stockCounts ?? []),
    ...stockOperations.flatMap(operation => operation.lines),
  ];
  const warehouseIds = stockOperations.flatMap(operation => [operation.warehouseId, operation.counterpartWarehouseId]);
  return [
    ...createRowKeys('customers', [document?.customerId, payment?.customerId, visit?.customerId]),
    ...createRowKeys(
      'products',
      lines.map(line => line.productId),
    ),
    ...createRowKeys('warehouses', [document?.warehouseId, ...warehouseIds]),
    ...createRowKeys('documents', listReferencedDocumentIds(transaction)),
    ...createRowKeys('payments', [payment?.reversedPaymentId, ...(settlement?.paymentIds ?? [])]),
  ];
}

function listMasterReferences({entity, payload}: MasterChange): RowKey[] {
  switch (entity) {
    case 'priceListItems':
      return payload.edits.flatMap(({row}): RowKey[] => [
        {table: 'priceLists', id: row.priceListId},
        {table: 'products', id: row.productId},
      ]);
    case 'customers':
      return payload.edits.flatMap(({row}) => createRowKeys('priceLists', [row.priceListId]));
    case 'routes':
      return payload.edits.flatMap(({row}) => [
        ...createRowKeys('users', [row.userId]),
        ...createRowKeys('customers', row.customerIds),
      ]);
    case 'drafts':
      return payload.edits.flatMap(({row: {content}}) => [
        ...createRowKeys('customers', [content.customerId]),
        ...createRowKeys(
          'products',
          content.lines.map(line => line.productId),
        ),
      ]);
    default:
      return [];
  }
}
