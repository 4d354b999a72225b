import type {UseMutationResult} from '@tanstack/react-query';
import type {IntegrityReport, InvoiceBookQuery} from '@trajin/domain';
import {fetchIntegrityReport, fetchInvoiceBook} from '../../api/verifactuApi.ts';
import {shareOrSaveFile, type ShareOutcome} from '../../services/shareFile.ts';
import {usePlatform, useServiceMutation} from '../core/index.ts';

type InvoiceBookExport = InvoiceBookQuery & {fileName: string};

/** Syncs first, so that the book holds this device's invoices. */
export function useExportInvoiceBook(): UseMutationResult<ShareOutcome, Error, InvoiceBookExport> {
  const platform = usePlatform();
  return useServiceMutation(async (context, {fileName, ...query}: InvoiceBookExport) => {
    await context.syncNow();
    return shareOrSaveFile(platform, {fileName, ...(await fetchInvoiceBook(context.api, query))});
  });
}

export function useVerifyIntegrity(): UseMutationResult<IntegrityReport, Error, void> {
  return useServiceMutation(async context => {
    await context.syncNow();
    return fetchIntegrityReport(context.api);
  });
}
