import type {ServerContext} from '../dependencies.ts';

const CLEANUP_QUEUE = 'delete-expired-rows';
const HOURLY_CRON = '17 * * * *';

// A grant has no tokens while its user is still on the sign-in pages, hence the day of delay.
const CLEANUP_SQL = `
  DELETE FROM rate_limits WHERE expires_at < :now;
  DELETE FROM invitations WHERE expires_at < :now;
  DELETE FROM address_searches WHERE expires_at < :now;
  DELETE FROM oidc_payloads WHERE expires_at < now();
  DELETE FROM grants WHERE created_at < now() - interval '1 day'
    AND NOT EXISTS (SELECT FROM oidc_payloads WHERE grant_id = grants.id);`;

export async function deleteExpiredRows({database, clock}: ServerContext): Promise<void> {
  await database.sequelize.query(CLEANUP_SQL, {replacements: {now: clock.getCurrentTime()}});
}

export async function startCleanupWorker(context: ServerContext): Promise<void> {
  await context.jobs.createQueue(CLEANUP_QUEUE);
  await context.jobs.schedule(CLEANUP_QUEUE, HOURLY_CRON);
  await context.jobs.work(CLEANUP_QUEUE, {pollingIntervalSeconds: 60}, () => deleteExpiredRows(context));
}
