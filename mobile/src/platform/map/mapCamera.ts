import type {CameraStop} from '@rnmapbox/maps';

import type {Coordinates} from '../types.ts';

const MAINLAND_SPAIN_CORNERS: Coordinates[] = [
  {lat: 36, lng: -9.3},
  {lat: 43.8, lng: 3.3},
];
const STREET_ZOOM_LEVEL = 16;
const PADDING = {paddingTop: 48, paddingRight: 48, paddingBottom: 48, paddingLeft: 48};

function fitPoints(points: Coordinates[]): CameraStop {
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];

  // Bounds without an extent would select the maximum zoom level.
  if (south === north && west === east) {
    return {centerCoordinate: [west, south], zoomLevel: STREET_ZOOM_LEVEL};
  }
  return {bounds: {ne: [east, north], sw: [west, south]}, padding: PADDING};
}

export function getCameraStop(markers: Coordinates[], userPosition: Coordinates | null): CameraStop {
  if (markers.length > 0) {
    return fitPoints(markers);
  }
  return fitPoints(userPosition ? [userPosition] : MAINLAND_SPAIN_CORNERS);
}
