import {skipToken, useMutation, useQuery, type UseMutationResult} from '@tanstack/react-query';
import {useFormat} from '../../i18n/useFormat.ts';
import type {FileContent} from '../../platform/types.ts';
import {createPdfFile} from '../../services/pdf/createPdfFile.ts';
import {printPdf} from '../../services/pdf/printPdf.ts';
import {loadPrintout, type PrintoutOptions} from '../../services/printouts/loadPrintout.ts';
import type {PrintTarget} from '../../services/printouts/printout.ts';
import {shareOrSaveFile, type ShareOutcome} from '../../services/shareFile.ts';
import {useLocalQuery, usePlatform, useServiceContext, useServiceMutation} from '../core/index.ts';

export interface PdfQuery {
  data: FileContent | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** A PDF that is already rendered, or what to render. */
export type PdfSource = FileContent | PrintTarget;

/** Every sync reloads the printout, which is cheap. The PDF is rendered again only if the printout has changed. */
export function usePdfFile(target: PrintTarget, medium: PrintoutOptions['medium']): PdfQuery {
  const {language} = useFormat();
  const printoutQuery = useLocalQuery(['printout', target, language, medium], (_repositories, context) =>
    loadPrintout(context, target, {language, medium}),
  );
  const printout = printoutQuery.data;
  const fileQuery = useQuery({
    queryKey: ['pdfFile', printout],
    queryFn: printout ? () => createPdfFile(printout) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  const {error, refetch} = printout ? fileQuery : printoutQuery;
  return {data: fileQuery.data, error, refetch};
}

function useResolvePdf(): (source: PdfSource) => Promise<FileContent> {
  const context = useServiceContext();
  const {language} = useFormat();
  return async source =>
    'base64' in source ? source : createPdfFile(await loadPrintout(context, source, {language, medium: 'file'}));
}

export function useSharePdf(): UseMutationResult<ShareOutcome, Error, PdfSource> {
  const platform = usePlatform();
  const resolvePdf = useResolvePdf();
  return useMutation({mutationFn: async (source: PdfSource) => shareOrSaveFile(platform, await resolvePdf(source))});
}

export function useSavePdf(): UseMutationResult<'saved' | 'cancelled', Error, PdfSource> {
  const {files} = usePlatform();
  const resolvePdf = useResolvePdf();
  return useMutation({mutationFn: async (source: PdfSource) => files.saveFile(await resolvePdf(source))});
}

interface PdfPrintJob {
  target: PrintTarget;
  file: FileContent;
}

export function usePrintPdf(): UseMutationResult<ShareOutcome, Error, PdfPrintJob> {
  const platform = usePlatform();
  return useServiceMutation(async (context, {target, file}: PdfPrintJob) => {
    const outcome = await printPdf(context, platform, target, file);
    // The print view must show the duplicate mark before the next print.
    await context.notifyLocalWrite();
    return outcome;
  });
}
