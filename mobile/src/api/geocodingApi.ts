import {addressResponseSchema, type AddressResponse} from '@trajin/domain';
import type {ApiClient} from './client.ts';

export function fetchAddressMatches(api: ApiClient, address: string): Promise<AddressResponse> {
  return api.request(addressResponseSchema, {method: 'GET', url: '/geo/address', params: {q: address}});
}
