import Share from 'react-native-share';

import type {ShareService} from '../types.ts';
import {cacheExportedFile} from './cacheFile.ts';

export const shareService: ShareService = {
  async shareFile(file) {
    // The OS evicts this file. On Android, open() resolves before the receiving app has read it.
    const cacheFile = await cacheExportedFile(file);
    try {
      // `urls` would send ACTION_SEND_MULTIPLE, which Android's print target does not accept.
      const {success} = await Share.open({url: cacheFile.uri, type: file.mimeType, failOnCancel: false});
      return success ? 'shared' : 'cancelled';
    } catch {
      return 'unavailable';
    }
  },
};
