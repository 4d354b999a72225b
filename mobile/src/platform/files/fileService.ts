import {readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import type {FileKind, FileService} from '../types.ts';
import {cacheExportedFile} from './cacheFile.ts';
import {createDownloadAdapter} from './downloadAdapter.ts';
import {assertFileSize} from './fileSize.ts';

const BINARY_MIME_TYPE = 'application/octet-stream';

// iOS filters by uniform type identifier and Android by MIME type.
const PICKER_TYPES: Record<FileKind, string[]> = {
  // Some document providers label a CSV file as plain text or as Excel 97.
  spreadsheet: [types.xlsx, types.csv, types.plainText, types.xls].flat(),
  certificate: Platform.OS === 'ios' ? ['com.rsa.pkcs-12'] : ['application/x-pkcs12', BINARY_MIME_TYPE],
  image: Platform.OS === 'ios' ? ['public.png', 'public.jpeg'] : ['image/png', 'image/jpeg'],
};

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function readPickedFile(uri: string, maxBytes: number): Promise<string> {
  // react-native-fs does not percent-decode URIs, so the copy's name has no character that needs encoding.
  const [copy] = await keepLocalCopy({files: [{uri, fileName: 'pickedFile'}], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`cannot copy the picked file: ${copy.copyError}`);
  }
  try {
    // Some document providers report no size until the file is copied.
    const {size} = await stat(copy.localUri);
    assertFileSize(size, maxBytes);
    return await readFile(copy.localUri, 'base64');
  } finally {
    // The file may hold a certificate's private key.
    await unlink(copy.localUri);
  }
}

export const fileService: FileService = {
  createDownloadAdapter,

  async pickFile({kind, maxBytes}) {
    const pickedFiles = await pick({type: PICKER_TYPES[kind]}).catch(ignoreCancellation);
    if (!pickedFiles) {
      return null;
    }
    const [{uri, name, type, size}] = pickedFiles;
    if (size !== null) {
      assertFileSize(size, maxBytes);
    }
    return {fileName: name ?? kind, mimeType: type ?? BINARY_MIME_TYPE, base64: await readPickedFile(uri, maxBytes)};
  },

  async saveFile(file) {
    const {fileName, mimeType} = file;
    const cacheFile = await cacheExportedFile(file);
    const savedFiles = await saveDocuments({sourceUris: [cacheFile.uri], fileName, mimeType, copy: true})
      .catch(ignoreCancellation)
      .finally(cacheFile.remove);
    if (!savedFiles) {
      return 'cancelled';
    }
    // A failed write resolves with `error` set; it does not reject.
    if (savedFiles[0].error) {
      throw new Error(`cannot save ${fileName}: ${savedFiles[0].error}`);
    }
    return 'saved';
  },
};
