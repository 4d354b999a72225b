// Expresses Trajín's records in the ERP's IDs.
import {
  DomainError,
  listDocumentMoves,
  type Customer,
  type DocumentLine,
  type DocumentWithState,
  type Payment,
  type SalesDocument,
} from '@trajin/domain';
import type {ExportedCustomer, ExportedDocument, ExportedLine, ExportedPayment} from '../connectors/connector.ts';
import {getReference} from '../connectors/reference.ts';

/** External IDs by the ID of the record in Trajín. */
type ExternalIds = ReadonlyMap<string, string>;
type DocumentsById = ReadonlyMap<string, DocumentWithState>;

export function createDependencyError(recordId: string): DomainError {
  return new DomainError('erpDependencyMissing', `Record ${recordId} must reach the ERP first`);
}

export function getExternalId(externalIds: ExternalIds, recordId: string): string {
  const externalId = externalIds.get(recordId);
  if (externalId === undefined) {
    throw createDependencyError(recordId);
  }
  return externalId;
}

export function convertCustomer(customer: Customer, externalIds: ExternalIds): ExportedCustomer {
  return {
    ...customer,
    reference: getReference(customer.id),
    priceListExternalId: (customer.priceListId && externalIds.get(customer.priceListId)) ?? null,
  };
}

/** `ancestors` holds the sources of `document`, their sources, and so on. */
export function convertDocument(
  document: SalesDocument,
  ancestors: DocumentsById,
  externalIds: ExternalIds,
): ExportedDocument {
  return {
    ...document,
    reference: getReference(document.id),
    customerExternalId: document.customerId && getExternalId(externalIds, document.customerId),
    sources: document.sources
      .filter(source => externalIds.has(source.id))
      .map(({id, type, number}) => ({
        type,
        number,
        externalId: getExternalId(externalIds, id),
        isConverted: ancestors.get(id)?.state.status === 'converted',
      })),
    lines: document.lines.map(line => {
      const productExternalId = (line.productId && externalIds.get(line.productId)) ?? null;
      const movesStock = productExternalId !== null && listDocumentMoves({...document, lines: [line]}).length > 0;
      return {...line, productExternalId, movesStock, orderLine: findOrderLine(line, ancestors, externalIds)};
    }),
  };
}

function findOrderLine(
  {source}: DocumentLine,
  ancestors: DocumentsById,
  externalIds: ExternalIds,
): ExportedLine['orderLine'] {
  const document = source && ancestors.get(source.documentId)?.document;
  const index = document?.lines.findIndex(line => line.id === source?.lineId) ?? -1;
  if (!document || index < 0) {
    return null;
  }
  if (document.type !== 'order') {
    return findOrderLine(document.lines[index], ancestors, externalIds);
  }
  const orderExternalId = externalIds.get(document.id);
  return orderExternalId ? {orderExternalId, index} : null;
}

export function convertPayment(
  payment: Payment,
  reversedPayment: Payment | null,
  customerName: string,
  externalIds: ExternalIds,
): ExportedPayment {
  const {id, kind, amount, method, date, customerId, allocations} = payment;
  return {
    reference: getReference(id),
    kind,
    amount,
    method,
    date,
    customerName,
    customerExternalId: customerId && getExternalId(externalIds, customerId),
    allocations: allocations.map(allocation => ({
      invoiceExternalId: getExternalId(externalIds, allocation.invoiceId),
      amount: allocation.amount,
    })),
    reversedPayment: reversedPayment && convertPayment(reversedPayment, null, customerName, externalIds),
  };
}
