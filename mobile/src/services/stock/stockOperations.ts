import {
  canRunStockOperation,
  createAdjustmentOperation,
  createEntryOperation,
  createId,
  DomainError,
  InsufficientStockError,
  isNegative,
  listOperationMoves,
  listShortItems,
  parseInput,
  stockAdjustmentSchema,
  stockEntrySchema,
  type StockAdjustment,
  type StockEntry,
  type StockOperation,
  type StockOperationContent,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite, type WriteContext} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';

/** Loads, unloads or receives all the lines as one SyncItem. */
export function recordStockEntry(context: ServiceContext, entry: StockEntry): Promise<void> {
  return runWrite(context, write =>
    recordOperation(write, createEntryOperation(parseInput(stockEntrySchema, entry), write)),
  );
}

export function adjustStock(context: ServiceContext, input: StockAdjustment): Promise<void> {
  return runWrite(context, async write => {
    const adjustment = parseInput(stockAdjustmentSchema, input);
    const quantities = await write.repositories.stock.getQuantities(adjustment.warehouseId, [adjustment.productId]);
    await recordOperation(write, createAdjustmentOperation(adjustment, quantities.get(adjustment.productId) ?? '0'));
  });
}

/** Throws DomainError `forbidden`, and InsufficientStockError unless `allowNegativeStock` is true. */
async function recordOperation(write: WriteContext, content: StockOperationContent): Promise<void> {
  const {repositories, user, company, config} = write;
  const warehouse = await repositories.rows.getById('warehouses', content.warehouseId);
  if (!canRunStockOperation(write, content.kind, warehouse)) {
    throw new DomainError(
      'forbidden',
      `role ${user.role} cannot run ${content.kind} on warehouse ${warehouse.id} in mode ${company.mode}`,
    );
  }
  const operation = {...content, id: createId(), userId: user.id, at: write.now.toISOString(), date: write.today};
  if (!config.allowNegativeStock) {
    await assertOperationInStock(repositories, operation);
  }
  await recordTransaction(write, 'stockOperations', {stockOperations: [operation]});
}

async function assertOperationInStock({rows, stock}: Repositories, operation: StockOperation): Promise<void> {
  // The lines of an entry or adjustment share one sign, so goods leave one warehouse at most.
  const outgoingMoves = listOperationMoves(operation).filter(move => isNegative(move.qty));
  if (outgoingMoves.length === 0) {
    return;
  }
  const productIds = outgoingMoves.map(move => move.productId);
  const products = await rows.findByIds('products', productIds);
  const labels = new Map(products.map(({id, sku, name, unit}) => [id, {sku, description: name, unit}]));
  const quantities = await stock.getQuantities(outgoingMoves[0].warehouseId, productIds);
  const shortItems = listShortItems(outgoingMoves, labels, quantities);
  if (shortItems.length > 0) {
    throw new InsufficientStockError(shortItems);
  }
}
