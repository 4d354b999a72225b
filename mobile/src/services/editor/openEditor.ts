import {
  convertDocuments,
  createCorrectedInvoice,
  createEmptyContent,
  DomainError,
  isRectifyingInvoice,
  replaceSimplifiedInvoice,
  type DocumentContent,
  type DocumentType,
} from '@trajin/domain';
import type {ServiceContext} from '../serviceContext.ts';
import {DocumentEditor} from './documentEditor.ts';
import {loadEditorData} from './editorData.ts';

export interface EditorTarget {
  /** Defaults to `invoice`. */
  type?: DocumentType;
  customerId?: string;
  /** The ID of a saved draft or of autosaved work. */
  draftId?: string;
  /** The document to convert to `type`, the simplified invoice to replace, or the rectification to invoice again. */
  sourceDocId?: string;
}

export async function openEditor(context: ServiceContext, target: EditorTarget): Promise<DocumentEditor> {
  if (target.draftId) {
    return reopenDraft(context, target.draftId);
  }
  const content = await createContent(context, target);
  return new DocumentEditor(context, {
    content,
    data: await loadEditorData(context, content),
    isDirty: false,
    hasDraft: false,
  });
}

async function reopenDraft(context: ServiceContext, draftId: string): Promise<DocumentEditor> {
  const {rows, unsavedDocuments} = context.database.repositories;
  const draft = await rows.findById('drafts', draftId);
  const savedContent = draft?.deleted ? undefined : draft?.content;
  const unsavedContent = (await unsavedDocuments.listContents(context.userId)).find(({id}) => id === draftId);
  const content = unsavedContent ?? savedContent;
  if (!content) {
    throw new DomainError('notFound', `drafts and unsavedDocuments have no row with id ${draftId}`);
  }
  return new DocumentEditor(context, {
    content,
    data: await loadEditorData(context, content),
    isDirty: unsavedContent !== undefined,
    hasDraft: savedContent !== undefined,
  });
}

async function createContent(
  context: ServiceContext,
  {type = 'invoice', customerId, sourceDocId}: EditorTarget,
): Promise<DocumentContent> {
  if (!sourceDocId) {
    return createEmptyContent(type, customerId ?? null);
  }
  const source = await context.database.repositories.documents.getById(sourceDocId);
  if (isRectifyingInvoice(source.document)) {
    return createCorrectedInvoice(source);
  }
  return source.document.invoiceType === 'F2'
    ? replaceSimplifiedInvoice(source, customerId ?? source.document.customerId)
    : convertDocuments([source], type);
}
