import type {Profile} from '@trajin/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ServiceContext} from '../services/serviceContext.ts';

export interface SessionState {
  status: 'starting' | 'startFailed' | 'signedOut' | 'needsCompany' | 'ready';
  /** Why the cached session could not be opened, while `status` is `startFailed`. */
  startError?: unknown;
  profile: Profile | null;
  /** True from a refused token refresh until the next sign-in. */
  isReadOnly: boolean;
  /** Set while `status` is `ready`. */
  context: ServiceContext | null;
}
export type SessionStore = StoreApi<SessionState>;

export const SIGNED_OUT_STATE: SessionState = {status: 'signedOut', profile: null, isReadOnly: false, context: null};

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({...SIGNED_OUT_STATE, status: 'starting'}));
}
