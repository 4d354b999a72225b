import * as v from 'valibot';
import {isZero, subtractQuantities, sumQuantities} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import {idSchema, nonNegativeQuantitySchema, noteSchema} from '../schemas/fields.ts';
import type {StockOperationContent} from './entry.ts';

export const ADJUSTMENT_MODES = ['remove', 'add', 'set'] as const;

export const stockAdjustmentSchema = v.object({
  warehouseId: idSchema,
  productId: idSchema,
  mode: v.picklist(ADJUSTMENT_MODES),
  qty: nonNegativeQuantitySchema,
  reason: noteSchema,
});
export type StockAdjustment = v.InferOutput<typeof stockAdjustmentSchema>;

export function calculateAdjustedQty(currentQty: string, {mode, qty}: Pick<StockAdjustment, 'mode' | 'qty'>): string {
  switch (mode) {
    case 'remove':
      return subtractQuantities(currentQty, qty);
    case 'add':
      return sumQuantities([currentQty, qty]);
    case 'set':
      return qty;
  }
}

/** Records a difference, never a level, so that it adds up with the moves of other offline devices. */
export function createAdjustmentOperation(adjustment: StockAdjustment, currentQty: string): StockOperationContent {
  const {warehouseId, productId, mode, reason} = adjustment;
  const qty = subtractQuantities(calculateAdjustedQty(currentQty, adjustment), currentQty);
  if (isZero(qty)) {
    throw new DomainError(
      'stockUnchanged',
      `mode ${mode} with qty ${adjustment.qty} leaves the level at ${currentQty}`,
      {field: 'qty'},
    );
  }
  return {kind: 'adjust', warehouseId, counterpartWarehouseId: null, note: reason, lines: [{productId, qty}]};
}
