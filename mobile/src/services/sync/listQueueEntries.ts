import {
  getDisplayName,
  indexById,
  isMasterChange,
  listChangedFields,
  MASTER_TABLES,
  type Change,
  type DocumentType,
  type MasterTable,
  type SyncedRows,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {PageRequest, QueuedItem} from '../../database/tables.ts';

type MasterRow = SyncedRows[MasterTable];
type QueuedChange = QueuedItem & Change;
type NamesById = Map<string | null | undefined, string>;

/** Fields that only the server or the ERP writes. */
const INTERNAL_FIELDS = ['externalId', 'installationId', 'details', 'createdAt'];

interface LostChange {
  /** Names the row when the item edited several. */
  subject: string | null;
  /** A column, or the key of a company setting. */
  field: string;
  /** In both values, IDs are replaced by names. */
  lostValue: unknown;
  currentValue: unknown;
}

/** An unsent item as the Sync screen shows it. */
export interface QueueEntry extends Pick<QueuedItem, 'id' | 'entity' | 'op' | 'status' | 'errorCode' | 'createdAt'> {
  /** The number of the document, or the name of what changed. */
  subject: string | null;
  documentType: DocumentType | null;
  amount: string | null;
  rowCount: number;
  /** Null for the signed-in user's own items. */
  otherAuthorName: string | null;
  lostChanges: LostChange[];
}

export async function listQueueEntries(
  repositories: Repositories,
  userId: string,
  page: PageRequest,
): Promise<QueueEntry[]> {
  // Payloads were validated when they were queued.
  const items = (await repositories.syncItems.listUnsentItems(page)) as QueuedChange[];
  const currentRows = await findCurrentRows(
    repositories,
    items.filter(item => item.status === 'conflict'),
  );
  const names = await findNames(repositories, [
    ...items.map(getReferencedId),
    ...[...items.flatMap(listEditedRows), ...currentRows.values()].flatMap(listReferencedIds),
  ]);

  return items.map(item => {
    const {id, entity, op, status, errorCode, createdAt} = item;
    const editedRows = listEditedRows(item);
    const transaction = isMasterChange(item) ? {} : item.payload;
    const transactionSubject =
      transaction.document?.number ?? transaction.record?.invoiceNumber ?? names.get(getReferencedId(item));
    return {
      id,
      entity,
      op,
      status,
      errorCode,
      createdAt,
      subject: editedRows.length > 0 ? getRowName(editedRows[0], names) : (transactionSubject ?? null),
      documentType: transaction.document?.type ?? null,
      amount: transaction.document?.grossTotal ?? transaction.payment?.amount ?? null,
      rowCount: Math.max(editedRows.length, 1),
      otherAuthorName: item.userId === userId ? null : (names.get(item.userId) ?? null),
      lostChanges: status === 'conflict' ? listLostChanges(editedRows, currentRows, names) : [],
    };
  });
}

function listEditedRows(item: Change): MasterRow[] {
  return isMasterChange(item) ? item.payload.edits.map(edit => edit.row) : [];
}

/** Returns the ID of the customer, document or warehouse that a transaction is about. */
function getReferencedId(item: Change): string | undefined {
  const {payment, visit, cancellation, stockOperations} = isMasterChange(item) ? {} : item.payload;
  return payment?.customerId ?? visit?.customerId ?? cancellation?.documentId ?? stockOperations?.[0]?.warehouseId;
}

function listReferencedIds(row: MasterRow): (string | null)[] {
  if ('customerIds' in row) {
    return row.customerIds;
  }
  if ('productId' in row) {
    return [row.productId];
  }
  return 'content' in row ? [row.content.customerId] : [];
}

function getRowName(row: MasterRow, names: NamesById): string | null {
  if ('name' in row) {
    return 'tradeName' in row ? getDisplayName(row) : row.name;
  }
  return names.get(listReferencedIds(row)[0]) ?? null;
}

async function findCurrentRows({rows}: Repositories, conflicts: QueuedChange[]): Promise<Map<string, MasterRow>> {
  const rowsByTable = await Promise.all(
    MASTER_TABLES.map(table => {
      const editedRows = conflicts.filter(item => item.entity === table).flatMap(listEditedRows);
      return rows.findByIds(
        table,
        editedRows.map(row => row.id),
      );
    }),
  );
  return indexById(rowsByTable.flat());
}

async function findNames({rows}: Repositories, referencedIds: (string | null | undefined)[]): Promise<NamesById> {
  const ids = [...new Set(referencedIds.filter(id => typeof id === 'string'))];
  const [customers, documents, ...namedRows] = await Promise.all([
    rows.findByIds('customers', ids),
    rows.findByIds('documents', ids),
    rows.findByIds('products', ids),
    rows.listAll('priceLists'),
    rows.listAll('users'),
    rows.listAll('warehouses'),
  ]);
  return new Map([
    ...customers.map(customer => [customer.id, getDisplayName(customer)] as const),
    ...documents.map(({id, number}) => [id, number] as const),
    ...namedRows.flat().map(({id, name}) => [id, name] as const),
  ]);
}

function listLostChanges(lostRows: MasterRow[], currentRows: Map<string, MasterRow>, names: NamesById): LostChange[] {
  return lostRows.flatMap(lostRow => {
    const currentRow = currentRows.get(lostRow.id) ?? lostRow;
    return listChangedFields(lostRow, currentRow)
      .filter(field => !INTERNAL_FIELDS.includes(field))
      .map(field => ({
        subject: lostRows.length > 1 ? getRowName(lostRow, names) : null,
        field: field === 'value' ? lostRow.id : field,
        lostValue: getReadableValue(lostRow, field, names),
        currentValue: getReadableValue(currentRow, field, names),
      }));
  });
}

function getReadableValue(row: MasterRow, field: string, names: NamesById): unknown {
  if (field === 'content' && 'content' in row) {
    return row.content.lines.length;
  }
  if (field === 'customerIds' && 'customerIds' in row) {
    return row.customerIds.map(customerId => names.get(customerId) ?? null);
  }
  const value = (row as Record<string, unknown>)[field];
  return field === 'priceListId' || field === 'userId' ? (names.get(value as string | null) ?? null) : value;
}
