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

// The companies whose pending records wait only for the end of AEAT's wait time.
const WAITING_COMPANIES_SQL = `
  SELECT record.company_id AS "companyId", min(issuer.wait_until) AS "dueAt"
  FROM invoice_records record
  LEFT JOIN aeat_issuers issuer ON (issuer.company_id, issuer.tax_id) = (record.company_id, record.issuer_tax_id)
  WHERE record.company_id = ANY($companyIds) AND record.submit_status = 'pending'
  GROUP BY record.company_id
  HAVING count(*) < ${MAX_BATCH_SIZE} AND every((issuer.wait_until > $now AND issuer.failure_count = 0) IS TRUE)`;

interface SubmissionJob {
  companyId: string;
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
    const waitEnds = await findWaitEnds(context, companyIds);
    await Promise.all(companyIds.map(companyId => runSubmissionJob(context, companyId, waitEnds.get(companyId))));
  });
  await context.jobs.work(SWEEP_QUEUE, {pollingIntervalSeconds: 30}, () => queuePendingCompanies(context));
  await context.jobs.schedule(SWEEP_QUEUE, SWEEP_CRON);
  await queuePendingCompanies(context);
}

/** Most pushes of a busy company arrive during its wait time. One query spares each of them a submission attempt. */
async function findWaitEnds({database, clock}: VerifactuContext, companyIds: string[]): Promise<Map<string, Date>> {
  const rows = await database.sequelize.query<{companyId: string; dueAt: Date}>(WAITING_COMPANIES_SQL, {
    bind: {companyIds, now: clock.getCurrentTime()},
    type: QueryTypes.SELECT,
  });
  return new Map(rows.map(row => [row.companyId, row.dueAt]));
}

async function runSubmissionJob(context: VerifactuContext, companyId: string, waitEnd?: Date): Promise<void> {
  try {
    const dueAt = waitEnd ?? (await submitCompanyRecords(context, companyId));
    if (dueAt) {
      const delaySeconds = Math.ceil((dueAt.getTime() - context.clock.getCurrentTime().getTime()) / 1000);
      const singletonKey = `${companyId}/${dueAt.toISOString()}`;
      await context.jobs.send(SUBMISSION_QUEUE, {companyId}, {singletonKey, startAfter: Math.max(delaySeconds, 1)});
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
