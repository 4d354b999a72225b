import {canCreateRow} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Notice,
  PagedList,
  ProgressBar,
  Section,
  SectionHeading,
  SegmentedChoice,
  SplitLine,
  Text,
  type EmptyStateProps,
} from '../../components/index.ts';
import type {DueDelivery} from '../../database/repositories/deliveries.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useDueDeliveries} from '../../hooks/today/useToday.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {TodayOverview, TodayStop} from '../../services/today/todayOverview.ts';
import {DeliveryRow} from './DeliveryRow.tsx';
import {StopRow} from './StopRow.tsx';

type ListName = 'stops' | 'deliveries';

/** The day's stops or its due deliveries, under a `header` that scrolls with them. */
export function WorkList({overview, header}: {overview: TodayOverview; header?: ReactNode}): ReactNode {
  const {t} = useTranslation('today');
  const deliveryQuery = useDueDeliveries();
  const [selectedList, setSelectedList] = useState<ListName>('stops');
  const {stops, nextStop, dueDeliveryCount} = overview;
  const hasStops = stops.length > 0;
  const hasDeliveries = dueDeliveryCount > 0;
  const showsDeliveries = hasDeliveries && (selectedList === 'deliveries' || !hasStops);

  const routeHeading = (
    <Section>
      <RouteProgress overview={overview} />
      {hasDeliveries && (
        <SegmentedChoice<ListName>
          isLabelHidden
          label={t('lists.label')}
          options={[
            {value: 'stops', label: t('lists.stops', {stopCount: stops.length})},
            {value: 'deliveries', label: t('lists.deliveries', {dueDeliveryCount})},
          ]}
          value={selectedList}
          onChange={setSelectedList}
        />
      )}
    </Section>
  );
  const deliveryHeading = hasDeliveries && (
    <>
      <Notice isBanner tone="neutral" icon="map-marker-path" message={t('route.none')} />
      <SectionHeading icon="truck-delivery-outline" title={t('lists.deliveries', {dueDeliveryCount})} />
    </>
  );
  return (
    <PagedList<TodayStop | DueDelivery>
      query={showsDeliveries ? deliveryQuery : {rows: stops}}
      header={
        <>
          {header}
          {hasStops ? routeHeading : deliveryHeading}
        </>
      }
      getKey={row => ('customer' in row ? row.customer.id : row.id)}
      renderRow={row =>
        'customer' in row ? <StopRow stop={row} nextStop={nextStop} /> : <DeliveryRow delivery={row} />
      }
      empty={useNoRouteState(overview)}
    />
  );
}

function RouteProgress({overview: {routeNames, stops}}: {overview: TodayOverview}): ReactNode {
  const {t} = useTranslation('today');
  const visitedCount = stops.filter(stop => stop.status !== 'pending').length;
  const progressText = t('route.progress', {visitedCount, stopCount: stops.length});
  return (
    <>
      <SplitLine
        left={
          <Text role="heading" aria-level={2} variant="heading" color="primary">
            {routeNames.join(' + ')}
          </Text>
        }
        right={<Text color="secondaryText">{progressText}</Text>}
      />
      <ProgressBar label={progressText} progress={visitedCount / stops.length} />
    </>
  );
}

function useNoRouteState({hasCustomers}: TodayOverview): EmptyStateProps {
  const {t} = useTranslation('today');
  const navigation = useAppNavigation();
  const canPlanRoutes = canCreateRow(useWorkspace(), 'routes') && hasCustomers;
  return {
    icon: 'map-marker-path',
    title: t('route.none'),
    message: t('route.noneHint'),
    action: canPlanRoutes
      ? {variant: 'outlined', label: t('route.plan'), onPress: () => navigation.navigate('RouteList')}
      : undefined,
  };
}
