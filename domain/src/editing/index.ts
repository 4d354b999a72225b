export * from './editContent.ts';
export * from './editLines.ts';
export * from './freeGoods.ts';
export * from './packs.ts';
export * from './saleRules.ts';
export * from './sellerPrices.ts';
export * from './sourceLines.ts';
export * from './usualProducts.ts';
