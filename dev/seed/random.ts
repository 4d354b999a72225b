import {hash} from 'node:crypto';

/** Returns a number in [0, 1) that depends only on `keys`, so that a date always gets the same demo data. */
export function getRandomFraction(...keys: string[]): number {
  return hash('sha256', keys.join(':'), 'buffer').readUInt32BE() / 2 ** 32;
}
