import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ReadOnlyBanner} from '../../components/feedback/ReadOnlyBanner.tsx';
import {Button, Logo, Notice, Text} from '../../components/index.ts';
import {CenteredPage} from '../../components/layout/CenteredPage.tsx';
import {useRuntime, useSession, useSyncStatus} from '../../hooks/core/index.ts';
import {translateErrorCode} from '../../i18n/translateError.ts';
import {useSignOut} from '../../navigation/useSignOut.ts';
import {DownloadProgress} from './DownloadProgress.tsx';

/** Shown until the first pull has brought the master data and the open documents. */
export function FirstSyncScreen(): ReactNode {
  const {t} = useTranslation(['sync', 'common']);
  const runtime = useRuntime();
  const {isReadOnly} = useSession();
  const {errorCode, isSyncing, firstPullProgress} = useSyncStatus();
  const signOut = useSignOut();
  return (
    <CenteredPage>
      <Logo variant="page" />
      <Text role="heading" variant="heading" align="center">
        {t('firstSync.title')}
      </Text>
      {(firstPullProgress || !errorCode) && (
        <DownloadProgress label={t('firstSync.title')} progress={firstPullProgress} />
      )}
      <Text color="secondaryText" align="center">
        {t('firstSync.message')}
      </Text>
      <ReadOnlyBanner />
      {errorCode !== null && !isReadOnly && (
        <Notice
          tone="warning"
          message={translateErrorCode(errorCode)}
          action={{label: t('common:actions.retry'), isLoading: isSyncing, onPress: () => runtime.requestSync()}}
        />
      )}
      {errorCode !== null && <Button variant="text" label={t('common:actions.signOut')} onPress={signOut} />}
    </CenteredPage>
  );
}
