export * from './adjustment.ts';
export * from './entry.ts';
export * from './scope.ts';
export * from './shortage.ts';
