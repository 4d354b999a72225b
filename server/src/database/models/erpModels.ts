import type {ErpExportedEntity, ErpRecordError, ErpRun, ErpSettings} from '@trajin/domain';
import {DataTypes, type Sequelize} from 'sequelize';
import type {RowModel} from './syncStateModels.ts';

const {BIGINT, DATE, JSON, TEXT, UUID} = DataTypes;

export interface ErpConnectionRow {
  companyId: string;
  /** Identifies the ERP's data. It changes when the settings point at another ERP, which voids every link. */
  erpId: string;
  settings: ErpSettings;
  encryptedApiKey: string;
  /** Set while an admin's request for a full run is waiting. A run clears only the request that it started with. */
  requestId: string | null;
  nextImportAt: Date;
  /** The start of the last import in which every read succeeded. */
  importedAt: Date | null;
  fullyImportedAt: Date | null;
  lastRun: ErpRun | null;
}

/** Pairs a record of Trajín with its counterpart in the ERP. */
export interface ErpLink {
  recordId: string;
  entity: 'priceLists' | 'customers' | 'products' | 'invoices' | 'otherDocuments';
  externalId: string;
  /** What the ERP last reported, which tells its own changes from edits made on a device. */
  importedValues: Record<string, unknown>;
}

export interface ErpExportRow {
  entity: ErpExportedEntity;
  recordId: string;
  position: string;
  /** `blocked` waits for another record, and every run tries it again. `dismissed` was entered in the ERP by hand. */
  status: 'pending' | 'blocked' | 'failed' | 'exported' | 'dismissed';
  /** Until then the ERP may be processing an attempt that got no response, so the record is not sent again. */
  retryAt: Date | null;
}

export interface ErpErrorRow extends ErpRecordError {
  /** The external ID of an imported record, or the ID of an exported one. */
  recordKey: string;
}

export interface ErpModels {
  erpConnections: RowModel<ErpConnectionRow>;
  erpLinks: RowModel<ErpLink & {companyId: string; erpId: string}>;
  erpExports: RowModel<ErpExportRow & {companyId: string}>;
  erpErrors: RowModel<ErpErrorRow & {companyId: string}>;
}

export function defineErpModels(sequelize: Sequelize): ErpModels {
  return {
    erpConnections: sequelize.define('erpConnections', {
      companyId: {type: UUID, primaryKey: true},
      erpId: UUID,
      settings: JSON,
      encryptedApiKey: TEXT,
      requestId: UUID,
      nextImportAt: DATE,
      importedAt: DATE,
      fullyImportedAt: DATE,
      lastRun: JSON,
    }),
    erpLinks: sequelize.define('erpLinks', {
      companyId: {type: UUID, primaryKey: true},
      erpId: {type: UUID, primaryKey: true},
      recordId: {type: UUID, primaryKey: true},
      entity: TEXT,
      externalId: TEXT,
      importedValues: JSON,
    }),
    erpExports: sequelize.define('erpExports', {
      companyId: {type: UUID, primaryKey: true},
      entity: {type: TEXT, primaryKey: true},
      recordId: {type: UUID, primaryKey: true},
      position: {type: BIGINT, autoIncrement: true},
      status: TEXT,
      retryAt: DATE,
    }),
    erpErrors: sequelize.define('erpErrors', {
      companyId: {type: UUID, primaryKey: true},
      id: {type: UUID, primaryKey: true},
      direction: TEXT,
      entity: TEXT,
      recordKey: TEXT,
      label: TEXT,
      code: TEXT,
      details: JSON,
    }),
  };
}
