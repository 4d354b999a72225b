import {groupByKey} from '../collections.ts';
import {
  compareDecimals,
  isNegative,
  isPositive,
  negateQuantity,
  subtractAmounts,
  sumAmounts,
  sumQuantities,
} from '../decimal.ts';
import {calculateDocumentTotals} from '../documents/totals.ts';
import {DomainError} from '../errors.ts';
import {listDocumentMoves} from '../ledger/stockMoves.ts';
import type {Customer} from '../schemas/customer.ts';
import type {DocumentContent, DocumentWithState, DraftLine, SalesDocument} from '../schemas/document.ts';
import {isAlreadyDelivered} from './sourceLines.ts';

export interface ShortSaleItem extends Pick<DraftLine, 'sku' | 'description' | 'unit'> {
  productId: string;
  requiredQty: string;
  availableQty: string;
}

export class ShortSaleError extends DomainError<{items: ShortSaleItem[]}> {
  constructor(items: ShortSaleItem[]) {
    const shortages = items.map(
      item => `qty of ${item.sku} must be at most ${item.availableQty}, got ${item.requiredQty}`,
    );
    super('shortSale', shortages.join('; '), {items});
  }
}

/** Throws ShortSaleError with every product of which `document` takes more than `stockQuantities` holds. */
export function assertSaleInStock(document: SalesDocument, stockQuantities: ReadonlyMap<string, string>): void {
  const linesByProduct = new Map(document.lines.map(line => [line.productId, line]));
  const outgoingMoves = listDocumentMoves(document).filter(move => isNegative(move.qty));
  const shortItems = [...groupByKey(outgoingMoves, move => move.productId)]
    .map(([productId, moves]): ShortSaleItem => {
      const {sku, description, unit} = linesByProduct.get(productId)!;
      const requiredQty = negateQuantity(sumQuantities(moves.map(move => move.qty)));
      return {productId, sku, description, unit, requiredQty, availableQty: stockQuantities.get(productId) ?? '0'};
    })
    .filter(item => compareDecimals(item.requiredQty, item.availableQty) > 0);
  if (shortItems.length > 0) {
    throw new ShortSaleError(shortItems);
  }
}

export interface CreditPosition {
  creditLimit: string | null;
  /** Open invoices minus customer credit. */
  balance: string;
  uninvoicedTotal: string;
}

/** Returns the amount by which the sale leaves the customer over the limit. Null if it fits or adds no debt. */
export function getCreditExcess(
  {creditLimit, balance, uninvoicedTotal}: CreditPosition,
  sale: {lines: readonly DraftLine[]; grossTotal: string},
  sources: readonly DocumentWithState[],
): string | null {
  if (creditLimit === null) {
    return null;
  }
  const countedLines = sale.lines.filter(line => isAlreadyDelivered(line, sources));
  const addedDebt = subtractAmounts(sale.grossTotal, calculateDocumentTotals(countedLines).grossTotal);
  const excess = subtractAmounts(sumAmounts([balance, uninvoicedTotal, addedDebt]), creditLimit);
  return isPositive(addedDebt) && isPositive(excess) ? excess : null;
}

/** True for an invoice of a monthly customer's delivery notes, which only an admin who is online can issue. */
export function invoicesMonthlyDeliveries(
  content: Pick<DocumentContent, 'type'>,
  customer: Pick<Customer, 'invoicingMode'> | null,
  sources: readonly DocumentWithState[],
): boolean {
  return (
    content.type === 'invoice' &&
    customer?.invoicingMode === 'monthly' &&
    sources.some(({document}) => document.type === 'deliveryNote')
  );
}
