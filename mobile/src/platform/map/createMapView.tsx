import {type ComponentType, lazy, type ReactElement, Suspense, useEffect, useEffectEvent} from 'react';

import type {MapViewProps} from '../types.ts';

const MapboxMap = lazy(async () => ({default: (await import('./MapboxMap.tsx')).MapboxMap}));

function UnavailableMapView({onLoadError}: MapViewProps): null {
  const reportLoadError = useEffectEvent(onLoadError);
  useEffect(() => {
    reportLoadError();
  }, []);
  return null;
}

/** Returns a map that loads Mapbox on first use. Without `accessToken` it only calls `onLoadError`. */
export function createMapView(accessToken: string | undefined): ComponentType<MapViewProps> {
  if (!accessToken) {
    return UnavailableMapView;
  }
  return function MapView(props: MapViewProps): ReactElement {
    return (
      <Suspense>
        <MapboxMap {...props} accessToken={accessToken} />
      </Suspense>
    );
  };
}
