import {createCipheriv, createDecipheriv, hkdfSync, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns a key for one `purpose`, so that no two algorithms share `secretKey`. */
export function deriveKey(secretKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, KEY_LENGTH));
}

/** Returns the IV, the ciphertext and the authentication tag as one base64 string. */
export function encryptSecret(secretKey: Buffer, plaintext: string): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey, 'storedSecrets'), iv);
  return Buffer.concat([iv, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

/** Throws if `encryptedSecret` was altered or was encrypted with another `secretKey`. */
export function decryptSecret(secretKey: Buffer, encryptedSecret: string): string {
  const bytes = Buffer.from(encryptedSecret, 'base64');
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secretKey, 'storedSecrets'), bytes.subarray(0, IV_LENGTH), {
    authTagLength: TAG_LENGTH,
  });
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  return Buffer.concat([decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)), decipher.final()]).toString('utf8');
}
