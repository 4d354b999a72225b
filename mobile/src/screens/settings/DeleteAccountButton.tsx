import {accountDeletionSchema} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Notice, OnlineOnlyNotice, Text, TextField, useForm} from '../../components/index.ts';
import {useSession} from '../../hooks/core/index.ts';
import {useDeleteAccount} from '../../hooks/settings/useSettings.ts';

export function DeleteAccountButton(): ReactNode {
  const {t} = useTranslation('settings');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button variant="text" label={t('account.delete')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <DeleteAccountDialog onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}

function DeleteAccountDialog({onDismiss}: {onDismiss(): void}): ReactNode {
  const {t} = useTranslation(['settings', 'common']);
  const hasCompany = useSession().status === 'ready';
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    initialValues: {password: ''},
    schema: accountDeletionSchema,
    onSubmit: ({password}) => deleteAccount(password),
  });
  return (
    <Dialog
      title={t('account.deleteTitle')}
      onDismiss={onDismiss}
      actions={[
        {label: t('common:actions.cancel'), variant: 'outlined', onPress: onDismiss},
        {label: t('common:actions.delete'), variant: 'danger', isLoading: form.isSubmitting, onPress: form.submit},
      ]}>
      <OnlineOnlyNotice />
      <Text>{t('account.deleteMessage')}</Text>
      {hasCompany && <Notice tone="warning" message={t('account.retentionMessage')} />}
      <TextField
        label={t('account.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        {...form.bindField('password')}
      />
      {form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : null}
    </Dialog>
  );
}
