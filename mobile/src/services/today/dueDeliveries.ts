import {getWeekday, isRouteScheduled, listStopCustomerIds, type Route} from '@trajin/domain';
import type {DeliveryScope, DueDelivery} from '../../database/repositories/deliveries.ts';
import type {Repositories} from '../../database/repositories/index.ts';
import type {Workday} from '../../database/repositories/workday.ts';
import {sortByName} from '../../database/sortByName.ts';
import type {PageRequest} from '../../database/tables.ts';
import {listAssignedRoutes} from '../routes/routeOverview.ts';

interface WorkdayPlan {
  routes: Route[];
  deliveryScope: DeliveryScope;
}

/**
 * A due order goes to the users whose route stops at its customer on that date. If no route does, it goes to the user
 * who took it and to the users who have no route on that date.
 */
export async function getWorkdayPlan(repositories: Repositories, {userId, date}: Workday): Promise<WorkdayPlan> {
  const weekday = getWeekday(date);
  const scheduledRouteIds = (await listAssignedRoutes(repositories))
    .filter(route => route.user?.active && isRouteScheduled(route, weekday))
    .map(route => route.id);
  const scheduledRoutes = await repositories.rows.findByIds('routes', scheduledRouteIds);
  const routes = sortByName(scheduledRoutes.filter(route => route.userId === userId));
  return {
    routes,
    deliveryScope: {
      date,
      includedCustomerIds: listStopCustomerIds(routes),
      excludedCustomerIds: listStopCustomerIds(scheduledRoutes),
      authorId: routes.length > 0 ? userId : null,
    },
  };
}

export async function listDueDeliveries(
  repositories: Repositories,
  workday: Workday,
  page: PageRequest,
): Promise<DueDelivery[]> {
  const {deliveryScope} = await getWorkdayPlan(repositories, workday);
  return repositories.deliveries.listDue(deliveryScope, page);
}
