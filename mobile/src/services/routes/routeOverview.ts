import {indexById, listStopCustomerIds, type Customer, type Route, type User, type Versioned} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {RouteSummary} from '../../database/repositories/routes.ts';
import {sortByName} from '../../database/sortByName.ts';

export interface AssignedRoute extends RouteSummary {
  user: User | null;
}

export interface RouteListEntry extends AssignedRoute {
  stopCount: number;
}

export interface RouteOverview extends AssignedRoute, Versioned<Route> {
  customers: Customer[];
}

/** Unsorted, without the deleted ones. */
export async function listAssignedRoutes({rows, routes}: Repositories): Promise<AssignedRoute[]> {
  const users = indexById(await rows.listAll('users'));
  return (await routes.listSummaries()).map(route => ({
    ...route,
    user: route.userId === null ? null : (users.get(route.userId) ?? null),
  }));
}

/** Returns the customers of `routes` in visiting order. A deleted customer is no longer a stop. */
export async function listStopCustomers({rows}: Repositories, routes: readonly Route[]): Promise<Customer[]> {
  const customerIds = listStopCustomerIds(routes);
  const customers = indexById(await rows.findByIds('customers', customerIds));
  return customerIds.flatMap(id => customers.get(id) ?? []).filter(customer => !customer.deleted);
}

/** The routes of `userId` come first. */
export async function listRouteEntries(repositories: Repositories, userId: string): Promise<RouteListEntry[]> {
  const stopCounts = await repositories.routes.countStops();
  return sortByName(await listAssignedRoutes(repositories))
    .map(route => ({...route, stopCount: stopCounts.get(route.id) ?? 0}))
    .sort((left, right) => Number(right.userId === userId) - Number(left.userId === userId));
}

export async function findRouteOverview(repositories: Repositories, routeId: string): Promise<RouteOverview | null> {
  const route = await repositories.rows.findById('routes', routeId);
  if (!route || route.deleted) {
    return null;
  }
  return {
    ...route,
    user: await repositories.rows.findById('users', route.userId),
    customers: await listStopCustomers(repositories, [route]),
  };
}
