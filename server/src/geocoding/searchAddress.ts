import {DomainError, type AddressMatch, type AddressResponse} from '@trajin/domain';
import {Op} from 'sequelize';
import type {ServerContext} from '../dependencies.ts';
import type {Actor} from '../http/actor.ts';
import {consumeRateLimit, type RateLimit} from '../http/rateLimit.ts';
import {addSeconds, DAY_SECONDS, MINUTE_SECONDS} from '../time.ts';
import type {Geocoder} from './geocoder.ts';

const CACHE_SECONDS = 30 * DAY_SECONDS;
const SEARCHES_PER_USER: RateLimit = {name: 'addressSearchesPerUser', limit: 20, windowSeconds: MINUTE_SECONDS};
// Nominatim's usage policy allows one request a second from the whole deployment.
const GEOCODER_REQUESTS: RateLimit = {name: 'geocoderRequests', limit: 1, windowSeconds: 1};

export interface GeocodingContext extends ServerContext {
  /** Null if the operator has set no GEOCODER_URL. */
  geocoder: Geocoder | null;
}

export async function searchAddress(
  context: GeocodingContext,
  {companyId, userId}: Actor,
  address: string,
): Promise<AddressResponse> {
  const {addressSearches} = context.database;
  const now = context.clock.getCurrentTime();
  const query = address.trim().toLowerCase().replaceAll('\n', ', ').replace(/\s+/g, ' ');
  const cachedSearch = await addressSearches.findOne({where: {companyId, query, expiresAt: {[Op.gt]: now}}});
  if (cachedSearch) {
    return {matches: cachedSearch.matches};
  }

  await consumeRateLimit(context, SEARCHES_PER_USER, userId);
  const matches = await queryGeocoder(context, query);
  await addressSearches.upsert({companyId, query, matches, expiresAt: addSeconds(now, CACHE_SECONDS)});
  return {matches};
}

async function queryGeocoder(context: GeocodingContext, query: string): Promise<AddressMatch[]> {
  if (!context.geocoder) {
    throw new DomainError('geocoderUnavailable', 'GEOCODER_URL is not set');
  }
  await consumeRateLimit(context, GEOCODER_REQUESTS, 'deployment');
  try {
    return await context.geocoder.searchAddress(query);
  } catch (error) {
    context.logger.warn({err: error}, 'Geocoder request failed');
    throw new DomainError('geocoderUnavailable', 'the geocoder returned no valid response');
  }
}
