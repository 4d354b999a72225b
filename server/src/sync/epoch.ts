import {DomainError} from '@trajin/domain';

/** Throws DomainError `epochChanged` (409) if the database was restored since the device last registered. */
export function assertSameEpoch(deviceEpoch: string, serverEpoch: string): void {
  if (deviceEpoch !== serverEpoch) {
    throw new DomainError('epochChanged', `epoch must be ${serverEpoch}, got ${deviceEpoch}`);
  }
}
