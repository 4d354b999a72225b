import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useConfirm, useSnackbar} from '../../../components/index.ts';
import {useDeleteErpConnection} from '../../../hooks/erp/useErp.ts';
import {useAppNavigation} from '../../../navigation/useAppNavigation.ts';

export function DisconnectButton(): ReactNode {
  const {t} = useTranslation('erp');
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const {showError} = useSnackbar();
  const deleteConnection = useDeleteErpConnection();

  async function confirmDisconnection(): Promise<void> {
    if (
      await confirm({
        title: t('disconnect.title'),
        message: t('disconnect.message'),
        confirmLabel: t('disconnect.confirm'),
        isDestructive: true,
      })
    ) {
      // This button unmounts when the connection is gone, which would drop the callbacks of `mutate`.
      await deleteConnection.mutateAsync().then(() => navigation.goBack(), showError);
    }
  }

  return (
    <Button
      variant="danger"
      label={t('disconnect.action')}
      isLoading={deleteConnection.isPending}
      onPress={confirmDisconnection}
    />
  );
}
