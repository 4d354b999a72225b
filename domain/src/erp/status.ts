import * as v from 'valibot';
import {counterSchema, idSchema, instantSchema} from '../schemas/fields.ts';
import {erpSettingsSchema} from './settings.ts';

const IMPORTED_ENTITIES = ['priceLists', 'customers', 'products', 'prices', 'stock', 'orders', 'openInvoices'] as const;
export type ErpImportedEntity = (typeof IMPORTED_ENTITIES)[number];

const EXPORTED_ENTITIES = ['customers', 'documents', 'payments', 'cancellations'] as const;
export type ErpExportedEntity = (typeof EXPORTED_ENTITIES)[number];

/** The `code` and `details` of a DomainError. */
const failureSchema = v.object({code: v.string(), details: v.record(v.string(), v.unknown())});
export type ErpFailure = v.InferOutput<typeof failureSchema>;

const runSchema = v.object({
  finishedAt: instantSchema,
  /** Rows that the import changed. */
  importedCount: counterSchema,
  exportedCount: counterSchema,
  /** What stopped the run. */
  failure: v.nullable(failureSchema),
});
export type ErpRun = v.InferOutput<typeof runSchema>;

const recordErrorSchema = v.object({
  ...failureSchema.entries,
  id: idSchema,
  direction: v.picklist(['import', 'export']),
  entity: v.union([v.picklist(IMPORTED_ENTITIES), v.picklist(EXPORTED_ENTITIES)]),
  /** The record's name or number. */
  label: v.string(),
});
export type ErpRecordError = v.InferOutput<typeof recordErrorSchema>;

export const erpStatusSchema = v.object({
  /** Null until an admin connects an ERP. */
  settings: v.nullable(erpSettingsSchema),
  isRunning: v.boolean(),
  lastRun: v.nullable(runSchema),
  pendingExportCount: counterSchema,
  errorCount: counterSchema,
  /** The first 100 errors, exports first. */
  errors: v.array(recordErrorSchema),
});
export type ErpStatus = v.InferOutput<typeof erpStatusSchema>;

export const erpPreviewSchema = v.object({
  sections: v.array(
    v.object({
      entity: v.picklist(IMPORTED_ENTITIES),
      /** The first mapped rows, keyed by the field names of REST_FIELDS. */
      rows: v.array(v.record(v.string(), v.nullable(v.string()))),
      failure: v.nullable(failureSchema),
    }),
  ),
});
export type ErpPreview = v.InferOutput<typeof erpPreviewSchema>;
