import type {DocumentContent} from '@trajin/domain';
import {insertRows} from '../bulkInsert.ts';
import {Repository} from './repository.ts';

/** The editor's autosaved work. It stays on this device and never syncs. */
export class UnsavedDocumentRepository extends Repository {
  saveContent(userId: string, content: DocumentContent): Promise<void> {
    return insertRows(this.executor, 'unsavedDocuments', [{id: content.id, userId, content}], 'all');
  }

  /** Newest document first. */
  async listContents(userId: string): Promise<DocumentContent[]> {
    const rows = await this.executor
      .selectFrom('unsavedDocuments')
      .select('content')
      .where('userId', '=', userId)
      .orderBy('id', 'desc')
      .execute();
    return rows.map(row => row.content);
  }

  async deleteContent(documentId: string): Promise<void> {
    await this.executor.deleteFrom('unsavedDocuments').where('id', '=', documentId).execute();
  }
}
