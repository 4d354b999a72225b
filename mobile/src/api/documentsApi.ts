import {
  archivedDocumentSchema,
  archivePageSchema,
  type DocumentFilter,
  type DocumentSummary,
  type RowSet,
} from '@trajin/domain';
import * as v from 'valibot';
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

/** Throws DomainError `invoicingLocked` if another installation holds the lock. */
export async function acquireInvoicingLock(api: ApiClient): Promise<void> {
  await api.request(v.literal(''), {method: 'PUT', url: '/invoicing-lock'});
}

export async function releaseInvoicingLock(api: ApiClient): Promise<void> {
  await api.request(v.literal(''), {method: 'DELETE', url: '/invoicing-lock'});
}
