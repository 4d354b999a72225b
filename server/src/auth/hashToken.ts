import {hash} from 'node:crypto';

/** Tokens are stored as hashes, so that a copy of the database signs nobody in. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
