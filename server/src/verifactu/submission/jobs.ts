import {listDistinct} from '@trajin/domain';
import type {PgBoss} from 'pg-boss';
import {QueryTypes} from 'sequelize';
import {joinJobTransaction} from '../../database/jobTransaction.ts';
import type {PushListener} from '../../sync/push/pushItems.ts';
import type {VerifactuContext} from '../context.ts';
import {raiseBrokenChainAlerts} from './brokenChainAlerts.ts';
import {submitCompanyRecords} from './submitCompanyRecords.ts';

const SUBMISSION_QUEUE = 'aeat-submission';
const SWEEP_QUEUE = 'aeat-sweep';
const SWEEP_CRON = '*/5 * * * *';
const WORK_OPTIONS = {pollingIntervalSeconds: 1, batchSize: 25, burstWhenBatchFull: true, localConcurrency: 2};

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
    await Promise.all(
      listDistinct(jobs.map(job => job.data.companyId)).map(companyId => runSubmissionJob(context, companyId)),
    );
  });
  await context.jobs.work(SWEEP_QUEUE, {pollingIntervalSeconds: 30}, () => queuePendingCompanies(context));
  await context.jobs.schedule(SWEEP_QUEUE, SWEEP_CRON);
  await queuePendingCompanies(context);
}

async function runSubmissionJob(context: VerifactuContext, companyId: string): Promise<void> {
  try {
    const dueAt = await submitCompanyRecords(context, companyId);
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
