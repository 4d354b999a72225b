import type {Language} from '@trajin/domain';
import {recordPrint} from '../printouts/duplicates.ts';
import {loadPrintout} from '../printouts/loadPrintout.ts';
import type {PrintTarget} from '../printouts/printout.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {shareOrSaveFile, type ShareOutcome, type SharingPlatform} from '../shareFile.ts';
import {createPdfFile} from './createPdfFile.ts';

/** The system's print target is in the share sheet, which does not report the choice. Any choice counts as a print. */
export async function printPdf(
  context: ServiceContext,
  platform: SharingPlatform,
  target: PrintTarget,
  language: Language,
): Promise<ShareOutcome> {
  const printout = await loadPrintout(context, target, {language, medium: 'paper'});
  const outcome = await shareOrSaveFile(platform, await createPdfFile(printout));
  if (outcome === 'shared') {
    await recordPrint(context.database.repositories, target);
  }
  return outcome;
}
