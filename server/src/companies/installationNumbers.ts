const FIRST_CLOCK_NUMBER = 1000;
const MINUTE_MS = 60_000;

export const NUMBERING_START = new Date('2027-01-01T00:00:00Z');

/**
 * Returns the highest installation number that any company can have been given by `now`. It grows by one each minute.
 * A restore continues from it, which repeats no number however much data was lost, and however often.
 */
export function getMaxInstallationNumber(now: Date): number {
  return FIRST_CLOCK_NUMBER + Math.max(0, Math.floor((now.getTime() - NUMBERING_START.getTime()) / MINUTE_MS));
}
