import {listUnsavedDocuments, type UnsavedDocument} from '../../services/editor/unsavedDocuments.ts';
import {useLocalQuery} from '../core/index.ts';

/** Each opens in DocumentEditor with its `content.id` as `draftId`. */
export function useUnsavedDocuments(): UnsavedDocument[] {
  return useLocalQuery(['unsavedDocuments'], (_repositories, context) => listUnsavedDocuments(context)).data ?? [];
}
