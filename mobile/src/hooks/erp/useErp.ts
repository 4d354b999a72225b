import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import type {ErpConnectionInput, ErpPreview, ErpStatus} from '@trajin/domain';
import {useEffect} from 'react';
import {
  deleteErpConnection,
  fetchErpPreview,
  fetchErpStatus,
  postErpDismissal,
  postErpRetry,
  postErpRun,
  putErpConnection,
} from '../../api/erpApi.ts';
import {useServerMutation, useServerQuery, useServiceMutation} from '../core/index.ts';
import {useSyncNow} from '../sync/useSyncQueue.ts';

const RUNNING_POLL_INTERVAL_MS = 1500;
const IDLE_POLL_INTERVAL_MS = 30_000;
const BACKGROUND_POLL_INTERVAL_MS = 300_000;
const STATUS_QUERY_KEY = ['erpStatus'];

export function useErpStatus(): UseQueryResult<ErpStatus> {
  return useServerQuery(STATUS_QUERY_KEY, ({api}) => fetchErpStatus(api), {
    refetchInterval: query => (query.state.data?.isRunning ? RUNNING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS),
  });
}

/** For a screen that stays mounted all day. */
export function useBackgroundErpStatus(): UseQueryResult<ErpStatus> {
  return useServerQuery(STATUS_QUERY_KEY, ({api}) => fetchErpStatus(api), {
    refetchInterval: BACKGROUND_POLL_INTERVAL_MS,
  });
}

/** Pulls what a run has imported as soon as it ends. */
export function usePullAfterImport(lastRun: ErpStatus['lastRun']): void {
  const {mutate: syncNow} = useSyncNow();
  const importedAt = lastRun && lastRun.importedCount > 0 ? lastRun.finishedAt : null;
  useEffect(() => {
    if (importedAt !== null) {
      syncNow();
    }
  }, [importedAt, syncNow]);
}

export function useSaveErpConnection(): UseMutationResult<void, Error, ErpConnectionInput> {
  return useServerMutation(({api}, input: ErpConnectionInput) => putErpConnection(api, input));
}

export function useDeleteErpConnection(): UseMutationResult<void, Error, void> {
  return useServerMutation(({api}) => deleteErpConnection(api));
}

export function usePreviewErpConnection(): UseMutationResult<ErpPreview, Error, ErpConnectionInput> {
  return useServiceMutation(({api}, input: ErpConnectionInput) => fetchErpPreview(api, input));
}

export function useRequestErpRun(): UseMutationResult<void, Error, void> {
  return useServerMutation(({api}) => postErpRun(api));
}

export function useRetryErpRecord(): UseMutationResult<void, Error, string> {
  return useServerMutation(({api}, errorId: string) => postErpRetry(api, errorId));
}

export function useDismissErpRecord(): UseMutationResult<void, Error, string> {
  return useServerMutation(({api}, errorId: string) => postErpDismissal(api, errorId));
}
