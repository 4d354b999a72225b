import {useStore} from 'zustand';
import type {ServiceContext} from '../../services/serviceContext.ts';
import type {SessionState} from '../../store/sessionStore.ts';
import {isOffline, type SyncStatus} from '../../store/syncStore.ts';
import {useRuntime} from './RuntimeProvider.tsx';

export function useSession(): SessionState {
  return useStore(useRuntime().sessionStore);
}

/** Only for components that are mounted while the session's status is `ready`. */
export function useServiceContext(): ServiceContext {
  const context = useStore(useRuntime().sessionStore, state => state.context);
  if (!context) {
    throw new Error('SessionState.context is null: the session is not ready');
  }
  return context;
}

/** Renders again on every step of a sync. Prefer useIsOffline where that is all a component needs. */
export function useSyncStatus(): SyncStatus {
  return useStore(useRuntime().syncStore);
}

export function useIsOffline(): boolean {
  return useStore(useRuntime().syncStore, isOffline);
}

export function useCanSell(): boolean {
  return useStore(useRuntime().syncStore, status => status.canSell);
}
