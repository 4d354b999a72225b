export * from './masterData.ts';
export * from './transactions.ts';
