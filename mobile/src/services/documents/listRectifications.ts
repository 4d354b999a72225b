import {isRectifyingInvoice, type SalesDocument} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';

/** Leaves out cancelled rectifications. */
export async function listRectifications(
  {documents, documentLists}: Repositories,
  invoiceId: string,
): Promise<SalesDocument[]> {
  const summaries = await documentLists.listDerivedDocuments(invoiceId);
  const ids = summaries.filter(row => isRectifyingInvoice(row) && row.status !== 'cancelled').map(row => row.id);
  return (await documents.getByIds(ids)).map(({document}) => document);
}
