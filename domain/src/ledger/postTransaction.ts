import {subtractAmounts} from '../decimal.ts';
import {DomainError} from '../errors.ts';
import type {DocumentWithState} from '../schemas/document.ts';
import type {BusinessTransaction} from '../sync/items.ts';
import {applyDocumentEffect, createInitialState, getExcessAllocation} from './documentState.ts';
import {
  createCreditEffects,
  getCancellationEffects,
  getDocumentEffects,
  getPaymentEffects,
  type Effects,
} from './effects.ts';
import {listOperationMoves} from './stockMoves.ts';

type DocumentsById = Map<string, DocumentWithState>;

export interface Posting extends Effects {
  /** The new document, if any, and `referencedDocuments`, each with its resulting state. */
  updatedDocuments: DocumentWithState[];
}

/**
 * Works out what `transaction` does to stock, document states and customer credit.
 * The device and the server both post with this function, which is why they agree to the cent.
 * An effect on a document outside `referencedDocuments` is left out: it is older than the device's history, and the
 * server's posting sends it.
 */
export function postTransaction(
  transaction: BusinessTransaction,
  referencedDocuments: readonly DocumentWithState[],
): Posting {
  const documents: DocumentsById = new Map(referencedDocuments.map(entry => [entry.document.id, entry]));
  if (transaction.document) {
    documents.set(transaction.document.id, {
      document: transaction.document,
      state: createInitialState(transaction.document),
    });
  }

  const effects = getDirectEffects(transaction, documents);
  const documentEffects = effects.documentEffects.filter(effect => documents.has(effect.documentId));
  for (const effect of documentEffects) {
    const previous = getDocument(documents, effect.documentId);
    const state = applyDocumentEffect(previous, effect);
    const addedExcess = subtractAmounts(getExcessAllocation(state), getExcessAllocation(previous.state));
    effects.creditEffects.push(...createCreditEffects(state.customerId, addedExcess));
    documents.set(effect.documentId, {document: previous.document, state});
  }
  return {...effects, documentEffects, updatedDocuments: [...documents.values()]};
}

function getDirectEffects(
  {document, payment, cancellation, stockOperations = []}: BusinessTransaction,
  documents: DocumentsById,
): Effects {
  if (document) {
    return getDocumentEffects(document);
  }
  if (payment) {
    return getPaymentEffects(payment);
  }
  if (cancellation) {
    return getCancellationEffects(cancellation, getDocument(documents, cancellation.documentId).document);
  }
  return {stockMoves: stockOperations.flatMap(listOperationMoves), documentEffects: [], creditEffects: []};
}

function getDocument(documents: DocumentsById, documentId: string): DocumentWithState {
  const entry = documents.get(documentId);
  if (!entry) {
    throw new DomainError('missingReference', `referencedDocuments has no document with id ${documentId}`);
  }
  return entry;
}
