import {groupByKey} from '../collections.ts';
import {LIMITS} from '../limits.ts';
import type {DocumentContent, DocumentWithState} from '../schemas/document.ts';
import {convertDocuments} from './conversion.ts';
import {listRemainingLines} from './remainingLines.ts';

/** Returns one invoice per customer and calendar month, or more where the lines exceed the limit of a document. */
export function createGroupedInvoices(deliveryNotes: readonly DocumentWithState[]): DocumentContent[] {
  const groups = groupByKey(deliveryNotes, ({document}) => `${document.customerId}:${document.date.slice(0, 7)}`);
  return [...groups.values()].flatMap(splitAtLineLimit).map(sources => convertDocuments(sources, 'invoice'));
}

/** Never splits a delivery note. */
function splitAtLineLimit(deliveryNotes: readonly DocumentWithState[]): DocumentWithState[][] {
  const chunks: DocumentWithState[][] = [[]];
  let chunkLineCount = 0;
  for (const deliveryNote of deliveryNotes) {
    const lineCount = listRemainingLines(deliveryNote.document, deliveryNote.state).length;
    if (chunkLineCount + lineCount > LIMITS.linesPerDocument) {
      chunks.push([]);
      chunkLineCount = 0;
    }
    chunks[chunks.length - 1].push(deliveryNote);
    chunkLineCount += lineCount;
  }
  return chunks;
}
