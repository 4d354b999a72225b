export * from './schedule.ts';
export * from './stops.ts';
