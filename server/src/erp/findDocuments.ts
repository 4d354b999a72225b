import {indexById, type DocumentWithState} from '@trajin/domain';
import type {CompanyScope} from '../database/companyScope.ts';
import {findRows} from '../database/syncedRows.ts';

export async function findDocuments(
  scope: CompanyScope,
  documentIds: string[],
): Promise<Map<string, DocumentWithState>> {
  const documents = await findRows(scope, 'documents', {id: documentIds});
  const states = indexById(await findRows(scope, 'documentStates', {id: documentIds}));
  return new Map(documents.map(document => [document.id, {document, state: states.get(document.id)!}]));
}
