import type {Installation, ItemResult, StockMove, SyncItem} from '@trajin/domain';
import {DataTypes, type Model, type ModelStatic, type Sequelize} from 'sequelize';

const {DATE, DECIMAL, INTEGER, TEXT, UUID} = DataTypes;

export type RowModel<Row extends object> = ModelStatic<Model<Row> & Row>;

interface CompanyVersionRow {
  companyId: string;
  /** Replaced after a restore from backup, which makes devices send their items again. */
  epoch: string;
  version: number;
  lastInstallationNumber: number;
  restoredAt?: Date | null;
}

interface InstallationRow extends Installation {
  companyId: string;
  deviceName: string;
  /** The user who last signed in on it. */
  userId: string;
  createdAt: Date;
  lastSyncAt: Date | null;
  revokedAt: Date | null;
}

/** The stored outcome of a pushed item, which answers a replay. */
export interface ItemReceipt extends Pick<SyncItem, 'id' | 'installationId' | 'sequence' | 'userId' | 'entity'> {
  payloadHash: string;
  status: ItemResult['status'];
  commitVersion: number;
  errorCode: string | null;
  error: string | null;
  /** The JSON text of a transaction that failed a check, kept for the admin's review. */
  quarantinedPayload: string | null;
  receivedAt: Date;
}

export interface SyncStateModels {
  companyVersions: RowModel<CompanyVersionRow>;
  installations: RowModel<InstallationRow>;
  syncItems: RowModel<ItemReceipt & {companyId: string}>;
  stockMoves: RowModel<StockMove & {companyId: string}>;
}

export function defineSyncStateModels(sequelize: Sequelize): SyncStateModels {
  return {
    companyVersions: sequelize.define('companyVersions', {
      companyId: {type: UUID, primaryKey: true},
      epoch: UUID,
      version: INTEGER,
      lastInstallationNumber: INTEGER,
      restoredAt: DATE,
    }),
    installations: sequelize.define('installations', {
      companyId: {type: UUID, primaryKey: true},
      id: {type: UUID, primaryKey: true},
      number: INTEGER,
      subSeries: TEXT,
      environment: TEXT,
      deviceName: TEXT,
      userId: UUID,
      createdAt: DATE,
      lastSyncAt: DATE,
      revokedAt: DATE,
    }),
    syncItems: sequelize.define('syncItems', {
      companyId: {type: UUID, primaryKey: true},
      id: {type: UUID, primaryKey: true},
      installationId: UUID,
      sequence: INTEGER,
      userId: UUID,
      entity: TEXT,
      payloadHash: TEXT,
      status: TEXT,
      commitVersion: INTEGER,
      errorCode: TEXT,
      error: TEXT,
      quarantinedPayload: TEXT,
      receivedAt: DATE,
    }),
    stockMoves: sequelize.define('stockMoves', {
      companyId: UUID,
      warehouseId: UUID,
      productId: UUID,
      qty: DECIMAL,
      reason: TEXT,
      docId: UUID,
      operationId: UUID,
      at: DATE,
    }),
  };
}
