import {usePreventRemove} from '@react-navigation/native';
import {listRecipientProblems} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import {useConfirmDiscard} from '../../components/forms/useDiscardGuard.ts';
import {useConfirm, useSnackbar} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useEditor, useEditorState} from '../../hooks/editor/useEditor.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {useOpenDialog} from './dialogs/dialogRequest.ts';

/** Asks before Back discards unsaved work, and then removes its autosaved copy. */
export function useLeaveGuard(): void {
  const editor = useEditor();
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const {showError} = useSnackbar();
  const isDirty = useEditorState(state => state.isDirty);

  usePreventRemove(isDirty, async ({data}) => {
    const {status, content} = editor.state;
    if (status === 'closing') {
      return;
    }
    if (status === 'open') {
      const isBlank = content.lines.length === 0 && content.notes === null;
      if (!isBlank && !(await confirmDiscard())) {
        return;
      }
      await editor.discardChanges().catch(showError);
    }
    navigation.dispatch(data.action);
  });
}

export function useDeleteDraft(): () => Promise<void> {
  const {t} = useTranslation(['editor', 'common']);
  const editor = useEditor();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();

  return async () => {
    const isConfirmed = await confirm({
      title: t('draft.deleteTitle'),
      message: t('draft.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await editor.deleteDraft();
      showMessage(t('draft.deleted'));
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  };
}

export function useSubmitActions(): {saveDraft(): Promise<void>; confirmDocument(): Promise<void>} {
  const {t} = useTranslation('editor');
  const editor = useEditor();
  const navigation = useAppNavigation();
  const openDialog = useOpenDialog();
  const {showMessage} = useSnackbar();
  const {environment} = useWorkspace().installation;

  async function runAction(failureTitle: string, action: () => Promise<void>): Promise<void> {
    // A second tap can arrive before the buttons are disabled.
    if (editor.state.status === 'open') {
      await action().catch(error => openDialog({name: 'failure', title: failureTitle, error}));
    }
  }

  return {
    saveDraft: () =>
      runAction(t('draft.notSaved'), async () => {
        await editor.saveDraft();
        showMessage(t('draft.saved'));
        navigation.goBack();
      }),
    confirmDocument: () =>
      runAction(t('notConfirmed'), async () => {
        const {content, data} = editor.state;
        if (listRecipientProblems(content, data.customer, environment).some(problem => problem.isBlocking)) {
          openDialog({name: 'recipient'});
          return;
        }
        const {id: documentId} = await editor.confirmDocument();
        navigation.replace('DocumentDetail', {documentId});
      }),
  };
}
