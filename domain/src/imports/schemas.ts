// Bodies of the import routes.
import * as v from 'valibot';
import {LANGUAGES} from '../schemas/company.ts';
import {counterSchema, descriptionSchema, idSchema, instantSchema} from '../schemas/fields.ts';
import {IMPORT_FIELDS, IMPORT_KINDS, IMPORT_LIMITS} from './fields.ts';

export const importKindSchema = v.picklist(IMPORT_KINDS);
const importFieldSchema = v.picklist([...new Set(Object.values(IMPORT_FIELDS).flat())]);

export const importUploadSchema = v.object({
  kind: importKindSchema,
  fileName: descriptionSchema,
  /** React Native reads files as base64, so the app sends them without converting them. */
  base64: v.pipe(v.string(), v.regex(/^[A-Za-z\d+/]*={0,2}$/, 'invalidValue')),
});
export type ImportUpload = v.InferOutput<typeof importUploadSchema>;

/** What the admin has stated about a file. Null leaves the choice to the parser, which reports ambiguous values. */
export const importOptionsSchema = v.object({
  sheetName: v.nullable(descriptionSchema),
  /** The field of each column, in the file's order; a null entry ignores the column. */
  columnFields: v.nullable(
    v.pipe(v.array(v.nullable(importFieldSchema)), v.maxLength(IMPORT_LIMITS.columnCount, 'tooManyItems')),
  ),
  decimalSeparator: v.nullable(v.picklist(['comma', 'point'])),
  dateOrder: v.nullable(v.picklist(['dayFirst', 'monthFirst'])),
});
export type ImportOptions = v.InferOutput<typeof importOptionsSchema>;

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  sheetName: null,
  columnFields: null,
  decimalSeparator: null,
  dateOrder: null,
};

const importColumnSchema = v.object({
  header: v.string(),
  sampleValue: v.string(),
  field: v.nullable(importFieldSchema),
});
export type ImportColumn = v.InferOutput<typeof importColumnSchema>;

const importRowErrorSchema = v.object({
  /** As a spreadsheet program numbers the row. */
  rowNumber: counterSchema,
  /** Null if the error concerns the whole row. */
  field: v.nullable(importFieldSchema),
  value: v.string(),
  code: v.string(),
  /** For the code `duplicateRow`. */
  firstRowNumber: v.optional(counterSchema),
});
export type ImportRowError = v.InferOutput<typeof importRowErrorSchema>;

const importCountsSchema = v.object({created: counterSchema, updated: counterSchema, unchanged: counterSchema});
export type ImportCounts = v.InferOutput<typeof importCountsSchema>;

const importValueSchema = v.union([v.string(), v.number(), v.boolean()]);
export type ImportValue = v.InferOutput<typeof importValueSchema>;

export const importPreviewSchema = v.object({
  importId: idSchema,
  /** Empty for a CSV file. */
  sheetNames: v.array(v.string()),
  sheetName: v.nullable(v.string()),
  headerRowNumber: counterSchema,
  columns: v.array(importColumnSchema),
  /** Fields that some row needs and no column is matched to. */
  missingFields: v.array(importFieldSchema),
  rowCount: counterSchema,
  sampleRows: v.array(v.object({rowNumber: counterSchema, values: v.record(v.string(), importValueSchema)})),
  counts: importCountsSchema,
  errorCount: counterSchema,
  /** The first errors, by row. */
  errors: v.array(importRowErrorSchema),
});
export type ImportPreview = v.InferOutput<typeof importPreviewSchema>;

const importRunSchema = v.object({
  id: idSchema,
  kind: importKindSchema,
  fileName: descriptionSchema,
  status: v.picklist(['uploaded', 'queued', 'checking', 'saving', 'applied', 'failed']),
  rowCount: counterSchema,
  checkedRowCount: counterSchema,
  /** Set when `status` is `applied`. */
  counts: v.nullable(importCountsSchema),
  /** Set when `status` is `failed`. */
  errorCode: v.nullable(v.string()),
  createdAt: instantSchema,
});
export type ImportRun = v.InferOutput<typeof importRunSchema>;

export const importRunListSchema = v.array(importRunSchema);

export function isImportRunning({status}: Pick<ImportRun, 'status'>): boolean {
  return status === 'queued' || status === 'checking' || status === 'saving';
}

export const importTemplateQuerySchema = v.object({kind: importKindSchema, language: v.picklist(LANGUAGES)});
export type ImportTemplateQuery = v.InferOutput<typeof importTemplateQuerySchema>;

export const importTemplateSchema = v.object({fileName: v.string(), mimeType: v.string(), base64: v.string()});
export type ImportTemplate = v.InferOutput<typeof importTemplateSchema>;
