import type {ErpSettings} from '@trajin/domain';
import {cacheResult} from '../cacheResult.ts';
import type {ErpConnector} from '../connector.ts';
import type {HttpClient} from '../httpClient.ts';
import {readPriceLists, readPrices, readProducts, readStock} from './catalog.ts';
import {exportCustomer, readCustomers} from './customers.ts';
import {exportCancellation, exportDocument} from './documents.ts';
import {findInvoices, readOpenInvoices} from './invoices.ts';
import {findClosedOrders} from './orders.ts';
import {exportPayment} from './payments.ts';
import type {CompanyCalendar} from './priceRules.ts';
import {openSession} from './session.ts';
import {createJson2Transport, createJsonRpcTransport} from './transports.ts';

export function createOdooConnector(
  httpClient: HttpClient,
  settings: ErpSettings<'odoo'>,
  apiKey: string,
  calendar: CompanyCalendar,
): ErpConnector {
  const createTransport = settings.protocol === 'json2' ? createJson2Transport : createJsonRpcTransport;
  const getSession = cacheResult(() => openSession(createTransport(httpClient, settings, apiKey), settings));
  return {
    readPriceLists: async () => readPriceLists(await getSession()),
    readCustomers: async query => readCustomers(await getSession(), query),
    readProducts: async query => readProducts(await getSession(), query),
    readPrices: async query => readPrices(await getSession(), query, calendar),
    readStock: async query => readStock(await getSession(), query),
    readOpenInvoices: async query => readOpenInvoices(await getSession(), query),
    findInvoices: async externalIds => findInvoices(await getSession(), externalIds),
    findClosedOrders: async externalIds => findClosedOrders(await getSession(), externalIds),
    exportCustomer: async customer => exportCustomer(await getSession(), customer),
    exportDocument: async document => exportDocument(await getSession(), document),
    exportPayment: async payment => exportPayment(await getSession(), payment),
    exportCancellation: async cancellation => exportCancellation(await getSession(), cancellation),
  };
}
