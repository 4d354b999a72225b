export * from './createProductLine.ts';
export * from './selectPrice.ts';
