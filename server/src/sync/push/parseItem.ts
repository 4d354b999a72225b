import {hash} from 'node:crypto';
import {DomainError, parseChange, type Change, type SyncItem} from '@trajin/domain';

export interface ParsedItem extends SyncItem {
  payloadHash: string;
  /** The validated payload, or the reason why it is invalid. */
  change: Change | DomainError;
}

export function parseItem(item: SyncItem): ParsedItem {
  const payloadHash = hash(
    'sha256',
    JSON.stringify([item.entity, item.userId, item.installationId, item.payload]),
    'base64',
  );
  try {
    return {...item, payloadHash, change: parseChange(item)};
  } catch (error) {
    if (error instanceof DomainError) {
      return {...item, payloadHash, change: error};
    }
    throw error;
  }
}
