import {groupByKey, isOverdue, subtractAmounts, sumAmounts, type Customer} from '@trajin/domain';
import type {CustomerBalance} from '../../database/repositories/balances.ts';
import type {CustomerDocument, CustomerVisit} from '../../database/repositories/customerAccounts.ts';
import type {CustomerFilter} from '../../database/repositories/customers.ts';
import type {Repositories} from '../../database/repositories/index.ts';
import type {PageRequest} from '../../database/tables.ts';

const HISTORY_ROW_COUNT = 20;

export interface CustomerListEntry {
  customer: Customer;
  balance: string;
  overdueTotal: string;
}

export interface CustomerOverview extends CustomerListEntry, CustomerBalance {
  priceListName: string | null;
  openDocuments: CustomerDocument[];
  /** The oldest order whose delivery date has come. */
  dueOrderId: string | null;
  recentOrders: CustomerDocument[];
  visits: CustomerVisit[];
}

function sumOpenInvoices(openDocuments: readonly CustomerDocument[]): string {
  return sumAmounts(openDocuments.filter(({type}) => type === 'invoice').map(invoice => invoice.openTotal));
}

function sumOverdueInvoices(openDocuments: readonly CustomerDocument[], today: string): string {
  return sumOpenInvoices(openDocuments.filter(document => isOverdue(document, today)));
}

export async function listCustomerEntries(
  {customers, customerAccounts}: Repositories,
  filter: CustomerFilter,
  page: PageRequest,
  today: string,
): Promise<CustomerListEntry[]> {
  const pageCustomers = await customers.searchCustomers(filter, page);
  const customerIds = pageCustomers.map(customer => customer.id);
  const documentsByCustomerId = groupByKey(
    await customerAccounts.listOpenDocuments(customerIds),
    document => document.customerId!,
  );
  const creditAmounts = await customerAccounts.getCreditAmounts(customerIds);
  return pageCustomers.map(customer => {
    const openDocuments = documentsByCustomerId.get(customer.id) ?? [];
    return {
      customer,
      balance: subtractAmounts(sumOpenInvoices(openDocuments), creditAmounts.get(customer.id) ?? '0'),
      overdueTotal: sumOverdueInvoices(openDocuments, today),
    };
  });
}

export async function findCustomerOverview(
  {rows, balances, customerAccounts, deliveries}: Repositories,
  customerId: string,
  today: string,
): Promise<CustomerOverview | null> {
  const customer = await rows.findById('customers', customerId);
  if (!customer) {
    return null;
  }
  const priceList = await rows.findById('priceLists', customer.priceListId);
  const openDocuments = await customerAccounts.listOpenDocuments([customerId]);
  return {
    ...(await balances.getBalance(customerId)),
    customer,
    priceListName: priceList && !priceList.deleted ? priceList.name : null,
    overdueTotal: sumOverdueInvoices(openDocuments, today),
    openDocuments,
    dueOrderId: await deliveries.findOldestDueId(customerId, today),
    recentOrders: await customerAccounts.listClosedOrders(customerId, HISTORY_ROW_COUNT),
    visits: await customerAccounts.listVisits(customerId, HISTORY_ROW_COUNT),
  };
}
