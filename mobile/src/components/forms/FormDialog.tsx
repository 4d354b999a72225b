import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../dialogs/Dialog.tsx';
import {Notice} from '../feedback/Notice.tsx';
import type {FormBodyProps} from './FormBody.tsx';
import {useGuardedDismissal} from './useDiscardGuard.ts';

export interface FormDialogProps extends FormBodyProps {
  title: string;
  onDismiss(): void;
}

/** A short form in a dialog. It asks before it discards changes; the form's `onSubmit` closes it. */
export function FormDialog({
  title,
  form,
  submitLabel,
  isSubmitDisabled,
  onDismiss,
  children,
}: FormDialogProps): ReactNode {
  const {t} = useTranslation();
  const requestDismissal = useGuardedDismissal(form.hasUnsavedChanges, onDismiss);

  return (
    <Dialog
      title={title}
      onDismiss={requestDismissal}
      actions={[
        {label: t('actions.cancel'), variant: 'outlined', onPress: requestDismissal},
        {
          label: submitLabel ?? t('actions.save'),
          variant: 'confirm',
          disabled: isSubmitDisabled,
          isLoading: form.isSubmitting,
          onPress: form.submit,
        },
      ]}>
      {children}
      {form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : null}
    </Dialog>
  );
}
