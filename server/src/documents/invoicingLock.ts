import {DomainError} from '@trajin/domain';
import {selectRows} from '../database/companyScope.ts';
import type {ServerContext} from '../dependencies.ts';
import type {Actor} from '../http/actor.ts';
import {addSeconds, MINUTE_SECONDS} from '../time.ts';

const LOCK_SECONDS = 5 * MINUTE_SECONDS;

const ACQUIRE_SQL = `
  INSERT INTO invoicing_locks AS stored (company_id, installation_id, expires_at)
  VALUES ($companyId, $installationId, $expiresAt)
  ON CONFLICT (company_id) DO UPDATE SET installation_id = excluded.installation_id, expires_at = excluded.expires_at
  WHERE stored.installation_id = excluded.installation_id OR stored.expires_at <= $now
  RETURNING company_id`;

/** Takes or renews the lock on grouped invoicing. Throws DomainError `invoicingLocked` if another device holds it. */
export async function acquireInvoicingLock(
  {database, clock}: ServerContext,
  {companyId, installationId}: Actor,
): Promise<void> {
  const now = clock.getCurrentTime();
  const expiresAt = addSeconds(now, LOCK_SECONDS);
  const rows = await selectRows({database, companyId}, ACQUIRE_SQL, {installationId, now, expiresAt});
  if (rows.length === 0) {
    throw new DomainError('invoicingLocked', `an installation other than ${installationId} holds the invoicing lock`);
  }
}

export async function releaseInvoicingLock(
  {database}: ServerContext,
  {companyId, installationId}: Actor,
): Promise<void> {
  await database.sequelize.query('DELETE FROM invoicing_locks WHERE company_id = $1 AND installation_id = $2', {
    bind: [companyId, installationId],
  });
}
