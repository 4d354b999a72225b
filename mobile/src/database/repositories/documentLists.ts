import {calculateDocumentTotals, getLocalDate, type DocumentFilter, type DocumentSummary} from '@trajin/domain';
import {sql, type SelectQueryBuilder} from 'kysely';
import {matchSearchText, selectSearchMatches} from '../sqlFragments.ts';
import type {PageRequest, Tables} from '../tables.ts';
import {Repository} from './repository.ts';

const MAX_SORTED_MATCH_COUNT = 500;

export class DocumentListRepository extends Repository {
  /** Returns confirmed documents, newest first. */
  async listDocuments(filter: DocumentFilter, {offset, limit}: PageRequest): Promise<DocumentSummary[]> {
    const {searchText = '', type, status, customerId, startDate, endDate} = filter;
    if (status === 'draft') {
      return [];
    }
    const hasManyMatches = await this.hasManyMatches(searchText);
    // The index documentsByDate holds the rowids that a search returns, so scanning it reads no row that fails.
    let query = this.selectSummaries(hasManyMatches ? 'documents' : 'documentStates').where(
      matchSearchText('documents', searchText, hasManyMatches),
    );
    if (status) {
      // A literal lets SQLite use the partial index openDocumentStates.
      query = status === 'open' ? query.where(sql<boolean>`isOpen = 1`) : query.where('status', '=', status);
    }
    return query
      .$if(type !== undefined, builder => builder.where('documentStates.type', '=', type!))
      .$if(customerId !== undefined, builder => builder.where('documentStates.customerId', '=', customerId!))
      .$if(startDate !== undefined, builder => builder.where('documentStates.date', '>=', startDate!))
      .$if(endDate !== undefined, builder => builder.where('documentStates.date', '<=', endDate!))
      .offset(offset)
      .limit(limit)
      .execute();
  }

  /** Returns the documents that deliver, invoice, return, rectify or replace `sourceId`. */
  listDerivedDocuments(sourceId: string): Promise<DocumentSummary[]> {
    return this.selectSummaries()
      .innerJoin('documentLinks', 'documentLinks.documentId', 'documents.id')
      .where('documentLinks.sourceId', '=', sourceId)
      .execute();
  }

  /** Returns the drafts of `userId`, newest first, dated by their last change in `timeZone`. */
  async listDrafts(filter: DocumentFilter, userId: string, timeZone: string): Promise<DocumentSummary[]> {
    const {searchText = '', type, status = 'draft', customerId, startDate, endDate} = filter;
    if (status !== 'draft') {
      return [];
    }
    const drafts = await this.executor
      .selectFrom('drafts')
      .leftJoin('customers', join => join.on('customers.id', '=', sql<string>`drafts.content ->> 'customerId'`))
      .select(['drafts.id', 'drafts.updatedAt', 'content'])
      .select(({fn}) => fn.coalesce('customers.tradeName', 'customers.name').as('customerName'))
      .where('drafts.deleted', '=', false)
      .where('drafts.userId', '=', userId)
      .where(matchSearchText('customers', searchText))
      .$if(type !== undefined, builder => builder.where(sql`drafts.content ->> 'type'`, '=', type))
      .$if(customerId !== undefined, builder => builder.where('customers.id', '=', customerId!))
      .orderBy('drafts.updatedAt', 'desc')
      .execute();
    return drafts
      .map(({id, updatedAt, content, customerName}): DocumentSummary => ({
        id,
        type: content.type,
        invoiceType: content.invoiceType,
        number: null,
        date: getLocalDate(new Date(updatedAt), timeZone),
        dueDate: null,
        customerName,
        grossTotal: calculateDocumentTotals(content.lines).grossTotal,
        status: 'draft',
        isOpen: false,
        consumedQuantities: {},
      }))
      .filter(({date}) => (!startDate || date >= startDate) && (!endDate || date <= endDate));
  }

  private async hasManyMatches(searchText: string): Promise<boolean> {
    const matches = selectSearchMatches('documents', searchText);
    if (!matches) {
      return false;
    }
    const {rows} = await sql`${matches} LIMIT 1 OFFSET ${MAX_SORTED_MATCH_COUNT}`.execute(this.executor);
    return rows.length > 0;
  }

  private selectSummaries(
    sortedTable: 'documents' | 'documentStates' = 'documentStates',
  ): SelectQueryBuilder<Tables, 'documentStates' | 'documents', DocumentSummary> {
    return this.executor
      .selectFrom('documentStates')
      .innerJoin('documents', 'documents.id', 'documentStates.id')
      .select(['documents.id', 'documents.type', 'documents.date', 'invoiceType', 'number', 'dueDate', 'grossTotal'])
      .select(['status', 'isOpen', 'consumedQuantities'])
      .select(sql<string | null>`coalesce(recipient ->> 'tradeName', recipient ->> 'name')`.as('customerName'))
      .orderBy(`${sortedTable}.date`, 'desc')
      .orderBy(`${sortedTable}.confirmedAt`, 'desc');
  }
}
