import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {useFormat} from '../../i18n/useFormat.ts';
import type {PrinterDevice} from '../../platform/types.ts';
import type {PrintTarget} from '../../services/printouts/printout.ts';
import {
  getPrinterSettings,
  updatePrinterSettings,
  type PrinterSettings,
  type ReceiptFormat,
} from '../../services/receipts/printerSettings.ts';
import {printReceipt, printTestPage} from '../../services/receipts/printReceipt.ts';
import {usePlatform, useServiceContext} from '../core/index.ts';

const SETTINGS_KEY = 'printerSettings';
// Jobs run one at a time, because each one disconnects the printer when it ends.
const PRINT_JOB_SCOPE = {id: 'printJob'};

export function usePrinterSettings(): UseQueryResult<PrinterSettings> {
  const {keyValueStore} = usePlatform();
  return useQuery({queryKey: [SETTINGS_KEY], queryFn: () => getPrinterSettings(keyValueStore)});
}

export function useUpdatePrinterSettings(): UseMutationResult<void, Error, Partial<PrinterSettings>> {
  const {keyValueStore} = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    scope: {id: SETTINGS_KEY},
    mutationFn: (changes: Partial<PrinterSettings>) => updatePrinterSettings(keyValueStore, changes),
    onSuccess: () => queryClient.invalidateQueries({queryKey: [SETTINGS_KEY]}),
  });
}

/** `printers` grows while `scan` runs. */
export function usePrinterScan(): {scan: UseMutationResult<void, Error, void>; printers: PrinterDevice[]} {
  const platform = usePlatform();
  const [printers, setPrinters] = useState<PrinterDevice[]>([]);
  const scan = useMutation({
    onMutate: () => setPrinters([]),
    mutationFn: () => platform.printer.scanPrinters(printer => setPrinters(previous => [...previous, printer])),
  });
  return {scan, printers};
}

export function usePrintTestPage(format: ReceiptFormat): UseMutationResult<void, Error, string> {
  const platform = usePlatform();
  const {language} = useFormat();
  return useMutation({
    scope: PRINT_JOB_SCOPE,
    mutationFn: (printerId: string) => printTestPage(platform, printerId, format, language),
  });
}

export function usePrintReceipt(): UseMutationResult<'printed' | 'noPrinter', Error, PrintTarget> {
  const context = useServiceContext();
  const platform = usePlatform();
  const {language} = useFormat();
  return useMutation({
    scope: PRINT_JOB_SCOPE,
    mutationFn: (target: PrintTarget) => printReceipt(context, platform, target, language),
  });
}
