export * from './createProductLine.ts';
export * from './repriceLines.ts';
export * from './selectPrice.ts';
