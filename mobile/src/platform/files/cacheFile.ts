import {CachesDirectoryPath, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';

import type {ExportedFile} from '../types.ts';

export interface CacheFile {
  path: string;
  /** A percent-encoded `file://` URI. */
  uri: string;
  remove(): Promise<void>;
}

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|]/g;

/** Returns a location in the cache directory: the only app directory that react-native-share's FileProvider exposes. */
export async function prepareCacheFile(fileName: string): Promise<CacheFile> {
  const directory = `${CachesDirectoryPath}/exports`;
  const safeFileName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
  const path = `${directory}/${safeFileName}`;

  await mkdir(directory);
  return {path, uri: `file://${encodeURI(directory)}/${encodeURIComponent(safeFileName)}`, remove: () => unlink(path)};
}

export async function writeCacheFile(fileName: string, base64: string): Promise<CacheFile> {
  const cacheFile = await prepareCacheFile(fileName);
  await writeFile(cacheFile.path, base64, 'base64');
  return cacheFile;
}

export function cacheExportedFile(file: ExportedFile): Promise<CacheFile> {
  return 'isDownloaded' in file ? prepareCacheFile(file.fileName) : writeCacheFile(file.fileName, file.base64);
}
