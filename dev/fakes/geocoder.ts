import type {Geocoder} from '../../server/src/geocoding/geocoder.ts';

const CITIES = [
  {label: 'Madrid', lat: 40.4168, lng: -3.7038},
  {label: 'Barcelona', lat: 41.3874, lng: 2.1686},
  {label: 'Valencia', lat: 39.4699, lng: -0.3763},
  {label: 'Sevilla', lat: 37.3891, lng: -5.9845},
  {label: 'Zaragoza', lat: 41.6488, lng: -0.8891},
  {label: 'Valladolid', lat: 41.6523, lng: -4.7245},
];

export interface FakeGeocoder extends Geocoder {
  searchedAddresses: string[];
  /** While true, searching fails. */
  isDown: boolean;
}

/** Matches an address that names one of CITIES to the centre of that city, and finds no other address. */
export function createFakeGeocoder(): FakeGeocoder {
  const geocoder: FakeGeocoder = {
    searchedAddresses: [],
    isDown: false,
    async searchAddress(address) {
      if (geocoder.isDown) {
        throw new Error('The fake geocoder is down');
      }
      geocoder.searchedAddresses.push(address);
      return CITIES.filter(city => address.toLowerCase().includes(city.label.toLowerCase()));
    },
  };
  return geocoder;
}
