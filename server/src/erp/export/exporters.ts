import {
  createAlert,
  DomainError,
  getDisplayName,
  listDistinct,
  type Customer,
  type DocumentWithState,
  type ErpExportedEntity,
  type Payment,
  type SalesDocument,
} from '@trajin/domain';
import {runCompanyTransaction} from '../../database/companyScope.ts';
import {findRow, findRows, saveRows} from '../../database/syncedRows.ts';
import {WALK_IN_CUSTOMER} from '../connectors/accounting.ts';
import type {ExportedDocument} from '../connectors/connector.ts';
import {getReference} from '../connectors/reference.ts';
import type {RunScope} from '../context.ts';
import {createExcessCreditValues} from '../excessCredits.ts';
import {findDocuments} from '../findDocuments.ts';
import {findExternalIds, saveLinks} from '../links.ts';
import {
  convertCustomer,
  convertDocument,
  convertPayment,
  createDependencyError,
  getExternalId,
} from './convertRecords.ts';
import {hasUnfinishedExport, isExportDismissed} from './exportQueue.ts';

interface PreparedExport {
  /** Names the record in an error. */
  label: string;
  sendRecord(): Promise<void>;
}

export async function prepareExport(run: RunScope, entity: ErpExportedEntity, id: string): Promise<PreparedExport> {
  switch (entity) {
    case 'customers': {
      const [customer] = await findRows(run, 'customers', {id});
      return {label: getDisplayName(customer), sendRecord: () => ensureCustomerExported(run, id)};
    }
    case 'documents': {
      const [document] = await findRows(run, 'documents', {id});
      return {label: document.number, sendRecord: () => exportDocument(run, document)};
    }
    case 'payments': {
      const [payment] = await findRows(run, 'payments', {id});
      const customer = payment.customerId === null ? null : await findRow(run, 'customers', payment.customerId);
      const names = [
        customer && getDisplayName(customer),
        ...payment.allocations.map(allocation => allocation.invoiceNumber),
      ];
      return {label: listDistinct(names).join(' · '), sendRecord: () => exportPayment(run, payment, customer)};
    }
    case 'cancellations': {
      const [{documentId, date}] = await findRows(run, 'cancellations', {id});
      const [document] = await findRows(run, 'documents', {id: documentId});
      return {
        label: document.number,
        sendRecord: () => exportCancellation(run, {reference: getReference(id), date}, document),
      };
    }
  }
}

async function ensureCustomerExported(run: RunScope, customerId: string): Promise<void> {
  if ((await findExternalIds(run, [customerId])).has(customerId)) {
    return;
  }
  if (!run.config.erpAllowNewCustomers) {
    throw new DomainError('erpNewCustomersOff', `erpAllowNewCustomers must be true to export customer ${customerId}`);
  }
  const [customer] = await findRows(run, 'customers', {id: customerId});
  const externalId = await run.connector.exportCustomer(
    convertCustomer(customer, await findExternalIds(run, listDistinct([customer.priceListId]))),
  );
  await saveLinks(run, [{entity: 'customers', recordId: customerId, externalId, importedValues: {}}]);
}

/**
 * A customer from before the link is not in the queue, so its first transaction exports it.
 * One that was entered in the ERP by hand waits for the import to link it.
 */
async function prepareCustomer(run: RunScope, customerId: string | null): Promise<void> {
  if (customerId === null || (await hasUnfinishedExport(run, [customerId]))) {
    return;
  }
  if (!(await isExportDismissed(run, {entity: 'customers', recordId: customerId}))) {
    await ensureCustomerExported(run, customerId);
  }
}

async function exportDocument(run: RunScope, document: SalesDocument): Promise<void> {
  const {id, number, grossTotal} = document;
  // No ERP needs a delivery note to accept its invoice.
  const requiredSourceIds = document.sources.filter(source => source.type !== 'deliveryNote').map(source => source.id);
  if (await hasUnfinishedExport(run, requiredSourceIds)) {
    throw createDependencyError(requiredSourceIds.join());
  }
  await prepareCustomer(run, document.customerId);

  const {externalId, grossTotal: erpGrossTotal} = await run.connector.exportDocument(
    await loadExportedDocument(run, document),
  );
  const entity = document.type === 'invoice' ? 'invoices' : 'otherDocuments';
  const importedValues = createExcessCreditValues(document, erpGrossTotal);
  await saveLinks(run, [{entity, recordId: id, externalId, importedValues}]);
  if (erpGrossTotal !== null && erpGrossTotal !== grossTotal) {
    await runCompanyTransaction(run, run.companyId, scope =>
      saveRows(scope, 'alerts', [createAlert('erpTotalMismatch', id, {number, grossTotal, erpGrossTotal}, scope.now)]),
    );
  }
}

async function loadExportedDocument(run: RunScope, document: SalesDocument): Promise<ExportedDocument> {
  const ancestors = await findAncestors(run, [document]);
  const recordIds = listDistinct([
    document.customerId,
    ...ancestors.keys(),
    ...document.lines.map(line => line.productId),
  ]);
  return convertDocument(document, ancestors, await findExternalIds(run, recordIds));
}

async function findAncestors(run: RunScope, documents: SalesDocument[]): Promise<Map<string, DocumentWithState>> {
  const sourceIds = listDistinct(documents.flatMap(document => document.sources.map(source => source.id)));
  if (sourceIds.length === 0) {
    return new Map();
  }
  const sources = await findDocuments(run, sourceIds);
  return new Map([
    ...sources,
    ...(await findAncestors(
      run,
      [...sources.values()].map(source => source.document),
    )),
  ]);
}

async function exportPayment(run: RunScope, payment: Payment, customer: Customer | null): Promise<void> {
  const reversedPayment =
    payment.reversedPaymentId === null ? null : await findRow(run, 'payments', payment.reversedPaymentId);
  if (reversedPayment?.userId === null) {
    throw new DomainError(
      'erpPaymentMissing',
      `Payment ${reversedPayment.id} was imported, so the ERP must reverse it`,
    );
  }
  if (reversedPayment && (await hasUnfinishedExport(run, [reversedPayment.id]))) {
    throw createDependencyError(reversedPayment.id);
  }
  await prepareCustomer(run, payment.customerId);
  const externalIds = await findExternalIds(
    run,
    listDistinct([payment.customerId, ...payment.allocations.map(allocation => allocation.invoiceId)]),
  );
  await run.connector.exportPayment(
    convertPayment(payment, reversedPayment, (customer ?? WALK_IN_CUSTOMER).name, externalIds),
  );
}

async function exportCancellation(
  run: RunScope,
  cancellation: {reference: string; date: string},
  document: SalesDocument,
): Promise<void> {
  const documentExternalId = getExternalId(await findExternalIds(run, [document.id]), document.id);
  await run.connector.exportCancellation({
    ...cancellation,
    documentExternalId,
    document: await loadExportedDocument(run, document),
  });
}
