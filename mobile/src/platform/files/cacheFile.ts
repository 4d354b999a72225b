import {CachesDirectoryPath, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';

export interface CacheFile {
  /** A percent-encoded `file://` URI. */
  uri: string;
  remove(): Promise<void>;
}

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|]/g;

/** Writes to the cache directory: the only app directory that react-native-share's FileProvider exposes. */
export async function writeCacheFile(fileName: string, base64: string): Promise<CacheFile> {
  const directory = `${CachesDirectoryPath}/exports`;
  const safeFileName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
  const filePath = `${directory}/${safeFileName}`;

  await mkdir(directory);
  await writeFile(filePath, base64, 'base64');
  return {uri: `file://${encodeURI(directory)}/${encodeURIComponent(safeFileName)}`, remove: () => unlink(filePath)};
}
