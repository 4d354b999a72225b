import type {Customer} from '@trajin/domain';
import type {Coordinates} from '../../platform/types.ts';

export function getCoordinates({lat, lng}: Customer): Coordinates | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** Where the customer is visited, on one line. */
export function getVisitAddress({deliveryAddress, address}: Customer): string | null {
  return (deliveryAddress ?? address)?.replaceAll('\n', ', ') ?? null;
}

/** The first line of the address where the customer is visited. */
export function getStreet({deliveryAddress, address}: Customer): string | null {
  return (deliveryAddress ?? address)?.split('\n')[0] ?? null;
}
