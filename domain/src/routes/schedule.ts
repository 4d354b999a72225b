import {listDistinct} from '../collections.ts';
import type {Weekday} from '../dates.ts';
import type {Route} from '../schemas/route.ts';

export function isRouteScheduled(route: Pick<Route, 'deleted' | 'userId' | 'weekdays'>, weekday: Weekday): boolean {
  return !route.deleted && route.userId !== null && route.weekdays.includes(weekday);
}

/** Returns the stops of `routes` in visiting order. A customer who is on several of them is visited once. */
export function listStopCustomerIds(routes: readonly Pick<Route, 'customerIds'>[]): string[] {
  return listDistinct(routes.flatMap(route => route.customerIds));
}
