import type {ExportedFile, PlatformServices} from '../platform/types.ts';

export type SharingPlatform = Pick<PlatformServices, 'share' | 'files'>;
export type ShareOutcome = 'shared' | 'saved' | 'cancelled';

/** Saves the file instead if the device cannot share it. */
export async function shareOrSaveFile({share, files}: SharingPlatform, file: ExportedFile): Promise<ShareOutcome> {
  const outcome = await share.shareFile(file);
  return outcome === 'unavailable' ? files.saveFile(file) : outcome;
}
