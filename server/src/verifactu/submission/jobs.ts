import {setTimeout} from 'node:timers/promises';
import {listDistinct} from '@trajin/domain';
import type {PgBoss} from 'pg-boss';
import {QueryTypes} from 'sequelize';
import {joinJobTransaction} from '../../database/jobTransaction.ts';
import type {PushListener} from '../../sync/push/pushItems.ts';
import type {VerifactuContext} from '../context.ts';
import {raiseBrokenChainAlerts} from './brokenChainAlerts.ts';
import {MAX_BATCH_SIZE} from './issuerState.ts';
import {submitCompanyRecords} from './submitCompanyRecords.ts';

const SUBMISSION_QUEUE = 'aeat-submission';
const SWEEP_QUEUE = 'aeat-sweep';
const SWEEP_CRON = '*/5 * * * *';
const WORK_OPTIONS = {pollingIntervalSeconds: 1, batchSize: 25, burstWhenBatchFull: true, localConcurrency: 2};
const MAX_START_INTERVAL_MS = 250;
const MAX_JITTER_SECONDS = 15;

// The companies whose pending records wait only for the end of a lease, a backoff or AEAT's wait time.
const WAITING_COMPANIES_SQL = `
  SELECT record.company_id AS "companyId", min(greatest(leased_until, retry_at, wait_until)) AS "dueAt"
  FROM invoice_records record
  LEFT JOIN aeat_issuers issuer ON (issuer.company_id, issuer.tax_id) = (record.company_id, record.issuer_tax_id)
  WHERE record.company_id = ANY($companyIds) AND record.submit_status = 'pending'
  GROUP BY record.company_id
  HAVING every((greatest(leased_until, retry_at) > $now) IS TRUE)
    OR (count(*) < ${MAX_BATCH_SIZE} AND every((wait_until > $now AND failure_count = 0) IS TRUE))`;

interface SubmissionJob {
  companyId: string;
}

interface DeferredSubmission extends SubmissionJob {
  dueAt: Date;
}

export async function createSubmissionQueues(jobs: PgBoss): Promise<void> {
  // `short` drops a job while another with the same singletonKey is queued.
  await jobs.createQueue(SUBMISSION_QUEUE, {policy: 'short', deleteAfterSeconds: 3600});
  await jobs.createQueue(SWEEP_QUEUE, {policy: 'short', deleteAfterSeconds: 3600});
}

/** Checks the links of new records and queues their submission, inside the push's transaction. */
export function createRecordListener(jobs: PgBoss): PushListener {
  return async (scope, {invoiceRecords}) => {
    if (!invoiceRecords) {
      return;
    }
    await raiseBrokenChainAlerts(scope, invoiceRecords);
    // The key is unique to this push: a job that is already queued could run before this transaction commits.
    const singletonKey = `${scope.companyId}/${scope.version}`;
    await jobs.send(SUBMISSION_QUEUE, {companyId: scope.companyId}, {singletonKey, db: joinJobTransaction(scope)});
  };
}

/** Ends the company's backoff, for when the cause of a failure has been fixed. AEAT's wait time still applies. */
export async function retrySubmission({database, jobs, clock}: VerifactuContext, companyId: string): Promise<void> {
  await database.aeatIssuers.update(
    {retryAt: clock.getCurrentTime(), failureReason: null, failureMessage: null},
    {where: {companyId}},
  );
  await database.aeatRefusedRecords.destroy({where: {companyId}});
  await jobs.send(SUBMISSION_QUEUE, {companyId}, {singletonKey: companyId});
}

export async function startSubmissionWorkers(context: VerifactuContext): Promise<void> {
  await context.jobs.work<SubmissionJob>(SUBMISSION_QUEUE, WORK_OPTIONS, async jobs => {
    const companyIds = listDistinct(jobs.map(job => job.data.companyId));
    const waitingSubmissions = await findWaitingSubmissions(context, companyIds);
    await deferSubmissions(context, waitingSubmissions);
    const dueCompanyIds = companyIds.filter(id => !waitingSubmissions.some(({companyId}) => companyId === id));
    await runStaggeredSubmissions(context, dueCompanyIds);
  });
  await context.jobs.work(SWEEP_QUEUE, {pollingIntervalSeconds: 30}, () => queuePendingCompanies(context));
  await context.jobs.schedule(SWEEP_QUEUE, SWEEP_CRON);
  await queuePendingCompanies(context);
}

/** Most pushes of a busy company arrive during its wait time. One query spares each of them a submission attempt. */
function findWaitingSubmissions(
  {database, clock}: VerifactuContext,
  companyIds: string[],
): Promise<DeferredSubmission[]> {
  return database.sequelize.query<DeferredSubmission>(WAITING_COMPANIES_SQL, {
    bind: {companyIds, now: clock.getCurrentTime()},
    type: QueryTypes.SELECT,
  });
}

async function deferSubmissions({jobs, clock}: VerifactuContext, submissions: DeferredSubmission[]): Promise<void> {
  const now = clock.getCurrentTime();
  await jobs.insert(
    SUBMISSION_QUEUE,
    submissions.map(({companyId, dueAt}) => ({
      data: {companyId},
      singletonKey: `${companyId}/${dueAt.toISOString()}`,
      startAfter: getDelaySeconds(now, dueAt),
    })),
  );
}

/** The jitter separates companies whose wait times started together, as they do after an outage. */
function getDelaySeconds(now: Date, dueAt: Date): number {
  const seconds = Math.max(Math.ceil((dueAt.getTime() - now.getTime()) / 1000), 1);
  return seconds + Math.floor(Math.random() * Math.min(seconds, MAX_JITTER_SECONDS));
}

/**
 * Submissions that start together take the event loop and every pooled connection, which stalls the devices' syncs.
 * Each therefore starts when the previous one ends, or after MAX_START_INTERVAL_MS if that one waits for AEAT.
 */
async function runStaggeredSubmissions(context: VerifactuContext, companyIds: string[]): Promise<void> {
  const submissions: Promise<void>[] = [];
  for (const companyId of companyIds) {
    const submission = runSubmission(context, companyId);
    submissions.push(submission);
    await Promise.race([submission, setTimeout(MAX_START_INTERVAL_MS)]);
  }
  await Promise.all(submissions);
}

async function runSubmission(context: VerifactuContext, companyId: string): Promise<void> {
  try {
    const dueAt = await submitCompanyRecords(context, companyId);
    if (dueAt) {
      await deferSubmissions(context, [{companyId, dueAt}]);
    }
  } catch (error) {
    // Rethrowing would fail the jobs of the other companies in the batch. The next sweep retries this one.
    context.logger.error({err: error, companyId}, 'AEAT submission failed');
  }
}

/** Covers the records whose job was lost with a process or a restore, or ended because a setting was missing. */
async function queuePendingCompanies({database, jobs}: VerifactuContext): Promise<void> {
  const rows = await database.sequelize.query<SubmissionJob>(
    `SELECT DISTINCT company_id AS "companyId" FROM invoice_records WHERE submit_status = 'pending'`,
    {type: QueryTypes.SELECT},
  );
  await jobs.insert(
    SUBMISSION_QUEUE,
    rows.map(data => ({data, singletonKey: data.companyId})),
  );
}
