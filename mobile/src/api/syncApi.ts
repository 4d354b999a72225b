import {
  pullResponseSchema,
  pushResponseSchema,
  recoveryResponseSchema,
  resultsResponseSchema,
  submitResponseSchema,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type RecoveryRequest,
  type RecoveryResponse,
  type ResultsRequest,
  type ResultsResponse,
  type SubmitRequest,
  type SubmitResponse,
} from '@trajin/domain';
import type {ApiClient} from './client.ts';

export function postSyncItems(api: ApiClient, request: PushRequest): Promise<PushResponse> {
  return api.request(pushResponseSchema, {method: 'POST', url: '/sync/push', data: request});
}

export function fetchSentResults(api: ApiClient, request: ResultsRequest): Promise<ResultsResponse> {
  return api.request(resultsResponseSchema, {method: 'POST', url: '/sync/results', data: request});
}

export function fetchChanges(api: ApiClient, since: string | null): Promise<PullResponse> {
  return api.request(pullResponseSchema, {method: 'GET', url: '/sync/pull', params: {since}});
}

export function postCopies(api: ApiClient, request: RecoveryRequest): Promise<RecoveryResponse> {
  return api.request(recoveryResponseSchema, {method: 'POST', url: '/sync/recovery', data: request});
}

export function postRecords(api: ApiClient, request: SubmitRequest): Promise<SubmitResponse> {
  return api.request(submitResponseSchema, {method: 'POST', url: '/verifactu/submit', data: request});
}
