import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {TodayOverview} from '../../services/today/todayOverview.ts';
import {UnsavedDocumentNotice} from '../editor/UnsavedDocumentNotice.tsx';
import {ErpWarning} from '../erp/ErpWarning.tsx';
import {SyncBanner} from '../sync/SyncBanner.tsx';
import {RecordWarnings} from '../verifactu/RecordWarnings.tsx';
import {FirstSteps} from './FirstSteps.tsx';

/** The sync banner, and whatever else needs the user's attention before the route. */
export function TodayNotices({overview}: {overview: TodayOverview}): ReactNode {
  const {t} = useTranslation('today');
  const navigation = useAppNavigation();
  const {user, company} = useWorkspace();
  const isAdmin = user.role === 'admin';
  const {openAlertCount, hasDocuments, stops} = overview;
  return (
    <>
      <SyncBanner />
      <RecordWarnings />
      {isAdmin && company.mode === 'erp' && <ErpWarning />}
      <UnsavedDocumentNotice />
      {isAdmin && openAlertCount > 0 && (
        <Notice
          isBanner
          tone="warning"
          icon="bell-outline"
          message={t('alerts.open', {count: openAlertCount})}
          action={{label: t('alerts.review'), onPress: () => navigation.navigate('Alerts')}}
        />
      )}
      {isAdmin && !hasDocuments && stops.length === 0 && <FirstSteps overview={overview} />}
    </>
  );
}
