import {
  canCancelDocument,
  canIssueCorrectedInvoice,
  canRectifyInvoice,
  canReplaceInvoice,
  canReturnGoods,
  canUseAsSource,
  getCancellationId,
  getCorrectedInvoiceId,
  isInvoiceCancellable,
  listConversionTargets,
  type Cancellation,
  type DocumentState,
  type DocumentSummary,
  type DocumentType,
  type DocumentWithState,
  type SalesDocument,
  type StoredInvoiceRecord,
  type User,
} from '@trajin/domain';
import type {ServiceContext} from '../serviceContext.ts';
import {downloadMissingDocument} from './downloadDocument.ts';
import {listRectifications} from './listRectifications.ts';

interface AllowedActions {
  conversionTargets: DocumentType[];
  canCollect: boolean;
  canRectify: boolean;
  canReturn: boolean;
  canReplace: boolean;
  canIssueCorrection: boolean;
  canCancel: boolean;
}

export interface DocumentDetail extends DocumentWithState {
  /** The state that holds the document's debt: its own or, for a replacement (F3), its simplified invoice's. */
  debtState: DocumentState;
  records: StoredInvoiceRecord[];
  cancellation: Cancellation | null;
  derivedDocuments: DocumentSummary[];
  rectifications: SalesDocument[];
  authorName: string | null;
  awaitsMonthlyInvoice: boolean;
  actions: AllowedActions;
}

export async function getDocumentDetail(context: ServiceContext, documentId: string): Promise<DocumentDetail> {
  await downloadMissingDocument(context, documentId);
  const {documents, documentLists, records, rows} = context.database.repositories;
  const {document, state} = await documents.getById(documentId);
  const customer = await rows.findById('customers', document.customerId);
  const author = await rows.findById('users', document.userId);
  const [replacedInvoice] = await documents.findByIds(document.invoiceType === 'F3' ? [document.sourceDocId!] : []);
  const awaitsMonthlyInvoice =
    document.type === 'deliveryNote' && state.isOpen && customer?.invoicingMode === 'monthly';
  return {
    document,
    state,
    debtState: replacedInvoice?.state ?? state,
    records: await records.listByInvoice(documentId),
    cancellation: await rows.findById('cancellations', getCancellationId(documentId)),
    derivedDocuments: await documentLists.listDerivedDocuments(documentId),
    rectifications: await listRectifications(context.database.repositories, documentId),
    authorName: author?.name ?? null,
    awaitsMonthlyInvoice,
    actions: {
      ...getAllowedActions(await rows.getById('users', context.userId), {document, state}, awaitsMonthlyInvoice),
      canIssueCorrection: await canIssueCorrection(context, {document, state}),
    },
  };
}

/** The goods returned to the author's warehouse, and only the author's device knows if the correction was issued. */
async function canIssueCorrection(
  {api, database, userId}: ServiceContext,
  source: DocumentWithState,
): Promise<boolean> {
  const {document} = source;
  if (
    document.userId !== userId ||
    document.installationId !== api.installationId ||
    !canIssueCorrectedInvoice(source)
  ) {
    return false;
  }
  return (await database.repositories.rows.findById('documents', getCorrectedInvoiceId(document.id))) === null;
}

function getAllowedActions(
  user: User,
  source: DocumentWithState,
  awaitsMonthlyInvoice: boolean,
): Omit<AllowedActions, 'canIssueCorrection'> {
  const {document, state} = source;
  const canUse = canUseAsSource(user, document);
  // A seller who invoiced it offline would race the admin's monthly invoicing.
  const canConvert = canUse && (user.role === 'admin' || !awaitsMonthlyInvoice);
  const isCancellable = document.type === 'invoice' ? isInvoiceCancellable(source) : state.isOpen;
  return {
    conversionTargets: canConvert ? listConversionTargets(source) : [],
    canCollect: document.type === 'invoice' && state.isOpen,
    canRectify: canUse && canRectifyInvoice(source),
    canReturn: canUse && canReturnGoods(source),
    canReplace: canUse && canReplaceInvoice(source),
    canCancel: isCancellable && canCancelDocument(user, document),
  };
}
