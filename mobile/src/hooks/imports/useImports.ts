import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {
  IMPORT_LIMITS,
  isImportRunning,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
  type ImportRun,
  type ImportTemplateQuery,
} from '@trajin/domain';
import {useEffect} from 'react';
import {
  applyImport,
  fetchImportPreview,
  fetchImportRuns,
  fetchImportTemplate,
  postImportFile,
} from '../../api/importApi.ts';
import {usePlatform, useServerMutation, useServerQuery, useServiceContext, useServiceMutation} from '../core/index.ts';

const PROGRESS_INTERVAL_MS = 1000;

export interface UploadedFile {
  kind: ImportKind;
  fileName: string;
  preview: ImportPreview;
}

/** Polls while an import runs, and starts a sync when one has been applied. */
export function useImportRuns(): UseQueryResult<ImportRun[]> {
  const context = useServiceContext();
  const runs = useServerQuery<ImportRun[]>(['importRuns'], ({api}) => fetchImportRuns(api), {
    refetchInterval: query => (query.state.data?.some(isImportRunning) ? PROGRESS_INTERVAL_MS : false),
  });
  const lastAppliedId = runs.data?.find(run => run.status === 'applied')?.id;
  useEffect(() => {
    if (lastAppliedId) {
      void context.notifyLocalWrite();
    }
  }, [context, lastAppliedId]);
  return runs;
}

/** Opens the file picker and uploads the chosen file. The result is null if the user cancels. */
export function useUploadImportFile(): UseMutationResult<UploadedFile | null, Error, ImportKind> {
  const {files} = usePlatform();
  return useServiceMutation(async ({api}, kind: ImportKind) => {
    const file = await files.pickFile({kind: 'spreadsheet', maxBytes: IMPORT_LIMITS.fileBytes});
    if (!file) {
      return null;
    }
    const {fileName, base64} = file;
    return {kind, fileName, preview: await postImportFile(api, {kind, fileName, base64})};
  });
}

export function usePreviewImport(importId: string): UseMutationResult<ImportPreview, Error, ImportOptions> {
  return useServiceMutation(({api}, options: ImportOptions) => fetchImportPreview(api, importId, options));
}

export function useApplyImport(importId: string): UseMutationResult<void, Error, ImportOptions> {
  return useServerMutation(({api}, options: ImportOptions) => applyImport(api, importId, options));
}

export function useSaveImportTemplate(): UseMutationResult<'saved' | 'cancelled', Error, ImportTemplateQuery> {
  const {files} = usePlatform();
  return useServiceMutation(async ({api}, query: ImportTemplateQuery) =>
    files.saveFile(await fetchImportTemplate(api, query)),
  );
}
