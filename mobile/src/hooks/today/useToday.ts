import type {UseQueryResult} from '@tanstack/react-query';
import type {DueDelivery} from '../../database/repositories/deliveries.ts';
import {listDueDeliveries} from '../../services/today/dueDeliveries.ts';
import {getTodayOverview, type TodayOverview} from '../../services/today/todayOverview.ts';
import {useLocalQuery, usePagedQuery, useWorkspace, type PagedQuery} from '../core/index.ts';

export function useTodayOverview(): UseQueryResult<TodayOverview> {
  const {user, today} = useWorkspace();
  return useLocalQuery(['todayOverview', user.vanWarehouseId, today], repositories =>
    getTodayOverview(repositories, user, today),
  );
}

export function useDueDeliveries(): PagedQuery<DueDelivery> {
  const {today} = useWorkspace();
  return usePagedQuery(['dueDeliveries', today], (repositories, page, {userId}) =>
    listDueDeliveries(repositories, {userId, date: today}, page),
  );
}
