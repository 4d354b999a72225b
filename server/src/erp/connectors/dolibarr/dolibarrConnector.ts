import type {ErpSettings} from '@trajin/domain';
import type {ErpConnector} from '../connector.ts';
import type {HttpClient} from '../httpClient.ts';
import {readPriceLists, readPrices, readProducts, readStock} from './catalog.ts';
import {exportCustomer, readCustomers} from './customers.ts';
import {exportCancellation, exportDocument} from './documents.ts';
import {DolibarrClient} from './dolibarrClient.ts';
import {findInvoices, readOpenInvoices} from './invoices.ts';
import {findClosedOrders} from './orders.ts';
import {exportPayment} from './payments.ts';

export function createDolibarrConnector(
  httpClient: HttpClient,
  settings: ErpSettings<'dolibarr'>,
  apiKey: string,
): ErpConnector {
  const client = new DolibarrClient(httpClient, settings, apiKey);
  return {
    readPriceLists: () => readPriceLists(client),
    readCustomers: query => readCustomers(client, query),
    readProducts: query => readProducts(client, query),
    readPrices: query => readPrices(client, query),
    readStock: query => readStock(client, query),
    readOpenInvoices: query => readOpenInvoices(client, query),
    findInvoices: externalIds => findInvoices(client, externalIds),
    findClosedOrders: externalIds => findClosedOrders(client, externalIds),
    exportCustomer: customer => exportCustomer(client, customer),
    exportDocument: document => exportDocument(client, document),
    exportPayment: payment => exportPayment(client, payment),
    exportCancellation: cancellation => exportCancellation(client, cancellation),
  };
}
