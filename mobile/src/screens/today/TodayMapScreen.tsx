import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryState, Screen} from '../../components/index.ts';
import {useTodayOverview} from '../../hooks/today/useToday.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {TodayOverview} from '../../services/today/todayOverview.ts';
import {MapLayout} from '../routes/MapLayout.tsx';
import {StopMap} from '../routes/StopMap.tsx';
import {getShownStatus, STATUS_STYLES} from './StopRow.tsx';
import {WorkList} from './WorkList.tsx';

/** For a window that is too narrow to show the map on Today itself. */
export function TodayMapScreen(): ReactNode {
  const {t} = useTranslation('today');
  return (
    <Screen title={t('map')}>
      <QueryState query={useTodayOverview()}>
        {overview => <MapLayout map={<TodayMap overview={overview} />} list={<WorkList overview={overview} />} />}
      </QueryState>
    </Screen>
  );
}

export function TodayMap({overview: {stops, nextStop}}: {overview: TodayOverview}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <StopMap
      customers={stops.map(stop => stop.customer)}
      getVariant={index => STATUS_STYLES[getShownStatus(stops[index], nextStop)].variant}
      onStopPress={customerId => navigation.navigate('CustomerDetail', {customerId})}
    />
  );
}
