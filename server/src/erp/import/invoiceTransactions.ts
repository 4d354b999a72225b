// The transactions that bring an invoice in Trajín into line with the ERP.
import {
  createEmptyContent,
  createId,
  getCancellationId,
  getLocalDate,
  getMaximum,
  getMinimum,
  isPositive,
  isZero,
  negateAmount,
  parseInput,
  salesDocumentSchema,
  subtractAmounts,
  type Cancellation,
  type Customer,
  type DocumentWithState,
  type Payment,
  type SalesDocument,
} from '@trajin/domain';
import type {ErpInvoice} from '../connectors/connector.ts';
import type {RunScope} from '../context.ts';

type Issuer = Pick<RunScope, 'company' | 'environment'>;
type EventTime = Pick<RunScope, 'company'> & {now: Date};

const IMPORTED_SERIES = 'ERP';

/** Only the header is imported, since sellers collect the invoice but neither print nor rectify it. */
export function createImportedInvoice(
  {company, environment}: Issuer,
  id: string,
  invoice: ErpInvoice,
  customer: Customer,
): SalesDocument {
  const {externalId, number, date, dueDate, netTotal, grossTotal} = invoice;
  // Parsing reduces `issuer` and `recipient` to their snapshot fields.
  return parseInput(salesDocumentSchema, {
    ...createEmptyContent('invoice', customer.id),
    id,
    userId: null,
    installationId: null,
    externalId,
    environment,
    series: IMPORTED_SERIES,
    sequence: 0,
    number,
    date,
    confirmedAt: `${date}T12:00:00.000Z`,
    operationDate: null,
    dueDate: dueDate ?? date,
    warehouseId: null,
    sources: [],
    issuer: {...company, verifactu: false},
    recipient: customer,
    lines: [],
    taxGroups: [],
    netTotal,
    vatTotal: subtractAmounts(grossTotal, netTotal),
    surchargeTotal: '0.00',
    grossTotal,
    addedSalesTotal: '0.00',
  } satisfies SalesDocument);
}

/**
 * Returns what the ERP has received for the invoice beyond what Trajín stores. Comparing balances instead of copying
 * payments means that an exported payment never counts twice, and that write-offs and credit notes count too.
 * The result is negative if the ERP took a payment back, but never takes back more than `importedAmount`.
 */
export function calculateReceivedAmount(
  {document, state}: DocumentWithState,
  erpInvoice: ErpInvoice,
  importedAmount: string,
  excessCredit: string,
): string {
  // The paid part is compared, so that a total that differs by a cent does not read as a payment.
  const erpPaidTotal = subtractAmounts(erpInvoice.grossTotal, erpInvoice.openTotal);
  // With nothing paid, the ERP has applied no rectification to the invoice.
  const comparablePaidTotal = isZero(erpPaidTotal) ? erpPaidTotal : subtractAmounts(erpPaidTotal, excessCredit);
  const receivedAmount = isPositive(erpInvoice.openTotal)
    ? subtractAmounts(getMinimum(comparablePaidTotal, document.grossTotal), state.paidTotal)
    : state.openTotal;
  return getMaximum(getMinimum(receivedAmount, state.openTotal), negateAmount(importedAmount));
}

export function createImportedPayment(
  {company, now}: EventTime,
  invoice: SalesDocument,
  externalId: string,
  amount: string,
): Payment {
  return {
    id: createId(),
    kind: isPositive(amount) ? 'collection' : 'refund',
    customerId: invoice.customerId,
    userId: null,
    amount,
    changeAmount: '0.00',
    method: 'transfer',
    at: now.toISOString(),
    date: getLocalDate(now, company.timeZone),
    allocations: [{invoiceId: invoice.id, invoiceNumber: invoice.number, amount}],
    reversedPaymentId: null,
    note: null,
    externalId,
  };
}

export function createImportedCancellation({company, now}: EventTime, documentId: string): Cancellation {
  return {
    id: getCancellationId(documentId),
    documentId,
    userId: null,
    at: now.toISOString(),
    date: getLocalDate(now, company.timeZone),
    note: null,
  };
}
