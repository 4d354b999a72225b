import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useId} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {DocumentEditor, EditorState} from '../../services/editor/documentEditor.ts';
import {openEditor, type EditorTarget} from '../../services/editor/openEditor.ts';
import {useRuntime, useServiceContext} from '../core/index.ts';

export const EditorContext = createContext<DocumentEditor | null>(null);

/** Opens one editor for `target`, and keeps its customer, prices and stock current. */
export function useOpenEditor(target: EditorTarget): UseQueryResult<DocumentEditor> {
  const context = useServiceContext();
  const {syncStore} = useRuntime();
  const instanceId = useId();
  // Not a local query: reading it again would replace the document being edited.
  const query = useQuery({
    queryKey: ['editor', instanceId, target],
    queryFn: () => openEditor(context, target),
    staleTime: 'static',
    gcTime: 0,
  });
  const editor = query.data;

  useEffect(
    () =>
      syncStore.subscribe((status, previousStatus) => {
        if (status.dataRevision !== previousStatus.dataRevision) {
          editor?.reloadData().catch(error => console.warn('cannot reload the data of the open editor', error));
        }
      }),
    [syncStore, editor],
  );
  return query;
}

export function useEditor(): DocumentEditor {
  const editor = useContext(EditorContext);
  if (!editor) {
    throw new Error('EditorContext is null: the component is outside DocumentEditorScreen');
  }
  return editor;
}

/** Renders again only when the selection changes. Arrays and objects are compared by their entries. */
export function useEditorState<Selection>(select: (state: EditorState) => Selection): Selection {
  return useStore(useEditor().store, useShallow(select));
}

/** A full invoice that replaces a simplified one repeats its lines as they are. */
export function useCanEditLines(): boolean {
  return useEditorState(state => state.content.invoiceType !== 'F3');
}
