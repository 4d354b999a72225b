import {DomainError} from '../errors.ts';
import type {DocumentContent, DocumentType, DocumentWithState} from '../schemas/document.ts';
import {createEmptyContent} from './content.ts';
import {deriveRemainingLines, hasConsumedLines} from './remainingLines.ts';

const CONVERSION_TARGETS: Record<DocumentType, DocumentType[]> = {
  order: ['deliveryNote', 'invoice'],
  deliveryNote: ['invoice'],
  invoice: [],
  returnNote: [],
};

export function listConversionTargets({document, state}: DocumentWithState): DocumentType[] {
  return state.status === 'confirmed' ? CONVERSION_TARGETS[document.type] : [];
}

/** Returns a `targetType` document with what is left of `sources`, at the prices that they were confirmed with. */
export function convertDocuments(sources: readonly DocumentWithState[], targetType: DocumentType): DocumentContent {
  const invalidSource = sources.find(source => !listConversionTargets(source).includes(targetType));
  if (invalidSource) {
    throw createUnavailableSourceError(invalidSource, targetType);
  }
  const [{document: firstSource}] = sources;
  return {
    ...createEmptyContent(targetType, firstSource.customerId),
    sourceDocId: firstSource.id,
    notes: sources.length === 1 ? firstSource.notes : null,
    lines: sources.flatMap(deriveRemainingLines),
  };
}

export function canReplaceInvoice({document, state}: DocumentWithState): boolean {
  return document.invoiceType === 'F2' && state.status === 'confirmed' && !hasConsumedLines(state);
}

/** Returns the full invoice (F3) for `customerId` that replaces a simplified invoice. */
export function replaceSimplifiedInvoice(source: DocumentWithState, customerId: string | null): DocumentContent {
  if (!canReplaceInvoice(source)) {
    throw createUnavailableSourceError(source, 'F3');
  }
  return {
    ...createEmptyContent('invoice', customerId),
    invoiceType: 'F3',
    sourceDocId: source.document.id,
    lines: deriveRemainingLines(source),
  };
}

export function createUnavailableSourceError({document, state}: DocumentWithState, target: string): DomainError {
  return new DomainError(
    'sourceUnavailable',
    `${document.type} ${document.number} with status ${state.status} cannot be the source of ${target}`,
    {number: document.number},
  );
}
