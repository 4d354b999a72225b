export * from './membership.ts';
export * from './schemas.ts';
