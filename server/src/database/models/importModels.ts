import type {ImportRun} from '@trajin/domain';
import {DataTypes, type Sequelize} from 'sequelize';
import type {RowModel} from './syncStateModels.ts';

const {BLOB, DATE, INTEGER, JSON, TEXT, UUID} = DataTypes;

export interface ImportRow extends Omit<ImportRun, 'createdAt'> {
  companyId: string;
  userId: string;
  /** The uploaded file; null once the import has been applied or has failed. */
  content: Buffer | null;
  createdAt: Date;
}

export interface ImportModels {
  imports: RowModel<ImportRow>;
}

export function defineImportModels(sequelize: Sequelize): ImportModels {
  return {
    imports: sequelize.define('imports', {
      companyId: {type: UUID, primaryKey: true},
      id: {type: UUID, primaryKey: true},
      userId: UUID,
      kind: TEXT,
      fileName: TEXT,
      content: BLOB,
      status: TEXT,
      rowCount: INTEGER,
      checkedRowCount: INTEGER,
      counts: JSON,
      errorCode: TEXT,
      createdAt: DATE,
    }),
  };
}
