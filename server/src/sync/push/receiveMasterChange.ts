import {
  assertCanChangeFields,
  assertCanWriteRow,
  canCreateRow,
  DomainError,
  listReferences,
  type MasterChange,
  type MasterEdit,
  type MasterTable,
  type RowKey,
} from '@trajin/domain';
import type {StoredRow} from '../../database/models/syncedModels.ts';
import type {ItemContext} from './checkTransaction.ts';

/** Errors for which the server's row wins and the item's result is `conflict`. */
export const CONFLICT_CODES = ['editConflict', 'forbidden', 'readOnlyField', 'verifactuLocked'];

/** The writer of a row that was recovered from a device's copy. Any edit replaces such a row without a conflict. */
export const RECOVERY_WRITER_ID = '00000000-0000-0000-0000-000000000000';

export interface MasterContext extends ItemContext {
  hasProductionRecords: boolean;
}

export function listMasterKeys(change: MasterChange): RowKey[] {
  return [...listReferences(change), ...change.payload.edits.map(({row}) => ({table: change.entity, id: row.id}))];
}

/** Applies every edit of `change`, or throws DomainError and applies none. */
export function receiveMasterChange(context: MasterContext, change: MasterChange): void {
  const {workingSet, installation} = context;
  const table = change.entity;
  const edits: MasterEdit[] = change.payload.edits;
  const storedRows = edits.map(({row}) => workingSet.findRow(table, row.id));

  storeRefusedRowsAsTombstones(context, change);
  edits.forEach((edit, index) => {
    const storedRow = storedRows[index];
    assertCanWriteRow(context, table, edit.row, storedRow);
    if (storedRow) {
      assertNoConflict(edit, storedRow, installation.id);
      assertCanChangeFields(context, table, edit.row, storedRow);
    }
  });
  assertVerifactuStaysOn(context, change);
  listReferences(change).forEach(key => workingSet.getRow(key.table, key.id));

  edits.forEach(({row}, index) => {
    const storedRow = storedRows[index];
    // Only the ERP connector links a row to the ERP.
    const externalId = storedRow && 'externalId' in storedRow ? storedRow.externalId : null;
    workingSet.putRow(table, 'externalId' in row ? {...row, externalId} : row, installation.id);
  });
}

function assertNoConflict(
  {baseVersion, row}: MasterEdit,
  storedRow: StoredRow<MasterTable>,
  installationId: string,
): void {
  const writerId = storedRow.writerInstallationId;
  if (storedRow.version > baseVersion && writerId !== installationId && writerId !== RECOVERY_WRITER_ID) {
    throw new DomainError(
      'editConflict',
      `baseVersion of row ${row.id} must be ${storedRow.version}, got ${baseVersion}`,
    );
  }
}

/**
 * A device with a stale role or config may already have sold with a customer or product that it can no longer create.
 * The hidden row lets the server accept that sale.
 */
function storeRefusedRowsAsTombstones(context: ItemContext, {entity, payload}: MasterChange): void {
  if ((entity !== 'customers' && entity !== 'products') || canCreateRow(context, entity)) {
    return;
  }
  for (const {row} of payload.edits) {
    if (!context.workingSet.findRow(entity, row.id)) {
      const links = entity === 'customers' ? {externalId: null, priceListId: null} : {externalId: null};
      context.workingSet.putRow(entity, {...row, ...links, deleted: true});
    }
  }
}

function assertVerifactuStaysOn({hasProductionRecords}: MasterContext, {entity, payload}: MasterChange): void {
  if (entity === 'companies' && hasProductionRecords && payload.edits.some(({row}) => !row.verifactu)) {
    throw new DomainError('verifactuLocked', 'verifactu must stay true after the first production record, got false');
  }
}
