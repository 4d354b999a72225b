import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useColorScheme, View} from 'react-native';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {usePlatform} from '../../hooks/core/index.ts';
import {useUserPosition} from '../../hooks/useUserPosition.ts';
import type {MapViewProps} from '../../platform/types.ts';
import {MaxTextScaleContext} from '../basics/Text.tsx';
import {Notice} from '../feedback/Notice.tsx';

type LocationMapProps = Pick<MapViewProps, 'markers' | 'onMarkerPress' | 'onMapPress'>;

/** Fills its parent with the map and the user's position. Without tiles or a position it says so and keeps the markers. */
export function LocationMap(mapProps: LocationMapProps): ReactNode {
  const {t} = useTranslation(['customers', 'common']);
  const {MapView} = usePlatform();
  const position = useUserPosition();
  const isDark = useColorScheme() === 'dark';
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number | null>(null);
  return (
    <View style={styles.fill}>
      <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
        {failedAttempt === attempt && (
          <Notice
            isBanner
            tone="warning"
            message={t('map.tilesUnreachable')}
            action={{label: t('common:actions.retry'), onPress: () => setAttempt(attempt + 1)}}
          />
        )}
        {position && position.status !== 'available' && (
          <Notice isBanner tone="neutral" icon="crosshairs-off" message={t(`map.position.${position.status}`)} />
        )}
      </MaxTextScaleContext>
      <View style={styles.fill}>
        <MapView
          {...mapProps}
          key={attempt}
          userPosition={position?.status === 'available' ? position.coordinates : null}
          isDark={isDark}
          onLoadError={() => setFailedAttempt(attempt)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
