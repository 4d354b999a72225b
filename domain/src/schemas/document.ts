import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {companySchema, environmentSchema} from './company.ts';
import {customerSchema} from './customer.ts';
import {
  amountSchema,
  codeSchema,
  counterSchema,
  dateSchema,
  descriptionSchema,
  externalIdSchema,
  idSchema,
  instantSchema,
  masterRowEntries,
  nameSchema,
  noteSchema,
  percentageSchema,
  positiveQuantitySchema,
  quantitySchema,
  unitPriceSchema,
} from './fields.ts';
import {EXEMPTION_CODES} from './product.ts';

export const DOCUMENT_TYPES = ['order', 'deliveryNote', 'invoice', 'returnNote'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** AEAT's `TipoFactura`: full, simplified, replacement of a simplified invoice, and three rectifying kinds. */
export const INVOICE_TYPES = ['F1', 'F2', 'F3', 'R1', 'R4', 'R5'] as const;
export type InvoiceType = (typeof INVOICE_TYPES)[number];

export const RECTIFICATION_REASONS = ['returnedGoods', 'priceChange', 'cancelledSale', 'wrongData'] as const;
export type RectificationReason = (typeof RECTIFICATION_REASONS)[number];

const PRICE_SOURCES = ['basePrice', 'priceList', 'quantityTier', 'promotion', 'freeGoods', 'manual'] as const;
export type PriceSource = (typeof PRICE_SOURCES)[number];

export const draftLineSchema = v.object({
  id: idSchema,
  /** Null on a free-text line. */
  productId: v.nullable(idSchema),
  sku: v.nullable(codeSchema),
  description: descriptionSchema,
  unit: codeSchema,
  packSize: v.nullable(positiveQuantitySchema),
  tracksStock: v.boolean(),
  /** In base units. Negative only on rectifying invoices and return notes. */
  qty: quantitySchema,
  unitPrice: unitPriceSchema,
  discountPct: percentageSchema,
  priceSource: v.picklist(PRICE_SOURCES),
  vatRate: percentageSchema,
  surchargeRate: percentageSchema,
  exemptionCode: v.nullable(v.picklist(EXEMPTION_CODES)),
  lotNumber: v.nullable(codeSchema),
  /** The line of an earlier document that this line delivers, invoices, returns or rectifies. */
  source: v.nullable(v.object({documentId: idSchema, lineId: idSchema})),
});
export type DraftLine = v.InferOutput<typeof draftLineSchema>;

const documentLineSchema = v.object({...draftLineSchema.entries, lineNet: amountSchema});
export type DocumentLine = v.InferOutput<typeof documentLineSchema>;

const taxGroupSchema = v.object({
  vatRate: percentageSchema,
  surchargeRate: percentageSchema,
  exemptionCode: v.nullable(v.picklist(EXEMPTION_CODES)),
  netAmount: amountSchema,
  vatAmount: amountSchema,
  surchargeAmount: amountSchema,
});
export type TaxGroup = v.InferOutput<typeof taxGroupSchema>;

const signatureSchema = v.object({
  signerName: v.nullable(nameSchema),
  /** SVG path data made of move and line commands, inside a box of `width` by `height`. */
  path: v.pipe(v.string(), v.maxLength(LIMITS.signatureLength, 'tooLong'), v.regex(/^[ML\d .]+$/, 'invalidValue')),
  width: counterSchema,
  height: counterSchema,
});
export type Signature = v.InferOutput<typeof signatureSchema>;

/** What the user edits, before it is a stored draft or a confirmed document. */
export const documentContentSchema = v.object({
  id: idSchema,
  type: v.picklist(DOCUMENT_TYPES),
  invoiceType: v.nullable(v.picklist(INVOICE_TYPES)),
  /** Null on a walk-in sale. */
  customerId: v.nullable(idSchema),
  /** The first source. A grouped invoice has more, which its lines name. */
  sourceDocId: v.nullable(idSchema),
  deliveryDate: v.nullable(dateSchema),
  rectificationReason: v.nullable(v.picklist(RECTIFICATION_REASONS)),
  /** Set when goods came back. Only saleable goods return to stock. */
  returnCondition: v.nullable(v.picklist(['saleable', 'damaged'])),
  notes: v.nullable(noteSchema),
  signature: v.nullable(signatureSchema),
  lines: v.pipe(v.array(draftLineSchema), v.maxLength(LIMITS.linesPerDocument, 'tooManyItems')),
});
export type DocumentContent = v.InferOutput<typeof documentContentSchema>;

export const draftSchema = v.object({
  ...masterRowEntries,
  userId: idSchema,
  /** Only this installation confirms the draft under its ID, so two tablets never issue one document ID. */
  installationId: idSchema,
  content: documentContentSchema,
});
export type Draft = v.InferOutput<typeof draftSchema>;

const documentSourceSchema = v.object({
  id: idSchema,
  type: v.picklist(DOCUMENT_TYPES),
  number: codeSchema,
  date: dateSchema,
});

/** A confirmed document. It never changes; DocumentState holds what happens to it afterwards. */
export const salesDocumentSchema = v.object({
  ...documentContentSchema.entries,
  /** `userId` and `installationId` are null on an invoice imported from the ERP. */
  userId: v.nullable(idSchema),
  installationId: v.nullable(idSchema),
  externalId: externalIdSchema,
  environment: environmentSchema,
  series: codeSchema,
  sequence: counterSchema,
  number: codeSchema,
  date: dateSchema,
  confirmedAt: instantSchema,
  /** The date of the supply, when it differs from `date`. */
  operationDate: v.nullable(dateSchema),
  dueDate: v.nullable(dateSchema),
  /** Where the goods left from or returned to. */
  warehouseId: v.nullable(idSchema),
  sources: v.pipe(v.array(documentSourceSchema), v.maxLength(LIMITS.linesPerDocument, 'tooManyItems')),
  issuer: v.pick(companySchema, ['name', 'taxId', 'address', 'phone', 'email', 'iban', 'territory', 'verifactu']),
  recipient: v.nullable(v.pick(customerSchema, ['code', 'name', 'tradeName', 'taxId', 'address', 'deliveryAddress'])),
  lines: v.pipe(v.array(documentLineSchema), v.maxLength(LIMITS.linesPerDocument, 'tooManyItems')),
  taxGroups: v.pipe(v.array(taxGroupSchema), v.maxLength(LIMITS.taxGroupsPerInvoice, 'tooManyItems')),
  netTotal: amountSchema,
  vatTotal: amountSchema,
  surchargeTotal: amountSchema,
  grossTotal: amountSchema,
  /** The part of `grossTotal` that no source document has counted as a sale. */
  addedSalesTotal: amountSchema,
});
export type SalesDocument = v.InferOutput<typeof salesDocumentSchema>;

export const DOCUMENT_STATUSES = ['draft', 'confirmed', 'converted', 'cancelled'] as const;
type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

/** Derived from later transactions. It repeats the document's filter columns so that lists scan one narrow table. */
export interface DocumentState extends Pick<
  SalesDocument,
  'id' | 'type' | 'customerId' | 'userId' | 'date' | 'confirmedAt'
> {
  status: Exclude<DocumentStatus, 'draft'>;
  /** True for an order to deliver, a delivery note to invoice and an invoice to collect. */
  isOpen: boolean;
  /** The gross value still to deliver, invoice or collect. */
  openTotal: string;
  /** Payments and rectifications assigned to the invoice. Whatever exceeds `paidTotal` is customer credit. */
  allocatedTotal: string;
  paidTotal: string;
  /** What the document contributes to sales figures. A conversion chain counts once, at its first document. */
  salesTotal: string;
  /** Per line ID, the quantity that later documents have delivered, invoiced, returned or rectified. */
  consumedQuantities: Record<string, string>;
}

export interface DocumentWithState {
  document: SalesDocument;
  state: DocumentState;
}
