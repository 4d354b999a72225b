import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import type {DeliveryGroup} from '../../database/repositories/monthlyDeliveries.ts';
import {
  issueGroupedInvoices,
  type GroupedInvoicingRequest,
  type GroupedInvoicingResult,
} from '../../services/documents/issueGroupedInvoices.ts';
import {useLocalQuery, useServiceMutation} from '../core/index.ts';

export function useDeliveryGroups(): UseQueryResult<DeliveryGroup[]> {
  return useLocalQuery(['deliveryGroups'], ({monthlyDeliveries}) => monthlyDeliveries.listGroups());
}

export function useIssueGroupedInvoices(): UseMutationResult<GroupedInvoicingResult, Error, GroupedInvoicingRequest> {
  return useServiceMutation(issueGroupedInvoices);
}
