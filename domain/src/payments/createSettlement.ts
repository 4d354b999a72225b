import * as v from 'valibot';
import {getMaximum, isPositive, isZero, negateQuantity, subtractAmounts, subtractQuantities} from '../decimal.ts';
import {createId} from '../ids.ts';
import {
  codeSchema,
  descriptionSchema,
  idSchema,
  nonNegativeAmountSchema,
  nonNegativeQuantitySchema,
  noteSchema,
} from '../schemas/fields.ts';
import type {Payment} from '../schemas/payment.ts';
import type {Settlement} from '../schemas/settlement.ts';
import type {StockOperation} from '../schemas/stock.ts';
import {calculateTakings} from './takings.ts';

const countedProductSchema = v.object({
  productId: idSchema,
  description: descriptionSchema,
  unit: codeSchema,
  countedQty: nonNegativeQuantitySchema,
});
export type CountedProduct = v.InferOutput<typeof countedProductSchema>;

export const dayClosingInputSchema = v.object({
  countedCash: nonNegativeAmountSchema,
  /** Null if the van was not counted. A product that is not listed was found as expected. */
  countedProducts: v.nullable(v.array(countedProductSchema)),
  unloadsVan: v.boolean(),
  note: v.nullable(noteSchema),
});
export type DayClosingInput = v.InferOutput<typeof dayClosingInputSchema>;

export type StockCount = Settlement['stockCounts'][number];
export type ExpectedStock = Omit<StockCount, 'countedQty'>;

export interface VanInventory {
  warehouseId: string;
  /** Where unloaded goods go; null if the company does not track warehouse stock. */
  unloadWarehouseId: string | null;
  expectedStock: ExpectedStock[];
}

/** What a user has to account for since their previous settlement. */
export interface UnsettledDay {
  payments: Payment[];
  salesTotal: string;
  /** Null if the user has no van, or cannot change its stock. */
  van: VanInventory | null;
}

type EventFields = Pick<Settlement, 'userId' | 'at' | 'date'>;

/** Lists every expected or counted product. A van cannot hold less than nothing, so negative stock counts as 0. */
export function listStockCounts(
  expectedStock: readonly ExpectedStock[],
  countedProducts: readonly CountedProduct[],
): StockCount[] {
  const counts = new Map(
    expectedStock.map(stock => [stock.productId, {...stock, countedQty: getMaximum(stock.expectedQty, '0')}]),
  );
  for (const product of countedProducts) {
    counts.set(product.productId, {...product, expectedQty: counts.get(product.productId)?.expectedQty ?? '0'});
  }
  return [...counts.values()];
}

/** Negative when goods are missing. */
export function getCountDifference({countedQty, expectedQty}: StockCount): string {
  return subtractQuantities(countedQty, expectedQty);
}

export function createSettlement(
  input: DayClosingInput,
  {payments, salesTotal, van}: UnsettledDay,
  eventFields: EventFields,
): {settlement: Settlement; stockOperations: StockOperation[]} {
  const takings = calculateTakings(payments);
  return {
    settlement: {
      ...eventFields,
      id: createId(),
      paymentIds: payments.map(payment => payment.id),
      takings,
      countedCash: input.countedCash,
      cashDifference: subtractAmounts(input.countedCash, takings.cash),
      salesTotal,
      stockCounts: van && input.countedProducts ? listStockCounts(van.expectedStock, input.countedProducts) : [],
      isVanUnloaded: van !== null && input.unloadsVan,
      note: input.note,
    },
    stockOperations: van ? createVanOperations(input, van, eventFields) : [],
  };
}

/** The count corrects the van's stock first, so the unload moves only the goods that are really there. */
function createVanOperations(input: DayClosingInput, van: VanInventory, eventFields: EventFields): StockOperation[] {
  const counts = listStockCounts(van.expectedStock, input.countedProducts ?? []);
  const commonFields = {...eventFields, warehouseId: van.warehouseId, note: null};
  const operations: StockOperation[] = [];
  if (input.countedProducts) {
    const lines = counts
      .map(count => ({productId: count.productId, qty: getCountDifference(count)}))
      .filter(line => !isZero(line.qty));
    operations.push({...commonFields, id: createId(), kind: 'count', counterpartWarehouseId: null, lines});
  }
  if (input.unloadsVan) {
    const lines = counts
      .filter(count => isPositive(count.countedQty))
      .map(count => ({productId: count.productId, qty: negateQuantity(count.countedQty)}));
    operations.push({
      ...commonFields,
      id: createId(),
      kind: 'unload',
      counterpartWarehouseId: van.unloadWarehouseId,
      lines,
    });
  }
  return operations.filter(operation => operation.lines.length > 0);
}
