import {fetchDocumentRows} from '../../api/documentsApi.ts';
import type {Repositories} from '../../database/repositories/index.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {applyPage} from '../sync/applyPage.ts';

/** Copies a document that the device lacks from the server. From then on it opens offline and pulls keep it current. */
export async function downloadMissingDocument(
  {api, database, userId}: ServiceContext,
  documentId: string,
): Promise<void> {
  if (await hasDocument(database.repositories, documentId)) {
    return;
  }
  const rowSets = await fetchDocumentRows(api, documentId);
  await database.runTransaction(async repositories => {
    // A pull may have stored a newer state during the request.
    if (!(await hasDocument(repositories, documentId))) {
      await applyPage(repositories, {rowSets, completeVersion: null}, userId);
    }
  });
}

async function hasDocument({rows}: Repositories, documentId: string): Promise<boolean> {
  return (await rows.findStoredIds('documents', [documentId])).has(documentId);
}
