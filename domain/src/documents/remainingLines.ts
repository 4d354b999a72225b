import {isPositive, subtractQuantities} from '../decimal.ts';
import {createId} from '../ids.ts';
import type {DocumentState, DocumentWithState, DraftLine, SalesDocument} from '../schemas/document.ts';

/** Returns the lines of `document` with the quantity that later documents have not consumed. */
export function listRemainingLines(
  document: SalesDocument,
  {consumedQuantities}: Pick<DocumentState, 'consumedQuantities'>,
): DraftLine[] {
  return document.lines
    .map(({lineNet: _lineNet, ...line}) => ({
      ...line,
      qty: subtractQuantities(line.qty, consumedQuantities[line.id] ?? '0'),
    }))
    .filter(line => isPositive(line.qty));
}

/** Returns the remaining lines as new lines that point back at them. */
export function deriveRemainingLines({document, state}: DocumentWithState): DraftLine[] {
  return listRemainingLines(document, state).map(line => ({
    ...line,
    id: createId(),
    source: {documentId: document.id, lineId: line.id},
  }));
}

/** True if a later document has taken any quantity. For an invoice that is not replaced, that means a rectification. */
export function hasConsumedLines({consumedQuantities}: Pick<DocumentState, 'consumedQuantities'>): boolean {
  return Object.values(consumedQuantities).some(isPositive);
}
