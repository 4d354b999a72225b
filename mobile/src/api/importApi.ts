import {
  importPreviewSchema,
  importRunListSchema,
  importTemplateSchema,
  type ImportOptions,
  type ImportPreview,
  type ImportRun,
  type ImportTemplate,
  type ImportTemplateQuery,
  type ImportUpload,
} from '@trajin/domain';
import * as v from 'valibot';
import type {ApiClient} from './client.ts';

/** Uploading 20 MB over a mobile link and checking 100,000 rows take longer than the client's default timeout. */
const PREVIEW_TIMEOUT_MS = 300_000;

export function fetchImportRuns(api: ApiClient): Promise<ImportRun[]> {
  return api.request(importRunListSchema, {method: 'GET', url: '/imports'});
}

export function fetchImportTemplate(api: ApiClient, query: ImportTemplateQuery): Promise<ImportTemplate> {
  return api.request(importTemplateSchema, {method: 'GET', url: '/imports/template', params: query});
}

export function postImportFile(api: ApiClient, upload: ImportUpload): Promise<ImportPreview> {
  return api.request(importPreviewSchema, {method: 'POST', url: '/imports', data: upload, timeout: PREVIEW_TIMEOUT_MS});
}

export function fetchImportPreview(api: ApiClient, importId: string, options: ImportOptions): Promise<ImportPreview> {
  return api.request(importPreviewSchema, {
    method: 'POST',
    url: `/imports/${importId}/preview`,
    data: options,
    timeout: PREVIEW_TIMEOUT_MS,
  });
}

export async function applyImport(api: ApiClient, importId: string, options: ImportOptions): Promise<void> {
  await api.request(v.unknown(), {method: 'POST', url: `/imports/${importId}/apply`, data: options});
}
