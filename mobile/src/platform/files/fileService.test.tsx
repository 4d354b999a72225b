import {readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';

import {fileService} from './fileService.ts';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('pickFile', () => {
  const PICK_OPTIONS = {kind: 'certificate', maxBytes: 100};
  const PICKED_FILE = {uri: 'content://documents/7', name: 'firma.p12', type: 'application/x-pkcs12', size: 100};

  beforeEach(() => {
    pick.mockResolvedValue([PICKED_FILE]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/1/pickedFile'}]);
    stat.mockResolvedValue({size: 100});
    readFile.mockResolvedValue('MIIK');
  });

  test('returns the name, type and content of a file of exactly maxBytes', async () => {
    expect(await fileService.pickFile(PICK_OPTIONS)).toEqual({
      fileName: 'firma.p12',
      mimeType: 'application/x-pkcs12',
      base64: 'MIIK',
    });
  });

  test('deletes the local copy after reading it', async () => {
    await fileService.pickFile(PICK_OPTIONS);

    expect(unlink).toHaveBeenCalledWith('file:///cache/1/pickedFile');
  });

  test('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await fileService.pickFile(PICK_OPTIONS)).toBeNull();
  });

  test('rethrows any other picker error', async () => {
    pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

    await expect(fileService.pickFile(PICK_OPTIONS)).rejects.toEqual({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  });

  test('rejects an oversized file before copying it', async () => {
    pick.mockResolvedValue([{...PICKED_FILE, size: 101}]);

    await expect(fileService.pickFile(PICK_OPTIONS)).rejects.toMatchObject({code: 'fileTooLarge'});
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('rejects an oversized file of unreported size before reading it', async () => {
    pick.mockResolvedValue([{...PICKED_FILE, size: null}]);
    stat.mockResolvedValue({size: 101});

    await expect(fileService.pickFile(PICK_OPTIONS)).rejects.toMatchObject({code: 'fileTooLarge'});
    expect(readFile).not.toHaveBeenCalled();
  });

  test('throws when the provider cannot deliver the file', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'offline'}]);

    await expect(fileService.pickFile(PICK_OPTIONS)).rejects.toThrow('cannot copy the picked file: offline');
  });
});

describe('saveFile', () => {
  const INVOICE_FILE = {fileName: 'A1.pdf', mimeType: 'application/pdf', base64: 'JVBERg=='};

  test('exports the file through the system dialog', async () => {
    saveDocuments.mockResolvedValue([{error: null}]);

    expect(await fileService.saveFile(INVOICE_FILE)).toBe('saved');
    expect(saveDocuments.mock.lastCall[0]).toMatchObject({
      sourceUris: ['file:///cache/exports/A1.pdf'],
      fileName: 'A1.pdf',
    });
  });

  test('reports a dismissed dialog as cancelled', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await fileService.saveFile(INVOICE_FILE)).toBe('cancelled');
  });

  test('throws when the write fails', async () => {
    saveDocuments.mockResolvedValue([{error: 'ENOSPC'}]);

    await expect(fileService.saveFile(INVOICE_FILE)).rejects.toThrow('cannot save A1.pdf: ENOSPC');
  });
});
