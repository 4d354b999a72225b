import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {DOCUMENT_STATUSES, DOCUMENT_TYPES, salesDocumentSchema} from '../schemas/document.ts';
import {counterSchema, dateSchema, idSchema} from '../schemas/fields.ts';
import {pullResponseSchema} from '../sync/protocol.ts';

export const ARCHIVE_PAGE_SIZE = 50;

/** `open` selects orders to deliver, delivery notes to invoice and invoices to collect. */
const DOCUMENT_STATUS_FILTERS = ['open', ...DOCUMENT_STATUSES] as const;

const documentFilterSchema = v.object({
  /** Prefixes of words of the number, the customer's names or a lot number. */
  searchText: v.optional(v.pipe(v.string(), v.maxLength(LIMITS.descriptionLength, 'tooLong'))),
  type: v.optional(v.picklist(DOCUMENT_TYPES)),
  status: v.optional(v.picklist(DOCUMENT_STATUS_FILTERS)),
  customerId: v.optional(idSchema),
  startDate: v.optional(dateSchema),
  endDate: v.optional(dateSchema),
});
export type DocumentFilter = v.InferOutput<typeof documentFilterSchema>;

/** What a list shows of a document. */
const documentSummarySchema = v.object({
  ...v.pick(salesDocumentSchema, ['id', 'type', 'invoiceType', 'date', 'dueDate', 'grossTotal']).entries,
  /** Null for a draft. */
  number: v.nullable(v.string()),
  customerName: v.nullable(v.string()),
  status: v.picklist(DOCUMENT_STATUSES),
  isOpen: v.boolean(),
  consumedQuantities: v.record(v.string(), v.string()),
});
export type DocumentSummary = v.InferOutput<typeof documentSummarySchema>;

export const archiveQuerySchema = v.object({
  ...documentFilterSchema.entries,
  offset: v.optional(v.pipe(v.string(), v.transform(Number), counterSchema), '0'),
});
export type ArchiveQuery = v.InferOutput<typeof archiveQuerySchema>;

export const archivePageSchema = v.object({documents: v.array(documentSummarySchema)});

/** A document with its state, records and cancellation, as a pull would send them. */
export const archivedDocumentSchema = v.pick(pullResponseSchema, ['rowSets']);
