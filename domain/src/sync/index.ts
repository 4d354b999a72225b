export * from './items.ts';
export * from './protocol.ts';
export * from './recovery.ts';
export * from './references.ts';
export * from './tables.ts';
