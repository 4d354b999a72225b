import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../dialogs/ConfirmationProvider.tsx';

export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before Back, the back gesture or Android's back button removes the screen. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}

/** Wraps a dialog's `onDismiss` so that it requires confirmation while `hasUnsavedChanges` is true. */
export function useGuardedDismissal(hasUnsavedChanges: boolean, onDismiss: () => void): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  return async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onDismiss();
    }
  };
}
