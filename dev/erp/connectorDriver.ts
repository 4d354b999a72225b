import {
  createId,
  getCancellationId,
  getMaximum,
  listSourceIds,
  postTransaction,
  sumQuantities,
  type Customer,
  type DocumentContent,
  type DocumentWithState,
  type Payment,
  type SalesDocument,
} from '@trajin/domain';
import {
  FULL_READ,
  type DocumentReceipt,
  type ErpConnector,
  type ErpInvoice,
} from '../../server/src/erp/connectors/connector.ts';
import {createConnector} from '../../server/src/erp/connectors/createConnector.ts';
import {createHttpClient, type HttpClient} from '../../server/src/erp/connectors/httpClient.ts';
import {getReference} from '../../server/src/erp/connectors/reference.ts';
import {convertCustomer, convertDocument, convertPayment} from '../../server/src/erp/export/convertRecords.ts';
import {buildCustomer, buildDocument, TEST_IDS} from '../testing/builders.ts';
import type {FakeErp} from './fakeErp.ts';

type ErpAccess = Pick<FakeErp, 'settings' | 'apiKey'>;

const ODOO_READ_PATTERN = /search_read|fields_get|authenticate/;

let lastSequence = 0;

class LostResponseError extends Error {}

export function createTestConnector(
  {settings, apiKey}: ErpAccess,
  wrapClient = (client: HttpClient) => client,
): ErpConnector {
  const httpClient = createHttpClient({baseUrl: settings.url, apiKey, allowedHosts: ['127.0.0.1']});
  return createConnector(wrapClient(httpClient), settings, apiKey, {today: '2027-01-08', timeZone: 'Europe/Madrid'});
}

/** The ERP carries out each distinct write, but its first response never arrives. */
function loseWriteResponses(client: HttpClient): HttpClient {
  const sentWrites = new Set<string>();
  return {
    async sendRequest(request) {
      const response = await client.sendRequest(request);
      const requestText = JSON.stringify(request);
      if (request.method === 'GET' || ODOO_READ_PATTERN.test(requestText) || sentWrites.has(requestText)) {
        return response;
      }
      sentWrites.add(requestText);
      throw new LostResponseError();
    },
  };
}

async function retryOnLostResponse<Result>(sendRecord: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRecord();
  } catch (error) {
    if (error instanceof LostResponseError) {
      return retryOnLostResponse(sendRecord);
    }
    throw error;
  }
}

/** Issues documents with the domain's rules and exports them through a connector, without a server or a database. */
export class ConnectorDriver {
  readonly connector: ErpConnector;
  readonly externalIds = new Map<string, string>();
  private readonly documents = new Map<string, DocumentWithState>();

  constructor(erp: ErpAccess, {losesResponses = false} = {}) {
    this.connector = createTestConnector(erp, losesResponses ? loseWriteResponses : undefined);
  }

  /** Links the product of `buildLine` with the ERP's product P1. */
  async linkProduct(): Promise<void> {
    const {rows} = await this.connector.readProducts(FULL_READ);
    this.externalIds.set(TEST_IDS.product, rows.find(product => product.sku === 'P1')!.externalId);
  }

  async exportCustomer(fields: Partial<Customer> = {}): Promise<Customer> {
    const id = createId();
    const customer = buildCustomer({id, code: id.slice(-8), name: `Cliente ${id.slice(-8)}`, ...fields});
    this.externalIds.set(
      id,
      await retryOnLostResponse(() => this.connector.exportCustomer(convertCustomer(customer, this.externalIds))),
    );
    return customer;
  }

  async exportDocument(content: DocumentContent): Promise<SalesDocument & {receipt: DocumentReceipt}> {
    const sources = listSourceIds(content).map(id => this.getSource({id}));
    const document = buildDocument(content, {sources, sequence: ++lastSequence});
    postTransaction({document}, sources).updatedDocuments.forEach(entry =>
      this.documents.set(entry.document.id, entry),
    );
    const receipt = await retryOnLostResponse(() =>
      this.connector.exportDocument(convertDocument(document, this.documents, this.externalIds)),
    );
    this.externalIds.set(document.id, receipt.externalId);
    return {...document, receipt};
  }

  async exportPayment(payment: Payment, reversedPayment: Payment | null = null): Promise<Payment> {
    await retryOnLostResponse(() =>
      this.connector.exportPayment(convertPayment(payment, reversedPayment, 'Bar Ejemplo', this.externalIds)),
    );
    return payment;
  }

  exportCancellation(document: SalesDocument): Promise<void> {
    const {id, confirmedAt: at, date} = document;
    const referencedDocuments = [document, ...document.sources].map(source => this.getSource(source));
    const {updatedDocuments} = postTransaction(
      {cancellation: {id: getCancellationId(id), documentId: id, userId: null, at, date, note: null}},
      referencedDocuments,
    );
    updatedDocuments.forEach(entry => this.documents.set(entry.document.id, entry));
    const cancellation = {
      reference: getReference(getCancellationId(document.id)),
      date: document.date,
      documentExternalId: this.externalIds.get(document.id)!,
      document: convertDocument(document, this.documents, this.externalIds),
    };
    return retryOnLostResponse(() => this.connector.exportCancellation(cancellation));
  }

  getSource({id}: {id: string}): DocumentWithState {
    return this.documents.get(id)!;
  }

  async readInvoice({id}: SalesDocument): Promise<ErpInvoice> {
    const [invoice] = await this.connector.findInvoices([this.externalIds.get(id)!]);
    return invoice;
  }

  /** An overpaid invoice counts as zero, wherever the ERP keeps the excess. */
  async readDebt(invoice: SalesDocument): Promise<string> {
    return getMaximum('0.00', (await this.readInvoice(invoice)).openTotal);
  }

  /** Returns the ERP's quantity of P1. */
  async readStock(): Promise<string> {
    const {rows} = await this.connector.readStock(FULL_READ);
    return sumQuantities(
      rows.filter(row => row.productExternalId === this.externalIds.get(TEST_IDS.product)).map(row => row.qty),
    );
  }
}
