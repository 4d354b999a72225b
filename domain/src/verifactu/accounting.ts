// Parameters and bodies of the invoice book and verification routes.
import * as v from 'valibot';
import {LANGUAGES} from '../schemas/company.ts';
import {counterSchema, dateSchema, idSchema} from '../schemas/fields.ts';

export const invoiceBookQuerySchema = v.pipe(
  v.object({startDate: dateSchema, endDate: dateSchema, language: v.optional(v.picklist(LANGUAGES), 'es')}),
  v.forward(
    v.check(({startDate, endDate}) => startDate <= endDate, 'invalidDate'),
    ['endDate'],
  ),
);
export type InvoiceBookQuery = v.InferOutput<typeof invoiceBookQuerySchema>;

const integrityBreakSchema = v.object({
  kind: v.picklist(['alteredRecord', 'brokenLink', 'forkedChain', 'missingRecord', 'numberGap', 'duplicateNumber']),
  /** The document at the break. For `numberGap`, the first document after the gap. */
  documentId: idSchema,
  number: v.string(),
});
export type IntegrityBreak = v.InferOutput<typeof integrityBreakSchema>;

export const integrityReportSchema = v.object({
  chains: v.array(
    v.object({
      subSeries: v.string(),
      deviceName: v.string(),
      issuerTaxId: v.string(),
      recordCount: counterSchema,
      breakCount: counterSchema,
    }),
  ),
  series: v.array(
    v.object({series: v.string(), year: counterSchema, documentCount: counterSchema, breakCount: counterSchema}),
  ),
  /** The first breaks found. The `breakCount` values include the rest. */
  breaks: v.array(integrityBreakSchema),
});
export type IntegrityReport = v.InferOutput<typeof integrityReportSchema>;
