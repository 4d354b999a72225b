import type {Language} from '@trajin/domain';
import {i18n} from '../../i18n/i18n.ts';
import type {PlatformServices} from '../../platform/types.ts';
import {recordPrint} from '../printouts/duplicates.ts';
import {loadPrintout} from '../printouts/loadPrintout.ts';
import type {PrintTarget} from '../printouts/printout.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {getPrinterSettings, type ReceiptFormat} from './printerSettings.ts';

type PrintingPlatform = Pick<PlatformServices, 'printer' | 'keyValueStore'>;

/** Prints on the paired printer. It changes no business data, so a failure leaves the sale as it was. */
export async function printReceipt(
  context: ServiceContext,
  platform: PrintingPlatform,
  target: PrintTarget,
  language: Language,
): Promise<'printed' | 'noPrinter'> {
  const {printer, ...format} = await getPrinterSettings(platform.keyValueStore);
  if (printer === null) {
    return 'noPrinter';
  }
  const {encodeReceipt} = await import('./encodeReceipt.ts');
  const printout = await loadPrintout(context, target, {language, medium: 'paper'});
  await platform.printer.printBytes(printer.id, encodeReceipt(printout, format));
  await recordPrint(context.database.repositories, target);
  return 'printed';
}

export async function printTestPage(
  platform: PrintingPlatform,
  printerId: string,
  format: ReceiptFormat,
  language: Language,
): Promise<void> {
  const {encodeTestPage} = await import('./encodeReceipt.ts');
  const t = i18n.getFixedT(language, 'printing');
  await platform.printer.printBytes(
    printerId,
    encodeTestPage({title: t('testPage.title'), sampleText: t('testPage.sample')}, format),
  );
}
