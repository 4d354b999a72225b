import type {PgBoss, SendOptions} from 'pg-boss';
import {QueryTypes} from 'sequelize';
import {joinJobTransaction} from '../database/jobTransaction.ts';
import type {PushListener} from '../sync/push/pushItems.ts';
import {HOUR_SECONDS} from '../time.ts';
import type {ErpContext} from './context.ts';
import {enqueueExports, listExportKeys} from './export/exportQueue.ts';
import {tryErpSync} from './runErpSync.ts';

const SYNC_QUEUE = 'erp-sync';
const SWEEP_QUEUE = 'erp-sweep';
const SWEEP_CRON = '* * * * *';
const BUSY_DELAY_SECONDS = 5;

/** A run mostly waits for its ERP. Each keeps one database connection for its lock, which POOL_SIZE allows for. */
const CONCURRENT_RUN_COUNT = 8;

const DUE_COMPANIES_SQL = `
  SELECT company_id AS "companyId"
  FROM erp_connections connection JOIN companies USING (company_id)
  WHERE companies.mode = 'erp' AND (
    request_id IS NOT NULL OR next_import_at <= $now
    OR EXISTS (SELECT FROM erp_exports WHERE company_id = connection.company_id AND status = 'pending'))`;

interface SyncJob {
  companyId: string;
}

/** A job only wakes a worker: what is due is in the tables, so jobs can be merged and need no retries. */
export async function createErpQueues(jobs: PgBoss): Promise<void> {
  const options = {policy: 'short', retryLimit: 0, deleteAfterSeconds: HOUR_SECONDS};
  await jobs.createQueue(SYNC_QUEUE, {...options, expireInSeconds: 6 * HOUR_SECONDS});
  await jobs.createQueue(SWEEP_QUEUE, options);
}

export async function queueErpSync(jobs: PgBoss, companyId: string, options: SendOptions = {}): Promise<void> {
  await jobs.send(SYNC_QUEUE, {companyId}, {...options, singletonKey: companyId});
}

/** Queues the exports of a push inside its transaction, so that a stored sale is always a queued one. */
export function createErpListener(jobs: PgBoss): PushListener {
  return async (scope, changedRows, company) => {
    const keys = listExportKeys(changedRows);
    if (keys.length > 0 && company.mode === 'erp') {
      await enqueueExports(scope, keys);
      await queueErpSync(jobs, scope.companyId, {db: joinJobTransaction(scope)});
    }
  };
}

export async function startErpWorkers(context: ErpContext): Promise<void> {
  const {jobs} = context;
  await jobs.work<SyncJob>(
    SYNC_QUEUE,
    {pollingIntervalSeconds: 1, localConcurrency: CONCURRENT_RUN_COUNT},
    async ([{data}]) => {
      if ((await tryErpSync(context, data.companyId, 'whenDue')) === 'busy') {
        await queueErpSync(jobs, data.companyId, {startAfter: BUSY_DELAY_SECONDS});
      }
    },
  );
  await jobs.work(SWEEP_QUEUE, {pollingIntervalSeconds: 15}, () => queueDueCompanies(context));
  await jobs.schedule(SWEEP_QUEUE, SWEEP_CRON);
  await queueDueCompanies(context);
}

async function queueDueCompanies({database, jobs, clock}: ErpContext): Promise<void> {
  const rows = await database.sequelize.query<SyncJob>(DUE_COMPANIES_SQL, {
    bind: {now: clock.getCurrentTime()},
    type: QueryTypes.SELECT,
  });
  await jobs.insert(
    SYNC_QUEUE,
    rows.map(data => ({data, singletonKey: data.companyId})),
  );
}
