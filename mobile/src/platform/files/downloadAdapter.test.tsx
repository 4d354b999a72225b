import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';
import {XLSX_MIME_TYPE} from '@trajin/domain';

import {ApiClient} from '../../api/client.ts';
import {downloadInvoiceBook} from '../../api/verifactuApi.ts';
import {createDownloadAdapter} from './downloadAdapter.ts';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
}));

const BOOK_FILE = {fileName: 'book.xlsx', mimeType: XLSX_MIME_TYPE};
const SUCCESS = {statusCode: 200, headers: {'content-type': XLSX_MIME_TYPE}};
const REFRESH_RESPONSE = {status: 200, data: {access_token: 'refreshed', refresh_token: 'next'}};
const PENDING_RESULT = new Promise(() => {});

function downloadBook(getResult) {
  const platform = {buildConfig: {serverUrl: 'http://localhost'}, httpAdapter: async () => REFRESH_RESPONSE};
  const api = new ApiClient(platform, {accessToken: 'token'}, {onTokensRefreshed: jest.fn()});
  downloadFile.mockImplementation(() => ({jobId: 7, promise: Promise.resolve(api).then(getResult)}));
  const query = {startDate: '2027-01-01', endDate: '2027-03-31', language: 'es'};
  return downloadInvoiceBook(api, query, createDownloadAdapter(BOOK_FILE));
}

test('downloads into the cache directory with the access token', async () => {
  await downloadBook(() => SUCCESS);

  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: 'http://localhost/accounting/invoice-book.xlsx?startDate=2027-01-01&endDate=2027-03-31&language=es',
    toFile: '/cache/exports/book.xlsx',
    headers: {Authorization: 'Bearer token'},
    readTimeout: 300_000,
  });
});

test('resolves to the downloaded file', async () => {
  expect(await downloadBook(() => SUCCESS)).toEqual({...BOOK_FILE, isDownloaded: true});
});

test("throws the server's refusal", async () => {
  const body = JSON.stringify({code: 'periodTooLarge', message: 'too large', details: {limit: 5}});

  await expect(downloadBook(() => ({statusCode: 422, body}))).rejects.toMatchObject({
    code: 'periodTooLarge',
    details: {limit: 5},
  });
});

test('reports a lost connection as offline', async () => {
  await expect(downloadBook(() => Promise.reject(new Error('timeout')))).rejects.toMatchObject({code: 'offline'});
});

test("refuses a captive portal's page", async () => {
  const portalResult = {statusCode: 200, headers: {'Content-Type': 'text/html'}};

  await expect(downloadBook(() => portalResult)).rejects.toMatchObject({code: 'serverUnavailable'});
});

test('stops the download when the requests are aborted', async () => {
  const download = downloadBook(api => {
    api.abortRequests();
    return PENDING_RESULT;
  });

  await expect(download).rejects.toMatchObject({code: 'offline'});
  expect(stopDownload).toHaveBeenCalledWith(7);
});

test('reports a download that iOS leaves resumable as offline', async () => {
  const download = downloadBook(() => {
    downloadFile.mock.lastCall[0].resumable?.();
    return PENDING_RESULT;
  });

  await expect(download).rejects.toMatchObject({code: 'offline'});
});

test('repeats the download with a refreshed token after a 401', async () => {
  await downloadBook(jest.fn(() => SUCCESS).mockReturnValueOnce({statusCode: 401}));

  expect(downloadFile.mock.lastCall[0].headers.Authorization).toBe('Bearer refreshed');
});
