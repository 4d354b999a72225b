import {getDisplayName, type Customer} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState, MaxTextScaleContext, Notice, ScrollBody, useColors} from '../../components/index.ts';
import {getCoordinates} from '../../components/map/customerLocation.ts';
import {LocationMap} from '../../components/map/LocationMap.tsx';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import type {MapMarker} from '../../platform/types.ts';
import {STOP_COLORS, type StopVariant} from './StopNumber.tsx';

interface StopMapProps {
  /** In visiting order. */
  customers: readonly Customer[];
  getVariant?(index: number): StopVariant;
  onStopPress?(customerId: string): void;
}

/** Fills its parent with a numbered marker per stop, and says how many stops have no location. */
export function StopMap({customers, getVariant = () => 'pending', onStopPress}: StopMapProps): ReactNode {
  const {t} = useTranslation('routes');
  const colors = useColors();

  function buildMarker(customer: Customer, index: number): MapMarker | null {
    const coordinates = getCoordinates(customer);
    const {background, foreground} = STOP_COLORS[getVariant(index)];
    return (
      coordinates && {
        ...coordinates,
        id: customer.id,
        label: String(index + 1),
        accessibilityLabel: t('map.marker', {position: index + 1, name: getDisplayName(customer)}),
        color: colors[background],
        labelColor: colors[foreground],
      }
    );
  }

  const markers = customers.map(buildMarker).filter(marker => marker !== null);
  const unlocatedCount = customers.length - markers.length;
  return (
    <View style={styles.fill}>
      {markers.length === 0 ? (
        <ScrollBody>
          <EmptyState icon="map-marker-off-outline" title={t('map.empty')} message={t('map.emptyHint')} />
        </ScrollBody>
      ) : (
        <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
          <LocationMap markers={markers} onMarkerPress={onStopPress} />
          {unlocatedCount > 0 && (
            <Notice
              isBanner
              tone="neutral"
              icon="map-marker-off-outline"
              message={t('map.unlocated', {count: unlocatedCount})}
            />
          )}
        </MaxTextScaleContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
});
