import type {Profile} from '@trajin/domain';
import type {KeyValueStore, Tokens} from '../../platform/types.ts';

const SESSION_KEY = 'session';

/** The cached session, with which the app opens offline. */
export interface StoredSession {
  tokens: Tokens;
  profile: Profile;
  isReadOnly: boolean;
}

export async function loadSession(store: KeyValueStore): Promise<StoredSession | null> {
  return JSON.parse((await store.getItem(SESSION_KEY)) ?? 'null');
}

export function saveSession(store: KeyValueStore, session: StoredSession): Promise<void> {
  return store.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(store: KeyValueStore): Promise<void> {
  return store.removeItem(SESSION_KEY);
}
