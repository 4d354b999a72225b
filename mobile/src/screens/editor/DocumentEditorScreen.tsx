import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryState, Screen, useSnackbar} from '../../components/index.ts';
import {useSession} from '../../hooks/core/index.ts';
import {EditorContext, useEditor, useEditorState, useOpenEditor} from '../../hooks/editor/useEditor.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {OpenDialogContext, type DialogRequest} from './dialogs/dialogRequest.ts';
import {EditorDialog} from './dialogs/EditorDialog.tsx';
import {EditorPanes} from './EditorPanes.tsx';
import {useDeleteDraft, useLeaveGuard} from './useEditorExits.ts';

export function DocumentEditorScreen({route}: ScreenProps<'DocumentEditor'>): ReactNode {
  const {t} = useTranslation('editor');
  const {isWalkIn = false, addedCustomerId, ...target} = route.params;
  const query = useOpenEditor(target);
  if (!query.data) {
    return (
      <Screen title={target.draftId ? t('titles.draft') : t(`titles.${target.type ?? 'invoice'}`)}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <EditorContext value={query.data}>
      <OpenEditor asksForCustomer={!isWalkIn && !target.draftId} addedCustomerId={addedCustomerId} />
    </EditorContext>
  );
}

interface OpenEditorProps {
  asksForCustomer: boolean;
  addedCustomerId: string | undefined;
}

function OpenEditor({asksForCustomer, addedCustomerId}: OpenEditorProps): ReactNode {
  const {t} = useTranslation('editor');
  const editor = useEditor();
  const {isReadOnly} = useSession();
  const {showError} = useSnackbar();
  const {type, invoiceType, hasDraft} = useEditorState(state => ({
    type: state.content.type,
    invoiceType: state.content.invoiceType,
    hasDraft: state.hasDraft,
  }));
  // Dialogs are mounted here, above the panes, so that a rotation loses nothing typed in them.
  const [dialog, setDialog] = useState<DialogRequest | null>(
    asksForCustomer && editor.state.content.customerId === null ? {name: 'customer'} : null,
  );
  const deleteDraft = useDeleteDraft();
  useLeaveGuard();
  useEffect(() => {
    if (addedCustomerId) {
      editor.setCustomer(addedCustomerId).catch(showError);
    }
  }, [addedCustomerId, editor, showError]);

  return (
    <Screen
      title={t(`titles.${invoiceType === 'F2' || invoiceType === 'F3' ? invoiceType : type}`)}
      actions={[
        hasDraft && !isReadOnly && {icon: 'trash-can-outline', label: t('draft.delete'), onPress: deleteDraft},
      ]}>
      <OpenDialogContext value={setDialog}>
        <EditorPanes />
      </OpenDialogContext>
      {dialog && <EditorDialog request={dialog} onDismiss={() => setDialog(null)} />}
    </Screen>
  );
}
