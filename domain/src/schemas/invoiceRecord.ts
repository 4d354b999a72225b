import * as v from 'valibot';
import {isCalendarDate} from '../dates.ts';
import {INVOICE_TYPES} from './document.ts';
import {
  amountSchema,
  codeSchema,
  counterSchema,
  createTextSchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  taxIdSchema,
} from './fields.ts';

const hashSchema = v.pipe(v.string(), v.regex(/^[\dA-F]{64}$/, 'invalidValue'));

/** A VERI*FACTU record as the device generated it. Records are append-only. */
export const invoiceRecordSchema = v.object({
  id: idSchema,
  invoiceId: idSchema,
  kind: v.picklist(['registration', 'amendment', 'cancellation']),
  /** A chain is the records of one `issuerTaxId` and `installationId`; `chainIndex` counts them from 1. */
  installationId: idSchema,
  chainIndex: counterSchema,
  issuerTaxId: taxIdSchema,
  invoiceNumber: codeSchema,
  issueDate: dateSchema,
  invoiceType: v.picklist(INVOICE_TYPES),
  /** VAT plus surcharge. */
  taxTotal: amountSchema,
  grossTotal: amountSchema,
  /** `isInCensus: false` declares the tax ID as `IDOtro` with `IDType` 07. */
  recipient: v.nullable(v.object({name: nameSchema, taxId: taxIdSchema, isInCensus: v.boolean()})),
  /** True if AEAT holds no record of the invoice: `RechazoPrevio=X` on an amendment, `SinRegistroPrevio=S` on a cancellation. */
  isUnknownToAeat: v.boolean(),
  /** True if AEAT rejected the previous amendment or cancellation: `RechazoPrevio=S`. */
  followsRejection: v.boolean(),
  previousInvoice: v.nullable(v.object({invoiceNumber: codeSchema, issueDate: dateSchema})),
  prevHash: v.nullable(hashSchema),
  hash: hashSchema,
  generatedAt: v.pipe(
    v.string(),
    v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-](0\d|1[0-4]):\d\d$/, 'invalidDate'),
    v.isoTimestamp('invalidDate'),
    v.check(text => isCalendarDate(text.slice(0, 10)), 'invalidDate'),
  ),
  qrPayload: descriptionSchema,
  appVersion: createTextSchema(50),
});
export type InvoiceRecord = v.InferOutput<typeof invoiceRecordSchema>;

export const submissionStateSchema = v.object({
  submitStatus: v.picklist(['pending', 'accepted', 'acceptedWithErrors', 'rejected']),
  responseCode: v.nullable(v.string()),
  responseMessage: v.nullable(v.string()),
  /** AEAT's `CSV`. */
  receiptCode: v.nullable(v.string()),
  attempts: counterSchema,
});
export type SubmissionState = v.InferOutput<typeof submissionStateSchema>;
export type SubmitStatus = SubmissionState['submitStatus'];

export type StoredInvoiceRecord = InvoiceRecord & SubmissionState;

export const INITIAL_SUBMISSION_STATE: SubmissionState = {
  submitStatus: 'pending',
  responseCode: null,
  responseMessage: null,
  receiptCode: null,
  attempts: 0,
};
