export * from './documentState.ts';
export * from './effects.ts';
export * from './postTransaction.ts';
export * from './rectificationExcess.ts';
export * from './replacementOffset.ts';
export * from './stockMoves.ts';
