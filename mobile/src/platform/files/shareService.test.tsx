import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import {shareService} from './shareService.ts';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const INVOICE_FILE = {fileName: 'A1.pdf', mimeType: 'application/pdf', base64: 'JVBERg=='};

test('shares a single file from the cache directory', async () => {
  Share.open.mockResolvedValue({success: true});

  expect(await shareService.shareFile(INVOICE_FILE)).toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/A1.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shares a downloaded file without overwriting it', async () => {
  Share.open.mockResolvedValue({success: true});
  writeFile.mockClear();

  await shareService.shareFile({fileName: 'book.xlsx', mimeType: 'application/zip', isDownloaded: true});

  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/exports/book.xlsx');
  expect(writeFile).not.toHaveBeenCalled();
});

test('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  expect(await shareService.shareFile(INVOICE_FILE)).toBe('cancelled');
});

test('reports a share sheet that cannot open as unavailable', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  expect(await shareService.shareFile(INVOICE_FILE)).toBe('unavailable');
});
