export * from './verifyPayment.ts';
export * from './takings.ts';
