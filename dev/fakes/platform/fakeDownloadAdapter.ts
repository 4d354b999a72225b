import {isAxiosError, type AxiosAdapter} from 'axios';
import type {FileContent, FileDescription} from '../../../mobile/src/platform/types.ts';
import {encodeBase64} from '../../../mobile/src/services/encodeBase64.ts';

function decodeErrorBody(error: unknown): never {
  if (isAxiosError(error) && error.response && typeof error.response.data !== 'string') {
    error.response.data = new TextDecoder().decode(error.response.data);
  }
  throw error;
}

/** Keeps the download in memory, so the other fakes only ever receive a FileContent. */
export function createFakeDownloadAdapter(httpAdapter: AxiosAdapter, file: FileDescription): AxiosAdapter {
  return async config => {
    const response = await httpAdapter({...config, responseType: 'arraybuffer'}).catch(decodeErrorBody);
    return {...response, data: {...file, base64: encodeBase64(new Uint8Array(response.data))} satisfies FileContent};
  };
}
