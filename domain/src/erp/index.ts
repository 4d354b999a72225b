export * from './restMapping.ts';
export * from './settings.ts';
export * from './status.ts';
