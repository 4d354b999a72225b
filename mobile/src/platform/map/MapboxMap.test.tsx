import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {fireEvent, render, screen} from '@testing-library/react-native';

import {MapboxMap} from './MapboxMap.tsx';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  StyleURL: {},
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
}));

const MARKER = {id: 'stop-1', lat: 40.4, lng: -3.7, label: '1', accessibilityLabel: 'Bar Ejemplo'};

function renderMap(props) {
  return render(<MapboxMap accessToken="pk.test" markers={[MARKER]} userPosition={null} {...props} />);
}

test('creates no native map until the access token is set', async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(screen.root).toBeFalsy();
});

test('turns telemetry off', async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('reports the ID of a pressed marker', async () => {
  const onMarkerPress = jest.fn();
  await renderMap({onMarkerPress});

  await fireEvent.press(screen.getByRole('button', {name: 'Bar Ejemplo'}));

  expect(onMarkerPress).toHaveBeenCalledWith('stop-1');
});

test('converts a pressed GeoJSON position to latitude and longitude', async () => {
  const onMapPress = jest.fn();
  await renderMap({onMapPress});

  await fireEvent(screen.root, 'press', {geometry: {coordinates: [-3.7, 40.4]}});

  expect(onMapPress).toHaveBeenCalledWith({lat: 40.4, lng: -3.7});
});

test('reports tiles that fail to load', async () => {
  const onLoadError = jest.fn();
  await renderMap({onLoadError});

  await fireEvent(screen.root, 'mapLoadingError');

  expect(onLoadError).toHaveBeenCalledTimes(1);
});
