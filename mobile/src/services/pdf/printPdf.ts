import type {FileContent} from '../../platform/types.ts';
import {recordPrint} from '../printouts/duplicates.ts';
import type {PrintTarget} from '../printouts/printout.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {shareOrSaveFile, type ShareOutcome, type SharingPlatform} from '../shareFile.ts';

/** The system's print target is in the share sheet, which does not report the choice. Any choice counts as a print. */
export async function printPdf(
  context: ServiceContext,
  platform: SharingPlatform,
  target: PrintTarget,
  file: FileContent,
): Promise<ShareOutcome> {
  const outcome = await shareOrSaveFile(platform, file);
  if (outcome === 'shared') {
    await recordPrint(context.database.repositories, target);
  }
  return outcome;
}
