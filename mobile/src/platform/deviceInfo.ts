import {Platform} from 'react-native';
import {getLocales} from 'react-native-localize';

import type {DeviceInfo} from './types.ts';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function getDeviceInfo(): DeviceInfo {
  return {
    deviceName: getDeviceName(),
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  };
}
