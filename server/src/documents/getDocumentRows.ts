import {DomainError, getCancellationId} from '@trajin/domain';
import type {CompanyScope} from '../database/companyScope.ts';
import {SerializedJson} from '../http/route.ts';
import {selectWireRows, serializeRowSets} from '../sync/pull/wireRows.ts';

/** Throws DomainError `notFound` unless the company has the document. */
export async function getDocumentRows(scope: CompanyScope, id: string): Promise<SerializedJson> {
  const rows = await selectWireRows(
    scope,
    [
      {table: 'documents', clauses: 'id = $id'},
      {table: 'documentStates', clauses: 'id = $id'},
      {table: 'invoiceRecords', clauses: 'invoice_id = $id'},
      {table: 'cancellations', clauses: 'id = $cancellationId'},
    ],
    {id, cancellationId: getCancellationId(id)},
  );
  if (rows.length === 0) {
    throw new DomainError('notFound', `documents has no row with id ${id}`);
  }
  return new SerializedJson(`{"rowSets":${serializeRowSets(rows)}}`);
}
