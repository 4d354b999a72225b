import {
  applyDocumentEffect,
  decodeRowSet,
  getCancellationEffects,
  groupByKey,
  isMasterTable,
  listDistinct,
  listDocumentMoves,
  listOperationMoves,
  type PullResponse,
  type RowSet,
  type StockMove,
  type SyncedRows,
  type SyncedTable,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {IncludedEffect} from '../../database/repositories/pendingEffects.ts';

/** Writes the rows of a pulled page and updates what the device derives from them. Returns true if data changed. */
export async function applyPage(
  repositories: Repositories,
  {rowSets, completeVersion}: Pick<PullResponse, 'rowSets' | 'completeVersion'>,
  userId: string,
): Promise<boolean> {
  const newDocuments = await listNewRows(repositories, rowSets, 'documents');
  const newOperations = await listNewRows(repositories, rowSets, 'stockOperations');
  const newCancellations = await listNewRows(repositories, rowSets, 'cancellations');

  const pendingRowIds = rowSets.some(({table}) => isMasterTable(table))
    ? await repositories.syncItems.listPendingRowIds(userId)
    : new Set<string>();
  for (const rowSet of rowSets) {
    await repositories.rows.upsertServerRows(omitPendingRows(rowSet, pendingRowIds));
  }

  await repositories.stock.insertMoves([
    ...newDocuments.flatMap(listDocumentMoves),
    ...newOperations.flatMap(listOperationMoves),
    ...(await listCancellationMoves(repositories, newCancellations)),
  ]);
  const includedEffects = await repositories.pendingEffects.deleteIncludedEffects(completeVersion);
  await rebuildDocumentStates(repositories, decodeTable(rowSets, 'documentStates'), includedEffects);
  return rowSets.length > 0 || includedEffects.length > 0;
}

function decodeTable<Table extends SyncedTable>(rowSets: RowSet[], table: Table): SyncedRows[Table][] {
  return rowSets.filter(rowSet => rowSet.table === table).flatMap(rowSet => decodeRowSet<SyncedRows[Table]>(rowSet));
}

async function listNewRows<Table extends SyncedTable>(
  {rows}: Repositories,
  rowSets: RowSet[],
  table: Table,
): Promise<SyncedRows[Table][]> {
  const pulledRows = decodeTable(rowSets, table);
  const storedIds = await rows.findStoredIds(
    table,
    pulledRows.map(row => row.id),
  );
  return pulledRows.filter(row => !storedIds.has(row.id));
}

/**
 * A row that the user edited during the pull keeps its local value. Its push settles which version wins.
 * Another user's pending edit does not count: the server may hold it already, and would not send the row again.
 */
function omitPendingRows(rowSet: RowSet, pendingRowIds: Set<string>): RowSet {
  if (pendingRowIds.size === 0 || !isMasterTable(rowSet.table)) {
    return rowSet;
  }
  const idIndex = rowSet.columns.indexOf('id');
  return {...rowSet, rows: rowSet.rows.filter(row => !pendingRowIds.has(row[idIndex] as string))};
}

async function listCancellationMoves(
  {rows}: Repositories,
  cancellations: SyncedRows['cancellations'][],
): Promise<StockMove[]> {
  const cancellationsByDocumentId = new Map(cancellations.map(cancellation => [cancellation.documentId, cancellation]));
  const documents = await rows.findByIds('documents', [...cancellationsByDocumentId.keys()]);
  return documents.flatMap(
    document => getCancellationEffects(cancellationsByDocumentId.get(document.id)!, document).stockMoves,
  );
}

/** Sets each affected state to the server's state plus the effects that are still pending, and updates reservations. */
async function rebuildDocumentStates(
  {documents, pendingEffects}: Repositories,
  pulledStates: SyncedRows['documentStates'][],
  includedEffects: IncludedEffect[],
): Promise<void> {
  const settledIds = includedEffects
    .filter(({targetTable}) => targetTable === 'documentStates')
    .map(({targetId}) => targetId);
  if (pulledStates.length === 0 && settledIds.length === 0) {
    return;
  }
  await documents.clearServerStates(pulledStates.map(state => state.id));
  await documents.deleteReservations(pulledStates.filter(state => state.type === 'order').map(state => state.id));

  const effectsByDocumentId = groupByKey(await pendingEffects.listDocumentEffects(), effect => effect.documentId);
  const affectedStates = pulledStates.filter(
    ({id, type, isOpen}) => effectsByDocumentId.has(id) || (type === 'order' && isOpen),
  );
  const storedDocuments = await documents.findByIds(
    listDistinct([...affectedStates.map(state => state.id), ...settledIds]),
  );
  await documents.saveStates(
    storedDocuments.map(stored => {
      const {document} = stored;
      const serverState = stored.serverState ?? stored.state;
      const effects = effectsByDocumentId.get(document.id) ?? [];
      const state = effects.reduce(
        (current, effect) => applyDocumentEffect({document, state: current}, effect),
        serverState,
      );
      return {document, state, serverState: effects.length > 0 ? serverState : null};
    }),
  );
}
