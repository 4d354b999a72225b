import {DomainError, getCancellationId} from '@trajin/domain';
import type {CompanyScope} from '../database/companyScope.ts';
import {SerializedJson} from '../http/route.ts';
import {selectWireRows, serializeRowSets} from '../sync/pull/wireRows.ts';

/** Throws DomainError `notFound` unless the company has the document. */
export async function getDocumentRows(scope: CompanyScope, id: string): Promise<SerializedJson> {
  const documents = await selectWireRows(scope, {documents: 'id = $id'}, {id});
  if (documents.length === 0) {
    throw new DomainError('notFound', `documents has no row with id ${id}`);
  }
  const states = await selectWireRows(scope, {documentStates: 'id = $id'}, {id});
  const records = await selectWireRows(scope, {invoiceRecords: 'invoice_id = $id'}, {id});
  const cancellations = await selectWireRows(scope, {cancellations: 'id = $id'}, {id: getCancellationId(id)});
  return new SerializedJson(`{"rowSets":${serializeRowSets([...documents, ...states, ...records, ...cancellations])}}`);
}
