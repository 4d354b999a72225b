import {negateQuantity} from '../decimal.ts';
import {hasNegativeLines} from '../documents/kinds.ts';
import type {DocumentLine, SalesDocument} from '../schemas/document.ts';
import type {StockMove, StockOperation} from '../schemas/stock.ts';

export function listDocumentMoves(document: SalesDocument): StockMove[] {
  const {id: docId, warehouseId, confirmedAt: at} = document;
  if (warehouseId === null || document.type === 'order') {
    return [];
  }
  const reason = hasNegativeLines(document) ? 'return' : 'sale';
  return listMovedLines(document).flatMap(({productId, tracksStock, qty}) =>
    productId !== null && tracksStock
      ? [{warehouseId, productId, qty: negateQuantity(qty), reason, docId, operationId: null, at}]
      : [],
  );
}

/** Goods move once per conversion chain: a line taken from anything but an order has already left. */
function listMovedLines(document: SalesDocument): DocumentLine[] {
  if (hasNegativeLines(document)) {
    return document.returnCondition === 'saleable' ? document.lines : [];
  }
  const orderIds = document.sources.filter(source => source.type === 'order').map(source => source.id);
  return document.lines.filter(line => line.source === null || orderIds.includes(line.source.documentId));
}

export function listOperationMoves(operation: StockOperation): StockMove[] {
  const {id: operationId, kind: reason, warehouseId, counterpartWarehouseId, at} = operation;
  const moves = operation.lines.map(({productId, qty}) => ({
    warehouseId,
    productId,
    qty,
    reason,
    docId: null,
    operationId,
    at,
  }));
  if (counterpartWarehouseId === null) {
    return moves;
  }
  return [
    ...moves,
    ...moves.map(move => ({...move, warehouseId: counterpartWarehouseId, qty: negateQuantity(move.qty)})),
  ];
}
