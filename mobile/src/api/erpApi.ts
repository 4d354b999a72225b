import {
  erpPreviewSchema,
  erpStatusSchema,
  type ErpConnectionInput,
  type ErpPreview,
  type ErpStatus,
} from '@trajin/domain';
import * as v from 'valibot';
import type {ApiClient} from './client.ts';

/** The server waits for several answers of the ERP. */
const PREVIEW_TIMEOUT_MS = 90_000;

export function fetchErpStatus(api: ApiClient): Promise<ErpStatus> {
  return api.request(erpStatusSchema, {method: 'GET', url: '/erp/connection'});
}

export async function putErpConnection(api: ApiClient, input: ErpConnectionInput): Promise<void> {
  await api.request(v.unknown(), {method: 'PUT', url: '/erp/connection', data: input});
}

export async function deleteErpConnection(api: ApiClient): Promise<void> {
  await api.request(v.unknown(), {method: 'DELETE', url: '/erp/connection'});
}

export function fetchErpPreview(api: ApiClient, input: ErpConnectionInput): Promise<ErpPreview> {
  return api.request(erpPreviewSchema, {method: 'POST', url: '/erp/preview', data: input, timeout: PREVIEW_TIMEOUT_MS});
}

export async function postErpRun(api: ApiClient): Promise<void> {
  await api.request(v.unknown(), {method: 'POST', url: '/erp/runs'});
}

export async function postErpRetry(api: ApiClient, errorId: string): Promise<void> {
  await api.request(v.unknown(), {method: 'POST', url: `/erp/errors/${errorId}/retry`});
}

export async function postErpDismissal(api: ApiClient, errorId: string): Promise<void> {
  await api.request(v.unknown(), {method: 'POST', url: `/erp/errors/${errorId}/dismissal`});
}
