import {Platform} from 'react-native';

import {getDeviceInfo} from './deviceInfo.ts';

jest.mock('react-native-localize', () => ({getLocales: () => [{languageCode: 'ca'}, {languageCode: 'es'}]}));

afterEach(() => jest.restoreAllMocks());

test('names an Android device by manufacturer and model', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({Manufacturer: 'samsung', Model: 'SM-X210'});

  expect(getDeviceInfo().deviceName).toBe('samsung SM-X210');
});

test('names an iOS device by its family', () => {
  jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);

  expect(getDeviceInfo().deviceName).toBe('iPad');
});

test('lists the languages in order of preference', () => {
  expect(getDeviceInfo().getLanguageCodes()).toEqual(['ca', 'es']);
});
