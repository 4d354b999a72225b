import type {WaitReason} from '@trajin/domain';
import {DataTypes, type Sequelize} from 'sequelize';
import type {RowModel} from './syncStateModels.ts';

const {DATE, INTEGER, TEXT, UUID} = DataTypes;

export interface IssuerKey {
  companyId: string;
  /** A company that has changed its tax ID has one issuer for each. */
  taxId: string;
}

/** The timers of one issuer's submissions. A time in the past has no effect. */
export interface IssuerState extends IssuerKey {
  /** Set while a process sends a batch. It expires if that process crashes. */
  leasedUntil: Date;
  /** AEAT's latest `TiempoEsperaEnvio`, and when it ends. */
  waitSeconds: number;
  waitUntil: Date;
  retryAt: Date;
  failureCount: number;
  failureReason: WaitReason | null;
  failureMessage: string | null;
  /** Below the maximum only while batches are halved to find a record that makes AEAT refuse the request. */
  batchSize: number;
}

export interface VerifactuModels {
  aeatCertificates: RowModel<{companyId: string; encryptedCertificate: string}>;
  aeatIssuers: RowModel<IssuerState>;
  /** Pending records that made AEAT refuse a whole request. Each is sent alone. */
  aeatRefusedRecords: RowModel<{companyId: string; id: string; message: string; retryAt: Date}>;
}

export function defineVerifactuModels(sequelize: Sequelize): VerifactuModels {
  return {
    aeatCertificates: sequelize.define('aeatCertificates', {
      companyId: {type: UUID, primaryKey: true},
      encryptedCertificate: TEXT,
    }),
    aeatIssuers: sequelize.define('aeatIssuers', {
      companyId: {type: UUID, primaryKey: true},
      taxId: {type: TEXT, primaryKey: true},
      leasedUntil: DATE,
      waitSeconds: INTEGER,
      waitUntil: DATE,
      retryAt: DATE,
      failureCount: INTEGER,
      failureReason: TEXT,
      failureMessage: TEXT,
      batchSize: INTEGER,
    }),
    aeatRefusedRecords: sequelize.define('aeatRefusedRecords', {
      companyId: {type: UUID, primaryKey: true},
      id: {type: UUID, primaryKey: true},
      message: TEXT,
      retryAt: DATE,
    }),
  };
}
