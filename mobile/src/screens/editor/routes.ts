import type {DocumentType} from '@trajin/domain';
import type {ScreenTable} from '../../navigation/types.ts';

export type EditorParams = {
  DocumentEditor: {type?: DocumentType; customerId?: string; draftId?: string; sourceDocId?: string};
};

export const EDITOR_SCREENS: ScreenTable<keyof EditorParams> = {};
