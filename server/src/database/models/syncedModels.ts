import type {SyncedRows, SyncedTable, Versioned} from '@trajin/domain';
import {DataTypes, type Model, type ModelStatic, type Sequelize} from 'sequelize';
import {SYNCED_COLUMNS} from './syncedColumns.ts';

export type StoredRow<Table extends SyncedTable> = Versioned<SyncedRows[Table]> & {
  /** The installation whose edit last wrote the row; null if the server wrote it. */
  writerInstallationId: string | null;
};

export type SyncedModels = Record<SyncedTable, ModelStatic<Model>>;

export function defineSyncedModels(sequelize: Sequelize): SyncedModels {
  const entries = Object.entries(SYNCED_COLUMNS).map(([table, columns]) => [
    table,
    sequelize.define<Model, Record<string, unknown>>(table, {
      companyId: {type: DataTypes.UUID, primaryKey: true},
      ...columns,
      id: {type: columns.id, primaryKey: true},
      version: DataTypes.INTEGER,
      writerInstallationId: DataTypes.UUID,
    }),
  ]);
  return Object.fromEntries(entries);
}
