import {DomainError} from '@trajin/domain';
import type {FileService} from '../../platform/types.ts';

/** Its base64 text fits LIMITS.logoLength. */
export const MAX_LOGO_KILOBYTES = 140;

// The base64 text of each format's first bytes.
const PNG_PREFIX = 'iVBORw0KGgo';
const JPEG_PREFIX = '/9j/';

/** Returns the chosen image as a data URL, or null if the user cancels. */
export async function pickLogo(files: FileService): Promise<string | null> {
  const file = await files.pickFile({kind: 'image', maxBytes: MAX_LOGO_KILOBYTES * 1000});
  if (!file) {
    return null;
  }
  // The picker trusts the extension, and a PDF cannot embed an image of another format.
  if (file.base64.startsWith(JPEG_PREFIX)) {
    return `data:image/jpeg;base64,${file.base64}`;
  }
  if (file.base64.startsWith(PNG_PREFIX)) {
    // Transparency would slow down every PDF that shows the logo.
    const {flattenPng} = await import('../pdf/flattenPng.ts');
    return `data:image/png;base64,${flattenPng(file.base64)}`;
  }
  throw new DomainError('invalidLogo', `${file.fileName} must be a PNG or JPEG image`);
}
