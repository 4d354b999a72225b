import {
  archivedDocumentSchema,
  archivePageSchema,
  type DocumentFilter,
  type DocumentSummary,
  type RowSet,
} from '@trajin/domain';
import type {ApiClient} from './client.ts';

export async function searchArchive(
  api: ApiClient,
  filter: DocumentFilter,
  offset: number,
): Promise<DocumentSummary[]> {
  const {documents} = await api.request(archivePageSchema, {
    method: 'GET',
    url: '/documents',
    params: {...filter, offset},
  });
  return documents;
}

export async function fetchDocumentRows(api: ApiClient, documentId: string): Promise<RowSet[]> {
  const {rowSets} = await api.request(archivedDocumentSchema, {method: 'GET', url: `/documents/${documentId}`});
  return rowSets;
}
