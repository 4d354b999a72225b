import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';
import axios, {AxiosError, AxiosHeaders, type AxiosAdapter} from 'axios';

import type {DownloadedFile, FileDescription} from '../types.ts';
import {prepareCacheFile} from './cacheFile.ts';

const CONNECTION_TIMEOUT_MS = 15_000;

/** Native code writes the response to the file, so JavaScript holds none of it. */
export function createDownloadAdapter({fileName, mimeType}: FileDescription): AxiosAdapter {
  return async config => {
    const cacheFile = await prepareCacheFile(fileName);
    const download = downloadFile({
      fromUrl: axios.getUri(config),
      toFile: cacheFile.path,
      headers: Object.fromEntries(
        Object.entries(config.headers.toJSON()).map(([name, value]) => [name, String(value)]),
      ),
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: config.timeout,
    });
    const abortDownload = (): void => stopDownload(download.jobId);
    config.signal?.addEventListener?.('abort', abortDownload);
    const {statusCode, headers, body} = await download.promise
      .catch((error: Error) => Promise.reject(new AxiosError(error.message, AxiosError.ERR_NETWORK, config)))
      .finally(() => config.signal?.removeEventListener?.('abort', abortDownload));

    const response = {status: statusCode, statusText: '', headers: new AxiosHeaders(headers), config, data: body};
    if (statusCode !== 200) {
      throw new AxiosError(`Request failed with status code ${statusCode}`, undefined, config, null, response);
    }
    // A captive portal answers 200 with its own page.
    const hasExpectedType = response.headers.get('Content-Type') === mimeType;
    return {
      ...response,
      data: hasExpectedType ? ({fileName, mimeType, isDownloaded: true} satisfies DownloadedFile) : null,
    };
  };
}
