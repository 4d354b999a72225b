import * as v from 'valibot';
import {negateQuantity} from '../decimal.ts';
import {LIMITS} from '../limits.ts';
import {idSchema, positiveQuantitySchema} from '../schemas/fields.ts';
import type {StockOperation} from '../schemas/stock.ts';

export const stockEntrySchema = v.object({
  kind: v.picklist(['load', 'unload', 'receive']),
  /** The van to load or unload, or the central warehouse that receives. */
  warehouseId: idSchema,
  lines: v.pipe(
    v.array(v.object({productId: idSchema, qty: positiveQuantitySchema})),
    v.minLength(1, 'required'),
    v.maxLength(LIMITS.linesPerStockOperation, 'tooManyItems'),
  ),
});
export type StockEntry = v.InferOutput<typeof stockEntrySchema>;

/** A stock operation without its ID, author and time. */
export type StockOperationContent = Omit<StockOperation, 'id' | 'userId' | 'at' | 'date'>;

interface WarehouseSettings {
  config: {trackWarehouseStock: boolean};
  centralWarehouseId: string | null;
}

function getCounterpartWarehouseId(
  kind: StockEntry['kind'],
  {config, centralWarehouseId}: WarehouseSettings,
): string | null {
  return kind !== 'receive' && config.trackWarehouseStock ? centralWarehouseId : null;
}

/** Returns the warehouse whose stock the entry lowers, if any. */
export function getSourceWarehouseId(
  {kind, warehouseId}: Omit<StockEntry, 'lines'>,
  settings: WarehouseSettings,
): string | null {
  return kind === 'unload' ? warehouseId : getCounterpartWarehouseId(kind, settings);
}

export function createEntryOperation(
  {kind, warehouseId, lines}: StockEntry,
  settings: WarehouseSettings,
): StockOperationContent {
  return {
    kind,
    warehouseId,
    counterpartWarehouseId: getCounterpartWarehouseId(kind, settings),
    note: null,
    lines: kind === 'unload' ? lines.map(line => ({...line, qty: negateQuantity(line.qty)})) : lines,
  };
}
