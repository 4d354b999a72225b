import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import type {Alert, QuarantinedItem} from '@trajin/domain';
import {fetchQuarantinedItem} from '../../api/teamApi.ts';
import type {AlertStatus} from '../../database/repositories/administration.ts';
import {resolveAlert} from '../../services/team/resolveAlert.ts';
import {summarizePayload, type PayloadSummary} from '../../services/team/summarizePayload.ts';
import {useLocalQuery, usePagedQuery, useServerQuery, useServiceMutation, type PagedQuery} from '../core/index.ts';

export function useAlerts(status: AlertStatus): PagedQuery<Alert> {
  return usePagedQuery(['alerts', status], ({administration}, page) => administration.listAlerts(status, page));
}

export function useAlert(alertId: string): UseQueryResult<Alert | null> {
  return useLocalQuery(['alert', alertId], ({rows}) => rows.findById('alerts', alertId));
}

export function useResolveAlert(): UseMutationResult<void, Error, string> {
  return useServiceMutation(resolveAlert);
}

export interface ReviewedItem extends QuarantinedItem {
  summary: PayloadSummary;
}

export function useQuarantinedItem(itemId: string): UseQueryResult<ReviewedItem> {
  return useServerQuery(['quarantinedItem', itemId], async ({api}) => {
    const item = await fetchQuarantinedItem(api, itemId);
    return {...item, summary: summarizePayload(item.payload)};
  });
}
