import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import type {Customer, Route, Visit, VisitInput} from '@trajin/domain';
import {logVisit} from '../../services/routes/logVisit.ts';
import {
  findRouteOverview,
  listRouteEntries,
  type RouteListEntry,
  type RouteOverview,
} from '../../services/routes/routeOverview.ts';
import {deleteRoute, saveRoute, type EditedRoute} from '../../services/routes/saveRoute.ts';
import {useLocalQuery, useServiceMutation} from '../core/index.ts';

export function useRouteList(): UseQueryResult<RouteListEntry[]> {
  return useLocalQuery(['routeList'], (repositories, {userId}) => listRouteEntries(repositories, userId));
}

export function useRouteOverview(routeId: string): UseQueryResult<RouteOverview | null> {
  return useLocalQuery(['routeOverview', routeId], repositories => findRouteOverview(repositories, routeId));
}

/** Empty while they load. */
export function useInactiveUserIds(): string[] {
  const {data} = useLocalQuery(['inactiveUserIds'], async ({rows}) =>
    (await rows.listAll('users')).filter(user => !user.active).map(user => user.id),
  );
  return data ?? [];
}

export function useSaveRoute(): UseMutationResult<Route, Error, EditedRoute> {
  return useServiceMutation(saveRoute);
}

export function useDeleteRoute(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteRoute);
}

export function useVisitedCustomer(customerId: string): UseQueryResult<Customer | null> {
  return useLocalQuery<Customer | null>(['visitedCustomer', customerId], ({rows}) =>
    rows.findById('customers', customerId),
  );
}

export function useLogVisit(): UseMutationResult<Visit, Error, VisitInput> {
  return useServiceMutation(logVisit);
}
