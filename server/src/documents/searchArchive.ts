import {
  addDays,
  ARCHIVE_PAGE_SIZE,
  getLocalDate,
  HISTORY_DAYS,
  splitIntoWords,
  type ArchiveQuery,
  type DocumentSummary,
} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../database/companyScope.ts';

/** Returns a page of the documents that are too old for a first pull at `now`, newest first. */
export function searchArchive(scope: CompanyScope, query: ArchiveQuery, now: Date): Promise<DocumentSummary[]> {
  const {searchText = '', type, status, customerId, startDate, endDate, offset} = query;
  const words = splitIntoWords(searchText);
  const prefixQuery = words.map(word => `${word}:*`).join(' & ');
  const conditions = [
    'documents.date < $historyStartDate',
    prefixQuery &&
      `get_document_terms(number, sequence, coalesce(recipient, '{}'), lines)
         @@ to_tsquery('simple', remove_accents($prefixQuery))`,
    type && 'documents.type = $type',
    status && (status === 'open' ? 'is_open' : 'status = $status'),
    customerId && 'documents.customer_id = $customerId',
    startDate && 'documents.date >= $startDate',
    endDate && 'documents.date <= $endDate',
  ];
  const historyStartDate = addDays(getLocalDate(now, 'UTC'), -HISTORY_DAYS);
  return selectRows<DocumentSummary>(
    scope,
    `SELECT id, documents.type, invoice_type AS "invoiceType", number, documents.date, due_date AS "dueDate",
       coalesce(recipient ->> 'tradeName', recipient ->> 'name') AS "customerName", gross_total AS "grossTotal",
       status, is_open AS "isOpen", consumed_quantities AS "consumedQuantities"
     FROM documents JOIN document_states USING (company_id, id)
     WHERE company_id = $companyId AND ${conditions.filter(Boolean).join(' AND ')}
     ORDER BY documents.date DESC, id DESC LIMIT ${ARCHIVE_PAGE_SIZE} OFFSET $offset`,
    {historyStartDate, prefixQuery, type, status, customerId, startDate, endDate, offset},
  );
}
