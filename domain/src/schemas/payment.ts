import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {
  amountSchema,
  codeSchema,
  dateSchema,
  externalIdSchema,
  idSchema,
  instantSchema,
  nonNegativeAmountSchema,
  noteSchema,
} from './fields.ts';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'cheque'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const allocationSchema = v.object({invoiceId: idSchema, invoiceNumber: codeSchema, amount: amountSchema});
export type Allocation = v.InferOutput<typeof allocationSchema>;

/** Immutable. For every kind, customer credit changes by `amount` minus the sum of `allocations`. */
export const paymentSchema = v.object({
  id: idSchema,
  kind: v.picklist(['collection', 'creditApplication', 'refund', 'reversal']),
  /** Null for a walk-in sale. */
  customerId: v.nullable(idSchema),
  /** Null for a payment imported from the ERP. */
  userId: v.nullable(idSchema),
  /** Money received: negative for a refund, zero for a credit application, the opposite of the original for a reversal. */
  amount: amountSchema,
  /** Cash handed back on the spot; it is not part of `amount`. */
  changeAmount: nonNegativeAmountSchema,
  /** Null when no money moved. */
  method: v.nullable(v.picklist(PAYMENT_METHODS)),
  at: instantSchema,
  date: dateSchema,
  allocations: v.pipe(v.array(allocationSchema), v.maxLength(LIMITS.allocationsPerPayment, 'tooManyItems')),
  reversedPaymentId: v.nullable(idSchema),
  note: v.nullable(noteSchema),
  externalId: externalIdSchema,
});
export type Payment = v.InferOutput<typeof paymentSchema>;
