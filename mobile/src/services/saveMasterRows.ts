import {
  assertCanChangeFields,
  assertCanWriteRow,
  indexById,
  LIMITS,
  MASTER_ROW_SCHEMAS,
  parseInput,
  splitIntoChunks,
  type MasterChange,
  type MasterEdit,
  type MasterTable,
  type SyncedRows,
} from '@trajin/domain';
import type {WriteContext} from './runWrite.ts';
import {enqueueChange} from './sync/enqueueChange.ts';

/** `version` is that of the row when the user started to edit it. Omit it for a new row, or to start from the stored row. */
export type EditedRow<Table extends MasterTable> = Omit<SyncedRows[Table], 'updatedAt'> & {
  id: string;
  version?: number;
};

/** Validates `editedRows`, checks the user's rights, stores the rows and queues them. To delete a row, set `deleted`. */
export async function saveMasterRows<Table extends MasterTable>(
  write: WriteContext,
  table: Table,
  editedRows: readonly EditedRow<Table>[],
): Promise<SyncedRows[Table][]> {
  const storedRows = indexById(
    await write.repositories.rows.findByIds(
      table,
      editedRows.map(row => row.id),
    ),
  );
  const edits = editedRows.map((editedRow): MasterEdit<Table> => {
    const storedRow = storedRows.get(editedRow.id) ?? null;
    const row = parseInput(MASTER_ROW_SCHEMAS[table], {
      ...editedRow,
      updatedAt: write.now.toISOString(),
    }) as SyncedRows[Table];
    assertCanWriteRow<Table>(write, table, row, storedRow);
    if (storedRow) {
      assertCanChangeFields<Table>(write, table, row, storedRow);
    }
    return {baseVersion: editedRow.version ?? storedRow?.version ?? 0, row};
  });

  // The row keeps its base version, so that a further edit also meets any conflict that this one has.
  await write.repositories.rows.upsertRows<Table>(
    table,
    edits.map(({row, baseVersion}) => ({...row, version: baseVersion})),
  );
  for (const chunk of splitIntoChunks(edits, LIMITS.editsPerItem)) {
    const op = chunk.every(({row}) => row.deleted) ? 'delete' : 'upsert';
    await enqueueChange(write, {entity: table, payload: {edits: chunk}} as MasterChange, {
      recordId: edits[0].row.id,
      op,
    });
  }
  return edits.map(edit => edit.row);
}
