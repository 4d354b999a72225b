import {
  canUseAsSource,
  createInvoiceRecord,
  deriveId,
  DomainError,
  getSeries,
  getSeriesYear,
  invoicesMonthlyDeliveries,
  isRectifyingInvoice,
  issueDocument,
  listSourceIds,
  requiresSyncBeforeUse,
  type Customer,
  type DocumentContent,
  type DocumentWithState,
  type InvoiceRecord,
  type SalesDocument,
  type User,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import {assertSaleAllowed} from '../editor/assertSaleAllowed.ts';
import {assertNotConfirmed} from '../editor/drafts.ts';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite, type WriteContext} from '../runWrite.ts';
import {saveMasterRows} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {getChainContext} from '../verifactu/chainContext.ts';
import {listRectifications} from './listRectifications.ts';
import {runRequiredSync} from './syncBeforeUse.ts';

/** Syncs first if another user could be using the same source. Offline, that throws DomainError `syncRequired`. */
export async function confirmDocument(context: ServiceContext, content: DocumentContent): Promise<SalesDocument> {
  if (content.sourceDocId !== null && (await isSyncRequired(context, content))) {
    await runRequiredSync(context, content.sourceDocId);
  }
  return runWrite(context, write => storeConfirmedDocument(write, content));
}

async function isSyncRequired(context: ServiceContext, content: DocumentContent): Promise<boolean> {
  const {repositories} = context.database;
  const user = await repositories.rows.getById('users', context.userId);
  const {customer, sources} = await loadReferences(repositories, user, content);
  return (
    invoicesMonthlyDeliveries(content, customer, sources) ||
    sources.some(source => requiresSyncBeforeUse(user, source.document))
  );
}

/** Returns the customer and the sources of `content`. Throws if `user` may not use one of the sources. */
async function loadReferences(
  repositories: Repositories,
  user: User,
  content: DocumentContent,
): Promise<{customer: Customer | null; sources: DocumentWithState[]}> {
  const customer =
    content.customerId === null ? null : await repositories.rows.getById('customers', content.customerId);
  const sources = await repositories.documents.getByIds(listSourceIds(content));
  if (!sources.every(source => canUseAsSource(user, source.document))) {
    throw new DomainError(
      'forbidden',
      `user ${user.id} is neither an admin nor the author of source ${content.sourceDocId}`,
    );
  }
  if (user.role !== 'admin' && invoicesMonthlyDeliveries(content, customer, sources)) {
    throw new DomainError(
      'invoicedMonthly',
      `role ${user.role} cannot invoice delivery notes with invoicingMode monthly`,
    );
  }
  return {customer, sources};
}

/** Writes the number, the document, its stock moves, its record and one SyncItem in the transaction of `write`. */
export async function storeConfirmedDocument(write: WriteContext, content: DocumentContent): Promise<SalesDocument> {
  const {repositories, company, installation, user, now} = write;
  const draft = await repositories.rows.findById('drafts', content.id);
  const isForeignDraft = draft !== null && draft.installationId !== installation.id;
  // The draft's own installation may confirm it too, while offline, and two documents cannot share an ID.
  const id = isForeignDraft ? deriveId('draft', content.id, installation.id) : content.id;
  await assertNotConfirmed(write, [content.id, id]);
  const {customer, sources} = await loadReferences(repositories, user, content);
  const earlierRectifications =
    content.sourceDocId !== null && isRectifyingInvoice(content)
      ? await listRectifications(repositories, content.sourceDocId)
      : [];

  const counterId = `series:${getSeries(installation.subSeries, content)}:${getSeriesYear(write.today)}`;
  const sequence = await repositories.localState.incrementCounter(counterId);
  const document = issueDocument(
    {...content, id},
    {
      company,
      customer,
      sources,
      earlierRectifications,
      installation,
      userId: user.id,
      warehouseId: write.salesWarehouseId,
      sequence,
      now,
    },
  );
  await assertSaleAllowed(write, {document, customer, sources});
  const record = await createNextRecord(write, document);
  await recordTransaction(write, 'documents', {document, record});

  if (isForeignDraft && !draft.deleted) {
    await saveMasterRows(write, 'drafts', [{...draft, deleted: true}]);
  } else if (draft) {
    // The server deletes the draft that has the ID of a document it receives.
    await repositories.rows.markDeleted('drafts', [draft.id]);
  }
  await repositories.unsavedDocuments.deleteContent(content.id);
  return document;
}

/** Returns the next record of this installation's chain, or null if `document` is outside VERI*FACTU. */
async function createNextRecord(write: WriteContext, document: SalesDocument): Promise<InvoiceRecord | null> {
  if (document.type !== 'invoice' || !document.issuer.verifactu) {
    return null;
  }
  return createInvoiceRecord(document, await getChainContext(write, document.issuer.taxId));
}
