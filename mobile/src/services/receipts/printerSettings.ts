import type {CODE_PAGES, PAPER_WIDTHS_MM} from '../../constants/receiptPrinters.ts';
import type {KeyValueStore, PrinterDevice} from '../../platform/types.ts';

const STORAGE_KEY = 'printerSettings';

export interface ReceiptFormat {
  paperWidthMm: (typeof PAPER_WIDTHS_MM)[number];
  codePage: (typeof CODE_PAGES)[number];
}

/** They belong to the device, whoever is signed in. */
export interface PrinterSettings extends ReceiptFormat {
  printer: PrinterDevice | null;
}

const DEFAULT_SETTINGS: PrinterSettings = {printer: null, paperWidthMm: 58, codePage: 'cp858'};

export async function getPrinterSettings(store: KeyValueStore): Promise<PrinterSettings> {
  return {...DEFAULT_SETTINGS, ...JSON.parse((await store.getItem(STORAGE_KEY)) ?? '{}')};
}

export async function updatePrinterSettings(store: KeyValueStore, changes: Partial<PrinterSettings>): Promise<void> {
  await store.setItem(STORAGE_KEY, JSON.stringify({...(await getPrinterSettings(store)), ...changes}));
}
