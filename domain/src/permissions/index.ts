export * from './masterData.ts';
