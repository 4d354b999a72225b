import {createId, type Payment} from '@trajin/domain';
import type {WriteContext} from '../runWrite.ts';

type PaymentFields = Pick<Payment, 'kind' | 'customerId' | 'amount' | 'method' | 'allocations'> & Partial<Payment>;

/** Completes `fields` as a payment that the user makes now. */
export function createPayment({user, now, today}: WriteContext, fields: PaymentFields): Payment {
  return {
    id: createId(),
    userId: user.id,
    at: now.toISOString(),
    date: today,
    changeAmount: '0.00',
    reversedPaymentId: null,
    note: null,
    externalId: null,
    ...fields,
  };
}
