import Geolocation from '@react-native-community/geolocation';
import {Linking, Platform} from 'react-native';

import type {LocationService} from './types.ts';

const POSITION_OPTIONS = {enableHighAccuracy: true, timeout: 15_000, maximumAge: 30_000};

export const locationService: LocationService = {
  getCurrentPosition() {
    return new Promise(resolve => {
      // The library requests the permission on both platforms.
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({status: 'available', coordinates: {lat: coords.latitude, lng: coords.longitude}}),
        error => resolve({status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'}),
        POSITION_OPTIONS,
      );
    });
  },

  async openDirections({coordinates, address}) {
    const destination = coordinates ? `${coordinates.lat},${coordinates.lng}` : encodeURIComponent(address ?? '');
    if (destination === '') {
      return false;
    }
    try {
      await Linking.openURL(Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`);
      return true;
    } catch {
      return false;
    }
  },
};
