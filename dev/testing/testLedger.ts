import {
  isRectifyingInvoice,
  listAffectedDocumentIds,
  listSourceIds,
  postTransaction,
  sumAmounts,
  sumQuantities,
  getCancellationId,
  type BusinessTransaction,
  type CreditEffect,
  type DocumentContent,
  type DocumentWithState,
  type IssueContext,
  type SalesDocument,
  type StockMove,
} from '@trajin/domain';
import {buildDocument, TEST_IDS} from './builders.ts';

/** Accumulates the results of postTransaction in memory, as either database does. */
export class TestLedger {
  private readonly entries = new Map<string, DocumentWithState>();
  private readonly stockMoves: StockMove[] = [];
  private readonly creditEffects: CreditEffect[] = [];

  postTransaction(transaction: BusinessTransaction): void {
    const cancelledDocument =
      transaction.cancellation && this.getEntry({id: transaction.cancellation.documentId}).document;
    const referencedDocuments = listAffectedDocumentIds(transaction, cancelledDocument).map(id => this.getEntry({id}));
    const posting = postTransaction(transaction, referencedDocuments);
    posting.updatedDocuments.forEach(entry => this.entries.set(entry.document.id, entry));
    this.stockMoves.push(...posting.stockMoves);
    this.creditEffects.push(...posting.creditEffects);
  }

  /** Issues `content` against the current state of its sources, and posts it. */
  confirmDocument(content: DocumentContent, context: Partial<IssueContext> = {}): SalesDocument {
    const sources = listSourceIds(content).map(id => this.getEntry({id}));
    const earlierRectifications = [...this.entries.values()]
      .filter(({document, state}) => isRectifyingInvoice(document) && state.status !== 'cancelled')
      .map(entry => entry.document)
      .filter(({sourceDocId}) => sourceDocId === content.sourceDocId);
    const document = buildDocument(content, {
      sources,
      earlierRectifications,
      sequence: this.entries.size + 1,
      ...context,
    });
    this.postTransaction({document});
    return document;
  }

  cancelDocument({id, confirmedAt, date}: SalesDocument): void {
    this.postTransaction({
      cancellation: {
        id: getCancellationId(id),
        documentId: id,
        userId: TEST_IDS.user,
        at: confirmedAt,
        date,
        note: null,
      },
    });
  }

  getEntry({id}: {id: string}): DocumentWithState {
    return this.entries.get(id)!;
  }

  getStock(warehouseId: string = TEST_IDS.van): string {
    return sumQuantities(this.stockMoves.filter(move => move.warehouseId === warehouseId).map(move => move.qty));
  }

  getCredit(): string {
    return sumAmounts(this.creditEffects.map(effect => effect.amount));
  }

  getSalesTotal(): string {
    return sumAmounts([...this.entries.values()].map(entry => entry.state.salesTotal));
  }
}
