import Geolocation from '@react-native-community/geolocation';
import {Linking, Platform} from 'react-native';

import {locationService} from './location.ts';

jest.mock('@react-native-community/geolocation', () => ({getCurrentPosition: jest.fn()}));

afterEach(() => jest.restoreAllMocks());

test('returns the coordinates of the device', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 40.4, longitude: -3.7}}),
  );

  expect(await locationService.getCurrentPosition()).toEqual({
    status: 'available',
    coordinates: {lat: 40.4, lng: -3.7},
  });
});

test.each([
  ['a denied permission', 'denied', 1],
  ['a missing provider', 'unavailable', 2],
  ['a timeout', 'unavailable', 3],
])('reports %s as %s', async (_cause, status, code) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({code, PERMISSION_DENIED: 1}));

  expect(await locationService.getCurrentPosition()).toEqual({status});
});

test.each([
  ['ios', 'maps://?daddr=40.4,-3.7'],
  ['android', 'geo:0,0?q=40.4,-3.7'],
])('opens directions to the coordinates on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await locationService.openDirections({coordinates: {lat: 40.4, lng: -3.7}, address: 'Mayor 1'});

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('opens directions to the encoded address when there are no coordinates', async () => {
  await locationService.openDirections({coordinates: null, address: 'C/ Peña #1'});

  expect(Linking.openURL).toHaveBeenLastCalledWith('maps://?daddr=C%2F%20Pe%C3%B1a%20%231');
});

test('resolves to false when no navigation app is installed', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  expect(await locationService.openDirections({coordinates: null, address: 'Mayor 1'})).toBe(false);
});

test('resolves to false without a destination', async () => {
  expect(await locationService.openDirections({coordinates: null, address: null})).toBe(false);
});
