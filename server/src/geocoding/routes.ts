import {addressQuerySchema, addressResponseSchema} from '@trajin/domain';
import {defineRoute} from '../http/route.ts';
import {searchAddress, type GeocodingContext} from './searchAddress.ts';

export const GEOCODING_ROUTES = [
  defineRoute({
    method: 'get',
    path: '/geo/address',
    access: 'member',
    summary: 'Find the coordinates of a Spanish address',
    query: addressQuerySchema,
    response: addressResponseSchema,
    handle: (context: GeocodingContext, {actor, query}) => searchAddress(context, actor, query.q),
  }),
];
