import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, PagedList, Text} from '../../components/index.ts';
import type {ActivityFilter} from '../../database/repositories/activity.ts';
import {useVisitLog} from '../../hooks/activity/useActivity.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

/** `children` scroll above the visits. */
export function VisitLog({filter, children}: PropsWithChildren<{filter: ActivityFilter}>): ReactNode {
  const {t} = useTranslation(['activity', 'common']);
  const {formatDateTime} = useFormat();
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useVisitLog(filter)}
      header={<>{children}</>}
      getKey={visit => visit.id}
      renderRow={({customerId, customerName, userName, at, outcome, note}) => (
        <ListRow
          title={customerName}
          details={[formatDateTime(at), filter.userId === null && userName]}
          badge={{label: t(`common:visitOutcomes.${outcome}`), tone: outcome === 'order' ? 'success' : 'neutral'}}
          onPress={() => navigation.navigate('CustomerDetail', {customerId})}>
          {note !== null && <Text>{note}</Text>}
        </ListRow>
      )}
      empty={{icon: 'map-marker-check-outline', title: t('noVisits'), message: t('noVisitsHint')}}
    />
  );
}
