import {getMaxInstallationNumber, NUMBERING_START} from '../companies/installationNumbers.ts';
import type {Database} from '../database/database.ts';

/**
 * Prepares a database that was restored from a backup. Run it before any server process uses that database.
 * It gives each company a new epoch, skips the installation numbers that the lost data may have held, and ends all
 * sign-ins and invitations, because any of them may have been revoked after the backup.
 */
export async function markRestored({sequelize}: Database, now: Date): Promise<void> {
  if (now < NUMBERING_START) {
    throw new Error(`The system time must be after ${NUMBERING_START.toISOString()}, got ${now.toISOString()}`);
  }
  await sequelize.transaction(async transaction => {
    await sequelize.query(
      `UPDATE company_versions SET
         epoch = gen_random_uuid(), restored_at = $1, last_installation_number = greatest(last_installation_number, $2)`,
      {bind: [now, getMaxInstallationNumber(now)], transaction},
    );
    await sequelize.query('TRUNCATE grants, oidc_payloads, invitations', {transaction});
  });
}
