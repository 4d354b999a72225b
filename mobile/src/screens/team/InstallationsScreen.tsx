import type {InstallationStatus} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ListRow,
  NarrowColumn,
  Notice,
  PagedList,
  QueryState,
  Screen,
  Section,
  Text,
  useConfirm,
  useSnackbar,
  type StatusBadgeProps,
} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useInstallations, useRevokeInstallation} from '../../hooks/team/useTeam.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {AdminOnly} from './AdminOnly.tsx';

export function InstallationsScreen(): ReactNode {
  const {t} = useTranslation(['team', 'common']);
  const query = useInstallations();
  return (
    <Screen
      title={t('installations.title')}
      actions={[{icon: 'refresh', label: t('common:actions.refresh'), onPress: () => query.refetch()}]}>
      <AdminOnly>
        <QueryState query={query}>
          {installations => (
            <NarrowColumn>
              <PagedList
                query={{rows: installations}}
                getKey={({id}) => id}
                // The key stops a recycled row from keeping the pending revocation of another installation.
                renderRow={installation => <InstallationRow key={installation.id} installation={installation} />}
                empty={{icon: 'tablet', title: t('common:picker.empty')}}
                footer={
                  <Section>
                    <Notice message={t('installations.introduction')} />
                  </Section>
                }
              />
            </NarrowColumn>
          )}
        </QueryState>
      </AdminOnly>
    </Screen>
  );
}

function InstallationRow({installation}: {installation: InstallationStatus}): ReactNode {
  const {id, subSeries, deviceName, userName, lastSyncAt, revokedAt} = installation;
  const {t} = useTranslation('team');
  const {formatDateTime} = useFormat();
  const confirm = useConfirm();
  const {showError} = useSnackbar();
  const revocation = useRevokeInstallation();
  const isThisDevice = useWorkspace().installation.id === id;

  function getBadge(): StatusBadgeProps | undefined {
    if (revokedAt) {
      return {label: t('installations.revoked'), tone: 'error'};
    }
    return isThisDevice ? {label: t('installations.thisDevice'), tone: 'info'} : undefined;
  }

  async function revokeInstallation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('installations.revokeTitle', {subSeries}),
      message: t('installations.revokeMessage', {subSeries}),
      confirmLabel: t('installations.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate(id, {onError: showError});
    }
  }

  return (
    <ListRow
      icon="tablet"
      title={t('installations.rowTitle', {subSeries, userName})}
      details={[deviceName]}
      badge={getBadge()}
      trailing={
        !revokedAt &&
        !isThisDevice && (
          <Button
            variant="text"
            label={t('installations.revoke')}
            accessibilityLabel={t('installations.revokeLabel', {subSeries})}
            isLoading={revocation.isPending}
            onPress={revokeInstallation}
          />
        )
      }>
      <Text variant="caption" color="secondaryText">
        {lastSyncAt ? t('installations.lastSync', {time: formatDateTime(lastSyncAt)}) : t('installations.neverSynced')}
      </Text>
    </ListRow>
  );
}
