import {DomainError, type AddressMatch} from '@trajin/domain';
import {fetchAddressMatches} from '../../api/geocodingApi.ts';
import type {ServiceContext} from '../serviceContext.ts';

/** Returns the best match. Throws DomainError `addressNotFound` if there is none. */
export async function geocodeAddress({api}: ServiceContext, address: string): Promise<AddressMatch> {
  const {matches} = await fetchAddressMatches(api, address);
  if (matches.length === 0) {
    throw new DomainError('addressNotFound', `the geocoder has no match for address ${JSON.stringify(address)}`);
  }
  return matches[0];
}
