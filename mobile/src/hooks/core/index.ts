export * from './RuntimeProvider.tsx';
export * from './useQueries.ts';
export * from './useSession.ts';
export * from './useWorkspace.ts';
