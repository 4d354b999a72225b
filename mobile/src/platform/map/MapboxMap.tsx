import {Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled, StyleURL} from '@rnmapbox/maps';
import {type ReactElement, useEffect, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import type {MapViewProps} from '../types.ts';
import {getCameraStop} from './mapCamera.ts';

export interface MapboxMapProps extends MapViewProps {
  accessToken: string;
}

export function MapboxMap(props: MapboxMapProps): ReactElement | null {
  const {accessToken, markers, userPosition, isDark, onMarkerPress, onMapPress, onLoadError} = props;
  const {colors} = useTheme();
  const [isConfigured, setIsConfigured] = useState(false);

  useEffect(() => {
    // Android crashes if a native map is created before the token is set, and setTelemetryEnabled() creates one.
    void setAccessToken(accessToken).then(() => {
      setTelemetryEnabled(false);
      setIsConfigured(true);
    });
  }, [accessToken]);

  if (!isConfigured) {
    return null;
  }
  return (
    <MapView
      style={styles.map}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      onPress={({geometry}) => onMapPress?.({lat: geometry.coordinates[1], lng: geometry.coordinates[0]})}
      onMapLoadingError={onLoadError}>
      <Camera {...getCameraStop(markers, userPosition)} animationMode="none" />
      {userPosition && (
        <MarkerView coordinate={[userPosition.lng, userPosition.lat]} allowOverlap pointerEvents="none">
          <View style={[styles.userPosition, {backgroundColor: colors.primary, borderColor: colors.surface}]} />
        </MarkerView>
      )}
      {markers.map(marker => (
        <MarkerView key={marker.id} coordinate={[marker.lng, marker.lat]} allowOverlap>
          <Pressable
            role={onMarkerPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            style={styles.touchTarget}
            onPress={() => onMarkerPress?.(marker.id)}>
            <View style={[styles.marker, {backgroundColor: marker.color, borderColor: colors.surface}]}>
              <Text variant="labelLarge" maxFontSizeMultiplier={1.5} style={{color: marker.labelColor}}>
                {marker.label}
              </Text>
            </View>
          </Pressable>
        </MarkerView>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  touchTarget: {minWidth: 48, minHeight: 48, alignItems: 'center', justifyContent: 'center'},
  marker: {
    minWidth: 34,
    minHeight: 34,
    paddingHorizontal: 4,
    borderRadius: 17,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  userPosition: {width: 20, height: 20, borderRadius: 10, borderWidth: 3},
});
