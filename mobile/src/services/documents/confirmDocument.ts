import {
  createInvoiceRecord,
  DomainError,
  getSeries,
  getSeriesYear,
  issueDocument,
  listSourceIds,
  type DocumentContent,
  type InvoiceRecord,
  type RecordOptions,
  type SalesDocument,
  canUseAsSource,
} from '@trajin/domain';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite, type WriteContext} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';

export function confirmDocument(context: ServiceContext, content: DocumentContent): Promise<SalesDocument> {
  return runWrite(context, write => storeConfirmedDocument(write, content));
}

/** Writes the number, the document, its stock moves, its record and one SyncItem in the transaction of `write`. */
export async function storeConfirmedDocument(write: WriteContext, content: DocumentContent): Promise<SalesDocument> {
  const {repositories, company, installation, user, now} = write;
  if (await repositories.rows.findById('documents', content.id)) {
    throw new DomainError('alreadyConfirmed', `document ${content.id} is already confirmed`);
  }
  const customer =
    content.customerId === null ? null : await repositories.rows.getById('customers', content.customerId);
  const sources = await repositories.documents.getByIds(listSourceIds(content));
  if (!sources.every(source => canUseAsSource(user, source.document))) {
    throw new DomainError(
      'forbidden',
      `user ${user.id} is neither an admin nor the author of source ${content.sourceDocId}`,
    );
  }

  const counterId = `series:${getSeries(installation.subSeries, content)}:${getSeriesYear(write.today)}`;
  const sequence = await repositories.localState.incrementCounter(counterId);
  const document = issueDocument(content, {
    company,
    customer,
    sources,
    installation,
    userId: user.id,
    warehouseId: write.salesWarehouseId,
    sequence,
    now,
  });
  const record = await createNextRecord(write, document);

  await recordTransaction(write, 'documents', {document, record});
  await repositories.rows.markDeleted('drafts', [content.id]);
  return document;
}

/** Returns the next record of this installation's chain, or null if `document` is outside VERI*FACTU. */
export async function createNextRecord(
  write: WriteContext,
  document: SalesDocument,
  options?: RecordOptions,
): Promise<InvoiceRecord | null> {
  if (document.type !== 'invoice' || !document.issuer.verifactu) {
    return null;
  }
  const {repositories, installation, company, now, appVersion} = write;
  const previousRecord = await repositories.records.findChainHead(installation.id, document.issuer.taxId);
  return createInvoiceRecord(
    document,
    {installationId: installation.id, previousRecord, now, timeZone: company.timeZone, appVersion},
    options,
  );
}
