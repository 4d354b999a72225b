import {
  getStopStatus,
  groupByKey,
  isOverdue,
  sumAmounts,
  type Customer,
  type StopStatus,
  type User,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {UsageSummary, Workday} from '../../database/repositories/workday.ts';
import {listStopCustomers} from '../routes/routeOverview.ts';
import {getWorkdayPlan} from './dueDeliveries.ts';

export interface TodayStop {
  /** Starts at 1. */
  position: number;
  customer: Customer;
  status: StopStatus;
  salesTotal: string;
  overdueTotal: string;
  hasDueDelivery: boolean;
}

export interface TodayOverview extends UsageSummary {
  salesTotal: string;
  collectedTotal: string;
  routeNames: string[];
  stops: TodayStop[];
  /** The first pending stop. */
  nextStop: TodayStop | null;
  dueDeliveryCount: number;
}

export async function getTodayOverview(repositories: Repositories, user: User, date: string): Promise<TodayOverview> {
  const workday = {userId: user.id, date};
  const {routes, deliveryScope} = await getWorkdayPlan(repositories, workday);
  const dueOrders = await repositories.deliveries.summarizeDue(deliveryScope);
  const customers = await listStopCustomers(repositories, routes);
  const stops = await buildStops(repositories, workday, customers, new Set(dueOrders.customerIds));

  const filter = {userId: user.id, period: {startDate: date, endDate: date}};
  const dailySales = await repositories.activity.listDailySales(filter);
  return {
    ...(await repositories.workday.getUsageSummary(user.id, user.vanWarehouseId)),
    salesTotal: sumAmounts(dailySales.map(sales => sales.salesTotal)),
    collectedTotal: await repositories.activity.sumPayments(filter),
    routeNames: routes.map(route => route.name),
    stops,
    nextStop: stops.find(stop => stop.status === 'pending') ?? null,
    dueDeliveryCount: dueOrders.orderCount,
  };
}

async function buildStops(
  repositories: Repositories,
  workday: Workday,
  customers: readonly Customer[],
  deliveryCustomerIds: ReadonlySet<string>,
): Promise<TodayStop[]> {
  const eventsByCustomerId = groupByKey(await repositories.workday.listStopEvents(workday), event => event.customerId);
  const openDocuments = await repositories.customerAccounts.listOpenDocuments(customers.map(customer => customer.id));
  const overdueInvoicesByCustomerId = groupByKey(
    openDocuments.filter(document => isOverdue(document, workday.date)),
    invoice => invoice.customerId!,
  );
  return customers.map((customer, index) => {
    const events = eventsByCustomerId.get(customer.id) ?? [];
    const overdueInvoices = overdueInvoicesByCustomerId.get(customer.id) ?? [];
    return {
      position: index + 1,
      customer,
      status: getStopStatus(events.map(event => event.kind)),
      salesTotal: sumAmounts(events.map(event => event.salesTotal)),
      overdueTotal: sumAmounts(overdueInvoices.map(invoice => invoice.openTotal)),
      hasDueDelivery: deliveryCustomerIds.has(customer.id),
    };
  });
}
