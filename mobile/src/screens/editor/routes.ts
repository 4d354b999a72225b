import type {ScreenTable} from '../../navigation/types.ts';
import type {EditorTarget} from '../../services/editor/openEditor.ts';
import {DocumentEditorScreen} from './DocumentEditorScreen.tsx';

export type EditorParams = {
  /** A new document without a customer asks for one, unless `isWalkIn` is set. */
  DocumentEditor: EditorTarget & {isWalkIn?: boolean};
};

export const EDITOR_SCREENS: ScreenTable<keyof EditorParams> = {DocumentEditor: DocumentEditorScreen};
