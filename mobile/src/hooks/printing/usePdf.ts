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

function useCreatePdfFile(): (target: PrintTarget) => Promise<FileContent> {
  const context = useServiceContext();
  const {language} = useFormat();
  return async target => createPdfFile(await loadPrintout(context, target, {language, medium: 'file'}));
}

export function useSharePdf(): UseMutationResult<ShareOutcome, Error, PrintTarget> {
  const platform = usePlatform();
  const createFile = useCreatePdfFile();
  return useMutation({mutationFn: async (target: PrintTarget) => shareOrSaveFile(platform, await createFile(target))});
}

export function useSavePdf(): UseMutationResult<'saved' | 'cancelled', Error, PrintTarget> {
  const {files} = usePlatform();
  const createFile = useCreatePdfFile();
  return useMutation({mutationFn: async (target: PrintTarget) => files.saveFile(await createFile(target))});
}

export function usePrintPdf(): UseMutationResult<ShareOutcome, Error, PrintTarget> {
  const platform = usePlatform();
  const {language} = useFormat();
  return useServiceMutation(async (context, target: PrintTarget) => {
    const outcome = await printPdf(context, platform, target, language);
    // The print view now has to show the duplicate mark.
    await context.notifyLocalWrite();
    return outcome;
  });
}
