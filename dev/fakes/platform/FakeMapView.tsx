import {useEffect, useRef, type ReactNode} from 'react';
import {Pressable, StyleSheet, Text, View, type ViewStyle} from 'react-native';
import type {Coordinates, MapViewProps} from '../../../mobile/src/platform/types.ts';

const CENTER_OF_SPAIN = {lat: 40, lng: -3.7};
const MIN_SPAN_DEGREES = 0.01;
const STREET_OFFSETS = ['9%', '23%', '41%', '56%', '74%', '89%'] as const;

interface Camera {
  center: Coordinates;
  span: Coordinates;
}

function fitAxis(values: number[]): {center: number; span: number} {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {center: (minimum + maximum) / 2, span: Math.max((maximum - minimum) * 1.4, MIN_SPAN_DEGREES)};
}

function fitCamera(points: Coordinates[]): Camera {
  const lat = fitAxis(points.map(point => point.lat));
  const lng = fitAxis(points.map(point => point.lng));
  return {center: {lat: lat.center, lng: lng.center}, span: {lat: lat.span, lng: lng.span}};
}

function getPointStyle({center, span}: Camera, point: Coordinates): ViewStyle {
  return {
    left: `${50 + ((point.lng - center.lng) / span.lng) * 100}%`,
    top: `${50 - ((point.lat - center.lat) / span.lat) * 100}%`,
  };
}

/** Markers in their relative positions on a grid. A press with no position, as in Jest, lands on the centre. */
export function FakeMapView({
  markers,
  userPosition,
  isDark,
  onMarkerPress,
  onMapPress,
  onLoadError,
  areTilesReachable,
}: MapViewProps & {areTilesReachable: boolean}): ReactNode {
  const camera = fitCamera(markers.length > 0 ? markers : [userPosition ?? CENTER_OF_SPAIN]);
  const sizeRef = useRef<{width: number; height: number}>(null);
  // From the centre, as fractions of the map's size.
  const pressOffsetRef = useRef({x: 0, y: 0});
  const [landColor, streetColor] = isDark ? ['#232833', '#3a4150'] : ['#e9e7e0', '#ffffff'];

  useEffect(() => {
    if (!areTilesReachable) {
      onLoadError();
    }
  }, [areTilesReachable, onLoadError]);

  return (
    <View style={[styles.map, {backgroundColor: landColor}]}>
      {areTilesReachable &&
        STREET_OFFSETS.flatMap(offset => [
          <View key={`row-${offset}`} style={[styles.horizontalStreet, {top: offset, backgroundColor: streetColor}]} />,
          <View
            key={`column-${offset}`}
            style={[styles.verticalStreet, {left: offset, backgroundColor: streetColor}]}
          />,
        ])}
      <Pressable
        role="button"
        aria-label="Simulated map"
        style={StyleSheet.absoluteFill}
        onLayout={event => {
          sizeRef.current = event.nativeEvent.layout;
        }}
        onPressIn={({nativeEvent}) => {
          if (sizeRef.current) {
            const {width, height} = sizeRef.current;
            pressOffsetRef.current = {x: nativeEvent.locationX / width - 0.5, y: nativeEvent.locationY / height - 0.5};
          }
        }}
        onPress={() =>
          onMapPress?.({
            lat: camera.center.lat - pressOffsetRef.current.y * camera.span.lat,
            lng: camera.center.lng + pressOffsetRef.current.x * camera.span.lng,
          })
        }
      />
      {userPosition && (
        <View
          accessible
          role="img"
          aria-label="Own position"
          style={[styles.userPosition, getPointStyle(camera, userPosition)]}
        />
      )}
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
          style={[styles.marker, getPointStyle(camera, marker), {backgroundColor: marker.color}]}>
          <Text allowFontScaling={false} style={{color: marker.labelColor}}>
            {marker.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  horizontalStreet: {position: 'absolute', width: '100%', height: 6},
  verticalStreet: {position: 'absolute', width: 6, height: '100%'},
  userPosition: {
    position: 'absolute',
    width: 18,
    height: 18,
    margin: -9,
    borderWidth: 3,
    borderRadius: 9,
    borderColor: '#ffffff',
    backgroundColor: '#2f7de1',
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    width: 34,
    height: 34,
    margin: -17,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 17,
    borderColor: '#ffffff',
  },
});
