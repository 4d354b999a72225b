import type {ScreenTable} from '../../navigation/types.ts';
import type {EditorTarget} from '../../services/editor/openEditor.ts';
import {DocumentEditorScreen} from './DocumentEditorScreen.tsx';

export type EditorParams = {
  /** A new document without a customer asks for one, unless `isWalkIn` is set. CustomerForm returns `addedCustomerId`. */
  DocumentEditor: EditorTarget & {isWalkIn?: boolean; addedCustomerId?: string};
};

export const EDITOR_SCREENS: ScreenTable<keyof EditorParams> = {DocumentEditor: DocumentEditorScreen};
