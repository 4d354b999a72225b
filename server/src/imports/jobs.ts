import type {PgBoss} from 'pg-boss';
import type {ServerContext} from '../dependencies.ts';
import {failInterruptedImport, runApplyJob, type ApplyJob, type ImportKey} from './applyImport.ts';

export const APPLY_QUEUE = 'import-apply';
export const EXPIRY_QUEUE = 'import-expiry';
const INTERRUPTED_QUEUE = 'import-interrupted';

export async function createImportQueues(jobs: PgBoss): Promise<void> {
  await jobs.createQueue(EXPIRY_QUEUE);
  await jobs.createQueue(INTERRUPTED_QUEUE);
  await jobs.createQueue(APPLY_QUEUE, {expireInSeconds: 300, retryLimit: 2, deadLetter: INTERRUPTED_QUEUE});
}

export async function startImportWorkers(context: ServerContext): Promise<void> {
  const {jobs} = context;
  await jobs.work<ApplyJob>(APPLY_QUEUE, {pollingIntervalSeconds: 0.5}, ([job]) => runApplyJob(context, job.data));
  await jobs.work<ImportKey>(INTERRUPTED_QUEUE, ([job]) => failInterruptedImport(context, job.data));
  await jobs.work<ImportKey>(EXPIRY_QUEUE, ([job]) => deleteUnusedUpload(context, job.data));
}

async function deleteUnusedUpload({database}: ServerContext, {companyId, id}: ImportKey): Promise<void> {
  await database.imports.destroy({where: {companyId, id, status: 'uploaded'}});
}
