import {useIsFocused} from '@react-navigation/native';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {useFormat} from '../../i18n/useFormat.ts';
import type {FileContent} from '../../platform/types.ts';
import {createPdfFile} from '../../services/pdf/createPdfFile.ts';
import {printPdf} from '../../services/pdf/printPdf.ts';
import {loadPrintout, type PrintoutOptions} from '../../services/printouts/loadPrintout.ts';
import type {Printout, PrintTarget} from '../../services/printouts/printout.ts';
import {shareOrSaveFile, type ShareOutcome} from '../../services/shareFile.ts';
import {useLocalQuery, usePlatform, useServiceContext, useServiceMutation} from '../core/index.ts';

export interface PdfQuery {
  data: FileContent | undefined;
  error: Error | null;
  refetch(): unknown;
}

function getFileQueryOptions(printout: Printout | undefined): UseQueryOptions<FileContent> {
  return {
    queryKey: ['pdfFile', printout],
    queryFn: printout ? () => createPdfFile(printout) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  };
}

/** Every sync reloads the printout, which is cheap. The PDF is rendered again only if the printout has changed. */
export function usePdfFile(target: PrintTarget, medium: PrintoutOptions['medium']): PdfQuery {
  const {language} = useFormat();
  const printoutQuery = useLocalQuery(['printout', target, language, medium], (_repositories, context) =>
    loadPrintout(context, target, {language, medium}),
  );
  const printout = printoutQuery.data;
  // Rendering blocks the JavaScript thread, so a screen lower in the stack waits until it has the focus again.
  const isFocused = useIsFocused();
  const fileQuery = useQuery({...getFileQueryOptions(printout), enabled: isFocused});
  const {error, refetch} = printout ? fileQuery : printoutQuery;
  return {data: fileQuery.data, error, refetch};
}

/** The returned function reuses the PDF that a screen shows, unless the printout has changed. */
function useLoadPdfFile(medium: PrintoutOptions['medium']): (target: PrintTarget) => Promise<FileContent> {
  const context = useServiceContext();
  const {language} = useFormat();
  const queryClient = useQueryClient();
  return async target => {
    const printout = await loadPrintout(context, target, {language, medium});
    return queryClient.query(getFileQueryOptions(printout));
  };
}

export function useSharePdf(): UseMutationResult<ShareOutcome, Error, PrintTarget> {
  const platform = usePlatform();
  const loadFile = useLoadPdfFile('file');
  return useMutation({mutationFn: async (target: PrintTarget) => shareOrSaveFile(platform, await loadFile(target))});
}

export function useSavePdf(): UseMutationResult<'saved' | 'cancelled', Error, PrintTarget> {
  const {files} = usePlatform();
  const loadFile = useLoadPdfFile('file');
  return useMutation({mutationFn: async (target: PrintTarget) => files.saveFile(await loadFile(target))});
}

export function usePrintPdf(): UseMutationResult<ShareOutcome, Error, PrintTarget> {
  const platform = usePlatform();
  const loadFile = useLoadPdfFile('paper');
  return useServiceMutation(async (context, target: PrintTarget) => {
    const outcome = await printPdf(context, platform, target, await loadFile(target));
    // The print view now has to show the duplicate mark.
    await context.notifyLocalWrite();
    return outcome;
  });
}
