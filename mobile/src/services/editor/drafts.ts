import {DomainError, type DocumentContent} from '@trajin/domain';
import {runWrite, type WriteContext} from '../runWrite.ts';
import {saveMasterRows} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';

export async function assertNotConfirmed({repositories}: WriteContext, documentIds: readonly string[]): Promise<void> {
  const [confirmedId] = await repositories.rows.findStoredIds('documents', documentIds);
  if (confirmedId) {
    throw new DomainError('alreadyConfirmed', `document ${confirmedId} is already confirmed`);
  }
}

export function saveDraft(context: ServiceContext, content: DocumentContent): Promise<void> {
  return runWrite(context, async write => {
    await assertNotConfirmed(write, [content.id]);
    const storedDraft = await write.repositories.rows.findById('drafts', content.id);
    const installationId = storedDraft?.installationId ?? write.installation.id;
    await saveMasterRows(write, 'drafts', [
      {id: content.id, deleted: false, userId: write.user.id, installationId, content},
    ]);
    await write.repositories.unsavedDocuments.deleteContent(content.id);
  });
}

export function deleteDraft(context: ServiceContext, draftId: string): Promise<void> {
  return runWrite(context, async write => {
    const draft = await write.repositories.rows.getById('drafts', draftId);
    await saveMasterRows(write, 'drafts', [{...draft, deleted: true}]);
    await write.repositories.unsavedDocuments.deleteContent(draftId);
  });
}
