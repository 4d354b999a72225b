import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {
  dateSchema,
  externalIdSchema,
  idSchema,
  instantSchema,
  masterRowEntries,
  nameSchema,
  noteSchema,
  quantitySchema,
} from './fields.ts';

export const warehouseSchema = v.object({
  ...masterRowEntries,
  name: nameSchema,
  kind: v.picklist(['central', 'van']),
  externalId: externalIdSchema,
});
export type Warehouse = v.InferOutput<typeof warehouseSchema>;

/** Adds each line's signed `qty` to `warehouseId` and subtracts it from `counterpartWarehouseId`, if there is one. */
export const stockOperationSchema = v.object({
  id: idSchema,
  kind: v.picklist(['load', 'unload', 'receive', 'adjust', 'count']),
  userId: idSchema,
  at: instantSchema,
  date: dateSchema,
  warehouseId: idSchema,
  counterpartWarehouseId: v.nullable(idSchema),
  note: v.nullable(noteSchema),
  lines: v.pipe(
    v.array(v.object({productId: idSchema, qty: quantitySchema})),
    v.minLength(1, 'required'),
    v.maxLength(LIMITS.linesPerStockOperation, 'tooManyItems'),
  ),
});
export type StockOperation = v.InferOutput<typeof stockOperationSchema>;

export interface StockMove {
  warehouseId: string;
  productId: string;
  /** Signed: negative when goods leave the warehouse. */
  qty: string;
  reason: StockOperation['kind'] | 'sale' | 'return' | 'cancellation';
  docId: string | null;
  operationId: string | null;
  at: string;
}

export interface StockLevel {
  /** See getStockLevelId. */
  id: string;
  warehouseId: string;
  productId: string;
  qty: string;
}

export function getStockLevelId({warehouseId, productId}: Pick<StockLevel, 'warehouseId' | 'productId'>): string {
  return `${warehouseId}:${productId}`;
}
