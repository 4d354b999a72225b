import {calculateDocumentTotals, getDisplayName, indexById, listDistinct, type DocumentContent} from '@trajin/domain';
import type {ServiceContext} from '../serviceContext.ts';

export interface UnsavedDocument {
  content: DocumentContent;
  customerName: string | null;
  grossTotal: string;
}

/** Returns the documents that the user was editing when the app stopped. */
export async function listUnsavedDocuments(context: ServiceContext): Promise<UnsavedDocument[]> {
  const {unsavedDocuments, rows} = context.database.repositories;
  const contents = await unsavedDocuments.listContents(context.userId);
  const customers = indexById(
    await rows.findByIds('customers', listDistinct(contents.map(content => content.customerId))),
  );
  return contents.map(content => {
    const customer = content.customerId === null ? undefined : customers.get(content.customerId);
    return {
      content,
      customerName: customer ? getDisplayName(customer) : null,
      grossTotal: calculateDocumentTotals(content.lines).grossTotal,
    };
  });
}

/** Leaves a saved draft with the same ID as it is. */
export async function discardUnsavedDocument(context: ServiceContext, documentId: string): Promise<void> {
  await context.database.repositories.unsavedDocuments.deleteContent(documentId);
  await context.notifyLocalWrite();
}
