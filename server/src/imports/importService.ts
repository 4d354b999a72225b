import {
  createId,
  DEFAULT_IMPORT_OPTIONS,
  DomainError,
  type ImportOptions,
  type ImportPreview,
  type ImportRun,
  type ImportUpload,
} from '@trajin/domain';
import {Op} from 'sequelize';
import {joinJobTransaction} from '../database/jobTransaction.ts';
import type {ServerContext} from '../dependencies.ts';
import type {Actor} from '../http/actor.ts';
import type {ApplyJob, ImportKey} from './applyImport.ts';
import {APPLY_QUEUE, EXPIRY_QUEUE} from './jobs.ts';
import {assertWithinLimit} from './parsing/limits.ts';
import type {ParseRequest} from './parsing/parseFile.ts';
import {parseFileInSubprocess} from './parsing/parseFileInSubprocess.ts';
import {getStandaloneCompany, planImport} from './planning/planImport.ts';

const SAMPLE_ROW_COUNT = 10;
const MAX_LISTED_ERROR_COUNT = 100;
const MAX_LISTED_RUN_COUNT = 10;
const UPLOAD_RETENTION_SECONDS = 24 * 60 * 60;

/** Stores a readable file in place of the admin's previous unused upload, and returns its preview. */
export async function uploadImport(
  context: ServerContext,
  {companyId, userId}: Actor,
  {kind, fileName, base64}: ImportUpload,
): Promise<ImportPreview> {
  const {database, jobs, clock} = context;
  await getStandaloneCompany({database, companyId});
  const content = Buffer.from(base64, 'base64');
  assertWithinLimit('fileBytes', content.length);

  const key = {companyId, id: createId()};
  const preview = await buildPreview(context, key, {kind, content, options: DEFAULT_IMPORT_OPTIONS});
  await jobs.send(EXPIRY_QUEUE, key, {startAfter: UPLOAD_RETENTION_SECONDS});
  await database.imports.destroy({where: {companyId, userId, status: 'uploaded'}});
  await database.imports.create(
    {
      ...key,
      userId,
      kind,
      fileName,
      content,
      status: 'uploaded',
      rowCount: preview.rowCount,
      checkedRowCount: 0,
      counts: null,
      errorCode: null,
      createdAt: clock.getCurrentTime(),
    },
    {returning: false},
  );
  return preview;
}

export async function previewImport(
  context: ServerContext,
  key: ImportKey,
  options: ImportOptions,
): Promise<ImportPreview> {
  const upload = await context.database.imports.findOne({where: {...key, status: 'uploaded'}, raw: true});
  if (!upload?.content) {
    throw createNotFoundError(key);
  }
  return buildPreview(context, key, {kind: upload.kind, content: upload.content, options});
}

async function buildPreview(
  {database, clock}: ServerContext,
  {companyId, id}: ImportKey,
  request: ParseRequest,
): Promise<ImportPreview> {
  const file = await parseFileInSubprocess(request);
  const plan = await planImport({database, companyId, now: clock.getCurrentTime()}, request.kind, file);
  return {
    importId: id,
    ...file.layout,
    missingFields: [...plan.missingFields],
    rowCount: file.rows.length,
    sampleRows: file.rows.slice(0, SAMPLE_ROW_COUNT).map(({rowNumber, values}) => ({rowNumber, values})),
    counts: plan.counts,
    errorCount: plan.errors.length,
    errors: plan.errors.slice(0, MAX_LISTED_ERROR_COUNT),
  };
}

/** A repeated request, as after a lost response, queues nothing. */
export async function queueImport(
  {database, jobs}: ServerContext,
  key: ImportKey,
  options: ImportOptions,
): Promise<void> {
  await database.sequelize.transaction(async transaction => {
    const upload = await database.imports.findOne({where: key, attributes: ['status'], transaction, lock: true});
    if (!upload) {
      throw createNotFoundError(key);
    }
    if (upload.status === 'uploaded') {
      await database.imports.update({status: 'queued'}, {where: key, transaction});
      await jobs.send(APPLY_QUEUE, {...key, options} satisfies ApplyJob, {
        db: joinJobTransaction({database, transaction}),
      });
    }
  });
}

/** Returns the company's latest imports, newest first. */
export async function listImportRuns({database}: ServerContext, companyId: string): Promise<ImportRun[]> {
  const rows = await database.imports.findAll({
    where: {companyId, status: {[Op.ne]: 'uploaded'}},
    attributes: {exclude: ['companyId', 'userId', 'content']},
    order: [['id', 'DESC']],
    limit: MAX_LISTED_RUN_COUNT,
    raw: true,
  });
  return rows.map(row => ({...row, createdAt: row.createdAt.toISOString()}));
}

function createNotFoundError({id}: ImportKey): DomainError {
  return new DomainError('notFound', `importId ${id} is not a stored upload`);
}
