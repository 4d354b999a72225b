export * from './barcodeForms.ts';
export * from './priceChange.ts';
export * from './priceTerms.ts';
export * from './productInput.ts';
