import {DomainError, indexById, listRemainingLines, type DocumentState, type DocumentWithState} from '@trajin/domain';
import {insertRows} from '../bulkInsert.ts';
import {bindSqlList, convertToThousandths} from '../sqlFragments.ts';
import type {Tables} from '../tables.ts';
import {Repository} from './repository.ts';

export interface StoredDocument extends DocumentWithState {
  /** `state` without the pending effects; null if there are none. */
  serverState: DocumentState | null;
}

/** Confirmed documents together with their current state. */
export class DocumentRepository extends Repository {
  /** Keeps the order of `documentIds` and skips the documents that the device does not hold. */
  async findByIds(documentIds: readonly string[]): Promise<StoredDocument[]> {
    if (documentIds.length === 0) {
      return [];
    }
    const documents = indexById(
      await this.executor.selectFrom('documents').selectAll().where('id', 'in', bindSqlList(documentIds)).execute(),
    );
    const states = indexById(
      await this.executor
        .selectFrom('documentStates')
        .selectAll()
        .where('id', 'in', bindSqlList(documentIds))
        .execute(),
    );
    return documentIds
      .filter(id => documents.has(id))
      .map(id => buildStoredDocument(documents.get(id)!, states.get(id)!));
  }

  /** Throws DomainError `notFound` unless the device holds every document. */
  async getByIds(documentIds: readonly string[]): Promise<StoredDocument[]> {
    const documents = await this.findByIds(documentIds);
    if (documents.length < documentIds.length) {
      throw new DomainError('notFound', `documents lacks a row for one of the ids ${documentIds.join()}`);
    }
    return documents;
  }

  async getById(documentId: string): Promise<StoredDocument> {
    const [document] = await this.getByIds([documentId]);
    return document;
  }

  /** Stores each state, and the reservations that follow from it. */
  async saveStates(documents: readonly StoredDocument[]): Promise<void> {
    await insertRows(
      this.executor,
      'documentStates',
      documents.map(({state, serverState}) => ({...state, serverState})),
      'all',
    );
    const orders = documents.filter(({document}) => document.type === 'order');
    await this.deleteReservations(orders.map(({document}) => document.id));
    const reservations = orders
      .filter(({state}) => state.isOpen)
      .flatMap(({document, state}) =>
        listRemainingLines(document, state)
          .filter(line => line.productId !== null && line.tracksStock)
          .map(line => ({
            documentId: document.id,
            productId: line.productId,
            qtyThousandths: convertToThousandths(line.qty),
          })),
      );
    await insertRows(this.executor, 'reservations', reservations);
  }

  /** Declares that the state columns of these documents hold the server's values, which a pull has just written. */
  async clearServerStates(documentIds: readonly string[]): Promise<void> {
    await this.executor
      .updateTable('documentStates')
      .set({serverState: null})
      .where('id', 'in', bindSqlList(documentIds))
      .execute();
  }

  async deleteReservations(orderIds: readonly string[]): Promise<void> {
    if (orderIds.length > 0) {
      await this.executor.deleteFrom('reservations').where('documentId', 'in', bindSqlList(orderIds)).execute();
    }
  }
}

function buildStoredDocument(
  {version: _documentVersion, ...document}: Tables['documents'],
  {version: _stateVersion, serverState, ...state}: Tables['documentStates'],
): StoredDocument {
  return {document, state, serverState};
}
