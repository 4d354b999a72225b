import type {DocumentType, RestMapping, RestRecordType, RestResource} from '@trajin/domain';
import {
  FULL_READ,
  type ClosedOrder,
  type ErpConnector,
  type ErpInvoice,
  type ErpRead,
  type ReadQuery,
} from '../connector.ts';
import {createInvalidResponseError} from '../errors.ts';
import type {HttpClient} from '../httpClient.ts';
import {readAmount, readBoolean, readText} from '../values.ts';
import {
  convertCustomer,
  convertInvoice,
  convertPrice,
  convertPriceList,
  convertProduct,
  convertStock,
} from './convertRecords.ts';
import {mapFromErp, mapToErp, type MappedRecord} from './fieldPaths.ts';
import {RestClient} from './restClient.ts';

const DOCUMENT_RESOURCES: Record<DocumentType, RestResource> = {
  order: 'orders',
  deliveryNote: 'deliveryNotes',
  returnNote: 'returnNotes',
  invoice: 'invoices',
};

/** The other resources are always read whole; the stock rows of one product, for example, must all be present to add up. */
const INCREMENTAL_RESOURCES: RestResource[] = ['customers', 'products', 'prices'];

export function createRestConnector(httpClient: HttpClient, mapping: RestMapping, apiKey: string): ErpConnector {
  const client = new RestClient(httpClient, mapping, apiKey);

  async function readResource<Type extends RestRecordType, Row>(
    resource: RestResource,
    type: Type,
    query: ReadQuery,
    convert: (record: MappedRecord<Type>) => Row,
  ): Promise<ErpRead<Row>> {
    const path = mapping.paths[resource];
    if (path === null) {
      return {rows: [], problems: [], isComplete: false};
    }
    const isIncremental = mapping.changedSinceParameter !== null && INCREMENTAL_RESOURCES.includes(resource);
    const changedSince = isIncremental ? query.changedSince : null;
    const records = await client.listRecords(path, {...query, changedSince});
    return {
      rows: records.map(record => convert(mapFromErp(mapping, type, record))),
      problems: [],
      isComplete: changedSince === null,
    };
  }

  return {
    readPriceLists: query => readResource('priceLists', 'priceList', query, convertPriceList),
    readCustomers: query => readResource('customers', 'customer', query, convertCustomer),
    readPrices: query => readResource('prices', 'price', query, convertPrice),
    readStock: query => readResource('stock', 'stock', query, convertStock),
    readOpenInvoices: query => readResource('openInvoices', 'document', query, convertInvoice),

    async readProducts(query) {
      const taxes = await readResource('taxes', 'tax', FULL_READ, tax => [readText(tax.id), tax.vatRate] as const);
      const vatRatesByTaxId = mapping.paths.taxes === null ? null : new Map(taxes.rows);
      return readResource('products', 'product', query, record => convertProduct(record, vatRatesByTaxId));
    },

    async findInvoices(externalIds) {
      const path = mapping.paths.invoices ?? mapping.paths.openInvoices;
      const invoices: ErpInvoice[] = [];
      for (const externalId of externalIds) {
        const record = path === null ? null : await client.findRecord(path, externalId);
        if (record !== null) {
          invoices.push({...convertInvoice(mapFromErp(mapping, 'document', record)), externalId});
        }
      }
      return invoices;
    },

    async findClosedOrders(externalIds) {
      const {paths, fields} = mapping;
      if (paths.orders === null || (fields.document.delivered === null && fields.document.cancelled === null)) {
        return [];
      }
      const orders: ClosedOrder[] = [];
      for (const externalId of externalIds) {
        const {delivered, cancelled} = mapFromErp(
          mapping,
          'document',
          await client.findRecord(paths.orders, externalId),
        );
        if (readBoolean(cancelled) || readBoolean(delivered)) {
          orders.push({externalId, outcome: readBoolean(cancelled) ? 'cancelled' : 'delivered'});
        }
      }
      return orders;
    },

    async exportCustomer(customer) {
      const {id} = await client.ensureRecord('customers', 'customer', {
        ...customer,
        id: undefined,
        priceListId: customer.priceListExternalId,
        active: true,
      });
      return readExternalId('customers', id);
    },

    async exportDocument(document) {
      const resource = DOCUMENT_RESOURCES[document.type];
      const {id, grossTotal} = await client.ensureRecord(resource, 'document', {
        ...document,
        id: undefined,
        customerId: document.customerExternalId,
        sourceIds: document.sources.map(source => source.externalId),
        sourceType: document.sources[0]?.type ?? null,
        lines: document.lines.map(line =>
          mapToErp(mapping, 'line', {
            ...line,
            productId: line.productExternalId,
            orderId: line.orderLine?.orderExternalId ?? null,
          }),
        ),
      });
      return {externalId: readExternalId(resource, id), grossTotal: readAmount(grossTotal) || null};
    },

    async exportPayment(payment) {
      await client.ensureRecord('payments', 'payment', {
        ...payment,
        customerId: payment.customerExternalId,
        allocations: payment.allocations.map(({invoiceExternalId, amount}) =>
          mapToErp(mapping, 'allocation', {invoiceId: invoiceExternalId, amount}),
        ),
        reversedReference: payment.reversedPayment?.reference ?? null,
      });
    },

    async exportCancellation({reference, date, documentExternalId, document: {type, number}}) {
      await client.ensureRecord('cancellations', 'cancellation', {
        reference,
        date,
        documentId: documentExternalId,
        type,
        number,
      });
    },
  };
}

function readExternalId(resource: RestResource, id: unknown): string {
  const externalId = readText(id);
  if (externalId === null) {
    throw createInvalidResponseError(resource, 'have the mapped id field');
  }
  return externalId;
}
