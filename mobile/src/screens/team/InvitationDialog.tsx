import {invitationRequestSchema, type InvitationRequest} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormDialog, OnlineOnlyNotice, TextField, useForm, useSnackbar} from '../../components/index.ts';
import {useInviteUser} from '../../hooks/team/useTeam.ts';
import {getLanguage} from '../../i18n/language.ts';
import {AssignmentFields} from './AssignmentFields.tsx';

const INITIAL_VALUES: Omit<InvitationRequest, 'language'> = {email: '', role: 'seller', vanWarehouseId: null};

export interface InvitationDialogProps {
  onDismiss(): void;
}

export function InvitationDialog({onDismiss}: InvitationDialogProps): ReactNode {
  const {t} = useTranslation('team');
  const {showMessage} = useSnackbar();
  const inviteUser = useInviteUser();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: invitationRequestSchema,
    buildInput: values => ({...values, language: getLanguage()}),
    async onSubmit(request) {
      await inviteUser.mutateAsync(request);
      onDismiss();
      showMessage(t('invitations.sent', {email: request.email}));
    },
  });
  return (
    <FormDialog
      title={t('invitations.dialogTitle')}
      submitLabel={t('invitations.send')}
      form={form}
      onDismiss={onDismiss}>
      <OnlineOnlyNotice />
      <TextField
        label={t('users.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindField('email')}
      />
      <AssignmentFields form={form} />
    </FormDialog>
  );
}
