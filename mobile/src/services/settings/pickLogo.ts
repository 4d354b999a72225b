import {DomainError} from '@trajin/domain';
import type {FileService} from '../../platform/types.ts';

/** Its base64 text fits LIMITS.logoLength. */
export const MAX_LOGO_KILOBYTES = 140;

/** The base64 text of each format's first bytes. */
const IMAGE_SIGNATURES = [
  {mimeType: 'image/png', prefix: 'iVBORw0KGgo'},
  {mimeType: 'image/jpeg', prefix: '/9j/'},
];

/** Returns the chosen image as a data URL, or null if the user cancels. */
export async function pickLogo(files: FileService): Promise<string | null> {
  const file = await files.pickFile({kind: 'image', maxBytes: MAX_LOGO_KILOBYTES * 1000});
  if (!file) {
    return null;
  }
  // The picker trusts the extension, and a PDF cannot embed an image of another format.
  const signature = IMAGE_SIGNATURES.find(({prefix}) => file.base64.startsWith(prefix));
  if (!signature) {
    throw new DomainError('invalidLogo', `${file.fileName} must be a PNG or JPEG image`);
  }
  return `data:${signature.mimeType};base64,${file.base64}`;
}
