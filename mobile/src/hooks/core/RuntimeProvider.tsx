import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AppState} from 'react-native';
import type {PlatformServices} from '../../platform/types.ts';
import {AppRuntime} from '../../services/session/appRuntime.ts';

/** The first element of the key of every query that reads the device's database. */
export const LOCAL_QUERY_KEY = 'local';

interface RuntimeValue {
  platform: PlatformServices;
  runtime: AppRuntime;
}

const RuntimeContext = createContext<RuntimeValue | null>(null);

export interface RuntimeProviderProps {
  platformServices: PlatformServices;
  children: ReactNode;
}

/** Owns the AppRuntime. Keep it outside the error boundary, so that syncing continues after a render error. */
export function RuntimeProvider({platformServices, children}: RuntimeProviderProps): ReactElement {
  const [value] = useState(() => ({platform: platformServices, runtime: new AppRuntime(platformServices)}));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => connectQueryClient(value.runtime, queryClient), [value, queryClient]);
  useEffect(() => startRuntime(value), [value]);

  return (
    <RuntimeContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

function createQueryClient(): QueryClient {
  // The default network mode pauses queries and mutations while the device is offline.
  return new QueryClient({
    defaultOptions: {queries: {networkMode: 'always', retry: false}, mutations: {networkMode: 'always', gcTime: 0}},
  });
}

function connectQueryClient(runtime: AppRuntime, queryClient: QueryClient): () => void {
  const unsubscribeFromData = runtime.syncStore.subscribe((status, previousStatus) => {
    if (status.dataRevision !== previousStatus.dataRevision) {
      void refetchLocalQueries(queryClient);
    }
  });
  return () => {
    unsubscribeFromData();
    queryClient.clear();
  };
}

async function refetchLocalQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone lets a first fetch that is still running finish with the rows from before the change.
  await queryClient.cancelQueries({queryKey: [LOCAL_QUERY_KEY]});
  await queryClient.invalidateQueries({queryKey: [LOCAL_QUERY_KEY]});
}

function startRuntime({platform, runtime}: RuntimeValue): () => void {
  const restoration = runtime.restoreSession();
  const stopAutomaticSync = runtime.startAutomaticSync();
  const foregroundSubscription = AppState.addEventListener(
    'change',
    state => state === 'active' && runtime.requestSync(),
  );
  void platform.backgroundScheduler.schedulePeriodicTask(async () => {
    await restoration;
    await Promise.allSettled([runtime.syncNow()]);
  });
  return () => {
    foregroundSubscription.remove();
    stopAutomaticSync();
    void restoration.then(() => runtime.dispose());
  };
}

function useRuntimeValue(): RuntimeValue {
  const value = useContext(RuntimeContext);
  if (!value) {
    throw new Error('RuntimeContext is null: the component is outside RuntimeProvider');
  }
  return value;
}

export function usePlatform(): PlatformServices {
  return useRuntimeValue().platform;
}

export function useRuntime(): AppRuntime {
  return useRuntimeValue().runtime;
}
