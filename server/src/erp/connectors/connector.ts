import type {Customer, DocumentLine, ErpFailure, Payment, PriceListItem, Product, SalesDocument} from '@trajin/domain';

/**
 * What Trajín needs from an ERP. Failures are DomainErrors (see errors.ts).
 * Every export is idempotent: it looks for `reference` in the ERP first and resumes what an earlier attempt began.
 */
export interface ErpConnector {
  readPriceLists(query: ReadQuery): Promise<ErpRead<ErpPriceList>>;
  readCustomers(query: ReadQuery): Promise<ErpRead<ErpCustomer>>;
  readProducts(query: ReadQuery): Promise<ErpRead<ErpProduct>>;
  readPrices(query: ReadQuery): Promise<ErpRead<ErpPrice>>;
  /** Rows of one product add up. */
  readStock(query: ReadQuery): Promise<ErpRead<ErpStock>>;
  /** Ignores `changedSince`, because a partial payment does not always change an invoice's modification time. */
  readOpenInvoices(query: ReadQuery): Promise<ErpRead<ErpInvoice>>;
  /** Omits the invoices that no longer exist. */
  findInvoices(externalIds: string[]): Promise<ErpInvoice[]>;
  /** Returns those of the orders that have nothing left to deliver. */
  findClosedOrders(externalIds: string[]): Promise<ClosedOrder[]>;
  /** Returns the customer's external ID. */
  exportCustomer(customer: ExportedCustomer): Promise<string>;
  exportDocument(document: ExportedDocument): Promise<DocumentReceipt>;
  exportPayment(payment: ExportedPayment): Promise<void>;
  exportCancellation(cancellation: ExportedCancellation): Promise<void>;
}

export interface ReadQuery {
  /** Null reads every row. */
  changedSince: Date | null;
  /** Reads one short page. */
  isPreview?: boolean;
}

export const FULL_READ: ReadQuery = {changedSince: null};
export const PREVIEW_READ: ReadQuery = {changedSince: null, isPreview: true};
export const PREVIEW_PAGE_SIZE = 20;

export interface ErpRead<Row> {
  rows: Row[];
  /** Records that exist in the ERP but could not be converted, wholly or in part. */
  problems: RecordProblem[];
  /** True if the ERP has no other rows, so that a missing row was deleted. */
  isComplete: boolean;
}

export interface RecordProblem extends ErpFailure {
  externalId: string;
  label: string;
}

export interface ErpPriceList {
  externalId: string;
  name: string;
}

/** An undefined field is one that the ERP does not have; Trajín keeps its own value. */
export interface ErpCustomer extends Partial<Omit<Customer, 'id' | 'updatedAt' | 'priceListId'>> {
  externalId: string;
  code: string;
  name: string;
  priceListExternalId?: string | null;
}

export interface ErpProduct extends Partial<Omit<Product, 'id' | 'updatedAt'>> {
  externalId: string;
  sku: string;
  name: string;
  basePrice: string;
  vatRate: string;
}

export interface ErpPrice extends Pick<PriceListItem, 'price' | 'discountPct' | 'minQty' | 'validFrom' | 'validTo'> {
  priceListExternalId: string;
  productExternalId: string;
}

export interface ErpStock {
  productExternalId: string;
  qty: string;
}

export interface ErpInvoice extends Pick<SalesDocument, 'number' | 'date' | 'dueDate' | 'netTotal' | 'grossTotal'> {
  externalId: string;
  customerExternalId: string | null;
  status: 'draft' | 'confirmed' | 'cancelled';
  /** What the customer still owes. Negative if the ERP keeps an overpayment on the invoice. */
  openTotal: string;
}

export interface ClosedOrder {
  externalId: string;
  outcome: 'delivered' | 'cancelled';
}

export interface ExportedCustomer extends Omit<Customer, 'id' | 'updatedAt'> {
  reference: string;
  priceListExternalId: string | null;
}

export interface ExportedLine extends DocumentLine {
  /** Null on a free-text line and for a product that the ERP does not have. */
  productExternalId: string | null;
  /** True if this document, and no earlier one, takes `qty` out of stock. A negative `qty` goes back in. */
  movesStock: boolean;
  /** The order line at the start of the conversion chain. */
  orderLine: {orderExternalId: string; index: number} | null;
}

export interface ExportedDocument extends Omit<SalesDocument, 'lines' | 'sources'> {
  reference: string;
  /** Null on a walk-in sale. */
  customerExternalId: string | null;
  /** The sources that the ERP has. `isConverted` is true once nothing is left to deliver or invoice. */
  sources: (Pick<SalesDocument, 'type' | 'number'> & {externalId: string; isConverted: boolean})[];
  lines: ExportedLine[];
}

export interface DocumentReceipt {
  externalId: string;
  /** The total that the ERP calculated. Null if its record has no comparable total. */
  grossTotal: string | null;
}

export interface ExportedPayment extends Pick<Payment, 'kind' | 'amount' | 'method' | 'date'> {
  reference: string;
  customerExternalId: string | null;
  customerName: string;
  allocations: {invoiceExternalId: string; amount: string}[];
  /** Set on a reversal. */
  reversedPayment: ExportedPayment | null;
}

export interface ExportedCancellation {
  reference: string;
  date: string;
  documentExternalId: string;
  document: ExportedDocument;
}
