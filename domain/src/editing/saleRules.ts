import {isPositive, subtractAmounts, sumAmounts} from '../decimal.ts';
import {calculateDocumentTotals} from '../documents/totals.ts';
import {listDocumentMoves} from '../ledger/stockMoves.ts';
import type {Customer} from '../schemas/customer.ts';
import type {DocumentContent, DocumentWithState, DraftLine, SalesDocument} from '../schemas/document.ts';
import {InsufficientStockError, listShortItems} from '../stock/shortage.ts';
import {isAlreadyDelivered} from './sourceLines.ts';

/** Throws InsufficientStockError `shortSale` with every product of which `document` takes more than `stockQuantities` holds. */
export function assertSaleInStock(document: SalesDocument, stockQuantities: ReadonlyMap<string, string>): void {
  const linesByProduct = new Map(document.lines.map(line => [line.productId, line]));
  const shortItems = listShortItems(listDocumentMoves(document), linesByProduct, stockQuantities);
  if (shortItems.length > 0) {
    throw new InsufficientStockError(shortItems, 'shortSale');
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
