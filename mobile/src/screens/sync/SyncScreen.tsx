import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Footer,
  PagedList,
  Screen,
  ScrollBody,
  SectionHeading,
  TwoPane,
  useLayout,
  useSnackbar,
} from '../../components/index.ts';
import {useSignIn} from '../../hooks/account/useSignIn.ts';
import {useSession} from '../../hooks/core/index.ts';
import {useSyncNow, useSyncQueue} from '../../hooks/sync/useSyncQueue.ts';
import {QueueEntryRow} from './QueueEntryRow.tsx';
import {SyncStatusCard} from './SyncStatusCard.tsx';

export function SyncScreen(): ReactNode {
  const {t} = useTranslation('sync');
  const {isTwoPane} = useLayout();
  const {isReadOnly} = useSession();
  const {showError} = useSnackbar();
  const queue = useSyncQueue();
  const syncNow = useSyncNow();
  const signIn = useSignIn(showError);

  const queueList = (
    <PagedList
      query={queue}
      getKey={entry => entry.id}
      renderRow={entry => <QueueEntryRow entry={entry} />}
      empty={{icon: 'cloud-check-outline', title: t('queue.emptyTitle'), message: t('queue.emptyMessage')}}
      header={
        <>
          {!isTwoPane && <SyncStatusCard />}
          <SectionHeading icon="tray-arrow-up" title={t('queue.heading')} />
        </>
      }
    />
  );
  return (
    <Screen title={t('title')}>
      <TwoPane
        singlePane="right"
        left={
          isTwoPane && (
            <ScrollBody>
              <SyncStatusCard />
            </ScrollBody>
          )
        }
        right={queueList}
      />
      <Footer>
        {isReadOnly ? (
          <Button icon="login" label={t('signInToSync')} isLoading={signIn.isPending} onPress={signIn.mutate} />
        ) : (
          <Button
            icon="sync"
            label={t('syncNow')}
            isLoading={syncNow.isPending}
            onPress={() => syncNow.mutate(undefined, {onError: showError})}
          />
        )}
      </Footer>
    </Screen>
  );
}
