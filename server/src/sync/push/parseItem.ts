import {hash} from 'node:crypto';
import {DomainError, InvalidInputError, parseChange, type Change, type SyncItem} from '@trajin/domain';

export interface ParsedItem extends SyncItem {
  payloadJson: string;
  payloadHash: string;
  /** The validated payload, or the reason why it is invalid. */
  change: Change | DomainError;
}

export function parseItem(item: SyncItem): ParsedItem {
  const payloadJson = serializePayload(item.payload);
  const payloadHash = hash('sha256', [item.entity, item.userId, item.installationId, payloadJson].join(), 'base64');
  try {
    return {...item, payloadJson, payloadHash, change: parseChange(item)};
  } catch (error) {
    // A library that a schema calls can throw on an unusual value, and would do so on every retry.
    const change =
      error instanceof DomainError ? error : new InvalidInputError('payload', 'invalidValue', item.payload);
    return {...item, payloadJson, payloadHash, change};
  }
}

/** JSON.parse accepts nesting that overflows the stack of JSON.stringify. No valid payload has it. */
function serializePayload(payload: unknown): string {
  try {
    return JSON.stringify(payload ?? null);
  } catch {
    return 'null';
  }
}
