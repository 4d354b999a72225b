export * from './hash.ts';
export * from './qrPayload.ts';
export * from './records.ts';
