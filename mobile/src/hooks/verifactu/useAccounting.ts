import type {UseMutationResult} from '@tanstack/react-query';
import {XLSX_MIME_TYPE, type IntegrityReport, type InvoiceBookQuery} from '@trajin/domain';
import {downloadInvoiceBook, fetchIntegrityReport} from '../../api/verifactuApi.ts';
import {shareOrSaveFile, type ShareOutcome} from '../../services/shareFile.ts';
import {usePlatform, useServiceMutation} from '../core/index.ts';

type InvoiceBookExport = InvoiceBookQuery & {fileName: string};

/** Syncs first, so that the book holds this device's invoices. */
export function useExportInvoiceBook(): UseMutationResult<ShareOutcome, Error, InvoiceBookExport> {
  const platform = usePlatform();
  return useServiceMutation(async (context, {fileName, ...query}: InvoiceBookExport) => {
    await context.syncNow();
    const adapter = platform.files.createDownloadAdapter({fileName, mimeType: XLSX_MIME_TYPE});
    return shareOrSaveFile(platform, await downloadInvoiceBook(context.api, query, adapter));
  });
}

export function useVerifyIntegrity(): UseMutationResult<IntegrityReport, Error, void> {
  return useServiceMutation(async context => {
    await context.syncNow();
    return fetchIntegrityReport(context.api);
  });
}
