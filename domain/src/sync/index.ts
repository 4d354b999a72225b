export * from './items.ts';
export * from './protocol.ts';
export * from './references.ts';
export * from './tables.ts';
