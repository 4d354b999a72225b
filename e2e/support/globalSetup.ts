import {rm} from 'node:fs/promises';
import {buildPreview} from '../../dev/preview/previewServer.ts';

/** Builds the preview once for all workers. Returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const buildDirectory = await buildPreview();
  process.env.PREVIEW_BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, {recursive: true});
}
