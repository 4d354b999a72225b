import {
  assertFieldsMatch,
  canCancelDocument,
  canRunStockOperation,
  canUseAsSource,
  DomainError,
  getCancellationId,
  isAuthorOrAdmin,
  listTransactionReferences,
  listTransactionRows,
  verifyDocument,
  verifyPayment,
  verifyRecord,
  verifySettlement,
  type AccessContext,
  type BusinessTransaction,
  type Cancellation,
  type Installation,
  type InvoiceRecord,
  type Payment,
  type SalesDocument,
  type StockOperation,
} from '@trajin/domain';
import type {WorkingSet} from '../workingSet.ts';

/** The author's access and the installation that created the item. */
export interface ItemContext extends AccessContext {
  workingSet: WorkingSet;
  installation: Installation;
}

/**
 * Runs the arithmetic, hash and ownership checks, and throws DomainError if one fails.
 * Prices, stock and credit limits are not checked: the transaction has already happened.
 */
export function checkTransaction(context: ItemContext, transaction: BusinessTransaction): void {
  const {workingSet, user} = context;
  listTransactionReferences(transaction).forEach(({table, id}) => workingSet.getRow(table, id));
  for (const {row} of listTransactionRows(transaction)) {
    if ('userId' in row) {
      assertFieldsMatch<{userId: string | null}>('ownershipMismatch', row, {userId: user.id});
    }
  }

  const {document, cancellation, payment, settlement, stockOperations = [], record = null} = transaction;
  if (document) {
    checkDocument(context, document, record);
  } else if (cancellation) {
    checkCancellation(context, cancellation, record);
  } else if (record) {
    checkAmendment(context, record);
  } else if (payment) {
    checkPayment(context, payment);
  } else if (settlement) {
    verifySettlement(
      settlement,
      settlement.paymentIds.map(id => workingSet.getRow('payments', id)),
    );
  }
  stockOperations.forEach(operation => checkStockOperation(context, operation));
}

function assertAllowed(isAllowed: boolean, {user}: ItemContext, action: string): void {
  if (!isAllowed) {
    throw new DomainError('forbidden', `user ${user.id} with role ${user.role} cannot ${action}`);
  }
}

function checkDocument(context: ItemContext, document: SalesDocument, record: InvoiceRecord | null): void {
  verifyDocument(document, context.installation);
  for (const snapshot of document.sources) {
    const source = context.workingSet.getRow('documents', snapshot.id);
    assertFieldsMatch('invalidDocument', snapshot, {type: source.type, number: source.number, date: source.date});
    if (document.invoiceType !== 'F3') {
      assertFieldsMatch('invalidDocument', document, {customerId: source.customerId});
    }
    assertAllowed(canUseAsSource(context.user, source), context, `derive a document from ${source.number}`);
  }
  checkRecord(context, record, document, 'registration');
}

function checkCancellation(context: ItemContext, cancellation: Cancellation, record: InvoiceRecord | null): void {
  const document = context.workingSet.getRow('documents', cancellation.documentId);
  assertFieldsMatch('invalidDocument', cancellation, {id: getCancellationId(document.id)});
  assertAllowed(canCancelDocument(context.user, document), context, `cancel ${document.number}`);
  checkRecord(context, record, document, 'cancellation');
}

function checkAmendment(context: ItemContext, record: InvoiceRecord): void {
  const invoice = context.workingSet.getRow('documents', record.invoiceId);
  // A cancellation record travels alone when AEAT rejected the first one.
  const isCancelled = context.workingSet.getRow('documentStates', invoice.id).status === 'cancelled';
  const kind = isCancelled && record.kind === 'cancellation' ? 'cancellation' : 'amendment';
  const canCreateRecord = kind === 'cancellation' ? canCancelDocument : isAuthorOrAdmin;
  assertAllowed(canCreateRecord(context.user, invoice), context, `create the ${kind} record of ${invoice.number}`);
  checkRecord(context, record, invoice, kind);
}

function checkRecord(
  {installation}: ItemContext,
  record: InvoiceRecord | null,
  document: SalesDocument,
  kind: InvoiceRecord['kind'],
): void {
  const needsRecord = document.type === 'invoice' && document.issuer.verifactu;
  assertFieldsMatch('hashMismatch', {hasRecord: record !== null}, {hasRecord: needsRecord});
  if (record) {
    assertFieldsMatch('ownershipMismatch', record, {kind, installationId: installation.id});
    verifyRecord(record, document);
  }
}

function checkPayment(context: ItemContext, payment: Payment): void {
  const {workingSet, user} = context;
  const reversedPayment =
    payment.reversedPaymentId === null ? null : workingSet.getRow('payments', payment.reversedPaymentId);
  const invoices = payment.allocations.map(allocation => workingSet.getRow('documents', allocation.invoiceId));
  verifyPayment(payment, invoices, reversedPayment);
  if (reversedPayment) {
    assertAllowed(isAuthorOrAdmin(user, reversedPayment), context, `reverse payment ${reversedPayment.id}`);
  }
}

function checkStockOperation(context: ItemContext, {kind, warehouseId}: StockOperation): void {
  const warehouse = context.workingSet.getRow('warehouses', warehouseId);
  // The device may have been offline when the setting was turned off. A refusal would also discard a settlement.
  const access = {...context, config: {...context.config, erpAllowVanStockOperations: true}};
  assertAllowed(canRunStockOperation(access, kind, warehouse), context, `run ${kind} on warehouse ${warehouseId}`);
}
