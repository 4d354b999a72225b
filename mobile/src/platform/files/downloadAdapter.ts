import {downloadFile, stopDownload, type DownloadFileOptionsT, type DownloadResultT} from '@dr.pogodin/react-native-fs';
import axios, {AxiosError, AxiosHeaders, type AxiosAdapter, type GenericAbortSignal} from 'axios';

import type {DownloadedFile, FileDescription} from '../types.ts';
import {prepareCacheFile} from './cacheFile.ts';

const CONNECTION_TIMEOUT_MS = 15_000;

/** Rejects as soon as `signal` aborts: Android notices stopDownload only when the next bytes arrive. */
function runDownload(options: DownloadFileOptionsT, signal: GenericAbortSignal | undefined): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const {jobId, promise} = downloadFile({
      ...options,
      // If iOS could resume a failed download, the library calls this and leaves its promise pending.
      resumable: () => reject(new Error('Download was interrupted')),
    });
    function abortDownload(): void {
      stopDownload(jobId);
      reject(new Error('Download was aborted'));
    }
    signal?.addEventListener?.('abort', abortDownload);
    promise.finally(() => signal?.removeEventListener?.('abort', abortDownload)).then(resolve, reject);
  });
}

/** Native code writes the response to the file, so JavaScript holds none of it. */
export function createDownloadAdapter({fileName, mimeType}: FileDescription): AxiosAdapter {
  return async config => {
    const cacheFile = await prepareCacheFile(fileName);
    const options = {
      fromUrl: axios.getUri(config),
      toFile: cacheFile.path,
      headers: Object.fromEntries(
        Object.entries(config.headers.toJSON()).map(([name, value]) => [name, String(value)]),
      ),
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: config.timeout,
    };
    const {statusCode, headers, body} = await runDownload(options, config.signal).catch((error: Error) =>
      Promise.reject(new AxiosError(error.message, AxiosError.ERR_NETWORK, config)),
    );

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
