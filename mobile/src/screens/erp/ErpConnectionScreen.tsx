import type {ErpSettings, ErpStatus} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  Footer,
  Notice,
  OnlineOnlyNotice,
  PagedList,
  QueryState,
  Screen,
  ScrollBody,
  Section,
  SectionHeading,
  TwoPane,
  useLayout,
  useSnackbar,
} from '../../components/index.ts';
import {useErpStatus, usePullAfterImport, useRequestErpRun} from '../../hooks/erp/useErp.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {AdminOnly} from '../team/AdminOnly.tsx';
import {ConnectionCard} from './ConnectionCard.tsx';
import {RecordErrorRow} from './RecordErrorRow.tsx';

export function ErpConnectionScreen({navigation}: ScreenProps<'ErpConnection'>): ReactNode {
  const {t} = useTranslation(['erp', 'common']);
  const statusQuery = useErpStatus();
  return (
    <Screen
      title={t('title')}
      actions={[{icon: 'refresh', label: t('common:actions.refresh'), onPress: () => statusQuery.refetch()}]}>
      <AdminOnly>
        <OnlineOnlyNotice />
        <QueryState query={statusQuery}>
          {status =>
            status.settings ? (
              <ConnectionPanes status={status} settings={status.settings} />
            ) : (
              <ScrollBody>
                <EmptyState
                  icon="connection"
                  title={t('empty.title')}
                  message={t('empty.message')}
                  action={{label: t('empty.connect'), onPress: () => navigation.navigate('ErpSettings')}}
                />
              </ScrollBody>
            )
          }
        </QueryState>
      </AdminOnly>
    </Screen>
  );
}

function ConnectionPanes({status, settings}: {status: ErpStatus; settings: ErpSettings}): ReactNode {
  const {t} = useTranslation('erp');
  const {isTwoPane} = useLayout();
  const {showError} = useSnackbar();
  const requestRun = useRequestErpRun();
  usePullAfterImport(status.lastRun);

  const card = <ConnectionCard status={status} settings={settings} />;
  const unlistedCount = status.errorCount - status.errors.length;
  const errorList = (
    <PagedList
      query={{rows: status.errors}}
      getKey={error => error.id}
      renderRow={error => <RecordErrorRow error={error} />}
      empty={{
        icon: 'check-circle-outline',
        title: t('recordErrors.emptyTitle'),
        message: t('recordErrors.emptyMessage'),
      }}
      header={
        <>
          {!isTwoPane && card}
          <SectionHeading icon="alert-circle-outline" title={t('recordErrors.heading')} />
        </>
      }
      footer={
        unlistedCount > 0 ? (
          <Section>
            <Notice message={t('recordErrors.unlisted', {count: unlistedCount})} />
          </Section>
        ) : undefined
      }
    />
  );
  return (
    <>
      <TwoPane singlePane="right" left={isTwoPane && <ScrollBody>{card}</ScrollBody>} right={errorList} />
      <Footer>
        <Button
          icon="sync"
          label={t('runNow')}
          isLoading={requestRun.isPending}
          onPress={() => requestRun.mutate(undefined, {onError: showError})}
        />
      </Footer>
    </>
  );
}
