import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {
  amountSchema,
  codeSchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  instantSchema,
  noteSchema,
  quantitySchema,
} from './fields.ts';
import {PAYMENT_METHODS} from './payment.ts';

const stockCountSchema = v.object({
  productId: idSchema,
  description: descriptionSchema,
  unit: codeSchema,
  expectedQty: quantitySchema,
  countedQty: quantitySchema,
});

/** A seller's end-of-day account. It names its payments, so its takings do not depend on when they sync. */
export const settlementSchema = v.object({
  id: idSchema,
  userId: idSchema,
  at: instantSchema,
  date: dateSchema,
  paymentIds: v.pipe(v.array(idSchema), v.maxLength(LIMITS.paymentsPerSettlement, 'tooManyItems')),
  takings: v.object(v.entriesFromList(PAYMENT_METHODS, amountSchema)),
  countedCash: amountSchema,
  /** `countedCash` minus `takings.cash`. */
  cashDifference: amountSchema,
  salesTotal: amountSchema,
  stockCounts: v.pipe(v.array(stockCountSchema), v.maxLength(LIMITS.linesPerStockOperation, 'tooManyItems')),
  isVanUnloaded: v.boolean(),
  note: v.nullable(noteSchema),
});
export type Settlement = v.InferOutput<typeof settlementSchema>;
