import {subtractQuantities} from '../decimal.ts';
import type {DocumentLine, DocumentWithState, DraftLine} from '../schemas/document.ts';

function findSource(line: DraftLine, sources: readonly DocumentWithState[]): DocumentWithState | undefined {
  return sources.find(({document}) => document.id === line.source?.documentId);
}

export function findSourceLine(line: DraftLine, sources: readonly DocumentWithState[]): DocumentLine | undefined {
  return findSource(line, sources)?.document.lines.find(({id}) => id === line.source?.lineId);
}

/** True if the goods of `line` left with its source, so that stock and the customer's debt already count them. */
export function isAlreadyDelivered(line: DraftLine, sources: readonly DocumentWithState[]): boolean {
  const source = findSource(line, sources);
  return source !== undefined && source.document.type !== 'order';
}

/** Returns the most that `line` can take from its source, or null for no bound. An order bounds only its free goods. */
export function getMaximumQty(line: DraftLine, sources: readonly DocumentWithState[]): string | null {
  const source = findSource(line, sources);
  const sourceLine = findSourceLine(line, sources);
  if (!source || !sourceLine || (source.document.type === 'order' && sourceLine.priceSource !== 'freeGoods')) {
    return null;
  }
  return subtractQuantities(sourceLine.qty, source.state.consumedQuantities[sourceLine.id] ?? '0');
}
