import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import type {ActivityFilter, LoggedVisit} from '../../database/repositories/activity.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {getActivityReport, type ActivityReport} from '../../services/activity/activityReport.ts';
import {loadSalesSpreadsheet} from '../../services/activity/salesSpreadsheet.ts';
import {useLocalQuery, usePagedQuery, type PagedQuery} from '../core/index.ts';
import type {SpreadsheetLoader} from '../useSpreadsheetExport.ts';

export function useActivityReport(filter: ActivityFilter): UseQueryResult<ActivityReport> {
  // The tab stays mounted. Reading the whole period after each write would delay the screen that is in use.
  const isFocused = useIsFocused();
  return useLocalQuery(['activityReport', filter], repositories => getActivityReport(repositories, filter), {
    enabled: isFocused,
    placeholderData: keepPreviousData,
  });
}

export function useVisitLog(filter: ActivityFilter): PagedQuery<LoggedVisit> {
  return usePagedQuery(['visitLog', filter], ({activity}, page) => activity.listVisits(filter, page));
}

export function useSalesSpreadsheetLoader(filter: ActivityFilter): SpreadsheetLoader {
  const {language} = useFormat();
  return repositories => loadSalesSpreadsheet(repositories, filter, language);
}
