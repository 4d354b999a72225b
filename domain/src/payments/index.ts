export * from './allocatePayment.ts';
export * from './cashLimit.ts';
export * from './createSettlement.ts';
export * from './planPayment.ts';
export * from './refund.ts';
export * from './reversal.ts';
export * from './takings.ts';
export * from './verifyPayment.ts';
