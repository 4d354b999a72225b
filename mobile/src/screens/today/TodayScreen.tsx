import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {QueryState, Screen, TwoPane, useLayout} from '../../components/index.ts';
import {useTodayOverview} from '../../hooks/today/useToday.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import type {TodayOverview} from '../../services/today/todayOverview.ts';
import {DayActions} from './DayActions.tsx';
import {DaySummary} from './DaySummary.tsx';
import {NextStopCard} from './NextStopCard.tsx';
import {TodayMap} from './TodayMapScreen.tsx';
import {TodayNotices} from './TodayNotices.tsx';
import {WorkList} from './WorkList.tsx';

/** At text scale 1. In a lower window the summary and the next stop scroll with the stops. */
const PINNED_LAYOUT_MIN_HEIGHT = 600;

export function TodayScreen({navigation}: ScreenProps<'Today'>): ReactNode {
  const {t} = useTranslation(['today', 'common']);
  const {isTwoPane} = useLayout();
  const query = useTodayOverview();
  const hasMapAction = !isTwoPane && Boolean(query.data?.stops.length);
  return (
    <Screen
      title={t('common:tabs.Today')}
      actions={[
        hasMapAction && {icon: 'map-outline', label: t('map'), onPress: () => navigation.navigate('TodayMap')},
      ]}>
      <QueryState query={query}>{overview => <TodayPanes overview={overview} />}</QueryState>
    </Screen>
  );
}

function TodayPanes({overview}: {overview: TodayOverview}): ReactNode {
  const {isTwoPane, fontScale} = useLayout();
  const {height} = useWindowDimensions();
  const isPinned = isTwoPane && height >= PINNED_LAYOUT_MIN_HEIGHT * fontScale;
  const hasStops = overview.stops.length > 0;

  const summary = (
    <DaySummary overview={overview}>
      <DayActions overview={overview} />
    </DaySummary>
  );
  const nextStopCard = hasStops && <NextStopCard stop={overview.nextStop} />;
  const list = (
    <WorkList
      overview={overview}
      header={
        <>
          {!isPinned && summary}
          <TodayNotices overview={overview} />
          {!isPinned && nextStopCard}
        </>
      }
    />
  );
  // A hidden map would still load tiles and ask for the user's location.
  const map = isTwoPane && (
    <>
      <TodayMap overview={overview} />
      {isPinned && nextStopCard}
    </>
  );
  return (
    <>
      {isPinned && summary}
      {hasStops ? <TwoPane left={list} right={map} /> : list}
    </>
  );
}
