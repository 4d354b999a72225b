import type {UseMutationResult} from '@tanstack/react-query';
import {listQueueEntries, type QueueEntry} from '../../services/sync/listQueueEntries.ts';
import {dismissConflict, reapplyConflict, retryItem} from '../../services/sync/queueActions.ts';
import {usePagedQuery, useServiceMutation, type PagedQuery} from '../core/index.ts';

const QUEUE_ACTIONS = {retry: retryItem, reapply: reapplyConflict, dismiss: dismissConflict};

export type QueueAction = keyof typeof QUEUE_ACTIONS;

interface QueueActionRequest {
  action: QueueAction;
  itemId: string;
}

export function useSyncQueue(): PagedQuery<QueueEntry> {
  return usePagedQuery(['syncQueue'], (repositories, page, {userId}) => listQueueEntries(repositories, userId, page));
}

export function useQueueAction(): UseMutationResult<void, Error, QueueActionRequest> {
  return useServiceMutation((context, {action, itemId}: QueueActionRequest) => QUEUE_ACTIONS[action](context, itemId));
}

export function useSyncNow(): UseMutationResult<void, Error, void> {
  return useServiceMutation(context => context.syncNow());
}
