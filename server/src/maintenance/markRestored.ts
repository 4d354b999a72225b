import type {Database} from '../database/database.ts';

const FIRST_CLOCK_NUMBER = 1000;
const CLOCK_START = new Date('2027-01-01T00:00:00Z');
const MINUTE_MS = 60_000;

/**
 * Prepares a database that was restored from a backup. Run it before any server process uses that database.
 * It gives each company a new epoch, skips the installation numbers that the lost data may have held, and ends all
 * sign-ins and invitations, because any of them may have been revoked after the backup.
 */
export async function markRestored({sequelize}: Database, now: Date): Promise<void> {
  const clockNumber = getClockNumber(now);
  await sequelize.transaction(async transaction => {
    await sequelize.query(
      `UPDATE company_versions
       SET epoch = gen_random_uuid(), last_installation_number = greatest(last_installation_number, $1)`,
      {bind: [clockNumber], transaction},
    );
    await sequelize.query('TRUNCATE grants, oidc_payloads, invitations', {transaction});
  });
}

/**
 * Returns a number that grows by one each minute, which is faster than a company registers tablets.
 * A backup does not record that it was restored before, so a fixed gap would repeat numbers the second time.
 */
function getClockNumber(now: Date): number {
  if (now < CLOCK_START) {
    throw new Error(`The system time must be after ${CLOCK_START.toISOString()}, got ${now.toISOString()}`);
  }
  return FIRST_CLOCK_NUMBER + Math.ceil((now.getTime() - CLOCK_START.getTime()) / MINUTE_MS);
}
