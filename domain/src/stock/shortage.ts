import {groupByKey} from '../collections.ts';
import {compareDecimals, isNegative, negateQuantity, sumQuantities} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import type {DraftLine} from '../schemas/document.ts';
import type {StockMove} from '../schemas/stock.ts';

type ProductLabel = Pick<DraftLine, 'sku' | 'description' | 'unit'>;

interface ShortItem extends ProductLabel {
  productId: string;
  requiredQty: string;
  availableQty: string;
}

export class InsufficientStockError extends DomainError<{items: ShortItem[]}> {
  constructor(items: ShortItem[], code: string = 'insufficientStock') {
    const shortages = items.map(
      item => `qty of ${item.sku} must be at most ${item.availableQty}, got ${item.requiredQty}`,
    );
    super(code, shortages.join('; '), {items});
  }
}

/** Lists every product of which the outgoing `moves` take more than their warehouse holds. Both maps are by product ID. */
export function listShortItems(
  moves: readonly StockMove[],
  labels: ReadonlyMap<string | null, ProductLabel>,
  stockQuantities: ReadonlyMap<string, string>,
): ShortItem[] {
  const outgoingMoves = moves.filter(move => isNegative(move.qty));
  return [...groupByKey(outgoingMoves, move => move.productId)]
    .map(([productId, productMoves]): ShortItem => {
      const {sku, description, unit} = labels.get(productId)!;
      const requiredQty = negateQuantity(sumQuantities(productMoves.map(move => move.qty)));
      return {productId, sku, description, unit, requiredQty, availableQty: stockQuantities.get(productId) ?? '0'};
    })
    .filter(item => compareDecimals(item.requiredQty, item.availableQty) > 0);
}
