import type {AddressMatch} from '@trajin/domain';
import axios from 'axios';
import * as v from 'valibot';

const TIMEOUT_MS = 8000;
const MAX_RESPONSE_BYTES = 1024 * 1024;
const MAX_MATCH_COUNT = 5;

export interface Geocoder {
  searchAddress(address: string): Promise<AddressMatch[]>;
}

const coordinateSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));
const placesSchema = v.array(v.object({display_name: v.string(), lat: coordinateSchema, lon: coordinateSchema}));

/** `publicUrl` goes into the User-Agent header, because Nominatim's usage policy requires an identifying one. */
export function createNominatimGeocoder(geocoderUrl: string, publicUrl: string): Geocoder {
  const client = axios.create({
    baseURL: geocoderUrl,
    timeout: TIMEOUT_MS,
    maxContentLength: MAX_RESPONSE_BYTES,
    headers: {'User-Agent': `Trajin (${publicUrl})`, 'Accept-Language': 'es'},
  });
  return {
    async searchAddress(address) {
      const params = {q: address, format: 'jsonv2', countrycodes: 'es', limit: MAX_MATCH_COUNT};
      const {data} = await client.get('search', {params});
      return v.parse(placesSchema, data).map(place => ({label: place.display_name, lat: place.lat, lng: place.lon}));
    },
  };
}
