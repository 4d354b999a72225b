import {v5 as uuidV5, v7 as uuidV7} from 'uuid';

const DERIVED_ID_NAMESPACE = '5d0c3f0e-6f0b-4a55-9d0a-7c1e2b8f4a61';

/** Version 7 IDs sort by creation time, which keeps index inserts local in both databases. */
export function createId(): string {
  return uuidV7();
}

/** Returns the same ID on every device for the same `parts`, so an action that can happen once has one row. */
export function deriveId(...parts: string[]): string {
  return uuidV5(parts.join(':'), DERIVED_ID_NAMESPACE);
}
